import { shipToUnits } from '../../dev/fixtures/shipments';
import { scene } from '../harness/scene';
import { expect } from '../harness/test';

const LONG_NAME = 'OM4 LC-LC duplex patch cable, bend-insensitive, low smoke zero halogen, 15 m';

scene('scanner-ready', async ({ createWarehouse, openDevice }) => {
  const device = await openDevice({ user: (await createWarehouse()).buyer });
  await device.navigate('Scanner', { mode: 'anything' });
  await expect(device.page.getByRole('button', { name: 'Turn torch on' })).toBeVisible();
  return device;
});

scene('scanner-other-site', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse({
    otherSites: [{ site: { name: 'Dallas North' }, units: [{ barcode: 'DAL-2-0007' }] }],
  });
  const device = await openDevice({ user: buyer });
  await device.navigate('Scanner', { mode: 'anything' });
  await device.page.getByRole('button', { name: 'Turn torch on' }).click();
  await device.scan('1Z999AA10123456784');
  await device.scan('DAL-2-0007');
  await expect(device.page.getByRole('button', { name: /^Switch to/ })).toBeVisible();
  return device;
});

scene('scanner-choice', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse({
    products: ['Tristate Cable', 'Fiberline Supply'].map(supplier => ({
      supplier,
      partNumber: 'OM4-LC-15M',
      name: LONG_NAME,
    })),
  });
  const device = await openDevice({ user: buyer });
  await device.navigate('Scanner', { mode: 'anything' });
  await device.scan('OM4-LC-15M');
  await expect(device.page.getByRole('heading', { name: '2 matches' })).toBeVisible();
  return device;
});

scene('scanner-denied', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse();
  const device = await openDevice({ user: buyer, isCameraAllowed: false });
  await device.navigate('Scanner', { mode: 'shipment' });
  await expect(device.page.getByText('Camera access is off')).toBeVisible();
  return device;
});

const STOCKED_SITE = {
  products: [{ partNumber: 'OM4-LC-15M', name: LONG_NAME }],
  units: [{ barcode: 'BIN-1', partNumber: 'OM4-LC-15M' }],
};

scene('scanner-panel', async ({ createWarehouse, openDevice }) => {
  const warehouse = await createWarehouse(STOCKED_SITE);
  const shipment = await shipToUnits(warehouse, { 'BIN-1': 20 });
  const device = await openDevice({ user: warehouse.buyer });
  await device.navigate('Receive', { shipmentId: shipment.id });
  await expect(device.page.getByRole('button', { name: 'Turn torch on' })).toBeVisible();
  await device.scan('OM4-LC-15M');
  await expect(device.page.getByText('+1 OM4-LC-15M')).toBeVisible();
  return device;
});

scene('scanner-panel-denied', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse(STOCKED_SITE);
  const device = await openDevice({ user: buyer, isCameraAllowed: false });
  await device.navigate('Restock');
  await expect(device.page.getByText('Camera access is off')).toBeVisible();
  return device;
});
