import { api, TAG_TYPES } from '../../services/api';
import type { AppThunk } from '../../store';
import { refreshCart } from '../cart/cartThunks';
import { syncCatalog } from '../catalog/syncCatalog';
import { refreshEnded } from '../connectivity/connectivitySlice';
import { retryQueue } from '../queue/drainQueue';
import { selectUser } from '../session/sessionSlice';
import { refreshUser } from '../session/sessionThunks';
import { selectCurrentSiteId } from '../sites/sitesSlice';
import { refreshSites } from '../sites/sitesThunks';

function refreshSiteData(): AppThunk<Promise<void>[]> {
  return dispatch => {
    dispatch(api.util.invalidateTags([...TAG_TYPES]));
    return [dispatch(refreshCart()), dispatch(syncCatalog())];
  };
}

/** Sends the queue and fetches all that may have changed. Never rejects: saved data stays in use. */
export function refreshSite(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectUser(getState()) === null) {
      return;
    }
    const siteId = selectCurrentSiteId(getState());
    const results = await Promise.allSettled([
      ...(siteId === null ? [] : dispatch(refreshSiteData())),
      dispatch(retryQueue()),
      dispatch(refreshSites()),
      dispatch(refreshUser()),
    ]);
    dispatch(refreshEnded({ isComplete: results.every(({ status }) => status === 'fulfilled') }));
  };
}
