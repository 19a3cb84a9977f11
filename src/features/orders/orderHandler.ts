import { api } from '../../services/api';
import { toFailure } from '../../services/AppError';
import type { Order, OrderSubmission } from '../../services/generated';
import { zOrderRejectionDetails, zSubmittedOrder } from '../../services/generated/zod.gen';
import { ordersApi } from '../../services/ordersApi';
import type { AppThunk } from '../../store';
import { applyAcceptedOrder } from '../../sync/cartAnswers';
import { listOrderAllocations } from '../../sync/orderView';
import { putSavedQuery } from '../../sync/savedQueries';
import { refreshCart } from '../cart/cartThunks';
import type { QueueHandler } from '../queue/QueueHandler';
import { orderStored } from './storedOrderIdsSlice';

/** Puts the order into the list at once, so that its row does not vanish until the refetch. */
function showStoredOrder(order: Order): AppThunk {
  return dispatch => {
    const filter = { siteId: order.siteId, statuses: [], search: '' };
    dispatch(orderStored(order));
    dispatch(
      ordersApi.util.updateQueryData('listOrders', filter, ({ pages }) => {
        if (!pages.some(page => page.items.some(item => item.id === order.id))) {
          pages[0]?.items.unshift(order);
        }
      }),
    );
    dispatch(api.util.invalidateTags(['Order', 'SiteSummary', 'Notification']));
  };
}

export const orderHandler: QueueHandler<'order'> = {
  rejectedStatus: 'failed',
  changesStock: true,

  async send({ id, siteId, payload }, { client, dispatch }) {
    const body: OrderSubmission = {
      clientRequestId: id,
      siteId,
      allocations: listOrderAllocations(payload),
    };
    try {
      const order = await client.request({
        path: '/orders',
        method: 'POST',
        body,
        schema: zSubmittedOrder,
      });
      dispatch(showStoredOrder(order));
      return records => {
        applyAcceptedOrder(records, order);
        putSavedQuery(records, ordersApi.endpoints.getOrder, order.id, order);
      };
    } catch (error) {
      const failedOrder = zOrderRejectionDetails.safeParse(toFailure(error).details).data?.order;
      if (failedOrder) {
        dispatch(showStoredOrder(failedOrder));
        // The order stops hiding its allocations, so the cart underneath has to be current.
        await dispatch(refreshCart(siteId));
      }
      throw error;
    }
  },
};
