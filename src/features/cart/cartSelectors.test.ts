import { randomUUID } from 'node:crypto';
import { createTestStore } from '../../../dev/testing/createTestStore';
import {
  createCartAllocation,
  createProduct,
  createSite,
  createStorageUnit,
} from '../../../dev/testing/factories';
import { loadCatalogRows } from '../catalog/catalogLookups';
import { syncCatalog } from '../catalog/syncCatalog';
import { switchSite } from '../sites/sitesThunks';
import { selectCartLines } from './cartSelectors';
import { refreshCart } from './cartThunks';

/** Fetches the cart of a site whose catalog has not been downloaded, and has none of its rows. */
async function openNewSite() {
  const site = createSite({ id: randomUUID() });
  const product = createProduct();
  const unit = createStorageUnit();
  const { store } = await createTestStore({
    sites: [createSite(), site],
    cartAllocations: [createCartAllocation(product, unit)],
  });
  store.dispatch(switchSite(site.id));
  await store.dispatch(refreshCart());
  await store.dispatch(loadCatalogRows({ products: [product.id], storageUnits: [unit.id] }));
  return store;
}

describe('a line that the saved catalog lacks', () => {
  it('is not shown as removed before the first download is complete', async () => {
    const store = await openNewSite();

    expect(selectCartLines(store.getState())).toEqual([]);
  });

  it('is shown as removed afterwards', async () => {
    const store = await openNewSite();

    await store.dispatch(syncCatalog());

    expect(selectCartLines(store.getState())).toMatchObject([{ product: null }]);
  });
});
