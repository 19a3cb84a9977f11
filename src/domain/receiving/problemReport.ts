import type { Receipt, Shipment, ShipmentLine } from '../../services/generated';
import { MAXIMUM_ATTACHMENT_COUNT } from '../attachments';
import { formatQuantity } from '../formatQuantity';
import type { TicketPrefill } from '../ticketPrefill';
import { getMissingQuantity } from './lineRules';

function describeLine(line: ShipmentLine): string {
  const facts = [
    `${formatQuantity(line.expectedQty)} expected`,
    `${formatQuantity(line.receivedQty)} received`,
    ...(line.damagedQuantity > 0 ? [`${formatQuantity(line.damagedQuantity)} damaged`] : []),
  ];
  const note = line.note ? ` Note: ${line.note}` : '';
  return `${line.partNumber}: ${facts.join(', ')}.${note}`;
}

/** The newest unreversed receipt also reports the short lines that it does not include. */
function listProblemLines({ lines, receipts }: Shipment, receipt: Receipt): ShipmentLine[] {
  const isNewest = receipts.find(({ reversedAt }) => reversedAt === null)?.id === receipt.id;
  return lines.filter(line => {
    const counted = receipt.lines.find(({ shipmentLineId }) => shipmentLineId === line.id);
    if (counted === undefined) {
      return isNewest && getMissingQuantity(line) > 0;
    }
    return counted.damagedQuantity > 0 || line.receivedQty !== line.expectedQty;
  });
}

function describeProblem(receipt: Receipt, problemLines: ShipmentLine[]): string {
  if (receipt.lines.some(line => line.damagedQuantity > 0)) {
    return 'Damaged parts';
  }
  return problemLines.some(line => getMissingQuantity(line) > 0) ? 'Missing parts' : 'Extra parts';
}

export function createShipmentReport(shipment: Shipment): TicketPrefill {
  return {
    subject: `Problem with shipment ${shipment.number}`,
    message: `From ${shipment.supplierName}, ${shipment.carrier} ${shipment.trackingNumber}.`,
    order: { id: shipment.orderId, number: shipment.orderNumber },
    shipmentId: shipment.id,
  };
}

/** Returns null unless `receipt` found damage, or left a line short or over. */
export function createProblemReport(shipment: Shipment, receipt: Receipt): TicketPrefill | null {
  const problemLines = listProblemLines(shipment, receipt);
  if (problemLines.length === 0 || receipt.reversedAt !== null) {
    return null;
  }
  const report = createShipmentReport(shipment);
  return {
    ...report,
    subject: `${describeProblem(receipt, problemLines)} in shipment ${shipment.number}`,
    message: [report.message, ...problemLines.map(describeLine)].join('\n'),
    imageKeys: receipt.lines.flatMap(line => line.imageKeys).slice(0, MAXIMUM_ATTACHMENT_COUNT),
  };
}

export function hasProblemReceipt(shipment: Shipment): boolean {
  return shipment.receipts.some(receipt => createProblemReport(shipment, receipt) !== null);
}
