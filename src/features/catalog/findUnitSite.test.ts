import { randomUUID } from 'node:crypto';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { createSite, createStorageUnit, SITE_ID } from '../../../dev/testing/factories';
import type { AppStore } from '../../store';
import { switchSite } from '../sites/sitesThunks';
import { refreshSite } from '../sync/refreshSite';
import { findUnitSite } from './findUnitSite';

const otherSite = createSite({ id: randomUUID(), code: 'DAL2' });
const otherSiteUnit = createStorageUnit({ siteId: otherSite.id, barcode: 'FAR-1' });

function createStoreWithTwoSites() {
  return createTestStore({ sites: [createSite(), otherSite], storageUnits: [otherSiteUnit] });
}

async function visitOtherSite(store: AppStore) {
  store.dispatch(switchSite(otherSite.id));
  await store.dispatch(refreshSite());
  store.dispatch(switchSite(SITE_ID));
}

it('asks the server about a site that was never opened', async () => {
  const { store } = await createStoreWithTwoSites();

  expect(await store.dispatch(findUnitSite('FAR-1'))).toEqual(otherSite);
});

it("reads another site's saved catalog when the server is unreachable", async () => {
  const { store, server } = await createStoreWithTwoSites();
  await visitOtherSite(store);
  server.setReachable(false);

  expect(await store.dispatch(findUnitSite('FAR-1'))).toEqual(otherSite);
});

it('opens no database for a site that was never opened', async () => {
  const { store, server, device } = await createStoreWithTwoSites();
  const openDatabase = jest.spyOn(device.services.databases, 'open');
  server.setReachable(false);

  await store.dispatch(findUnitSite('FAR-1'));

  expect(openDatabase).not.toHaveBeenCalled();
});

it('sends no request for a user with one site', async () => {
  const { store, server } = await createTestStore();

  await store.dispatch(findUnitSite('FAR-1'));

  expect(server.getRequests('findStorageUnits')).toEqual([]);
});
