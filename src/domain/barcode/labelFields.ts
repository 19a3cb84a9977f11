/** ASCII GS. It stands for FNC1 in GS1 data and separates the fields of an ISO 15434 label. */
export const GROUP_SEPARATOR = '\u001d';

/** What a structured label says about its contents. */
export interface LabelFields {
  partNumbers: string[];
  gtin?: string;
  sscc?: string;
  quantity?: number;
  purchaseOrder?: string;
}

/** Returns undefined unless `text` is a positive integer of at most 8 digits, the GS1 limit. */
export function parseLabelQuantity(text: string | undefined): number | undefined {
  if (text === undefined || !/^\d{1,8}$/.test(text)) {
    return undefined;
  }
  const quantity = Number(text);
  return quantity > 0 ? quantity : undefined;
}

/** Removes absent, empty and repeated values, and keeps the order of the others. */
export function compactValues(values: (string | undefined)[]): string[] {
  return [...new Set(values.filter((value): value is string => Boolean(value)))];
}
