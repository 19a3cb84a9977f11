import { getCatalogSyncState } from '../../database/catalogPages';
import { discardOutdatedCatalog } from '../../database/discardOutdatedCatalog';
import { toFailure } from '../../services/AppError';
import type { AppThunk } from '../../store';
import { pullCatalog } from '../../sync/pullCatalog';
import { getAccount } from '../session/account';
import { requireCurrentSite, requireSite } from '../sites/sitesSlice';
import { pageSaved, syncEnded, syncStarted, syncTimeLoaded } from './catalogSlice';
import { getCatalogDatabase } from './readCatalog';

/** Brings the current site's saved catalog up to date. */
export function syncCatalog(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getApiClient }) => {
    const { recordStore, runCoalesced } = dispatch(getAccount());
    const siteId = requireCurrentSite(getState()).id;
    const catalogDatabase = dispatch(getCatalogDatabase(siteId));
    const client = getApiClient();

    async function loadSyncTime() {
      const { syncedAt } = await catalogDatabase.run(getCatalogSyncState);
      dispatch(syncTimeLoaded({ siteId, syncedAt }));
    }

    async function pullChanges() {
      // Only what the server accepted before this sync began is certain to be in its pages.
      const acceptedEntries = Object.values(recordStore.getRecords().queueEntries).filter(
        entry => entry.siteId === siteId && entry.status === 'accepted',
      );
      const { historyId } = requireSite(getState(), siteId);
      await catalogDatabase.run(async database => {
        await discardOutdatedCatalog(database, historyId);
        await pullCatalog({
          client,
          database,
          siteId,
          onPageSaved: (page, progress) => dispatch(pageSaved({ siteId, page, progress })),
        });
      });
      await recordStore.update(records =>
        acceptedEntries.forEach(entry => delete records.queueEntries[entry.id]),
      );
    }

    await runCoalesced(`catalog/${siteId}`, async () => {
      dispatch(syncStarted({ siteId }));
      try {
        await loadSyncTime();
        await pullChanges();
        await loadSyncTime();
        dispatch(syncEnded({ siteId, error: null }));
      } catch (error) {
        dispatch(syncEnded({ siteId, error: toFailure(error) }));
        throw error;
      }
    });
  };
}
