import type { Product, StorageUnit } from '../services/generated';

export function getProductName(product: Pick<Product, 'name'> | null | undefined): string {
  return product?.name ?? 'Removed product';
}

export function getUnitCode(unit: Pick<StorageUnit, 'unitCode'> | null | undefined): string {
  return unit?.unitCode ?? 'Removed unit';
}
