import { toFailure } from '../../services/AppError';
import type { OrderSubmission } from '../../services/generated';
import { zOrderRejectionDetails, zSubmittedOrder } from '../../services/generated/zod.gen';
import { applyAcceptedOrder } from '../../sync/cartAnswers';
import { listOrderAllocations } from '../../sync/orderView';
import { refreshCart } from '../cart/cartThunks';
import type { QueueHandler } from '../queue/QueueHandler';
import { saveStoredOrder } from './saveStoredOrder';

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
      await dispatch(saveStoredOrder(order));
      return records => applyAcceptedOrder(records, order);
    } catch (error) {
      const failedOrder = zOrderRejectionDetails.safeParse(toFailure(error).details).data?.order;
      if (failedOrder) {
        await dispatch(saveStoredOrder(failedOrder));
        // The order stops hiding its allocations, so the cart underneath has to be current.
        await dispatch(refreshCart(siteId));
      }
      throw error;
    }
  },
};
