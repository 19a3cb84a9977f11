import type { Database } from '../platform/database';
import type { Product, Supplier } from '../services/generated';
import { queryRecords } from './queryRecords';
import { createMatchExpression, toSearchKey } from './searchText';

/** Only this many matches are sorted, so a common word costs no more than a rare one. */
const MAXIMUM_MATCH_COUNT = 1_000;

export interface ProductSearch {
  term: string;
  supplierId?: string;
  limit: number;
}

export interface ProductCodes {
  partNumbers: readonly string[];
  /** 14 digits. */
  gtin?: string;
}

/** Lists exact part numbers first, then part numbers that start with the term, then by name. */
export function searchProducts(
  database: Database,
  { term, supplierId, limit }: ProductSearch,
): Promise<Product[]> {
  const filter = supplierId ? 'NOT is_deleted AND supplier_id = ?' : 'NOT is_deleted';
  const filterParameters = supplierId ? [supplierId] : [];
  const expression = createMatchExpression(term, supplierId);
  if (expression === null) {
    return queryRecords(
      database,
      `SELECT data FROM products WHERE ${filter} ORDER BY name, row_id LIMIT ?`,
      [...filterParameters, limit],
    );
  }

  const key = toSearchKey(term);
  // CROSS JOIN makes SQLite start from the matches, and not from all of the supplier's products.
  return queryRecords(
    database,
    `SELECT data FROM (
      SELECT row_id FROM products WHERE part_key = ? OR sku_key = ?
      UNION
      SELECT * FROM (SELECT rowid FROM product_search WHERE product_search MATCH ? LIMIT ?)
    ) CROSS JOIN products USING (row_id)
    WHERE ${filter}
    ORDER BY (part_key = ? OR sku_key IS ?) DESC, instr(part_key, ?) = 1 DESC, name, row_id
    LIMIT ?`,
    [key, key, expression, MAXIMUM_MATCH_COUNT, ...filterParameters, key, key, key, limit],
  );
}

/** Includes removed products, which a cart may still hold. */
export function getProductsById(database: Database, ids: readonly string[]): Promise<Product[]> {
  return queryRecords(
    database,
    'SELECT data FROM products WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}

/** Ignores punctuation only if nothing matches with it: `1.5K` and `15K` can be different parts. */
export async function getProductsByCode(
  database: Database,
  { partNumbers, gtin }: ProductCodes,
): Promise<Product[]> {
  const keys = JSON.stringify(partNumbers.map(toSearchKey).filter(key => key !== ''));
  const products = await queryRecords<Product>(
    database,
    `SELECT data FROM products WHERE NOT is_deleted AND row_id IN (
      SELECT row_id FROM products WHERE gtin = ?
      UNION SELECT row_id FROM products WHERE part_key IN (SELECT value FROM json_each(?))
      UNION SELECT row_id FROM products WHERE sku_key IN (SELECT value FROM json_each(?))
    )`,
    [gtin ?? null, keys, keys],
  );
  const codes = new Set([gtin, ...partNumbers].map(code => code?.toLowerCase()));
  const exactMatches = products.filter(product =>
    [product.gtin, product.partNumber, product.supplierSku].some(
      code => code !== null && codes.has(code.toLowerCase()),
    ),
  );
  return exactMatches.length > 0 ? exactMatches : products;
}

export async function countProducts(database: Database): Promise<number> {
  const [row] = await database.query({
    sql: 'SELECT count(*) AS row_count FROM products WHERE NOT is_deleted',
  });
  return Number(row?.row_count);
}

/** Lists the suppliers that have a product on offer. */
export function listSuppliers(database: Database): Promise<Supplier[]> {
  return queryRecords(
    database,
    `SELECT json_object('id', id, 'name', name) AS data FROM suppliers
    WHERE EXISTS (SELECT 1 FROM products WHERE supplier_id = suppliers.id AND NOT is_deleted)
    ORDER BY name`,
  );
}
