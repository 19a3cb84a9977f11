import {
  createReceipt,
  createShipment,
  createShipmentLine,
} from '../../../dev/testing/shipmentFactories';
import type { ShipmentLine } from '../../services/generated';
import { createProblemReport } from './problemReport';

function reportLine(totals: Partial<ShipmentLine>) {
  const line = createShipmentLine(totals);
  return createProblemReport(createShipment({ lines: [line] }), createReceipt(line));
}

it('states the quantities of a damaged line', () => {
  const report = reportLine({ expectedQty: 80, receivedQty: 60, damagedQuantity: 20 });

  expect(report?.message).toContain('SFP-10G-SR: 80 expected, 60 received, 20 damaged.');
});

it('reports a short line as missing parts', () => {
  expect(reportLine({ receivedQty: 12 })?.subject).toBe('Missing parts in shipment IAD1-00001-S1');
});

it('has nothing to report for a complete line', () => {
  expect(reportLine({ receivedQty: 20 })).toBeNull();
});

it('reports an excess as extra parts', () => {
  expect(reportLine({ receivedQty: 23 })?.subject).toBe('Extra parts in shipment IAD1-00001-S1');
});

describe('a line that no receipt includes', () => {
  const completeLine = createShipmentLine({ receivedQty: 20 });
  const newerReceipt = createReceipt(completeLine, { quantity: 8 });
  const olderReceipt = createReceipt(completeLine, { quantity: 12 });
  const shipment = createShipment({
    lines: [completeLine, createShipmentLine({ partNumber: 'RK-2U' })],
    receipts: [newerReceipt, olderReceipt],
  });

  it('is reported with the newest receipt', () => {
    const report = createProblemReport(shipment, newerReceipt);

    expect(report?.message).toContain('RK-2U: 20 expected, 0 received.');
  });

  it('is not reported with an older receipt', () => {
    expect(createProblemReport(shipment, olderReceipt)).toBeNull();
  });
});
