import { createTestStore, launchStore } from '../../../dev/testing/createTestStore';
import { createProduct, createStorageUnit } from '../../../dev/testing/factories';
import { editCart } from '../cart/cartThunks';
import { changeServerUrl } from '../preferences/changeServerUrl';
import { selectUnsentWork } from '../queue/queueSelectors';
import { selectUser } from './sessionSlice';
import { signOut, verifyCode } from './sessionThunks';

const CREDENTIALS = { email: 'maya@example.com', code: '123456' };
const EDIT = { productId: createProduct().id, storageUnitId: createStorageUnit().id, quantity: 2 };

describe('the session', () => {
  it('is restored without a network', async () => {
    const { device, records } = await createTestStore();
    device.setOnline(false);

    const store = await launchStore(device.services);

    expect(selectUser(store.getState())).toEqual(records.user);
  });

  it('keeps its token out of plain storage', async () => {
    const { storage } = (await createTestStore()).device.services;

    const values = await storage.getMany(await storage.getAllKeys());

    expect(JSON.stringify(values)).not.toContain('session-token');
  });

  it('counts as signed out when the keychain cannot be read', async () => {
    const { services } = (await createTestStore()).device;
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('key invalidated'));

    const store = await launchStore(services);

    expect(selectUser(store.getState())).toBeNull();
  });

  it('does not start with a token of the server that the user has just left', async () => {
    const { store } = await createTestStore();
    await store.dispatch(signOut());

    const verification = store.dispatch(verifyCode(CREDENTIALS));
    store.dispatch(changeServerUrl('other.example.com'));
    await Promise.allSettled([verification]);

    expect(selectUser(store.getState())).toBeNull();
  });
});

describe('signOut', () => {
  it('revokes the token', async () => {
    const { store, server } = await createTestStore();

    await store.dispatch(signOut());

    expect(server.getRequests('signOut')).toHaveLength(1);
  });

  it('works offline and outlasts a restart', async () => {
    const { store, device } = await createTestStore();
    device.setOnline(false);

    await store.dispatch(signOut());

    expect(selectUser((await launchStore(device.services)).getState())).toBeNull();
  });

  it("keeps unsent work for the user's next sign-in", async () => {
    const { store } = await createTestStore();
    await store.dispatch(editCart([EDIT]));

    await store.dispatch(signOut());
    await store.dispatch(verifyCode(CREDENTIALS));

    expect(selectUnsentWork(store.getState()).cartEditCount).toBe(1);
  });

  it('keeps unsent work away from another server', async () => {
    const { store } = await createTestStore();
    await store.dispatch(editCart([EDIT]));

    await store.dispatch(signOut());
    store.dispatch(changeServerUrl('other.example.com'));
    await store.dispatch(verifyCode(CREDENTIALS));

    expect(selectUnsentWork(store.getState()).cartEditCount).toBe(0);
  });
});
