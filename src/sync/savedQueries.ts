import type { Records } from './records';

export const MAXIMUM_SAVED_QUERY_COUNT = 200;

interface NamedEndpoint {
  name: string;
}

export function getSavedQueryKey(endpoint: NamedEndpoint, arg: unknown): string {
  return `${endpoint.name}/${JSON.stringify(arg) ?? ''}`;
}

/** Saves a query's result, and evicts the least recently saved ones beyond the limit. */
export function putSavedQuery(
  records: Records,
  endpoint: NamedEndpoint,
  arg: unknown,
  data: unknown,
): void {
  const key = getSavedQueryKey(endpoint, arg);
  delete records.savedQueries[key];
  const evictedEntries = Object.entries(records.savedQueries)
    .sort(([, left], [, right]) => right.savedAt - left.savedAt)
    .slice(MAXIMUM_SAVED_QUERY_COUNT - 1);
  for (const [evictedKey] of evictedEntries) {
    delete records.savedQueries[evictedKey];
  }
  records.savedQueries[key] = { data, savedAt: Date.now() };
}
