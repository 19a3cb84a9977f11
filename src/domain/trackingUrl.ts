import type { Shipment } from '../services/generated';

/** The carrier is free text, such as "FedEx Ground". Each URL ends where the number goes. */
const CARRIER_URLS = [
  {
    namePattern: /\b(fed\s?ex|federal express)\b/i,
    url: 'https://www.fedex.com/fedextrack/?trknbr=',
  },
  { namePattern: /\b(ups|united parcel)\b/i, url: 'https://www.ups.com/track?tracknum=' },
  { namePattern: /\busps\b/i, url: 'https://tools.usps.com/go/TrackConfirmAction?tLabels=' },
  {
    namePattern: /\bdhl\b/i,
    url: 'https://www.dhl.com/global-en/home/tracking.html?submit=1&tracking-id=',
  },
  { namePattern: /\bontrac\b/i, url: 'https://www.ontrac.com/tracking/?number=' },
  {
    namePattern: /\b(old dominion|odfl)\b/i,
    url: 'https://www.odfl.com/us/en/tools/trace-track-ltl-freight/trace.html?proNumbers=',
  },
  {
    namePattern: /\bpurolator\b/i,
    url: 'https://www.purolator.com/en/shipping/tracker?searchValue=',
  },
];

/** Returns null for a carrier whose tracking page is not known. */
export function getTrackingUrl({
  carrier,
  trackingNumber,
}: Pick<Shipment, 'carrier' | 'trackingNumber'>): string | null {
  const match = CARRIER_URLS.find(({ namePattern }) => namePattern.test(carrier));
  return match ? match.url + encodeURIComponent(trackingNumber.replace(/\s/g, '')) : null;
}
