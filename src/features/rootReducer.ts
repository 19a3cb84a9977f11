import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { Services } from '../platform/services';
import { api } from '../services/api';
import { teammateEditsReducer } from './cart/teammateEditsSlice';
import { catalogReducer } from './catalog/catalogSlice';
import { connectivityReducer } from './connectivity/connectivitySlice';
import { storedOrderIdsReducer } from './orders/storedOrderIdsSlice';
import { preferencesReducer } from './preferences/preferencesSlice';
import { recordsReducer } from './records/recordsSlice';
import { sessionReducer } from './session/sessionSlice';
import { sitesReducer } from './sites/sitesSlice';

export function createRootReducer({ storage, configuration }: Services) {
  // redux-persist does not await its writes, so it holds nothing that the user could lose.
  // Its default timeout would replace a slow read with the initial state; 0 turns that off.
  function persistSlice<State>(key: string, reducer: Reducer<State>) {
    return persistReducer({ key, storage, timeout: 0 }, reducer);
  }

  return combineReducers({
    [api.reducerPath]: api.reducer,
    configuration: () => configuration,
    preferences: persistSlice('preferences', preferencesReducer),
    sites: persistSlice('sites', sitesReducer),
    session: sessionReducer,
    connectivity: connectivityReducer,
    records: recordsReducer,
    catalog: catalogReducer,
    teammateEdits: teammateEditsReducer,
    storedOrderIds: storedOrderIdsReducer,
  });
}
