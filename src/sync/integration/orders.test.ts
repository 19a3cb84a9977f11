import { loseResponse, type Fault } from '../../../dev/testing/sync/FaultyNetwork';
import { setUpBackend } from '../../../dev/testing/sync/setUpBackend';
import { createErrorResponse } from '../../../dev/testing/TestServer';
import { getRecommendation } from '../../domain/storageUnit';
import { loadCatalogRows } from '../../features/catalog/catalogLookups';
import { selectLoadedStorageUnits } from '../../features/catalog/selectLoadedStorageUnits';
import { syncCatalog } from '../../features/catalog/syncCatalog';
import { selectQueuedQuantity } from '../../features/orders/orderSelectors';
import { submitOrder } from '../../features/orders/orderThunks';
import { retryQueue } from '../../features/queue/drainQueue';
import { selectUnsentWork } from '../../features/queue/queueSelectors';
import { selectExpiredEmail } from '../../features/session/sessionSlice';
import { endSession } from '../../features/session/sessionThunks';
import { REQUEST_TIMEOUT_MS } from '../../services/runWithTimeout';

const { createSite, openDevice, queueOrder } = setUpBackend();

const ORDER_REQUEST = /^POST \/orders$/;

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
      const queuedQuantity = selectQueuedQuantity(buyer.state, allocation.productId, unit.id);
      return getRecommendation(unit, allocation.productId, queuedQuantity).onOrderQuantity;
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
    expect(selectExpiredEmail(buyer.state)).not.toBeNull();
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
