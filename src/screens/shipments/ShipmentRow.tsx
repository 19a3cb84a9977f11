import { View } from 'react-native';
import { ListRow, Meter, StatusChip, Text } from '../../components';
import { getProgress } from '../../domain/receiving/shipmentRules';
import { SHIPMENT_STATUSES } from '../../domain/shipmentStatus';
import type { SplitSelection } from '../../hooks/useSplitSelection';
import type { Shipment } from '../../services/generated';
import { describeArrival } from './describeArrival';
import { formatProgress } from './formatProgress';
import { LineChips } from './LineChips';

function countDamagedPieces({ lines }: Shipment): number {
  return lines.reduce((sum, line) => sum + line.damagedQuantity, 0);
}

export function ShipmentRow({
  shipment,
  selectedId,
  onSelect,
}: SplitSelection & { shipment: Shipment }) {
  const status = SHIPMENT_STATUSES[shipment.status];
  const arrival = describeArrival(shipment);
  const { receivedQty, expectedQty } = getProgress(shipment.lines);
  const damagedQuantity = shipment.status === 'received' ? countDamagedPieces(shipment) : 0;
  const isPartial = shipment.status === 'partially_received';
  const detail = isPartial ? formatProgress(shipment.lines) : arrival.text;
  return (
    <ListRow
      title={shipment.supplierName}
      subtitle={`${shipment.number} · ${shipment.carrier}`}
      icon={status.icon}
      tone={arrival.isOverdue ? 'danger' : status.tone}
      isSelected={shipment.id === selectedId}
      onPress={() => onSelect(shipment.id)}
    >
      <View className="mt-1.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <StatusChip {...status} />
        <Text
          variant="captionStrong"
          color={arrival.isOverdue ? 'danger' : 'text'}
          className="ml-auto"
        >
          {detail}
        </Text>
      </View>
      {damagedQuantity > 0 && (
        <View className="mt-1">
          <LineChips damagedQuantity={damagedQuantity} />
        </View>
      )}
      {isPartial && (
        <View aria-hidden className="mt-1.5">
          <Meter label="Received" value={receivedQty} maximum={expectedQty} tone="warning" />
        </View>
      )}
    </ListRow>
  );
}
