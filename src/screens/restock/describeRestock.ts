import { formatQuantity } from '../../domain/formatQuantity';
import type { RestockPlan } from '../../features/stock/stockThunks';
import type { ScanResult } from '../../hooks/scanning/scanResult';
import type { StorageUnit } from '../../services/generated';

/** Reports the first scan of a unit, given its plan from before the scan. */
export function describeRestock({ unitCode }: StorageUnit, plan?: RestockPlan): ScanResult {
  if (!plan) {
    return {
      status: 'warning',
      title: `${unitCode} has no part yet`,
      detail: 'Choose its part to restock it',
    };
  }
  const { quantity, seenQuantity } = plan.edit;
  if (seenQuantity > 0) {
    const detail = `${formatQuantity(seenQuantity)} already in the cart`;
    return { status: 'matched', title: `Nothing added for ${unitCode}`, detail };
  }
  switch (plan.status) {
    case 'atTarget':
      return { status: 'matched', title: `${unitCode} is at target`, detail: 'Nothing added' };
    case 'onOrder':
      return {
        status: 'matched',
        title: `${unitCode} is already on order`,
        detail: 'Nothing added',
      };
    case 'low': {
      const title = `Added ${formatQuantity(quantity)} for ${unitCode}`;
      return { status: 'matched', title, detail: plan.product.partNumber };
    }
  }
}
