import { z } from 'zod';
import type { ProductAssignment, StockCountInput } from '../../services/generated';
import type { QueueHandler } from '../queue/QueueHandler';

export const stockCountHandler: QueueHandler<'stockCount'> = {
  rejectedStatus: 'failed',
  changesStock: true,

  async send({ id, createdAt, payload }, { client, toServerTime }) {
    const body: StockCountInput = {
      clientRequestId: id,
      quantity: payload.quantity,
      countedAt: toServerTime(createdAt),
    };
    const path = `/storage-units/${payload.storageUnitId}/counts`;
    await client.request({ path, method: 'POST', body, schema: z.void() });
  },
};

export const productAssignmentHandler: QueueHandler<'productAssignment'> = {
  rejectedStatus: 'failed',
  changesStock: true,

  async send({ payload }, { client }) {
    const body: ProductAssignment = { productId: payload.productId };
    const path = `/storage-units/${payload.storageUnitId}/product`;
    await client.request({ path, method: 'PUT', body, schema: z.void() });
  },
};
