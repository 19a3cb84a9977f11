import type { Page } from '@playwright/test';
import { scene } from '../harness/scene';

async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

scene('sign-in', async ({ openDevice }) => {
  const device = await openDevice();
  await device.page.getByRole('button', { name: 'social sign-on' }).waitFor();
  return device;
});

scene('sign-in-no-account', async ({ openDevice }) => {
  const device = await openDevice();
  await requestCode(device.page, 'nobody@example.com');
  await device.page.getByRole('alert').waitFor();
  return device;
});

scene('sign-in-offline', async ({ openDevice }) => {
  const device = await openDevice();
  await device.setOffline(true);
  await requestCode(device.page, 'maya.chen@example.com');
  await device.page.getByRole('alert').waitFor();
  return device;
});

scene('sign-in-code', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse();
  const device = await openDevice();
  await requestCode(device.page, buyer.email);
  await device.page.getByLabel('6-digit code').fill('482');
  return device;
});

scene('sign-in-wrong-code', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse();
  const device = await openDevice();
  await requestCode(device.page, buyer.email);
  await device.page.getByLabel('6-digit code').fill('000000');
  await device.page.getByRole('alert').waitFor();
  return device;
});

scene('sign-in-session-expired', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse();
  const device = await openDevice({ user: buyer });
  await buyer.api.post('/auth/sign-out');
  await device.page.getByText('Your session has ended').waitFor();
  return device;
});

scene('sign-in-server', async ({ openDevice }) => {
  const device = await openDevice();
  await device.page.getByRole('button', { name: 'Change server' }).click();
  await device.page.getByLabel('Server address').fill('https://stowline.example.com');
  return device;
});

scene('sites-first', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer, site: null });
  await device.page.getByText(seed.site.name).waitFor();
  return device;
});

scene('sites-change', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await device.navigate('SiteSelector');
  await device.page.getByText('Current').waitFor();
  return device;
});

scene('sites-no-match', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse();
  const device = await openDevice({ user: buyer, site: null });
  await device.page.getByRole('searchbox').fill('Oslo');
  await device.page.getByText('No matching sites').waitFor();
  return device;
});

scene('sites-error', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse();
  const device = await openDevice();
  await device.failRequests(/^\/sites$/);
  await device.page.evaluate(session => window.appShortcuts.signIn(session, null), buyer.session);
  await device.page.getByText('Something went wrong').waitFor();
  return device;
});
