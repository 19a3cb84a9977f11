import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { AppError } from '../../services/AppError';
import type { Site } from '../../services/generated';
import type { RootState } from '../../store';
import { selectAccountKey } from '../session/sessionSlice';

/** Both tables are keyed by account, so that each user of the device has their own. */
interface SitesState {
  lists: Record<string, Site[]>;
  chosenIds: Record<string, string>;
}

const initialState: SitesState = { lists: {}, chosenIds: {} };
const NO_SITES: Site[] = [];

const sitesSlice = createSlice({
  name: 'sites',
  initialState,
  reducers: {
    sitesReceived(state, { payload }: PayloadAction<{ accountKey: string; sites: Site[] }>) {
      state.lists[payload.accountKey] = payload.sites;
    },
    siteChosen(state, { payload }: PayloadAction<{ accountKey: string; siteId: string }>) {
      state.chosenIds[payload.accountKey] = payload.siteId;
    },
  },
});

export const sitesReducer = sitesSlice.reducer;
export const { sitesReceived, siteChosen } = sitesSlice.actions;

export function selectSites(state: RootState): Site[] {
  return state.sites.lists[selectAccountKey(state) ?? ''] ?? NO_SITES;
}

/** Null if the user has chosen no site, or has lost access to the one they chose. */
export function selectCurrentSite(state: RootState): Site | null {
  const siteId = state.sites.chosenIds[selectAccountKey(state) ?? ''];
  return selectSites(state).find(site => site.id === siteId) ?? null;
}

export const selectCurrentSiteId = (state: RootState) => selectCurrentSite(state)?.id ?? null;

export function requireSite(state: RootState, siteId: string | null): Site {
  const site = selectSites(state).find(({ id }) => id === siteId);
  if (site === undefined) {
    throw new AppError('site_not_found', `siteId must name a permitted site, got ${siteId}`);
  }
  return site;
}

export function requireCurrentSite(state: RootState): Site {
  return requireSite(state, selectCurrentSiteId(state));
}
