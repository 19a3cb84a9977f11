import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Product, Site, StorageUnit } from '../services/generated';
import {
  calculateLineAmount,
  calculateOrderCosts,
  compareAmounts,
  subtractAmounts,
  type CostRates,
  type OrderCosts,
} from './money';

/** The server's limit for one allocation. */
export const MAXIMUM_QUANTITY = 1_000_000;

export interface LineAllocation {
  storageUnitId: string;
  quantity: number;
  /** Null if the saved catalog does not have the unit. */
  storageUnit: StorageUnit | null;
}

/** A product's allocations, joined with the saved catalog. A quantity of 0 is never in a line. */
export interface LineContent {
  /** Null if the saved catalog does not have the product. */
  product: Product | null;
  allocations: readonly LineAllocation[];
}

export type CartLineProblem =
  | { code: 'product_unavailable' }
  | { code: 'storage_unit_unavailable'; storageUnitId: string }
  | { code: 'below_moq'; moq: number; missingQuantity: number };

export function isAvailable<T extends { deleted: boolean }>(
  record: T | null | undefined,
): record is T {
  return record?.deleted === false;
}

export function sumQuantities(allocations: readonly { quantity: number }[]): number {
  return allocations.reduce((sum, allocation) => sum + allocation.quantity, 0);
}

/** Returns the problem that the buyer has to fix first, or null if the line can be ordered. */
export function validateCartLine({ product, allocations }: LineContent): CartLineProblem | null {
  if (!isAvailable(product)) {
    return { code: 'product_unavailable' };
  }
  const unavailable = allocations.find(allocation => !isAvailable(allocation.storageUnit));
  if (unavailable) {
    return { code: 'storage_unit_unavailable', storageUnitId: unavailable.storageUnitId };
  }
  const missingQuantity = product.moq - sumQuantities(allocations);
  return missingQuantity > 0 ? { code: 'below_moq', moq: product.moq, missingQuantity } : null;
}

function getFreeCapacity({ storageUnit, quantity }: LineAllocation): number {
  return (storageUnit ? storageUnit.restockTarget - storageUnit.onHand : 0) - quantity;
}

/**
 * Returns the allocation to raise, with its new quantity, so that the line meets `moq`. It is the
 * one whose unit has the most room left. Returns null if there is nothing to raise.
 */
export function getMoqTopUp(
  allocations: readonly LineAllocation[],
  moq: number,
): LineAllocation | null {
  const missingQuantity = moq - sumQuantities(allocations);
  if (missingQuantity <= 0 || allocations.length === 0) {
    return null;
  }
  const target = allocations.reduce((best, allocation) =>
    getFreeCapacity(allocation) > getFreeCapacity(best) ? allocation : best,
  );
  return { ...target, quantity: target.quantity + missingQuantity };
}

// Every edit totals the whole cart, and decimal arithmetic is slow. The cache is weak by product.
const calculateProductAmount = weakMapMemoize(
  (product: Product, quantity: number, currency: string) =>
    calculateLineAmount(quantity, product.unitPrice, currency),
);

/** A line whose product is unavailable cannot be ordered, so it costs nothing. */
export function calculateCartLineAmount({ product, allocations }: LineContent, currency: string) {
  return isAvailable(product)
    ? calculateProductAmount(product, sumQuantities(allocations), currency)
    : calculateLineAmount(0, '0', currency);
}

export function calculateCartCosts(lines: readonly LineContent[], rates: CostRates): OrderCosts {
  const lineAmounts = lines.map(line => calculateCartLineAmount(line, rates.currency));
  return calculateOrderCosts(lineAmounts, rates);
}

/** Returns the amount by which `total` exceeds the blanket PO's balance, or null if it fits. */
export function getBlanketPoExcess(
  total: string,
  { blanketPoRemaining }: Pick<Site, 'blanketPoRemaining'>,
): string | null {
  return compareAmounts(total, blanketPoRemaining) > 0
    ? subtractAmounts(total, blanketPoRemaining)
    : null;
}
