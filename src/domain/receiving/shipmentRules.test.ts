import { TIMESTAMP } from '../../../dev/testing/factories';
import {
  createReceipt,
  createShipment,
  createShipmentLine,
} from '../../../dev/testing/shipmentFactories';
import { changeLineCount } from './receiptDraft';
import { applyReceipt, getLatestCopy, getProgress } from './shipmentRules';

const line = createShipmentLine({ expectedQty: 20 });
const shipment = createShipment({ lines: [line] });

it.each([
  [{ quantity: 12 }, 'partially_received'],
  [{ quantity: 20 }, 'received'],
  [{ quantity: 12, isClosedShort: true }, 'received'],
  [{ quantity: 15, damagedQuantity: 5 }, 'partially_received'],
])('after a count of %j of 20 the shipment is %s', (changes, expectedStatus) => {
  const receipt = changeLineCount(undefined, line, changes, TIMESTAMP);

  expect(applyReceipt(shipment, receipt).status).toBe(expectedStatus);
});

it('does not let an excess on one line cover another', () => {
  const lines = [3, 0, 0].map(receivedQty => createShipmentLine({ expectedQty: 1, receivedQty }));

  expect(getProgress(lines)).toEqual({ receivedQty: 1, expectedQty: 3 });
});

it('prefers the copy in which a receipt is reversed', () => {
  const receipt = createReceipt(line);
  const received = { ...shipment, arrivedAt: TIMESTAMP, receipts: [receipt] };
  const reversed = { ...received, receipts: [{ ...receipt, reversedAt: TIMESTAMP }] };

  expect(getLatestCopy([shipment, undefined, reversed, received])).toBe(reversed);
});
