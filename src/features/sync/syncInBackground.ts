import type { AppThunk } from '../../store';
import { syncCatalog } from '../catalog/syncCatalog';
import { retryQueue } from '../queue/drainQueue';

export const BACKGROUND_SYNC_INTERVAL_MINUTES = 6 * 60;

/** Sends the queue on any connection, and syncs the catalog only on Wi-Fi or while charging. */
export function syncInBackground(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(retryQueue());
    const [{ isWifi }, isCharging] = await Promise.all([
      services.networkStatus.getState(),
      services.powerStatus.isCharging(),
    ]);
    if (isWifi || isCharging) {
      // No screen can show a failure. The next sync resumes at the saved cursor.
      await Promise.allSettled([dispatch(syncCatalog())]);
    }
  };
}
