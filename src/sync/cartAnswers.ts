import type { CartAllocation, SubmittedOrder } from '../services/generated';
import { addConflict } from './cartEdits';
import { getQueuedChanges, listCartEntries, rebaseCartEntries } from './cartSequence';
import { createEntryId, type QueueEntry } from './queueEntry';
import type { Records } from './records';
import { getAllocationKey, mergeAllocations, type AllocationReference } from './serverCart';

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

/** Hands the refused changes to the resolver, and queues the others again in the entry's position. */
export function applyRefusedUpdate(
  records: Records,
  entry: QueueEntry<'cartUpdate'>,
  refused: AllocationReference[],
): void {
  const { siteId } = entry;
  const refusedKeys = new Set(refused.map(reference => getAllocationKey(siteId, reference)));
  const laterChanges = getQueuedChanges(listCartEntries(records.queueEntries, siteId));
  const changes = [];

  for (const change of entry.payload.changes) {
    const key = getAllocationKey(siteId, change);
    if (!refusedKeys.has(key)) {
      changes.push(change);
    } else if (!laterChanges.has(key)) {
      // A later change has the same stale base, and will report the conflict with its newer value.
      addConflict(records, siteId, change);
    }
  }

  if (changes.length > 0) {
    const id = createEntryId();
    records.queueEntries[id] = { ...entry, id, attemptCount: 0, payload: { changes } };
  }
}
