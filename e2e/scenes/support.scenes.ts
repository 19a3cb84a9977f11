import { randomUUID } from 'node:crypto';
import type { Warehouse } from '../../dev/fixtures/warehouse';
import type { PageTicketSummary, TicketStatus } from '../../src/services/generated';
import { declareQueryScenes } from '../harness/declareQueryScenes';
import type { Device } from '../harness/Device';
import { scene } from '../harness/scene';
import { createPhoto, openTicket } from '../harness/support';
import { expect } from '../harness/test';

const LONG_SUBJECT =
  'Pallet 3 of the QSFP28 100G SR4 transceiver delivery for Hall 2 was left in the rain overnight';

async function openSeededThread(device: Device, seed: Warehouse, status: TicketStatus) {
  const path = `/tickets?siteId=${seed.site.id}&status=${status}`;
  const { items } = await seed.buyer.api.get<PageTicketSummary>(path);
  await device.navigate('Ticket', { ticketId: items[0]?.id });
  await expect(device.page.getByRole('textbox', { name: 'Reply' })).toBeVisible();
}

async function addPhotos(device: Device) {
  const button = device.page.getByRole('button', { name: 'Choose photos from the library' });
  await device.pickPhotos(button, [await createPhoto('corner'), await createPhoto('label')]);
  await expect(device.page.getByRole('button', { name: 'Remove photo 2' })).toBeVisible();
}

async function fillNewTicket(device: Device) {
  await device.navigate('NewTicket');
  await device.page.getByRole('textbox', { name: 'Subject' }).fill('Carton arrived crushed');
  await device.page.getByRole('textbox', { name: 'Message' }).fill('Two optics have bent latches.');
  await addPhotos(device);
  await device.page.getByRole('button', { name: 'Remove photo 2' }).scrollIntoViewIfNeeded();
}

scene('support-list', async ({ openDevice, seed, sizeName }) => {
  await openTicket(seed.buyer, LONG_SUBJECT);
  const device = await openDevice({ user: seed.buyer });
  await device.navigate('Support');
  const unreadTicket = device.page.getByRole('button', { name: /New reply/ });
  await expect(unreadTicket).toBeVisible();
  if (sizeName.startsWith('tablet')) {
    await unreadTicket.click();
    await expect(device.page.getByRole('img', { name: 'Photo 2' })).toBeAttached();
  }
  return device;
});

scene('support-empty', async ({ openDevice, createWarehouse }) => {
  const device = await openDevice({ user: (await createWarehouse()).buyer });
  await device.navigate('Support');
  await expect(device.page.getByText('No tickets yet')).toBeVisible();
  return device;
});

declareQueryScenes('support', {
  path: /^\/tickets/,
  open: device => device.navigate('Support'),
});

declareQueryScenes('ticket', {
  path: /^\/tickets/,
  open: device => device.navigate('Ticket', { ticketId: randomUUID() }),
});

scene('ticket-thread', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await openSeededThread(device, seed, 'awaiting_user');
  await expect(device.page.getByRole('img', { name: 'Photo 2' })).toBeAttached();
  return device;
});

scene('ticket-closed-offline', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await openSeededThread(device, seed, 'closed');
  await device.page.getByRole('textbox', { name: 'Reply' }).fill('What about OM2?');
  await device.setOffline(true);
  await expect(device.page.getByText('Available when online')).toBeVisible();
  return device;
});

scene('ticket-reply-failed', async ({ openDevice, seed }) => {
  await openTicket(seed.buyer, LONG_SUBJECT);
  const device = await openDevice({ user: seed.buyer });
  const { page } = device;
  await openSeededThread(device, seed, 'open');
  await page.getByRole('textbox', { name: 'Reply' }).fill('Here are the labels.');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await addPhotos(device);
  await device.failRequests(/^\/media$/);
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  return device;
});

scene('ticket-add-photos', async ({ openDevice, createWarehouse }) => {
  const { buyer } = await createWarehouse();
  const ticket = await openTicket(buyer, LONG_SUBJECT);
  const device = await openDevice({ user: buyer });
  await device.navigate('Ticket', { ticketId: ticket.id });
  await device.page.getByRole('button', { name: 'Add photos' }).click();
  await expect(device.page.getByText('Up to 5 in one message')).toBeVisible();
  return device;
});

scene('ticket-photo-viewer', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await openSeededThread(device, seed, 'awaiting_user');
  await device.page.getByRole('button', { name: 'View photo 1' }).click();
  await expect(device.page.getByRole('img', { name: 'Photo 1 of 2' })).toBeAttached();
  return device;
});

scene('ticket-new-invalid', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await device.navigate('NewTicket');
  await device.page.getByRole('button', { name: 'Send ticket' }).click();
  await expect(device.page.getByText('Enter a subject.')).toBeVisible();
  return device;
});

scene('ticket-new-order', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await device.navigate('NewTicket');
  await device.page.getByRole('button', { name: /^Related order/ }).click();
  await expect(device.page.getByRole('dialog').getByText('Pending')).toBeVisible();
  return device;
});

scene('ticket-new-uploading', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await fillNewTicket(device);
  await device.holdRequests(/^\/tickets$/);
  await device.page.getByRole('button', { name: 'Send ticket' }).click();
  const progress = device.page.getByRole('progressbar', { name: 'Uploading photo 2' });
  await expect(progress).toHaveAttribute('aria-valuenow', '100');
  return device;
});

scene('ticket-new-offline', async ({ openDevice, createWarehouse }) => {
  const device = await openDevice({ user: (await createWarehouse()).buyer });
  await device.setOffline(true);
  await device.navigate('NewTicket');
  await expect(device.page.getByText('Available when online')).toBeVisible();
  return device;
});

scene('ticket-new-failed', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await fillNewTicket(device);
  await device.failRequests(/^\/media$/);
  await device.page.getByRole('button', { name: 'Send ticket' }).click();
  await expect(device.page.getByRole('button', { name: 'Retry' })).toBeVisible();
  return device;
});
