import { createSelector } from '@reduxjs/toolkit';
import { applyReceipt, getLatestCopy } from '../../domain/receiving/shipmentRules';
import type { Shipment } from '../../services/generated';
import { shipmentsApi } from '../../services/shipmentsApi';
import type { RootState } from '../../store';
import type { QueueEntry } from '../../sync/queueEntry';
import { selectSiteEntries } from '../queue/queueSelectors';
import { selectSavedQuery } from '../records/recordsSelectors';
import { selectCurrentSiteId } from '../sites/sitesSlice';

export type ReceiptEntry = QueueEntry<'receipt'>;

export const selectReceiptEntries = (state: RootState) => selectSiteEntries(state, 'receipt');

export const selectShipmentIdsToReview = createSelector([selectReceiptEntries], entries =>
  entries.filter(entry => entry.status === 'needsReview').map(entry => entry.payload.shipmentId),
);

export function selectSavedOpenShipments(state: RootState): Shipment[] | undefined {
  const siteId = selectCurrentSiteId(state) ?? '';
  return selectSavedQuery(state, shipmentsApi.endpoints.listOpenShipments, siteId);
}

/** The answer to a receipt is saved by itself, so it can be newer than any list. */
export function selectLatestCopy(state: RootState, shipmentId: string, listedCopy?: Shipment) {
  const savedCopy = selectSavedQuery(state, shipmentsApi.endpoints.getShipment, shipmentId);
  return getLatestCopy([listedCopy, savedCopy]);
}

/** After a lost response the server already lists a receipt that is still in the queue. */
export function isRecorded(shipment: Shipment, { id }: ReceiptEntry): boolean {
  return shipment.receipts.some(receipt => receipt.clientRequestId === id);
}

/** Oldest first. */
export function listUnsentEntries(shipment: Shipment, entries: ReceiptEntry[]): ReceiptEntry[] {
  return entries.filter(
    entry => entry.payload.shipmentId === shipment.id && !isRecorded(shipment, entry),
  );
}

/** Counts the device's queued receipts into `shipment`, unless they wait behind a review. */
export function applyQueuedReceipts(shipment: Shipment, entries: ReceiptEntry[]): Shipment {
  const unsentEntries = listUnsentEntries(shipment, entries);
  return unsentEntries.every(entry => entry.status === 'queued')
    ? unsentEntries.map(entry => entry.payload).reduce(applyReceipt, shipment)
    : shipment;
}
