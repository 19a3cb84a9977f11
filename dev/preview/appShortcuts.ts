import { syncCatalog } from '../../src/features/catalog/syncCatalog';
import { signIn } from '../../src/features/session/sessionThunks';
import { refreshSites, switchSite } from '../../src/features/sites/sitesThunks';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { Services } from '../../src/platform/services';
import { api } from '../../src/services/api';
import type { SignInResult } from '../../src/services/generated';
import { getSharedStore } from '../../src/store';

/** Lets a test skip the screens that it is not about, by calling what those screens call. */
export function createAppShortcuts(services: Services) {
  return {
    navigationRef,
    async signIn(session: SignInResult, siteId: string | null): Promise<void> {
      const { dispatch } = await getSharedStore(services);
      await dispatch(signIn(session));
      if (siteId) {
        await dispatch(refreshSites());
        dispatch(switchSite(siteId));
        await dispatch(syncCatalog());
      }
    },
    async waitForQueries(): Promise<void> {
      const { dispatch } = await getSharedStore(services);
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    },
  };
}

declare global {
  interface Window {
    appShortcuts: ReturnType<typeof createAppShortcuts>;
  }
}
