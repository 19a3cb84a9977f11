import { createNextState, freeze } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../platform/storage';
import { AppError } from '../services/AppError';
import { createRecordStorage } from './createRecordStorage';
import { migrateRecords } from './migrateRecords';
import type { Records } from './records';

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

export async function openRecordStore(options: RecordStoreOptions): Promise<RecordStore> {
  const storage = createRecordStorage(options.storage, options.scope);
  let storedRecords = freeze(await storage.load(), true);
  // The migration is saved with the first update, so a full disk does not prevent the launch.
  let records = createNextState(storedRecords, migrateRecords);
  let lastUpdate: Promise<unknown> = Promise.resolve();

  async function saveRecords(next: Records) {
    try {
      await storage.save(storedRecords, next);
    } catch (error) {
      options.onWriteFailure();
      throw new AppError('storage_full', `Saving ${options.scope} failed: ${String(error)}`);
    }
    storedRecords = next;
    records = next;
    options.onChange(records);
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
