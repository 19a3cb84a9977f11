import type { Page } from '@playwright/test';
import { toBuffer } from 'bwip-js/node';
import type { PageOrderSummary } from '../src/services/generated';
import { expect, test } from './harness/test';

/** Gives the page a webcam whose picture is the PNG image `png`. */
function showToWebcam(page: Page, png: Buffer) {
  return page.evaluate(async base64 => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), {
      width: image.width,
      height: image.height,
    });
    setInterval(() => canvas.getContext('2d')?.drawImage(image, 0, 0), 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, png.toString('base64'));
}

test('keeps the saved catalog across a restart in airplane mode', async ({
  createWarehouse,
  openDevice,
}) => {
  const warehouse = await createWarehouse({ products: [{ name: '10G transceiver' }] });
  const device = await openDevice({ user: warehouse.buyer });

  await device.setOffline(true);
  await device.restart();
  await device.navigate('Tabs', { screen: 'Catalog' });

  await expect(device.page.getByText('10G transceiver')).toBeVisible();
});

test('starts in a second tab only after the first one closes', async ({ openDevice }) => {
  const { page } = await openDevice();
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await expect(secondTab.getByText('Stowline is open in another tab')).toBeVisible();

  await page.close();

  await expect(secondTab.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('decodes a barcode that the webcam sees', async ({ createWarehouse, openDevice }) => {
  const warehouse = await createWarehouse({
    products: [{ name: '10G transceiver', partNumber: 'SFP-10G-SR' }],
  });
  const device = await openDevice({ user: warehouse.buyer });
  const label = await toBuffer({
    bcid: 'code128',
    text: 'SFP-10G-SR',
    padding: 20,
    backgroundcolor: 'FFFFFF',
  });
  await showToWebcam(device.page, label);

  await device.page.getByRole('button', { name: 'Open scanner' }).click();

  await expect(device.page.getByRole('heading', { name: '10G transceiver' })).toBeVisible();
});

test('shares an order as a document that prints to a PDF', async ({ seed, openDevice }) => {
  const { items } = await seed.buyer.api.get<PageOrderSummary>(
    `/orders?siteId=${seed.site.id}&status=pending`,
  );
  const device = await openDevice({ user: seed.buyer });
  await device.navigate('OrderDetail', { orderId: items[0]?.id });

  await device.page.getByRole('button', { name: 'Export PDF' }).click();

  expect((await device.printSharedFile()).toString()).toMatch(/^%PDF/);
});

test('starts the camera once the system settings allow it', async ({
  createWarehouse,
  openDevice,
}) => {
  const warehouse = await createWarehouse();
  const { page } = await openDevice({ user: warehouse.buyer, isCameraAllowed: false });
  await page.getByRole('button', { name: 'Open scanner' }).click();

  await page.getByRole('button', { name: 'Open Settings' }).click();
  await page.getByRole('switch', { name: 'Allow camera' }).check();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.locator('video')).toBeVisible();
});
