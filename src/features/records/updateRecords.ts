import type { AppThunk } from '../../store';
import type { Records } from '../../sync/records';
import { getAccount } from '../session/account';
import { requireUser } from '../session/sessionSlice';
import { requireCurrentSite } from '../sites/sitesSlice';

interface Scope {
  siteId: string;
  userId: string;
}

/**
 * Changes the signed-in user's records, and resolves once on disk. `siteId` defaults to the current
 * site; a callback that can outlast a site switch passes its own.
 */
export function updateRecords<Result>(
  update: (records: Records, scope: Scope) => Result,
  siteId?: string,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const { recordStore } = dispatch(getAccount());
    const scope = {
      siteId: siteId ?? requireCurrentSite(getState()).id,
      userId: requireUser(getState()).id,
    };
    return recordStore.update(records => update(records, scope));
  };
}
