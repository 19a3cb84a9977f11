import { placeOrder } from '../../dev/fixtures/orders';
import type { Warehouse } from '../../dev/fixtures/warehouse';
import { getButton } from '../harness/ordering';
import { scene } from '../harness/scene';
import { expect, type Fixtures } from '../harness/test';
import { BUYER_WAREHOUSE, LONG_PRODUCT, OPTIC } from './buyerWarehouse';

async function openSheet(
  openDevice: Fixtures['openDevice'],
  warehouse: Warehouse,
  part = OPTIC.partNumber,
) {
  const device = await openDevice({ user: warehouse.buyer });
  await device.navigate('Allocation', { productId: warehouse.getProduct(part).id });
  await expect(device.page.getByText('Stocked with this part')).toBeVisible();
  return device;
}

scene('allocation-suggestions', async ({ createWarehouse, openDevice }) =>
  openSheet(openDevice, await createWarehouse(BUYER_WAREHOUSE)),
);

scene('allocation-rows', async ({ createWarehouse, openDevice }) => {
  const warehouse = await createWarehouse(BUYER_WAREHOUSE);
  await placeOrder(warehouse, warehouse.teammate, { 'OPTIC-1': 20 });
  const device = await openSheet(openDevice, warehouse);
  for (const barcode of ['OPTIC-1', 'OPTIC-3', 'OPTIC-1']) {
    await device.scan(barcode);
  }
  await expect(device.page.getByText('Already added', { exact: true })).toBeVisible();
  return device;
});

scene('allocation-below-moq-unknown-unit', async ({ createWarehouse, openDevice }) => {
  const device = await openSheet(openDevice, await createWarehouse(BUYER_WAREHOUSE));
  await device.scan('OPTIC-2');
  await device.scan('UNKNOWN');
  await expect(device.page.getByText('Unit not found at this site', { exact: true })).toBeVisible();
  return device;
});

scene('allocation-long-names', async ({ createWarehouse, openDevice }) => {
  const warehouse = await createWarehouse(BUYER_WAREHOUSE);
  const device = await openSheet(openDevice, warehouse, LONG_PRODUCT.partNumber);
  await device.scan('LONG');
  await expect(device.page.getByText('Total 11,982')).toBeVisible();
  return device;
});

scene('allocation-unit-picker', async ({ createWarehouse, openDevice }) => {
  const device = await openSheet(openDevice, await createWarehouse(BUYER_WAREHOUSE));
  await getButton(device.page, 'Choose unit').click();
  await getButton(device.page, /^Building A/).click();
  await getButton(device.page, /^Optics cage/).click();
  await expect(device.page.getByText('41 of 50 on hand')).toBeVisible();
  return device;
});

scene('allocation-storage-full', async ({ createWarehouse, openDevice }) => {
  const device = await openSheet(openDevice, await createWarehouse(BUYER_WAREHOUSE));
  await device.scan('OPTIC-1');
  await device.fillStorage();
  await getButton(device.page, 'Save to cart').click();
  await expect(device.page.getByText(/^Couldn't save/).first()).toBeVisible();
  return device;
});
