import { createProduct, createStorageUnit } from '../../../dev/testing/factories';
import type { CartLine } from '../../features/cart/cartSelectors';
import { limitOrderLines } from './limitOrderLines';

function createLine(allocationCount: number): CartLine {
  const product = createProduct();
  const allocations = Array.from({ length: allocationCount }, () => {
    const storageUnit = createStorageUnit();
    return { storageUnitId: storageUnit.id, storageUnit, quantity: 1 };
  });
  return { productId: product.id, product, allocations } as CartLine;
}

it.each([
  { title: 'keeps every line of a cart at the limit', counts: [2, 1], expected: [2, 1] },
  { title: 'stops before the first line that does not fit', counts: [2, 2], expected: [2] },
  { title: 'splits a line that exceeds the limit by itself', counts: [4, 1], expected: [3] },
])('$title', ({ counts, expected }) => {
  const orderLines = limitOrderLines(counts.map(createLine), 3);

  expect(orderLines.map(line => line.allocations.length)).toEqual(expected);
});
