import { getCatalogSyncState, saveCatalogPage } from '../database/catalogPages';
import type { Database } from '../platform/database';
import type { ApiClient } from '../services/createApiClient';
import type { CatalogPage } from '../services/generated';
import { zCatalogPage } from '../services/generated/zod.gen';

interface CatalogPull {
  client: ApiClient;
  database: Database;
  siteId: string;
  /** `progress` is between 0 and 1. */
  onPageSaved(page: CatalogPage, progress: number): void;
}

function countRows(page: CatalogPage): number {
  return page.products.length + page.storageUnits.length;
}

/** Downloads and saves everything that changed since the database's cursor. */
export async function pullCatalog({ client, database, siteId, onPageSaved }: CatalogPull) {
  function fetchPage(since: string | null, includeCount: boolean) {
    const path = `/sites/${siteId}/catalog`;
    return client.request({ path, params: { since, includeCount }, schema: zCatalogPage });
  }

  const { nextSince } = await getCatalogSyncState(database);
  let page: CatalogPage | null = await fetchPage(nextSince, true);
  const totalRowCount = countRows(page) + (page.remainingCount ?? 0);
  let savedRowCount = 0;

  async function savePage(savedPage: CatalogPage) {
    await saveCatalogPage(database, savedPage);
    savedRowCount += countRows(savedPage);
    onPageSaved(savedPage, savedRowCount < totalRowCount ? savedRowCount / totalRowCount : 1);
  }

  while (page !== null) {
    // The next page downloads while this one is written.
    const download: Promise<CatalogPage> | null = page.hasMore
      ? fetchPage(page.nextSince, false)
      : null;
    const write = savePage(page);
    await Promise.allSettled([download, write]);
    await write;
    page = await download;
  }
}
