import type { ShipmentStatus } from '../services/generated';

export const SHIPMENT_STATUSES = {
  in_transit: { label: 'In transit', tone: 'info', icon: 'truck-fast-outline' },
  arrived: { label: 'Arrived', tone: 'primary', icon: 'warehouse' },
  partially_received: { label: 'Partially received', tone: 'warning', icon: 'package-variant' },
  received: { label: 'Received', tone: 'success', icon: 'package-variant-closed-check' },
} as const satisfies Record<ShipmentStatus, { label: string; tone: string; icon: string }>;

export const OPEN_SHIPMENT_STATUSES: ShipmentStatus[] = [
  'in_transit',
  'arrived',
  'partially_received',
];
