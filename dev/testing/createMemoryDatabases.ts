import Sqlite from 'better-sqlite3';
import type { Database, DatabaseProvider, SqlRow, SqlStatement } from '../../src/platform/database';

function runStatement(connection: Sqlite.Database, { sql, parameters = [] }: SqlStatement) {
  const statement = connection.prepare<unknown[], SqlRow>(sql);
  if (statement.reader) {
    return statement.all(parameters);
  }
  statement.run(parameters);
  return [];
}

export function createDatabase(connection: Sqlite.Database): Database {
  const runTransaction = connection.transaction((statements: SqlStatement[]) => {
    statements.forEach(statement => runStatement(connection, statement));
  });
  return {
    query: async statement => runStatement(connection, statement),
    executeTransaction: async statements => runTransaction(statements),
  };
}

/** Real SQLite. A database keeps its rows when it is opened again, as a file would. */
export function createMemoryDatabases(): DatabaseProvider {
  const connections = new Map<string, Sqlite.Database>();
  return {
    async open(name) {
      const connection = connections.get(name) ?? new Sqlite(':memory:');
      connections.set(name, connection);
      return createDatabase(connection);
    },
    async delete(name) {
      connections.get(name)?.close();
      connections.delete(name);
    },
  };
}
