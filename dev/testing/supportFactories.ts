import { randomUUID } from 'node:crypto';
import type { Photo } from '../../src/platform/images';
import type {
  Invoice,
  InvoiceLine,
  InvoiceLineComparison,
  Notification,
  NotificationFeed,
  Ticket,
  TicketMessage,
} from '../../src/services/generated';
import { SITE_ID, SUPPLIER_ID, TIMESTAMP, USER_ID } from './factories';

export function createPhoto(overrides: Partial<Photo> = {}): Photo {
  return { id: randomUUID(), mimeType: 'image/jpeg', byteCount: 200_000, ...overrides };
}

export function createMediaKey(): string {
  return randomUUID().replaceAll('-', '');
}

export function createTicketMessage(overrides: Partial<TicketMessage> = {}): TicketMessage {
  return {
    id: randomUUID(),
    ticketId: randomUUID(),
    clientRequestId: randomUUID(),
    authorId: USER_ID,
    authorName: 'Maya Okafor',
    authorRole: 'user',
    body: 'Two cables are missing.',
    imageKeys: [],
    sentAt: TIMESTAMP,
    ...overrides,
  };
}

export function createTicket(overrides: Partial<Ticket> = {}): Ticket {
  return {
    id: randomUUID(),
    siteId: SITE_ID,
    siteName: 'Ashburn Campus',
    category: 'order_issue',
    subject: 'Short delivery',
    status: 'open',
    orderId: null,
    orderNumber: null,
    shipmentId: null,
    shipmentNumber: null,
    invoiceId: null,
    invoiceNumber: null,
    createdBy: USER_ID,
    createdByName: 'Maya Okafor',
    createdAt: TIMESTAMP,
    hasUnreadReply: false,
    lastMessageAt: TIMESTAMP,
    lastMessageAuthorRole: 'user',
    lastMessagePreview: 'Two cables are missing.',
    messages: [createTicketMessage()],
    ...overrides,
  };
}

/** A line of 25 pieces at 10.00, which by default matches its order line. */
export function createInvoiceLine(comparison: Partial<InvoiceLineComparison> = {}): InvoiceLine {
  return {
    id: randomUUID(),
    orderLineId: randomUUID(),
    description: '10G short-range optic',
    quantity: 25,
    unitPrice: '10.00',
    amount: '250.00',
    comparison: {
      partNumber: 'SFP-10G-SR',
      orderedQuantity: 25,
      receivedQuantity: 25,
      billedQuantity: 25,
      quantityDifference: 0,
      orderedUnitPrice: '10.00',
      priceDifference: '0.00',
      isFlagged: false,
      ...comparison,
    },
  };
}

export function createOverbilledLine(): InvoiceLine {
  return createInvoiceLine({ receivedQuantity: 20, quantityDifference: 5, isFlagged: true });
}

export function createInvoice(overrides: Partial<Invoice> = {}): Invoice {
  return {
    id: randomUUID(),
    siteId: SITE_ID,
    siteName: 'Ashburn Campus',
    supplierId: SUPPLIER_ID,
    supplierName: 'Tristate Cable',
    orderId: null,
    orderNumber: null,
    number: 'GX-4471',
    date: '2026-03-02',
    dueDate: null,
    status: 'open',
    currency: 'USD',
    subtotal: '250.00',
    total: '250.00',
    pdfKey: `${createMediaKey()}.pdf`,
    paidAt: null,
    createdAt: TIMESTAMP,
    flaggedLineCount: 0,
    lines: [createInvoiceLine()],
    charges: [],
    ...overrides,
  };
}

export function createNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    userId: USER_ID,
    siteId: SITE_ID,
    type: 'invoice_posted',
    targetType: 'invoice',
    targetId: randomUUID(),
    title: 'New invoice GX-4471',
    body: 'Tristate Cable · $250.00',
    read: false,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function createFeed(items: Notification[]): NotificationFeed {
  return { items, nextCursor: null, unreadCount: items.filter(item => !item.read).length };
}
