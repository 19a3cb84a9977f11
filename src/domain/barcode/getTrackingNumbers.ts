import { compactValues, GROUP_SEPARATOR } from './labelFields';

/** Label barcodes that contain more than the tracking number, which each pattern captures. */
const LABEL_PATTERNS = [
  /^\d{22}(\d{12})$/, // FedEx, 34 digits
  /^96\d{5}(\d{15})$/, // FedEx Ground, 22 digits
  /^\d{16}(\d{12})\d{4}$/, // FedEx ASTRA, 32 digits
  /^420\d{5}(9\d{21}|9\d{25}|\d{20})$/, // USPS, after a 5-digit ZIP code
  /^420\d{9}(9\d{21}|9\d{25}|\d{20})$/, // USPS, after a 9-digit ZIP code
];

/**
 * Returns every tracking number that `text` may stand for, in upper case without spaces.
 * Formats overlap (34 digits can be FedEx or USPS), so only the saved shipments can decide.
 */
export function getTrackingNumbers(text: string): string[] {
  const compactText = text.replaceAll(GROUP_SEPARATOR, '').replace(/\s/g, '').toUpperCase();
  return compactValues([
    compactText,
    ...LABEL_PATTERNS.map(pattern => pattern.exec(compactText)?.[1]),
  ]);
}
