import { useMemo } from 'react';
import { getLatestCopy } from '../../domain/receiving/shipmentRules';
import { useAppSelector } from '../../hooks/useAppSelector';
import { shipmentsApi } from '../../services/shipmentsApi';
import {
  applyQueuedReceipts,
  listUnsentEntries,
  selectLatestCopy,
  selectReceiptEntries,
  selectSavedOpenShipments,
} from './receiptSelectors';

/** The shipment with the device's queued receipts counted in. Saved data shows at once. */
export function useShipment(shipmentId: string) {
  const { currentData, error, isFetching, refetch } = shipmentsApi.useGetShipmentQuery(shipmentId);
  const entries = useAppSelector(selectReceiptEntries);
  const latestCopy = useAppSelector(state => {
    const listedCopy = selectSavedOpenShipments(state)?.find(({ id }) => id === shipmentId);
    return selectLatestCopy(state, shipmentId, getLatestCopy([currentData, listedCopy]));
  });
  const shipment = useMemo(
    () => latestCopy && applyQueuedReceipts(latestCopy, entries),
    [latestCopy, entries],
  );

  const unsentEntries = latestCopy ? listUnsentEntries(latestCopy, entries) : [];
  return {
    query: { currentData: shipment, error, isFetching, refetch },
    queuedEntries: unsentEntries.filter(entry => entry.status === 'queued'),
    entryToReview: unsentEntries.find(entry => entry.status === 'needsReview'),
  };
}
