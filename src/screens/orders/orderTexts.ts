import { formatCount } from '../../domain/formatQuantity';
import { ORDER_FAILURE_TITLES } from '../../domain/orderProblems';
import type { OrderSummaryView } from '../../features/orders/orderViews';
import type { ToastRequest } from '../../hooks/useToast';
import { getErrorMessage } from '../../services/errorMessages';
import type { RestoredOrder, ReturnedOrder } from '../../sync/restoreOrder';

/** An order gets its number from the server. */
export function getOrderTitle({ number }: OrderSummaryView): string {
  return number ?? 'New order';
}

export function getFailureTitle({ failure, failReason }: OrderSummaryView): string {
  return failure ? ORDER_FAILURE_TITLES[failure.code] : getErrorMessage({ code: failReason });
}

/** Says what went back to the cart, and why the rest did not. */
export function createReturnToast(result: RestoredOrder & Partial<ReturnedOrder>): ToastRequest {
  const { restoredCount, editedSince, alreadyOrdered = [] } = result;
  const numbers = new Set(alreadyOrdered.map(({ orderNumber }) => orderNumber ?? 'a queued order'));
  const exceptions = [
    alreadyOrdered.length > 0 &&
      `Left out ${alreadyOrdered.length} already ordered in ${[...numbers].join(', ')}.`,
    editedSince.length > 0 && `Kept your newer quantity for ${editedSince.length}.`,
  ].filter(Boolean);
  const summary = `Returned ${formatCount(restoredCount, 'item')} to the cart.`;
  return {
    tone: exceptions.length > 0 ? 'info' : 'success',
    message: [summary, ...exceptions].join(' '),
  };
}
