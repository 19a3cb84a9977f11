import { getQueuedChanges, listCartEntries } from './cartSequence';
import type { Records } from './records';
import { getAllocationKey, listSiteValues, type AllocationReference } from './serverCart';

/** An allocation as the user sees it. */
export interface CartItem extends AllocationReference {
  quantity: number;
  /** True while the server has not accepted this quantity. */
  isPending: boolean;
  hasConflict: boolean;
}

type CartTables = Pick<Records, 'cartAllocations' | 'queueEntries' | 'cartConflicts'>;

/**
 * Lays the user's queued changes and unresolved edits over the server's cart. Returns the
 * allocations that have a quantity, by `getAllocationKey`.
 */
export function getCartItems(tables: CartTables, siteId: string): Map<string, CartItem> {
  const items = new Map<string, CartItem>();

  function addLayer(
    layer: Iterable<AllocationReference & { quantity: number }>,
    flags: Pick<CartItem, 'isPending' | 'hasConflict'>,
  ) {
    for (const { productId, storageUnitId, quantity } of layer) {
      const key = getAllocationKey(siteId, { productId, storageUnitId });
      if (quantity > 0) {
        items.set(key, { productId, storageUnitId, quantity, ...flags });
      } else {
        items.delete(key);
      }
    }
  }

  const queuedChanges = getQueuedChanges(listCartEntries(tables.queueEntries, siteId));
  addLayer(listSiteValues(tables.cartAllocations, siteId), {
    isPending: false,
    hasConflict: false,
  });
  addLayer(queuedChanges.values(), { isPending: true, hasConflict: false });
  addLayer(listSiteValues(tables.cartConflicts, siteId), { isPending: true, hasConflict: true });
  return items;
}
