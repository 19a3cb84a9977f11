import type { Database } from '../platform/database';

/** Empties a catalog that was saved from another history of the server, with its cursor. */
export async function discardOutdatedCatalog(database: Database, historyId: string): Promise<void> {
  const [row] = await database.query({ sql: 'SELECT history_id FROM sync_state' });
  if (row?.history_id === historyId) {
    return;
  }
  await database.executeTransaction([
    { sql: "INSERT INTO product_search (product_search) VALUES ('delete-all')" },
    { sql: 'DELETE FROM products' },
    { sql: 'DELETE FROM suppliers' },
    { sql: 'DELETE FROM storage_units' },
    {
      sql: 'UPDATE sync_state SET history_id = ?, next_since = NULL, synced_at = NULL',
      parameters: [historyId],
    },
  ]);
}
