import type { Unsubscribe } from '../../platform/subscription';
import type { AppStore, RootState } from '../../store';
import { syncCatalog } from '../catalog/syncCatalog';
import { selectIsInForeground, selectIsOnline } from '../connectivity/connectivitySlice';
import { drainQueue } from '../queue/drainQueue';
import { selectQueueEntries } from '../queue/queueSelectors';
import { selectToken } from '../session/sessionSlice';
import { selectCurrentSite, selectCurrentSiteId } from '../sites/sitesSlice';
import { observeStore } from './observeStore';
import { startSiteSync } from './startSiteSync';
import { BACKGROUND_SYNC_INTERVAL_MINUTES, syncInBackground } from './syncInBackground';

/** A change of this key starts the sync anew. Null when signed out or in the background. */
function selectSyncKey(state: RootState): string | null {
  const token = selectToken(state);
  const site = selectCurrentSite(state);
  return token && selectIsInForeground(state) ? `${token}/${site?.id}/${site?.historyId}` : null;
}

function selectAcceptedEntryIds(state: RootState): string {
  return Object.values(selectQueueEntries(state))
    .filter(entry => entry.status === 'accepted' && entry.siteId === selectCurrentSiteId(state))
    .map(entry => entry.id)
    .join();
}

/** Connects the store to the socket, the network status, timers and the background task. */
export function startSync(store: AppStore): Unsubscribe {
  const services = store.dispatch((_dispatch, _getState, extra) => extra.services);

  function sendQueue() {
    void store.dispatch(drainQueue());
  }

  // The system may refuse background work, in which case the catalog syncs in the foreground only.
  void Promise.allSettled([
    services.backgroundTask.schedule(BACKGROUND_SYNC_INTERVAL_MINUTES, () =>
      store.dispatch(syncInBackground()),
    ),
  ]);

  const subscriptions = [
    observeStore(store, selectSyncKey, key =>
      key === null ? undefined : startSiteSync(store, services.networkStatus),
    ),
    observeStore(store, selectQueueEntries, sendQueue),
    observeStore(store, selectIsOnline, isOnline => (isOnline ? sendQueue() : undefined)),
    observeStore(store, selectAcceptedEntryIds, ids => {
      if (ids !== '') {
        void Promise.allSettled([store.dispatch(syncCatalog())]);
      }
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
