import { formatCount } from './formatQuantity';

interface UnsentWorkCounts {
  orderCount: number;
  receiptCount: number;
  stockCountCount: number;
  productChoiceCount: number;
  cartEditCount: number;
}

/** "2 orders, 1 receipt and 3 cart changes", or null when everything has been sent. */
export function formatUnsentWork(counts: UnsentWorkCounts): string | null {
  const phrases = [
    { count: counts.orderCount, noun: 'order' },
    { count: counts.receiptCount, noun: 'receipt' },
    { count: counts.stockCountCount, noun: 'stock count' },
    { count: counts.productChoiceCount, noun: 'bin change' },
    { count: counts.cartEditCount, noun: 'cart change' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => formatCount(count, noun));
  const lastPhrase = phrases.pop();
  if (lastPhrase === undefined) {
    return null;
  }
  return phrases.length === 0 ? lastPhrase : `${phrases.join(', ')} and ${lastPhrase}`;
}
