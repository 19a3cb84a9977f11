import { differenceInCalendarDays, parseISO } from 'date-fns';
import type { Shipment } from '../../services/generated';

export type ArrivalGroup = 'overdue' | 'today' | 'later' | 'atDock' | 'received';

/** Negative before the ETA. Days are those of the device's calendar. */
export function countDaysLate({ eta }: Pick<Shipment, 'eta'>, now: number | Date): number {
  return differenceInCalendarDays(now, parseISO(eta));
}

/** Only a shipment in transit can be overdue. */
export function getArrivalGroup(shipment: Shipment, now: number | Date): ArrivalGroup {
  if (shipment.status !== 'in_transit') {
    return shipment.status === 'received' ? 'received' : 'atDock';
  }
  const lateDayCount = countDaysLate(shipment, now);
  if (lateDayCount === 0) {
    return 'today';
  }
  return lateDayCount > 0 ? 'overdue' : 'later';
}
