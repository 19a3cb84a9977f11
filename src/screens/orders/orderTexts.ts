import { ORDER_FAILURE_TITLES } from '../../domain/orderProblems';
import type { OrderSummaryView } from '../../features/orders/orderViews';
import { getErrorMessage } from '../../services/errorMessages';

/** An order gets its number from the server. */
export function getOrderTitle({ number }: OrderSummaryView): string {
  return number ?? 'New order';
}

export function getFailureTitle({ failure, failReason }: OrderSummaryView): string {
  return failure ? ORDER_FAILURE_TITLES[failure.code] : getErrorMessage({ code: failReason });
}
