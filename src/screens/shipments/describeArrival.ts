import { formatDay } from '../../domain/formatDate';
import { formatCount } from '../../domain/formatQuantity';
import { countDaysLate } from '../../domain/receiving/arrivalGroup';
import type { Shipment } from '../../services/generated';

/** The day of arrival, the expected day, or the delay. */
export function describeArrival(shipment: Shipment): { text: string; isOverdue: boolean } {
  const lateDayCount = shipment.arrivedAt === null ? countDaysLate(shipment, Date.now()) : 0;
  return lateDayCount > 0
    ? { text: `${formatCount(lateDayCount, 'day')} late`, isOverdue: true }
    : { text: formatDay(shipment.arrivedAt ?? shipment.eta), isOverdue: false };
}
