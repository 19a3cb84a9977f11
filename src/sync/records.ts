import type { CartAllocation } from '../services/generated';
import type { QueueEntry } from './queueEntry';

/** The server's refusal of an edit for a reason other than a stale `baseVersion`. */
export interface Refusal {
  code: string;
  /** The refused change's base, on which it is sent again. */
  baseVersion: number;
}

/** An edit that waits for the user. Without a `refusal`, a teammate changed the allocation first. */
export interface ConflictingEdit {
  productId: string;
  storageUnitId: string;
  quantity: number;
  editedAt: string;
  refusal?: Refusal;
}

/** A site keeps thousands, so each leaves out its quantity of 0 and what its key holds. */
export type Tombstone = Omit<CartAllocation, 'productId' | 'storageUnitId' | 'quantity'>;

/** What one user of one server keeps on this device, apart from the catalog. */
export interface Records {
  /** By `id`. */
  queueEntries: Record<string, QueueEntry>;
  /** The allocations of the server's carts that have a quantity, by `getAllocationKey`. */
  cartAllocations: Record<string, CartAllocation>;
  /** Those that were removed or ordered, by shard and then by product and unit. */
  cartTombstones: Record<string, Record<string, Tombstone>>;
  /** By site. */
  cartRevisions: Record<string, number>;
  /** The `historyId` that the site had when its cart and saved queries were fetched, by site. */
  historyIds: Record<string, string>;
  /** By `getAllocationKey`. */
  cartConflicts: Record<string, ConflictingEdit>;
  /** Failed orders whose lines went back to the cart, by `clientRequestId`. */
  returnedOrders: Record<string, true>;
  /** By `getDraftKey`. */
  drafts: Record<string, unknown>;
  /** By `getSavedQueryKey`. */
  savedQueries: Record<string, { data: unknown; savedAt: number }>;
}

/** Changes the records in place, as a reducer does with Immer. Throwing discards the changes. */
export type RecordUpdate = (records: Records) => void;

export function createEmptyRecords(): Records {
  return {
    queueEntries: {},
    cartAllocations: {},
    cartTombstones: {},
    cartRevisions: {},
    historyIds: {},
    cartConflicts: {},
    returnedOrders: {},
    drafts: {},
    savedQueries: {},
  };
}

export function getDraftKey(siteId: string, name: string): string {
  return `${siteId}/${name}`;
}
