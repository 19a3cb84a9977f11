import { v4 as createUuid } from 'uuid';
import type { UnsentReceipt } from '../domain/receiving/receiptDraft';
import { AppError, type Failure } from '../services/AppError';
import type { CartChange } from '../services/generated';
import type { OrderView } from './orderView';
import type { Records } from './records';

/** The payload of each kind of entry. Its handler is listed in features/queue/queueHandlers.ts. */
export interface QueuePayloads {
  cartUpdate: { changes: CartChange[] };
  order: OrderView;
  receipt: UnsentReceipt;
  stockCount: { storageUnitId: string; quantity: number };
  productAssignment: { storageUnitId: string; productId: string };
}

export type QueueKind = keyof QueuePayloads;

/**
 * - queued: waits to be sent, or to be answered.
 * - needsReview: rejected; it blocks its sequence until the user retries or discards it.
 * - failed: rejected; it keeps its data and blocks nothing.
 * - accepted: done, but the saved catalog does not show its effect on stock yet.
 */
type QueueStatus = 'queued' | 'needsReview' | 'failed' | 'accepted';

interface QueueEntryOf<Kind extends QueueKind> {
  /** Sent as `clientRequestId`, by which the server recognizes a repeated request. */
  id: string;
  kind: Kind;
  siteId: string;
  /** Entries with the same key are sent one at a time, by `position`. */
  sequenceKey: string;
  position: number;
  status: QueueStatus;
  /** Saved before each send. While it is 0, the server cannot have seen the entry. */
  attemptCount: number;
  /** By the device's clock. */
  createdAt: string;
  payload: QueuePayloads[Kind];
  failure: Failure | null;
}

export type QueueEntry<Kind extends QueueKind = QueueKind> = {
  [EachKind in Kind]: QueueEntryOf<EachKind>;
}[Kind];

export type NewQueueEntry<Kind extends QueueKind = QueueKind> = {
  [EachKind in Kind]: Pick<QueueEntryOf<EachKind>, 'kind' | 'sequenceKey' | 'payload'>;
}[Kind];

export function createEntryId(): string {
  return createUuid();
}

export function sortQueueEntries(entries: Records['queueEntries']): QueueEntry[] {
  return Object.values(entries).sort((left, right) => left.position - right.position);
}

export function addQueueEntry(
  records: Records,
  entry: NewQueueEntry & Pick<QueueEntry, 'id' | 'siteId'>,
): void {
  const lastPosition = sortQueueEntries(records.queueEntries).at(-1)?.position ?? 0;
  records.queueEntries[entry.id] = {
    ...entry,
    position: lastPosition + 1,
    status: 'queued',
    attemptCount: 0,
    createdAt: new Date().toISOString(),
    failure: null,
  };
}

/** Removes an entry that was rejected or never sent. Any other may have reached the server. */
export function removeQueueEntry({ queueEntries }: Records, id: string): void {
  const entry = queueEntries[id];
  if (entry && entry.attemptCount > 0 && entry.failure === null) {
    throw new AppError('already_sent', `Entry ${id} has attemptCount ${entry.attemptCount}`);
  }
  delete queueEntries[id];
}

/** Lists the first entry of each sequence that is not waiting for a review. */
export function listSendableEntries(entries: Records['queueEntries']): QueueEntry[] {
  const firstEntries = new Map<string, QueueEntry>();
  for (const entry of sortQueueEntries(entries)) {
    const isOpen = entry.status === 'queued' || entry.status === 'needsReview';
    if (isOpen && !firstEntries.has(entry.sequenceKey)) {
      firstEntries.set(entry.sequenceKey, entry);
    }
  }
  return [...firstEntries.values()].filter(entry => entry.status === 'queued');
}
