import { View } from 'react-native';
import { Button, Card, Icon, IconButton, Text } from '../../components';
import { CartStepper } from '../../components/cart/CartStepper';
import { MoqBanner } from '../../components/cart/MoqBanner';
import { OnOrderChip } from '../../components/stock/OnOrderChip';
import { StockLevel } from '../../components/stock/StockLevel';
import { formatUnitArea } from '../../domain/storageUnit';
import { useCartQuantity } from '../../features/cart/cartHooks';
import { useStorageUnit } from '../../features/catalog/catalogHooks';
import type { RestockPlan } from '../../features/stock/stockThunks';
import { useRestockPlan } from '../../features/stock/useRestockPlan';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { StorageUnit } from '../../services/generated';

interface RestockCardProps {
  scannedUnit: StorageUnit;
  isFocused: boolean;
  onEdit(edit: RestockPlan['edit']): void;
  onQuantityFocusChange(isFocused: boolean): void;
  onCount(unit: StorageUnit): void;
  onChooseProduct(unit: StorageUnit): void;
  onUndo(): void;
}

interface QuantityControlsProps extends Pick<
  RestockCardProps,
  'onEdit' | 'onQuantityFocusChange' | 'onCount'
> {
  unit: StorageUnit;
  plan: RestockPlan;
}

function QuantityControls(props: QuantityControlsProps) {
  const { unit, plan, onEdit, onQuantityFocusChange, onCount } = props;
  const isLargeText = useIsLargeText();
  const { product, edit } = plan;
  const cartQuantity = edit.seenQuantity;
  const missingQuantity = product.moq - useCartQuantity(product.id);

  function changeQuantity(quantity: number, seenQuantity = cartQuantity) {
    onEdit({ ...edit, quantity, seenQuantity });
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Button
          label="Count"
          aria-label={`Count ${unit.unitCode}`}
          icon="tally-mark-5"
          variant="outline"
          size="medium"
          onPress={() => onCount(unit)}
        />
        <View className="flex-row items-center gap-2">
          {!isLargeText && <Icon name="cart-outline" color="primary" />}
          <CartStepper
            label={`Quantity for ${unit.unitCode}`}
            quantity={cartQuantity}
            onChange={changeQuantity}
            onFocusChange={onQuantityFocusChange}
          />
        </View>
      </View>
      {cartQuantity > 0 && missingQuantity > 0 && (
        <MoqBanner
          moq={product.moq}
          onTopUp={() => changeQuantity(cartQuantity + missingQuantity)}
        />
      )}
    </>
  );
}

export function RestockCard({
  scannedUnit,
  isFocused,
  onChooseProduct,
  onUndo,
  ...controlProps
}: RestockCardProps) {
  const unit = useStorageUnit(scannedUnit.id) ?? scannedUnit;
  const plan = useRestockPlan(unit);
  return (
    <Card aria-label={unit.unitCode} isSelected={isFocused} className="gap-3">
      <View className="-mr-2 -mt-2 flex-row items-start gap-2">
        <View className="flex-1 gap-0.5 pt-2">
          <Text variant="strong" numberOfLines={2}>
            {plan === null ? 'No part assigned' : plan?.product.name}
          </Text>
          <Text variant="caption">
            <Text variant="captionStrong">{unit.unitCode}</Text> · {formatUnitArea(unit)}
          </Text>
        </View>
        <IconButton icon="undo" label={`Undo ${unit.unitCode}`} onPress={onUndo} />
      </View>
      <View className="flex-row flex-wrap items-center gap-3">
        <StockLevel unit={unit} />
        {plan && <OnOrderChip plan={plan} />}
      </View>
      {plan && <QuantityControls unit={unit} plan={plan} {...controlProps} />}
      {plan === null && (
        <Button
          label="Choose part"
          aria-label={`Choose part for ${unit.unitCode}`}
          icon="magnify"
          size="medium"
          onPress={() => onChooseProduct(unit)}
        />
      )}
    </Card>
  );
}
