import { View } from 'react-native';
import { Button, Text } from '../../components';
import {
  calculateCartLineAmount,
  getMoqTopUp,
  sumQuantities,
  type LineAllocation,
} from '../../domain/cartRules';
import { formatQuantity } from '../../domain/formatQuantity';
import { formatMoney } from '../../domain/money';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import type { Product } from '../../services/generated';

interface AllocationTotalProps {
  product: Product;
  rows: LineAllocation[];
  onTopUp(row: LineAllocation): void;
}

export function AllocationTotal({ product, rows, onTopUp }: AllocationTotalProps) {
  const { currency } = useCurrentSite();
  const total = sumQuantities(rows);
  const topUp = total > 0 ? getMoqTopUp(rows, product.moq) : null;
  const amount = calculateCartLineAmount({ product, allocations: rows }, currency);
  const moq = formatQuantity(product.moq);
  return (
    <View className="min-h-12 shrink grow flex-row flex-wrap items-center justify-between gap-2 px-1">
      <View accessible aria-live="polite" className="shrink">
        <Text variant="number">Total {formatQuantity(total)}</Text>
        <Text variant="caption" color={topUp ? 'warning' : 'secondaryText'}>
          {topUp ? `Below the MOQ of ${moq}` : `MOQ ${moq}`}
        </Text>
      </View>
      {topUp ? (
        <Button
          label={`Top up to ${moq}`}
          variant="secondary"
          size="medium"
          onPress={() => onTopUp(topUp)}
        />
      ) : (
        <Text variant="title">{formatMoney(amount, currency)}</Text>
      )}
    </View>
  );
}
