import { createMemoryStorage } from '../../dev/testing/createMemoryStorage';
import { openTestRecordStore } from '../../dev/testing/openTestRecordStore';
import { getCartItems } from './cartOverlay';
import type { Records } from './records';

const LONG_TEXT = 'x'.repeat(3_000_000);

const createDrafts = (count: number) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`draft/${index}`, index]));

async function saveDrafts(...versions: Records['drafts'][]) {
  const storage = createMemoryStorage();
  for (const drafts of versions) {
    const store = await openTestRecordStore(storage);
    await store.update(records => {
      records.drafts = drafts;
    });
  }
  return storage;
}

describe('a restart', () => {
  it.each([
    ['more records than one storage call takes', createDrafts(2_000)],
    ['a record larger than one storage value', { note: LONG_TEXT }],
    ['a large record of surrogate pairs', { note: '📦'.repeat(600_000) }],
  ])('restores %s', async (_name, drafts) => {
    const storage = await saveDrafts(drafts);

    const store = await openTestRecordStore(storage);

    expect(store.getRecords().drafts).toEqual(drafts);
  });

  it('restores a large record that has become small', async () => {
    const storage = await saveDrafts({ note: LONG_TEXT }, { note: 'short' });

    const store = await openTestRecordStore(storage);

    expect(store.getRecords().drafts).toEqual({ note: 'short' });
  });

  it('does not restore a removed record', async () => {
    const storage = await saveDrafts({ old: 1 }, { replacement: 2 });

    const store = await openTestRecordStore(storage);

    expect(store.getRecords().drafts).toEqual({ replacement: 2 });
  });

  it("does not restore another account's records", async () => {
    const storage = await saveDrafts({ note: 1 });

    const store = await openTestRecordStore(storage, 'server/other-user');

    expect(store.getRecords().drafts).toEqual({});
  });

  it('restores records of format v1, and skips a damaged bucket', async () => {
    const storage = createMemoryStorage();
    await storage.setMany({
      'records/v1/server/user/drafts/7/0': '{"site/receipt/1":{"quan',
      'records/v1/server/user/drafts/7/1': 'tity":12}}',
      'records/v1/server/user/drafts/8/0': '{"site/receipt/2":{"quan',
    });

    const store = await openTestRecordStore(storage);

    expect(store.getRecords().drafts).toEqual({ 'site/receipt/1': { quantity: 12 } });
  });

  it('restores an edit that version 1.0.0 stored without a refusal as a conflict', async () => {
    const storage = createMemoryStorage();
    await storage.setMany({
      'records/v1/server/user/cartConflicts/3/0':
        '{"site/p/u":{"productId":"p","storageUnitId":"u","quantity":6,"editedAt":"2027-01-04T10:00:00.000Z"}}',
    });

    const store = await openTestRecordStore(storage);

    expect([...getCartItems(store.getRecords(), 'site').values()]).toMatchObject([
      { productId: 'p', storageUnitId: 'u', quantity: 6, hasConflict: true, isRefused: false },
    ]);
  });
});

describe('a table that cannot be read', () => {
  async function createUnreadableStorage(tableName: keyof Records) {
    const storage = createMemoryStorage();
    const store = await openTestRecordStore(storage);
    await store.update(({ drafts, savedQueries }) => {
      drafts.note = 1;
      savedQueries.list = { data: [], savedAt: 0 };
    });
    const getMany = (keys: string[]) =>
      keys.some(key => key.includes(tableName))
        ? Promise.reject(new Error('disk I/O error'))
        : storage.getMany(keys);
    return { ...storage, getMany };
  }

  it('is skipped if it holds saved queries', async () => {
    const store = await openTestRecordStore(await createUnreadableStorage('savedQueries'));

    expect(store.getRecords().drafts).toEqual({ note: 1 });
  });

  it("fails the restore if it holds the user's work", async () => {
    const storage = await createUnreadableStorage('drafts');

    await expect(openTestRecordStore(storage)).rejects.toThrow('disk I/O error');
  });
});

it('writes only the bucket of a changed record', async () => {
  const storage = await saveDrafts(createDrafts(100));
  const store = await openTestRecordStore(storage);
  const setMany = jest.spyOn(storage, 'setMany');

  await store.update(({ drafts }) => (drafts['draft/0'] = 'changed'));

  expect(setMany.mock.calls.flatMap(([values]) => Object.values(values))).toEqual([
    expect.stringContaining('"draft/0":"changed"'),
  ]);
});
