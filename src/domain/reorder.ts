import type { OrderLine, Product, StorageUnit } from '../services/generated';
import { isAvailable } from './cartRules';

interface SiteRecords {
  productsById: Record<string, Product | undefined>;
  unitsById: Record<string, StorageUnit | undefined>;
  getCartQuantity(productId: string, storageUnitId: string): number;
}

/**
 * The order's allocations that can go into the cart again. One that the cart already has keeps its
 * quantity there: a teammate may have set it, and quantities are never summed silently.
 */
export function planReorder(lines: readonly OrderLine[], records: SiteRecords) {
  const allocations = lines.flatMap(({ productId, allocations: lineAllocations }) =>
    lineAllocations.map(({ storageUnitId, quantity }) => ({ productId, storageUnitId, quantity })),
  );
  const available = allocations.filter(
    ({ productId, storageUnitId }) =>
      isAvailable(records.productsById[productId]) && isAvailable(records.unitsById[storageUnitId]),
  );
  const additions = available.filter(
    ({ productId, storageUnitId }) => records.getCartQuantity(productId, storageUnitId) === 0,
  );
  return {
    additions,
    inCartCount: available.length - additions.length,
    unavailableCount: allocations.length - available.length,
  };
}
