import { compareNames } from '../domain/compareNames';
import { formatUnitLocation } from '../domain/storageUnit';
import type { Database, SqlValue } from '../platform/database';
import type { StorageUnit } from '../services/generated';
import { queryRecords } from './queryRecords';

export type ModuleLocation = Pick<StorageUnit, 'building' | 'module'>;

async function listUnits(database: Database, condition: string, parameters: SqlValue[]) {
  const sql = `SELECT data FROM storage_units WHERE NOT is_deleted AND ${condition}`;
  const units = await queryRecords<StorageUnit>(database, sql, parameters);
  return units.sort((left, right) =>
    compareNames(formatUnitLocation(left), formatUnitLocation(right)),
  );
}

/** Includes removed units, which a cart may still hold. */
export function getStorageUnitsById(
  database: Database,
  ids: readonly string[],
): Promise<StorageUnit[]> {
  return queryRecords(
    database,
    'SELECT data FROM storage_units WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}

/** Prefers an exact match, and otherwise ignores case, because a code may have been typed. */
export async function getStorageUnitByBarcode(
  database: Database,
  barcodes: readonly string[],
): Promise<StorageUnit | null> {
  const units = await listUnits(
    database,
    'barcode COLLATE NOCASE IN (SELECT value FROM json_each(?))',
    [JSON.stringify(barcodes)],
  );
  return units.find(unit => barcodes.includes(unit.barcode)) ?? units[0] ?? null;
}

export async function listBuildings(database: Database): Promise<string[]> {
  const rows = await database.query({
    sql: 'SELECT DISTINCT building FROM storage_units WHERE NOT is_deleted',
  });
  return rows.map(row => String(row.building)).sort(compareNames);
}

export async function listModules(database: Database, building: string): Promise<string[]> {
  const rows = await database.query({
    sql: 'SELECT DISTINCT module FROM storage_units WHERE NOT is_deleted AND building = ?',
    parameters: [building],
  });
  return rows.map(row => String(row.module)).sort(compareNames);
}

export function listModuleUnits(database: Database, location: ModuleLocation) {
  return listUnits(database, 'building = ? AND module = ?', [location.building, location.module]);
}

/** `assignments` has the product ids, by unit, that were chosen on this device and are not synced. */
export async function listProductUnits(
  database: Database,
  productId: string,
  assignments: Record<string, string>,
): Promise<StorageUnit[]> {
  const units = await listUnits(
    database,
    '(product_id = ? OR id IN (SELECT key FROM json_each(?)))',
    [productId, JSON.stringify(assignments)],
  );
  return units.filter(unit => (assignments[unit.id] ?? unit.productId) === productId);
}
