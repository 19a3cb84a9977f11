import { formatQuantity } from '../../domain/formatQuantity';
import { getProgress } from '../../domain/receiving/shipmentRules';
import type { ShipmentLine } from '../../services/generated';

/** "12 of 20" */
export function formatProgress(lines: ShipmentLine[]): string {
  const { receivedQty, expectedQty } = getProgress(lines);
  return `${formatQuantity(receivedQty)} of ${formatQuantity(expectedQty)}`;
}
