import { createMemoryStorage } from '../../dev/testing/createMemoryStorage';
import { openTestRecordStore } from '../../dev/testing/openTestRecordStore';
import type { Records } from './records';

const setDrafts = (drafts: Records['drafts']) => (records: Records) => {
  records.drafts = drafts;
};

describe('openRecordStore', () => {
  it('shows a change only once it is on disk', async () => {
    const storage = createMemoryStorage();
    const store = await openTestRecordStore(storage);
    let draftsDuringWrite;
    jest.spyOn(storage, 'setMany').mockImplementation(async () => {
      draftsDuringWrite = store.getRecords().drafts;
    });

    await store.update(setDrafts({ note: 'text' }));

    expect([draftsDuringWrite, store.getRecords().drafts]).toEqual([{}, { note: 'text' }]);
  });

  it('applies concurrent updates one after the other', async () => {
    const store = await openTestRecordStore();
    const increment = ({ cartRevisions }: Records) => {
      cartRevisions.site = (cartRevisions.site ?? 0) + 1;
    };

    await Promise.all([increment, increment, increment].map(store.update));

    expect(store.getRecords().cartRevisions.site).toBe(3);
  });

  it('discards an update that throws, and accepts the next', async () => {
    const store = await openTestRecordStore();
    const failedUpdate = store.update(({ drafts }) => {
      drafts.partial = 1;
      throw new Error('refused');
    });
    await expect(failedUpdate).rejects.toThrow('refused');

    await store.update(({ drafts }) => (drafts.complete = 2));

    expect(store.getRecords().drafts).toEqual({ complete: 2 });
  });
});
