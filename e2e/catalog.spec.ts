import type { Page } from '@playwright/test';
import { expect, test } from './harness/test';

const TWO_SITES = {
  site: { name: 'Ashburn Campus' },
  products: [
    { partNumber: 'C9300-48P', name: 'Ashburn access switch' },
    { partNumber: 'SFP-10G-SR', name: 'Short-range transceiver' },
  ],
  otherSites: [
    {
      site: { name: 'Dallas North' },
      products: [{ partNumber: 'C9300-48P', name: 'Dallas access switch' }],
    },
  ],
};

async function searchCatalog(page: Page, term: string): Promise<void> {
  await page.getByRole('tab', { name: 'Catalog' }).click();
  await page.getByRole('searchbox', { name: 'Search products' }).fill(term);
}

const getProductRows = (page: Page) => page.getByRole('button', { name: 'MOQ' });

test("acceptance check 2: a search lists only the chosen site's products", async ({
  createWarehouse,
  openDevice,
}) => {
  const { buyer } = await createWarehouse(TWO_SITES);
  const { page } = await openDevice({ user: buyer, site: null });
  await page.getByRole('button', { name: 'Ashburn Campus' }).click();

  await searchCatalog(page, 'C9300-48P');

  await expect(getProductRows(page)).toHaveText([/Ashburn access switch/]);
});

test("changing the site shows the other site's catalog", async ({
  createWarehouse,
  openDevice,
}) => {
  const { buyer } = await createWarehouse(TWO_SITES);
  const { page } = await openDevice({ user: buyer });
  await page.getByRole('button', { name: 'Change site' }).last().click();
  await page.getByRole('button', { name: 'Dallas North' }).click();

  await searchCatalog(page, 'C9300-48P');

  await expect(getProductRows(page)).toHaveText([/Dallas access switch/]);
});

test('the catalog is searchable after a restart without a network', async ({
  createWarehouse,
  openDevice,
}) => {
  const { buyer } = await createWarehouse(TWO_SITES);
  const device = await openDevice({ user: buyer });
  await device.setOffline(true);
  await device.restart();

  await searchCatalog(device.page, 'sfp10g');

  await expect(getProductRows(device.page)).toHaveText([/Short-range transceiver/]);
});
