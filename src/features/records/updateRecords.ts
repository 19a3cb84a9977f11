import type { AppThunk } from '../../store';
import type { Records } from '../../sync/records';
import { getAccount } from '../session/account';
import { requireUser } from '../session/sessionSlice';
import { requireCurrentSite } from '../sites/sitesSlice';

interface Scope {
  siteId: string;
  userId: string;
}

/** Changes the records of the user and site that are current now, and resolves once on disk. */
export function updateRecords<Result>(
  update: (records: Records, scope: Scope) => Result,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const { recordStore } = dispatch(getAccount());
    const userId = requireUser(getState()).id;
    const siteId = requireCurrentSite(getState()).id;
    return recordStore.update(records => update(records, { siteId, userId }));
  };
}
