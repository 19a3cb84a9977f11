import { AppError } from '../services/AppError';
import { getCartItems } from './cartOverlay';
import {
  getCartSequenceKey,
  getQueuedChanges,
  isUnsentUpdate,
  listCartEntries,
  MAXIMUM_ALLOCATION_COUNT,
} from './cartSequence';
import { listOrderAllocations, type OrderView } from './orderView';
import { addQueueEntry } from './queueEntry';
import type { Records } from './records';
import { getAllocationKey, getServerAllocation, listSiteValues } from './serverCart';

/** Refuses an order that differs from the cart, which also stops a second tap on Submit. */
function requireSubmittableOrder(records: Records, order: OrderView) {
  const { siteId } = order;
  const allocations = listOrderAllocations(order);
  if (allocations.length > MAXIMUM_ALLOCATION_COUNT) {
    throw new AppError(
      'order_too_large',
      `An order holds at most ${MAXIMUM_ALLOCATION_COUNT} allocations, got ${allocations.length}`,
    );
  }
  if (listSiteValues(records.cartConflicts, siteId).length > 0) {
    throw new AppError('cart_has_conflicts', `The cart of site ${siteId} has conflicts`);
  }
  const items = getCartItems(records, siteId);
  const isCurrent = allocations.every(
    allocation => items.get(getAllocationKey(siteId, allocation))?.quantity === allocation.quantity,
  );
  if (!isCurrent || allocations.length === 0) {
    throw new AppError('cart_outdated', `The order differs from the cart of site ${siteId}`);
  }
}

function setBaseVersions(records: Records, order: OrderView): OrderView {
  const { siteId } = order;
  const queuedChanges = getQueuedChanges(listCartEntries(records.queueEntries, siteId));
  const lines = order.lines.map(line => ({
    ...line,
    allocations: line.allocations.map(allocation => {
      const reference = { productId: line.productId, storageUnitId: allocation.storageUnitId };
      const baseVersion =
        queuedChanges.get(getAllocationKey(siteId, reference))?.baseVersion ??
        getServerAllocation(records, siteId, reference).version;
      return { ...allocation, baseVersion };
    }),
  }));
  return { ...order, lines };
}

function removeUnsentChanges(records: Records, order: OrderView) {
  const { siteId } = order;
  const keys = new Set(listOrderAllocations(order).map(item => getAllocationKey(siteId, item)));
  for (const entry of listCartEntries(records.queueEntries, siteId).filter(isUnsentUpdate)) {
    entry.payload.changes = entry.payload.changes.filter(
      change => !keys.has(getAllocationKey(siteId, change)),
    );
    if (entry.payload.changes.length === 0) {
      delete records.queueEntries[entry.id];
    }
  }
}

/** Queues the order in place of the unsent changes of its allocations, on the same base versions. */
export function queueOrder(records: Records, order: OrderView): void {
  requireSubmittableOrder(records, order);
  const payload = setBaseVersions(records, order);
  removeUnsentChanges(records, order);
  addQueueEntry(records, {
    id: order.clientRequestId,
    kind: 'order',
    siteId: order.siteId,
    sequenceKey: getCartSequenceKey(order.siteId),
    payload,
  });
}
