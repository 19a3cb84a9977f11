import { View } from 'react-native';
import { Banner, Button, Card, IconButton, Stepper, Text } from '../../components';
import { MAXIMUM_QUANTITY } from '../../domain/cartRules';
import { formatQuantity } from '../../domain/formatQuantity';
import { formatUnitArea } from '../../domain/storageUnit';
import { useCartQuantity } from '../../features/cart/cartHooks';
import { useStorageUnit } from '../../features/catalog/catalogHooks';
import type { RestockPlan } from '../../features/stock/stockThunks';
import { useRestockPlan } from '../../features/stock/useRestockPlan';
import type { StorageUnit } from '../../services/generated';
import { StockLevel } from '../allocation/StockLevel';
import { useCartEditing } from '../cart/useCartEditing';
import { OnOrderChip } from '../stock/OnOrderChip';

interface RestockCardProps {
  scannedUnit: StorageUnit;
  isFocused: boolean;
  onCount(unit: StorageUnit): void;
  onChooseProduct(unit: StorageUnit): void;
  onUndo(): void;
}

function QuantityControls({
  unit,
  plan,
  onCount,
}: {
  unit: StorageUnit;
  plan: RestockPlan;
  onCount(): void;
}) {
  const { applyEdits } = useCartEditing();
  const { product, edit } = plan;
  const missingQuantity = product.moq - useCartQuantity(product.id);
  const setQuantity = (quantity: number) => applyEdits([{ ...edit, quantity }]);
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Button
          label="Count"
          aria-label={`Count ${unit.unitCode}`}
          icon="tally-mark-5"
          variant="outline"
          size="medium"
          onPress={onCount}
        />
        <Stepper
          label={`Quantity for ${unit.unitCode}`}
          value={edit.seenQuantity}
          maximum={MAXIMUM_QUANTITY}
          commitOn="blur"
          onChange={setQuantity}
        />
      </View>
      {edit.seenQuantity > 0 && missingQuantity > 0 && (
        <Banner
          tone="warning"
          message={`The minimum order is ${formatQuantity(product.moq)}.`}
          action={{
            label: `Add ${formatQuantity(missingQuantity)}`,
            onPress: () => setQuantity(edit.seenQuantity + missingQuantity),
          }}
        />
      )}
    </>
  );
}

export function RestockCard({
  scannedUnit,
  isFocused,
  onCount,
  onChooseProduct,
  onUndo,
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
      {plan && <QuantityControls unit={unit} plan={plan} onCount={() => onCount(unit)} />}
      {plan === null && (
        <Button
          label="Choose part"
          aria-label={`Choose the part for ${unit.unitCode}`}
          icon="magnify"
          size="medium"
          onPress={() => onChooseProduct(unit)}
        />
      )}
    </Card>
  );
}
