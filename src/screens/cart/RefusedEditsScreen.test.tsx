import { screen, waitFor } from '@testing-library/react-native';
import {
  bin,
  openCart,
  optic,
  publishCart,
  TEAMMATE_EDIT,
} from '../../../dev/testing/cartScenarios';
import { createCartAllocation, createStorageUnit } from '../../../dev/testing/factories';
import type { TestApp } from '../../../dev/testing/renderApp';
import type { StorageUnit } from '../../services/generated';

/** The user raises each unit's 10 to 11, and the server refuses that with `errorCode`. */
async function refuseEdits(errorCode: string, units: StorageUnit[] = [bin]) {
  const app = await openCart({
    storageUnits: units,
    cartAllocations: units.map(unit => createCartAllocation(optic, unit)),
  });
  app.server.setError('updateCart', 404, errorCode);
  for (const [index, { unitCode }] of units.entries()) {
    await app.user.press(screen.getByLabelText(`Increase Quantity of Optic in ${unitCode}`));
    await waitFor(() => expect(screen.getAllByText('Not saved')).toHaveLength(index + 1));
  }
  return app;
}

async function openReview({ user }: TestApp) {
  await user.press(screen.getByText('Review'));
  await screen.findAllByText('Discard');
}

function expectLastUpdate({ server }: TestApp, changes: object[]) {
  return waitFor(() =>
    expect(server.getRequests('updateCart').slice(1).at(-1)?.body).toMatchObject({ changes }),
  );
}

it.each([
  ['product_not_found', 'The product is no longer in the catalog.'],
  ['storage_unit_not_found', 'The storage unit is no longer in use.'],
  ['site_not_found', "You didn't have access to this site at the time."],
  ['invalid_request', "The change is outside the server's limits."],
  ['unknown_code', "The server didn't accept the change."],
])('gives the reason for %s in the cart', async (errorCode, expectedMessage) => {
  await refuseEdits(errorCode);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('does not call a refusal a conflict', async () => {
  await refuseEdits('product_not_found');

  expect(screen.queryByText(/conflict/i)).not.toBeOnTheScreen();
});

it('disables Submit until the edit is reviewed', async () => {
  await refuseEdits('site_not_found');

  expect(screen.getByLabelText('Submit order')).toBeDisabled();
});

it('opens from Home', async () => {
  const app = await refuseEdits('site_not_found');
  await app.openTab('Home');

  await app.user.press(await screen.findByText('1 cart change not saved'));

  expect(await screen.findByLabelText('You entered, 11')).toBeOnTheScreen();
});

it('offers no retry for a product that is gone', async () => {
  await openReview(await refuseEdits('product_not_found'));

  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});

it("returns to the team's quantities when all edits are discarded", async () => {
  const app = await refuseEdits('site_not_found', [bin, createStorageUnit({ unitCode: 'D-02' })]);
  await openReview(app);

  await app.user.press(screen.getByText('Discard all'));
  await app.user.press(await screen.findByText('Open the cart'));

  expect(await screen.findAllByDisplayValue('10')).toHaveLength(2);
});

it("retries on the original base, so that a teammate's later edit is not overwritten", async () => {
  const app = await refuseEdits('site_not_found');
  await openReview(app);
  await publishCart(app, [createCartAllocation(optic, bin, { ...TEAMMATE_EDIT, quantity: 25 })]);
  await screen.findByLabelText("Team's cart, 25");

  await app.user.press(screen.getByText('Try again'));

  await expectLastUpdate(app, [{ quantity: 11, baseVersion: 1 }]);
});

it('sends a new edit in place of the refused one', async () => {
  const app = await refuseEdits('invalid_request');

  await app.user.press(screen.getByLabelText('Increase Quantity of Optic in B-01'));

  await expectLastUpdate(app, [{ quantity: 12 }]);
});
