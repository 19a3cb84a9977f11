import { isRejection, toFailure } from '../services/AppError';
import type { RecordStore } from './openRecordStore';
import { listSendableEntries, type QueueEntry, type QueueKind } from './queueEntry';
import type { RecordUpdate } from './records';

const MAXIMUM_CONCURRENT_SEND_COUNT = 4;

/** What becomes of an entry once the server has answered. */
export interface QueuePolicy {
  rejectedStatus: 'failed' | 'needsReview';
  /** If true, the entry stays as `accepted` until the next catalog sync shows its effect. */
  changesStock: boolean;
}

export interface QueueSender {
  canSend(): boolean;
  getPolicy(kind: QueueKind): QueuePolicy;
  /** The returned update is saved in the same write that completes the entry. */
  send(entry: QueueEntry): Promise<RecordUpdate | void>;
}

export interface OutboundQueue {
  /** Sends entries until none is left that can be sent now. Never rejects. */
  drain(sender: QueueSender): Promise<void>;
  /** Lets the next drain retry the entries whose last attempt got no final answer. */
  endBackoff(): void;
}

export function createOutboundQueue(recordStore: RecordStore): OutboundQueue {
  const sendsBySequence = new Map<string, Promise<void>>();
  const deferredEntryIds = new Set<string>();

  /** Saves the attempt first: from then on the entry can be neither changed nor withdrawn. */
  async function startAttempt(id: string): Promise<QueueEntry | undefined> {
    await recordStore.update(records => {
      const entry = records.queueEntries[id];
      if (entry) {
        entry.attemptCount += 1;
      }
    });
    return recordStore.getRecords().queueEntries[id];
  }

  function saveAcceptance(entry: QueueEntry, policy: QueuePolicy, update: RecordUpdate | void) {
    return recordStore.update(records => {
      const savedEntry = records.queueEntries[entry.id];
      if (savedEntry && policy.changesStock) {
        savedEntry.status = 'accepted';
      } else {
        delete records.queueEntries[entry.id];
      }
      update?.(records);
    });
  }

  function saveRejection(entry: QueueEntry, policy: QueuePolicy, error: unknown) {
    return recordStore.update(records => {
      const savedEntry = records.queueEntries[entry.id];
      if (savedEntry) {
        savedEntry.status = policy.rejectedStatus;
        savedEntry.failure = toFailure(error);
      }
    });
  }

  async function sendEntry(id: string, sender: QueueSender) {
    const entry = await startAttempt(id);
    if (entry === undefined) {
      return;
    }
    const policy = sender.getPolicy(entry.kind);
    try {
      await saveAcceptance(entry, policy, await sender.send(entry));
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      await saveRejection(entry, policy, error);
    }
  }

  function startSends(sender: QueueSender) {
    for (const { id, sequenceKey } of listSendableEntries(recordStore.getRecords().queueEntries)) {
      if (!sender.canSend() || sendsBySequence.size >= MAXIMUM_CONCURRENT_SEND_COUNT) {
        return;
      }
      if (!sendsBySequence.has(sequenceKey) && !deferredEntryIds.has(id)) {
        const send = sendEntry(id, sender)
          .catch(() => deferredEntryIds.add(id))
          .then(() => {
            sendsBySequence.delete(sequenceKey);
          });
        sendsBySequence.set(sequenceKey, send);
      }
    }
  }

  return {
    async drain(sender) {
      startSends(sender);
      while (sendsBySequence.size > 0) {
        await Promise.race(sendsBySequence.values());
        startSends(sender);
      }
    },
    endBackoff: () => deferredEntryIds.clear(),
  };
}
