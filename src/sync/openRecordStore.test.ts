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

  it('writes only the records that changed', async () => {
    const storage = createMemoryStorage();
    const store = await openTestRecordStore(storage);
    await store.update(setDrafts({ first: 1, second: 2 }));
    const setMany = jest.spyOn(storage, 'setMany');

    await store.update(setDrafts({ first: 1, second: 3 }));

    expect(setMany.mock.calls).toEqual([[{ 'records/v1/server/user/drafts/second': '3' }]]);
  });

  it('does not bring back a removed record if the app dies before its key is removed', async () => {
    const storage = createMemoryStorage();
    const store = await openTestRecordStore(storage);
    await store.update(setDrafts({ old: 1 }));
    jest.spyOn(storage, 'removeMany').mockRejectedValue(new Error('killed'));

    await store.update(setDrafts({ replacement: 2 }));

    expect((await openTestRecordStore(storage)).getRecords().drafts).toEqual({ replacement: 2 });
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

  it("does not load another account's records", async () => {
    const storage = createMemoryStorage();
    await (await openTestRecordStore(storage, 'server/user-10')).update(setDrafts({ note: 1 }));

    const store = await openTestRecordStore(storage, 'server/user-1');

    expect(store.getRecords().drafts).toEqual({});
  });

  it('loads stored records of format v1, and skips a damaged one', async () => {
    const storage = createMemoryStorage();
    await storage.setMany({
      'records/v1/server/user/drafts/site/receipt/1': '{"quantity":12}',
      'records/v1/server/user/drafts/site/receipt/2': '{"quant',
    });

    const store = await openTestRecordStore(storage);

    expect(store.getRecords().drafts).toEqual({ 'site/receipt/1': { quantity: 12 } });
  });
});
