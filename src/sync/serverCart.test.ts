import { createEmptyRecords } from './records';
import { getServerAllocation, mergeAllocations } from './serverCart';

it('spreads the tombstones of units with consecutive identifiers over shards', () => {
  const records = createEmptyRecords();
  const tombstones = ['00000001', '00000002', '00000003'].map(rowNumber => {
    const storageUnitId = `c7037429-5189-4f17-9227-7ae2${rowNumber}`;
    const reference = { productId: 'product', storageUnitId };
    return { ...getServerAllocation(records, 'site', reference), version: 1 };
  });

  mergeAllocations(records, 'site', tombstones);

  expect(Object.keys(records.cartTombstones)).toHaveLength(3);
});
