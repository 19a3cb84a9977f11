import { View } from 'react-native';
import { Card, StatusChip, Text } from '../../components';
import { OrderLinkRow } from '../../components/OrderLinkRow';
import { TrackingRow } from '../../components/TrackingRow';
import { formatDateTime, formatDay } from '../../domain/formatDate';
import { SHIPMENT_STATUSES } from '../../domain/shipmentStatus';
import type { Shipment } from '../../services/generated';
import { describeArrival } from './describeArrival';
import { UNSENT_RECEIPT } from './receiptAppearance';

interface ShipmentSummaryProps {
  shipment: Shipment;
  hasUnsentReceipt: boolean;
}

export function ShipmentSummary({ shipment, hasUnsentReceipt }: ShipmentSummaryProps) {
  const arrival = describeArrival(shipment);
  return (
    <Card hasPadding={false}>
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap gap-2">
          <StatusChip {...SHIPMENT_STATUSES[shipment.status]} />
          {arrival.isOverdue && (
            <StatusChip label={arrival.text} icon="clock-alert-outline" tone="danger" />
          )}
          {hasUnsentReceipt && <StatusChip {...UNSENT_RECEIPT} />}
        </View>
        <View className="gap-0.5">
          <Text role="heading" selectable variant="title">
            {shipment.number}
          </Text>
          <Text variant="strong">{shipment.supplierName}</Text>
          <Text variant="caption">
            {shipment.arrivedAt
              ? `Arrived: ${formatDateTime(shipment.arrivedAt)}`
              : `Expected: ${formatDay(shipment.eta)}`}
          </Text>
        </View>
        <TrackingRow carrier={shipment.carrier} trackingNumber={shipment.trackingNumber} />
      </View>
      <OrderLinkRow orderId={shipment.orderId} orderNumber={shipment.orderNumber} />
    </Card>
  );
}
