import {
  compactValues,
  GROUP_SEPARATOR,
  parseLabelQuantity,
  type LabelFields,
} from './labelFields';

/** A label that is a list of fields, each a key followed by its value. */
interface LabelFormat {
  /** Returns the label's fields, or undefined if `text` has another format. */
  splitFields(text: string): string[] | undefined;
  /** Captures a field's key and its value. */
  fieldPattern: RegExp;
  /** The manufacturer's part number comes first. */
  partNumberKeys: string[];
  quantityKey: string;
  purchaseOrderKey: string;
}

const RECORD_SEPARATOR = '\u001e';
// Older Mouser labels begin with an extra ">" and omit the record separator.
const ECIA_HEADER_PATTERN = new RegExp(`^>?\\[\\)>${RECORD_SEPARATOR}?06`);
const ECIA_SEPARATOR_PATTERN = new RegExp(`[${GROUP_SEPARATOR}${RECORD_SEPARATOR}]`);

const DATA_IDENTIFIERS = {
  fieldPattern: /^(\d{0,3}[A-Z])(.*)$/,
  partNumberKeys: ['1P', 'P', '30P'],
  quantityKey: 'Q',
  purchaseOrderKey: 'K',
};
const KEY_VALUE_PATTERN = /^(\w+):(.*)$/;

const LABEL_FORMATS: LabelFormat[] = [
  // ECIA (ISO 15434). Some wedge scanners drop the separators; field boundaries are then unknown.
  {
    ...DATA_IDENTIFIERS,
    splitFields: text =>
      ECIA_HEADER_PATTERN.test(text) && text.includes(GROUP_SEPARATOR)
        ? text.split(ECIA_SEPARATOR_PATTERN)
        : undefined,
  },
  // TME Data Matrix: the same data identifiers, separated by spaces.
  {
    ...DATA_IDENTIFIERS,
    splitFields: text => (/^P\S+ 1P\S+ Q\d+( |$)/.test(text) ? text.split(' ') : undefined),
  },
  // TME QR code.
  {
    splitFields: text => (/^QTY:\d+ PN:/.test(text) ? text.split(' ') : undefined),
    fieldPattern: KEY_VALUE_PATTERN,
    partNumberKeys: ['MPN', 'PN'],
    quantityKey: 'QTY',
    purchaseOrderKey: 'CPO',
  },
  // LCSC QR code.
  {
    splitFields: text => (/^\{pbn:.*\}$/.test(text) ? text.slice(1, -1).split(',') : undefined),
    fieldPattern: KEY_VALUE_PATTERN,
    partNumberKeys: ['pm', 'pc'],
    quantityKey: 'qty',
    purchaseOrderKey: 'on',
  },
];

function readFields(fields: string[], format: LabelFormat): LabelFields {
  const values = new Map<string, string>();
  for (const field of fields) {
    const [, key, value] = format.fieldPattern.exec(field) ?? [];
    if (key !== undefined && value !== undefined && !values.has(key)) {
      values.set(key, value.trim());
    }
  }
  return {
    partNumbers: compactValues(format.partNumberKeys.map(key => values.get(key))),
    quantity: parseLabelQuantity(values.get(format.quantityKey)),
    purchaseOrder: values.get(format.purchaseOrderKey) || undefined,
  };
}

/** Reads the two-dimensional label that an electronics distributor puts on a bag or box. */
export function parseSupplierLabel(text: string): LabelFields | undefined {
  for (const format of LABEL_FORMATS) {
    const fields = format.splitFields(text);
    if (fields !== undefined) {
      return readFields(fields, format);
    }
  }
  return undefined;
}
