import { randomUUID } from 'node:crypto';
import { listOrders, placeOrder } from '../../dev/fixtures/orders';
import { importCatalog, type Warehouse } from '../../dev/fixtures/warehouse';
import type { OrderStatus } from '../../src/services/generated';
import {
  getButton,
  openCart,
  openOpticCart,
  openTab,
  OPTIC_WAREHOUSE,
  submitCart,
} from '../harness/ordering';
import { scene } from '../harness/scene';
import { expect, type Fixtures } from '../harness/test';
import { BUYER_WAREHOUSE } from './buyerWarehouse';

type OpenDevice = Fixtures['openDevice'];

async function openOrders(openDevice: OpenDevice, { buyer }: Warehouse) {
  const device = await openDevice({ user: buyer });
  await openTab(device.page, 'Orders');
  return device;
}

/** Opens the newest order with `status`: as a screen on a phone, beside the list on a tablet. */
async function openOrder(openDevice: OpenDevice, warehouse: Warehouse, status: OrderStatus) {
  const order = (await listOrders(warehouse)).find(other => other.status === status);
  const device = await openOrders(openDevice, warehouse);
  await device.page.getByRole('searchbox', { name: 'Search orders' }).fill(order?.number ?? '');
  await getButton(device.page, new RegExp(`^${order?.number}`)).click();
  await expect(device.page.getByRole('heading', { name: order?.number })).toBeVisible();
  return device;
}

async function queueOrder(openDevice: OpenDevice, { buyer }: Warehouse) {
  const device = await openCart(openDevice, buyer);
  await device.setOffline(true);
  await submitCart(device.page);
  await expect(getButton(device.page, /^New order/)).toBeVisible();
  return device;
}

scene('orders', async ({ openDevice, seed }) => {
  const device = await openOrders(openDevice, seed);
  await expect(getButton(device.page, /^ASH-1.*Approved/)).toBeVisible();
  return device;
});

scene('orders-empty', async ({ createWarehouse, openDevice }) => {
  const device = await openOrders(openDevice, await createWarehouse());
  await expect(device.page.getByText('No orders yet')).toBeVisible();
  return device;
});

scene('orders-no-matches', async ({ createWarehouse, openDevice }) => {
  const device = await openOrders(openDevice, await createWarehouse());
  await device.page.getByRole('searchbox', { name: 'Search orders' }).fill('rail kit');
  await expect(device.page.getByText('No matching orders')).toBeVisible();
  return device;
});

scene('orders-loading', async ({ createWarehouse, openDevice }) => {
  const device = await openOrders(openDevice, await createWarehouse());
  await device.holdRequests(/^\/orders/);
  await device.page.getByRole('radio', { name: 'Pending' }).click();
  await expect(device.page.getByLabel('Loading')).toBeVisible();
  return device;
});

scene('orders-error', async ({ createWarehouse, openDevice }) => {
  const device = await openOrders(openDevice, await createWarehouse());
  await device.failRequests(/^\/orders/);
  await device.page.getByRole('radio', { name: 'Pending' }).click();
  await expect(getButton(device.page, 'Try again')).toBeVisible();
  return device;
});

scene('orders-offline', ({ openDevice, seed }) => queueOrder(openDevice, seed));

scene('order-queued', async ({ openDevice, seed }) => {
  const device = await queueOrder(openDevice, seed);
  await getButton(device.page, /^New order/).click();
  await expect(getButton(device.page, 'Withdraw order')).toBeVisible();
  return device;
});

scene('order-withdraw', async ({ createWarehouse, openDevice }) => {
  const { device } = await openOpticCart(createWarehouse, openDevice);
  await device.setOffline(true);
  await submitCart(device.page);
  await getButton(device.page, /^New order/).click();
  await getButton(device.page, 'Withdraw order').click();
  await expect(device.page.getByText('Withdraw this order?')).toBeVisible();
  return device;
});

scene('orders-refused', async ({ backend, createWarehouse, openDevice }) => {
  const { warehouse, device } = await openOpticCart(createWarehouse, openDevice);
  await device.setOffline(true);
  await submitCart(device.page);
  const products = OPTIC_WAREHOUSE.products.map(product => ({ ...product, unitPrice: '21.00' }));
  await importCatalog(backend, warehouse.site, { products });
  await device.setOffline(false);
  await expect(getButton(device.page, /Failed.*A price went up/)).toBeVisible();
  return device;
});

scene('order-not-found', async ({ createWarehouse, openDevice }) => {
  const device = await openDevice({ user: (await createWarehouse()).buyer });
  await device.navigate('OrderDetail', { orderId: randomUUID() });
  await expect(device.page.getByText('Order not found')).toBeVisible();
  return device;
});

for (const status of ['approved', 'cancelled', 'failed'] as const) {
  scene(`order-${status}`, ({ openDevice, seed }) => openOrder(openDevice, seed, status));
}

scene('order-shipments', async ({ openDevice, seed }) => {
  const device = await openOrder(openDevice, seed, 'shipped');
  await device.page.getByRole('progressbar', { name: 'Received' }).first().scrollIntoViewIfNeeded();
  return device;
});

scene('order-offline-long-names', async ({ createWarehouse, openDevice }) => {
  const warehouse = await createWarehouse(BUYER_WAREHOUSE);
  await placeOrder(warehouse, warehouse.buyer, { LONG: 11_982 });
  const device = await openOrder(openDevice, warehouse, 'pending');
  await device.setOffline(true);
  await getButton(device.page, 'Report a problem').scrollIntoViewIfNeeded();
  return device;
});

scene('order-export', async ({ createWarehouse, openDevice }) => {
  const warehouse = await createWarehouse(BUYER_WAREHOUSE);
  await placeOrder(warehouse, warehouse.buyer, { LONG: 1, NUT: 500 });
  const device = await openOrder(openDevice, warehouse, 'pending');
  await getButton(device.page, "Export a supplier's copy").click();
  await expect(device.page.getByRole('dialog')).toBeVisible();
  return device;
});
