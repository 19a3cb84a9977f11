import { useState } from 'react';
import { View } from 'react-native';
import { MAXIMUM_QUANTITY } from '../../domain/cartRules';
import { formatQuantity } from '../../domain/formatQuantity';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { StorageUnit } from '../../services/generated';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Stepper } from '../Stepper';
import { StockLevel } from './StockLevel';

interface CountSheetProps {
  isOpen: boolean;
  unit: StorageUnit;
  onSave(quantity: number): Promise<unknown>;
  onClose(): void;
}

export function CountSheet({ isOpen, unit, onSave, onClose }: CountSheetProps) {
  const [enteredQuantity, setEnteredQuantity] = useState<number>();
  const quantity = enteredQuantity ?? Math.max(unit.onHand, 0);
  const [saveCount, isSaving] = useAsyncAction(async () => {
    await onSave(quantity);
    closeSheet();
  });

  function closeSheet() {
    setEnteredQuantity(undefined);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={`Count ${unit.unitCode}`}
      subtitle={`How many are in it now? It last had ${formatQuantity(unit.onHand)}.`}
      footer={<Button label="Save count" icon="check" isLoading={isSaving} onPress={saveCount} />}
    >
      <Stepper
        label={`Pieces in ${unit.unitCode}`}
        value={quantity}
        maximum={MAXIMUM_QUANTITY}
        onChange={setEnteredQuantity}
      />
      <View className="flex-row">
        <StockLevel unit={{ ...unit, onHand: quantity }} />
      </View>
    </Sheet>
  );
}
