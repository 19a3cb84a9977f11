import { Screen } from '../../components';
import type { StackScreenProps } from '../../navigation/routes';
import { OrderDetail } from './OrderDetail';

export function OrderDetailScreen({ route }: StackScreenProps<'OrderDetail'>) {
  const { orderId } = route.params;
  return (
    <Screen title="Order">
      <OrderDetail key={orderId} orderId={orderId} />
    </Screen>
  );
}
