import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { ServerRecords } from '../../../dev/testing/createTestServer';
import {
  createCartAllocation,
  createProduct,
  createStorageUnit,
} from '../../../dev/testing/factories';
import { renderApp, type TestApp } from '../../../dev/testing/renderApp';

const product = createProduct({ moq: 10 });
const unit = createStorageUnit({ unitCode: 'B-01', restockTarget: 50, onHand: 18 });

async function openSheet(records: Partial<ServerRecords> = {}) {
  const app = await renderApp({ products: [product], storageUnits: [unit], ...records });
  await app.navigate('Allocation', { productId: product.id });
  await screen.findByText('Choose unit');
  return app;
}

async function scanUnit({ device }: TestApp, barcode = unit.barcode) {
  await waitFor(() => expect(device.wedge.isActive()).toBe(true));
  await act(async () => device.wedge.emitScan(barcode));
}

const findQuantityField = () => screen.findByLabelText('Quantity for B-01');

it('prefills a scanned unit with its target minus its stock', async () => {
  const app = await openSheet();

  await scanUnit(app);

  expect(await findQuantityField()).toHaveDisplayValue('32');
});

it('adds the unit that the camera screen returns', async () => {
  const { user, device } = await openSheet();

  await user.press(screen.getByText('Scan unit'));
  await waitFor(() => expect(device.camera.isActive()).toBe(true));
  await act(async () => device.camera.emitFrame(unit.barcode));

  expect(await findQuantityField()).toHaveDisplayValue('32');
});

it('adds a unit chosen by building and module', async () => {
  const { user } = await openSheet();

  await user.press(screen.getByText('Choose unit'));
  await user.press(await screen.findByText('Building A'));
  await user.press(await screen.findByText('Cage 1'));
  await user.press(await screen.findByText('B-01'));

  expect(await findQuantityField()).toHaveDisplayValue('32');
});

it('suggests the units that are stocked with the product', async () => {
  const { user } = await openSheet({ storageUnits: [{ ...unit, productId: product.id }] });

  await user.press(await screen.findByLabelText(/^Add B-01, .*, Needs 32$/));

  expect(await findQuantityField()).toHaveDisplayValue('32');
});

it('shows a scanned unit that follows more rows than are listed', async () => {
  const otherUnits = Array.from({ length: 12 }, (_, index) =>
    createStorageUnit({ unitCode: `A-${index + 1}` }),
  );
  const app = await openSheet({
    storageUnits: [...otherUnits, unit],
    cartAllocations: otherUnits.map(other => createCartAllocation(product, other)),
  });
  await screen.findByText('Show more added units (2)');

  await scanUnit(app);

  expect(await findQuantityField()).toHaveDisplayValue('32');
});

it('prefills a full unit with 0 and says that it is at target', async () => {
  const app = await openSheet({ storageUnits: [{ ...unit, onHand: 50 }] });

  await scanUnit(app);

  expect(await findQuantityField()).toHaveDisplayValue('0');
  expect(screen.getByText('At target')).toBeOnTheScreen();
});

it('reduces the quantity by the stock on order in one tap', async () => {
  const onOrderQuantities = { [product.id]: 20 };
  const app = await openSheet({ storageUnits: [{ ...unit, onOrderQuantities }] });
  await scanUnit(app);

  await app.user.press(await screen.findByText('Use 12'));

  expect(await findQuantityField()).toHaveDisplayValue('12');
});

it('focuses the row of a unit that is scanned again and keeps its quantity', async () => {
  const app = await openSheet();
  await scanUnit(app);
  await app.user.press(await screen.findByLabelText('Increase Quantity for B-01'));

  await scanUnit(app);

  expect(await within(screen.getByLabelText('B-01')).findByText('Already added')).toBeVisible();
  expect(await findQuantityField()).toHaveDisplayValue('33');
});

it('reports a barcode that the site does not have', async () => {
  const app = await openSheet();

  await scanUnit(app, 'UNKNOWN-1');

  expect(await screen.findByText('Unit not found at this site')).toBeOnTheScreen();
});

it('tops a total below the MOQ up in one tap', async () => {
  const app = await openSheet({ storageUnits: [{ ...unit, onHand: 46 }] });
  await scanUnit(app);

  await app.user.press(await screen.findByText('Top up to 10'));

  expect(await findQuantityField()).toHaveDisplayValue('10');
});

it('saves the rows to the cart, except those left at 0', async () => {
  const fullUnit = createStorageUnit({ unitCode: 'B-02', onHand: 50 });
  const app = await openSheet({ storageUnits: [unit, fullUnit] });
  await scanUnit(app);
  await scanUnit(app, fullUnit.barcode);
  await screen.findByText('At target');

  await app.user.press(screen.getByText('Save to cart'));

  await screen.findByText('Submit order');
  await waitFor(() =>
    expect(app.records.cartAllocations).toMatchObject([{ storageUnitId: unit.id, quantity: 32 }]),
  );
});

it('removes an allocation of the cart whose row is removed', async () => {
  const { user, records } = await openSheet({
    cartAllocations: [createCartAllocation(product, unit)],
  });

  await user.press(await screen.findByLabelText('Remove B-01'));
  await user.press(screen.getByText('Save to cart'));

  await waitFor(() => expect(records.cartAllocations).toMatchObject([{ quantity: 0 }]));
});

it('asks before it discards a typed quantity', async () => {
  const { user } = await openSheet({ cartAllocations: [createCartAllocation(product, unit)] });
  fireEvent.changeText(await findQuantityField(), '25');

  await user.press(screen.getByLabelText('Close'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
