import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Screen, SplitView } from '../../components';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { TabParameters } from '../../navigation/routes';
import { OrderDetail } from './OrderDetail';
import { OrderList } from './OrderList';

function OrdersView({ submittedOrderId }: { submittedOrderId: string | undefined }) {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState(submittedOrderId ?? null);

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
          title: 'No order selected',
          message: 'Choose an order to see its progress, lines and costs.',
        }}
      />
    </Screen>
  );
}

export function OrdersScreen({ route }: BottomTabScreenProps<TabParameters, 'Orders'>) {
  const submittedOrderId = route.params?.submittedOrderId;
  // The key clears a filter or search that would hide the order just submitted.
  return <OrdersView key={submittedOrderId} submittedOrderId={submittedOrderId} />;
}
