import { AppError } from '../../services/AppError';
import type { AppThunk } from '../../store';
import type { CatalogDatabase } from '../../sync/createCatalogDatabase';
import { createCoalescer, type Coalescer } from '../../sync/createCoalescer';
import { createOutboundQueue, type OutboundQueue } from '../../sync/createOutboundQueue';
import { openRecordStore, type RecordStore } from '../../sync/openRecordStore';
import { recordsChanged, recordWriteFailed } from '../records/recordsSlice';
import { getAccountKey, selectAccountKey, type Session } from './sessionSlice';

/** The device's resources for one user of one server. They outlast a sign-out. */
export interface Account {
  key: string;
  recordStore: RecordStore;
  queue: OutboundQueue;
  /** By site. */
  catalogDatabases: Map<string, CatalogDatabase>;
  runCoalesced: Coalescer;
}

export function openAccount(session: Session): AppThunk<Promise<Account>> {
  return async (dispatch, getState, { accounts, services }) => {
    const key = getAccountKey(session);
    const recordStore = await openRecordStore({
      storage: services.storage,
      scope: key,
      onChange: records =>
        selectAccountKey(getState()) === key && dispatch(recordsChanged(records)),
      onWriteFailure: () => dispatch(recordWriteFailed()),
    });
    // An account that is already open is kept, because it may have a write in progress.
    const account = accounts.get(key) ?? {
      key,
      recordStore,
      queue: createOutboundQueue(recordStore),
      catalogDatabases: new Map(),
      runCoalesced: createCoalescer(),
    };
    accounts.set(key, account);
    return account;
  };
}

/** Returns the signed-in user's account. Call it before the first `await` of a thunk. */
export function getAccount(): AppThunk<Account> {
  return (_dispatch, getState, { accounts }) => {
    const account = accounts.get(selectAccountKey(getState()) ?? '');
    if (account === undefined) {
      throw new AppError('session_ended', 'No user is signed in');
    }
    return account;
  };
}
