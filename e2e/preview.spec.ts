import { expect, test } from './harness/test';

test('keeps the saved catalog across a restart in airplane mode', async ({
  createWarehouse,
  openDevice,
}) => {
  const warehouse = await createWarehouse({ products: [{ name: '10G transceiver' }] });
  const device = await openDevice({ user: warehouse.buyer });

  await device.setOffline(true);
  await device.restart();
  await device.navigate('Tabs', { screen: 'Catalog' });

  await expect(device.page.getByText('10G transceiver')).toBeVisible();
});

test('starts in a second tab only after the first one closes', async ({ openDevice }) => {
  const { page } = await openDevice();
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await expect(secondTab.getByText('Stowline is open in another tab')).toBeVisible();

  await page.close();

  await expect(secondTab.getByRole('button', { name: 'Send code' })).toBeVisible();
});
