import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, ListRow, SectionTitle, StatusChip } from '../../components';
import { TrackingRow } from '../../components/TrackingRow';
import { formatShortDate } from '../../domain/formatDate';
import { SHIPMENT_STATUSES } from '../../domain/shipmentStatus';
import type { OrderShipment } from '../../services/generated';

function ShipmentCard({ shipment }: { shipment: OrderShipment }) {
  const navigation = useNavigation();
  const { id, number, supplierName, status, eta, carrier, trackingNumber } = shipment;
  const arrival = status === 'in_transit' ? ` · Due ${formatShortDate(eta)}` : '';
  return (
    <Card hasPadding={false}>
      <ListRow
        variant="plain"
        title={number}
        subtitle={supplierName + arrival}
        trailing={<StatusChip {...SHIPMENT_STATUSES[status]} />}
        hasChevron
        onPress={() => navigation.navigate('ShipmentDetail', { shipmentId: id })}
      />
      <View className="px-3 pb-3">
        <TrackingRow carrier={carrier} trackingNumber={trackingNumber} />
      </View>
    </Card>
  );
}

export function OrderShipments({ shipments }: { shipments: OrderShipment[] }) {
  return (
    <>
      <SectionTitle title="Shipments" />
      {shipments.map(shipment => (
        <ShipmentCard key={shipment.id} shipment={shipment} />
      ))}
    </>
  );
}
