import { getButton, openOpticCart, openTab, submitCart } from '../harness/ordering';
import { scene } from '../harness/scene';

const CATALOG_PATH = /\/catalog$/;
const THREE_HOURS_MS = 3 * 60 * 60 * 1000;

scene('home', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await device.page.getByRole('button', { name: /Invoices, \d/ }).waitFor();
  return device;
});

scene('home-offline', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await device.setOffline(true);
  await device.page.getByText('Offline –').waitFor();
  return device;
});

scene('home-first-sync', async ({ createWarehouse, openDevice }) => {
  const { buyer, site } = await createWarehouse();
  const device = await openDevice({ user: buyer, site: null });
  await device.holdRequests(CATALOG_PATH);
  await device.page.getByText(site.name).click();
  await device.page.getByRole('progressbar', { name: 'Catalog download' }).waitFor();
  return device;
});

scene('home-long-names', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse({
    site: {
      name: 'Frankfurt am Main Ostend Hyperscale Campus, Building 12',
      blanketPoRemaining: '987654321.00',
    },
  });
  const device = await openDevice({ user: buyer });
  await device.page.getByRole('button', { name: /Invoices, \d/ }).waitFor();
  return device;
});

scene('home-blanket-po', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse({ site: { blanketPoRemaining: '987654321.00' } });
  const device = await openDevice({ user: buyer });
  await device.page.getByLabel('Blanket PO remaining').scrollIntoViewIfNeeded();
  return device;
});

scene('home-wrong-clock', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse({ site: { blanketPoRemaining: '100' } });
  const device = await openDevice({ user: buyer });
  await device.page.clock.setSystemTime(Date.now() + THREE_HOURS_MS);
  await device.restart();
  await device.page.getByText("This device's clock is wrong").waitFor();
  return device;
});

scene('home-storage-full', async ({ createWarehouse, openDevice }) => {
  const { device } = await openOpticCart(createWarehouse, openDevice);
  await device.setOffline(true);
  await device.fillStorage();
  await getButton(device.page, /^Increase/).click();
  await openTab(device.page, 'Home');
  await device.page.getByText('Free up some space so that').first().waitFor();
  return device;
});

scene('launch-failure', async ({ consoleProblems, createWarehouse, openDevice }) => {
  const device = await openDevice({ user: (await createWarehouse()).buyer });
  await device.failStorageReads();
  await device.restart();
  await device.page.getByText("Stowline couldn't start").waitFor();
  // React logs each error that a boundary catches.
  consoleProblems.length = 0;
  return device;
});

scene('crash', async ({ consoleProblems, createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse();
  const device = await openDevice({ user: buyer });
  // This route throws without its parameters.
  await device.navigate('ProductDetail');
  await device.page.getByText('This screen stopped working').waitFor();
  // React logs each error that a boundary catches.
  consoleProblems.length = 0;
  return device;
});

scene('drawer', async ({ openDevice, seed, sizeName }) => {
  const device = await openDevice({ user: seed.buyer });
  if (!sizeName.startsWith('tablet')) {
    await device.page.getByRole('button', { name: 'Open menu' }).click();
  }
  await device.page.getByRole('link', { name: 'Settings' }).waitFor();
  return device;
});

scene('settings', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await device.navigate('Settings');
  await device.page.getByText('Appearance').waitFor();
  return device;
});

scene('settings-sign-out', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse();
  const device = await openDevice({ user: buyer });
  await device.navigate('Settings');
  await device.page.getByRole('button', { name: 'Sign out' }).click();
  await device.page.getByRole('dialog').waitFor();
  return device;
});

scene('settings-unsent-work', async ({ createWarehouse, openDevice }) => {
  const { device } = await openOpticCart(createWarehouse, openDevice);
  await device.setOffline(true);
  await submitCart(device.page);
  await getButton(device.page, /^New order/).waitFor();
  await device.navigate('Settings');
  await getButton(device.page, 'Sign out').scrollIntoViewIfNeeded();
  return device;
});
