import { v5 as deriveUuid } from 'uuid';
import type { UploadedKeys } from '../../domain/attachments';
import type { ApiClient } from '../../services/createApiClient';
import type { Ticket, TicketInput, TicketMessageInput } from '../../services/generated';
import { zTicket } from '../../services/generated/zod.gen';
import { ticketsApi } from '../../services/ticketsApi';
import type { AppThunk } from '../../store';
import { sendWithPhotos } from '../media/sendWithPhotos';
import type { MessageContent } from './ticketForm';

type Message = Required<TicketMessageInput>;

export type MessageDestination =
  { ticketId: string } | { newTicket: Omit<TicketInput, keyof TicketMessageInput> };

interface MessageRequest {
  destination: MessageDestination;
  content: MessageContent;
  /** The same for every attempt to send one draft. */
  clientRequestId: string;
  uploadedKeys: UploadedKeys;
  saveUploadedKeys(uploadedKeys: UploadedKeys): Promise<unknown>;
  onProgress(photoId: string, fraction: number): void;
}

function postMessage(client: ApiClient, destination: MessageDestination, message: Message) {
  const request =
    'ticketId' in destination
      ? { path: `/tickets/${destination.ticketId}/messages`, body: message }
      : { path: '/tickets', body: { ...destination.newTicket, ...message } };
  return client.request({ ...request, method: 'POST', schema: zTicket });
}

function containsMessage(ticket: Ticket, message: Message): boolean {
  return ticket.messages.some(
    stored =>
      stored.clientRequestId === message.clientRequestId &&
      stored.body === message.body &&
      message.imageKeys.every(key => stored.imageKeys.includes(key)),
  );
}

/**
 * If an earlier attempt was stored but its response was lost, the server ignores this one. Edits
 * made in between then follow as a further message, whose identifier a retry derives again.
 */
async function deliverMessage(
  client: ApiClient,
  destination: MessageDestination,
  message: Message,
) {
  const ticket = await postMessage(client, destination, message);
  if (containsMessage(ticket, message)) {
    return ticket;
  }
  const clientRequestId = deriveUuid(JSON.stringify(message), message.clientRequestId);
  return postMessage(client, { ticketId: ticket.id }, { ...message, clientRequestId });
}

export function sendTicketMessage({
  destination,
  content,
  clientRequestId,
  ...uploadOptions
}: MessageRequest): AppThunk<Promise<Ticket>> {
  return async (dispatch, _getState, { services, getApiClient }) => {
    const client = getApiClient();
    const ticket = await sendWithPhotos({
      ...uploadOptions,
      client,
      imagePicker: services.imagePicker,
      attachments: content.attachments,
      send: getKeys =>
        deliverMessage(client, destination, {
          clientRequestId,
          body: content.body.trim(),
          imageKeys: getKeys(content.attachments),
        }),
    });
    await dispatch(ticketsApi.util.upsertQueryData('getTicket', ticket.id, ticket));
    dispatch(ticketsApi.util.invalidateTags(['Ticket', 'SiteSummary']));
    return ticket;
  };
}
