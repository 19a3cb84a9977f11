import { AppError } from '../services/AppError';
import type { CartChange } from '../services/generated';
import { queueCartChanges } from './cartEdits';
import { getQueuedChanges, listCartEntries } from './cartSequence';
import { listOrderAllocations, type OrderView } from './orderView';
import type { Records } from './records';
import { getAllocationKey, getServerAllocation, type AllocationReference } from './serverCart';

interface OrderedAllocation extends AllocationReference {
  /** Null if the other order is still queued on this device. */
  orderNumber: string | null;
}

export interface RestoredOrder {
  restoredCount: number;
  /** Not restored: they keep the quantity that the user entered after submitting the order. */
  editedSince: AllocationReference[];
}

export interface ReturnedOrder extends RestoredOrder {
  alreadyOrdered: OrderedAllocation[];
}

/**
 * Replaces the order's entry with changes on their original base versions, so that a teammate's
 * change since then becomes a conflict.
 */
function restoreAllocations(
  records: Records,
  order: OrderView,
  allocations: CartChange[],
): RestoredOrder {
  const { siteId, clientRequestId } = order;
  const position = records.queueEntries[clientRequestId]?.position ?? 0;
  delete records.queueEntries[clientRequestId];

  const laterChanges = getQueuedChanges(
    listCartEntries(records.queueEntries, siteId).filter(entry => entry.position > position),
  );

  function isEditedSince(allocation: CartChange): boolean {
    const key = getAllocationKey(siteId, allocation);
    const { quantity, baseVersion } = laterChanges.get(key) ?? { ...allocation, quantity: 0 };
    // A restored change inherits a queued one's base. A newer base would hide a teammate's order.
    return key in records.cartConflicts || quantity > 0 || baseVersion !== allocation.baseVersion;
  }

  const changes = allocations.filter(allocation => !isEditedSince(allocation));
  const editedSince = allocations.filter(isEditedSince);
  queueCartChanges(records, siteId, changes);
  return { restoredCount: changes.length, editedSince };
}

export function withdrawQueuedOrder(records: Records, clientRequestId: string): RestoredOrder {
  const entry = records.queueEntries[clientRequestId];
  if (entry?.kind !== 'order' || entry.attemptCount > 0) {
    throw new AppError('already_sent', `Order ${clientRequestId} is not an unsent queue entry`);
  }
  return restoreAllocations(records, entry.payload, listOrderAllocations(entry.payload));
}

/** Restores a failed order's allocations, except those that another order has taken since. */
export function returnFailedOrder(records: Records, order: OrderView): ReturnedOrder {
  const { siteId, clientRequestId } = order;
  if (records.returnedOrders[clientRequestId]) {
    throw new AppError('already_returned', `Order ${clientRequestId} was already returned`);
  }
  const queuedOrderChanges = getQueuedChanges(
    listCartEntries(records.queueEntries, siteId).filter(entry => entry.kind === 'order'),
  );
  const restored: CartChange[] = [];
  const alreadyOrdered: OrderedAllocation[] = [];

  for (const allocation of listOrderAllocations(order)) {
    const { productId, storageUnitId, baseVersion } = allocation;
    const stored = getServerAllocation(records, siteId, allocation);
    if (stored.orderId !== null && stored.version !== baseVersion) {
      alreadyOrdered.push({ productId, storageUnitId, orderNumber: stored.orderNumber });
    } else if (queuedOrderChanges.has(getAllocationKey(siteId, allocation))) {
      alreadyOrdered.push({ productId, storageUnitId, orderNumber: null });
    } else {
      restored.push(allocation);
    }
  }

  records.returnedOrders[clientRequestId] = true;
  return { ...restoreAllocations(records, order, restored), alreadyOrdered };
}
