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
