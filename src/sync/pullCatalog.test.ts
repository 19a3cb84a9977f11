import { createCatalog, createCatalogPage } from '../../dev/testing/createCatalog';
import { createTestClient } from '../../dev/testing/createTestClient';
import { createProduct, SITE_ID } from '../../dev/testing/factories';
import { createErrorResponse, TestServer } from '../../dev/testing/TestServer';
import { getCatalogSyncState } from '../database/catalogPages';
import { countProducts } from '../database/productQueries';
import { pullCatalog } from './pullCatalog';

const PAGE_COUNT = 4;

/** After one such page, a transaction holds two pages. */
const LARGE_PAGE_SIZE = 5_000;

/** Serves four pages, of one product after the first. A page's cursor is its number. */
async function setUp({ failingPageNumber = 0, firstPageSize = 1 } = {}) {
  const server = new TestServer();
  const failingPageNumbers = new Set([failingPageNumber]);
  server.setHandler('getCatalogPage', ({ query }) => {
    const pageNumber = Number(query.get('since')) + 1;
    if (failingPageNumbers.delete(pageNumber)) {
      return createErrorResponse(503, 'database_unavailable');
    }
    const length = pageNumber === 1 ? firstPageSize : 1;
    return createCatalogPage({
      products: pageNumber <= PAGE_COUNT ? Array.from({ length }, () => createProduct()) : [],
      nextSince: String(Math.min(pageNumber, PAGE_COUNT)),
      hasMore: pageNumber < PAGE_COUNT,
      remainingCount: Math.max(0, PAGE_COUNT - pageNumber),
    });
  });
  const { client } = createTestClient(server);
  const database = await createCatalog();
  const onPageSaved = jest.fn();
  const pull = () => pullCatalog({ client, database, siteId: SITE_ID, onPageSaved });
  return { server, database, onPageSaved, pull };
}

describe('pullCatalog', () => {
  it('reports progress after each page', async () => {
    const { onPageSaved, pull } = await setUp();

    await pull();

    expect(onPageSaved.mock.calls.map(([, progress]) => progress)).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('keeps the pages before a failure, without marking the catalog as synced', async () => {
    const { database, pull } = await setUp({ failingPageNumber: 3 });

    await expect(pull()).rejects.toMatchObject({ status: 503 });

    expect(await getCatalogSyncState(database)).toEqual({ nextSince: '2', syncedAt: null });
  });

  it('resumes after the last saved page', async () => {
    const { database, pull } = await setUp({ failingPageNumber: 3 });
    await Promise.allSettled([pull()]);

    await pull();

    expect(await countProducts(database)).toBe(PAGE_COUNT);
  });

  it('saves several pages in one transaction once the catalog is large', async () => {
    const { database, pull } = await setUp({ firstPageSize: LARGE_PAGE_SIZE });
    const executeTransaction = jest.spyOn(database, 'executeTransaction');

    await pull();

    expect(executeTransaction).toHaveBeenCalledTimes(PAGE_COUNT - 1);
  });

  it('loses no row when a download fails in the middle of a batch', async () => {
    const { database, pull } = await setUp({
      firstPageSize: LARGE_PAGE_SIZE,
      failingPageNumber: 3,
    });
    await expect(pull()).rejects.toMatchObject({ status: 503 });

    await pull();

    expect(await countProducts(database)).toBe(LARGE_PAGE_SIZE + PAGE_COUNT - 1);
  });

  it('makes one request when nothing has changed', async () => {
    const { server, pull } = await setUp();
    await pull();

    await pull();

    expect(server.getRequests('getCatalogPage')).toHaveLength(PAGE_COUNT + 1);
  });
});
