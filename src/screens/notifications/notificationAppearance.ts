import type { IconName } from '../../components';
import type { NotificationType } from '../../services/generated';
import type { Tone } from '../../theme/tokens';

export const NOTIFICATION_APPEARANCES: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  cart_changed: { icon: 'cart-outline', tone: 'primary' },
  order_approved: { icon: 'check-decagram-outline', tone: 'primary' },
  order_cancelled: { icon: 'cancel', tone: 'neutral' },
  order_delivered: { icon: 'package-variant-closed-check', tone: 'success' },
  order_failed: { icon: 'alert-circle-outline', tone: 'danger' },
  order_remainder_closed: { icon: 'package-variant-closed-remove', tone: 'warning' },
  order_shipped: { icon: 'truck-fast-outline', tone: 'info' },
  shipment_created: { icon: 'truck-outline', tone: 'info' },
  shipment_arrived: { icon: 'warehouse', tone: 'warning' },
  shipment_received: { icon: 'package-variant-closed-check', tone: 'success' },
  invoice_posted: { icon: 'receipt-text-outline', tone: 'info' },
  invoice_paid: { icon: 'receipt-text-check-outline', tone: 'success' },
  ticket_replied: { icon: 'headset', tone: 'primary' },
  ticket_closed: { icon: 'message-check-outline', tone: 'neutral' },
};
