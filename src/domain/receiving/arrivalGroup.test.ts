import { createShipment } from '../../../dev/testing/shipmentFactories';
import { getArrivalGroup } from './arrivalGroup';

const LATE_EVENING = new Date(2026, 2, 2, 23, 30);

it.each([
  ['2026-03-01', 'overdue'],
  ['2026-03-02', 'today'],
  ['2026-03-03', 'later'],
])('groups an ETA of %s as %s on March 2', (eta, expectedGroup) => {
  expect(getArrivalGroup(createShipment({ eta }), LATE_EVENING)).toBe(expectedGroup);
});

it('does not group an arrived shipment as overdue', () => {
  const shipment = createShipment({ eta: '2026-03-01', status: 'arrived' });

  expect(getArrivalGroup(shipment, LATE_EVENING)).toBe('atDock');
});
