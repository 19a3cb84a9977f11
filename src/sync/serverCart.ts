import type { Cart, CartAllocation } from '../services/generated';
import type { Records, Tombstone } from './records';

export type AllocationReference = Pick<CartAllocation, 'productId' | 'storageUnitId'>;

export function getAllocationKey(siteId: string, reference: AllocationReference): string {
  return `${siteId}/${reference.productId}/${reference.storageUnitId}`;
}

export function listSiteValues<Value>(table: Record<string, Value>, siteId: string): Value[] {
  return Object.entries(table)
    .filter(([key]) => key.startsWith(`${siteId}/`))
    .map(([, value]) => value);
}

/**
 * A site gathers a tombstone for every allocation that it has ever ordered. They are stored in 256
 * shards, so that an edit copies and compares few tombstones. The identifiers of units that were
 * imported together differ only at their end.
 */
function getShardKey(siteId: string, { storageUnitId }: AllocationReference): string {
  return `${siteId}/suffix/${storageUnitId.slice(-2)}`;
}

function getTombstoneKey({ productId, storageUnitId }: AllocationReference): string {
  return `${productId}/${storageUnitId}`;
}

/** Stands for an allocation that the server never wrote. */
const INITIAL_TOMBSTONE: Tombstone = {
  version: 0,
  orderId: null,
  orderNumber: null,
  updatedBy: null,
  updatedByName: null,
  updatedAt: null,
};

export function getServerAllocation(
  { cartAllocations, cartTombstones }: Pick<Records, 'cartAllocations' | 'cartTombstones'>,
  siteId: string,
  reference: AllocationReference,
): CartAllocation {
  const { productId, storageUnitId } = reference;
  const shard = cartTombstones[getShardKey(siteId, reference)];
  return (
    cartAllocations[getAllocationKey(siteId, reference)] ?? {
      productId,
      storageUnitId,
      quantity: 0,
      ...(shard?.[getTombstoneKey(reference)] ?? INITIAL_TOMBSTONE),
    }
  );
}

export function putTombstone(
  records: Records,
  siteId: string,
  reference: AllocationReference,
  tombstone: Tombstone,
): void {
  const shard = (records.cartTombstones[getShardKey(siteId, reference)] ??= {});
  shard[getTombstoneKey(reference)] = tombstone;
}

function putAllocation(records: Records, siteId: string, allocation: CartAllocation) {
  const { productId, storageUnitId, quantity, ...tombstone } = allocation;
  const key = getAllocationKey(siteId, allocation);
  if (quantity > 0) {
    records.cartAllocations[key] = allocation;
    return;
  }
  putTombstone(records, siteId, { productId, storageUnitId }, tombstone);
  delete records.cartAllocations[key];
}

/** Responses can arrive out of order, so an allocation only ever replaces an older version. */
export function mergeAllocations(records: Records, siteId: string, allocations: CartAllocation[]) {
  for (const allocation of allocations) {
    const saved = getServerAllocation(records, siteId, allocation);
    if (allocation.version > saved.version) {
      putAllocation(records, siteId, allocation);
    }
  }
}

/** `cart` holds the changes after `sinceRevision`, or the whole cart if that is undefined. */
export function mergeCart(records: Records, siteId: string, cart: Cart, sinceRevision = 0): void {
  mergeAllocations(records, siteId, cart.allocations);
  const savedRevision = records.cartRevisions[siteId] ?? 0;
  // If the saved copy was discarded during the request, `cart` does not complete it.
  if (sinceRevision <= savedRevision) {
    records.cartRevisions[siteId] = Math.max(cart.revision, savedRevision);
  }
}
