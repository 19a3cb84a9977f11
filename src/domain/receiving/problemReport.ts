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

/** Returns null unless `receipt` found damage or left one of its lines short. */
export function createProblemReport(shipment: Shipment, receipt: Receipt): TicketPrefill | null {
  const problemLines = shipment.lines.filter(line => {
    const counted = receipt.lines.find(({ shipmentLineId }) => shipmentLineId === line.id);
    return counted !== undefined && (counted.damagedQuantity > 0 || getMissingQuantity(line) > 0);
  });
  if (problemLines.length === 0 || receipt.reversedAt !== null) {
    return null;
  }
  const hasDamage = receipt.lines.some(line => line.damagedQuantity > 0);
  return {
    subject: `${hasDamage ? 'Damaged' : 'Missing'} parts in shipment ${shipment.number}`,
    message: [
      `From ${shipment.supplierName}, ${shipment.carrier} ${shipment.trackingNumber}.`,
      ...problemLines.map(describeLine),
    ].join('\n'),
    order: { id: shipment.orderId, number: shipment.orderNumber },
    shipmentId: shipment.id,
    imageKeys: receipt.lines.flatMap(line => line.imageKeys).slice(0, MAXIMUM_ATTACHMENT_COUNT),
  };
}
