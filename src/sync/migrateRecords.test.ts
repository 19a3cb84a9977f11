import { createMemoryStorage } from '../../dev/testing/createMemoryStorage';
import { openTestRecordStore } from '../../dev/testing/openTestRecordStore';
import { getServerAllocation, mergeAllocations } from './serverCart';

const REFERENCE = { productId: 'product', storageUnitId: 'ab-12' };
const TOMBSTONE = {
  version: 4,
  orderId: 'order',
  orderNumber: 'DC-A-00007',
  updatedBy: 'user',
  updatedByName: 'Buyer',
  updatedAt: '2027-01-05T09:00:00Z',
};
const ALLOCATION = { ...REFERENCE, ...TOMBSTONE, quantity: 0 };

async function createReleasedStorage() {
  const storage = createMemoryStorage();
  await storage.setMany({
    'records/v1/server/user/cartTombstones/47/0': JSON.stringify({
      'site/ab': { 'product/ab-12': TOMBSTONE },
    }),
  });
  return storage;
}

describe('a tombstone that version 1.0.0 stored', () => {
  it('is read while the storage is full', async () => {
    const storage = await createReleasedStorage();
    jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('disk is full'));

    const store = await openTestRecordStore(storage);

    expect(getServerAllocation(store.getRecords(), 'site', REFERENCE)).toEqual(ALLOCATION);
  });

  it('survives an unrelated update and a restart', async () => {
    const storage = await createReleasedStorage();
    const store = await openTestRecordStore(storage);
    await store.update(({ drafts }) => (drafts.note = 'text'));

    const restartedStore = await openTestRecordStore(storage);

    expect(getServerAllocation(restartedStore.getRecords(), 'site', REFERENCE)).toEqual(ALLOCATION);
  });

  it('does not replace a later version after a restart', async () => {
    const storage = await createReleasedStorage();
    const store = await openTestRecordStore(storage);
    await store.update(records =>
      mergeAllocations(records, 'site', [{ ...ALLOCATION, version: 6 }]),
    );

    const restartedStore = await openTestRecordStore(storage);

    expect(getServerAllocation(restartedStore.getRecords(), 'site', REFERENCE).version).toBe(6);
  });
});
