import { declareQueryScenes } from '../harness/declareQueryScenes';
import { scene } from '../harness/scene';
import { openTicket, postInvoice } from '../harness/support';
import { expect } from '../harness/test';

scene('notifications-feed', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await device.navigate('Notifications');
  await expect(device.page.getByRole('button', { name: 'Mark all as read' })).toBeVisible();
  return device;
});

scene('notifications-read-offline', async ({ openDevice, seed }) => {
  await seed.buyer.api.post('/notifications/read');
  const device = await openDevice({ user: seed.buyer });
  await device.navigate('Notifications');
  await expect(device.page.getByText("You're all caught up")).toBeVisible();
  await device.setOffline(true);
  return device;
});

scene('notifications-empty', async ({ openDevice, createWarehouse }) => {
  const device = await openDevice({ user: (await createWarehouse()).buyer });
  await device.navigate('Notifications');
  await expect(device.page.getByText('No notifications yet')).toBeVisible();
  return device;
});

declareQueryScenes('notifications', {
  path: /^\/notifications/,
  open: device => device.navigate('Notifications'),
});

scene('notifications-long-names', async ({ openDevice, createWarehouse }) => {
  const { buyer, helpdeskAgent } = await createWarehouse();
  const subject =
    'Pallet 3 of the QSFP28 100G SR4 delivery for Hall 2 was left in the rain overnight';
  const ticket = await openTicket(buyer, subject);
  await helpdeskAgent.api.post(`/workspace/tickets/${ticket.id}/messages`, {
    body: 'Please keep the pallet wrapped and set it aside. The carrier will inspect it on Tuesday, and the supplier ships replacements the same day.',
  });
  const device = await openDevice({ user: buyer });
  await device.navigate('Notifications');
  await expect(device.page.getByText('1 unread')).toBeVisible();
  return device;
});

scene('notifications-banner', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await device.waitForLiveConnection();
  await postInvoice(seed, seed.site, { number: 'INV-205102' });
  await expect(device.page.getByText('New invoice INV-205102')).toBeVisible();
  return device;
});
