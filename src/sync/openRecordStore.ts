import { createNextState, freeze } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../platform/storage';
import { AppError } from '../services/AppError';
import { parseJson } from '../services/parseResponse';
import { createEmptyRecords, type Records } from './records';

// Storage can set several keys atomically but cannot remove any in the same step. A removed record
// is therefore overwritten with this value first.
const REMOVED_VALUE = '';
const TABLE_NAMES = Object.keys(createEmptyRecords()) as (keyof Records)[];

export interface RecordStore {
  getRecords(): Records;
  /**
   * Applies `update` after all earlier updates, and resolves once it is on disk. Its changes become
   * visible only then, and all together. If the write fails, it rejects with `storage_full`.
   */
  update<Result>(update: (records: Records) => Result): Promise<Result>;
}

interface RecordStoreOptions {
  storage: KeyValueStorage;
  /** Identifies the server and the user. */
  scope: string;
  onChange(records: Records): void;
  onWriteFailure(): void;
}

/** Each record has a key of its own, `<prefix><table>/<id>`, so a write is as small as its change. */
async function loadRecords(storage: KeyValueStorage, prefix: string): Promise<Records> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  const values = await storage.getMany(keys);
  const records = createEmptyRecords();
  for (const tableName of TABLE_NAMES) {
    const table: Record<string, unknown> = records[tableName];
    const tablePrefix = `${prefix}${tableName}/`;
    for (const key of keys.filter(candidate => candidate.startsWith(tablePrefix))) {
      const record = parseJson(values[key] ?? REMOVED_VALUE);
      if (record !== undefined) {
        table[key.slice(tablePrefix.length)] = record;
      }
    }
  }
  return freeze(records, true);
}

function getChangedValues(previous: Records, next: Records, prefix: string) {
  const values: Record<string, string> = {};
  for (const tableName of TABLE_NAMES.filter(name => previous[name] !== next[name])) {
    for (const id of Object.keys({ ...previous[tableName], ...next[tableName] })) {
      const record = next[tableName][id];
      if (record !== previous[tableName][id]) {
        values[`${prefix}${tableName}/${id}`] = JSON.stringify(record) ?? REMOVED_VALUE;
      }
    }
  }
  return values;
}

export async function openRecordStore(options: RecordStoreOptions): Promise<RecordStore> {
  const { storage } = options;
  const prefix = `records/v1/${options.scope}/`;
  let records = await loadRecords(storage, prefix);
  let lastUpdate: Promise<unknown> = Promise.resolve();

  async function saveRecords(next: Records) {
    const values = getChangedValues(records, next, prefix);
    try {
      await storage.setMany(values);
    } catch (error) {
      options.onWriteFailure();
      throw new AppError('storage_full', `Writing to ${prefix} failed: ${String(error)}`);
    }
    records = next;
    options.onChange(records);

    const removedKeys = Object.keys(values).filter(key => values[key] === REMOVED_VALUE);
    if (removedKeys.length > 0) {
      // If this fails, the keys stay behind and are skipped when loading.
      await Promise.allSettled([storage.removeMany(removedKeys)]);
    }
  }

  async function applyUpdate<Result>(update: (records: Records) => Result): Promise<Result> {
    // Immer calls the recipe synchronously, so the result is assigned before it is read.
    let result!: Result;
    const next = createNextState(records, (draft: Records) => {
      result = update(draft);
    });
    if (next !== records) {
      await saveRecords(next);
    }
    return result;
  }

  return {
    getRecords: () => records,
    update(update) {
      const result = lastUpdate.then(() => applyUpdate(update));
      lastUpdate = Promise.allSettled([result]);
      return result;
    },
  };
}
