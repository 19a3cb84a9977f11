import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Banner, Card, IconButton, StatusChip, Stepper, Text } from '../../components';
import { StockLevel } from '../../components/stock/StockLevel';
import { isAvailable, MAXIMUM_QUANTITY, type LineAllocation } from '../../domain/cartRules';
import { formatUnitArea, STORAGE_UNIT_KINDS } from '../../domain/storageUnit';
import { StockAdvice } from './StockAdvice';
import type { RowFocus } from './useAllocationRows';

interface AllocationRowProps {
  productId: string;
  row: LineAllocation;
  /** Null unless this row was the last one scanned or chosen. */
  focus: RowFocus | null;
  onChange(quantity: number): void;
  onRemove(): void;
  onScrollRequest(offset: number): void;
}

export function AllocationRow(props: AllocationRowProps) {
  const { productId, row, focus, onChange, onRemove, onScrollRequest } = props;
  const { storageUnit: unit, quantity } = row;
  const [offset, setOffset] = useState<number | null>(null);

  // The field does not take the keyboard: a wedge scanner would type its next code into it.
  useEffect(() => {
    if (focus && offset !== null) {
      onScrollRequest(offset);
    }
  }, [focus, offset, onScrollRequest]);

  if (!isAvailable(unit)) {
    return (
      <Banner
        tone="warning"
        message="A storage unit of this line was removed from the site."
        action={{ label: 'Remove', onPress: onRemove }}
      />
    );
  }
  return (
    <View onLayout={event => setOffset(event.nativeEvent.layout.y)}>
      <Card aria-label={unit.unitCode} isSelected={focus !== null} className="gap-3">
        <View className="-mr-2 -mt-2 flex-row items-start gap-2">
          <View className="flex-1 pt-2">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="heading">{unit.unitCode}</Text>
              {focus?.wasListed && <StatusChip label="Already added" icon="check" tone="primary" />}
            </View>
            <Text variant="caption">
              {STORAGE_UNIT_KINDS[unit.kind].label} · {formatUnitArea(unit)}
            </Text>
          </View>
          <IconButton icon="close" label={`Remove ${unit.unitCode}`} onPress={onRemove} />
        </View>
        <View className="flex-row flex-wrap items-center justify-end gap-x-4 gap-y-3">
          <StockLevel unit={unit} />
          <Stepper
            label={`Quantity for ${unit.unitCode}`}
            value={quantity}
            maximum={MAXIMUM_QUANTITY}
            onChange={onChange}
          />
        </View>
        <StockAdvice productId={productId} unit={unit} quantity={quantity} onChange={onChange} />
      </Card>
    </View>
  );
}
