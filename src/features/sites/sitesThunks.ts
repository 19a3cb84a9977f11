import { sitesApi } from '../../services/sitesApi';
import type { AppThunk } from '../../store';
import { getAccount } from '../session/account';
import { siteChosen } from './sitesSlice';

export function switchSite(siteId: string): AppThunk {
  return dispatch => {
    dispatch(siteChosen({ accountKey: dispatch(getAccount()).key, siteId }));
  };
}

/** Never rejects: the saved list stays in use, and `useSites` reports the error. */
export function refreshSites(): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(getAccount()).runCoalesced('sites', async () => {
      await dispatch(
        sitesApi.endpoints.listSites.initiate(undefined, { subscribe: false, forceRefetch: true }),
      );
    });
}
