import { useState } from 'react';
import { syncCatalog } from '../features/catalog/syncCatalog';
import { refreshSite } from '../features/sync/refreshSite';
import { getErrorMessage } from '../services/errorMessages';
import { useAppDispatch } from './useAppDispatch';
import { useToast } from './useToast';

/** A sync that the user asked for, with its outcome in a toast. */
export function useSyncNow() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncNow() {
    setIsSyncing(true);
    try {
      // refreshSite also sends unsent work, but only syncCatalog reports a failure.
      await Promise.all([dispatch(syncCatalog()), dispatch(refreshSite())]);
      showToast({ message: 'The catalog is up to date.' });
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    } finally {
      setIsSyncing(false);
    }
  }

  return { syncNow, isSyncing };
}
