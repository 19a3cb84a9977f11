import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { CATALOG_MIGRATIONS, migrateDatabase } from '../database/migrations';
import type { Database, DatabaseProvider } from '../platform/database';
import { AppError } from '../services/AppError';

// A sync inserts keys all over the indexes. These settings keep it from waiting for the disk.
const CONNECTION_PRAGMAS = [
  // Applies to a new file only.
  'PRAGMA page_size = 16384',
  // 32 MiB. With the default of 2 MiB, each transaction writes the same index pages many times.
  'PRAGMA cache_size = -32768',
  // Otherwise each bulk statement copies the pages that it changes to a temporary file.
  'PRAGMA temp_store = MEMORY',
];

// Each SQLite binding has its own error type, but all of them pass on SQLite's message.
const CORRUPTION_MESSAGE = /malformed|not a database|corrupt/i;
const DISK_FULL_MESSAGE = /disk is full|SQLITE_FULL/i;

export interface CatalogDatabase {
  /** Runs `operation`. If the file is corrupt, replaces it and runs `operation` on the new one. */
  run<Result>(operation: (database: Database) => Promise<Result>): Promise<Result>;
}

interface CatalogDatabaseOptions {
  databases: DatabaseProvider;
  /** Identifies the server, the user and the site. */
  scope: string;
  /** Called when a corrupt file has been replaced by an empty one. */
  onReset(): void;
}

export function createCatalogDatabase(options: CatalogDatabaseOptions): CatalogDatabase {
  const { databases } = options;
  const name = `catalog-${bytesToHex(sha256(utf8ToBytes(options.scope))).slice(0, 32)}`;
  let connection: Promise<Database> | null = null;

  async function openDatabase(): Promise<Database> {
    const database = await databases.open(name);
    for (const sql of CONNECTION_PRAGMAS) {
      await database.query({ sql });
    }
    await migrateDatabase(database, CATALOG_MIGRATIONS);
    return database;
  }

  async function replaceDatabase(): Promise<Database> {
    await databases.delete(name);
    const database = await openDatabase();
    options.onReset();
    return database;
  }

  // A failed attempt is forgotten, so that the next operation opens the file again.
  function startConnection(open: () => Promise<Database>): Promise<Database> {
    connection = open().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  async function runWithRecovery<Result>(operation: (database: Database) => Promise<Result>) {
    const usedConnection = connection ?? startConnection(openDatabase);
    try {
      return await operation(await usedConnection);
    } catch (error) {
      // Of several concurrent operations, the first to fail replaces the file for all of them.
      if (connection !== null && connection !== usedConnection) {
        return operation(await connection);
      }
      if (CORRUPTION_MESSAGE.test(String(error))) {
        return operation(await startConnection(replaceDatabase));
      }
      throw error;
    }
  }

  return {
    run: operation =>
      runWithRecovery(operation).catch((error: unknown) => {
        const isFull = DISK_FULL_MESSAGE.test(String(error));
        throw isFull ? new AppError('storage_full', `${name}: ${String(error)}`) : error;
      }),
  };
}
