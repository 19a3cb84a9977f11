import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Screen, SplitView } from '../../components';
import { useIsTablet } from '../../hooks/useIsTablet';
import { OrderDetail } from './OrderDetail';
import { OrderList } from './OrderList';

export function OrdersScreen() {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function openOrder(orderId: string) {
    if (isTablet) {
      setSelectedId(orderId);
    } else {
      navigation.navigate('OrderDetail', { orderId });
    }
  }

  return (
    <Screen title="Orders">
      <SplitView
        list={<OrderList selectedId={isTablet ? selectedId : null} onSelect={openOrder} />}
        detail={
          selectedId && (
            <OrderDetail
              key={selectedId}
              orderId={selectedId}
              onClose={() => setSelectedId(null)}
            />
          )
        }
        placeholder={{
          icon: 'clipboard-text-outline',
          title: 'Select an order',
          message: 'Its progress, lines and costs appear here.',
        }}
      />
    </Screen>
  );
}
