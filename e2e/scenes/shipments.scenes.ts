import { randomUUID } from 'node:crypto';
import { receiveShipment, shipToUnits } from '../../dev/fixtures/shipments';
import type { Warehouse } from '../../dev/fixtures/warehouse';
import type { PageShipment, ShipmentStatus } from '../../src/services/generated';
import { declareQueryScenes } from '../harness/declareQueryScenes';
import type { Device } from '../harness/Device';
import { scene } from '../harness/scene';
import { createPhoto } from '../harness/support';
import { expect } from '../harness/test';

const LONG_NAMES = {
  products: [
    {
      supplier: 'Consolidated Intercontinental Hyperscale Infrastructure Distribution GmbH',
      name: 'Bend-insensitive single-mode OS2 duplex patch cord with push-pull uniboot, yellow',
      partNumber: 'FOC-OS2-LCUPC-LCUPC-UNIBOOT-PLENUM-0030M-YL',
    },
  ],
  units: ['BIN-1', 'BIN-2'].map(barcode => ({
    barcode,
    building: 'North Campus Distribution Building 14',
    partNumber: 'FOC-OS2-LCUPC-LCUPC-UNIBOOT-PLENUM-0030M-YL',
  })),
};

async function findShipment({ buyer, site }: Warehouse, status: ShipmentStatus) {
  const page = await buyer.api.get<PageShipment>(`/shipments?siteId=${site.id}&status=${status}`);
  const [shipment] = page.items;
  if (shipment === undefined) {
    throw new Error(`The seed has no shipment with status ${status}`);
  }
  return shipment;
}

const getButton = ({ page }: Device, name: string | RegExp) => page.getByRole('button', { name });

async function waitForText(device: Device, text: string | RegExp) {
  await expect(device.page.getByText(text).last()).toBeVisible();
  return device;
}

async function openShipments(device: Device) {
  await device.navigate('Tabs', { screen: 'Shipments' });
  return device;
}

async function openReceive(device: Device, shipmentId: string) {
  await device.navigate('ShipmentDetail', { shipmentId });
  await device.navigate('Receive', { shipmentId });
  return waitForText(device, 'Submit receipt');
}

async function openLineDetails(device: Device) {
  await getButton(device, /^Damage, note and photos/)
    .first()
    .click();
}

async function submitAllOffline(device: Device) {
  await device.setOffline(true);
  await getButton(device, 'Receive all').click();
  await getButton(device, 'Submit receipt').click();
  return waitForText(device, 'Waiting to send');
}

scene('shipments', async ({ openDevice, seed, sizeName }) => {
  const device = await openShipments(await openDevice({ user: seed.teammate }));
  if (sizeName.startsWith('tablet')) {
    await getButton(device, /Partially received/).click();
    await waitForText(device, 'Contents');
  }
  return waitForText(device, 'At the dock');
});

scene('shipments-received', async ({ openDevice, seed }) => {
  const device = await openShipments(await openDevice({ user: seed.teammate }));
  await device.page.getByRole('radio', { name: 'Received' }).click();
  return waitForText(device, /00001-S1/);
});

scene('shipments-empty', async ({ openDevice, createWarehouse }) => {
  const device = await openDevice({ user: (await createWarehouse()).teammate });
  return waitForText(await openShipments(device), 'Nothing on its way');
});

declareQueryScenes('shipments', {
  path: /^\/shipments/,
  async open(device) {
    await openShipments(device);
    await device.page.getByRole('radio', { name: 'Received' }).click();
  },
});

scene('shipments-long-names', async ({ openDevice, createWarehouse }) => {
  const warehouse = await createWarehouse(LONG_NAMES);
  const shipment = await shipToUnits(warehouse, { 'BIN-1': 480_000, 'BIN-2': 20_000 });
  await receiveShipment(warehouse.buyer, shipment, { quantity: 125_000 });
  const device = await openShipments(await openDevice({ user: warehouse.teammate }));
  return waitForText(device, 'Partially received');
});

declareQueryScenes('shipment', {
  path: /^\/shipments/,
  open: device => device.navigate('ShipmentDetail', { shipmentId: randomUUID() }),
});

declareQueryScenes('receive', {
  path: /^\/shipments/,
  open: device => device.navigate('Receive', { shipmentId: randomUUID() }),
});

scene('shipments-search-offline', async ({ openDevice, seed }) => {
  const device = await openShipments(await openDevice({ user: seed.teammate }));
  await waitForText(device, 'At the dock');
  await device.setOffline(true);
  await device.page.getByRole('searchbox', { name: 'Search shipments' }).fill('1Z');
  return waitForText(device, /^Only inbound shipments/);
});

scene('shipments-no-match', async ({ openDevice, createWarehouse }) => {
  const { teammate } = await createWarehouse();
  const device = await openShipments(await openDevice({ user: teammate }));
  await device.page.getByRole('searchbox', { name: 'Search shipments' }).fill('1Z999');
  return waitForText(device, 'No shipments found');
});

scene('shipment-gone', async ({ openDevice, createWarehouse }) => {
  const device = await openDevice({ user: (await createWarehouse()).teammate });
  await device.navigate('ShipmentDetail', { shipmentId: randomUUID() });
  return waitForText(device, 'This shipment is no longer available');
});

scene('shipment-detail', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.teammate });
  await device.navigate('ShipmentDetail', { shipmentId: (await findShipment(seed, 'arrived')).id });
  return waitForText(device, 'Contents');
});

scene('shipment-receipts', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.teammate });
  const { id } = await findShipment(seed, 'received');
  await device.navigate('ShipmentDetail', { shipmentId: id });
  await getButton(device, 'Report a problem').scrollIntoViewIfNeeded();
  return device;
});

scene('shipment-undone-receipt', async ({ openDevice, createWarehouse }) => {
  const warehouse = await createWarehouse(LONG_NAMES);
  const shipment = await shipToUnits(warehouse, { 'BIN-1': 20 });
  await receiveShipment(warehouse.buyer, shipment, { quantity: 12 });
  const device = await openDevice({ user: warehouse.teammate });
  await device.navigate('ShipmentDetail', { shipmentId: shipment.id });
  await getButton(device, 'Undo this receipt').click();
  await getButton(device, 'Undo receipt').click();
  await device.page.getByText(/^Undone by/).scrollIntoViewIfNeeded();
  return device;
});

scene('shipment-unsent-receipt', async ({ openDevice, seed }) => {
  const { id } = await findShipment(seed, 'in_transit');
  const device = await openReceive(await openDevice({ user: seed.teammate }), id);
  await submitAllOffline(device);
  await getButton(device, 'Edit count').scrollIntoViewIfNeeded();
  return device;
});

scene('shipment-review', async ({ openDevice, seed }) => {
  const shipment = await findShipment(seed, 'arrived');
  const device = await openReceive(await openDevice({ user: seed.teammate }), shipment.id);
  await getButton(device, /^Increase Quantity/)
    .first()
    .click();
  await receiveShipment(seed.buyer, shipment, { quantity: 2 });
  await getButton(device, 'Submit receipt').click();
  return waitForText(device, 'Add my count');
});

scene('shipment-long-names', async ({ openDevice, createWarehouse }) => {
  const warehouse = await createWarehouse(LONG_NAMES);
  const shipment = await shipToUnits(
    warehouse,
    { 'BIN-1': 480_000, 'BIN-2': 20_000 },
    { trackingNumber: '1001921334250001000300779017972697', eta: '2026-01-05' },
  );
  const device = await openDevice({ user: warehouse.teammate });
  await device.navigate('ShipmentDetail', { shipmentId: shipment.id });
  return waitForText(device, 'Contents');
});

scene('receive', async ({ openDevice, seed }) => {
  const { id, lines } = await findShipment(seed, 'arrived');
  const device = await openReceive(await openDevice({ user: seed.teammate }), id);
  const partNumber = lines[0]?.partNumber ?? '';
  await device.scan(partNumber);
  return waitForText(device, `+1 ${partNumber}`);
});

scene('receive-wrong-part', async ({ openDevice, seed }) => {
  const { id } = await findShipment(seed, 'partially_received');
  const device = await openReceive(await openDevice({ user: seed.teammate }), id);
  await device.scan('SFP-10G-UNKNOWN');
  return waitForText(device, 'Not in this shipment');
});

scene('receive-complete', async ({ openDevice, seed }) => {
  const { id } = await findShipment(seed, 'arrived');
  const device = await openReceive(await openDevice({ user: seed.teammate }), id);
  await getButton(device, 'Hide camera').click();
  await getButton(device, 'Receive all').click();
  return waitForText(device, 'Everything is counted');
});

scene('receive-note-required', async ({ openDevice, seed }) => {
  const { id } = await findShipment(seed, 'arrived');
  const device = await openReceive(await openDevice({ user: seed.teammate }), id);
  await device.page
    .getByRole('textbox', { name: /^Quantity of/ })
    .first()
    .fill('40');
  return waitForText(device, 'Add a note');
});

scene('receive-line-details', async ({ openDevice, seed }) => {
  const { id } = await findShipment(seed, 'arrived');
  const device = await openReceive(await openDevice({ user: seed.teammate }), id);
  await openLineDetails(device);
  await getButton(device, 'Increase Damaged quantity').click();
  return waitForText(device, 'Close short');
});

scene('receive-damage', async ({ openDevice, seed }) => {
  const { id } = await findShipment(seed, 'arrived');
  const device = await openReceive(await openDevice({ user: seed.teammate }), id);
  await getButton(device, 'Receive all').click();
  await openLineDetails(device);
  await getButton(device, 'Increase Damaged quantity').click();
  const libraryButton = getButton(device, 'Choose photos from the library');
  await device.pickPhotos(libraryButton, [await createPhoto('corner')]);
  await expect(getButton(device, 'View photo 1')).toBeVisible();
  return waitForText(device, /^Set good to/);
});

scene('receive-long-names', async ({ openDevice, createWarehouse }) => {
  const warehouse = await createWarehouse(LONG_NAMES);
  const { id } = await shipToUnits(warehouse, { 'BIN-1': 480_000, 'BIN-2': 20_000 });
  return openReceive(await openDevice({ user: warehouse.teammate, isCameraAllowed: false }), id);
});
