import { createApiClient, type ApiClient } from '../../services/createApiClient';
import type { AppThunk } from '../../store';
import { clockOffsetMeasured, reachabilityChanged } from '../connectivity/connectivitySlice';
import { selectServerUrl } from '../preferences/preferencesSlice';
import { selectToken } from './sessionSlice';
import { expireSession } from './sessionThunks';

/** Returns a client that is bound to the present session and server, and fails once either changes. */
export function createSessionClient(): AppThunk<ApiClient> {
  return (dispatch, getState, { services }) => {
    const token = selectToken(getState());
    const serverUrl = selectServerUrl(getState());
    return createApiClient({
      network: services.network,
      fileTransfer: services.fileTransfer,
      serverUrl,
      token,
      isSessionCurrent: () =>
        selectToken(getState()) === token && selectServerUrl(getState()) === serverUrl,
      onReachabilityChange: isReachable => dispatch(reachabilityChanged(isReachable)),
      onServerTime: serverTime => dispatch(clockOffsetMeasured(serverTime - Date.now())),
      onUnauthorized: () => token !== null && dispatch(expireSession()),
    });
  };
}
