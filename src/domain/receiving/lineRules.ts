import type { ShipmentAllocation, ShipmentLine } from '../../services/generated';
import type { LineCount } from './receiptDraft';

interface UnitShare {
  allocation: ShipmentAllocation;
  quantity: number;
}

/** The good pieces that `line` still lacks. Damaged pieces do not count towards it. */
export function getMissingQuantity(line: ShipmentLine): number {
  return Math.max(0, line.expectedQty - line.receivedQty);
}

/** A line is open until it is complete or closed short. */
export function isLineOpen(line: ShipmentLine): boolean {
  return !line.isClosedShort && getMissingQuantity(line) > 0;
}

/** The pieces that were not seen at all, neither good nor damaged. */
export function getUncountedQuantity(line: ShipmentLine): number {
  return line.isClosedShort ? 0 : Math.max(0, getMissingQuantity(line) - line.damagedQuantity);
}

/** More than 10% over the expected quantity, in total, needs a note. */
export function isNoteRequired(line: ShipmentLine, count: LineCount): boolean {
  return count.quantity > 0 && (line.receivedQty + count.quantity) * 10 > line.expectedQty * 11;
}

export function isNoteMissing(line: ShipmentLine, count: LineCount): boolean {
  return isNoteRequired(line, count) && count.note.trim() === '';
}

/** Fills `allocations` in order, as the server does. The last one takes any excess. */
export function distributeQuantity(
  quantity: number,
  allocations: ShipmentAllocation[],
): UnitShare[] {
  let remainingQuantity = quantity;
  return allocations.map((allocation, index) => {
    const missingQuantity = Math.max(0, allocation.quantity - allocation.receivedQuantity);
    const isLast = index === allocations.length - 1;
    const share = isLast ? remainingQuantity : Math.min(remainingQuantity, missingQuantity);
    remainingQuantity -= share;
    return { allocation, quantity: share };
  });
}

/** Returns `line` as it will be once the server has accepted `count`. */
export function applyCount(line: ShipmentLine, count: LineCount): ShipmentLine {
  return {
    ...line,
    receivedQty: line.receivedQty + count.quantity,
    damagedQuantity: line.damagedQuantity + count.damagedQuantity,
    isClosedShort: line.isClosedShort || count.isClosedShort,
    note: count.note.trim() || line.note,
    allocations: distributeQuantity(count.quantity, line.allocations).map(
      ({ allocation, quantity }) => ({
        ...allocation,
        receivedQuantity: allocation.receivedQuantity + quantity,
      }),
    ),
  };
}
