const QUANTITY_FORMAT = new Intl.NumberFormat('en-US');

export function formatQuantity(quantity: number): string {
  return QUANTITY_FORMAT.format(quantity);
}

/** "1 order", "1,200 orders". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatQuantity(count)} ${count === 1 ? singular : plural}`;
}
