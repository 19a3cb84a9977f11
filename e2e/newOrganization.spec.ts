import type { Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { startTestBackend } from '../dev/fixtures/startTestBackend';
import { fetchMessages } from '../dev/stack/inboxClient';
import { STOWLINE_PATH } from '../dev/stack/paths';
import { openSection, signInToConsole } from './harness/console';
import { openTab, submitCart } from './harness/ordering';
import { INVOICE_PDF } from './harness/support';
import { expect, test as sharedTest } from './harness/test';

const ADMINISTRATOR_EMAIL = 'priya@example.com';
const BUYER_EMAIL = 'maya@example.com';
const SUPPLIER_EMAIL = 'orders@northline.example.com';
const ORDER_NUMBER = 'IAD1-00001';
// An import starts a Python process.
const IMPORT_TIMEOUT_MS = 60_000;

const IMPORT_FILES = {
  Sites: [
    'code,name,city,ship_to_address,blanket_po_number,blanket_po_remaining,currency',
    'IAD1,Ashburn North,Ashburn,100 Dock Road,BPO-1,"$10,000.00",USD',
  ],
  Users: ['Email,Name,Sites', `${BUYER_EMAIL},Maya Chen,IAD1`],
  Products: ['Vendor;MPN;Mfr;Description;Unit Price', 'Northline;SFP-10G-SR;Cisco;Optic;18,50'],
  'Storage units': [
    'building,module,unit_code,kind,barcode,restock_target,on_hand,part_number',
    'A,Hall 1,U-1,bin,BIN-1,50,30,SFP-10G-SR',
  ],
};

/** The other tests share one database. This one has a server and an empty database of its own. */
const test = sharedTest.extend({
  backend: [
    async ({ backend: { previewUrl } }, provide) => {
      const environment = { CORS_ORIGINS: JSON.stringify([previewUrl]) };
      const ownBackend = await startTestBackend({ environment });
      await provide({ ...ownBackend, previewUrl });
      await ownBackend.stop();
    },
    { scope: 'test', timeout: 180_000 },
  ],
});

const clickButton = (page: Page, name: string | RegExp, timeout?: number) =>
  page.getByRole('button', { name, exact: true }).click({ timeout });
const clickLink = (page: Page, name: string) =>
  page.getByRole('main').getByRole('link', { name, exact: true }).click();

async function importFile(page: Page, kind: string, lines: string[]): Promise<void> {
  await openSection(page, 'Imports');
  await clickLink(page, kind);
  await page.getByLabel('File', { exact: true }).setInputFiles({
    name: 'rows.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
  await clickButton(page, 'Preview import', IMPORT_TIMEOUT_MS);
  await clickButton(page, 'Apply 1 change', IMPORT_TIMEOUT_MS);
  await expect(page.getByRole('heading', { name: 'Import finished' })).toBeVisible();
}

test('a new organization goes from an empty database to an answered ticket', async ({
  backend,
  page: consolePage,
  openDevice,
  readSignInCode,
}) => {
  test.setTimeout(480_000);
  const device = await openDevice();
  const appPage = device.page;

  await test.step('the operator creates the organization', async () => {
    await promisify(execFile)(
      STOWLINE_PATH,
      ['create-organization', 'Halcyon', '--admin-email', ADMINISTRATOR_EMAIL],
      { env: { ...process.env, DATABASE_URL: backend.databaseUrl } },
    );
  });

  await test.step('the administrator imports its records', async () => {
    await signInToConsole(consolePage, ADMINISTRATOR_EMAIL, readSignInCode);
    for (const [kind, lines] of Object.entries(IMPORT_FILES)) {
      await importFile(consolePage, kind, lines);
    }
    await openSection(consolePage, 'Suppliers');
    await clickLink(consolePage, 'Northline');
    await consolePage.getByLabel('Order email').fill(SUPPLIER_EMAIL);
    await clickButton(consolePage, 'Save supplier');
  });

  await test.step('the buyer signs in to the app', async () => {
    await clickButton(appPage, /Change server$/);
    await appPage.getByRole('textbox', { name: 'Server address' }).fill(backend.serverUrl);
    await clickButton(appPage, 'Save');
    await appPage.getByLabel('Work email').fill(BUYER_EMAIL);
    await clickButton(appPage, 'Send code');
    await appPage.getByLabel('6-digit code').fill(await readSignInCode(BUYER_EMAIL));
    await clickButton(appPage, /Ashburn North/);
  });

  await test.step('the buyer orders', async () => {
    await openTab(appPage, 'Catalog');
    await clickButton(appPage, /Optic/);
    await clickButton(appPage, 'Add to cart');
    await clickButton(appPage, /U-1/);
    await clickButton(appPage, 'Save to cart');
    await submitCart(appPage);
    await expect(appPage.getByRole('button', { name: /Pending.*\$370\.00/ })).toBeVisible();
  });

  await test.step('the administrator approves, and the supplier gets the order', async () => {
    await openSection(consolePage, 'Orders');
    await clickLink(consolePage, ORDER_NUMBER);
    await clickButton(consolePage, 'Approve order');
    await expect(consolePage.getByText('$9,630.00')).toBeVisible();
    await expect
      .poll(() => fetchMessages(backend.inboxUrl))
      .toContainEqual(
        expect.objectContaining({
          recipients: [SUPPLIER_EMAIL],
          text: expect.stringContaining('20 x Cisco SFP-10G-SR'),
        }),
      );
  });

  await test.step('the administrator records the shipment', async () => {
    await clickLink(consolePage, 'Record shipment');
    await consolePage.getByLabel('Carrier').fill('UPS');
    await consolePage.getByLabel('Tracking number').fill('1Z999AA10123456784');
    await consolePage.getByLabel('Expected on').fill('2030-03-01');
    await clickButton(consolePage, 'Record shipment');
    await expect(consolePage.getByText('In transit')).toBeVisible();
  });

  await test.step('the buyer receives it', async () => {
    await device.navigate('Tabs', { screen: 'Shipments' });
    await clickButton(appPage, /IAD1-00001-S1/);
    await clickButton(appPage, 'Receive');
    await appPage.getByRole('textbox', { name: 'Quantity of SFP-10G-SR' }).fill('20');
    await expect(appPage.getByText('20 of 20').last()).toBeVisible();
    await clickButton(appPage, 'Submit receipt');
    await expect(async () => {
      await consolePage.reload();
      expect(await consolePage.getByText('Delivered').count()).toBeGreaterThan(0);
    }).toPass({ timeout: 30_000 });
  });

  await test.step('the administrator posts the invoice', async () => {
    await clickLink(consolePage, 'Post invoice');
    await consolePage.getByLabel('Invoice number').fill('INV-1');
    await consolePage.getByLabel('PDF').setInputFiles({
      name: 'a.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from(INVOICE_PDF),
    });
    await clickButton(consolePage, 'Post invoice');
    await expect(consolePage.getByText('Matches the order and its receipts')).toBeVisible();
    await device.navigate('Invoices');
    await expect(appPage.getByRole('button', { name: /INV-1.*\$370\.00/ })).toBeVisible();
  });

  await test.step('the administrator answers a ticket', async () => {
    await device.navigate('Support');
    await clickButton(appPage, 'New ticket');
    await appPage.getByRole('textbox', { name: 'Subject' }).fill('Spare dust caps');
    await appPage.getByRole('textbox', { name: 'Message' }).fill('Can we get some?');
    await clickButton(appPage, 'Send ticket');
    await expect(appPage.getByRole('heading', { name: 'Spare dust caps' })).toBeVisible();

    await openSection(consolePage, 'Tickets');
    await clickLink(consolePage, 'Spare dust caps');
    await consolePage.getByLabel('Reply').fill('They ship with the next order.');
    await clickButton(consolePage, 'Send reply');
    await expect(appPage.getByText('They ship with the next order.').last()).toBeVisible();
  });
});
