import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createPagedHandler } from '../../../dev/testing/createPagedHandler';
import { renderApp } from '../../../dev/testing/renderApp';
import { serveTickets } from '../../../dev/testing/serveTickets';
import { setWindowSize } from '../../../dev/testing/setWindowSize';
import { createTicket } from '../../../dev/testing/supportFactories';

async function renderList(ticket = createTicket()) {
  const app = await renderApp({ arrange: ({ server }) => serveTickets(server, ticket) });
  await app.navigate('Support');
  return app;
}

it('marks a ticket with an unread reply', async () => {
  await renderList(createTicket({ hasUnreadReply: true }));

  expect(await screen.findByRole('button', { name: /New reply/ })).toBeOnTheScreen();
});

it.each(['phone', 'tablet'] as const)('opens a tapped ticket on a %s', async sizeName => {
  setWindowSize(sizeName);
  const ticket = createTicket();
  const { user } = await renderList(ticket);

  await user.press(await screen.findByText(ticket.subject));

  expect(await screen.findByRole('heading', { name: ticket.subject })).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const app = await renderApp();
  const olderTicket = createTicket({ id: randomUUID(), subject: 'Older ticket' });
  app.server.setHandler('listTickets', createPagedHandler([createTicket(), olderTicket]));

  await app.navigate('Support');

  expect(await screen.findByText('Older ticket')).toBeOnTheScreen();
});
