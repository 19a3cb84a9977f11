import type { Database } from '../platform/database';
import type { StorageUnit } from '../services/generated';
import { queryRecords } from './queryRecords';

/** `countedLevels` is a JSON object of unit id to a count that the saved catalog does not show yet. */
const LOW_UNITS = `
  FROM storage_units AS unit
  WHERE NOT is_deleted AND restock_target > CASE
    WHEN unit.id IN (SELECT key FROM json_each(?))
    THEN (SELECT value FROM json_each(?) WHERE key = unit.id)
    ELSE on_hand
  END`;

export function listLowUnits(database: Database, countedLevels: string): Promise<StorageUnit[]> {
  return queryRecords(database, `SELECT data ${LOW_UNITS}`, [countedLevels, countedLevels]);
}

export async function countLowUnits(database: Database, countedLevels: string): Promise<number> {
  const [row] = await database.query({
    sql: `SELECT count(*) AS unit_count ${LOW_UNITS}`,
    parameters: [countedLevels, countedLevels],
  });
  return Number(row?.unit_count);
}
