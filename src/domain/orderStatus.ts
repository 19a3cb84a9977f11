import type { OrderStatus } from '../services/generated';

/** The server's statuses, and 'queued' for an order that only the device has. */
export type DisplayedOrderStatus = OrderStatus | 'queued';

export const ORDER_STATUSES = {
  queued: { label: 'Queued', tone: 'neutral', icon: 'cloud-upload-outline' },
  pending: { label: 'Pending', tone: 'warning', icon: 'clock-outline' },
  approved: { label: 'Approved', tone: 'primary', icon: 'check-decagram-outline' },
  shipped: { label: 'Shipped', tone: 'info', icon: 'truck-fast-outline' },
  delivered: { label: 'Delivered', tone: 'success', icon: 'package-variant-closed-check' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'cancel' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle-outline' },
} as const satisfies Record<DisplayedOrderStatus, { label: string; tone: string; icon: string }>;
