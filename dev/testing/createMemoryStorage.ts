import type { KeyValueStorage } from '../../src/platform/storage';

const MAXIMUM_KEY_COUNT = 999;
const MAXIMUM_VALUE_BYTE_COUNT = 2 * 1024 * 1024;

function requireValidKeyCount(keys: string[]) {
  if (keys.length > MAXIMUM_KEY_COUNT) {
    throw new Error(`A call takes at most ${MAXIMUM_KEY_COUNT} keys, got ${keys.length}`);
  }
}

function encodeValue(value: string): Buffer {
  const bytes = Buffer.from(value);
  if (bytes.length > MAXIMUM_VALUE_BYTE_COUNT) {
    throw new Error(`A value has at most ${MAXIMUM_VALUE_BYTE_COUNT} bytes, got ${bytes.length}`);
  }
  return bytes;
}

/**
 * Stores UTF-8 within the limits of AsyncStorage on Android. Also serves as `SecureStorage`, whose
 * methods are a subset.
 */
export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, Buffer>();
  const readValue = (key: string) => values.get(key)?.toString() ?? null;
  return {
    getItem: async key => readValue(key),
    async getMany(keys) {
      requireValidKeyCount(keys);
      return Object.fromEntries(keys.map(key => [key, readValue(key)]));
    },
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      values.set(key, encodeValue(value));
    },
    async setMany(entries) {
      requireValidKeyCount(Object.keys(entries));
      Object.entries(entries)
        .map(([key, value]) => [key, encodeValue(value)] as const)
        .forEach(([key, bytes]) => values.set(key, bytes));
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
