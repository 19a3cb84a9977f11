import { openTestRecordStore } from '../../dev/testing/openTestRecordStore';
import { AppError } from '../services/AppError';
import { createOutboundQueue, type QueuePolicy, type QueueSender } from './createOutboundQueue';
import { addQueueEntry } from './queueEntry';

const REJECTION = new AppError('refused', 'Refused', { status: 409, details: {} });
const TIMEOUT = new AppError('timeout', 'No answer');

/** Queues a1, a2 and b1. The letter is the sequence; sending a1 throws `firstError`, if given. */
async function setUp(firstError?: AppError, policy: Partial<QueuePolicy> = {}) {
  const recordStore = await openTestRecordStore();
  await recordStore.update(records => {
    for (const id of ['a1', 'a2', 'b1']) {
      const payload = { changes: [] };
      addQueueEntry(records, {
        id,
        kind: 'cartUpdate',
        siteId: 's',
        sequenceKey: id.charAt(0),
        payload,
      });
    }
  });
  const sentIds: string[] = [];
  const sender: QueueSender = {
    canSend: () => true,
    getPolicy: () => ({ rejectedStatus: 'failed', changesStock: false, ...policy }),
    async send({ id }) {
      sentIds.push(id);
      if (id === 'a1' && firstError) {
        throw firstError;
      }
    },
  };
  const getEntries = () => recordStore.getRecords().queueEntries;
  return { queue: createOutboundQueue(recordStore), recordStore, sender, sentIds, getEntries };
}

describe('createOutboundQueue', () => {
  it('sends each entry once, in order, however many drains run', async () => {
    const { queue, sender, sentIds, getEntries } = await setUp();

    await Promise.all([queue.drain(sender), queue.drain(sender)]);

    expect(sentIds).toEqual(['a1', 'b1', 'a2']);
    expect(getEntries()).toEqual({});
  });

  it('saves the attempt before it sends', async () => {
    const { queue, sender, getEntries } = await setUp();
    const attemptCounts: unknown[] = [];

    await queue.drain({
      ...sender,
      async send({ id }) {
        attemptCounts.push(getEntries()[id]?.attemptCount);
      },
    });

    expect(attemptCounts).toEqual([1, 1, 1]);
  });

  it('does not send an entry that was withdrawn just before its attempt', async () => {
    const { queue, recordStore, sender, sentIds } = await setUp();

    const withdrawal = recordStore.update(({ queueEntries }) => delete queueEntries.a1);
    await Promise.all([queue.drain(sender), withdrawal]);

    expect(sentIds).not.toContain('a1');
  });

  it('delays only its own sequence when an entry gets no answer', async () => {
    const { queue, sender, sentIds } = await setUp(TIMEOUT);

    await queue.drain(sender);

    expect(sentIds).toEqual(['a1', 'b1']);
  });

  it('retries an unanswered entry only after its backoff has ended', async () => {
    const { queue, sender, getEntries } = await setUp(TIMEOUT);
    await queue.drain(sender);
    await queue.drain(sender);

    queue.endBackoff();
    await queue.drain(sender);

    expect(getEntries().a1).toMatchObject({ status: 'queued', attemptCount: 2 });
  });

  it('keeps a failed entry and continues its sequence', async () => {
    const { queue, sender, sentIds, getEntries } = await setUp(REJECTION);

    await queue.drain(sender);

    expect(getEntries().a1).toMatchObject({ status: 'failed', failure: { code: 'refused' } });
    expect(sentIds).toContain('a2');
  });

  it('holds the sequence of an entry that needs a review', async () => {
    const { queue, sender, sentIds } = await setUp(REJECTION, { rejectedStatus: 'needsReview' });

    await queue.drain(sender);
    queue.endBackoff();
    await queue.drain(sender);

    expect(sentIds).toEqual(['a1', 'b1']);
  });

  it('keeps an entry that changes stock as accepted', async () => {
    const { queue, sender, getEntries } = await setUp(undefined, { changesStock: true });

    await queue.drain(sender);

    expect(getEntries().a1?.status).toBe('accepted');
  });
});
