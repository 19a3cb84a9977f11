import { getStorageUnitByBarcode } from '../../database/storageUnitQueries';
import type { Site } from '../../services/generated';
import { zStorageUnitMatches } from '../../services/generated/zod.gen';
import type { AppThunk } from '../../store';
import { selectIsOffline } from '../connectivity/connectivitySlice';
import { selectRecords } from '../records/recordsSlice';
import { selectCurrentSiteId, selectSites } from '../sites/sitesSlice';
import { getCatalogDatabase } from './readCatalog';

function searchServer(sites: Site[], barcode: string): AppThunk<Promise<Site | null>> {
  return async (_dispatch, _getState, { getApiClient }) => {
    const { items } = await getApiClient().request({
      path: '/storage-units',
      params: { barcode },
      schema: zStorageUnitMatches,
    });
    return sites.find(site => items.some(unit => unit.siteId === site.id)) ?? null;
  };
}

function searchSavedCatalogs(sites: Site[], barcode: string): AppThunk<Promise<Site | null>> {
  return async (dispatch, getState) => {
    // A site without a saved cart was never opened here, and a query would create its database.
    const { cartRevisions } = selectRecords(getState());
    for (const site of sites.filter(({ id }) => id in cartRevisions)) {
      const catalog = dispatch(getCatalogDatabase(site.id));
      if (await catalog.run(database => getStorageUnitByBarcode(database, [barcode]))) {
        return site;
      }
    }
    return null;
  };
}

/** Finds which of the user's other sites has a unit with `barcode`. */
export function findUnitSite(barcode: string): AppThunk<Promise<Site | null>> {
  return async (dispatch, getState) => {
    const state = getState();
    const otherSites = selectSites(state).filter(site => site.id !== selectCurrentSiteId(state));
    if (otherSites.length === 0) {
      return null;
    }
    const searchOffline = () => dispatch(searchSavedCatalogs(otherSites, barcode));
    return selectIsOffline(state)
      ? searchOffline()
      : dispatch(searchServer(otherSites, barcode)).catch(searchOffline);
  };
}
