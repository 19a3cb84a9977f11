import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { publishCart, TEAMMATE_EDIT } from '../../../dev/testing/cartScenarios';
import type { ServerRecords } from '../../../dev/testing/createTestServer';
import {
  createCartAllocation,
  createProduct,
  createStorageUnit,
} from '../../../dev/testing/factories';
import { renderApp, type TestApp } from '../../../dev/testing/renderApp';

const product = createProduct({ name: 'Patch cable', moq: 1 });
const unit = createStorageUnit({
  unitCode: 'B-01',
  productId: product.id,
  restockTarget: 50,
  onHand: 18,
});

async function scanUnit({ device }: TestApp) {
  await waitFor(() => expect(device.wedge.isActive()).toBe(true));
  await act(async () => device.wedge.emitScan(unit.barcode));
}

async function openAndScan(records: Partial<ServerRecords> = {}, { isOnline = false } = {}) {
  const app = await renderApp({ products: [product], storageUnits: [unit], ...records });
  await act(async () => app.device.setOnline(isOnline));
  await app.navigate('Restock');
  await scanUnit(app);
  await screen.findByLabelText('Undo B-01');
  return app;
}

async function expectQuantity(expected: string) {
  await waitFor(() =>
    expect(screen.getByLabelText('Quantity for B-01')).toHaveDisplayValue(expected),
  );
}

it('adds the shortage of a scanned unit', async () => {
  await openAndScan();

  await expectQuantity('32');
});

it('subtracts what is on order from the shortage', async () => {
  await openAndScan({ storageUnits: [{ ...unit, onOrderQuantities: { [product.id]: 20 } }] });

  await expectQuantity('12');
});

it.each([
  { expectedText: 'B-01 is at target', values: { onHand: 50 } },
  { expectedText: 'B-01 is already on order', values: { onOrderQuantities: { [product.id]: 32 } } },
])('adds nothing when $expectedText', async ({ expectedText, values }) => {
  await openAndScan({ storageUnits: [{ ...unit, ...values }] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  await expectQuantity('0');
});

it('keeps a quantity that is already in the cart', async () => {
  await openAndScan({ cartAllocations: [createCartAllocation(product, unit, { quantity: 5 })] });

  await expectQuantity('5');
});

it('keeps one row when a unit is scanned again', async () => {
  const app = await openAndScan();

  await scanUnit(app);

  await screen.findByText('B-01 is already in the list');
  await expectQuantity('32');
});

it('takes the quantity out of the cart on Undo', async () => {
  const app = await openAndScan();

  await app.user.press(screen.getByLabelText('Undo B-01'));

  await screen.findByText('Walk the aisle');
  await app.openTab('Cart');
  expect(await screen.findByText('The cart is empty')).toBeOnTheScreen();
});

it('makes the quantity follow a count', async () => {
  const { user } = await openAndScan();

  await user.press(screen.getByLabelText('Count B-01'));
  fireEvent.changeText(await screen.findByLabelText('Pieces in B-01'), '40');
  await user.press(screen.getByText('Save count'));

  await expectQuantity('10');
});

it('adds the shortage once a part is chosen for a unit without one', async () => {
  const { user } = await openAndScan({ storageUnits: [{ ...unit, productId: null }] });

  await user.press(screen.getByLabelText('Choose part for B-01'));
  await user.press(await screen.findByText('Patch cable'));

  await expectQuantity('32');
});

it('tops a line up to its minimum order in one tap', async () => {
  const { user } = await openAndScan({ products: [{ ...product, moq: 40 }] });

  await user.press(await screen.findByText('Top up to 40'));

  await expectQuantity('40');
});

it('restores the quantity from before the run when an edit is undone', async () => {
  const app = await openAndScan({
    cartAllocations: [createCartAllocation(product, unit, { quantity: 5 })],
  });
  await app.user.press(screen.getByLabelText('Increase Quantity for B-01'));
  await expectQuantity('6');

  await app.user.press(screen.getByLabelText('Undo B-01'));

  await screen.findByText('Walk the aisle');
  await app.openTab('Cart');
  expect(await screen.findByLabelText('Quantity of Patch cable in B-01')).toHaveDisplayValue('5');
});

describe("a teammate's edit", () => {
  async function scanUnitInCart() {
    const cartAllocations = [createCartAllocation(product, unit, { quantity: 5 })];
    return openAndScan({ cartAllocations }, { isOnline: true });
  }

  async function publishRemoval(app: TestApp) {
    const removal = createCartAllocation(product, unit, { ...TEAMMATE_EDIT, quantity: 0 });
    await publishCart(app, [removal]);
    await screen.findByText('Cart · 0 parts');
  }

  it('survives Undo of a scan that added nothing', async () => {
    const app = await scanUnitInCart();
    await publishRemoval(app);

    await app.user.press(screen.getByLabelText('Undo B-01'));

    await screen.findByText('Walk the aisle');
    await app.openTab('Cart');
    expect(await screen.findByText('The cart is empty')).toBeOnTheScreen();
  });

  it('becomes a conflict if it arrives while the quantity is being typed', async () => {
    const app = await scanUnitInCart();
    fireEvent(screen.getByLabelText('Quantity for B-01'), 'focus');
    fireEvent.changeText(screen.getByLabelText('Quantity for B-01'), '7');
    await publishRemoval(app);

    fireEvent(screen.getByLabelText('Quantity for B-01'), 'blur');

    await app.openTab('Cart');
    expect(await screen.findByText('1 conflict')).toBeOnTheScreen();
  });
});

it('reports a choice of part that the server refused', async () => {
  const storageUnits = [{ ...unit, productId: null }];
  const { user, server } = await openAndScan({ storageUnits }, { isOnline: true });
  server.setError('assignUnitProduct', 404, 'storage_unit_not_found');

  await user.press(screen.getByLabelText('Choose part for B-01'));
  await user.press(await screen.findByText('Patch cable'));

  expect(await screen.findByText('Your choice of part for B-01 was not saved')).toBeOnTheScreen();
});
