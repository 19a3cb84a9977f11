import type { OrderEvent } from '../services/generated';
import type { DisplayedOrderStatus } from './orderStatus';

const USUAL_STATUSES: readonly DisplayedOrderStatus[] = [
  'queued',
  'pending',
  'approved',
  'shipped',
  'delivered',
];

export interface TimelineStep {
  status: DisplayedOrderStatus;
  /** Null for a step that has not happened yet. */
  event: Omit<OrderEvent, 'status'> | null;
}

interface OrderHistory {
  status: DisplayedOrderStatus;
  createdAt: string;
  createdByName: string;
  events: readonly OrderEvent[];
}

/** What has happened to the order, followed by the steps that it still has to take. */
export function listTimelineSteps(order: OrderHistory): TimelineStep[] {
  const { status, createdAt, createdByName, events } = order;
  // An order that the server never stored has no events.
  const pastSteps: TimelineStep[] =
    events.length > 0
      ? events.map(event => ({ status: event.status, event }))
      : [{ status, event: { createdAt, createdByName, reason: null } }];
  const statusIndex = USUAL_STATUSES.indexOf(status);
  const futureStatuses = statusIndex === -1 ? [] : USUAL_STATUSES.slice(statusIndex + 1);
  return [...pastSteps, ...futureStatuses.map(future => ({ status: future, event: null }))];
}
