import type { TicketCategory } from '../services/generated';

/** The facts with which "Report a problem" opens the New ticket form. */
export interface TicketPrefill {
  subject: string;
  message?: string;
  order?: { id: string; number: string };
  shipmentId?: string;
  invoiceId?: string;
  /** Photos that are already on the server, such as a receipt's. */
  imageKeys?: string[];
  category?: TicketCategory;
}
