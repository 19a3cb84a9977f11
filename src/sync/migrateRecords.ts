import type { Records } from './records';
import { putTombstone } from './serverCart';

/** Version 1.0.0 sharded tombstones by the first two characters of the unit's identifier. */
const PREFIX_SHARD_KEY = /^[^/]+\/[^/]{2}$/;

/** Brings the records that an earlier release stored to the current format. */
export function migrateRecords(records: Records): void {
  const outdatedKeys = Object.keys(records.cartTombstones).filter(key =>
    PREFIX_SHARD_KEY.test(key),
  );
  for (const shardKey of outdatedKeys) {
    const [siteId = ''] = shardKey.split('/');
    for (const [key, tombstone] of Object.entries(records.cartTombstones[shardKey] ?? {})) {
      const [productId = '', storageUnitId = ''] = key.split('/');
      putTombstone(records, siteId, { productId, storageUnitId }, tombstone);
    }
    delete records.cartTombstones[shardKey];
  }
}
