import { storageUnitsApi } from '../../services/storageUnitsApi';
import { useSavedQuery } from '../records/useSavedQuery';

export function useUnitHistory(storageUnitId: string) {
  const query = storageUnitsApi.useGetUnitHistoryQuery(storageUnitId);
  return useSavedQuery(query, storageUnitsApi.endpoints.getUnitHistory, storageUnitId);
}
