export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** A SQLite connection with FTS5. */
export interface Database {
  query(statement: SqlStatement): Promise<SqlRow[]>;
  /** Runs the statements in one transaction, and rolls all of them back if one fails. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
}

export interface DatabaseProvider {
  open(name: string): Promise<Database>;
  /** Closes the database if it is open and deletes its file. */
  delete(name: string): Promise<void>;
}
