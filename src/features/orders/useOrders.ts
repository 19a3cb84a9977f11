import { useMemo } from 'react';
import type { DisplayedOrderStatus } from '../../domain/orderStatus';
import { useAppSelector } from '../../hooks/useAppSelector';
import { getUnfilteredList, ordersApi } from '../../services/ordersApi';
import { selectSavedQuery } from '../records/recordsSelectors';
import { useCurrentSite } from '../sites/useCurrentSite';
import { selectLocalOrders } from './orderSelectors';
import type { OrderSummaryView } from './orderViews';

interface OrderFilter {
  /** Empty or absent for every status. */
  statuses?: readonly DisplayedOrderStatus[];
  search?: string;
}

const ALL_STATUSES: DisplayedOrderStatus[] = [];

function matchesFilter(order: OrderSummaryView, { statuses, search }: Required<OrderFilter>) {
  const text = `${order.number ?? ''} ${order.firstLineName ?? ''}`.toLowerCase();
  return (
    (statuses.length === 0 || statuses.includes(order.status)) &&
    text.includes(search.toLowerCase())
  );
}

/** Lists the device's own orders, then the server's. Until those arrive, it filters the saved list. */
export function useOrders({ statuses = ALL_STATUSES, search = '' }: OrderFilter = {}) {
  const siteId = useCurrentSite().id;
  const serverStatuses = statuses.filter(status => status !== 'queued');
  const isLocalOnly = statuses.length > 0 && serverStatuses.length === 0;
  const query = ordersApi.useListOrdersInfiniteQuery({
    siteId,
    statuses: serverStatuses,
    search: search.trim(),
  });
  const fetchedList = isLocalOnly ? undefined : query.currentData;
  const savedList = useAppSelector(state =>
    selectSavedQuery(state, ordersApi.endpoints.listOrders, getUnfilteredList(siteId)),
  );
  const localOrders = useAppSelector(selectLocalOrders);

  const orders = useMemo(() => {
    const isMatch = (order: OrderSummaryView) =>
      matchesFilter(order, { statuses, search: search.trim() });
    const serverOrders =
      fetchedList?.pages.flatMap(page => page.items) ??
      savedList?.pages.flatMap(page => page.items).filter(isMatch) ??
      [];
    // After a lost response, the server already lists an order that is still queued here.
    const serverRequestIds = new Set(serverOrders.map(order => order.clientRequestId));
    const ownOrders = localOrders.filter(order => !serverRequestIds.has(order.clientRequestId));
    return [...ownOrders.filter(isMatch), ...serverOrders];
  }, [fetchedList, savedList, localOrders, statuses, search]);

  const hasMore = !isLocalOnly && query.hasNextPage;
  return {
    orders,
    isLoading: !isLocalOnly && !fetchedList && orders.length === 0 && query.isFetching,
    isFetching: query.isFetching,
    isLoadingMore: query.isFetchingNextPage,
    error: isLocalOnly ? undefined : query.error,
    refetch: query.refetch,
    hasMore,
    loadMore() {
      if (hasMore && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
  };
}
