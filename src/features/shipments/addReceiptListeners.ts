import { shipmentsApi } from '../../services/shipmentsApi';
import type { AppStartListening } from '../../store';
import { isRecorded, selectReceiptEntries } from './receiptSelectors';
import { discardReceipt } from './receiptThunks';

/**
 * If a receipt's response is lost and its retry refused, as while the user has no access to the
 * site, the server has the receipt. Its entry has nothing to review, and would block later ones.
 */
export function addReceiptListeners(startListening: AppStartListening): void {
  startListening({
    matcher: shipmentsApi.endpoints.getShipment.matchFulfilled,
    async effect({ payload: shipment }, { dispatch, getState }) {
      const recordedEntries = selectReceiptEntries(getState()).filter(
        entry => entry.status === 'needsReview' && isRecorded(shipment, entry),
      );
      await Promise.allSettled(recordedEntries.map(entry => dispatch(discardReceipt(entry))));
    },
  });
}
