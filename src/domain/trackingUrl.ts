import type { Shipment } from '../services/generated';

/** The carrier is free text, such as "FedEx Ground". Each URL ends where the number goes. */
const CARRIER_URLS = [
  { namePattern: /\bfed\s?ex\b/i, url: 'https://www.fedex.com/fedextrack/?trknbr=' },
  { namePattern: /\bups\b/i, url: 'https://www.ups.com/track?tracknum=' },
  { namePattern: /\busps\b/i, url: 'https://tools.usps.com/go/TrackConfirmAction?tLabels=' },
  { namePattern: /\bdhl\b/i, url: 'https://www.dhl.com/global-en/home/tracking.html?tracking-id=' },
];

/** Returns null for a carrier whose tracking page is not known. */
export function getTrackingUrl({
  carrier,
  trackingNumber,
}: Pick<Shipment, 'carrier' | 'trackingNumber'>): string | null {
  const match = CARRIER_URLS.find(({ namePattern }) => namePattern.test(carrier));
  return match ? match.url + encodeURIComponent(trackingNumber.replace(/\s/g, '')) : null;
}
