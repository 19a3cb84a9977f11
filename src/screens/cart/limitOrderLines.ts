import type { CartLine } from '../../features/cart/cartSelectors';

/**
 * Returns the leading lines that fit in one order. A line is split only if it exceeds
 * `maximumAllocationCount` by itself, because its remainder could fall below the MOQ.
 */
export function limitOrderLines(lines: CartLine[], maximumAllocationCount: number): CartLine[] {
  const orderLines: CartLine[] = [];
  let allocationCount = 0;
  for (const line of lines) {
    allocationCount += line.allocations.length;
    if (allocationCount > maximumAllocationCount) {
      return orderLines.length > 0
        ? orderLines
        : [{ ...line, allocations: line.allocations.slice(0, maximumAllocationCount) }];
    }
    orderLines.push(line);
  }
  return orderLines;
}
