import { useAppSelector } from '../../hooks/useAppSelector';
import { ordersApi } from '../../services/ordersApi';
import type { RootState } from '../../store';
import { selectQueueEntries } from '../queue/queueSelectors';
import { selectRecords } from '../records/recordsSlice';
import { useSavedQuery } from '../records/useSavedQuery';
import { selectUser } from '../session/sessionSlice';
import { selectLocalOrders } from './orderSelectors';
import type { OrderView } from './orderViews';

function selectCanReturnToCart(state: RootState, order: OrderView | undefined): boolean {
  return (
    order?.status === 'failed' &&
    order.createdBy === selectUser(state)?.id &&
    selectQueueEntries(state)[order.clientRequestId]?.status !== 'queued' &&
    !selectRecords(state).returnedOrders[order.clientRequestId]
  );
}

/** `id` is the server's id or a `clientRequestId`, which stays valid when the order is accepted. */
export function useOrder(id: string) {
  const localOrder = useAppSelector(state =>
    selectLocalOrders(state).find(order => order.id === id || order.clientRequestId === id),
  );
  const orderId = useAppSelector(state => state.storedOrderIds[id] ?? localOrder?.id ?? id);
  const isOnServer = localOrder?.number !== null;
  const query = useSavedQuery(
    ordersApi.useGetOrderQuery(orderId, { skip: !isOnServer }),
    ordersApi.endpoints.getOrder,
    orderId,
  );
  const order: OrderView | undefined = query.data ?? localOrder;

  return {
    order,
    canWithdraw: useAppSelector(state => selectQueueEntries(state)[id]?.attemptCount === 0),
    canReturnToCart: useAppSelector(state => selectCanReturnToCart(state, order)),
    isLoading: order === undefined && query.isFetching,
    isFetching: query.isFetching,
    error: query.error,
    refetch: async () => {
      if (isOnServer) {
        await query.refetch();
      }
    },
  };
}
