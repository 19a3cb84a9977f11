import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openCart, submitCart } from '../../../dev/testing/cartScenarios';
import { createOrder } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { setWindowSize } from '../../../dev/testing/setWindowSize';

const pendingOrder = createOrder({ number: 'IAD1-1001' });
const shippedOrder = createOrder({ number: 'IAD1-1002', status: 'shipped' });

async function openOrders(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ orders: [pendingOrder, shippedOrder], ...options });
  await app.openTab('Orders');
  return app;
}

it('says that a site has no orders yet', async () => {
  await openOrders({ orders: [] });

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

it('loads the list again after an error', async () => {
  const { server, user } = await openOrders({
    arrange: context => context.server.setError('listOrders', 500, 'internal_error'),
  });
  const retryButton = await screen.findByText('Try again');
  server.setResponse('listOrders', { items: [pendingOrder], nextCursor: null });

  await user.press(retryButton);

  expect(await screen.findByText('IAD1-1001')).toBeOnTheScreen();
});

it('asks the server for the chosen status', async () => {
  const { server, user } = await openOrders();

  await user.press(await screen.findByRole('radio', { name: 'Shipped' }));

  await waitFor(() =>
    expect(server.getRequests('listOrders').at(-1)?.query.getAll('status')).toEqual(['shipped']),
  );
});

it('searches the saved list offline', async () => {
  const { device } = await openOrders();
  await screen.findByText('IAD1-1001');
  device.setOnline(false);

  fireEvent.changeText(screen.getByLabelText('Search orders'), '1002');

  await waitFor(() => expect(screen.queryByText('IAD1-1001')).not.toBeOnTheScreen());
  expect(screen.getByText('IAD1-1002')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  await openOrders({
    arrange: ({ server }) =>
      server.setHandler('listOrders', ({ query }) =>
        query.has('cursor')
          ? { items: [shippedOrder], nextCursor: null }
          : { items: [pendingOrder], nextCursor: 'page-2' },
      ),
  });

  expect(await screen.findByText('IAD1-1002')).toBeOnTheScreen();
});

it('puts the lines of a withdrawn order back into the cart', async () => {
  const app = await openCart();
  app.device.setOnline(false);
  await submitCart(app);
  await app.user.press(await screen.findByRole('button', { name: 'Queued' }));

  await app.user.press(await screen.findByText('Withdraw order'));
  await app.user.press(await screen.findByText('Withdraw'));

  expect(await screen.findByLabelText('Quantity of Optic in B-01')).toHaveDisplayValue('10');
});

it('clears a filter that would hide the order just submitted', async () => {
  const app = await openCart();
  await app.openTab('Orders');
  await app.user.press(await screen.findByRole('radio', { name: 'Shipped' }));
  await app.openTab('Cart');
  app.device.setOnline(false);

  await submitCart(app);

  expect(await screen.findByRole('button', { name: 'New order' })).toHaveTextContent(/Queued/);
});

it('takes a dismissed order that the server refused off the list', async () => {
  const app = await openCart();
  app.server.setError('submitOrder', 422, 'invalid_request');
  await submitCart(app);
  await app.user.press(await screen.findByRole('button', { name: 'Failed' }));

  await app.user.press(await screen.findByText('Dismiss'));
  await app.user.press(await screen.findByText('Dismiss order'));

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

describe('on a tablet', () => {
  beforeEach(() => setWindowSize('tablet'));

  it('invites a selection beside a list with orders', async () => {
    await openOrders();

    expect(await screen.findByText('No order selected')).toBeOnTheScreen();
  });

  it('invites no selection beside an empty list', async () => {
    await openOrders({ orders: [] });
    await screen.findByText('No orders yet');

    expect(screen.queryByText('No order selected')).not.toBeOnTheScreen();
  });

  it('invites no selection once a filtered list has failed', async () => {
    const { server, user } = await openOrders();
    await screen.findByText('No order selected');
    server.setError('listOrders', 500, 'internal_error');

    await user.press(screen.getByRole('radio', { name: 'Cancelled' }));
    await screen.findByText('Try again');

    expect(screen.queryByText('No order selected')).not.toBeOnTheScreen();
  });
});
