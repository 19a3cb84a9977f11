import { scene } from '../harness/scene';
import { postInvoice } from '../harness/support';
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

scene('notifications-banner', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await postInvoice(seed, seed.site, { number: 'INV-205102' });
  await expect(device.page.getByText('New invoice INV-205102')).toBeVisible();
  return device;
});
