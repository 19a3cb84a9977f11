import { importCatalog } from '../../dev/fixtures/warehouse';
import type { Device } from '../harness/Device';
import { scene } from '../harness/scene';
import { expect } from '../harness/test';
import { LONG_PRODUCT } from './buyerWarehouse';

const LONG_NAMES = {
  products: [{ partNumber: 'FOC-OM4-MPO24-LCUPC-PLENUM-0030M-AQ', name: LONG_PRODUCT.name }],
  units: [
    {
      partNumber: 'FOC-OM4-MPO24-LCUPC-PLENUM-0030M-AQ',
      building: 'North Campus Distribution Building 14',
      module: 'Cold aisle containment, north row',
      unitCode: 'NCDB14-CAC-NORTH-RACK-114-DRAWER-07',
      restockTarget: 500_000,
      onHand: 125_000,
    },
    { onHand: 0 },
  ],
};

async function scanUnit(device: Device, unit: { barcode: string; unitCode: string }) {
  await device.scan(unit.barcode);
  await expect(device.page.getByRole('button', { name: `Undo ${unit.unitCode}` })).toBeVisible();
}

scene('restock-empty', async ({ openDevice, createWarehouse }) => {
  const device = await openDevice({ user: (await createWarehouse()).buyer });
  await device.navigate('Restock');
  await expect(device.page.getByText('Walk the aisle')).toBeVisible();
  return device;
});

scene('restock-content', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await device.navigate('Restock');
  for (const barcode of ['ASH-1-0004', 'ASH-1-0003', 'ASH-1-0002', 'ASH-1-0001']) {
    await scanUnit(device, seed.getUnit(barcode));
  }
  return device;
});

scene('restock-offline-problems', async ({ openDevice, createWarehouse }) => {
  const { buyer, getUnit } = await createWarehouse({
    products: [{ partNumber: 'OM4', name: LONG_PRODUCT.name, moq: 100, unitPrice: '12480.50' }],
    units: [{}, { partNumber: 'OM4', module: 'Cold aisle containment, north row' }],
  });
  const device = await openDevice({ user: buyer });
  await device.setOffline(true);
  await device.navigate('Restock');
  for (const barcode of ['BIN-1', 'BIN-2']) {
    await scanUnit(device, getUnit(barcode));
  }
  return device;
});

scene('restock-camera-denied', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer, isCameraAllowed: false });
  await device.navigate('Restock');
  await scanUnit(device, seed.getUnit('ASH-1-0001'));
  return device;
});

scene('restock-unknown-code', async ({ openDevice, createWarehouse }) => {
  const device = await openDevice({ user: (await createWarehouse()).buyer });
  await device.navigate('Restock');
  await device.page.getByRole('button', { name: 'Type a code' }).click();
  await device.page.getByRole('textbox', { name: 'Code on the label' }).fill('ASH-9-9999');
  await device.page.getByRole('button', { name: 'Enter code' }).click();
  await expect(device.page.getByText('Unit not found at this site')).toBeVisible();
  return device;
});

scene('restock-count', async ({ openDevice, seed }) => {
  const device = await openDevice({ user: seed.buyer });
  await device.navigate('Restock');
  await scanUnit(device, seed.getUnit('ASH-1-0001'));
  await device.page.getByRole('button', { name: /^Count/ }).click();
  await expect(device.page.getByRole('button', { name: 'Save count' })).toBeVisible();
  return device;
});

scene('low-stock-content', async ({ openDevice, seed, sizeName }) => {
  const device = await openDevice({ user: seed.buyer });
  await device.navigate('LowStock');
  const orderedRow = device.page.getByRole('button', { name: /\d on order/ }).first();
  await expect(orderedRow).toBeAttached();
  if (sizeName.startsWith('tablet')) {
    await orderedRow.click();
    await expect(device.page.getByText('Open orders')).toBeVisible();
  }
  return device;
});

scene('low-stock-empty', async ({ openDevice, createWarehouse }) => {
  const device = await openDevice({ user: (await createWarehouse()).buyer });
  await device.navigate('LowStock');
  await expect(device.page.getByText('Nothing is running low')).toBeVisible();
  return device;
});

scene('low-stock-long-names', async ({ openDevice, createWarehouse }) => {
  const device = await openDevice({ user: (await createWarehouse(LONG_NAMES)).buyer });
  await device.navigate('LowStock');
  await expect(device.page.getByText(LONG_PRODUCT.name)).toBeAttached();
  return device;
});

scene('unit-content', async ({ openDevice, seed }) => {
  const unit = seed.units.find(item => Object.keys(item.onOrderQuantities).length > 0);
  const device = await openDevice({ user: seed.buyer });
  await device.navigate('UnitDetail', { storageUnitId: unit?.id });
  await expect(device.page.getByText('Open orders')).toBeVisible();
  return device;
});

scene('unit-offline', async ({ openDevice, createWarehouse }) => {
  const { buyer, getUnit } = await createWarehouse({ units: [{}] });
  const device = await openDevice({ user: buyer });
  await device.setOffline(true);
  await device.navigate('UnitDetail', { storageUnitId: getUnit('BIN-1').id });
  await expect(device.page.getByText('Available when online')).toBeVisible();
  return device;
});

scene('unit-long-names-loading', async ({ openDevice, createWarehouse }) => {
  const { buyer, getUnit } = await createWarehouse(LONG_NAMES);
  const device = await openDevice({ user: buyer });
  await device.holdRequests(/\/history$/);
  await device.navigate('UnitDetail', { storageUnitId: getUnit('BIN-1').id });
  await expect(device.page.getByText(LONG_PRODUCT.name)).toBeAttached();
  return device;
});

scene('unit-history', async ({ openDevice, seed }) => {
  const unit = seed.units.find(item => Object.keys(item.onOrderQuantities).length > 0);
  const device = await openDevice({ user: seed.buyer });
  await device.navigate('UnitDetail', { storageUnitId: unit?.id });
  await expect(device.page.getByText('Open orders')).toBeVisible();
  await device.setOffline(true);
  await device.page.getByRole('button', { name: 'Count', exact: true }).click();
  await device.page.getByRole('button', { name: 'Save count' }).click();
  await expect(device.page.getByRole('dialog')).toBeHidden();
  await device.page.getByRole('button', { name: 'Bin labels' }).scrollIntoViewIfNeeded();
  return device;
});

scene('unit-history-error', async ({ openDevice, createWarehouse }) => {
  const { buyer, getUnit } = await createWarehouse({ units: [{ onHand: 50 }] });
  const device = await openDevice({ user: buyer });
  await device.failRequests(/\/history$/);
  await device.navigate('UnitDetail', { storageUnitId: getUnit('BIN-1').id });
  await device.page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
  return device;
});

scene('unit-removed', async ({ backend, openDevice, createWarehouse }) => {
  const { buyer, site, getUnit } = await createWarehouse({ units: [{}, {}] });
  await importCatalog(backend, site, { units: [{}], shouldRemoveMissing: true });
  const device = await openDevice({ user: buyer });
  await device.navigate('UnitDetail', { storageUnitId: getUnit('BIN-2').id });
  await expect(device.page.getByText('This unit is no longer in use')).toBeVisible();
  return device;
});

for (const [name, button, sheetText] of [
  ['unit-product-picker', 'Change', 'Search to find other parts.'],
  ['unit-labels', 'Bin labels', 'All modules'],
] as const) {
  scene(name, async ({ openDevice, seed }) => {
    const device = await openDevice({ user: seed.buyer });
    await device.navigate('UnitDetail', { storageUnitId: seed.getUnit('ASH-1-0001').id });
    await device.page.getByRole('button', { name: button, exact: true }).click();
    await expect(device.page.getByText(sheetText)).toBeAttached();
    return device;
  });
}
