import { z } from 'zod';
import { attachmentSchema, MAXIMUM_ATTACHMENT_COUNT } from '../../domain/attachments';
import type { TicketPrefill } from '../../domain/ticketPrefill';
import { zTicketCategory } from '../../services/generated/zod.gen';

export const MAXIMUM_SUBJECT_LENGTH = 200;
export const MAXIMUM_BODY_LENGTH = 5000;

export const messageContentSchema = z.object({
  body: z.string(),
  attachments: z.array(attachmentSchema),
});
export type MessageContent = z.infer<typeof messageContentSchema>;

/** The New ticket form's fields, complete or not. */
export const ticketContentSchema = messageContentSchema.extend({
  category: zTicketCategory,
  subject: z.string(),
  order: z.object({ id: z.string(), number: z.string() }).nullable(),
});
export type TicketContent = z.infer<typeof ticketContentSchema>;

export function isMessageEmpty({ body, attachments }: MessageContent): boolean {
  return body.trim() === '' && attachments.length === 0;
}

export const ticketFormSchema = ticketContentSchema
  .extend({ subject: z.string().trim().min(1, 'Enter a subject.') })
  .refine(content => !isMessageEmpty(content), {
    path: ['body'],
    error: 'Describe what you need, or add a photo.',
  });

export function createTicketContent(prefill?: TicketPrefill): TicketContent {
  const imageKeys = prefill?.imageKeys ?? [];
  return {
    category: prefill?.category ?? 'order_issue',
    subject: prefill?.subject.slice(0, MAXIMUM_SUBJECT_LENGTH) ?? '',
    order: prefill?.order ?? null,
    body: prefill?.message?.slice(0, MAXIMUM_BODY_LENGTH) ?? '',
    attachments: imageKeys.slice(0, MAXIMUM_ATTACHMENT_COUNT).map(key => ({ key })),
  };
}

/** Each reported record has its own draft, so that a report never replaces another draft. */
export function getNewTicketDraftName(prefill?: TicketPrefill): string {
  const recordId = prefill?.invoiceId ?? prefill?.shipmentId ?? prefill?.order?.id;
  return `newTicket/${recordId ?? 'general'}`;
}
