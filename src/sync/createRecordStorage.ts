import type { KeyValueStorage } from '../platform/storage';
import { parseJson } from '../services/parseResponse';
import { createEmptyRecords, type Records } from './records';

// Storage limits the keys of one call, and an update has to be one call to be atomic. Each table is
// therefore hashed into a fixed number of buckets. Changing the count or the hash changes the format.
const BUCKET_COUNT = 64;
/** A UTF-16 code unit takes at most 3 bytes, which keeps a part within storage's limit on a value. */
const PART_LENGTH = 500_000;
const TABLE_NAMES = Object.keys(createEmptyRecords()) as (keyof Records)[];

type Table = Record<string, unknown>;

interface RecordStorage {
  load(): Promise<Records>;
  /** Writes the buckets in which `next` differs from `previous`, all or none. */
  save(previous: Records, next: Records): Promise<void>;
}

function getBucketIndex(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  }
  return hash % BUCKET_COUNT;
}

function getChangedBuckets(previous: Table, next: Table): Map<number, Table> {
  const changedIds = Object.keys({ ...previous, ...next }).filter(id => previous[id] !== next[id]);
  const buckets = new Map(changedIds.map((id): [number, Table] => [getBucketIndex(id), {}]));
  for (const [id, record] of Object.entries(next)) {
    const bucket = buckets.get(getBucketIndex(id));
    if (bucket) {
      bucket[id] = record;
    }
  }
  return buckets;
}

/** Never splits a surrogate pair, whose halves cannot be stored as UTF-8. */
function splitIntoParts(text: string): string[] {
  const parts = [];
  for (let start = 0; start < text.length;) {
    const isInsidePair = (text.codePointAt(start + PART_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + PART_LENGTH + (isInsidePair ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** Stores each bucket's JSON under `records/v1/<scope>/<table>/<bucket index>/<part index>`. */
export function createRecordStorage(storage: KeyValueStorage, scope: string): RecordStorage {
  const getBucketKey = (tableName: string, index: number) =>
    `records/v1/${scope}/${tableName}/${index}`;
  let storedKeys = new Set<string>();

  function listPartKeys(bucketKey: string): string[] {
    const keys = [];
    while (storedKeys.has(`${bucketKey}/${keys.length}`)) {
      keys.push(`${bucketKey}/${keys.length}`);
    }
    return keys;
  }

  async function loadTable(tableName: string): Promise<Table> {
    const keysByBucket = Array.from({ length: BUCKET_COUNT }, (_, index) =>
      listPartKeys(getBucketKey(tableName, index)),
    );
    const parts = await storage.getMany(keysByBucket.flat());
    const buckets = keysByBucket.map(keys => parseJson(keys.map(key => parts[key]).join('')));
    return Object.assign({}, ...buckets);
  }

  /** Storage cannot remove a key in an atomic write, so parts that are left over are emptied. */
  function serializeBucket(bucketKey: string, bucket: Table): [key: string, part: string][] {
    const parts = splitIntoParts(JSON.stringify(bucket));
    const length = Math.max(parts.length, listPartKeys(bucketKey).length);
    return Array.from({ length }, (_, index) => [`${bucketKey}/${index}`, parts[index] ?? '']);
  }

  return {
    async load() {
      storedKeys = new Set(await storage.getAllKeys());
      const tables = TABLE_NAMES.map(async name => {
        const table = loadTable(name);
        // Saved queries can be fetched again, so they never keep the user's work from loading.
        return [name, await (name === 'savedQueries' ? table.catch(() => ({})) : table)];
      });
      return Object.fromEntries(await Promise.all(tables));
    },

    async save(previous, next) {
      const entries = TABLE_NAMES.filter(name => previous[name] !== next[name]).flatMap(name =>
        [...getChangedBuckets(previous[name], next[name])].flatMap(([index, bucket]) =>
          serializeBucket(getBucketKey(name, index), bucket),
        ),
      );
      await storage.setMany(Object.fromEntries(entries));
      entries.forEach(([key]) => storedKeys.add(key));
    },
  };
}
