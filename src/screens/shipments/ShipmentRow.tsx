import { View } from 'react-native';
import { ListRow, Meter, StatusChip, Text } from '../../components';
import { getProgress } from '../../domain/receiving/shipmentRules';
import { SHIPMENT_STATUSES } from '../../domain/shipmentStatus';
import type { Shipment } from '../../services/generated';
import { describeArrival } from './describeArrival';
import { formatProgress } from './formatProgress';

export interface ShipmentSelection {
  selectedId: string | null;
  onSelect(shipmentId: string): void;
}

export function ShipmentRow({
  shipment,
  selectedId,
  onSelect,
}: ShipmentSelection & { shipment: Shipment }) {
  const status = SHIPMENT_STATUSES[shipment.status];
  const arrival = describeArrival(shipment);
  const { receivedQty, expectedQty } = getProgress(shipment.lines);
  return (
    <ListRow
      title={shipment.supplierName}
      subtitle={`${shipment.number} · ${shipment.carrier}`}
      icon={status.icon}
      tone={arrival.isOverdue ? 'danger' : status.tone}
      aria-label={`Shipment ${shipment.number}, ${shipment.supplierName}, ${status.label}, ${arrival.text}`}
      isSelected={shipment.id === selectedId}
      onPress={() => onSelect(shipment.id)}
    >
      <View className="mt-1.5 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <StatusChip {...status} />
        {shipment.status === 'partially_received' ? (
          <Text variant="captionStrong">{formatProgress(shipment.lines)}</Text>
        ) : (
          <Text variant="captionStrong" color={arrival.isOverdue ? 'danger' : 'text'}>
            {arrival.text}
          </Text>
        )}
      </View>
      {shipment.status === 'partially_received' && (
        <View className="mt-1.5">
          <Meter label="Received" value={receivedQty} maximum={expectedQty} tone="warning" />
        </View>
      )}
    </ListRow>
  );
}
