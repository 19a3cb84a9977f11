import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays, format } from 'date-fns';
import {
  bin,
  openCart,
  optic,
  submitCart,
  TEAMMATE_EDIT,
} from '../../../dev/testing/cartScenarios';
import { createCartAllocation, createProduct, createSite } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { shiftClock, shiftClockToNoon } from '../../../dev/testing/shiftClock';
import { createShipment } from '../../../dev/testing/shipmentFactories';
import type { SiteSummary } from '../../services/generated';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;
const THREE_HOURS_MS = 3 * 60 * 60 * 1000;

const EMPTY_SUMMARY = {
  openOrderCount: 0,
  openInvoiceCount: 0,
  openTicketCount: 0,
  unreadTicketCount: 0,
};

function renderWithSummary(counts: Partial<SiteSummary>) {
  const summary = { ...EMPTY_SUMMARY, ...counts };
  return renderApp({ arrange: ({ server }) => server.setResponse('getSiteSummary', summary) });
}

it('says when the catalog was synced', async () => {
  await renderApp();
  expect(await screen.findByText(/^Catalog synced \d\d:\d\d$/)).toBeOnTheScreen();
});

it('says when the device is offline', async () => {
  const { device } = await renderApp();
  await act(async () => device.setOnline(false));
  expect(await screen.findByText('Offline – using saved data')).toBeOnTheScreen();
});

it('counts the open orders on their tile', async () => {
  await renderWithSummary({ openOrderCount: 3 });
  expect(await screen.findByRole('button', { name: 'Orders, 3 in progress' })).toBeOnTheScreen();
});

it('counts a product that Sync now downloads', async () => {
  const { records } = await renderApp();
  records.products.push(createProduct());
  fireEvent.press(screen.getByRole('button', { name: 'Sync now' }));
  expect(await screen.findByRole('button', { name: 'Catalog, 1 product' })).toBeOnTheScreen();
});

it('gives no product count before the first sync has ended', async () => {
  const newSite = createSite({ id: '00000000-0000-4000-8000-0000000000bb', name: 'Trinity Park' });
  const app = await renderApp({ sites: [createSite(), newSite] });
  app.server.setError('getCatalogPage', 500, 'internal_error');
  await app.navigate('SiteSelector');

  fireEvent.press(await screen.findByText('Trinity Park'));
  await screen.findByRole('heading', { name: 'Trinity Park' });
  await screen.findByText("Catalog couldn't sync");

  expect(screen.getByLabelText('Catalog, products: not known yet')).toBeOnTheScreen();
});

it('lists unread helpdesk replies as needing attention', async () => {
  await renderWithSummary({ unreadTicketCount: 2 });
  expect(await screen.findByRole('button', { name: '2 new replies' })).toBeOnTheScreen();
});

it('warns when the blanket PO is running low', async () => {
  await renderApp({ sites: [createSite({ blanketPoRemaining: '900.00' })] });
  expect(screen.getByText('Running low')).toBeOnTheScreen();
});

it('warns when the catalog is more than 7 days old', async () => {
  const app = await renderApp();
  await act(async () => app.device.setOnline(false));
  shiftClock(EIGHT_DAYS_MS);
  await app.restart();
  expect(await screen.findByText('Catalog is out of date')).toBeOnTheScreen();
});

it("warns when the device's clock differs from the server's", async () => {
  const headers = { Date: new Date(Date.now() + THREE_HOURS_MS).toUTCString() };
  await renderApp({
    arrange: ({ server }) =>
      server.setHandler('getSiteSummary', () => Response.json(EMPTY_SUMMARY, { headers })),
  });
  expect(await screen.findByText("This device's clock is wrong")).toBeOnTheScreen();
});

it('warns when an edit could not be saved on the device', async () => {
  const app = await openCart();
  jest.spyOn(app.device.services.storage, 'setMany').mockRejectedValue(new Error('disk is full'));
  await app.user.press(screen.getByLabelText(/^Increase Quantity/));
  await app.openTab('Home');
  expect(await screen.findByText("This device's storage is full")).toBeOnTheScreen();
});

it('asks for a review while a cart conflict is open', async () => {
  const app = await openCart();
  const conflicts = [createCartAllocation(optic, bin, { ...TEAMMATE_EDIT, quantity: 40 })];
  app.records.cartAllocations = conflicts;
  app.server.setError('updateCart', 409, 'cart_conflict', { conflicts });
  await app.user.press(screen.getByLabelText(/^Increase Quantity/));
  await app.openTab('Home');
  expect(await screen.findByText(/ waiting for your review$/)).toBeOnTheScreen();
});

it('counts the orders that are queued offline', async () => {
  const app = await openCart();
  app.device.setOnline(false);
  await submitCart(app);
  await screen.findAllByText('Queued');
  await app.openTab('Home');
  expect(await screen.findByText('Offline – 1 order queued')).toBeOnTheScreen();
});

it.each([
  ['1 shipment arriving today', 0],
  ['1 shipment overdue', -8],
])('opens the shipment of "%s"', async (name, dayOffset) => {
  shiftClockToNoon();
  const shipment = createShipment({ eta: format(addDays(Date.now(), dayOffset), 'yyyy-MM-dd') });
  await renderApp({
    arrange: ({ server }) => {
      server.setResponse('listShipments', { items: [shipment], nextCursor: null });
      server.setResponse('getShipment', shipment);
    },
  });
  fireEvent.press(await screen.findByRole('button', { name }));
  expect(await screen.findByText(shipment.trackingNumber)).toBeOnTheScreen();
});

it('opens the one order that failed', async () => {
  const app = await openCart();
  app.server.setError('submitOrder', 422, 'invalid_request');
  await submitCart(app);
  await app.openTab('Home');
  fireEvent.press(await screen.findByRole('button', { name: "1 order didn't go through" }));
  expect(await screen.findByRole('button', { name: 'Return to cart' })).toBeOnTheScreen();
});
