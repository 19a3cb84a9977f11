import { EmptyState, ListSkeleton, PagedList, QueryView } from '../../components';
import { useReceivedShipments } from '../../features/shipments/useReceivedShipments';
import type { SplitSelection } from '../../hooks/useSplitSelection';
import { ShipmentRow } from './ShipmentRow';

export function ReceivedShipmentList(selection: SplitSelection) {
  const { query, loadMore, isLoadingMore } = useReceivedShipments();
  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {shipments => (
        <PagedList
          items={shipments}
          getKey={shipment => shipment.id}
          renderItem={shipment => <ShipmentRow shipment={shipment} {...selection} />}
          onRefresh={query.refetch}
          onEndReached={loadMore}
          isFetching={query.isFetching}
          isLoadingMore={isLoadingMore}
          empty={
            <EmptyState
              icon="package-variant-closed-check"
              title="Nothing received yet"
              message="A shipment moves here once all of its lines are received."
            />
          }
        />
      )}
    </QueryView>
  );
}
