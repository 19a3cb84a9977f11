import { useRef } from 'react';
import { MAXIMUM_QUANTITY } from '../../domain/cartRules';
import { Stepper } from '../Stepper';

interface CartStepperProps {
  label: string;
  quantity: number;
  isDisabled?: boolean;
  /** `seenQuantity` is set for a typed quantity: it is what the cart held when typing began. */
  onChange(quantity: number, seenQuantity: number | undefined): void;
  onFocusChange?(isFocused: boolean): void;
}

/** Edits a quantity that a teammate can change during typing, which must become a conflict. */
export function CartStepper({
  label,
  quantity,
  isDisabled,
  onChange,
  onFocusChange,
}: CartStepperProps) {
  const quantityAtFocus = useRef<number | undefined>(undefined);

  function changeQuantity(nextQuantity: number) {
    onChange(nextQuantity, quantityAtFocus.current);
    quantityAtFocus.current = undefined;
  }

  function changeFocus(isFocused: boolean) {
    quantityAtFocus.current = isFocused ? quantity : undefined;
    onFocusChange?.(isFocused);
  }

  return (
    <Stepper
      label={label}
      value={quantity}
      maximum={MAXIMUM_QUANTITY}
      commitOn="blur"
      isDisabled={isDisabled}
      onFocus={() => changeFocus(true)}
      onBlur={() => changeFocus(false)}
      onChange={changeQuantity}
    />
  );
}
