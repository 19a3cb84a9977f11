import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createProduct, createStorageUnit } from '../../../dev/testing/factories';
import { renderApp, type TestApp } from '../../../dev/testing/renderApp';

const product = createProduct({ name: 'Patch cable' });
const unit = createStorageUnit({
  unitCode: 'B-01',
  productId: null,
  restockTarget: 50,
  onHand: 18,
});

async function openUnit(values = {}) {
  const app = await renderApp({ products: [product], storageUnits: [{ ...unit, ...values }] });
  app.server.setResponse('getUnitHistory', { openOrders: [], movements: [] });
  await app.navigate('UnitDetail', { storageUnitId: unit.id });
  return app;
}

async function saveCount({ user }: TestApp, quantity: string) {
  await user.press(await screen.findByText('Count'));
  fireEvent.changeText(await screen.findByLabelText('Pieces in B-01'), quantity);
  await user.press(screen.getByText('Save count'));
}

it('keeps an offline count across a restart', async () => {
  const app = await openUnit();
  await act(async () => app.device.setOnline(false));
  await saveCount(app, '7');
  await screen.findByText(/Waiting to send/);

  await app.restart();

  await app.navigate('UnitDetail', { storageUnitId: unit.id });
  expect(await screen.findByText('43 below target')).toBeOnTheScreen();
});

it('reports a count that the server refused', async () => {
  const app = await openUnit();
  app.server.setError('recordStockCount', 404, 'storage_unit_not_found');

  await saveCount(app, '7');

  expect(await screen.findByText('Your count of 7 for B-01 was not saved')).toBeOnTheScreen();
});

it('sends the part that was chosen for the unit', async () => {
  const { user, server } = await openUnit();

  await user.press(await screen.findByText('Choose part'));
  await user.press(await screen.findByText('Patch cable'));

  await waitFor(() =>
    expect(server.getRequests('assignUnitProduct')[0]?.body).toEqual({ productId: product.id }),
  );
});

it('says so when the unit was removed', async () => {
  await openUnit({ deleted: true });

  expect(await screen.findByText('This unit is no longer in use')).toBeOnTheScreen();
});
