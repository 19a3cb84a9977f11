import type { DisplayedOrderStatus } from '../domain/orderStatus';
import type { Order, OrderAllocationInput, OrderSummary } from '../services/generated';

/** An order that the server has not stored has no number, and its `id` is its `clientRequestId`. */
type View<ServerOrder> = Omit<ServerOrder, 'status' | 'number'> & {
  status: DisplayedOrderStatus;
  number: string | null;
};

export type OrderView = View<Order>;
export type OrderSummaryView = View<OrderSummary>;

export function listOrderAllocations(order: OrderView): OrderAllocationInput[] {
  return order.lines.flatMap(({ productId, unitPrice, allocations }) =>
    allocations.map(({ storageUnitId, quantity, baseVersion }) => ({
      productId,
      storageUnitId,
      quantity,
      baseVersion,
      unitPrice,
    })),
  );
}
