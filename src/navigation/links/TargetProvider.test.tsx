import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { bin, optic } from '../../../dev/testing/cartScenarios';
import { createSite, SITE_ID, USER_ID } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { createFeed, createNotification } from '../../../dev/testing/supportFactories';
import { navigationRef } from '../navigationRef';

const RECORD_ID = randomUUID();
const SITE_LINK = `stowline://sites/${SITE_ID}`;

function waitForRoute(route: { name: string; params?: object }) {
  return waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(route));
}

async function renderBanner() {
  const notification = createNotification();
  const app = await renderApp();
  const { server } = app;
  server.setResponse('listNotifications', createFeed([notification]));
  await waitFor(() => expect(server.socketCount).toBe(1));
  server.emit({ type: 'notification.created', userId: USER_ID, notificationId: notification.id });
  await screen.findByText(notification.title);
  return { ...app, notification };
}

it.each([
  ['cart', { name: 'Cart' }],
  [`orders/${RECORD_ID}`, { name: 'OrderDetail', params: { orderId: RECORD_ID } }],
  [`shipments/${RECORD_ID}`, { name: 'ShipmentDetail', params: { shipmentId: RECORD_ID } }],
  [`invoices/${RECORD_ID}`, { name: 'InvoiceDetail', params: { invoiceId: RECORD_ID } }],
  [`tickets/${RECORD_ID}`, { name: 'Ticket', params: { ticketId: RECORD_ID } }],
])('opens the link to %s above another screen', async (path, route) => {
  const app = await renderApp();
  await app.navigate('Settings');

  app.device.openLink(`${SITE_LINK}/${path}`);

  await waitForRoute(route);
});

it('opens the link that started the app', async () => {
  await renderApp({
    arrange: ({ device }) =>
      device.services.incomingLinks.getLaunchUrl.mockResolvedValue(`${SITE_LINK}/cart`),
  });

  await waitForRoute({ name: 'Cart' });
});

it('refuses a link to a site that the user may not use', async () => {
  const { device } = await renderApp();

  device.openLink(`stowline://sites/${randomUUID()}/cart`);

  expect(await screen.findByText(/a site you don't have access to/)).toBeOnTheScreen();
});

describe("another site's link during unsaved work", () => {
  const otherSite = createSite({ id: randomUUID(), code: 'DAL2' });
  const otherSiteLink = `stowline://sites/${otherSite.id}`;

  async function openLinkOverUnsavedWork() {
    const app = await renderApp({
      sites: [createSite(), otherSite],
      products: [optic],
      storageUnits: [bin],
    });
    await app.navigate('Allocation', { productId: optic.id, storageUnitId: bin.id });
    await screen.findByLabelText('Quantity for B-01');
    app.device.openLink(`${otherSiteLink}/cart`);
    await screen.findByText('Discard your changes?');
    return app;
  }

  it('keeps the work when the user declines', async () => {
    const { user } = await openLinkOverUnsavedWork();

    await user.press(screen.getByRole('button', { name: 'Keep editing' }));

    expect(await screen.findByLabelText('Quantity for B-01')).toBeOnTheScreen();
  });

  it('is replaced by a link that arrives before the user answers', async () => {
    const { device, user } = await openLinkOverUnsavedWork();

    await act(async () => device.openLink(`${otherSiteLink}/orders/${RECORD_ID}`));
    await user.press(screen.getByRole('button', { name: 'Discard' }));

    await waitForRoute({ name: 'OrderDetail', params: { orderId: RECORD_ID } });
  });
});

it('explains an incomplete link', async () => {
  const { device } = await renderApp();

  device.openLink(`${SITE_LINK}/orders/12`);

  expect(await screen.findByText(/That link can't be opened/)).toBeOnTheScreen();
});

it('shows a live notification as a banner that opens its target', async () => {
  const { user, notification } = await renderBanner();

  await user.press(screen.getByRole('button', { name: 'Open' }));

  await waitForRoute({ name: 'InvoiceDetail', params: { invoiceId: notification.targetId } });
});

it('hides the banner when another screen opens', async () => {
  const { navigate, notification } = await renderBanner();

  await navigate('Settings');

  expect(screen.queryByText(notification.title)).toBeNull();
});
