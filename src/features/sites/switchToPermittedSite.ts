import type { Site } from '../../services/generated';
import type { AppThunk } from '../../store';
import { selectSites } from './sitesSlice';
import { refreshSites, switchSite } from './sitesThunks';

/** Resolves with the site, or with null and no switch if the user may not use it. */
export function switchToPermittedSite(siteId: string): AppThunk<Promise<Site | null>> {
  return async (dispatch, getState) => {
    const findSite = () => selectSites(getState()).find(site => site.id === siteId) ?? null;
    if (findSite() === null) {
      // The saved list is empty after a first sign-in, and lacks a site that was just granted.
      await dispatch(refreshSites());
    }
    const site = findSite();
    if (site !== null) {
      dispatch(switchSite(site.id));
    }
    return site;
  };
}
