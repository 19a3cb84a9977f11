import type { QueueKind } from '../../sync/queueEntry';
import { cartUpdateHandler } from '../cart/cartUpdateHandler';
import { orderHandler } from '../orders/orderHandler';
import { receiptHandler } from '../shipments/receiptHandler';
import { productAssignmentHandler, stockCountHandler } from '../stock/unitHandlers';
import type { QueueHandler } from './QueueHandler';

export const QUEUE_HANDLERS: { [Kind in QueueKind]: QueueHandler<Kind> } = {
  cartUpdate: cartUpdateHandler,
  order: orderHandler,
  receipt: receiptHandler,
  stockCount: stockCountHandler,
  productAssignment: productAssignmentHandler,
};
