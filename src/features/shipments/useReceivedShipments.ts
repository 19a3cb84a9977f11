import { shipmentsApi } from '../../services/shipmentsApi';
import { useCurrentSite } from '../sites/useCurrentSite';

export function useReceivedShipments() {
  const result = shipmentsApi.useListReceivedShipmentsInfiniteQuery(useCurrentSite().id);
  const { currentData, error, isFetching, refetch } = result;
  const shipments = currentData?.pages.flatMap(page => page.items);
  return {
    query: { currentData: shipments, error, isFetching, refetch },
    isLoadingMore: result.isFetchingNextPage,
    loadMore: result.hasNextPage ? result.fetchNextPage : undefined,
  };
}
