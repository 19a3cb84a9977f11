import type { AppThunk } from '../../store';
import type { QueueEntry, QueueKind } from '../../sync/queueEntry';
import { checkConnection } from '../connectivity/checkConnection';
import { selectClockOffset, selectIsOnline } from '../connectivity/connectivitySlice';
import { getAccount } from '../session/account';
import { selectToken } from '../session/sessionSlice';
import { QUEUE_HANDLERS } from './queueHandlers';
import { selectHasSendableEntries } from './queueSelectors';

/** Sends the signed-in user's entries, of every site, except those in backoff. Never rejects. */
export function drainQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getApiClient, services }) => {
    if (!selectHasSendableEntries(getState())) {
      return;
    }
    const { queue, recordStore, runCoalesced } = dispatch(getAccount());
    const token = selectToken(getState());
    const client = getApiClient();

    function sendEntry<Kind extends QueueKind>(entry: QueueEntry<Kind>) {
      return QUEUE_HANDLERS[entry.kind].send(entry, {
        client,
        services,
        dispatch,
        getState,
        toServerTime: deviceTime =>
          new Date(Date.parse(deviceTime) + selectClockOffset(getState())).toISOString(),
        savePayload: payload =>
          recordStore.update(({ queueEntries }) => {
            const savedEntry = queueEntries[entry.id];
            if (savedEntry) {
              savedEntry.payload = payload;
            }
          }),
      });
    }

    // An attempt makes an entry final, so none is made until the server is known to answer.
    if (!selectIsOnline(getState())) {
      await runCoalesced('connection', () => dispatch(checkConnection()));
    }
    await queue.drain({
      canSend: () => selectToken(getState()) === token && selectIsOnline(getState()),
      getPolicy: kind => QUEUE_HANDLERS[kind],
      send: sendEntry,
    });
  };
}

/** Drains the queue, including the entries in backoff. Never rejects. */
export function retryQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectHasSendableEntries(getState())) {
      dispatch(getAccount()).queue.endBackoff();
      await dispatch(drainQueue());
    }
  };
}
