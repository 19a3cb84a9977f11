import type { LineMatch } from '../../domain/receiving/matchBarcode';
import {
  changeLineCount,
  getLineCount,
  type LineCount,
  listPhotos,
  mergeDrafts,
  rebaseDraft,
  type ReceiptDraft,
  receiptDraftSchema,
} from '../../domain/receiving/receiptDraft';
import type { Shipment, ShipmentLine } from '../../services/generated';
import type { AppThunk } from '../../store';
import { addQueueEntry, createEntryId, removeQueueEntry } from '../../sync/queueEntry';
import { getDraftKey, type Records } from '../../sync/records';
import { deletePhotos } from '../media/deletePhotos';
import { discardQueueEntry, retryQueueEntry } from '../queue/queueThunks';
import { updateRecords } from '../records/updateRecords';
import type { ReceiptEntry } from './receiptSelectors';
import { getReceiptDraftName } from './useReceiptDraft';

type SavedDraft = ReceiptDraft | undefined;

/** Replaces the draft, in one write with whatever `update` changes in `records`, and returns it. */
function updateDraft(
  shipmentId: string,
  update: (draft: SavedDraft, records: Records, siteId: string) => SavedDraft,
): AppThunk<Promise<SavedDraft>> {
  return async dispatch => {
    let nextDraft: SavedDraft;
    await dispatch(
      updateRecords((records, { siteId }) => {
        const key = getDraftKey(siteId, getReceiptDraftName(shipmentId));
        nextDraft = update(receiptDraftSchema.safeParse(records.drafts[key]).data, records, siteId);
        if (nextDraft === undefined) {
          delete records.drafts[key];
        } else {
          records.drafts[key] = nextDraft;
        }
      }),
    );
    return nextDraft;
  };
}

export function changeCount(shipmentId: string, line: ShipmentLine, changes: Partial<LineCount>) {
  return updateDraft(shipmentId, draft =>
    changeLineCount(draft, line, changes, new Date().toISOString()),
  );
}

function addToCount(draft: SavedDraft, { line, quantity }: LineMatch): ReceiptDraft {
  const total = Math.max(0, getLineCount(draft, line).quantity + quantity);
  return changeLineCount(draft, line, { quantity: total }, new Date().toISOString());
}

/** A negative quantity undoes an earlier addition. */
export function addToCounts(shipmentId: string, additions: LineMatch[]) {
  return updateDraft(shipmentId, draft => additions.reduce(addToCount, draft));
}

export function discardReceiptDraft(
  shipmentId: string,
  draft: SavedDraft,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(updateDraft(shipmentId, () => undefined));
    await deletePhotos(services.imagePicker, listPhotos(draft));
  };
}

/** Moves the draft into the outbound queue, so a second call finds nothing to submit. */
export function submitReceipt(shipmentId: string) {
  return updateDraft(shipmentId, (draft, records, siteId) => {
    if (draft !== undefined) {
      addQueueEntry(records, {
        id: createEntryId(),
        siteId,
        kind: 'receipt',
        sequenceKey: `shipment/${shipmentId}`,
        payload: { ...draft, shipmentId, uploadedKeys: {} },
      });
    }
    return undefined;
  });
}

/** Sends a questioned receipt again, now that the worker has seen the totals of `shipment`. */
export function resendReceipt({ id, payload }: ReceiptEntry, shipment: Shipment) {
  return retryQueueEntry(id, { ...payload, ...rebaseDraft(payload, shipment.lines) });
}

export function returnReceiptToDraft({ id, status, payload }: ReceiptEntry, shipment: Shipment) {
  const receipt = status === 'needsReview' ? rebaseDraft(payload, shipment.lines) : payload;
  return updateDraft(shipment.id, (draft, records) => {
    removeQueueEntry(records, id);
    return mergeDrafts(receipt, draft);
  });
}

export function discardReceipt({ id, payload }: ReceiptEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(discardQueueEntry(id));
    await deletePhotos(services.imagePicker, listPhotos(payload));
  };
}
