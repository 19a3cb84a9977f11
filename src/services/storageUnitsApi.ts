import { api } from './api';
import type { StorageUnitHistory } from './generated';
import { zStorageUnitHistory } from './generated/zod.gen';
import { saveForOffline } from './saveForOffline';

export const storageUnitsApi = api.injectEndpoints({
  endpoints: build => ({
    getUnitHistory: build.query<StorageUnitHistory, string>({
      query: unitId => ({ path: `/storage-units/${unitId}/history`, schema: zStorageUnitHistory }),
      providesTags: ['StorageUnitHistory'],
      onQueryStarted: saveForOffline,
    }),
  }),
});
