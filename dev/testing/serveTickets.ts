import type { Ticket, TicketMessageInput } from '../../src/services/generated';
import { createMediaKey, createTicket, createTicketMessage } from './supportFactories';
import type { TestServer } from './TestServer';

/** Serves uploads and one ticket, which stores each `clientRequestId` once. */
export function serveTickets(server: TestServer, ticket: Ticket = createTicket({ messages: [] })) {
  function storeMessage({ clientRequestId, body, imageKeys }: TicketMessageInput): Ticket {
    if (!ticket.messages.some(message => message.clientRequestId === clientRequestId)) {
      ticket.messages.push(createTicketMessage({ clientRequestId, body, imageKeys }));
    }
    return ticket;
  }

  server.setHandler('uploadMedia', () => ({ key: createMediaKey() }));
  server.setHandler('createTicket', ({ body }) => storeMessage(body));
  server.setHandler('replyToTicket', ({ body }) => storeMessage(body));
  server.setHandler('getTicket', () => ticket);
  server.setHandler('listTickets', () => ({ items: [ticket], nextCursor: null }));
  server.setHandler('markTicketRead', () => {
    ticket.hasUnreadReply = false;
  });
  return { ticket, storeMessage };
}
