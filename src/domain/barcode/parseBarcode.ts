import { getTrackingNumbers } from './getTrackingNumbers';
import { expandUpcE, toGtin14, toSscc } from './gtin';
import { compactValues, GROUP_SEPARATOR, type LabelFields } from './labelFields';
import { parseGs1Label } from './parseGs1Label';
import { parseSupplierLabel } from './parseSupplierLabel';

/** `trackingNumbers` and `partNumbers` are candidates, to be matched against saved records. */
export interface ParsedBarcode extends LabelFields {
  /** The scanned text without the characters that the scanner added. */
  text: string;
  trackingNumbers: string[];
}

/** The AIM symbology identifier, such as "]C1", that a scanner may put before the data. */
const AIM_PREFIX_PATTERN = /^\][A-Za-z][0-9A-Za-z]/;
const GS1_AIM_PREFIXES = [']C1', ']d2', ']e0', ']J1', ']Q3'];
/** Separates an EAN or UPC code from the two-dimensional part of a GS1 Composite symbol. */
const COMPOSITE_SEPARATOR = '|]e0';
/** A linear barcode that holds one ECIA part number field. */
const PART_NUMBER_FIELD_PATTERN = /^(?:1P|30P)(.+)$/;

function parseUnstructuredText(text: string): LabelFields {
  const [linearText = ''] = text.split(COMPOSITE_SEPARATOR);
  return {
    partNumbers: compactValues([PART_NUMBER_FIELD_PATTERN.exec(text)?.[1]?.trim()]),
    gtin: toGtin14(linearText) ?? expandUpcE(linearText),
    sscc: toSscc(linearText),
  };
}

/** Reads what a scanned or typed code may identify. Accepts any string and never throws. */
export function parseBarcode(scannedText: string): ParsedBarcode {
  const trimmedText = scannedText.trim();
  const data = trimmedText.replace(AIM_PREFIX_PATTERN, '');
  const hasLeadingSeparator = data.startsWith(GROUP_SEPARATOR);
  const text = (hasLeadingSeparator ? data.slice(1) : data).trim();
  const isDeclaredGs1 = hasLeadingSeparator || GS1_AIM_PREFIXES.includes(trimmedText.slice(0, 3));

  const fields =
    parseSupplierLabel(text) ?? parseGs1Label(text, isDeclaredGs1) ?? parseUnstructuredText(text);
  return {
    ...fields,
    text,
    trackingNumbers: compactValues([...getTrackingNumbers(text), fields.sscc]),
    partNumbers: compactValues([...fields.partNumbers, text]),
  };
}
