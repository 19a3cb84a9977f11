import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { sitesApi } from '../../services/sitesApi';
import type { AppStartListening } from '../../store';
import { selectAccountKey } from '../session/sessionSlice';
import { selectSites, sitesReceived } from './sitesSlice';

export function addSiteListeners(startListening: AppStartListening): void {
  startListening({
    matcher: sitesApi.endpoints.listSites.matchFulfilled,
    effect({ payload }, { dispatch, getState }) {
      const accountKey = selectAccountKey(getState());
      if (accountKey !== null) {
        // An unchanged site keeps its identity, so that a refresh renders no screen again.
        const sites = copyWithStructuralSharing(selectSites(getState()), payload.items);
        dispatch(sitesReceived({ accountKey, sites }));
      }
    },
  });
}
