import { INVOICE_PDF, postInvoice } from './harness/support';
import { expect, test } from './harness/test';

test("Download PDF shares the supplier's file", async ({ createWarehouse, openDevice }) => {
  const warehouse = await createWarehouse({ products: [{}] });
  await postInvoice(warehouse, warehouse.site, { number: 'GX/4471' });
  const device = await openDevice({ user: warehouse.buyer });
  await device.navigate('Invoices');
  await device.page.getByRole('button', { name: /GX\/4471/ }).click();

  await device.page.getByRole('button', { name: 'Download PDF' }).click();

  expect(await device.readSharedFile()).toEqual({
    name: 'Invoice-GX-4471.pdf',
    content: Buffer.from(INVOICE_PDF),
  });
});

test('Report a problem on a flagged invoice opens a ticket with its facts', async ({
  seed,
  openDevice,
}) => {
  const device = await openDevice({ user: seed.buyer });
  const { page } = device;
  await device.navigate('Invoices');
  await page.getByRole('button', { name: /2 lines differ/ }).click();

  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('button', { name: 'Send ticket' }).click();

  await expect(page.getByRole('button', { name: /^Invoice INV-/ })).toBeVisible();
  await expect(
    page.getByText(/doesn't match our records.*1 more billed than received/s),
  ).toBeVisible();
});
