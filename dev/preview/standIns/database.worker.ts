import initializeSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import type { SqlStatement } from '../../../src/platform/database';
import { acquireLock } from '../acquireLock';

export type DatabaseCommand = { name: string } & (
  | { type: 'open' | 'delete' }
  | { type: 'query'; statement: SqlStatement }
  | { type: 'transaction'; statements: SqlStatement[] }
);

// A database needs one slot of the pool for itself, and more for its journal and temporary files.
const SPARE_FILE_COUNT = 4;

const databases = new Map<string, Database>();

async function openPool(): Promise<SAHPoolUtil> {
  // The pool locks its files, and after a reload the previous page's worker may still be exiting.
  const [sqlite] = await Promise.all([initializeSqlite(), acquireLock('database-files')]);
  return sqlite.installOpfsSAHPoolVfs({});
}

function getDatabase(name: string): Database {
  const database = databases.get(name);
  if (!database) {
    throw new Error(`Database ${name} is not open`);
  }
  return database;
}

function runStatement(database: Database, { sql, parameters }: SqlStatement): unknown[] {
  return database.selectObjects(sql, parameters?.length ? parameters : undefined);
}

async function runCommand(pool: SAHPoolUtil, command: DatabaseCommand): Promise<unknown[]> {
  const path = `/${command.name}`;
  switch (command.type) {
    case 'open':
      await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILE_COUNT);
      databases.set(command.name, databases.get(command.name) ?? new pool.OpfsSAHPoolDb(path));
      return [];
    case 'delete':
      databases.get(command.name)?.close();
      databases.delete(command.name);
      pool.unlink(path);
      return [];
    case 'query':
      return runStatement(getDatabase(command.name), command.statement);
    case 'transaction':
      getDatabase(command.name).transaction(database =>
        command.statements.forEach(statement => runStatement(database, statement)),
      );
      return [];
  }
}

const poolPromise = openPool();

self.onmessage = async ({ data, ports: [replyPort] }: MessageEvent<DatabaseCommand>) => {
  try {
    replyPort?.postMessage(await runCommand(await poolPromise, data));
  } catch (error) {
    replyPort?.postMessage(new Error(String(error)));
  }
};
