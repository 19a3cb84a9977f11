import { randomUUID } from 'node:crypto';
import bwipjs from 'bwip-js/node';
import type { TestSite, TestUser, Warehouse } from '../../dev/fixtures/warehouse';
import type { Invoice, Ticket } from '../../src/services/generated';

export const INVOICE_PDF = '%PDF-1.7\n%%EOF\n';

/** A PNG of a label, for the image picker. */
export async function createPhoto(text: string) {
  const buffer = await bwipjs.toBuffer({
    bcid: 'qrcode',
    text,
    scale: 8,
    padding: 10,
    backgroundcolor: 'E8D5B5',
  });
  return { name: `${text}.png`, mimeType: 'image/png', buffer };
}

export function openTicket(user: TestUser, subject: string): Promise<Ticket> {
  return user.api.post('/tickets', {
    clientRequestId: randomUUID(),
    siteId: user.mainSiteId,
    category: 'order_issue',
    subject,
    body: 'Two cables are missing.',
  });
}

/** Posts an invoice of one line and no order. `site` needs a product, whose supplier bills it. */
export function postInvoice(
  { administrator }: Warehouse,
  site: TestSite,
  values: { number: string } & Record<string, unknown>,
): Promise<Invoice> {
  const invoice = {
    siteId: site.id,
    supplierId: site.products[0]?.supplierId,
    date: '2026-03-02',
    lines: [{ description: 'Patch cable', quantity: 4, unitPrice: '2.50' }],
    ...values,
  };
  const form = new FormData();
  form.append('invoice', JSON.stringify(invoice));
  form.append('file', new Blob([INVOICE_PDF]), 'invoice.pdf');
  return administrator.api.post('/workspace/invoices', form);
}
