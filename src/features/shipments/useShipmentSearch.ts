import { parseBarcode } from '../../domain/barcode/parseBarcode';
import { matchesBarcode, matchesSearch } from '../../domain/receiving/matchBarcode';
import { useAppSelector } from '../../hooks/useAppSelector';
import { shipmentsApi } from '../../services/shipmentsApi';
import { selectIsOffline } from '../connectivity/connectivitySlice';
import { useCurrentSite } from '../sites/useCurrentSite';
import { useOpenShipments } from './useOpenShipments';

/** Searches the saved shipments at once, and adds the server's matches for `sentSearch`. */
export function useShipmentSearch(search: string, sentSearch: string) {
  const siteId = useCurrentSite().id;
  const isOffline = useAppSelector(selectIsOffline);
  const result = shipmentsApi.useSearchShipmentsInfiniteQuery({ siteId, search: sentSearch });
  const openShipments = useOpenShipments().query.currentData ?? [];

  const barcode = parseBarcode(search);
  const savedMatches = openShipments.filter(
    shipment => matchesSearch(shipment, search) || matchesBarcode(shipment, barcode),
  );
  const otherMatches = (result.data?.pages ?? [])
    .flatMap(page => page.items)
    .filter(shipment => matchesSearch(shipment, search))
    .filter(shipment => !savedMatches.some(({ id }) => id === shipment.id));

  return {
    shipments: [...savedMatches, ...otherMatches],
    isSearching: !isOffline && (result.isFetching || sentSearch !== search),
    isSavedOnly: isOffline || result.isError,
    loadMore: result.hasNextPage ? result.fetchNextPage : undefined,
  };
}
