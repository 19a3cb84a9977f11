import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useAppSelector';
import { shipmentsApi } from '../../services/shipmentsApi';
import type { RootState } from '../../store';
import { useCurrentSite } from '../sites/useCurrentSite';
import {
  applyQueuedReceipts,
  listUnsentEntries,
  selectLatestCopy,
  selectReceiptEntries,
  selectSavedOpenShipments,
  selectShipmentIdsToReview,
} from './receiptSelectors';

/** The site's shipments that are not received yet, or that have an unsent receipt. */
export function useOpenShipments() {
  const siteId = useCurrentSite().id;
  const { currentData, error, isFetching, refetch } =
    shipmentsApi.useListOpenShipmentsQuery(siteId);
  const entries = useAppSelector(selectReceiptEntries);
  const idsToReview = useAppSelector(selectShipmentIdsToReview);

  function selectLatestCopies(state: RootState) {
    const listedCopies = currentData ?? selectSavedOpenShipments(state);
    if (listedCopies === undefined) {
      return undefined;
    }
    // A teammate may have finished a shipment for which this device still holds a receipt.
    const copiesById = new Map(listedCopies.map(copy => [copy.id, copy]));
    const ids = new Set([...copiesById.keys(), ...entries.map(entry => entry.payload.shipmentId)]);
    return [...ids].flatMap(id => selectLatestCopy(state, id, copiesById.get(id)) ?? []);
  }

  const latestCopies = useAppSelector(selectLatestCopies, shallowEqual);
  const shipments = useMemo(
    () =>
      latestCopies
        ?.filter(copy => copy.status !== 'received' || listUnsentEntries(copy, entries).length > 0)
        .map(copy => applyQueuedReceipts(copy, entries)),
    [latestCopies, entries],
  );
  return { query: { currentData: shipments, error, isFetching, refetch }, idsToReview };
}
