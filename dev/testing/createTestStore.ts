import { signIn } from '../../src/features/session/sessionThunks';
import { refreshSites, switchSite } from '../../src/features/sites/sitesThunks';
import { refreshSite } from '../../src/features/sync/refreshSite';
import type { Services } from '../../src/platform/services';
import { api } from '../../src/services/api';
import { createStore, type AppStore } from '../../src/store';
import { SITE_ID } from './factories';
import { createTestDevice } from './createTestDevice';
import { createTestServer, type ServerRecords } from './createTestServer';

const stores: AppStore[] = [];

// RTK Query keeps a timer for each unused cache entry, which would keep Jest from exiting.
afterEach(() => stores.splice(0).forEach(store => store.dispatch(api.util.resetApiState())));

/** A store on the same `services` as an earlier one is a restart. */
export async function launchStore(services: Services): Promise<AppStore> {
  const store = await createStore(services);
  stores.push(store);
  return store;
}

/** A store without screens or timers, signed in on the default site of a test server, and synced. */
export async function createTestStore(initialRecords: Partial<ServerRecords> = {}) {
  const { server, records } = createTestServer(initialRecords);
  const device = createTestDevice(server);
  const store = await launchStore(device.services);
  await store.dispatch(signIn({ token: 'session-token', user: records.user }));
  await store.dispatch(refreshSites());
  store.dispatch(switchSite(SITE_ID));
  await store.dispatch(refreshSite());
  return { store, server, records, device };
}
