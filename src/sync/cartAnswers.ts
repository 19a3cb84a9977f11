import type { CartAllocation, CartChange, SubmittedOrder } from '../services/generated';
import { addConflict } from './cartEdits';
import { getQueuedChanges, listCartEntries, rebaseCartEntries } from './cartSequence';
import { createEntryId, type QueueEntry } from './queueEntry';
import type { Records } from './records';
import { getAllocationKey, mergeAllocations } from './serverCart';

type CartUpdateEntry = QueueEntry<'cartUpdate'>;

/** The error codes with which one change makes the server refuse a whole update. */
const SINGLE_CHANGE_CODES = ['product_not_found', 'storage_unit_not_found', 'invalid_request'];

// Each function runs in the write that takes the answered entry out of its sequence.

export function applyAcceptedOrder(records: Records, order: SubmittedOrder): void {
  const tombstones = order.writtenVersions.map((written): CartAllocation => ({
    ...written,
    quantity: 0,
    orderId: order.id,
    orderNumber: order.number,
    updatedBy: order.createdBy,
    updatedByName: order.createdByName,
    updatedAt: order.createdAt,
  }));
  mergeAllocations(records, order.siteId, tombstones);
  rebaseCartEntries(records, order.siteId, order.writtenVersions);
}

/** Queues `changes` in the position of `entry`, which the server has answered. */
function requeueChanges(records: Records, entry: CartUpdateEntry, changes: CartChange[]) {
  if (changes.length > 0) {
    const id = createEntryId();
    records.queueEntries[id] = { ...entry, id, attemptCount: 0, payload: { changes } };
  }
}

/** A later change has the same base, and will get the server's answer with its newer value. */
function omitSupersededChanges(records: Records, siteId: string, changes: CartChange[]) {
  const laterChanges = getQueuedChanges(listCartEntries(records.queueEntries, siteId));
  return changes.filter(change => !laterChanges.has(getAllocationKey(siteId, change)));
}

/** Hands the stale changes to the resolver, and queues the others again. */
export function applyUpdateConflicts(
  records: Records,
  entry: CartUpdateEntry,
  conflicts: CartAllocation[],
): void {
  const { siteId, payload } = entry;
  const staleKeys = new Set(conflicts.map(allocation => getAllocationKey(siteId, allocation)));
  const isStale = (change: CartChange) => staleKeys.has(getAllocationKey(siteId, change));

  mergeAllocations(records, siteId, conflicts);
  for (const change of omitSupersededChanges(records, siteId, payload.changes.filter(isStale))) {
    addConflict(records, siteId, change);
  }
  requeueChanges(
    records,
    entry,
    payload.changes.filter(change => !isStale(change)),
  );
}

/** Keeps the changes for the user's review, with the error `code` that the server gave. */
export function applyRefusedUpdate(records: Records, entry: CartUpdateEntry, code: string): void {
  const {
    siteId,
    payload: { changes },
  } = entry;
  if (SINGLE_CHANGE_CODES.includes(code) && changes.length > 1) {
    // The server does not say which change it refused, so a bisection finds it.
    const middleIndex = Math.floor(changes.length / 2);
    requeueChanges(records, entry, changes.slice(0, middleIndex));
    requeueChanges(records, entry, changes.slice(middleIndex));
    return;
  }
  for (const change of omitSupersededChanges(records, siteId, changes)) {
    addConflict(records, siteId, change, { code, baseVersion: change.baseVersion });
  }
}
