import type { Page } from '@playwright/test';
import type { Warehouse } from '../dev/fixtures/warehouse';
import type { PageTicketSummary } from '../src/services/generated';
import type { Device } from './harness/Device';
import { createPhoto, openTicket } from './harness/support';
import { expect, test } from './harness/test';

async function fillNewTicket(device: Device) {
  const { page } = device;
  await device.navigate('Support');
  await page.getByRole('button', { name: 'New ticket' }).click();
  await page.getByRole('textbox', { name: 'Subject' }).fill('Crushed carton');
  await page.getByRole('textbox', { name: 'Message' }).fill('One corner is crushed.');
  await device.pickPhotos(page.getByRole('button', { name: 'Choose photos from the library' }), [
    await createPhoto('corner'),
    await createPhoto('label'),
  ]);
  await expect(page.getByText('2 of 5')).toBeVisible();
}

async function listTickets({ buyer, site }: Warehouse) {
  return (await buyer.api.get<PageTicketSummary>(`/tickets?siteId=${site.id}`)).items;
}

async function expectThreadWithThumbnails(page: Page) {
  await expect(page.getByRole('heading', { name: 'Crushed carton' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Photo \d$/ })).toHaveCount(2);
}

test('acceptance check 10: a ticket shows its images, and a reply arrives with the bell', async ({
  createWarehouse,
  openDevice,
}) => {
  const warehouse = await createWarehouse();
  const device = await openDevice({ user: warehouse.buyer });
  const { page } = device;
  await fillNewTicket(device);

  await page.getByRole('button', { name: 'Send ticket' }).click();
  await expectThreadWithThumbnails(page);
  const [ticket] = await listTickets(warehouse);
  await warehouse.helpdeskAgent.api.post(`/workspace/tickets/${ticket?.id}/messages`, {
    body: 'A replacement ships today.',
  });

  await expect(page.getByText('A replacement ships today.', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test('a failed upload keeps the draft through a restart, and a retry sends it', async ({
  createWarehouse,
  openDevice,
}) => {
  const warehouse = await createWarehouse();
  const device = await openDevice({ user: warehouse.buyer });
  const { page } = device;
  await fillNewTicket(device);
  await device.failRequests(/^\/media$/);
  await page.getByRole('button', { name: 'Send ticket' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await device.restoreRequests();
  await device.restart();
  await device.navigate('NewTicket');
  await page.getByRole('button', { name: 'Send ticket' }).click();

  await expectThreadWithThumbnails(page);
});

test('a retry after a lost response does not duplicate the ticket', async ({
  backend,
  createWarehouse,
  openDevice,
}) => {
  const warehouse = await createWarehouse();
  const device = await openDevice({ user: warehouse.buyer });
  const { page } = device;
  await fillNewTicket(device);
  await page.route(`${backend.serverUrl}/tickets`, async route => {
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('button', { name: 'Send ticket' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await device.restoreRequests();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expectThreadWithThumbnails(page);
  expect(await listTickets(warehouse)).toHaveLength(1);
});

test('a photo in a reply opens full screen', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse();
  const ticket = await openTicket(buyer, 'Short delivery');
  const device = await openDevice({ user: buyer });
  const { page } = device;
  await device.navigate('Ticket', { ticketId: ticket.id });
  await page.getByRole('button', { name: 'Add photos' }).click();
  await device.pickPhotos(page.getByRole('button', { name: 'Take a photo with the camera' }), [
    await createPhoto('slip'),
  ]);
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page.getByRole('button', { name: 'Send reply' })).toBeDisabled();

  await page.getByRole('button', { name: 'View photo 1' }).click();

  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  await expect(viewer.getByRole('img', { name: 'Photo 1 of 1' })).toBeAttached();
});

test('a text file named .png is refused in plain words', async ({
  createWarehouse,
  openDevice,
}) => {
  const device = await openDevice({ user: (await createWarehouse()).buyer });
  const { page } = device;
  await device.navigate('NewTicket');
  await page.getByRole('textbox', { name: 'Subject' }).fill('Packing slip');
  await device.pickPhotos(page.getByRole('button', { name: 'Choose photos from the library' }), [
    { name: 'slip.png', mimeType: 'image/png', buffer: Buffer.from('Plain text') },
  ]);
  await expect(page.getByText('1 of 5')).toBeVisible();

  await page.getByRole('button', { name: 'Send ticket' }).click();

  await expect(page.getByRole('alert')).toContainText("A photo isn't a JPEG or PNG image");
});
