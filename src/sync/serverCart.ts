import type { Cart, CartAllocation } from '../services/generated';
import type { Records } from './records';

export type AllocationReference = Pick<CartAllocation, 'productId' | 'storageUnitId'>;

export function getAllocationKey(siteId: string, reference: AllocationReference): string {
  return `${siteId}/${reference.productId}/${reference.storageUnitId}`;
}

export function listSiteValues<Value>(table: Record<string, Value>, siteId: string): Value[] {
  return Object.entries(table)
    .filter(([key]) => key.startsWith(`${siteId}/`))
    .map(([, value]) => value);
}

/** An allocation that the server never wrote counts as a tombstone with version 0. */
export function getServerAllocation(
  allocations: Records['cartAllocations'],
  siteId: string,
  reference: AllocationReference,
): CartAllocation {
  return (
    allocations[getAllocationKey(siteId, reference)] ?? {
      productId: reference.productId,
      storageUnitId: reference.storageUnitId,
      quantity: 0,
      version: 0,
      orderId: null,
      orderNumber: null,
      updatedBy: null,
      updatedByName: null,
      updatedAt: null,
    }
  );
}

/** Responses can arrive out of order, so an allocation only ever replaces an older version. */
export function mergeAllocations(records: Records, siteId: string, allocations: CartAllocation[]) {
  for (const allocation of allocations) {
    const saved = getServerAllocation(records.cartAllocations, siteId, allocation);
    if (allocation.version > saved.version) {
      records.cartAllocations[getAllocationKey(siteId, allocation)] = allocation;
    }
  }
}

export function mergeCart(records: Records, siteId: string, cart: Cart): void {
  mergeAllocations(records, siteId, cart.allocations);
  records.cartRevisions[siteId] = Math.max(cart.revision, records.cartRevisions[siteId] ?? 0);
}
