import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createPagedHandler } from '../../../dev/testing/createPagedHandler';
import { createSite } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { shiftClockToNoon } from '../../../dev/testing/shiftClock';
import {
  createFeed,
  createInvoice,
  createNotification,
} from '../../../dev/testing/supportFactories';
import type { Notification } from '../../services/generated';

const OTHER_SITE = createSite({ id: randomUUID(), code: 'DAL2', name: 'Dallas Campus' });

async function renderFeed(notifications: Notification[]) {
  const app = await renderApp({ sites: [createSite(), OTHER_SITE] });
  const markRead = (items: Notification[]) => items.forEach(item => (item.read = true));
  app.server.setHandler('listNotifications', () => createFeed(notifications));
  app.server.setHandler('markAllNotificationsRead', () => markRead(notifications));
  app.server.setHandler('markNotificationRead', ({ path }) =>
    markRead(notifications.filter(item => item.id === path.notification_id)),
  );
  app.server.setResponse('getInvoice', createInvoice());
  await app.navigate('Notifications');
  await screen.findByRole('button', { name: 'Mark all as read' });
  return app;
}

const findInvoiceDetail = () => screen.findByRole('button', { name: 'Download PDF' });

it('puts a heading above each day', async () => {
  shiftClockToNoon();
  await renderFeed([createNotification({ createdAt: new Date(Date.now()).toISOString() })]);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('loads the next page at the end of the feed', async () => {
  const app = await renderApp();
  const getPage = createPagedHandler([
    createNotification(),
    createNotification({ title: 'Older' }),
  ]);
  app.server.setHandler('listNotifications', request => ({ ...getPage(request), unreadCount: 2 }));

  await app.navigate('Notifications');

  expect(await screen.findByText('Older')).toBeOnTheScreen();
});

it("opens a tapped notification's target", async () => {
  const { user } = await renderFeed([createNotification()]);

  await user.press(screen.getByText('New invoice GX-4471'));

  expect(await findInvoiceDetail()).toBeOnTheScreen();
});

it('marks a tapped notification as read', async () => {
  const notification = createNotification();
  const { user } = await renderFeed([notification]);

  await user.press(screen.getByText(notification.title));

  await waitFor(() => expect(notification.read).toBe(true));
});

it("switches to the target's site", async () => {
  const { user } = await renderFeed([createNotification({ siteId: OTHER_SITE.id })]);

  await user.press(screen.getByText('New invoice GX-4471'));

  await findInvoiceDetail();
  expect(screen.getByText('Switched to Dallas Campus')).toBeOnTheScreen();
});

it('says so when the target is gone', async () => {
  const { server, user } = await renderFeed([createNotification()]);
  server.setError('getInvoice', 404, 'invoice_not_found');

  await user.press(screen.getByText('New invoice GX-4471'));

  expect(await screen.findByText('This invoice is no longer available')).toBeOnTheScreen();
});

it('marks one as read without opening it', async () => {
  const { user } = await renderFeed([createNotification(), createNotification({ title: 'Other' })]);

  await user.press(screen.getByRole('button', { name: 'Mark as read: Other' }));

  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
});

it('marks all as read', async () => {
  const { user } = await renderFeed([createNotification(), createNotification()]);

  await user.press(screen.getByRole('button', { name: 'Mark all as read' }));

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

it('shows the feed offline without an earlier visit', async () => {
  const app = await renderApp({
    arrange: ({ server }) =>
      server.setResponse('listNotifications', createFeed([createNotification()])),
  });
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  app.device.setOnline(false);
  await app.restart();

  await app.navigate('Notifications');

  expect(await screen.findByText('New invoice GX-4471')).toBeOnTheScreen();
});
