import type { Product } from '../services/generated';

const DIACRITICS = /[\u0300-\u036f]/g;
const SPACES = /\s+/g;
// Leaves out spaces, control characters and punctuation: ASCII's, and Unicode's dashes and quotes.
const KEY_CHARACTERS = 'a-z0-9\\u00a1-\\u1fff\\u2070-\\uffff';
const SEPARATORS = new RegExp(`[^${KEY_CHARACTERS}]+`, 'g');
const PUNCTUATION = new RegExp(`[^\\s${KEY_CHARACTERS}]+`, 'g');
// In `c9300-48p`, this matches `-48`.
const SEGMENT_STARTS = new RegExp(`${PUNCTUATION.source}[${KEY_CHARACTERS}]{1,2}`, 'g');
const TRIGRAM_LENGTH = 3;
const WORD_PADDING = ' '.repeat(TRIGRAM_LENGTH - 1);
const SUPPLIER_TOKEN_LENGTH = 8;

function removeCaseAndAccents(text: string): string {
  return text.normalize('NFD').replace(DIACRITICS, '').toLowerCase();
}

/** Removes case, accents, spaces and punctuation: `C9300-48P` becomes `c930048p`. */
export function toSearchKey(text: string): string {
  return removeCaseAndAccents(text).replace(SEPARATORS, '');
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
  // A code is one word, even if it contains spaces.
  const codes = [partNumber, supplierSku ?? ''].map(code => code.replace(SPACES, '-'));
  const words = removeCaseAndAccents([name, manufacturer, ...codes].join(' '));
  const segmentStarts = words.match(SEGMENT_STARTS) ?? [];
  return ` ${words} ${segmentStarts.join(' ')}`
    .replace(PUNCTUATION, '')
    .replace(SPACES, WORD_PADDING);
}

/** Returns the FTS5 expression that requires every word of `term`, or null if it has none. */
export function createMatchExpression(term: string, supplierId?: string): string | null {
  // Keys contain no quotation marks, so they need no escaping.
  const phrases = term
    .split(SPACES)
    .map(toSearchKey)
    .filter(key => key !== '')
    .map(key => `words:"${key.padStart(TRIGRAM_LENGTH)}"`);
  if (phrases.length === 0) {
    return null;
  }
  const supplierPhrases = supplierId ? [`supplier:"${getSupplierToken(supplierId)}"`] : [];
  return [...phrases, ...supplierPhrases].join(' AND ');
}
