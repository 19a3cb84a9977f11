import type { AppThunk } from '../../store';
import {
  addQueueEntry,
  createEntryId,
  removeQueueEntry,
  type NewQueueEntry,
  type QueueEntry,
} from '../../sync/queueEntry';
import { getDraftKey } from '../../sync/records';
import { updateRecords } from '../records/updateRecords';

/** Resolves with the entry's id once it is on disk. The same write removes the named draft. */
export function enqueue({
  clearedDraftName,
  ...entry
}: NewQueueEntry & { clearedDraftName?: string }): AppThunk<Promise<string>> {
  return async dispatch => {
    const id = createEntryId();
    await dispatch(
      updateRecords((records, { siteId }) => {
        addQueueEntry(records, { ...entry, id, siteId });
        if (clearedDraftName !== undefined) {
          delete records.drafts[getDraftKey(siteId, clearedDraftName)];
        }
      }),
    );
    return id;
  };
}

/** Queues a rejected entry again, with the same id and position. */
export function retryQueueEntry(id: string, payload: QueueEntry['payload']) {
  return updateRecords(({ queueEntries }) => {
    const entry = queueEntries[id];
    if (entry?.failure) {
      Object.assign(entry, { status: 'queued', failure: null, payload });
    }
  });
}

export function discardQueueEntry(id: string) {
  return updateRecords(records => removeQueueEntry(records, id));
}
