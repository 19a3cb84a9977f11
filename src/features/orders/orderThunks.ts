import { listSuppliers } from '../../database/productQueries';
import type { AppThunk } from '../../store';
import { queueOrder } from '../../sync/queueOrder';
import {
  returnFailedOrder,
  withdrawQueuedOrder,
  type RestoredOrder,
  type ReturnedOrder,
} from '../../sync/restoreOrder';
import type { CartLine } from '../cart/cartSelectors';
import { refreshCart } from '../cart/cartThunks';
import { readCatalog } from '../catalog/readCatalog';
import { syncCatalog } from '../catalog/syncCatalog';
import { discardQueueEntry } from '../queue/queueThunks';
import { updateRecords } from '../records/updateRecords';
import { getAccount } from '../session/account';
import { requireUser } from '../session/sessionSlice';
import { requireCurrentSite } from '../sites/sitesSlice';
import { createQueuedOrder, type OrderView } from './orderViews';

/** Queues the lines as the user confirmed them, and resolves with the `clientRequestId`. */
export function submitOrder(lines: readonly CartLine[]): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const { recordStore } = dispatch(getAccount());
    const site = requireCurrentSite(getState());
    const user = requireUser(getState());
    const suppliers = await dispatch(readCatalog(listSuppliers));
    const order = createQueuedOrder(lines, { site, user, suppliers });
    await recordStore.update(records => queueOrder(records, order));
    return order.clientRequestId;
  };
}

/** Puts the lines of an order that was never sent back into the cart. */
export function withdrawOrder(clientRequestId: string): AppThunk<Promise<RestoredOrder>> {
  return updateRecords(records => withdrawQueuedOrder(records, clientRequestId));
}

/** Needs a connection: only a current cart tells which lines a teammate has ordered since. */
export function returnOrderToCart(order: OrderView): AppThunk<Promise<ReturnedOrder>> {
  return async dispatch => {
    const { recordStore } = dispatch(getAccount());
    await Promise.all([dispatch(syncCatalog()), dispatch(refreshCart(order.siteId))]);
    return recordStore.update(records => returnFailedOrder(records, order));
  };
}

/** Deletes the queue entry of a failed order without returning its lines to the cart. */
export function dismissFailedOrder(clientRequestId: string): AppThunk<Promise<void>> {
  return discardQueueEntry(clientRequestId);
}
