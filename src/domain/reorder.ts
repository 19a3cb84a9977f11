import type { OrderLine, Product, StorageUnit } from '../services/generated';
import { isAvailable, type LineContent } from './cartRules';

interface SiteRecords {
  productsById: Record<string, Product | null>;
  unitsById: Record<string, StorageUnit | null>;
  cartLines: readonly (LineContent & { productId: string })[];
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
  const additions = available.filter(({ productId, storageUnitId }) => {
    const cartLine = records.cartLines.find(line => line.productId === productId);
    return !cartLine?.allocations.some(other => other.storageUnitId === storageUnitId);
  });
  return {
    additions,
    inCartCount: available.length - additions.length,
    unavailableCount: allocations.length - available.length,
  };
}
