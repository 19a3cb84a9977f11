import type { Page } from '@playwright/test';
import type { Device } from './harness/Device';
import { expect, test } from './harness/test';

const TRANSCEIVER = { partNumber: 'SFP-10G-SR', name: '10G SR transceiver', gtin: '036000291452' };

async function openScanner({ page }: Device): Promise<void> {
  await page.getByRole('button', { name: 'Open scanner' }).click();
  await expect(page.getByRole('button', { name: 'Close scanner' })).toBeVisible();
}

function getProductHeading(page: Page) {
  return page.getByRole('heading', { name: TRANSCEIVER.name });
}

test('with the camera denied, a typed code opens its product', async ({
  createWarehouse,
  openDevice,
}) => {
  const { buyer } = await createWarehouse({ products: [TRANSCEIVER] });
  const device = await openDevice({ user: buyer, isCameraAllowed: false });
  const { page } = device;
  await openScanner(device);
  await expect(page.getByText('Camera access is off')).toBeVisible();

  await page.getByLabel('Code on the label').fill('sfp-10g-sr');
  await page.getByRole('button', { name: 'Enter code' }).click();

  await expect(getProductHeading(page)).toBeVisible();
});

test('a wedge scanner is read with no field focused', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse({ products: [TRANSCEIVER] });
  const device = await openDevice({ user: buyer });
  await openScanner(device);

  await device.typeWedgeScan(TRANSCEIVER.partNumber);

  await expect(getProductHeading(device.page)).toBeVisible();
});

test('a code in 30 consecutive frames counts once', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse();
  const device = await openDevice({ user: buyer });
  const { page } = device;
  await openScanner(device);
  await expect(page.getByRole('button', { name: 'Turn torch on' })).toBeVisible();
  // On a busy machine, two frames could be further apart than the interval for a new scan.
  await page.clock.setFixedTime(Date.now());

  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
      window.previewDevice.cameraFrames.emit(['REPEATED-LABEL']);
      await new Promise(requestAnimationFrame);
    }
  });
  // Codes are handled in order, so this one shows after every repeat would have.
  await device.scan('LAST-LABEL');

  await expect(page.getByText('LAST-LABEL', { exact: true })).toBeVisible();
  await expect(page.getByText('REPEATED-LABEL', { exact: true })).toHaveCount(1);
});

for (const [format, code] of [
  ['UPC-A', '036000291452'],
  ['EAN-13', '0036000291452'],
] as const) {
  test(`a product's ${format} form opens it`, async ({ createWarehouse, openDevice }) => {
    const { buyer } = await createWarehouse({ products: [TRANSCEIVER, {}] });
    const device = await openDevice({ user: buyer });
    await openScanner(device);

    await device.scan(code);

    await expect(getProductHeading(device.page)).toBeVisible();
  });
}

test('a part is found offline', async ({ createWarehouse, openDevice }) => {
  const { buyer } = await createWarehouse({ products: [TRANSCEIVER] });
  const device = await openDevice({ user: buyer });
  await device.setOffline(true);
  await openScanner(device);

  await device.scan(TRANSCEIVER.partNumber);

  await expect(getProductHeading(device.page)).toBeVisible();
});

test('a unit of another permitted site offers the switch', async ({
  createWarehouse,
  openDevice,
}) => {
  const { buyer } = await createWarehouse({ otherSites: [{ units: [{ barcode: 'FAR-1' }] }] });
  const device = await openDevice({ user: buyer });
  const { page } = device;
  await openScanner(device);

  await device.scan('FAR-1');
  await page.getByRole('button', { name: 'Switch to DC-B' }).click();

  await expect(page.getByRole('button', { name: /^Change site, .*Site B/ })).toBeVisible();
});

test('a unit of a site that is not permitted is only not found', async ({
  createWarehouse,
  openDevice,
}) => {
  const warehouse = await createWarehouse({
    products: [TRANSCEIVER],
    otherSites: [{ units: [{ barcode: 'FAR-1' }], isPermitted: false }],
  });
  const device = await openDevice({ user: warehouse.buyer });
  const productId = warehouse.getProduct(TRANSCEIVER.partNumber).id;
  await device.navigate('Scanner', { mode: 'storageUnit', productId });

  await device.scan('FAR-1');

  await expect(device.page.getByText('Unit not found at this site', { exact: true })).toBeVisible();
  await expect(device.page.getByRole('button', { name: /^Switch to/ })).toHaveCount(0);
});
