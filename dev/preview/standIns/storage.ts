import type { KeyValueStorage } from '../../../src/platform/storage';

export const STORAGE_PREFIX = 'storage:';
export const SECURE_STORAGE_PREFIX = 'secure-storage:';

function writeAllOrNone(entries: (readonly [string, string])[]): void {
  const previousEntries = entries.map(([key]) => [key, localStorage.getItem(key)] as const);
  try {
    entries.forEach(([key, value]) => localStorage.setItem(key, value));
  } catch (error) {
    previousEntries.forEach(([key]) => localStorage.removeItem(key));
    previousEntries.forEach(([key, value]) => value !== null && localStorage.setItem(key, value));
    throw error;
  }
}

/** Keeps its items in localStorage, under keys that start with `prefix`. */
export function createStorage(prefix: string): KeyValueStorage {
  const readItem = (key: string) => localStorage.getItem(prefix + key);
  return {
    getItem: async key => readItem(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, readItem(key)])),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    setMany: async entries =>
      writeAllOrNone(Object.entries(entries).map(([key, value]) => [prefix + key, value])),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}
