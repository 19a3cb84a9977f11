import type { Page } from '@playwright/test';
import { placeOrder, setCartQuantities, type UnitQuantities } from '../../dev/fixtures/orders';
import { importCatalog } from '../../dev/fixtures/warehouse';
import { MAXIMUM_ALLOCATION_COUNT } from '../../src/sync/cartSequence';
import { getButton, openCart, openTab, submitCart } from '../harness/ordering';
import { scene } from '../harness/scene';
import { expect, type Fixtures } from '../harness/test';
import { BUYER_WAREHOUSE, defineManyUnits, LONG_PRODUCT, OPTIC } from './buyerWarehouse';

type CartFixtures = Pick<Fixtures, 'createWarehouse' | 'openDevice'>;

const READY_CART = { 'OPTIC-1': 32, 'OPTIC-2': 9, NUT: 500 };

async function arrangeCart(fixtures: CartFixtures, quantities: UnitQuantities = READY_CART) {
  const warehouse = await fixtures.createWarehouse(BUYER_WAREHOUSE);
  await setCartQuantities(warehouse, warehouse.buyer, quantities);
  const device = await openCart(fixtures.openDevice, warehouse.buyer);
  return { warehouse, device, page: device.page };
}

async function arrangeConflicts(fixtures: CartFixtures) {
  const { warehouse, device, page } = await arrangeCart(fixtures);
  await device.setOffline(true);
  await getButton(page, /^Increase.*D01-1/).click();
  await getButton(page, /^Increase.*B04-2/).click();
  await setCartQuantities(warehouse, warehouse.teammate, { 'OPTIC-1': 40 });
  await placeOrder(warehouse, warehouse.teammate, { NUT: 500 });
  await device.setOffline(false);
  await expect(page.getByText('2 conflicts', { exact: true }).last()).toBeVisible();
  return device;
}

function refuseCartUpdates(page: Page, status: number, code: string) {
  const json = { code, message: 'The test refused this update', details: {} };
  return page.route(/\/cart\?/, route =>
    route.request().method() === 'PUT' ? route.fulfill({ status, json }) : route.fallback(),
  );
}

async function arrangeRefusedEdits(fixtures: CartFixtures) {
  const { device, page } = await arrangeCart(fixtures);
  await refuseCartUpdates(page, 404, 'site_not_found');
  await getButton(page, /^Increase.*D01-1/).click();
  await expect(page.getByText('1 change not saved')).toBeVisible();
  await refuseCartUpdates(page, 404, 'storage_unit_not_found');
  await getButton(page, /^Increase.*B04-2/).click();
  await expect(page.getByText('2 changes not saved')).toBeVisible();
  return device;
}

/** Puts every unit of one part in the cart. */
async function arrangeManyUnits({ createWarehouse, openDevice }: CartFixtures, unitCount: number) {
  const { buyer } = await createWarehouse(defineManyUnits(unitCount));
  const device = await openDevice({ user: buyer });
  await device.navigate('LowStock');
  await getButton(device.page, 'Add all to cart').click();
  await expect(getButton(device.page, 'Show more units')).toBeVisible();
  return device;
}

scene('cart', async ({ openDevice, seed }) => openCart(openDevice, seed.buyer));

scene('cart-empty', async ({ createWarehouse, openDevice }) => {
  const device = await openDevice({ user: (await createWarehouse()).buyer });
  await openTab(device.page, 'Cart');
  await expect(device.page.getByText('The cart is empty')).toBeVisible();
  return device;
});

scene('cart-loading', async ({ createWarehouse, openDevice }) => {
  const { buyer, site } = await createWarehouse();
  const device = await openDevice({ user: buyer, site: null });
  await device.holdRequests(/\/cart$/);
  await device.page.getByText(site.name).click();
  await openTab(device.page, 'Cart');
  await expect(device.page.getByLabel('Loading')).toBeVisible();
  return device;
});

scene('cart-offline', async fixtures => {
  const { device, page } = await arrangeCart(fixtures);
  await device.setOffline(true);
  await getButton(page, /^Increase.*D01-1/).click();
  await expect(page.getByText('Not sent')).toBeVisible();
  return device;
});

scene('cart-teammate-edit', async fixtures => {
  const { warehouse, device, page } = await arrangeCart(fixtures);
  await setCartQuantities(warehouse, warehouse.teammate, { 'OPTIC-1': 40 });
  await expect(page.getByRole('img', { name: 'Luis Ortega' })).toBeVisible();
  return device;
});

scene('cart-below-moq', fixtures =>
  arrangeCart(fixtures, { 'OPTIC-1': 4, 'OPTIC-2': 3, NUT: 500 }),
);

scene('cart-removed-records', async fixtures => {
  const { warehouse, device, page } = await arrangeCart(fixtures, { 'OPTIC-1': 32, NUT: 500 });
  await importCatalog(fixtures.backend, warehouse.site, {
    products: [OPTIC, LONG_PRODUCT],
    units: BUYER_WAREHOUSE.units.slice(1, 3),
    shouldRemoveMissing: true,
  });
  await expect(getButton(page, 'Change unit')).toBeVisible();
  return device;
});

scene('cart-long-names', fixtures => arrangeCart(fixtures, { LONG: 11_982 }));

scene('cart-many-units', async fixtures => {
  const device = await arrangeManyUnits(fixtures, 240);
  await getButton(device.page, 'Add unit').scrollIntoViewIfNeeded();
  return device;
});

scene('cart-storage-full', async fixtures => {
  const { device, page } = await arrangeCart(fixtures);
  await device.fillStorage();
  await getButton(page, /^Increase.*D01-1/).click();
  await expect(page.getByText(/^Couldn't save/).first()).toBeVisible();
  return device;
});

scene('cart-submit-size-limit', async fixtures => {
  const device = await arrangeManyUnits(fixtures, MAXIMUM_ALLOCATION_COUNT + 10);
  await getButton(device.page, 'Submit order').click();
  await expect(device.page.getByText('This cart needs more than one order')).toBeVisible();
  return device;
});

scene('cart-submit-rest-offline', async fixtures => {
  const { device, page } = await arrangeCart(fixtures, { 'OPTIC-1': 4, NUT: 500 });
  await device.setOffline(true);
  await getButton(page, 'Order the rest').click();
  await expect(page.getByText(/will stay in the cart/)).toBeVisible();
  return device;
});

scene('cart-submit-over-blanket-po', async fixtures => {
  const { device, page } = await arrangeCart(fixtures, { ...READY_CART, LONG: 2 });
  await getButton(page, 'Submit order').click();
  await expect(page.getByText(/over the blanket PO/)).toBeVisible();
  return device;
});

scene('cart-left-out-items', async fixtures => {
  const { warehouse, device, page } = await arrangeCart(fixtures);
  await device.setOffline(true);
  await submitCart(page);
  await getButton(page, /^New order/).click();
  await placeOrder(warehouse, warehouse.teammate, { NUT: 500 });
  await device.setOffline(false);
  await getButton(page, 'Return to cart').click();
  await expect(page.getByText('1 item not returned')).toBeVisible();
  await expect(page.getByText(/was not placed/)).toBeHidden();
  return device;
});

scene('cart-conflicts', arrangeConflicts);

scene('conflict-resolver', async fixtures => {
  const device = await arrangeConflicts(fixtures);
  await getButton(device.page, /^Resolve$/).click();
  await expect(device.page.getByText(/^Already ordered in/)).toBeVisible();
  return device;
});

scene('conflict-resolver-empty', async ({ createWarehouse, openDevice }) => {
  const device = await openDevice({ user: (await createWarehouse()).buyer });
  await device.navigate('ConflictResolver');
  await expect(device.page.getByText('Nothing to resolve')).toBeVisible();
  return device;
});

scene('cart-refused-edits', arrangeRefusedEdits);

scene('refused-edits', async fixtures => {
  const device = await arrangeRefusedEdits(fixtures);
  await getButton(device.page, /^Review$/).click();
  await expect(getButton(device.page, 'Discard all')).toBeVisible();
  return device;
});

scene('home-refused-edits', async fixtures => {
  const device = await arrangeRefusedEdits(fixtures);
  await openTab(device.page, 'Home');
  await expect(device.page.getByText('2 cart changes not saved')).toBeVisible();
  return device;
});
