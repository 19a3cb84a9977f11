import { screen, waitFor } from '@testing-library/react-native';
import type { CartAllocation } from '../../src/services/generated';
import type { ServerRecords } from './createTestServer';
import { createCartAllocation, createProduct, createStorageUnit, SITE_ID } from './factories';
import { renderApp, type TestApp } from './renderApp';

export const optic = createProduct({ name: 'Optic', partNumber: 'SFP-1', unitPrice: '10.00' });
export const bin = createStorageUnit({ unitCode: 'B-01' });
export const TEAMMATE_EDIT = {
  updatedBy: '00000000-0000-4000-8000-000000000005',
  updatedByName: 'Luis Ortega',
  version: 2,
};

/** Opens the cart. Unless `records` says otherwise, it holds 10 of `optic` for `bin`. */
export async function openCart(records: Partial<ServerRecords> = {}): Promise<TestApp> {
  const app = await renderApp({
    products: [optic],
    storageUnits: [bin],
    cartAllocations: [createCartAllocation(optic, bin)],
    ...records,
  });
  await app.openTab('Cart');
  await screen.findByText(/Submit order|The cart is empty/);
  return app;
}

/** Replaces the server's cart and tells the app, as a teammate's edit does. */
export async function publishCart({ server, records }: TestApp, allocations: CartAllocation[]) {
  await waitFor(() => expect(server.socketCount).toBe(1));
  records.cartAllocations = allocations;
  server.emit({ type: 'cart.changed', siteId: SITE_ID, revision: 1_000 });
}

export async function submitCart({ user }: TestApp) {
  await user.press(screen.getByText('Submit order'));
  await user.press(await screen.findByText(/^Place order/));
}
