import type { Database, SqlStatement } from '../platform/database';
import type { CatalogPage, Product } from '../services/generated';
import { getIndexedWords, getSupplierToken, toSearchKey } from './searchText';

// Each statement takes a whole page as one JSON array, which is about twice as fast as one
// statement per row. Objects are read with jsonb_each, because json_each converts `value` to text on
// every access. SQLite needs "WHERE true" to parse ON CONFLICT after a SELECT.

const UNINDEX_PRODUCTS = `
  DELETE FROM product_search WHERE rowid IN (
    SELECT row_id FROM products WHERE id IN (SELECT value FROM json_each(?))
  )`;

const UPSERT_PRODUCTS = `
  INSERT INTO products (id, supplier_id, name, part_key, sku_key, gtin, is_deleted, data)
  SELECT value ->> '$.product.id', value ->> '$.product.supplierId', value ->> '$.product.name',
    value ->> 'partKey', value ->> 'skuKey', value ->> '$.product.gtin',
    value ->> '$.product.deleted', value -> 'product'
  FROM jsonb_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET supplier_id = excluded.supplier_id, name = excluded.name,
    part_key = excluded.part_key, sku_key = excluded.sku_key, gtin = excluded.gtin,
    is_deleted = excluded.is_deleted, data = excluded.data`;

const INDEX_PRODUCTS = `
  INSERT INTO product_search (rowid, words, supplier)
  SELECT row_id, value ->> 'words', value ->> 'supplier'
  FROM jsonb_each(?) CROSS JOIN products ON products.id = value ->> 'id'`;

const UPSERT_SUPPLIERS = `
  INSERT OR REPLACE INTO suppliers (id, name)
  SELECT value ->> 'id', value ->> 'name' FROM jsonb_each(?)`;

const UPSERT_STORAGE_UNITS = `
  INSERT OR REPLACE INTO storage_units
    (id, product_id, building, module, barcode, on_hand, restock_target, is_deleted, data)
  SELECT value ->> 'id', value ->> 'productId', value ->> 'building', value ->> 'module',
    value ->> 'barcode', value ->> 'onHand', value ->> 'restockTarget', value ->> 'deleted',
    json(value)
  FROM jsonb_each(?)`;

const UPDATE_SYNC_STATE =
  'UPDATE sync_state SET next_since = ?, synced_at = coalesce(?, synced_at)';

export interface CatalogSyncState {
  nextSince: string | null;
  /** When the last page of a sync was saved, by the device's clock. */
  syncedAt: string | null;
}

function createBulkStatements(sql: string, rows: unknown[]): SqlStatement[] {
  return rows.length === 0 ? [] : [{ sql, parameters: [JSON.stringify(rows)] }];
}

function createProductStatements(products: Product[]): SqlStatement[] {
  const ids = products.map(product => product.id);
  const productRows = products.map(product => ({
    partKey: toSearchKey(product.partNumber),
    skuKey: product.supplierSku && toSearchKey(product.supplierSku),
    product,
  }));
  const searchRows = products
    .filter(product => !product.deleted)
    .map(product => ({
      id: product.id,
      words: getIndexedWords(product),
      supplier: getSupplierToken(product.supplierId),
    }));
  return [
    ...createBulkStatements(UNINDEX_PRODUCTS, ids),
    ...createBulkStatements(UPSERT_PRODUCTS, productRows),
    ...createBulkStatements(INDEX_PRODUCTS, searchRows),
  ];
}

/** Run the statements in one transaction, so that the cursor is saved together with its rows. */
export function createPageStatements(page: CatalogPage): SqlStatement[] {
  const syncedAt = page.hasMore ? null : new Date().toISOString();
  return [
    ...createProductStatements(page.products),
    ...createBulkStatements(UPSERT_SUPPLIERS, page.suppliers),
    ...createBulkStatements(UPSERT_STORAGE_UNITS, page.storageUnits),
    { sql: UPDATE_SYNC_STATE, parameters: [page.nextSince, syncedAt] },
  ];
}

export async function getCatalogSyncState(database: Database): Promise<CatalogSyncState> {
  const [row] = await database.query({ sql: 'SELECT next_since, synced_at FROM sync_state' });
  return {
    nextSince: row?.next_since?.toString() ?? null,
    syncedAt: row?.synced_at?.toString() ?? null,
  };
}
