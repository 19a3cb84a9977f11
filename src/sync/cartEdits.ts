import type { CartAllocation, CartChange } from '../services/generated';
import {
  getCartSequenceKey,
  getQueuedChanges,
  isUnsentUpdate,
  listCartEntries,
  MAXIMUM_ALLOCATION_COUNT,
} from './cartSequence';
import { addQueueEntry, createEntryId } from './queueEntry';
import type { Records, Refusal } from './records';
import { getAllocationKey, getServerAllocation, type AllocationReference } from './serverCart';

export interface AllocationEdit extends AllocationReference {
  /** 0 removes the allocation. */
  quantity: number;
  /** The cart's quantity when the user began the edit, if it could have changed since. */
  seenQuantity?: number;
}

/** Without a `baseVersion`, the change is based on the saved copy of the server's cart. */
type NewChange = Omit<CartChange, 'baseVersion'> & { baseVersion?: number };

export function addConflict(
  records: Records,
  siteId: string,
  edit: AllocationEdit,
  refusal?: Refusal,
): void {
  records.cartConflicts[getAllocationKey(siteId, edit)] = {
    productId: edit.productId,
    storageUnitId: edit.storageUnitId,
    quantity: edit.quantity,
    editedAt: new Date().toISOString(),
    refusal,
  };
}

function addUpdateEntries(records: Records, siteId: string, changes: CartChange[]) {
  for (let index = 0; index < changes.length; index += MAXIMUM_ALLOCATION_COUNT) {
    addQueueEntry(records, {
      id: createEntryId(),
      kind: 'cartUpdate',
      siteId,
      sequenceKey: getCartSequenceKey(siteId),
      payload: { changes: changes.slice(index, index + MAXIMUM_ALLOCATION_COUNT) },
    });
  }
}

/** Appends the changes to the site's sequence, merged with its last entry if that was never sent. */
export function queueCartChanges(records: Records, siteId: string, newChanges: NewChange[]): void {
  if (newChanges.length === 0) {
    return;
  }
  const entries = listCartEntries(records.queueEntries, siteId);
  const mergedEntries = entries.slice(-1).filter(isUnsentUpdate);
  const changes = getQueuedChanges(mergedEntries);
  const earlierChanges = getQueuedChanges(entries.slice(0, entries.length - mergedEntries.length));

  for (const change of newChanges) {
    const { productId, storageUnitId, quantity } = change;
    const key = getAllocationKey(siteId, change);
    const stored = getServerAllocation(records, siteId, change);
    // A queued change hides the server's value from the user, so later ones inherit its base.
    const previousChange = changes.get(key) ?? earlierChanges.get(key);
    const baseVersion = previousChange?.baseVersion ?? change.baseVersion ?? stored.version;
    if (quantity === (earlierChanges.get(key) ?? stored).quantity) {
      changes.delete(key);
    } else {
      changes.set(key, { productId, storageUnitId, quantity, baseVersion });
    }
  }

  mergedEntries.forEach(entry => delete records.queueEntries[entry.id]);
  addUpdateEntries(records, siteId, [...changes.values()]);
}

/**
 * Queues the user's edits. An edit of an allocation that is in conflict changes their side of it,
 * and an edit of one that was refused replaces the refused edit.
 */
export function applyCartEdits(
  records: Records,
  { siteId, userId }: { siteId: string; userId: string },
  edits: readonly AllocationEdit[],
): void {
  const queuedChanges = getQueuedChanges(listCartEntries(records.queueEntries, siteId));
  const changes: NewChange[] = [];

  for (const edit of edits) {
    const key = getAllocationKey(siteId, edit);
    const stored = getServerAllocation(records, siteId, edit);
    const refusal = records.cartConflicts[key]?.refusal;
    const isChangedByTeammate =
      !queuedChanges.has(key) &&
      stored.updatedBy !== null &&
      stored.updatedBy !== userId &&
      stored.quantity !== (edit.seenQuantity ?? stored.quantity);

    if (refusal) {
      delete records.cartConflicts[key];
      changes.push({ ...edit, baseVersion: refusal.baseVersion });
    } else if (!(key in records.cartConflicts) && !isChangedByTeammate) {
      changes.push(edit);
    } else if (edit.quantity === stored.quantity) {
      delete records.cartConflicts[key];
    } else if (edit.quantity !== edit.seenQuantity) {
      addConflict(records, siteId, edit);
    }
  }
  queueCartChanges(records, siteId, changes);
}

/** `theirs` is the value that the user was shown. If it has changed again, so does the conflict. */
export function applyResolutions(
  records: Records,
  siteId: string,
  resolutions: { theirs: CartAllocation; quantity: number }[],
): void {
  const changes: NewChange[] = [];
  for (const { theirs, quantity } of resolutions) {
    const key = getAllocationKey(siteId, theirs);
    if (key in records.cartConflicts && quantity !== theirs.quantity) {
      changes.push({ ...theirs, quantity, baseVersion: theirs.version });
    }
    delete records.cartConflicts[key];
  }
  queueCartChanges(records, siteId, changes);
}
