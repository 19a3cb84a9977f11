import {
  createShipmentAllocation,
  createShipmentLine,
} from '../../../dev/testing/shipmentFactories';
import { distributeQuantity, getUncountedQuantity, isNoteMissing } from './lineRules';
import { getLineCount } from './receiptDraft';

describe('isNoteMissing', () => {
  it.each([
    { receivedQty: 100, quantity: 10, note: '', expected: false },
    { receivedQty: 110, quantity: 1, note: '', expected: true },
    { receivedQty: 110, quantity: 1, note: ' ', expected: true },
    { receivedQty: 110, quantity: 1, note: 'Extra carton', expected: false },
    { receivedQty: 120, quantity: 0, note: '', expected: false },
  ])(
    'is $expected for $quantity after $receivedQty of 100 with the note "$note"',
    ({ receivedQty, quantity, note, expected }) => {
      const line = createShipmentLine({ expectedQty: 100, receivedQty });
      const count = { ...getLineCount(undefined, line), quantity, note };

      expect(isNoteMissing(line, count)).toBe(expected);
    },
  );
});

describe('distributeQuantity', () => {
  const allocations = [
    createShipmentAllocation({ quantity: 10, receivedQuantity: 4 }),
    createShipmentAllocation({ quantity: 10 }),
  ];

  it.each([
    [3, [3, 0]],
    [8, [6, 2]],
    [20, [6, 14]],
  ])('splits %i as %j', (quantity, expectedShares) => {
    const shares = distributeQuantity(quantity, allocations);

    expect(shares.map(share => share.quantity)).toEqual(expectedShares);
  });
});

it('does not offer damaged pieces as still to count', () => {
  const line = createShipmentLine({ expectedQty: 80, receivedQty: 50, damagedQuantity: 20 });

  expect(getUncountedQuantity(line)).toBe(10);
});
