import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createProduct,
  createSite,
  createStorageUnit,
  createSupplier,
} from '../../../dev/testing/factories';
import { renderApp, type TestApp } from '../../../dev/testing/renderApp';
import { createShipment, createShipmentLine } from '../../../dev/testing/shipmentFactories';
import { navigationRef } from '../../navigation/navigationRef';
import type { ScannerParameters } from '../../navigation/routes';
import type { Shipment } from '../../services/generated';

const product = createProduct({ partNumber: 'SFP-10G-SR' });
const unit = createStorageUnit({ barcode: 'BIN-1', unitCode: 'B-01' });
const otherSite = createSite({ id: randomUUID(), code: 'DAL2', name: 'Dallas North' });
const otherSiteUnit = createStorageUnit({ siteId: otherSite.id, barcode: 'FAR-1' });

function renderWarehouse(shipments: Shipment[] = []) {
  return renderApp({
    sites: [createSite(), otherSite],
    products: [product],
    storageUnits: [unit, otherSiteUnit],
    arrange({ server }) {
      server.setResponse('listShipments', { items: shipments, nextCursor: null });
      if (shipments[0]) {
        server.setResponse('getShipment', shipments[0]);
      }
    },
  });
}

async function scanWithCamera(app: TestApp, parameters: ScannerParameters, value: string) {
  await app.navigate('Scanner', parameters);
  await waitFor(() => expect(app.device.camera.isActive()).toBe(true));
  app.device.camera.emitFrame(value);
}

function waitForRoute(name: string, params: object) {
  return waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params }));
}

describe("the header's scanner", () => {
  it('opens the product of a supplier label', async () => {
    const app = await renderWarehouse();

    await scanWithCamera(app, { mode: 'anything' }, '[)>\u001e06\u001d1PSFP-10G-SR\u001dQ4');

    await waitForRoute('ProductDetail', { productId: product.id });
  });

  it('opens the storage unit of a bin label', async () => {
    const app = await renderWarehouse();

    await scanWithCamera(app, { mode: 'anything' }, unit.barcode);

    await waitForRoute('UnitDetail', { storageUnitId: unit.id });
  });

  it('leads to Restock', async () => {
    const app = await renderWarehouse();
    await app.navigate('Scanner', { mode: 'anything' });

    await app.user.press(await screen.findByRole('button', { name: 'Restock bins' }));

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Restock'));
  });

  it('names the suppliers when several offer the part', async () => {
    const otherSupplier = createSupplier({ id: randomUUID(), name: 'Tristate Cable' });
    const app = await renderApp({
      suppliers: [createSupplier(), otherSupplier],
      products: [product, { ...product, id: randomUUID(), supplierId: otherSupplier.id }],
    });

    await scanWithCamera(app, { mode: 'anything' }, product.partNumber);

    expect(await screen.findByText('SFP-10G-SR · Tristate Cable')).toBeOnTheScreen();
  });

  it('offers a choice when a code is both a part number and a tracking number', async () => {
    const shipment = createShipment({ trackingNumber: product.partNumber });
    const app = await renderWarehouse([shipment]);
    await scanWithCamera(app, { mode: 'anything' }, product.partNumber);

    await app.user.press(await screen.findByText(`Shipment ${shipment.number}`));

    await waitForRoute('ShipmentDetail', { shipmentId: shipment.id });
  });

  it('stays open and shows a code that matches nothing', async () => {
    const app = await renderWarehouse();

    await scanWithCamera(app, { mode: 'anything' }, 'UNKNOWN-1');

    expect(await screen.findByText('No match at this site')).toBeOnTheScreen();
    expect(screen.getByText('UNKNOWN-1')).toBeOnTheScreen();
  });
});

describe('shipment mode', () => {
  it("opens the shipment of a carrier's long barcode", async () => {
    const shipment = createShipment({ trackingNumber: '779017972697' });
    const app = await renderWarehouse([shipment]);

    await scanWithCamera(app, { mode: 'shipment' }, '1001921334250001000300779017972697');

    await waitForRoute('ShipmentDetail', { shipmentId: shipment.id });
  });

  it('does not open a product', async () => {
    const app = await renderWarehouse();

    await scanWithCamera(app, { mode: 'shipment' }, product.partNumber);

    expect(await screen.findByText('Shipment not found at this site')).toBeOnTheScreen();
  });
});

describe('storage unit mode', () => {
  const parameters: ScannerParameters = { mode: 'storageUnit', productId: product.id };

  it('returns the unit to the allocation sheet', async () => {
    const app = await renderWarehouse();
    await app.navigate('Allocation', { productId: product.id });

    await scanWithCamera(app, parameters, unit.barcode);

    await waitForRoute('Allocation', { productId: product.id });
    expect(await screen.findByDisplayValue('32')).toBeOnTheScreen();
  });

  it('switches to the site that has the unit', async () => {
    const app = await renderWarehouse();
    await scanWithCamera(app, parameters, otherSiteUnit.barcode);

    await app.user.press(await screen.findByRole('button', { name: 'Switch to DAL2' }));

    expect(await screen.findByLabelText(/^Change site, .*Dallas North/)).toBeOnTheScreen();
  });

  it('asks before a site switch discards unsaved rows', async () => {
    const app = await renderWarehouse();
    await app.navigate('Allocation', { productId: product.id, storageUnitId: unit.id });
    await screen.findByDisplayValue('32');
    await scanWithCamera(app, parameters, otherSiteUnit.barcode);

    await app.user.press(await screen.findByRole('button', { name: 'Switch to DAL2' }));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('says that the unit is not found when the server is unreachable', async () => {
    const app = await renderWarehouse();
    app.server.setReachable(false);

    await scanWithCamera(app, parameters, otherSiteUnit.barcode);

    expect(await screen.findByText('Unit not found at this site')).toBeOnTheScreen();
  });
});

describe('receive mode', () => {
  it('stays open and lists each count', async () => {
    const line = createShipmentLine({ partNumber: 'SFP-10G-SR', expectedQty: 20 });
    const shipment = createShipment({ lines: [line] });
    const app = await renderWarehouse([shipment]);
    await app.navigate('Receive', { shipmentId: shipment.id });
    await screen.findByText(line.name);

    await scanWithCamera(app, { mode: 'receiveLine', shipmentId: shipment.id }, line.partNumber);
    app.device.wedge.emitScan(line.partNumber);

    expect(await screen.findByText('2 of 20')).toBeOnTheScreen();
    expect(screen.getByText('1 of 20')).toBeOnTheScreen();
  });
});
