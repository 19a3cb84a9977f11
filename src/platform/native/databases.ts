import { open, type DB, type SQLBatchTuple } from '@op-engineering/op-sqlite';
import type { DatabaseProvider, SqlRow } from '../database';

/** Relative to op-sqlite's default directory. AppDelegate.swift excludes it from iOS backups. */
const DATABASE_DIRECTORY = 'catalogs';

const connections = new Map<string, DB>();

function getConnection(name: string): DB {
  const connection = connections.get(name) ?? open({ name, location: DATABASE_DIRECTORY });
  connections.set(name, connection);
  return connection;
}

export const databases: DatabaseProvider = {
  async open(name) {
    const connection = getConnection(name);
    return {
      async query({ sql, parameters }) {
        const { rows } = await connection.execute(sql, parameters);
        // op-sqlite's row type also allows blobs, which no query selects.
        return rows as SqlRow[];
      },
      async executeTransaction(statements) {
        // executeBatch runs in one transaction, and rejects an empty list.
        if (statements.length > 0) {
          await connection.executeBatch(
            statements.map(({ sql, parameters = [] }): SQLBatchTuple => [sql, parameters]),
          );
        }
      },
    };
  },

  async delete(name) {
    const connection = getConnection(name);
    connections.delete(name);
    connection.delete();
  },
};
