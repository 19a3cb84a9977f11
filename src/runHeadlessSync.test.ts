import { createTestDevice } from '../dev/testing/createTestDevice';
import { createTestServer } from '../dev/testing/createTestServer';
import { createTestStore } from '../dev/testing/createTestStore';
import { createProduct, createStorageUnit } from '../dev/testing/factories';
import { waitUntil } from '../dev/testing/waitUntil';
import { editCart } from './features/cart/cartThunks';
import { selectCatalogStatus } from './features/catalog/useCatalogStatus';
import { runHeadlessSync } from './runHeadlessSync';
import { getSharedStore } from './store';

describe('runHeadlessSync', () => {
  it('sends the queue that an earlier launch left', async () => {
    const { store, server, device } = await createTestStore();
    const edit = {
      productId: createProduct().id,
      storageUnitId: createStorageUnit().id,
      quantity: 2,
    };
    await store.dispatch(editCart([edit]));

    await runHeadlessSync(device.services);

    expect(server.getRequests('updateCart')).toMatchObject([{ body: { changes: [edit] } }]);
  });

  it('syncs the catalog in the store that the screens use', async () => {
    const { services } = (await createTestStore()).device;
    await waitUntil(() => services.storage.getItem('persist:sites'));
    const store = await getSharedStore(services);

    await runHeadlessSync(services);

    expect(selectCatalogStatus(store.getState()).syncedAt).not.toBeNull();
  });

  it('makes no request when nobody is signed in', async () => {
    const { server } = createTestServer();
    const fetch = jest.spyOn(server, 'fetch');

    await runHeadlessSync(createTestDevice(server).services);

    expect(fetch).not.toHaveBeenCalled();
  });
});
