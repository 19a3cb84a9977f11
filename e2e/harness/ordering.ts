import type { Page } from '@playwright/test';
import { setCartQuantities } from '../../dev/fixtures/orders';
import type { TestUser, WarehouseDefinition } from '../../dev/fixtures/warehouse';
import { expect, type Fixtures } from './test';

/** One part with an MOQ of 10, stocked in two units that each hold 18 of 50. */
export const OPTIC_WAREHOUSE = {
  products: [{ partNumber: 'SFP-10G-SR', name: 'Optic', moq: 10, unitPrice: '18.50' }],
  units: [
    { barcode: 'BIN-1', unitCode: 'U-1', partNumber: 'SFP-10G-SR' },
    { barcode: 'BIN-2', unitCode: 'U-2', partNumber: 'SFP-10G-SR' },
  ],
} satisfies WarehouseDefinition;

export const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Opens a device at a cart that has lines. */
export async function openCart(openDevice: Fixtures['openDevice'], user: TestUser) {
  const device = await openDevice({ user });
  await openTab(device.page, 'Cart');
  await expect(getButton(device.page, 'Submit order')).toBeVisible();
  return device;
}

/** Opens the buyer's cart in an `OPTIC_WAREHOUSE`, with 20 for U-1 in it. */
export async function openOpticCart(
  createWarehouse: Fixtures['createWarehouse'],
  openDevice: Fixtures['openDevice'],
) {
  const warehouse = await createWarehouse(OPTIC_WAREHOUSE);
  await setCartQuantities(warehouse, warehouse.buyer, { 'BIN-1': 20 });
  return { warehouse, device: await openCart(openDevice, warehouse.buyer) };
}

export async function submitCart(page: Page): Promise<void> {
  await getButton(page, 'Submit order').click();
  await getButton(page, /^Place order/).click();
}
