import { z } from 'zod';
import type { ShipmentLine } from '../../services/generated';
import { photoSchema, type UploadedKeys } from '../attachments';

const lineCountSchema = z.object({
  /** The good pieces. */
  quantity: z.number(),
  damagedQuantity: z.number(),
  isClosedShort: z.boolean(),
  note: z.string(),
  photos: z.array(photoSchema),
  /** The line's totals when the worker began to count it. */
  baseReceivedQty: z.number(),
  baseDamagedQuantity: z.number(),
});

export const receiptDraftSchema = z.object({
  /** By shipment line identifier. A line with nothing entered is absent. */
  counts: z.record(z.string(), lineCountSchema),
  /** When a piece was last counted, by the device's clock. It becomes the receipt's date. */
  countedAt: z.string(),
});

export type LineCount = z.infer<typeof lineCountSchema>;
export type ReceiptDraft = z.infer<typeof receiptDraftSchema>;

/** A submitted draft, as it waits in the outbound queue. */
export interface UnsentReceipt extends ReceiptDraft {
  shipmentId: string;
  uploadedKeys: UploadedKeys;
}

function getBase(line: ShipmentLine) {
  return { baseReceivedQty: line.receivedQty, baseDamagedQuantity: line.damagedQuantity };
}

export function getLineCount(draft: ReceiptDraft | undefined, line: ShipmentLine): LineCount {
  return (
    draft?.counts[line.id] ?? {
      quantity: 0,
      damagedQuantity: 0,
      isClosedShort: false,
      note: '',
      photos: [],
      ...getBase(line),
    }
  );
}

export function listCounts(draft: ReceiptDraft | undefined): LineCount[] {
  return Object.values(draft?.counts ?? {});
}

export function listPhotos(draft: ReceiptDraft | undefined) {
  return listCounts(draft).flatMap(count => count.photos);
}

/** A note or a photo alone is not a receipt. */
export function hasCountedPieces(count: LineCount): boolean {
  return count.quantity > 0 || count.damagedQuantity > 0 || count.isClosedShort;
}

export function isBaseStale(line: ShipmentLine, count: LineCount): boolean {
  return (
    count.baseReceivedQty !== line.receivedQty || count.baseDamagedQuantity !== line.damagedQuantity
  );
}

export function changeLineCount(
  draft: ReceiptDraft | undefined,
  line: ShipmentLine,
  changes: Partial<LineCount>,
  now: string,
): ReceiptDraft {
  const previous = getLineCount(draft, line);
  const count = { ...previous, ...changes };
  count.isClosedShort &&= line.receivedQty + count.quantity < line.expectedQty;
  const counts = { ...draft?.counts, [line.id]: count };
  if (!hasCountedPieces(count) && count.note === '' && count.photos.length === 0) {
    delete counts[line.id];
  }
  const hasMorePieces =
    count.quantity > previous.quantity || count.damagedQuantity > previous.damagedQuantity;
  return { counts, countedAt: draft === undefined || hasMorePieces ? now : draft.countedAt };
}

/** Records that the worker has seen the current totals of `lines`. */
export function rebaseDraft(draft: ReceiptDraft, lines: ShipmentLine[]): ReceiptDraft {
  const entries = lines
    .filter(line => line.id in draft.counts)
    .map(line => [line.id, { ...getLineCount(draft, line), ...getBase(line) }] as const);
  return { ...draft, counts: Object.fromEntries(entries) };
}

/** Adds the counts of `laterDraft` to those of `draft`, which keeps its bases. */
export function mergeDrafts(draft: ReceiptDraft, laterDraft: ReceiptDraft | undefined) {
  const counts = { ...draft.counts };
  for (const [lineId, later] of Object.entries(laterDraft?.counts ?? {})) {
    const earlier = counts[lineId];
    counts[lineId] = earlier
      ? {
          ...earlier,
          quantity: earlier.quantity + later.quantity,
          damagedQuantity: earlier.damagedQuantity + later.damagedQuantity,
          isClosedShort: earlier.isClosedShort || later.isClosedShort,
          note: `${earlier.note}\n${later.note}`.trim(),
          photos: [...earlier.photos, ...later.photos],
        }
      : later;
  }
  return { ...draft, counts };
}
