import type { StorageUnit } from '../services/generated';
import { compareNames } from './compareNames';
import { formatUnitArea, type Recommendation } from './storageUnit';

export type StockStatus = 'atTarget' | 'onOrder' | 'low';

export function getStockStatus({
  recommendedQuantity,
  reducedQuantity,
}: Recommendation): StockStatus {
  if (recommendedQuantity === 0) {
    return 'atTarget';
  }
  return reducedQuantity === 0 ? 'onOrder' : 'low';
}

interface UnitArea {
  name: string;
  units: StorageUnit[];
}

function getFillRatio({ onHand, restockTarget }: StorageUnit): number {
  return onHand / restockTarget;
}

/** Groups units that are below target by building and module, each group emptiest first. */
export function groupLowUnits(units: readonly StorageUnit[]): UnitArea[] {
  const areas = new Map<string, UnitArea>();
  for (const unit of units) {
    const name = formatUnitArea(unit);
    const area = areas.get(name) ?? { name, units: [] };
    area.units.push(unit);
    areas.set(name, area);
  }
  for (const area of areas.values()) {
    area.units.sort(
      (left, right) =>
        getFillRatio(left) - getFillRatio(right) || compareNames(left.unitCode, right.unitCode),
    );
  }
  return [...areas.values()].sort((left, right) => compareNames(left.name, right.name));
}
