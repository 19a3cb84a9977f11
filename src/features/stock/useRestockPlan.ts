import { useAppSelector } from '../../hooks/useAppSelector';
import type { StorageUnit } from '../../services/generated';
import { areDeeplyEqual } from '../areDeeplyEqual';
import { useProductsById } from '../catalog/catalogHooks';
import { selectRestockPlan, type RestockPlan } from './stockThunks';

/** Undefined while the unit's product is being read; null if it has none that can be ordered. */
export function useRestockPlan(unit: StorageUnit): RestockPlan | null | undefined {
  const products = useProductsById(unit.productId === null ? [] : [unit.productId]);
  const plan = useAppSelector(state => selectRestockPlan(state, unit), areDeeplyEqual);
  return unit.productId === null || unit.productId in products ? plan : undefined;
}
