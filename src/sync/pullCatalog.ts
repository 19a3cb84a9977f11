import { z } from 'zod';
import { createPageStatements, getCatalogSyncState } from '../database/catalogPages';
import type { Database, SqlStatement } from '../platform/database';
import type { ApiClient } from '../services/createApiClient';
import type { CatalogPage } from '../services/generated';
import { zCatalogPage } from '../services/generated/zod.gen';

const ROWS_PER_ADDED_PAGE = 5_000;
/** Bounds the memory in use, and the time that a query waits behind a transaction. */
const MAXIMUM_BATCH_PAGE_COUNT = 4;

/** Validates a page three times as fast as the plain schema does. */
const PAGE_SCHEMA = z.compile(zCatalogPage);

interface CatalogPull {
  client: ApiClient;
  database: Database;
  siteId: string;
  /** `progress` is between 0 and 1. */
  onPageSaved(page: CatalogPage, progress: number): void;
}

/** Consecutive pages that are saved in one transaction. */
interface Batch {
  pages: CatalogPage[];
  statements: SqlStatement[];
  /** The cursor of the next batch, or null if this is the last one. */
  nextSince: string | null;
}

function countRows(page: CatalogPage): number {
  return page.products.length + page.storageUnits.length;
}

/** A commit rewrites most index pages, so batches grow with the indexes. */
function getBatchPageCount(downloadedRowCount: number): number {
  const addedPageCount = Math.floor(downloadedRowCount / ROWS_PER_ADDED_PAGE);
  return Math.min(1 + addedPageCount, MAXIMUM_BATCH_PAGE_COUNT);
}

/** Downloads and saves everything that changed since the database's cursor. */
export async function pullCatalog({ client, database, siteId, onPageSaved }: CatalogPull) {
  let totalRowCount = 0;
  let downloadedRowCount = 0;
  let savedRowCount = 0;

  async function fetchPage(since: string | null): Promise<CatalogPage> {
    const includeCount = downloadedRowCount === 0;
    const path = `/sites/${siteId}/catalog`;
    const params = { since, includeCount };
    const page = await client.request({ path, params, schema: PAGE_SCHEMA });
    downloadedRowCount += countRows(page);
    if (includeCount) {
      totalRowCount = downloadedRowCount + (page.remainingCount ?? 0);
    }
    return page;
  }

  async function downloadBatch(since: string | null): Promise<Batch> {
    const pageCount = getBatchPageCount(downloadedRowCount);
    const batch: Batch = { pages: [], statements: [], nextSince: since };
    do {
      const page = await fetchPage(batch.nextSince);
      batch.pages.push(page);
      // Built page by page, so that the JavaScript thread is never busy for a whole batch.
      batch.statements.push(...createPageStatements(page));
      batch.nextSince = page.hasMore ? page.nextSince : null;
    } while (batch.nextSince !== null && batch.pages.length < pageCount);
    return batch;
  }

  async function saveBatch({ pages, statements }: Batch) {
    await database.executeTransaction(statements);
    for (const page of pages) {
      savedRowCount += countRows(page);
      onPageSaved(page, savedRowCount < totalRowCount ? savedRowCount / totalRowCount : 1);
    }
  }

  const { nextSince } = await getCatalogSyncState(database);
  let batch = await downloadBatch(nextSince);
  while (batch.nextSince !== null) {
    // The next batch downloads while this one is written.
    const download = downloadBatch(batch.nextSince);
    const write = saveBatch(batch);
    await Promise.allSettled([download, write]);
    await write;
    batch = await download;
  }
  await saveBatch(batch);
}
