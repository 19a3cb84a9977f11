import { getQueuedChanges, listCartEntries } from './cartSequence';
import type { Records } from './records';
import { getAllocationKey, listSiteValues, type AllocationReference } from './serverCart';

/** An allocation as the user sees it. */
export interface CartItem extends AllocationReference {
  quantity: number;
  /** True while the server has not accepted this quantity. */
  isPending: boolean;
  hasConflict: boolean;
  isRefused: boolean;
}

const NO_FLAGS = { isPending: false, hasConflict: false, isRefused: false };

type CartTables = Pick<Records, 'cartAllocations' | 'queueEntries' | 'cartConflicts'>;

/**
 * Lays the user's queued changes and unresolved edits over the server's cart. Returns the
 * allocations that have a quantity, by `getAllocationKey`.
 */
export function getCartItems(tables: CartTables, siteId: string): Map<string, CartItem> {
  const items = new Map<string, CartItem>();

  function addLayer(
    layer: Iterable<AllocationReference & { quantity: number }>,
    flags: Partial<typeof NO_FLAGS>,
  ) {
    for (const { productId, storageUnitId, quantity } of layer) {
      const key = getAllocationKey(siteId, { productId, storageUnitId });
      if (quantity > 0) {
        items.set(key, { productId, storageUnitId, quantity, ...NO_FLAGS, ...flags });
      } else {
        items.delete(key);
      }
    }
  }

  const queuedChanges = getQueuedChanges(listCartEntries(tables.queueEntries, siteId));
  const unresolvedEdits = listSiteValues(tables.cartConflicts, siteId);
  const conflicts = unresolvedEdits.filter(edit => !edit.refusal);
  const refusedEdits = unresolvedEdits.filter(edit => edit.refusal);
  addLayer(listSiteValues(tables.cartAllocations, siteId), {});
  addLayer(queuedChanges.values(), { isPending: true });
  addLayer(conflicts, { isPending: true, hasConflict: true });
  addLayer(refusedEdits, { isPending: true, isRefused: true });
  return items;
}
