import { rm } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import type { DatabaseProvider } from '../../src/platform/database';
import { createDatabase } from './createMemoryDatabases';

/** Real SQLite files in `directory`. Opening one again reads it anew, as a restarted app does. */
export function createFileDatabases(directory: string): DatabaseProvider {
  const connections = new Map<string, Sqlite.Database>();
  return {
    async open(name) {
      connections.get(name)?.close();
      const connection = new Sqlite(path.join(directory, name));
      connections.set(name, connection);
      return createDatabase(connection);
    },
    async delete(name) {
      connections.get(name)?.close();
      await rm(path.join(directory, name));
    },
  };
}
