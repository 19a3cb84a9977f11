import { Screen } from '../../components';
import type { StackScreenProps } from '../../navigation/routes';
import { ShipmentDetail } from './ShipmentDetail';

export function ShipmentDetailScreen({ route }: StackScreenProps<'ShipmentDetail'>) {
  return (
    <Screen title="Shipment">
      <ShipmentDetail shipmentId={route.params.shipmentId} />
    </Screen>
  );
}
