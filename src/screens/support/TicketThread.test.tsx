import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SITE_ID } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { serveTickets } from '../../../dev/testing/serveTickets';
import {
  createMediaKey,
  createTicket,
  createTicketMessage,
} from '../../../dev/testing/supportFactories';

async function renderThread(ticket = createTicket()) {
  const app = await renderApp({ arrange: ({ server }) => serveTickets(server, ticket) });
  await app.navigate('Ticket', { ticketId: ticket.id });
  await screen.findByLabelText('Reply');
  return { ...app, ticket };
}

function createTicketWithPhotos() {
  const imageKeys = [createMediaKey(), createMediaKey()];
  return createTicket({ messages: [createTicketMessage({ imageKeys })] });
}

it('marks an unread reply as read', async () => {
  const { ticket } = await renderThread(createTicket({ hasUnreadReply: true }));

  await waitFor(() => expect(ticket.hasUnreadReply).toBe(false));
});

it('shows a helpdesk reply when the socket announces it', async () => {
  const { server, ticket } = await renderThread();
  ticket.messages.push(createTicketMessage({ authorRole: 'helpdesk', body: 'On its way.' }));

  server.emit({ type: 'ticket.changed', siteId: SITE_ID, ticketId: ticket.id });

  expect(await screen.findByText('On its way.')).toBeOnTheScreen();
});

it('moves a sent reply from the composer into the thread', async () => {
  const { user } = await renderThread();
  fireEvent.changeText(screen.getByLabelText('Reply'), 'Any news?');

  await user.press(screen.getByRole('button', { name: 'Send reply' }));

  await screen.findByText('Any news?');
  await waitFor(() => expect(screen.getByLabelText('Reply')).toHaveDisplayValue(''));
});

it('keeps a reply that failed through a restart', async () => {
  const app = await renderThread();
  app.server.setError('replyToTicket', 500, 'internal_error');
  fireEvent.changeText(screen.getByLabelText('Reply'), 'Any news?');
  await app.user.press(screen.getByRole('button', { name: 'Send reply' }));
  await screen.findByText('Not sent');

  await app.restart();
  await app.navigate('Ticket', { ticketId: app.ticket.id });

  expect(await screen.findByLabelText('Reply')).toHaveDisplayValue('Any news?');
});

it('does not send a blank reply', async () => {
  await renderThread();

  fireEvent.changeText(screen.getByLabelText('Reply'), '  ');

  expect(screen.getByRole('button', { name: 'Send reply' })).toBeDisabled();
});

it("requests thumbnails with the session's token", async () => {
  await renderThread(createTicketWithPhotos());

  expect(screen.getByLabelText('Photo 1').props.source).toEqual({
    uri: expect.stringContaining('thumbnail=true'),
    headers: { Authorization: 'Bearer session-token' },
  });
});

it('steps through the full-size photos in the viewer', async () => {
  const { user } = await renderThread(createTicketWithPhotos());
  await user.press(screen.getByRole('button', { name: 'View photo 1' }));

  await user.press(await screen.findByRole('button', { name: 'Next photo' }));

  expect(screen.getByLabelText('Photo 2 of 2').props.source.uri).toContain('thumbnail=false');
});
