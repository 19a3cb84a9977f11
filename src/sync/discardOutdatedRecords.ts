import type { Site } from '../services/generated';
import type { Records } from './records';

function deleteSiteValues(table: Record<string, unknown>, siteId: string) {
  Object.keys(table)
    .filter(key => key.startsWith(`${siteId}/`))
    .forEach(key => delete table[key]);
}

/**
 * After the server is restored from a backup, the device's copies have versions that the server has
 * not reached, and would hide its data for good. The user's own work stays.
 */
export function discardOutdatedRecords(records: Records, { id, historyId }: Site): void {
  if ((records.historyIds[id] ?? historyId) !== historyId) {
    deleteSiteValues(records.cartAllocations, id);
    deleteSiteValues(records.cartTombstones, id);
    delete records.cartRevisions[id];
    records.savedQueries = {};
  }
  records.historyIds[id] = historyId;
}
