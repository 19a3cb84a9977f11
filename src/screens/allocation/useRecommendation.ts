import { getRecommendation, type Recommendation } from '../../domain/storageUnit';
import { selectQueuedQuantity } from '../../features/orders/orderSelectors';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { StorageUnit } from '../../services/generated';

export function useRecommendation(productId: string, unit: StorageUnit): Recommendation {
  const queuedQuantity = useAppSelector(state => selectQueuedQuantity(state, productId, unit.id));
  return getRecommendation(unit, productId, queuedQuantity);
}
