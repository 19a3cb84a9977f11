import type { Page } from '@playwright/test';
import { setCartQuantities } from '../dev/fixtures/orders';
import { getButton, openCart, openOpticCart, openTab, OPTIC_WAREHOUSE } from './harness/ordering';
import { expect, test } from './harness/test';

const getSheetQuantity = (page: Page, unitCode: string) =>
  page.getByRole('textbox', { name: `Quantity for ${unitCode}` });
const getCartQuantity = (page: Page) =>
  page.getByRole('textbox', { name: 'Quantity of Optic in U-1' });

async function typeCartQuantity(page: Page, quantity: number): Promise<void> {
  await getCartQuantity(page).fill(String(quantity));
  await getCartQuantity(page).blur();
}

test('acceptance check 3: scanning a unit with 18 of 50 prefills 32', async ({
  createWarehouse,
  openDevice,
}) => {
  const warehouse = await createWarehouse(OPTIC_WAREHOUSE);
  const device = await openDevice({ user: warehouse.buyer });
  await device.navigate('Allocation', { productId: warehouse.getProduct('SFP-10G-SR').id });

  await getButton(device.page, 'Scan unit').click();
  await expect(getButton(device.page, 'Turn torch on')).toBeVisible();
  await device.scan('BIN-1');

  await expect(getSheetQuantity(device.page, 'U-1')).toHaveValue('32');
});

test('a tap outside the allocation sheet closes it, also on the permanent drawer', async ({
  createWarehouse,
  openDevice,
}) => {
  const warehouse = await createWarehouse(OPTIC_WAREHOUSE);
  const device = await openDevice({ user: warehouse.buyer });
  await device.navigate('Allocation', { productId: warehouse.getProduct('SFP-10G-SR').id });
  await expect(getButton(device.page, 'Add all low')).toBeVisible();

  await device.page.mouse.click(20, 60);

  await expect(device.page.getByRole('dialog')).toBeHidden();
});

test('acceptance check 4: allocations of 4 and 3 against an MOQ of 10 disable Submit', async ({
  createWarehouse,
  openDevice,
}) => {
  const warehouse = await createWarehouse(OPTIC_WAREHOUSE);
  const device = await openDevice({ user: warehouse.buyer });
  const { page } = device;
  await device.navigate('Allocation', { productId: warehouse.getProduct('SFP-10G-SR').id });

  await getButton(page, 'Add all low').click();
  await getSheetQuantity(page, 'U-1').fill('4');
  await getSheetQuantity(page, 'U-2').fill('3');
  await getButton(page, 'Save to cart').click();

  await expect(getButton(page, 'Submit order')).toBeDisabled();
  await expect(page.getByText('SFP-10G-SR is below its MOQ of 10')).toBeVisible();
});

test("acceptance check 6: a teammate's change appears within 3 seconds", async ({
  createWarehouse,
  openDevice,
}) => {
  const { warehouse, device: buyer } = await openOpticCart(createWarehouse, openDevice);
  const teammate = await openCart(openDevice, warehouse.teammate);

  await typeCartQuantity(teammate.page, 35);

  await expect(getCartQuantity(buyer.page)).toHaveValue('35', { timeout: 3_000 });
  await expect(buyer.page.getByRole('img', { name: 'Luis Ortega' })).toHaveText('LO');
});

test('acceptance check 7: an offline edit against a teammate offers mine and theirs', async ({
  createWarehouse,
  openDevice,
}) => {
  const { warehouse, device: buyer } = await openOpticCart(createWarehouse, openDevice);
  const teammate = await openCart(openDevice, warehouse.teammate);
  await buyer.setOffline(true);
  await typeCartQuantity(buyer.page, 12);
  const teammateWrite = teammate.page.waitForResponse(
    response => response.request().method() === 'PUT',
  );
  await typeCartQuantity(teammate.page, 35);
  await teammateWrite;

  await buyer.setOffline(false);
  await buyer.page.getByRole('button', { name: 'Resolve', exact: true }).click();

  await expect(buyer.page.getByRole('radio', { name: /Theirs.*35/ })).toBeVisible();
  await buyer.page.getByRole('radio', { name: /Mine.*12/ }).click();
  await getButton(buyer.page, 'Apply').click();
  await expect(getCartQuantity(teammate.page)).toHaveValue('12');
});

test('a cold start without a network shows the cart with its unsent edit', async ({
  createWarehouse,
  openDevice,
}) => {
  const { device } = await openOpticCart(createWarehouse, openDevice);
  await device.setOffline(true);
  await typeCartQuantity(device.page, 12);
  await expect(device.page.getByText('Not sent')).toBeVisible();

  await device.restart();
  await openTab(device.page, 'Cart');

  await expect(getCartQuantity(device.page)).toHaveValue('12');
  await expect(device.page.getByText('Not sent')).toBeVisible();
});

test('the reason that Submit is disabled scrolls to its line', async ({
  createWarehouse,
  openDevice,
}) => {
  const numbers = Array.from({ length: 30 }, (_, index) => index + 1);
  const warehouse = await createWarehouse({
    products: numbers.map(number => ({ moq: number === 25 ? 10 : 1 })),
    units: numbers.map(number => ({ partNumber: `PART-${number}` })),
  });
  const quantities = Object.fromEntries(numbers.map(number => [`BIN-${number}`, 2]));
  await setCartQuantities(warehouse, warehouse.teammate, quantities);
  const { page } = await openCart(openDevice, warehouse.buyer);

  await getButton(page, 'PART-25 is below its MOQ of 10').click();

  await expect(getButton(page, 'Top up to 10')).toBeInViewport();
});
