import { Banner, EmptyState, ListSkeleton, PagedList } from '../../components';
import { useShipmentSearch } from '../../features/shipments/useShipmentSearch';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { ShipmentRow, type ShipmentSelection } from './ShipmentRow';

const SEARCH_DELAY_MS = 250;

interface ShipmentSearchResultsProps extends ShipmentSelection {
  search: string;
  onClear(): void;
}

export function ShipmentSearchResults({
  search,
  onClear,
  ...selection
}: ShipmentSearchResultsProps) {
  const sentSearch = useDebouncedValue(search, SEARCH_DELAY_MS);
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
