import type { Product } from '../services/generated';

const DIACRITICS = /[\u0300-\u036f]/g;
// Spaces, control characters and punctuation: ASCII's, and Unicode's dashes and quotation marks.
const SEPARATORS = /[^a-z0-9\u00a1-\u1fff\u2070-\uffff]+/;
const TRIGRAM_LENGTH = 3;
const WORD_PADDING = ' '.repeat(TRIGRAM_LENGTH - 1);
const SUPPLIER_TOKEN_LENGTH = 8;

function removeCaseAndAccents(text: string): string {
  return text.normalize('NFD').replace(DIACRITICS, '').toLowerCase();
}

/** Removes case, accents, spaces and punctuation: `C9300-48P` becomes `c930048p`. */
export function toSearchKey(text: string): string {
  return removeCaseAndAccents(text).split(SEPARATORS).join('');
}

/** Narrows a search inside the index. The query still compares the whole identifier. */
export function getSupplierToken(supplierId: string): string {
  return supplierId.slice(0, SUPPLIER_TOKEN_LENGTH);
}

/**
 * Returns the text to index. A trigram index cannot match fewer than three characters, so each word
 * is padded: a short term, padded likewise, then matches the start of a word without a table scan.
 */
export function getIndexedWords({ name, manufacturer, partNumber, supplierSku }: Product): string {
  const codes = [partNumber, supplierSku ?? ''].map(removeCaseAndAccents);
  const keys = new Set<string>();
  for (const word of [...removeCaseAndAccents(`${name} ${manufacturer}`).split(/\s+/), ...codes]) {
    const segments = word.split(SEPARATORS);
    keys.add(segments.join(''));
    segments.slice(1).forEach(segment => keys.add(segment.slice(0, TRIGRAM_LENGTH - 1)));
  }
  return WORD_PADDING + [...keys].join(WORD_PADDING);
}

/** Returns the FTS5 expression that requires every word of `term`, or null if it has none. */
export function createMatchExpression(term: string, supplierId?: string): string | null {
  // Keys contain no quotation marks, so they need no escaping.
  const phrases = term
    .split(/\s+/)
    .map(toSearchKey)
    .filter(key => key !== '')
    .map(key => `words:"${key.padStart(TRIGRAM_LENGTH)}"`);
  if (phrases.length === 0) {
    return null;
  }
  const supplierPhrases = supplierId ? [`supplier:"${getSupplierToken(supplierId)}"`] : [];
  return [...phrases, ...supplierPhrases].join(' AND ');
}
