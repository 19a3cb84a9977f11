import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { formatLink } from '../src/domain/links';
import type { Invoice } from '../src/services/generated';
import { postInvoice } from './harness/support';
import { expect, test } from './harness/test';

function getLink({ siteId, id }: Pick<Invoice, 'siteId' | 'id'>) {
  return formatLink({ siteId, targetType: 'invoice', targetId: id });
}

function getInvoiceHeading(page: Page) {
  return page.getByRole('heading', { name: 'GX-4471' });
}

test('acceptance check 11: a tapped notification opens its invoice and is marked read', async ({
  createWarehouse,
  openDevice,
}) => {
  const warehouse = await createWarehouse({ products: [{}] });
  await postInvoice(warehouse, warehouse.site, { number: 'GX-4471' });
  const { page } = await openDevice({ user: warehouse.buyer });
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();

  await page.getByRole('button', { name: /^Unread: New invoice GX-4471/ }).click();

  await expect(getInvoiceHeading(page)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^New invoice GX-4471/ })).toBeVisible();
});

test("the banner of another site's new invoice switches site and opens it", async ({
  createWarehouse,
  openDevice,
}) => {
  const warehouse = await createWarehouse({ otherSites: [{ products: [{}] }] });
  const [, otherSite = warehouse.site] = warehouse.sites;
  const device = await openDevice({ user: warehouse.buyer });
  const { page } = device;
  await device.waitForLiveConnection();
  await postInvoice(warehouse, otherSite, { number: 'GX-4471' });

  await page.getByRole('status').getByRole('button', { name: 'Open' }).click();

  // The toast is checked first, because it expires.
  await expect(page.getByText('Switched to Site B')).toBeVisible();
  await expect(getInvoiceHeading(page)).toBeVisible();
});

test('a link opens its invoice on a cold start', async ({ createWarehouse, openDevice }) => {
  const warehouse = await createWarehouse({ products: [{}] });
  const invoice = await postInvoice(warehouse, warehouse.site, { number: 'GX-4471' });

  const { page } = await openDevice({ user: warehouse.buyer, launchUrl: getLink(invoice) });

  await expect(getInvoiceHeading(page)).toBeVisible();
});

test('a link that arrives while signed out opens after sign-in', async ({
  createWarehouse,
  openDevice,
  readSignInCode,
}) => {
  const warehouse = await createWarehouse({ products: [{}], otherSites: [{}] });
  const invoice = await postInvoice(warehouse, warehouse.site, { number: 'GX-4471' });
  const { page } = await openDevice({ launchUrl: getLink(invoice) });

  await page.getByLabel('Work email').fill(warehouse.buyer.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill(await readSignInCode(warehouse.buyer.email));

  await expect(getInvoiceHeading(page)).toBeVisible();
});

test('a link to an invoice that is gone says so', async ({ createWarehouse, openDevice }) => {
  const { buyer, site } = await createWarehouse();
  const device = await openDevice({ user: buyer });

  await device.openLink(getLink({ siteId: site.id, id: randomUUID() }));

  await expect(device.page.getByText('This invoice is no longer available')).toBeVisible();
});
