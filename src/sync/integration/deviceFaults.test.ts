import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { millisecondsInDay } from 'date-fns/constants';
import { createFileDatabases } from '../../../dev/testing/createFileDatabases';
import { shiftClock } from '../../../dev/testing/shiftClock';
import { setUpBackend } from '../../../dev/testing/sync/setUpBackend';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { countProducts } from '../../database/productQueries';
import { readCatalog } from '../../features/catalog/readCatalog';
import { syncCatalog } from '../../features/catalog/syncCatalog';
import { selectCatalogStatus } from '../../features/catalog/useCatalogStatus';
import {
  selectClockOffset,
  selectIsClockWrong,
} from '../../features/connectivity/connectivitySlice';
import { retryQueue } from '../../features/queue/drainQueue';
import { selectIsStorageFull } from '../../features/records/recordsSlice';
import type { Services } from '../../platform/services';
import { getErrorMessage } from '../../services/errorMessages';

const { createSite, openDevice } = setUpBackend();

async function openCart(overrides?: Partial<Services>) {
  const site = await createSite();
  const allocation = site.getAllocation(1, 1);
  const buyer = await openDevice(site.buyer, overrides);
  await buyer.setQuantity(allocation, 5);
  return { site, allocation, buyer };
}

describe('when the storage is full', () => {
  it('refuses an edit with a clear message and keeps the earlier quantity', async () => {
    const { allocation, buyer } = await openCart();
    buyer.hardware.isStorageFull = true;

    const message = await buyer.setQuantity(allocation, 6).catch(getErrorMessage);

    expect(message).toMatch(/storage is full/);
    expect(selectIsStorageFull(buyer.state)).toBe(true);
    expect(buyer.getQuantity(allocation)).toBe(5);
  });

  it('refuses an order and keeps its lines in the cart', async () => {
    const { allocation, buyer } = await openCart();
    buyer.hardware.isStorageFull = true;

    await expect(buyer.submitCart()).rejects.toMatchObject({ code: 'storage_full' });

    expect(buyer.localOrders).toEqual([]);
    expect(buyer.getQuantity(allocation)).toBe(5);
  });

  it('places an order once if its answer could not be saved', async () => {
    const { site, buyer } = await openCart();
    await buyer.submitCart();
    buyer.network.addFault(/^POST/, forward => {
      buyer.hardware.isStorageFull = true;
      return forward();
    });
    await buyer.dispatch(retryQueue());

    buyer.hardware.isStorageFull = false;
    await buyer.sync();

    expect(await site.fetchOrders()).toMatchObject([{ status: 'pending' }]);
    expect(buyer.localOrders).toEqual([]);
    expect(selectIsStorageFull(buyer.state)).toBe(false);
  });

  it('stops a catalog sync with a clear message and keeps the saved catalog', async () => {
    const { site, buyer } = await openCart();
    // SQLite raises this limit to the present size, and then reports a full disk on growth.
    await buyer.dispatch(
      readCatalog(database => database.query({ sql: 'PRAGMA max_page_count = 1' })),
    );
    await site.importCatalog({ products: Array(200).fill({}) });

    const message = await buyer.dispatch(syncCatalog()).catch(getErrorMessage);

    expect(message).toMatch(/storage is full/);
    expect(await buyer.dispatch(readCatalog(countProducts))).toBe(2);
  });
});

describe('when the catalog database is corrupt', () => {
  /** Where SQLite's file header stores the page size. */
  const PAGE_SIZE_OFFSET = 16;
  let directory: string;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'stowline-catalog-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  function overwriteFiles(firstPageIndex: number) {
    for (const name of readdirSync(directory)) {
      const filePath = path.join(directory, name);
      const content = readFileSync(filePath);
      const pageSize = content.readUInt16BE(PAGE_SIZE_OFFSET);
      writeFileSync(filePath, content.fill('x', firstPageIndex * pageSize));
    }
  }

  it.each([
    ['its header', 0],
    ['its tables', 2],
  ])('syncs it again after damage to %s, and keeps the queue', async (_name, pageIndex) => {
    const { site, buyer } = await openCart({ databases: createFileDatabases(directory) });
    await buyer.submitCart();
    overwriteFiles(pageIndex);
    await buyer.restart();

    await buyer.dispatch(readCatalog(countProducts));
    await waitUntil(() => selectCatalogStatus(buyer.state).syncedAt);
    await buyer.sync();

    expect(await buyer.dispatch(readCatalog(countProducts))).toBe(2);
    expect(await site.fetchOrders()).toMatchObject([{ status: 'pending' }]);
  });
});

describe.each([
  ['fast', millisecondsInDay],
  ['slow', -millisecondsInDay],
])("when the device's clock is a day %s", (_name, errorMs) => {
  it('measures the offset and warns the user', async () => {
    const { buyer } = await openCart();
    shiftClock(errorMs);

    await buyer.sync();

    expect(selectClockOffset(buyer.state) / millisecondsInDay).toBeCloseTo(
      -errorMs / millisecondsInDay,
    );
    expect(selectIsClockWrong(buyer.state)).toBe(true);
  });

  it('still receives catalog changes and places the order', async () => {
    const { site, buyer } = await openCart();
    shiftClock(errorMs);
    await site.importCatalog({ products: [{}, {}, {}] });

    await buyer.submitCart();
    await buyer.sync();
    await buyer.dispatch(syncCatalog());

    expect(await buyer.dispatch(readCatalog(countProducts))).toBe(3);
    expect(await site.fetchOrders()).toMatchObject([{ status: 'pending' }]);
  });
});
