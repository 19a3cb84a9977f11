import { loseResponse, type Fault } from '../../../dev/testing/sync/FaultyNetwork';
import { setUpBackend } from '../../../dev/testing/sync/setUpBackend';
import { createErrorResponse } from '../../../dev/testing/TestServer';
import { loadCatalogRows } from '../../features/catalog/catalogLookups';
import { selectLoadedStorageUnits } from '../../features/catalog/selectLoadedStorageUnits';
import { syncCatalog } from '../../features/catalog/syncCatalog';
import { selectOnOrderQuantity } from '../../features/orders/orderSelectors';
import { returnOrderToCart, submitOrder, withdrawOrder } from '../../features/orders/orderThunks';
import { retryQueue } from '../../features/queue/drainQueue';
import { selectUnsentWork } from '../../features/queue/queueSelectors';
import { selectIsSessionExpired } from '../../features/session/sessionSlice';
import { endSession } from '../../features/session/sessionThunks';
import { REQUEST_TIMEOUT_MS } from '../../services/runWithTimeout';

const { createSite, openDevice } = setUpBackend();

const ORDER_REQUEST = /^POST \/orders$/;

/** The buyer has queued an order of 5, and nothing has been sent. */
async function queueOrder() {
  const site = await createSite();
  const allocation = site.getAllocation(1, 1);
  const buyer = await openDevice(site.buyer);
  await buyer.setQuantity(allocation, 5);
  return { site, allocation, buyer, clientRequestId: await buyer.submitCart() };
}

afterEach(() => jest.useRealTimers());

describe('a queued order', () => {
  it('is still there when the app is killed right after it appears', async () => {
    const { buyer, clientRequestId } = await queueOrder();

    await buyer.restart();

    expect(buyer.localOrders).toMatchObject([
      { clientRequestId, status: 'queued', total: '50.00' },
    ]);
  });

  it('is placed once when its response is lost', async () => {
    const { site, buyer, clientRequestId } = await queueOrder();
    buyer.network.addFault(ORDER_REQUEST, loseResponse);
    await buyer.sync();
    const [firstOrder] = await site.fetchOrders();

    await buyer.sync();

    expect(await site.fetchOrders()).toMatchObject([{ id: firstOrder?.id, status: 'pending' }]);
    expect(buyer.state.storedOrderIds[clientRequestId]).toBe(firstOrder?.id);
    expect(buyer.localOrders).toEqual([]);
  });

  it('is created once when Submit is tapped twice', async () => {
    const site = await createSite();
    const buyer = await openDevice(site.buyer);
    await buyer.setQuantity(site.getAllocation(1, 1), 5);
    const lines = await buyer.getCartLines();

    await Promise.allSettled([1, 2].map(() => buyer.dispatch(submitOrder(lines))));

    expect(buyer.localOrders).toHaveLength(1);
  });

  it('leaves the lines that were not chosen in the cart', async () => {
    const site = await createSite();
    const buyer = await openDevice(site.buyer);
    await buyer.setQuantity(site.getAllocation(1, 1), 5);
    await buyer.setQuantity(site.getAllocation(2, 1), 6);

    await buyer.dispatch(submitOrder((await buyer.getCartLines()).slice(0, 1)));
    await buyer.sync();

    expect(await site.fetchOrders()).toMatchObject([{ lines: [{ quantity: 5 }] }]);
    expect(await site.fetchCartAllocations()).toMatchObject([{ quantity: 6 }]);
  });

  it('becomes Pending after an earlier order for the same bin', async () => {
    const { site, allocation, buyer } = await queueOrder();
    await buyer.setQuantity(allocation, 2);
    await buyer.submitCart();

    await buyer.sync();

    expect(await site.fetchOrders()).toMatchObject([
      { status: 'pending', lines: [{ quantity: 5 }] },
      { status: 'pending', lines: [{ quantity: 2 }] },
    ]);
  });

  it('is sent after the user has switched to another site', async () => {
    const site = await createSite({ otherSites: [{}] });
    const buyer = await openDevice(site.buyer);
    buyer.network.disconnect();
    await buyer.setQuantity(site.getAllocation(1, 1), 5);
    await buyer.submitCart();
    await buyer.switchSite(site.sites[1]!.id);

    await buyer.sync();

    expect(await site.fetchOrders()).toMatchObject([{ status: 'pending' }]);
  });

  it('counts as on order while queued, once accepted, and after the catalog sync', async () => {
    const { allocation, buyer } = await queueOrder();
    await buyer.dispatch(loadCatalogRows({ storageUnits: [allocation.storageUnitId] }));
    function getOnOrderQuantity() {
      const unit = selectLoadedStorageUnits(buyer.state)[allocation.storageUnitId]!;
      return selectOnOrderQuantity(buyer.state, unit, allocation.productId);
    }

    const quantities = [getOnOrderQuantity()];
    await buyer.sync();
    quantities.push(getOnOrderQuantity());
    await buyer.dispatch(syncCatalog());
    quantities.push(getOnOrderQuantity());

    expect(quantities).toEqual([5, 5, 5]);
  });
});

describe('an answer that is not final', () => {
  const captivePortalPage = '<html><body>Accept the terms to use this network</body></html>';

  it.each<[string, Fault]>([
    ['429', async () => createErrorResponse(429, 'rate_limited')],
    ['503', async () => createErrorResponse(503, 'database_unavailable')],
    ["a captive portal's HTML with status 200", async () => new Response(captivePortalPage)],
    [
      "a captive portal's HTML with status 401",
      async () => new Response(captivePortalPage, { status: 401 }),
    ],
  ])('%s leaves the order queued until the retry', async (_name, fault) => {
    const { site, buyer } = await queueOrder();
    buyer.network.addFault(ORDER_REQUEST, fault);

    await buyer.dispatch(retryQueue());
    expect(buyer.localOrders).toMatchObject([{ status: 'queued' }]);

    await buyer.sync();
    expect(await site.fetchOrders()).toMatchObject([{ status: 'pending' }]);
  });

  it('a timeout leaves the order queued', async () => {
    const { buyer } = await queueOrder();
    buyer.network.addFault(ORDER_REQUEST, () => new Promise(() => {}));
    jest.useFakeTimers();

    const drain = buyer.dispatch(retryQueue());
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
    await drain;

    expect(buyer.network.requestLog).toContain('POST /orders');
    expect(buyer.localOrders).toMatchObject([{ status: 'queued' }]);
  });

  it('401 ends the session and leaves the order queued until its owner signs in', async () => {
    const { site, buyer } = await queueOrder();
    buyer.network.addFault(ORDER_REQUEST, async () => createErrorResponse(401, 'invalid_token'));

    await buyer.dispatch(retryQueue());
    expect(selectIsSessionExpired(buyer.state)).toBe(true);
    expect(await site.fetchOrders()).toEqual([]);

    await buyer.signIn(site.buyer);
    expect(await site.fetchOrders()).toMatchObject([{ status: 'pending' }]);
  });
});

describe('another user of the device', () => {
  it("neither sees nor sends the first user's queue", async () => {
    const { site, buyer: device } = await queueOrder();
    await device.setQuantity(site.getAllocation(2, 2), 4);
    await device.dispatch(endSession({ isExpired: false }));

    await device.signIn(site.teammate);
    await device.sync();

    expect(selectUnsentWork(device.state)).toMatchObject({ orderCount: 0, cartEditCount: 0 });
    expect(device.cartItems).toEqual([]);
    expect(await site.fetchOrders()).toEqual([]);
    expect(await site.fetchCartAllocations()).toEqual([]);
  });

  it("does not see the answer to the first user's request", async () => {
    const { site, buyer: device } = await queueOrder();
    device.network.addFault(ORDER_REQUEST, async forward => {
      await device.dispatch(endSession({ isExpired: false }));
      await device.signIn(site.teammate);
      return forward();
    });

    await device.dispatch(retryQueue());

    expect(device.state.storedOrderIds).toEqual({});
    expect(await site.fetchOrders()).toMatchObject([{ createdBy: site.buyer.id }]);
  });
});

describe('two buyers who submit the same cart, one of them offline', () => {
  async function submitTwice() {
    const site = await createSite();
    const teammate = await openDevice(site.teammate);
    await teammate.setQuantity(site.getAllocation(1, 1), 5);
    await teammate.sync();
    const buyer = await openDevice(site.buyer);
    buyer.network.disconnect();
    await buyer.setQuantity(site.getAllocation(2, 2), 3);
    await buyer.submitCart();
    await teammate.submitCart();
    await teammate.sync();
    await buyer.sync();
    const placedOrders = (await site.fetchOrders()).filter(order => order.status === 'pending');
    return { site, buyer, placedOrders };
  }

  it('place one order, and the offline buyer sees which', async () => {
    const { buyer, placedOrders } = await submitTwice();

    expect(placedOrders).toHaveLength(1);
    expect(buyer.localOrders).toMatchObject([
      {
        status: 'failed',
        failure: { problems: [{ code: 'cart_already_ordered', orderId: placedOrders[0]?.id }] },
      },
    ]);
  });

  it('Return to cart restores only what the teammate did not order', async () => {
    const { site, buyer, placedOrders } = await submitTwice();

    const { alreadyOrdered } = await buyer.dispatch(returnOrderToCart(buyer.localOrders[0]!));

    expect(alreadyOrdered).toEqual([
      { ...site.getAllocation(1, 1), orderNumber: placedOrders[0]?.number },
    ]);
    expect(buyer.cartItems).toMatchObject([{ ...site.getAllocation(2, 2), quantity: 3 }]);
  });
});

describe('a price that rises while the order is queued', () => {
  async function failOrder() {
    const queued = await queueOrder();
    await queued.site.importCatalog({ products: [{ unitPrice: '12.50' }] });
    await queued.buyer.sync();
    return { ...queued, failedOrder: queued.buyer.localOrders[0]! };
  }

  it('fails the order, showing both prices', async () => {
    const { failedOrder } = await failOrder();

    const [problem] = failedOrder.failure?.problems ?? [];
    expect(problem?.code).toBe('price_changed');
    expect([problem?.submittedPrice, problem?.currentPrice].map(Number)).toEqual([10, 12.5]);
  });

  it('loses nothing: the returned lines can be ordered at the new price', async () => {
    const { site, buyer, failedOrder } = await failOrder();
    await buyer.restart();

    await buyer.dispatch(returnOrderToCart(failedOrder));
    await buyer.submitCart();
    await buyer.sync();

    expect(await site.fetchOrders()).toMatchObject([
      { status: 'failed' },
      { status: 'pending', total: '62.50' },
    ]);
  });

  it('returns the lines only once', async () => {
    const { buyer, failedOrder } = await failOrder();
    await buyer.dispatch(returnOrderToCart(failedOrder));

    await expect(buyer.dispatch(returnOrderToCart(failedOrder))).rejects.toMatchObject({
      code: 'already_returned',
    });
  });
});

describe('withdrawing', () => {
  it('puts the lines back, however often the queue was drained without a signal', async () => {
    const { allocation, buyer, clientRequestId } = await queueOrder();
    buyer.network.disconnect();
    await buyer.restart();
    await buyer.dispatch(retryQueue());

    await buyer.dispatch(withdrawOrder(clientRequestId));

    expect(buyer.localOrders).toEqual([]);
    expect(buyer.getQuantity(allocation)).toBe(5);
  });

  it('is refused once the server may have the order', async () => {
    const { buyer, clientRequestId } = await queueOrder();
    buyer.network.addFault(ORDER_REQUEST, loseResponse);
    await buyer.dispatch(retryQueue());

    await expect(buyer.dispatch(withdrawOrder(clientRequestId))).rejects.toMatchObject({
      code: 'already_sent',
    });
  });

  it('keeps and reports a quantity that the user entered after the order', async () => {
    const { allocation, buyer, clientRequestId } = await queueOrder();
    await buyer.setQuantity(allocation, 2);

    const { editedSince } = await buyer.dispatch(withdrawOrder(clientRequestId));

    expect(editedSince).toMatchObject([allocation]);
    expect(buyer.getQuantity(allocation)).toBe(2);
  });
});
