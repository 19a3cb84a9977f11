import { compareNames } from '../domain/compareNames';
import { formatUnitArea } from '../domain/storageUnit';
import type { Database } from '../platform/database';
import type { StorageUnit } from '../services/generated';
import { queryRecords } from './queryRecords';
import type { ModuleLocation } from './storageUnitQueries';

export interface LowModule extends ModuleLocation {
  unitCount: number;
}

/** `countedLevels` is a JSON object of unit id to a count that the saved catalog does not show yet. */
const LOW_UNITS = `
  FROM storage_units AS unit
  WHERE NOT is_deleted AND restock_target > CASE
    WHEN unit.id IN (SELECT key FROM json_each(?))
    THEN (SELECT value FROM json_each(?) WHERE key = unit.id)
    ELSE on_hand
  END`;

/** Lists the modules that have units below target, sorted by name. */
export async function listLowModules(database: Database, countedLevels: string) {
  const rows = await database.query({
    sql: `SELECT building, module, count(*) AS unit_count ${LOW_UNITS} GROUP BY building, module`,
    parameters: [countedLevels, countedLevels],
  });
  return rows
    .map((row): LowModule => ({
      building: String(row.building),
      module: String(row.module),
      unitCount: Number(row.unit_count),
    }))
    .sort((left, right) => compareNames(formatUnitArea(left), formatUnitArea(right)));
}

export function listLowUnits(
  database: Database,
  countedLevels: string,
  modules: readonly ModuleLocation[],
): Promise<StorageUnit[]> {
  return queryRecords(
    database,
    `SELECT data ${LOW_UNITS}
    AND (building, module) IN (SELECT value ->> 'building', value ->> 'module' FROM json_each(?))`,
    [countedLevels, countedLevels, JSON.stringify(modules)],
  );
}

export async function countLowUnits(database: Database, countedLevels: string): Promise<number> {
  const [row] = await database.query({
    sql: `SELECT count(*) AS unit_count ${LOW_UNITS}`,
    parameters: [countedLevels, countedLevels],
  });
  return Number(row?.unit_count);
}
