import { View } from 'react-native';
import { ListRow, StatusChip, Text } from '../../components';
import { OnOrderChip } from '../../components/stock/OnOrderChip';
import { StockMeter } from '../../components/stock/StockMeter';
import { formatQuantity } from '../../domain/formatQuantity';
import { useRestockPlan } from '../../features/stock/useRestockPlan';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { StorageUnit } from '../../services/generated';

interface LowStockRowProps {
  unit: StorageUnit;
  isSelected: boolean;
  onPress(): void;
}

export function LowStockRow({ unit, isSelected, onPress }: LowStockRowProps) {
  const plan = useRestockPlan(unit);
  const isLargeText = useIsLargeText();
  const cartQuantity = plan?.edit.seenQuantity ?? 0;
  const isEmpty = unit.onHand <= 0;
  return (
    <ListRow
      title={plan === null ? 'No part assigned' : plan?.product.name}
      subtitle={[unit.unitCode, plan?.product.partNumber].filter(Boolean).join(' · ')}
      isSelected={isSelected}
      onPress={onPress}
      trailing={
        <View className={`gap-1 ${isLargeText ? 'w-full' : 'min-w-20'}`}>
          <Text
            variant="number"
            color={isEmpty ? 'danger' : 'text'}
            className={isLargeText ? '' : 'text-right'}
          >
            {formatQuantity(unit.onHand)}
            <Text variant="caption"> / {formatQuantity(unit.restockTarget)}</Text>
          </Text>
          <StockMeter unit={unit} />
        </View>
      }
    >
      {plan && plan.onOrderQuantity + cartQuantity > 0 && (
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          <OnOrderChip plan={plan} />
          {cartQuantity > 0 && (
            <StatusChip
              label={`${formatQuantity(cartQuantity)} in cart`}
              icon="cart-check"
              tone="success"
            />
          )}
        </View>
      )}
    </ListRow>
  );
}
