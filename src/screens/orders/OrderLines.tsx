import { View } from 'react-native';
import { Card, Icon, Meter, SectionTitle, ShowMoreButton, Text } from '../../components';
import { formatCount, formatQuantity } from '../../domain/formatQuantity';
import { formatMoney, formatUnitPrice } from '../../domain/money';
import { formatUnitLocation } from '../../domain/storageUnit';
import type { OrderView } from '../../features/orders/orderViews';
import { useVisibleItems } from '../../hooks/useVisibleItems';
import type { OrderAllocation, OrderLine } from '../../services/generated';

function AllocationList({ allocations }: { allocations: OrderAllocation[] }) {
  const [visibleAllocations, showMoreProps] = useVisibleItems(allocations);
  return (
    <View className="gap-2 rounded-xl bg-raised p-3">
      {visibleAllocations.map(allocation => (
        <View key={allocation.storageUnitId} accessible className="flex-row items-center gap-2">
          <Icon isInline name="tray-arrow-down" size={18} />
          <Text variant="caption" color="text" className="flex-1">
            {formatUnitLocation(allocation)}
          </Text>
          <Text variant="strong">{formatQuantity(allocation.quantity)}</Text>
        </View>
      ))}
      <ShowMoreButton itemName="units" {...showMoreProps} />
    </View>
  );
}

function DeliveryProgress({ line }: { line: OrderLine }) {
  const { quantity, shippedQuantity, receivedQuantity } = line;
  return (
    <View className="gap-1.5">
      <Text variant="caption">
        {formatQuantity(shippedQuantity)} shipped · {formatQuantity(receivedQuantity)} of{' '}
        {formatQuantity(quantity)} received
      </Text>
      <Meter label="Received" value={receivedQuantity} maximum={quantity} tone="success" />
    </View>
  );
}

function LineCard({ line, currency }: { line: OrderLine; currency: string }) {
  return (
    <Card aria-label={line.name} className="gap-3">
      <View className="gap-0.5">
        <Text variant="strong">{line.name}</Text>
        <Text variant="caption">
          {[line.partNumber, line.supplierName].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <AllocationList allocations={line.allocations} />
      {line.shippedQuantity > 0 && <DeliveryProgress line={line} />}
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text color="secondaryText">
          {formatQuantity(line.quantity)} × {formatUnitPrice(line.unitPrice, currency)}
        </Text>
        <Text variant="number">{formatMoney(line.amount, currency)}</Text>
      </View>
    </Card>
  );
}

export function OrderLines({ order }: { order: OrderView }) {
  const [visibleLines, showMoreProps] = useVisibleItems(order.lines);
  return (
    <>
      <SectionTitle title={formatCount(order.lines.length, 'line')} />
      {visibleLines.map(line => (
        <LineCard key={line.id} line={line} currency={order.currency} />
      ))}
      <ShowMoreButton itemName="lines" {...showMoreProps} />
    </>
  );
}
