import { millisecondsInDay } from 'date-fns/constants';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { RootState } from '../../store';
import { selectCatalog } from './catalogSlice';

const STALE_AGE_MS = 7 * millisecondsInDay;

export function selectCatalogStatus(state: RootState) {
  const { isSyncing, progress, syncedAt, error } = selectCatalog(state);
  const isStale = syncedAt !== null && Date.now() - Date.parse(syncedAt) > STALE_AGE_MS;
  return { isSyncing, progress, syncedAt, isStale, error };
}

export function useCatalogStatus() {
  return useAppSelector(selectCatalogStatus, shallowEqual);
}
