import { useNavigation } from '@react-navigation/native';
import { Banner, ListRow, RowSkeleton, SectionTitle, StatusChip, Text } from '../../components';
import { formatQuantity } from '../../domain/formatQuantity';
import { ORDER_STATUSES } from '../../domain/orderStatus';
import { selectIsOffline } from '../../features/connectivity/connectivitySlice';
import { useUnitHistory } from '../../features/stock/useUnitHistory';
import { useAppSelector } from '../../hooks/useAppSelector';
import { getErrorMessage } from '../../services/errorMessages';
import type { UnitOpenOrder } from '../../services/generated';
import { MovementRow } from './MovementRow';
import { UnsentCounts } from './UnsentCounts';

function OpenOrderRow({ order }: { order: UnitOpenOrder }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={order.number}
      subtitle={`${formatQuantity(order.remainingQuantity)} to come · ${order.productName}`}
      trailing={<StatusChip {...ORDER_STATUSES[order.status]} />}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.orderId })}
    />
  );
}

/** A unit's open orders, and its recent counts and receipts. */
export function UnitActivity({ storageUnitId }: { storageUnitId: string }) {
  const isOffline = useAppSelector(selectIsOffline);
  const { data, error, refetch } = useUnitHistory(storageUnitId);

  function renderMovements() {
    if (data?.movements.length === 0) {
      return <Text variant="caption">Counts and receipts appear here.</Text>;
    }
    if (data) {
      return data.movements.map(movement => <MovementRow key={movement.id} movement={movement} />);
    }
    if (isOffline) {
      return <Banner tone="neutral" icon="cloud-off-outline" message="Available when online" />;
    }
    if (error) {
      const action = { label: 'Try again', onPress: refetch };
      return <Banner tone="warning" message={getErrorMessage(error)} action={action} />;
    }
    return <RowSkeleton />;
  }

  return (
    <>
      {data && data.openOrders.length > 0 && <SectionTitle title="Open orders" />}
      {data?.openOrders.map(order => (
        <OpenOrderRow key={`${order.orderId}/${order.productId}`} order={order} />
      ))}
      <SectionTitle title="Recent counts and receipts" />
      <UnsentCounts storageUnitId={storageUnitId} />
      {renderMovements()}
    </>
  );
}
