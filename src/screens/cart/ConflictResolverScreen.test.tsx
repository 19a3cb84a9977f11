import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { bin, openCart, optic, TEAMMATE_EDIT } from '../../../dev/testing/cartScenarios';
import { createCartAllocation, createStorageUnit } from '../../../dev/testing/factories';
import type { TestApp } from '../../../dev/testing/renderApp';
import { createErrorResponse } from '../../../dev/testing/TestServer';
import type { CartAllocation, StorageUnit } from '../../services/generated';

const ORDERED = { quantity: 0, orderId: optic.id, orderNumber: 'IAD1-1007' };

/** The user raises each unit's 10 to 11 offline, while a teammate makes `theirEdit` to it. */
async function createConflicts(theirEdit: Partial<CartAllocation>, units: StorageUnit[] = [bin]) {
  const app = await openCart({
    storageUnits: units,
    cartAllocations: units.map(unit => createCartAllocation(optic, unit)),
  });
  app.device.setOnline(false);
  for (const { unitCode } of units) {
    await app.user.press(screen.getByLabelText(`Increase Quantity of Optic in ${unitCode}`));
  }
  const conflicts = units.map(unit =>
    createCartAllocation(optic, unit, { ...TEAMMATE_EDIT, ...theirEdit }),
  );
  app.records.cartAllocations = conflicts;
  app.server.setHandler('updateCart', () => {
    app.device.setOnline(false);
    return createErrorResponse(409, 'cart_conflict', { conflicts });
  });
  app.device.setOnline(true);
  await screen.findByText('Resolve');
  return app;
}

async function openResolver(...parameters: Parameters<typeof createConflicts>) {
  const app = await createConflicts(...parameters);
  await app.user.press(screen.getByText('Resolve'));
  await screen.findByText('Apply');
  return app;
}

async function applyChoices({ user }: TestApp) {
  await user.press(screen.getByText('Apply'));
  await waitFor(() => expect(screen.queryByText('Conflicts')).not.toBeOnTheScreen());
}

const getQuantityField = (unitCode = 'B-01') =>
  screen.getByLabelText(`Quantity of Optic in ${unitCode}`);

it('disables Submit until the conflict is resolved', async () => {
  await createConflicts({ quantity: 25 });

  expect(screen.getByLabelText('Submit order')).toBeDisabled();
});

it.each([
  [/^Mine, 11, You/, '11'],
  [/^Theirs, 25, Luis Ortega/, '25'],
])('keeps the side %s', async (label, expectedQuantity) => {
  const app = await openResolver({ quantity: 25 });

  await app.user.press(screen.getByLabelText(label));
  await applyChoices(app);

  expect(getQuantityField()).toHaveDisplayValue(expectedQuantity);
});

it('keeps a typed quantity', async () => {
  const app = await openResolver({ quantity: 25 });

  fireEvent.changeText(getQuantityField(), '18');
  await applyChoices(app);

  expect(getQuantityField()).toHaveDisplayValue('18');
});

it('applies one choice to every conflict', async () => {
  const app = await openResolver({ quantity: 25 }, [bin, createStorageUnit({ unitCode: 'D-02' })]);

  await app.user.press(screen.getByText('Keep all theirs'));
  await applyChoices(app);

  expect(getQuantityField('B-01')).toHaveDisplayValue('25');
  expect(getQuantityField('D-02')).toHaveDisplayValue('25');
});

it("shows a teammate's removal as such", async () => {
  await openResolver({ quantity: 0 });

  expect(screen.getByLabelText(/^Theirs, Removed, Luis Ortega/)).not.toBeChecked();
});

it('preselects theirs for an allocation that a teammate ordered', async () => {
  await openResolver(ORDERED);

  expect(screen.getByText('Already ordered in IAD1-1007')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Theirs, Ordered, Luis Ortega/)).toBeChecked();
});
