import type { Database, SqlValue } from '../platform/database';

/** Runs a query that selects the JSON column `data`, and returns the parsed records. */
export async function queryRecords<Item>(
  database: Database,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Item[]> {
  const rows = await database.query({ sql, parameters });
  return rows.map(row => JSON.parse(String(row.data)));
}
