import { formatBarcode } from '../../domain/barcode/formatBarcode';
import type { ParsedBarcode } from '../../domain/barcode/parseBarcode';
import type { ScanChoice, ScanResult } from './scanResult';

/** Opens a single match, offers a choice among several, and returns undefined for none. */
export function openMatches(matches: ScanChoice[], barcode: ParsedBarcode): ScanResult | undefined {
  const [firstMatch, ...otherMatches] = matches;
  if (firstMatch === undefined) {
    return undefined;
  }
  if (otherMatches.length > 0) {
    const title = `${matches.length} matches`;
    return { status: 'matched', title, detail: formatBarcode(barcode), choices: matches };
  }
  firstMatch.onSelect();
  return { status: 'matched', title: firstMatch.title, detail: firstMatch.subtitle };
}
