import { createTestStore } from '../../../dev/testing/createTestStore';
import {
  createReceipt,
  createShipment,
  createShipmentLine,
} from '../../../dev/testing/shipmentFactories';
import { shipmentsApi } from '../../services/shipmentsApi';
import { retryQueue } from '../queue/drainQueue';
import { updateRecords } from '../records/updateRecords';
import { selectReceiptEntries, selectShipmentIdsToReview } from './receiptSelectors';
import { changeCount, submitReceipt } from './receiptThunks';

const line = createShipmentLine();
const shipment = createShipment({ lines: [line] });

async function refuseReceipt() {
  const { store, server } = await createTestStore();
  server.setError('receiveShipment', 404, 'shipment_not_found');
  await store.dispatch(changeCount(shipment.id, line, { quantity: 12 }));
  await store.dispatch(submitReceipt(shipment.id));
  await store.dispatch(retryQueue());

  /** Resolves with the shipments that still need a review. */
  async function fetchShipmentWithReceipt(receipt: ReturnType<typeof createReceipt>) {
    server.setResponse('getShipment', { ...shipment, receipts: [receipt] });
    await store.dispatch(shipmentsApi.endpoints.getShipment.initiate(shipment.id));
    // Updates are applied in order, so this one waits for the listener's.
    await store.dispatch(updateRecords(() => {}));
    return selectShipmentIdsToReview(store.getState());
  }

  return { entry: selectReceiptEntries(store.getState())[0], fetchShipmentWithReceipt };
}

describe('a refused receipt', () => {
  it('needs no review once the shipment lists it', async () => {
    const { entry, fetchShipmentWithReceipt } = await refuseReceipt();
    const ownReceipt = createReceipt(line, {}, { clientRequestId: entry?.id });

    expect(await fetchShipmentWithReceipt(ownReceipt)).toEqual([]);
  });

  it("still needs a review when the shipment lists a teammate's", async () => {
    const { fetchShipmentWithReceipt } = await refuseReceipt();

    expect(await fetchShipmentWithReceipt(createReceipt(line))).toEqual([shipment.id]);
  });
});
