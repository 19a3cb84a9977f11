import type { StorageUnit, StorageUnitKind } from '../services/generated';

type UnitLocation = Pick<StorageUnit, 'building' | 'module' | 'unitCode'>;
type StockLevel = Pick<StorageUnit, 'restockTarget' | 'onHand'>;

export const STORAGE_UNIT_KINDS = {
  bin: { label: 'Bin', icon: 'tray-full' },
  drawer: { label: 'Drawer', icon: 'archive-outline' },
  vending: { label: 'Vending slot', icon: 'locker-multiple' },
} as const satisfies Record<StorageUnitKind, { label: string; icon: string }>;

/** "Building A · Cage 2", shown under the unit's code. */
export function formatUnitArea(unit: Omit<UnitLocation, 'unitCode'>): string {
  return `${unit.building} · ${unit.module}`;
}

/** "Building A · Cage 2 · B-014" */
export function formatUnitLocation(unit: UnitLocation): string {
  return `${formatUnitArea(unit)} · ${unit.unitCode}`;
}

export function getRecommendedQuantity({ restockTarget, onHand }: StockLevel): number {
  return Math.max(0, restockTarget - onHand);
}

export interface Recommendation {
  recommendedQuantity: number;
  onOrderQuantity: number;
  /** What the unit still lacks once the stock on order has arrived. */
  reducedQuantity: number;
}

/** `queuedQuantity` is what this device's unsent orders hold for the product and unit. */
export function getRecommendation(
  unit: StockLevel & Pick<StorageUnit, 'onOrderQuantities'>,
  productId: string,
  queuedQuantity: number,
): Recommendation {
  const recommendedQuantity = getRecommendedQuantity(unit);
  const onOrderQuantity = (unit.onOrderQuantities[productId] ?? 0) + queuedQuantity;
  return {
    recommendedQuantity,
    onOrderQuantity,
    reducedQuantity: Math.max(0, recommendedQuantity - onOrderQuantity),
  };
}
