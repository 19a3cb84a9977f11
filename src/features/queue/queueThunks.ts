import {
  addQueueEntry,
  createEntryId,
  removeQueueEntry,
  type NewQueueEntry,
  type QueueEntry,
} from '../../sync/queueEntry';
import { updateRecords } from '../records/updateRecords';

/** Resolves once the entry is on disk. */
export function enqueueEntry(entry: NewQueueEntry) {
  return updateRecords((records, { siteId }) =>
    addQueueEntry(records, { ...entry, id: createEntryId(), siteId }),
  );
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
