import type { Database } from '../platform/database';

/** The statements of each schema version. Append a version; never edit one that was released. */
export const CATALOG_MIGRATIONS: string[][] = [
  [
    // `data` is the API's record as JSON. The other columns exist to be searched or sorted.
    `CREATE TABLE products (
      row_id INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      supplier_id TEXT NOT NULL,
      name TEXT NOT NULL COLLATE NOCASE,
      part_key TEXT NOT NULL,
      sku_key TEXT,
      gtin TEXT,
      is_deleted INTEGER NOT NULL,
      data TEXT NOT NULL
    )`,
    'CREATE INDEX products_name ON products (name) WHERE NOT is_deleted',
    'CREATE INDEX products_supplier ON products (supplier_id, name) WHERE NOT is_deleted',
    'CREATE INDEX products_part_key ON products (part_key)',
    'CREATE INDEX products_sku_key ON products (sku_key) WHERE sku_key IS NOT NULL',
    'CREATE INDEX products_gtin ON products (gtin) WHERE gtin IS NOT NULL',
    `CREATE VIRTUAL TABLE product_search USING fts5 (
      words, supplier, tokenize = 'trigram', content = '', contentless_delete = 1
    )`,
    'CREATE TABLE suppliers (id TEXT PRIMARY KEY, name TEXT NOT NULL COLLATE NOCASE)',
    `CREATE TABLE storage_units (
      id TEXT PRIMARY KEY,
      product_id TEXT,
      building TEXT NOT NULL,
      module TEXT NOT NULL,
      barcode TEXT NOT NULL,
      on_hand INTEGER NOT NULL,
      restock_target INTEGER NOT NULL,
      is_deleted INTEGER NOT NULL,
      data TEXT NOT NULL
    )`,
    // The last columns let low stock be counted from the index alone.
    `CREATE INDEX storage_units_location
      ON storage_units (building, module, on_hand, restock_target, id, is_deleted)
      WHERE NOT is_deleted`,
    'CREATE INDEX storage_units_barcode ON storage_units (barcode COLLATE NOCASE)',
    'CREATE INDEX storage_units_product ON storage_units (product_id)',
    'CREATE TABLE sync_state (history_id TEXT, next_since TEXT, synced_at TEXT)',
    'INSERT INTO sync_state DEFAULT VALUES',
  ],
];

/** Applies each missing version in a transaction of its own. */
export async function migrateDatabase(database: Database, migrations: string[][]): Promise<void> {
  await database.executeTransaction([
    { sql: 'CREATE TABLE IF NOT EXISTS schema_versions (version INTEGER PRIMARY KEY)' },
  ]);
  const appliedVersions = await database.query({ sql: 'SELECT version FROM schema_versions' });
  for (const [index, statements] of migrations.entries()) {
    if (index >= appliedVersions.length) {
      await database.executeTransaction([
        ...statements.map(sql => ({ sql })),
        { sql: 'INSERT INTO schema_versions VALUES (?)', parameters: [index + 1] },
      ]);
    }
  }
}
