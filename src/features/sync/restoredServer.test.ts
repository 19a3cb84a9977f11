import { createTestStore } from '../../../dev/testing/createTestStore';
import {
  createCartAllocation,
  createProduct,
  createSite,
  createStorageUnit,
  SITE_ID,
} from '../../../dev/testing/factories';
import { createShipment } from '../../../dev/testing/shipmentFactories';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { searchProducts } from '../../database/productQueries';
import { shipmentsApi } from '../../services/shipmentsApi';
import { selectCartQuantity } from '../cart/cartSelectors';
import { editCart, refreshCart } from '../cart/cartThunks';
import { readCatalog } from '../catalog/readCatalog';
import { syncCatalog } from '../catalog/syncCatalog';
import { retryQueue } from '../queue/drainQueue';
import { selectSavedQuery } from '../records/recordsSelectors';
import { selectRecords } from '../records/recordsSlice';
import { refreshSites } from '../sites/sitesThunks';
import { startSync } from './startSync';

const oldProduct = createProduct({ name: 'Old optic' });
const newProduct = createProduct({ name: 'New optic' });
const unit = createStorageUnit();
const EDIT = { productId: oldProduct.id, storageUnitId: unit.id, quantity: 7 };

/** The backup has 2 of `oldProduct` in the cart, and lacks `newProduct`. */
async function setUp() {
  const context = await createTestStore({
    products: [oldProduct, newProduct],
    storageUnits: [unit],
    cartAllocations: [createCartAllocation(oldProduct, unit, { quantity: 9, version: 5 })],
  });
  const { store, records } = context;

  function restoreBackup() {
    records.sites = [createSite({ historyId: 'restored' })];
    records.products = [oldProduct];
    records.cartAllocations = [createCartAllocation(oldProduct, unit, { quantity: 2, version: 1 })];
  }

  async function restoreAndRefresh() {
    restoreBackup();
    await store.dispatch(refreshSites());
    await Promise.all([store.dispatch(refreshCart()), store.dispatch(syncCatalog())]);
  }

  const getQuantity = () => selectCartQuantity(store.getState(), oldProduct.id);
  return { ...context, restoreBackup, restoreAndRefresh, getQuantity };
}

describe('after the server is restored from a backup', () => {
  it("shows the server's cart without an action by the user", async () => {
    const { store, restoreBackup, getQuantity } = await setUp();
    restoreBackup();

    const stopSync = startSync(store);
    await waitUntil(() => getQuantity() === 2).finally(stopSync);

    expect(getQuantity()).toBe(2);
  });

  it('downloads the catalog from the start', async () => {
    const { server, restoreAndRefresh } = await setUp();

    await restoreAndRefresh();

    expect(server.getRequests('getCatalogPage').at(-1)?.query.get('since')).toBeNull();
  });

  it('drops a product that the backup lacks', async () => {
    const { store, restoreAndRefresh } = await setUp();

    await restoreAndRefresh();

    const search = { term: 'optic', limit: 10 };
    const products = await store.dispatch(
      readCatalog(database => searchProducts(database, search)),
    );
    expect(products).toEqual([oldProduct]);
  });

  it('drops a saved shipment', async () => {
    const { store, server, restoreAndRefresh } = await setUp();
    const { getShipment } = shipmentsApi.endpoints;
    const shipment = createShipment();
    const getSavedShipment = () => selectSavedQuery(store.getState(), getShipment, shipment.id);
    server.setResponse('getShipment', shipment);
    await store.dispatch(getShipment.initiate(shipment.id));
    await waitUntil(() => getSavedShipment() !== undefined);

    await restoreAndRefresh();

    expect(getSavedShipment()).toBeUndefined();
  });

  it('keeps an unsent edit', async () => {
    const { store, restoreAndRefresh, getQuantity } = await setUp();
    await store.dispatch(editCart([EDIT]));

    await restoreAndRefresh();

    expect(getQuantity()).toBe(7);
  });

  it('takes no revision from an answer to the discarded one', async () => {
    const { store, server, restoreAndRefresh } = await setUp();
    server.setResponse('getCart', { revision: 100, allocations: [] });
    await store.dispatch(refreshCart());
    await store.dispatch(editCart([EDIT]));
    server.setHandler('updateCart', async () => {
      server.setResponse('getCart', { revision: 50, allocations: [] });
      await restoreAndRefresh();
      return { revision: 52, allocations: [], writtenVersions: [] };
    });

    await store.dispatch(retryQueue());

    expect(selectRecords(store.getState()).cartRevisions[SITE_ID]).toBe(50);
  });
});
