import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { createTestStore, launchStore } from '../../../dev/testing/createTestStore';
import {
  createCartAllocation,
  createOrder,
  createProduct,
  createSite,
  createStorageUnit,
  SITE_ID,
} from '../../../dev/testing/factories';
import { createShipment } from '../../../dev/testing/shipmentFactories';
import { createErrorResponse } from '../../../dev/testing/TestServer';
import { ordersApi } from '../../services/ordersApi';
import { selectCartLines, selectCartQuantity } from '../cart/cartSelectors';
import { editCart } from '../cart/cartThunks';
import { selectCatalogStatus } from '../catalog/useCatalogStatus';
import { foregroundChanged, selectIsOffline } from '../connectivity/connectivitySlice';
import { selectUnsentWork } from '../queue/queueSelectors';
import { selectSavedQuery } from '../records/recordsSelectors';
import { selectExpiredEmail } from '../session/sessionSlice';
import { selectSavedOpenShipments } from '../shipments/receiptSelectors';
import { selectCurrentSiteId } from '../sites/sitesSlice';
import { switchSite } from '../sites/sitesThunks';
import { startSync } from './startSync';

const product = createProduct();
const unit = createStorageUnit();
const otherSite = createSite({ id: randomUUID(), code: 'DAL2' });
const order = createOrder();
const EDIT = { productId: product.id, storageUnitId: unit.id, quantity: 6 };

let stopSync: () => void;

/** Runs what is due before the shortest retry delay. */
const runPendingWork = () => jest.advanceTimersByTimeAsync(100);

async function setUp() {
  const context = await createTestStore({
    sites: [createSite(), otherSite],
    products: [product],
    storageUnits: [unit],
    cartAllocations: [createCartAllocation(product, unit, { quantity: 5, version: 1 })],
    orders: [order],
  });
  stopSync = startSync(context.store);
  await runPendingWork();

  function changeServerQuantity(quantity: number) {
    context.records.cartAllocations = [
      createCartAllocation(product, unit, { quantity, version: 2 }),
    ];
  }

  const getQuantity = () => selectCartQuantity(context.store.getState(), product.id);
  return { ...context, changeServerQuantity, getQuantity };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

describe('the socket', () => {
  it('closes in the background', async () => {
    const { store, server } = await setUp();

    store.dispatch(foregroundChanged(false));

    expect(server.socketCount).toBe(0);
  });

  it('is followed by a refetch on returning to the foreground', async () => {
    const { store, changeServerQuantity, getQuantity } = await setUp();
    store.dispatch(foregroundChanged(false));
    changeServerQuantity(9);

    store.dispatch(foregroundChanged(true));
    await runPendingWork();

    expect(getQuantity()).toBe(9);
  });

  it('is followed by a refetch after it reconnects', async () => {
    const { server, changeServerQuantity, getQuantity } = await setUp();
    server.closeSockets(1013);
    changeServerQuantity(9);

    await jest.advanceTimersByTimeAsync(1_100);

    expect(getQuantity()).toBe(9);
  });

  it('retries the fetch of an announced change that failed', async () => {
    const { server, getQuantity } = await setUp();
    server.setError('getCart', 503, 'database_unavailable');
    server.emit({ type: 'cart.changed', siteId: SITE_ID, revision: 100 });
    await runPendingWork();

    const allocations = [createCartAllocation(product, unit, { quantity: 9, version: 2 })];
    server.setResponse('getCart', { revision: 100, allocations });
    await jest.advanceTimersByTimeAsync(1_100);

    expect(getQuantity()).toBe(9);
  });

  it('saves a shipment that is announced while the open ones are being fetched', async () => {
    const { store, server } = await setUp();
    const shipment = createShipment();
    const event = { type: 'shipment.changed', siteId: SITE_ID, shipmentId: shipment.id } as const;
    server.setHandler('listShipments', () => {
      server.setResponse('listShipments', { items: [shipment], nextCursor: null });
      server.emit(event);
      return { items: [], nextCursor: null };
    });

    server.emit(event);
    await runPendingWork();

    expect(selectSavedOpenShipments(store.getState())).toEqual([shipment]);
  });

  it('ends the session when the server refuses the token', async () => {
    const { store, server } = await setUp();

    server.closeSockets(4401);

    expect(selectExpiredEmail(store.getState())).not.toBeNull();
  });

  it('leaves a site that the user has lost access to', async () => {
    const { store, server, records } = await setUp();
    records.sites = [otherSite];

    server.closeSockets(4404);
    await runPendingWork();

    expect(selectCurrentSiteId(store.getState())).toBeNull();
  });
});

describe('the queue', () => {
  it('is sent as soon as the network reports a connection', async () => {
    const { store, device } = await setUp();
    device.setOnline(false);
    await store.dispatch(editCart([EDIT]));
    await runPendingWork();

    device.setOnline(true);
    await runPendingWork();

    expect(selectUnsentWork(store.getState()).cartEditCount).toBe(0);
  });

  it('is sent although the network status wrongly reports no connection', async () => {
    const { store, server, device } = await setUp();
    device.setOnline(false);
    server.setReachable(true);

    await store.dispatch(editCart([EDIT]));
    await runPendingWork();

    expect(selectUnsentWork(store.getState()).cartEditCount).toBe(0);
    expect(selectIsOffline(store.getState())).toBe(false);
  });

  it.each([
    ['a server error', () => createErrorResponse(503, 'database_unavailable')],
    [
      'a proxy that blocks only writes',
      () => new Response('<html>Blocked</html>', { status: 403 }),
    ],
  ])('is retried with backoff and without limit after %s', async (_name, createResponse) => {
    const { store, server } = await setUp();
    server.setHandler('updateCart', createResponse);

    await store.dispatch(editCart([EDIT]));
    await jest.advanceTimersByTimeAsync(10 * 60_000);

    // A delay of 15 to 30 s gives 20 to 40 retries, and a socket that reconnects adds one each time.
    expect(server.getRequests('updateCart').length).toBeGreaterThan(20);
    expect(server.getRequests('updateCart').length).toBeLessThan(80);
  });
});

describe('a cold start on a network that passes nothing', () => {
  async function restartOffline({ dayCount = 0 } = {}) {
    const { device } = await setUp();
    stopSync();
    jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);
    const network = {
      fetch: () => new Promise<Response>(() => {}),
      openSocket: () => ({ send: () => {}, close: () => {} }),
    };
    const store = await launchStore({ ...device.services, network });
    stopSync = startSync(store);
    await runPendingWork();
    return store.getState();
  }

  it("shows the last site's cart with its catalog rows at once", async () => {
    expect(selectCartLines(await restartOffline())).toMatchObject([
      { product, allocations: [{ quantity: 5, storageUnit: unit }] },
    ]);
  });

  it('has a recent order that was never opened', async () => {
    const state = await restartOffline();

    expect(selectSavedQuery(state, ordersApi.endpoints.getOrder, order.id)).toEqual(order);
  });

  it.each([
    [6, false],
    [8, true],
  ])('after %i days reports the catalog as stale: %s', async (dayCount, expected) => {
    expect(selectCatalogStatus(await restartOffline({ dayCount })).isStale).toBe(expected);
  });
});

it('switching site hides a cart and keeps it', async () => {
  const { store, device, getQuantity } = await setUp();
  device.setOnline(false);
  await store.dispatch(editCart([EDIT]));

  const quantities = [otherSite.id, SITE_ID].map(siteId => {
    store.dispatch(switchSite(siteId));
    return getQuantity();
  });

  expect(quantities).toEqual([0, 6]);
});

describe('the background task', () => {
  it.each([
    { isWifi: true, isCharging: false, expectedRequestCount: 1 },
    { isWifi: false, isCharging: true, expectedRequestCount: 1 },
    { isWifi: false, isCharging: false, expectedRequestCount: 0 },
  ])(
    'syncs the catalog every 6 hours: %j',
    async ({ isWifi, isCharging, expectedRequestCount }) => {
      const { server, device } = await setUp();
      device.setNetworkState({ isConnected: true, isWifi });
      device.services.powerStatus.isCharging.mockResolvedValue(isCharging);
      const earlierRequestCount = server.getRequests('getCatalogPage').length;
      const [intervalMinutes, task] = device.services.backgroundTask.schedule.mock.lastCall ?? [];

      await task?.();

      expect(intervalMinutes).toBe(360);
      expect(server.getRequests('getCatalogPage')).toHaveLength(
        earlierRequestCount + expectedRequestCount,
      );
    },
  );
});
