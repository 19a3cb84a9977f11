import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { importCatalog } from '../../dev/fixtures/warehouse';
import type { Device } from '../harness/Device';
import { scene } from '../harness/scene';
import { CAGE_NUT, defineManyUnits, OPTIC } from './buyerWarehouse';

const CATALOG_PATH = /\/catalog$/;
const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

const LONG_PRODUCT = {
  partNumber: 'QDD-400G-ZRP-S-COHERENT-TUNABLE-0001',
  manufacturer: 'Consolidated Photonics and Interconnect Manufacturing',
  name: '400G QSFP-DD ZR+ tunable coherent transceiver, duplex LC, single-mode, extended temperature range',
  unitPrice: '1234567.891234',
  moq: 25000,
};

const getFirstProduct = (page: Page) => page.getByRole('button', { name: 'MOQ' }).first();

async function openCatalog({ page }: Device, term = ''): Promise<void> {
  await page.getByRole('tab', { name: 'Catalog' }).click();
  await page.getByRole('searchbox', { name: 'Search products' }).fill(term);
}

async function openFirstProduct({ page }: Device): Promise<void> {
  await getFirstProduct(page).click();
  await page.getByRole('button', { name: 'Copy part number' }).waitFor();
}

scene('catalog', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await openCatalog(device);
  await getFirstProduct(device.page).waitFor();
  return device;
});

scene('catalog-search', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await openCatalog(device, 'sfp 10g');
  await getFirstProduct(device.page).filter({ hasText: 'SFP' }).waitFor();
  return device;
});

scene('catalog-no-match', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await openCatalog(device, 'forklift');
  await device.page.getByText('No matching products').waitFor();
  return device;
});

scene('catalog-empty', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse();
  const device = await openDevice({ user: buyer });
  await openCatalog(device);
  await device.page.getByText('No products for this site.').waitFor();
  return device;
});

scene('catalog-loading', async ({ createWarehouse, openDevice }) => {
  const { buyer, site } = await createWarehouse();
  const device = await openDevice({ user: buyer, site: null });
  await device.holdRequests(CATALOG_PATH);
  await device.page.getByText(site.name).click();
  await openCatalog(device);
  return device;
});

scene('catalog-error', async ({ createWarehouse, openDevice }) => {
  const { buyer, site } = await createWarehouse();
  const device = await openDevice({ user: buyer, site: null });
  await device.failRequests(CATALOG_PATH);
  await device.page.getByText(site.name).click();
  await openCatalog(device);
  await device.page.getByText('Something went wrong').waitFor();
  return device;
});

scene('catalog-offline-stale', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await device.setOffline(true);
  await device.page.clock.setSystemTime(Date.now() + EIGHT_DAYS_MS);
  await device.restart();
  await openCatalog(device);
  await getFirstProduct(device.page).waitFor();
  return device;
});

scene('catalog-long-names', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse({ products: [LONG_PRODUCT] });
  const device = await openDevice({ user: buyer });
  await openCatalog(device);
  await getFirstProduct(device.page).waitFor();
  return device;
});

scene('product', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  const stockedProduct = seed.products.find(({ id }) =>
    seed.units.some(unit => unit.productId === id),
  );
  await openCatalog(device, stockedProduct?.partNumber);
  await getFirstProduct(device.page).filter({ hasText: stockedProduct?.partNumber }).waitFor();
  await openFirstProduct(device);
  return device;
});

scene('product-long-names', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse({ products: [LONG_PRODUCT] });
  const device = await openDevice({ user: buyer });
  await openCatalog(device);
  await openFirstProduct(device);
  return device;
});

scene('product-many-units', async ({ createWarehouse, openDevice }) => {
  const device = await openDevice({ user: (await createWarehouse(defineManyUnits(240))).buyer });
  await openCatalog(device);
  await openFirstProduct(device);
  await device.page.getByText('Show more units').waitFor();
  await device.page.getByText('Supplier', { exact: true }).scrollIntoViewIfNeeded();
  return device;
});

scene('product-removed', async ({ backend, createWarehouse, openDevice }) => {
  const { buyer, site } = await createWarehouse({ products: [OPTIC] });
  const device = await openDevice({ user: buyer });
  await openCatalog(device);
  await openFirstProduct(device);
  await importCatalog(backend, site, { products: [CAGE_NUT], shouldRemoveMissing: true });
  await device.page.getByText('No longer available').waitFor();
  return device;
});

scene('product-not-found', async ({ createWarehouse, openDevice }) => {
  const device = await openDevice({ user: (await createWarehouse()).buyer });
  await device.navigate('ProductDetail', { productId: randomUUID() });
  await device.page.getByText('Product not found').waitFor();
  return device;
});
