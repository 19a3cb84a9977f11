import type { CartChange, WrittenVersion } from '../services/generated';
import { listOrderAllocations } from './orderView';
import { sortQueueEntries, type QueueEntry } from './queueEntry';
import type { Records } from './records';
import { getAllocationKey, type AllocationReference } from './serverCart';

/** The server's limit on the allocations in one request. */
export const MAXIMUM_ALLOCATION_COUNT = 2_000;

/** A site's cart updates and orders form one sequence, because each builds on the one before. */
type CartEntry = QueueEntry<'cartUpdate' | 'order'>;

export function getCartSequenceKey(siteId: string): string {
  return `cart/${siteId}`;
}

export function listCartEntries(entries: Records['queueEntries'], siteId: string): CartEntry[] {
  return sortQueueEntries(entries)
    .filter(entry => entry.siteId === siteId && entry.status === 'queued')
    .filter(entry => entry.kind === 'cartUpdate' || entry.kind === 'order');
}

export function isUnsentUpdate(entry: CartEntry): entry is QueueEntry<'cartUpdate'> {
  return entry.kind === 'cartUpdate' && entry.attemptCount === 0;
}

/** An order takes its allocations out of the cart, so it counts as a change to quantity 0. */
function listChanges(entry: CartEntry): CartChange[] {
  return entry.kind === 'cartUpdate'
    ? entry.payload.changes
    : listOrderAllocations(entry.payload).map(allocation => ({ ...allocation, quantity: 0 }));
}

/** Returns the last change that `entries` make to each allocation, by `getAllocationKey`. */
export function getQueuedChanges(entries: CartEntry[]): Map<string, CartChange> {
  return new Map(
    entries.flatMap(entry =>
      listChanges(entry).map(change => [getAllocationKey(entry.siteId, change), change] as const),
    ),
  );
}

/**
 * Moves the queued changes onto the versions that this device has just written. Nothing else may
 * change a `baseVersion`: a version read from the server could include a teammate's edit.
 */
export function rebaseCartEntries(records: Records, siteId: string, written: WrittenVersion[]) {
  const versions = new Map(written.map(item => [getAllocationKey(siteId, item), item.version]));

  function rebaseChange(change: { baseVersion: number }, reference: AllocationReference) {
    change.baseVersion = versions.get(getAllocationKey(siteId, reference)) ?? change.baseVersion;
  }

  for (const entry of listCartEntries(records.queueEntries, siteId)) {
    if (entry.kind === 'cartUpdate') {
      entry.payload.changes.forEach(change => rebaseChange(change, change));
    } else {
      for (const { productId, allocations } of entry.payload.lines) {
        allocations.forEach(item =>
          rebaseChange(item, { productId, storageUnitId: item.storageUnitId }),
        );
      }
    }
  }
}
