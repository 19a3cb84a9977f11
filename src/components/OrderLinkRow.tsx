import { useNavigation } from '@react-navigation/native';
import { Divider } from './Divider';
import { ListRow } from './ListRow';

interface OrderLinkRowProps {
  orderId: string;
  orderNumber: string;
}

/** The last row of a card that belongs to an order. */
export function OrderLinkRow({ orderId, orderNumber }: OrderLinkRowProps) {
  const navigation = useNavigation();
  return (
    <>
      <Divider />
      <ListRow
        variant="plain"
        title={`Order ${orderNumber}`}
        hasChevron
        onPress={() => navigation.navigate('OrderDetail', { orderId })}
      />
    </>
  );
}
