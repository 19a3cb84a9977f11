import { calculateCartCosts, calculateCartLineAmount, sumQuantities } from '../../domain/cartRules';
import type { LineAllocation } from '../../domain/cartRules';
import { AppError } from '../../services/AppError';
import type {
  Order,
  OrderAllocation,
  OrderLine,
  Site,
  Supplier,
  User,
} from '../../services/generated';
import { zOrderRejectionDetails } from '../../services/generated/zod.gen';
import type { OrderView } from '../../sync/orderView';
import { createEntryId, type QueueEntry } from '../../sync/queueEntry';
import type { CartLine } from '../cart/cartSelectors';

export type { OrderSummaryView, OrderView } from '../../sync/orderView';

interface OrderContext {
  site: Site;
  user: User;
  suppliers: Supplier[];
}

function createOrderAllocation({
  storageUnitId,
  storageUnit,
  quantity,
}: LineAllocation): OrderAllocation {
  if (storageUnit === null) {
    throw new AppError('storage_unit_unavailable', `Unit ${storageUnitId} is not in the catalog`);
  }
  const { building, module, unitCode } = storageUnit;
  // `queueOrder` sets the base version, in the write that queues the order.
  return {
    storageUnitId,
    building,
    module,
    unitCode,
    quantity,
    receivedQuantity: 0,
    baseVersion: 0,
  };
}

function createOrderLine(line: CartLine, { site, suppliers }: OrderContext): OrderLine {
  const { productId, product, allocations } = line;
  if (product === null) {
    throw new AppError('product_unavailable', `Product ${productId} is not in the catalog`);
  }
  return {
    id: productId,
    productId,
    supplierId: product.supplierId,
    supplierName: suppliers.find(supplier => supplier.id === product.supplierId)?.name ?? '',
    name: product.name,
    partNumber: product.partNumber,
    manufacturer: product.manufacturer,
    supplierSku: product.supplierSku,
    quantity: sumQuantities(allocations),
    shippedQuantity: 0,
    receivedQuantity: 0,
    unitPrice: product.unitPrice,
    amount: calculateCartLineAmount(line, site.currency),
    allocations: allocations.map(createOrderAllocation),
  };
}

/** A queued order holds everything that its screens show, so it needs no catalog. */
export function createQueuedOrder(lines: readonly CartLine[], context: OrderContext): OrderView {
  const { site, user } = context;
  const clientRequestId = createEntryId();
  return {
    id: clientRequestId,
    clientRequestId,
    siteId: site.id,
    number: null,
    status: 'queued',
    poNumber: site.blanketPoNumber,
    shipToAddress: site.shipToAddress,
    currency: site.currency,
    ...calculateCartCosts(lines, site),
    lineCount: lines.length,
    firstLineName: lines[0]?.product?.name ?? null,
    lines: lines.map(line => createOrderLine(line, context)),
    events: [],
    shipments: [],
    isRemainderClosed: false,
    failure: null,
    failReason: null,
    createdBy: user.id,
    createdByName: user.displayName,
    createdAt: new Date().toISOString(),
  };
}

/** A rejection carries the failed order, unless the server refused the request without storing it. */
export function getEntryOrder({ payload, failure }: QueueEntry<'order'>): OrderView {
  if (failure === null) {
    return payload;
  }
  const storedOrder = zOrderRejectionDetails.safeParse(failure.details).data?.order;
  return storedOrder ?? { ...payload, status: 'failed', failReason: failure.code };
}

/** Returns null for an order that is still queued, or that the server refused. */
export function getPlacedOrder(order: OrderView): Order | null {
  const { status, number } = order;
  const isPlaced = status !== 'queued' && status !== 'failed' && number !== null;
  return isPlaced ? { ...order, status, number } : null;
}
