import type { NetworkStatus } from '../../platform/network';
import type { Unsubscribe } from '../../platform/subscription';
import { getBackoffDelay } from '../../services/getBackoffDelay';
import { openLiveConnection, type LiveConnection } from '../../services/openLiveConnection';
import type { AppStore, AppThunk, RootState } from '../../store';
import { checkConnection } from '../connectivity/checkConnection';
import {
  reachabilityChanged,
  selectIsOffline,
  selectIsRefreshDue,
} from '../connectivity/connectivitySlice';
import { retryQueue } from '../queue/drainQueue';
import { selectHasSendableEntries } from '../queue/queueSelectors';
import { selectSession } from '../session/sessionSlice';
import { expireSession } from '../session/sessionThunks';
import { selectCurrentSiteId } from '../sites/sitesSlice';
import { refreshSites } from '../sites/sitesThunks';
import { observeStore } from './observeStore';
import { refreshSite } from './refreshSite';
import { subscribeToSiteLists } from './subscribeToSiteLists';
import { liveEventReceived } from './syncActions';

function connectToSite(): AppThunk<LiveConnection | null> {
  return (dispatch, getState, { services }) => {
    const session = selectSession(getState());
    const siteId = selectCurrentSiteId(getState());
    if (session === null || siteId === null) {
      return null;
    }
    return openLiveConnection({
      network: services.network,
      serverUrl: session.serverUrl,
      token: session.token,
      siteId,
      onEvent: event => dispatch(liveEventReceived(event)),
      onUnauthorized: () => dispatch(expireSession()),
      onSiteNotFound: () => dispatch(refreshSites()),
      // A proxy may block sockets only, so a request decides whether the device is offline.
      onInterrupted: () => !selectIsOffline(getState()) && dispatch(checkConnection()),
    });
  };
}

/** Calls `task` with growing delays between the calls, until the returned function is called. */
function repeatWithBackoff(task: () => Promise<void>): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  let isStopped = false;

  function scheduleRun(runCount: number) {
    timer = setTimeout(async () => {
      await task();
      if (!isStopped) {
        scheduleRun(runCount + 1);
      }
    }, getBackoffDelay(runCount));
  }

  scheduleRun(0);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

const selectNeedsRetry = (state: RootState) =>
  selectIsOffline(state) || selectIsRefreshDue(state) || selectHasSendableEntries(state);

/** Runs while a signed-in user has the app in the foreground, on one site. */
export function startSiteSync(store: AppStore, networkStatus: NetworkStatus): Unsubscribe {
  const connection = store.dispatch(connectToSite());

  async function reconnectAndRefresh() {
    connection?.retryNow();
    await store.dispatch(refreshSite());
  }

  async function retrySync() {
    if (selectIsOffline(store.getState())) {
      await store.dispatch(checkConnection());
    }
    if (!selectIsOffline(store.getState())) {
      await (selectIsRefreshDue(store.getState())
        ? reconnectAndRefresh()
        : store.dispatch(retryQueue()));
    }
  }

  const stopRetrying = observeStore(store, selectNeedsRetry, needsRetry =>
    needsRetry ? repeatWithBackoff(retrySync) : undefined,
  );
  // The network status is only a hint: the next answer from the server overrides it.
  const stopListening = networkStatus.subscribe(({ isConnected }) => {
    if (!isConnected) {
      store.dispatch(reachabilityChanged(false));
    } else if (selectIsOffline(store.getState())) {
      void reconnectAndRefresh();
    }
  });
  void store.dispatch(refreshSite());
  const unsubscribeFromLists = store.dispatch(subscribeToSiteLists());

  return () => {
    unsubscribeFromLists();
    stopListening();
    stopRetrying();
    connection?.close();
  };
}
