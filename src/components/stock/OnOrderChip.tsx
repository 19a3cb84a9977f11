import { formatQuantity } from '../../domain/formatQuantity';
import type { RestockPlan } from '../../features/stock/stockThunks';
import { StatusChip } from '../StatusChip';

export function OnOrderChip({ plan }: { plan: RestockPlan }) {
  if (plan.onOrderQuantity === 0) {
    return null;
  }
  const label = `${formatQuantity(plan.onOrderQuantity)} on order`;
  return <StatusChip label={label} icon="truck-fast-outline" tone="info" />;
}
