import { screen, waitFor } from '@testing-library/react-native';
import { createProduct, createStorageUnit } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import type { StorageUnit } from '../../services/generated';

const product = createProduct({ partNumber: 'PN' });

function createUnit(unitCode: string, values: Partial<StorageUnit>) {
  return createStorageUnit({ unitCode, productId: product.id, restockTarget: 50, ...values });
}

async function openLowStock(...storageUnits: StorageUnit[]) {
  const app = await renderApp({ products: [product], storageUnits });
  await app.navigate('LowStock');
  return app;
}

it('lists only the units below target', async () => {
  await openLowStock(createUnit('B-01', { onHand: 49 }), createUnit('B-02', { onHand: 50 }));

  await screen.findByText('B-01 · PN');
  expect(screen.queryByText(/^B-02/)).toBeNull();
});

it('says so when no unit is below target', async () => {
  await openLowStock(createUnit('B-01', { onHand: 50 }));

  expect(await screen.findByText('Nothing is running low')).toBeOnTheScreen();
});

it('adds only the shortages that are not on order', async () => {
  const lowUnit = createUnit('B-01', { onHand: 18 });
  const orderedUnit = createUnit('B-02', { onHand: 18, onOrderQuantities: { [product.id]: 32 } });
  const { user, server } = await openLowStock(lowUnit, orderedUnit);

  await user.press(await screen.findByText('Add all to cart'));

  await waitFor(() => expect(server.getRequests('updateCart')).toHaveLength(1));
  expect(server.getRequests('updateCart')[0]?.body.changes).toMatchObject([
    { storageUnitId: lowUnit.id, quantity: 32 },
  ]);
});

it('opens the cart after adding the shortages', async () => {
  const { user } = await openLowStock(createUnit('B-01', { onHand: 18 }));

  await user.press(await screen.findByText('Add all to cart'));

  expect(await screen.findByLabelText(/^Quantity of .* in B-01/)).toHaveDisplayValue('32');
});
