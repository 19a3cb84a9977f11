import { randomUUID } from 'node:crypto';
import { declareQueryScenes } from '../harness/declareQueryScenes';
import type { Device } from '../harness/Device';
import { scene } from '../harness/scene';
import { postInvoice } from '../harness/support';
import { expect } from '../harness/test';

const LARGE_INVOICE = {
  number: 'NA-EAST-2026-000481773-REV-B',
  dueDate: '2026-04-01',
  lines: [
    {
      description:
        'Annual maintenance of the automated storage and retrieval system, all halls and modules',
      quantity: 125_000,
      unitPrice: '987.654321',
    },
  ],
  charges: [{ label: 'Hazardous materials handling and liftgate surcharge', amount: '18250' }],
};

async function openInvoice(device: Device, name: RegExp) {
  await device.navigate('Invoices');
  await device.page.getByRole('button', { name }).first().click();
  await expect(device.page.getByRole('button', { name: 'Download PDF' })).toBeVisible();
}

scene('invoices-list', async ({ openDevice, seed }) => {
  await postInvoice(seed, seed.site, LARGE_INVOICE);
  const device = await openDevice({ user: seed.buyer });
  await device.navigate('Invoices');
  await expect(device.page.getByText('Overdue', { exact: true }).first()).toBeVisible();
  return device;
});

scene('invoices-empty', async ({ openDevice, createWarehouse }) => {
  const device = await openDevice({ user: (await createWarehouse()).buyer });
  await device.navigate('Invoices');
  await expect(device.page.getByText('No invoices yet')).toBeVisible();
  return device;
});

scene('invoices-no-match', async ({ openDevice, createWarehouse }) => {
  const device = await openDevice({ user: (await createWarehouse()).buyer });
  await device.navigate('Invoices');
  await device.page.getByRole('searchbox', { name: 'Search invoices' }).fill('INV-999');
  await expect(device.page.getByText('No matching invoices')).toBeVisible();
  return device;
});

declareQueryScenes('invoices', {
  path: /^\/invoices/,
  open: device => device.navigate('Invoices'),
});

declareQueryScenes('invoice', {
  path: /^\/invoices/,
  open: device => device.navigate('InvoiceDetail', { invoiceId: randomUUID() }),
});

scene('invoice-flagged', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await openInvoice(device, /lines differ/);
  return device;
});

scene('invoice-paid', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await openInvoice(device, /Paid/);
  return device;
});

scene('invoice-totals-offline', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await openInvoice(device, /lines differ/);
  await device.setOffline(true);
  await expect(device.page.getByText('Available when online')).toBeVisible();
  await device.page.getByText('Total', { exact: true }).evaluate(row => row.scrollIntoView());
  return device;
});

scene('invoice-large-amounts', async ({ openDevice, seed }) => {
  await postInvoice(seed, seed.site, LARGE_INVOICE);
  const device = await openDevice({ user: seed.buyer });
  await openInvoice(device, /NA-EAST/);
  return device;
});

scene('invoice-gone', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await device.navigate('InvoiceDetail', { invoiceId: randomUUID() });
  await expect(device.page.getByText('This invoice is no longer available')).toBeVisible();
  return device;
});

scene('invoice-report', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await openInvoice(device, /lines differ/);
  await device.page.getByRole('button', { name: 'Report a problem' }).click();
  await expect(device.page.getByRole('button', { name: 'Send ticket' })).toBeVisible();
  return device;
});
