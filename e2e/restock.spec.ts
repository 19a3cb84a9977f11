import { listOrders } from '../dev/fixtures/orders';
import { receiveShipment, shipToUnits } from '../dev/fixtures/shipments';
import type { Warehouse, WarehouseDefinition } from '../dev/fixtures/warehouse';
import type { Cart, Order } from '../src/services/generated';
import { decodePdfBarcodes } from './harness/decodePdfBarcodes';
import type { Device } from './harness/Device';
import { openTab, submitCart } from './harness/ordering';
import { expect, test } from './harness/test';

const INDEXES = Array.from({ length: 40 }, (_, index) => index);

// Bin n holds n of 50 pieces of a part of its own.
const AISLE: WarehouseDefinition = {
  products: INDEXES.map(index => ({ partNumber: `PART-${index}` })),
  units: INDEXES.map(index => ({ partNumber: `PART-${index}`, restockTarget: 50, onHand: index })),
};

async function openRestock({ page }: Device) {
  await page.getByRole('button', { name: 'Scan to restock' }).click();
  await expect(page.getByText('Walk the aisle')).toBeVisible();
}

async function scanAisle(device: Device, { units }: Warehouse) {
  for (const unit of units) {
    await device.scan(unit.barcode);
    await expect(
      device.page.getByLabel(`Quantity for ${unit.unitCode}`, { exact: true }),
    ).toBeVisible();
  }
}

async function orderAndReceiveShortages(warehouse: Warehouse) {
  const shortages = warehouse.units.map(unit => [unit.barcode, unit.restockTarget - unit.onHand]);
  const shipment = await shipToUnits(warehouse, Object.fromEntries(shortages));
  const counts = shipment.lines.map(line => ({ quantity: line.expectedQty }));
  await receiveShipment(warehouse.buyer, shipment, ...counts);
}

test('40 bins scanned offline become one order with 40 allocations', async ({
  createWarehouse,
  openDevice,
}) => {
  test.slow();
  const warehouse = await createWarehouse(AISLE);
  const device = await openDevice({ user: warehouse.buyer });
  const { page } = device;
  await device.setOffline(true);
  await openRestock(device);

  await scanAisle(device, warehouse);
  await device.setOffline(false);
  await page.getByRole('button', { name: 'Review cart' }).click();
  await submitCart(page);

  await expect.poll(() => listOrders(warehouse)).toMatchObject([{ status: 'pending' }]);
  const [order] = await listOrders(warehouse);
  const { lines } = await warehouse.buyer.api.get<Order>(`/orders/${order?.id}`);
  const allocations = lines.flatMap(line => line.allocations);
  expect(allocations.map(item => [item.storageUnitId, item.quantity]).sort()).toEqual(
    warehouse.units.map(unit => [unit.id, 50 - unit.onHand]).sort(),
  );
});

test('the same 40 scans add nothing once the order is received', async ({
  createWarehouse,
  openDevice,
}) => {
  test.slow();
  const warehouse = await createWarehouse(AISLE);
  const device = await openDevice({ user: warehouse.buyer });
  await orderAndReceiveShortages(warehouse);
  await expect(device.page.getByText('Nothing is below target')).toBeVisible();
  await openRestock(device);

  await scanAisle(device, warehouse);

  await expect(device.page.getByText('Cart · 0 parts')).toBeVisible();
  const cart = await warehouse.buyer.api.get<Cart>(`/sites/${warehouse.site.id}/cart`);
  expect(cart.allocations.filter(allocation => allocation.quantity > 0)).toEqual([]);
});

test('a count made offline reaches a teammate', async ({ createWarehouse, openDevice }) => {
  const { buyer, teammate, units } = await createWarehouse({ units: [{ unitCode: 'U-1' }] });
  const device = await openDevice({ user: buyer });
  const teammateDevice = await openDevice({ user: teammate });
  await teammateDevice.navigate('UnitDetail', { storageUnitId: units[0]?.id });
  await device.setOffline(true);
  await device.navigate('UnitDetail', { storageUnitId: units[0]?.id });

  await device.page.getByRole('button', { name: 'Count', exact: true }).click();
  await device.page.getByLabel('Pieces in U-1', { exact: true }).fill('7');
  await device.page.getByRole('button', { name: 'Save count' }).click();
  await expect(device.page.getByText('Waiting to send')).toBeVisible();
  await device.setOffline(false);

  await expect(teammateDevice.page.getByText('43 below target')).toBeVisible();
});

test('more low units than one order holds are ordered in two', async ({
  createWarehouse,
  openDevice,
}) => {
  test.slow();
  const partNumbers = Array.from({ length: 402 }, (_, index) => `PART-${index}`);
  const warehouse = await createWarehouse({
    products: partNumbers.map(partNumber => ({ partNumber })),
    units: partNumbers.flatMap(partNumber => Array.from({ length: 5 }, () => ({ partNumber }))),
  });
  const device = await openDevice({ user: warehouse.buyer });
  const { page } = device;
  await device.navigate('LowStock');
  await page.getByRole('button', { name: 'Add all to cart' }).click();

  await submitCart(page);
  await expect(page.getByRole('button', { name: 'Pending' })).toBeVisible();
  await openTab(page, 'Cart');
  await submitCart(page);

  await expect
    .poll(() => listOrders(warehouse))
    .toMatchObject([
      { status: 'pending', lineCount: 2 },
      { status: 'pending', lineCount: 400 },
    ]);
});

for (const paper of ['Letter', 'A4']) {
  test(`the ${paper} label PDF decodes to every unit's barcode`, async ({
    createWarehouse,
    openDevice,
  }) => {
    const warehouse = await createWarehouse({
      ...AISLE,
      units: [...AISLE.units!, { barcode: 'lower case/Ü-0001' }, { barcode: '0012345' }],
    });
    const device = await openDevice({ user: warehouse.buyer });
    await device.navigate('LowStock');

    await device.page.getByRole('button', { name: 'Bin labels' }).click();
    await device.page.getByRole('radio', { name: paper }).click();
    await device.page.getByRole('button', { name: 'Share PDF' }).click();

    const barcodes = await decodePdfBarcodes((await device.readSharedFile()).content);
    expect(barcodes.sort()).toEqual(warehouse.units.map(unit => unit.barcode).sort());
  });
}
