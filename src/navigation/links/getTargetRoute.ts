import type { LinkTarget } from '../../domain/links';

export function getTargetRoute({ targetType, targetId }: LinkTarget) {
  switch (targetType) {
    case 'cart':
      return { name: 'Cart', params: {} } as const;
    case 'order':
      return { name: 'OrderDetail', params: { orderId: targetId } } as const;
    case 'shipment':
      return { name: 'ShipmentDetail', params: { shipmentId: targetId } } as const;
    case 'invoice':
      return { name: 'InvoiceDetail', params: { invoiceId: targetId } } as const;
    case 'ticket':
      return { name: 'Ticket', params: { ticketId: targetId } } as const;
  }
}
