import { api, TAG_TYPES } from '../../services/api';
import { ordersApi } from '../../services/ordersApi';
import type { AppThunk } from '../../store';
import { refreshCart } from '../cart/cartThunks';
import { syncCatalog } from '../catalog/syncCatalog';
import { retryQueue } from '../queue/drainQueue';
import { selectUser } from '../session/sessionSlice';
import { refreshUser } from '../session/sessionThunks';
import { selectCurrentSiteId } from '../sites/sitesSlice';
import { refreshSites } from '../sites/sitesThunks';
import { siteRefreshStarted } from './syncActions';

function refreshSiteData(siteId: string): AppThunk<Promise<unknown>[]> {
  return dispatch => {
    dispatch(api.util.invalidateTags([...TAG_TYPES]));
    dispatch(siteRefreshStarted({ siteId }));
    // The list is fetched without a screen, so that it is saved before the signal is lost.
    const listOrders = ordersApi.endpoints.listOrders.initiate(
      { siteId, statuses: [], search: '' },
      { subscribe: false },
    );
    return [dispatch(refreshCart()), dispatch(syncCatalog()), dispatch(listOrders)];
  };
}

/** Sends the queue and fetches all that may have changed. Never rejects: saved data stays in use. */
export function refreshSite(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectUser(getState()) === null) {
      return;
    }
    const siteId = selectCurrentSiteId(getState());
    await Promise.allSettled([
      ...(siteId === null ? [] : dispatch(refreshSiteData(siteId))),
      dispatch(retryQueue()),
      dispatch(refreshSites()),
      dispatch(refreshUser()),
    ]);
  };
}
