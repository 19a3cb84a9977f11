import type { Shipment, ShipmentLine } from '../../services/generated';
import { applyCount, isLineOpen } from './lineRules';
import { getLineCount, type ReceiptDraft } from './receiptDraft';

export function applyDraftToLines(
  lines: ShipmentLine[],
  draft: ReceiptDraft | undefined,
): ShipmentLine[] {
  return lines.map(line => applyCount(line, getLineCount(draft, line)));
}

/** Returns `shipment` as it will be once the server has accepted `receipt`. */
export function applyReceipt(shipment: Shipment, receipt: ReceiptDraft): Shipment {
  const lines = applyDraftToLines(shipment.lines, receipt);
  return {
    ...shipment,
    lines,
    status: lines.some(isLineOpen) ? 'partially_received' : 'received',
    arrivedAt: shipment.arrivedAt ?? receipt.countedAt,
  };
}

/** An excess on one line never covers another, so each line adds at most its expected quantity. */
export function getProgress(lines: ShipmentLine[]) {
  return {
    receivedQty: lines.reduce((sum, line) => sum + Math.min(line.receivedQty, line.expectedQty), 0),
    expectedQty: lines.reduce((sum, line) => sum + line.expectedQty, 0),
  };
}

/** A shipment changes only by arriving, by a receipt or by a reversal, and none is ever removed. */
function countChanges({ arrivedAt, receipts }: Shipment): number {
  const reversalCount = receipts.filter(receipt => receipt.reversedAt !== null).length;
  return (arrivedAt === null ? 0 : 1) + receipts.length + reversalCount;
}

/** Picks the most recent of several copies of one shipment, or the first of equal ones. */
export function getLatestCopy(copies: (Shipment | undefined)[]): Shipment | undefined {
  return copies
    .filter(copy => copy !== undefined)
    .sort((first, second) => countChanges(second) - countChanges(first))[0];
}
