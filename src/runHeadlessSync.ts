import { syncInBackground } from './features/sync/syncInBackground';
import type { Services } from './platform/services';
import { getSharedStore } from './store';

/** The body of Android's headless task. `services` must be the object that `<App>` receives. */
export async function runHeadlessSync(services: Services): Promise<void> {
  const store = await getSharedStore(services);
  await store.dispatch(syncInBackground());
}
