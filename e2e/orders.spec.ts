import { listOrders, placeOrder, setCartQuantities } from '../dev/fixtures/orders';
import { shipOrder } from '../dev/fixtures/shipments';
import { importCatalog } from '../dev/fixtures/warehouse';
import {
  getButton,
  openCart,
  openOpticCart,
  openTab,
  OPTIC_WAREHOUSE,
  submitCart,
} from './harness/ordering';
import { expect, test } from './harness/test';

test('a buyer signs in, finds a part, allocates it and sees the order Pending', async ({
  createWarehouse,
  openDevice,
  readSignInCode,
}) => {
  const warehouse = await createWarehouse({ ...OPTIC_WAREHOUSE, otherSites: [{}] });
  const device = await openDevice();
  const { page } = device;

  await page.getByLabel('Work email').fill(warehouse.buyer.email);
  await getButton(page, 'Send code').click();
  await page.getByLabel('6-digit code').fill(await readSignInCode(warehouse.buyer.email));
  await getButton(page, 'Site A').click();
  await openTab(page, 'Catalog');
  await page.getByRole('searchbox', { name: 'Search products' }).fill('sfp10g');
  await getButton(page, 'Optic').click();
  await getButton(page, 'Add to cart').click();
  await getButton(page, 'U-1').click();
  await getButton(page, 'Save to cart').click();
  await submitCart(page);

  await expect(getButton(page, /Pending.*\$592\.00/)).toBeVisible();
});

test('acceptance check 5: an order queued offline becomes Pending exactly once', async ({
  createWarehouse,
  openDevice,
}) => {
  const { warehouse, device } = await openOpticCart(createWarehouse, openDevice);
  await device.setOffline(true);
  await submitCart(device.page);
  await expect(getButton(device.page, /Queued.*Optic/)).toBeVisible();

  await device.setOffline(false);

  await expect(getButton(device.page, /Pending.*Optic/)).toHaveCount(1);
  await expect(getButton(device.page, /Queued.*Optic/)).toHaveCount(0);
  expect(await listOrders(warehouse)).toMatchObject([{ status: 'pending' }]);
});

test('a cold start without a network lists saved and queued orders', async ({
  createWarehouse,
  openDevice,
}) => {
  const warehouse = await createWarehouse(OPTIC_WAREHOUSE);
  await placeOrder(warehouse, warehouse.teammate, { 'BIN-2': 10 });
  await setCartQuantities(warehouse, warehouse.buyer, { 'BIN-1': 20 });
  const device = await openCart(openDevice, warehouse.buyer);
  await device.waitForQueries();
  await device.setOffline(true);
  await submitCart(device.page);
  await expect(getButton(device.page, /Queued.*Optic/)).toBeVisible();

  await device.restart();
  await openTab(device.page, 'Orders');

  await expect(getButton(device.page, /Queued.*Optic/)).toBeVisible();
  await expect(getButton(device.page, /Pending.*Optic/)).toBeVisible();
});

test('an order that fails on a price rise shows both prices and returns to the cart', async ({
  backend,
  createWarehouse,
  openDevice,
}) => {
  const { warehouse, device } = await openOpticCart(createWarehouse, openDevice);
  const { page } = device;
  await device.setOffline(true);
  await submitCart(page);
  await getButton(page, /Queued.*Optic/).click();
  const products = OPTIC_WAREHOUSE.products.map(product => ({ ...product, unitPrice: '21.00' }));
  await importCatalog(backend, warehouse.site, { products });

  await device.setOffline(false);

  await expect(page.getByText('The price rose from $18.50 to $21.00.')).toBeVisible();
  await getButton(page, 'Return to cart').click();
  await expect(page.getByRole('group', { name: 'Optic' }).getByText('$420.00')).toBeVisible();
});

test('acceptance check 8: a shipped order shows tracking and costs, and exports a PDF', async ({
  createWarehouse,
  openDevice,
}) => {
  const site = { taxRate: '10', freightFee: '25' };
  const warehouse = await createWarehouse({ ...OPTIC_WAREHOUSE, site });
  const order = await placeOrder(warehouse, warehouse.buyer, { 'BIN-1': 20 });
  await shipOrder(warehouse, order, { trackingNumber: '779017972697' });
  const device = await openDevice({ user: warehouse.buyer });
  const { page } = device;
  await openTab(page, 'Orders');

  await getButton(page, order.number).click();

  await expect(page.getByText('779017972697')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Cost summary' })).toHaveText(
    'Subtotal$370.00Tax$37.00Freight$25.00Total$432.00',
  );
  await getButton(page, 'Export PDF').click();
  const file = await device.readSharedFile();
  expect(file.name).toBe(`Order-${order.number}.pdf`);
  expect(file.content.toString()).toContain('$432.00');
});
