import { View } from 'react-native';
import { Card, StatusChip, Text } from '../../components';
import { formatDay } from '../../domain/formatDate';
import { formatQuantity } from '../../domain/formatQuantity';
import { formatMoney } from '../../domain/money';
import { ORDER_STATUSES } from '../../domain/orderStatus';
import type { OrderSummaryView } from '../../features/orders/orderViews';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getFailureTitle, getOrderTitle } from './orderTexts';

interface OrderRowProps {
  order: OrderSummaryView;
  isSelected: boolean;
  onPress(): void;
}

export function OrderRow({ order, isSelected, onPress }: OrderRowProps) {
  const isLargeText = useIsLargeText();
  const title = getOrderTitle(order);
  const status = ORDER_STATUSES[order.status];
  const total = formatMoney(order.total, order.currency);
  const origin = `${formatDay(order.createdAt)} · ${order.createdByName}`;
  const failureTitle = order.status === 'failed' ? getFailureTitle(order) : null;
  const otherLines = order.lineCount > 1 ? `+${formatQuantity(order.lineCount - 1)} more` : null;
  return (
    <Card isSelected={isSelected} onPress={onPress} className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong" className="shrink">
          {title}
        </Text>
        <StatusChip {...status} />
      </View>
      <View className={isLargeText ? '' : 'flex-row items-baseline gap-1.5'}>
        <Text numberOfLines={isLargeText ? 2 : 1} className="shrink">
          {order.firstLineName}
        </Text>
        {otherLines && (
          <Text variant="caption" className="shrink-0">
            {otherLines}
          </Text>
        )}
      </View>
      {failureTitle && (
        <Text variant="captionStrong" color="danger">
          {failureTitle}
        </Text>
      )}
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="caption" className="shrink">
          {origin}
        </Text>
        <Text variant="number">{total}</Text>
      </View>
    </Card>
  );
}
