import type { Invoice, InvoiceLine } from '../services/generated';
import { formatQuantity } from './formatQuantity';
import { compareAmounts, formatUnitPrice, subtractAmounts } from './money';
import type { TicketPrefill } from './ticketPrefill';

/** One sentence for each reason that the line is flagged. */
export function describeLineDifferences(line: InvoiceLine, currency: string): string[] {
  if (line.comparison === null) {
    return [];
  }
  const { quantityDifference, priceDifference, orderedUnitPrice } = line.comparison;
  const descriptions = [];
  if (quantityDifference > 0) {
    descriptions.push(`${formatQuantity(quantityDifference)} more billed than received`);
  }
  const priceSign = compareAmounts(priceDifference, '0');
  if (priceSign !== 0) {
    const distance = priceSign > 0 ? priceDifference : subtractAmounts('0', priceDifference);
    descriptions.push(
      `${formatUnitPrice(distance, currency)} ${priceSign > 0 ? 'above' : 'below'} the ordered ` +
        `price of ${formatUnitPrice(orderedUnitPrice, currency)}`,
    );
  }
  return descriptions;
}

function describeFlaggedLine(line: InvoiceLine, currency: string): string[] {
  if (!line.comparison?.isFlagged) {
    return [];
  }
  const { partNumber, orderedQuantity, receivedQuantity, billedQuantity } = line.comparison;
  const quantities =
    `ordered ${formatQuantity(orderedQuantity)}, received ${formatQuantity(receivedQuantity)}, ` +
    `billed ${formatQuantity(billedQuantity)}`;
  return [`• ${partNumber}: ${quantities}. ${describeLineDifferences(line, currency).join('; ')}.`];
}

export function createInvoicePrefill(invoice: Invoice): TicketPrefill {
  const { id, number, supplierName, orderId, orderNumber, currency } = invoice;
  const flaggedLines = invoice.lines.flatMap(line => describeFlaggedLine(line, currency));
  const introduction = `Invoice ${number} from ${supplierName} doesn't match our records:`;
  return {
    subject: `Problem with invoice ${number}`,
    message: flaggedLines.length > 0 ? [introduction, ...flaggedLines].join('\n') : undefined,
    order: orderId && orderNumber ? { id: orderId, number: orderNumber } : undefined,
    invoiceId: id,
  };
}
