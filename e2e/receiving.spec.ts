import type { Page } from '@playwright/test';
import { receiveShipment, shipOrder, shipToUnits } from '../dev/fixtures/shipments';
import type { Warehouse, WarehouseDefinition } from '../dev/fixtures/warehouse';
import type { CatalogPage, Order, PageOrderSummary, Shipment } from '../src/services/generated';
import type { Device } from './harness/Device';
import { createPhoto } from './harness/support';
import { expect, type Fixtures, test } from './harness/test';

const CATALOG: WarehouseDefinition = {
  products: [
    { partNumber: 'SFP-10G-SR', name: '10G transceiver' },
    { partNumber: 'CAT6-2M', name: 'Patch cord', gtin: '036000291452', packQuantity: 6 },
  ],
  units: [
    { barcode: 'BIN-1', partNumber: 'SFP-10G-SR', restockTarget: 50, onHand: 30 },
    { barcode: 'BIN-2', partNumber: 'CAT6-2M' },
  ],
};

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const getQuantityField = (page: Page, partNumber: string) =>
  page.getByRole('textbox', { name: `Quantity of ${partNumber}` });

function getShipment({ buyer }: Warehouse, { id }: Shipment) {
  return buyer.api.get<Shipment>(`/shipments/${id}`);
}

/** Ships 20 transceivers and signs the receiver in. */
async function arrangeDelivery({
  createWarehouse,
  openDevice,
}: Pick<Fixtures, 'createWarehouse' | 'openDevice'>) {
  const warehouse = await createWarehouse(CATALOG);
  const shipment = await shipToUnits(warehouse, { 'BIN-1': 20 });
  return { warehouse, shipment, device: await openDevice({ user: warehouse.teammate }) };
}

async function startReceiving(device: Device, { id }: Shipment) {
  await device.navigate('ShipmentDetail', { shipmentId: id });
  await device.page.getByRole('button', { name: 'Receive', exact: true }).click();
  await expect(getButton(device.page, 'Submit receipt')).toBeVisible();
}

async function submitQuantity({ page }: Device, quantity: number) {
  await getQuantityField(page, 'SFP-10G-SR').fill(String(quantity));
  await expect(page.getByText(`${quantity} of 20`).last()).toBeVisible();
  await getButton(page, 'Submit receipt').click();
}

test('receiving 12 of 20 leaves the shipment partially received', async ({
  createWarehouse,
  openDevice,
}) => {
  const { warehouse, shipment, device } = await arrangeDelivery({ createWarehouse, openDevice });
  const { page } = device;

  await page.getByRole('tab', { name: 'Shipments' }).click();
  await getButton(page, 'Scan a shipping label').click();
  await device.scan(shipment.trackingNumber);
  await page.getByRole('button', { name: 'Receive', exact: true }).click();
  await expect(getButton(page, 'Submit receipt')).toBeVisible();
  await device.scan('SFP-10G-SR');
  await expect(getQuantityField(page, 'SFP-10G-SR')).toHaveValue('1');
  await submitQuantity(device, 12);

  await expect(page.getByText('Partially received').last()).toBeVisible();
  await expect
    .poll(() => getShipment(warehouse, shipment))
    .toMatchObject({ status: 'partially_received', lines: [{ receivedQty: 12 }] });
});

test('an order goes from the cart to delivered, and its parts into stock', async ({
  createWarehouse,
  openDevice,
}) => {
  const warehouse = await createWarehouse(CATALOG);
  const { buyer, site } = warehouse;
  const storageUnitId = warehouse.getUnit('BIN-1').id;
  const productId = warehouse.getProduct('SFP-10G-SR').id;
  const changes = [{ productId, storageUnitId, quantity: 20, baseVersion: 0 }];
  await buyer.api.put(`/sites/${site.id}/cart`, { changes });
  const device = await openDevice({ user: buyer });
  const { page } = device;

  await page.getByRole('tab', { name: 'Cart' }).click();
  await getButton(page, 'Submit order').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Place order/ })
    .click();
  await expect(page.getByText('Pending').last()).toBeVisible();
  const listOrders = () => buyer.api.get<PageOrderSummary>(`/orders?siteId=${site.id}`);
  await expect.poll(async () => (await listOrders()).items).toHaveLength(1);
  const [summary] = (await listOrders()).items;
  const order = await buyer.api.get<Order>(`/orders/${summary?.id}`);
  const shipment = await shipOrder(warehouse, order);

  await page.getByRole('tab', { name: 'Shipments' }).click();
  await getButton(page, new RegExp(`${shipment.number} · `)).click();
  await page.getByRole('button', { name: 'Receive', exact: true }).click();
  await getButton(page, 'Receive all').click();
  await getButton(page, 'Submit receipt').click();
  await getButton(page, `Order ${order.number}`).last().click();

  await expect(page.getByText('Delivered').last()).toBeVisible();
  await expect
    .poll(() => buyer.api.get<Order>(`/orders/${order.id}`))
    .toMatchObject({ status: 'delivered' });
  const { storageUnits } = await buyer.api.get<CatalogPage>(`/sites/${site.id}/catalog`);
  expect(storageUnits.find(unit => unit.id === storageUnitId)?.onHand).toBe(50);
});

test('scanning one part twice counts 2 in one row', async ({ createWarehouse, openDevice }) => {
  const warehouse = await createWarehouse(CATALOG);
  const device = await openDevice({ user: warehouse.teammate });
  await startReceiving(device, await shipToUnits(warehouse, { 'BIN-1': 20 }));

  await device.typeWedgeScan('SFP-10G-SR');
  await device.typeWedgeScan('SFP-10G-SR');

  await expect(getQuantityField(device.page, 'SFP-10G-SR')).toHaveValue('2');
});

test("scanning a 6-pack's GTIN ten times counts 60", async ({ createWarehouse, openDevice }) => {
  const warehouse = await createWarehouse(CATALOG);
  const device = await openDevice({ user: warehouse.teammate });
  await startReceiving(device, await shipToUnits(warehouse, { 'BIN-2': 60 }));

  for (let scanCount = 0; scanCount < 10; scanCount += 1) {
    await device.typeWedgeScan('036000291452');
  }

  await expect(getQuantityField(device.page, 'CAT6-2M')).toHaveValue('60');
});

const CARRIER_LABELS = [
  ['FedEx', '779017972697', '1001921334250001000300779017972697'],
  ['USPS', '9400111206206406260787', '420787459400111206206406260787'],
  ['USPS, with a separator,', '9400111206206406260787', '42078745\x1d9400111206206406260787'],
] as const;

for (const [carrier, trackingNumber, label] of CARRIER_LABELS) {
  test(`a label from ${carrier} opens its shipment`, async ({ createWarehouse, openDevice }) => {
    const warehouse = await createWarehouse(CATALOG);
    await shipToUnits(warehouse, { 'BIN-2': 6 }, { trackingNumber: 'OTHER' });
    const shipment = await shipToUnits(warehouse, { 'BIN-1': 20 }, { trackingNumber });
    const device = await openDevice({ user: warehouse.teammate });

    await device.navigate('Scanner', { mode: 'shipment' });
    await device.scan(label);

    await expect(device.page.getByRole('heading', { name: shipment.number })).toBeVisible();
  });
}

test('a receipt whose response is lost counts once', async ({ createWarehouse, openDevice }) => {
  const { warehouse, shipment, device } = await arrangeDelivery({ createWarehouse, openDevice });
  const { page } = device;
  await startReceiving(device, shipment);
  await page.route(
    '**/receive',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const repeatedResponse = page.waitForResponse('**/receive');

  await submitQuantity(device, 12);
  await repeatedResponse;

  await expect(page.getByRole('group', { name: /^Receipt by/ })).toHaveCount(1);
  expect(await getShipment(warehouse, shipment)).toMatchObject({ lines: [{ receivedQty: 12 }] });
});

test('a receipt made offline keeps its date when it is sent a day later', async ({
  createWarehouse,
  openDevice,
}) => {
  const { warehouse, shipment, device } = await arrangeDelivery({ createWarehouse, openDevice });
  const { page } = device;
  await startReceiving(device, shipment);
  const dayMs = 24 * 60 * 60 * 1000;
  const yesterday = Date.now() - dayMs;

  await device.setOffline(true);
  await page.clock.setSystemTime(yesterday);
  await submitQuantity(device, 12);
  await expect(page.getByRole('group', { name: /^Receipt by/ })).toContainText('Waiting to send');
  await page.clock.setSystemTime(Date.now());
  await device.restart();
  await device.setOffline(false);

  await expect.poll(async () => (await getShipment(warehouse, shipment)).receipts).toHaveLength(1);
  const { receipts } = await getShipment(warehouse, shipment);
  const dayOffsets = receipts.map(({ receivedAt }) => (Date.parse(receivedAt) - yesterday) / dayMs);
  expect(dayOffsets).toEqual([expect.closeTo(0)]);
});

test("a receipt that overlaps a teammate's is added once the worker confirms it", async ({
  createWarehouse,
  openDevice,
}) => {
  const { warehouse, shipment, device } = await arrangeDelivery({ createWarehouse, openDevice });
  await startReceiving(device, shipment);
  await device.setOffline(true);
  await submitQuantity(device, 8);
  await receiveShipment(warehouse.buyer, shipment, { quantity: 12 });

  await device.setOffline(false);
  await getButton(device.page, 'Add my count').click();

  await expect
    .poll(() => getShipment(warehouse, shipment))
    .toMatchObject({ status: 'received', lines: [{ receivedQty: 20 }] });
});

async function submitDamageWithPhoto(device: Device) {
  const { page } = device;
  await getButton(page, /^Damage, note and photos/).click();
  await getButton(page, 'Increase Damaged quantity').click();
  const libraryButton = getButton(page, 'Choose photos from the library');
  await device.pickPhotos(libraryButton, [await createPhoto('carton')]);
  await expect(getButton(page, 'View photo 1')).toBeVisible();
  await getButton(page, 'Done').click();
  await getButton(page, 'Submit receipt').click();
}

test("a teammate sees a receipt's photo", async ({ createWarehouse, openDevice }) => {
  const { warehouse, shipment, device } = await arrangeDelivery({ createWarehouse, openDevice });
  await startReceiving(device, shipment);

  await submitDamageWithPhoto(device);

  const buyerDevice = await openDevice({ user: warehouse.buyer });
  await buyerDevice.navigate('ShipmentDetail', { shipmentId: shipment.id });
  await expect(getButton(buyerDevice.page, 'View photo 1')).toBeVisible();
});

test('damage recorded offline is reported with its photo', async ({
  createWarehouse,
  openDevice,
}) => {
  const { shipment, device } = await arrangeDelivery({ createWarehouse, openDevice });
  const { page } = device;
  await startReceiving(device, shipment);
  await device.setOffline(true);
  await submitDamageWithPhoto(device);
  await expect(getButton(page, 'Edit count')).toBeVisible();
  await device.setOffline(false);

  await getButton(page, 'Report a problem').click();
  await getButton(page, 'Send ticket').click();

  const subject = `Damaged parts in shipment ${shipment.number}`;
  await expect(page.getByRole('heading', { name: subject })).toBeVisible();
  await expect(getButton(page, 'View photo 1')).toBeVisible();
});
