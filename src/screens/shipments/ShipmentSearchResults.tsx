import { Banner, EmptyState, ListSkeleton, PagedList } from '../../components';
import { useShipmentSearch } from '../../features/shipments/useShipmentSearch';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import type { SplitSelection } from '../../hooks/useSplitSelection';
import { ShipmentRow } from './ShipmentRow';

interface ShipmentSearchResultsProps extends SplitSelection {
  search: string;
  onClear(): void;
}

export function ShipmentSearchResults({
  search,
  onClear,
  ...selection
}: ShipmentSearchResultsProps) {
  const sentSearch = useDebouncedSearch(search);
  const { shipments, isSearching, isSavedOnly, loadMore } = useShipmentSearch(search, sentSearch);
  if (isSearching && shipments.length === 0) {
    return <ListSkeleton />;
  }
  return (
    <PagedList
      items={shipments}
      getKey={shipment => shipment.id}
      renderItem={shipment => <ShipmentRow shipment={shipment} {...selection} />}
      onEndReached={loadMore}
      isFetching={isSearching}
      header={
        isSavedOnly && (
          <Banner
            tone="neutral"
            icon="cloud-off-outline"
            message="Only inbound shipments were searched. Received ones are available when online."
          />
        )
      }
      empty={
        <EmptyState
          icon="magnify"
          tone="neutral"
          title="No shipments found"
          message="Try a tracking number, an order number, a supplier or a part."
          action={{ label: 'Show all shipments', onPress: onClear }}
        />
      }
    />
  );
}
