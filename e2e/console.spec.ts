import type { Page } from '@playwright/test';
import { findSeriousViolations } from './harness/accessibility';
import { signInToConsole } from './harness/console';
import { INVOICE_PDF } from './harness/support';
import { expect, test } from './harness/test';

/** Each page is followed by the page of its first record, if it lists any. */
const PAGE_PATHS = [
  'orders',
  'orders?view=shipped',
  'shipments',
  'invoices',
  'invoices/new',
  'tickets?view=all',
  'users',
  'sites',
  'suppliers',
  'imports',
  'exports',
  'labels',
  'api-keys',
];

async function expectAccessiblePage(page: Page): Promise<void> {
  expect.soft(await findSeriousViolations(page), page.url()).toEqual([]);
  const overflow = await page.evaluate(() => document.documentElement.scrollWidth - innerWidth);
  expect.soft(overflow, `horizontal overflow of ${page.url()}`).toBe(0);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`console pages fit the window and pass axe in the ${colorScheme} theme`, async ({
    page,
    seed,
    readSignInCode,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await signInToConsole(page, seed.administrator.email, readSignInCode);

    for (const path of PAGE_PATHS) {
      await page.goto(`/console/${path}`);
      await expectAccessiblePage(page);
      const firstRecord = page.locator('.row-link').first();
      if (await firstRecord.count()) {
        await page.goto((await firstRecord.getAttribute('href')) ?? '');
        await expectAccessiblePage(page);
      }
    }
  });
}

test('an invoice takes more lines than its form starts with', async ({
  page,
  createWarehouse,
  readSignInCode,
}) => {
  const { administrator } = await createWarehouse({ products: [{}] });
  await signInToConsole(page, administrator.email, readSignInCode);
  await page.goto('/console/invoices/new');

  await page.getByRole('button', { name: 'Add a line' }).click();
  await page.getByLabel('Description, line 4').fill('Vending service');
  await page.getByLabel('Quantity, line 4').fill('3');
  await page.getByLabel('Unit price, line 4').fill('145');
  await page.getByLabel('Site').selectOption({ index: 1 });
  await page.getByLabel('Supplier').selectOption({ index: 1 });
  await page.getByLabel('Invoice number').fill('SVC-1');
  await page.getByLabel('PDF').setInputFiles({
    name: 'a.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(INVOICE_PDF),
  });
  await page.getByRole('button', { name: 'Post invoice' }).click();

  await expect(page.getByRole('row', { name: /Vending service 3 \$435\.00/ })).toBeVisible();
});
