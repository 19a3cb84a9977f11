import type { ParsedBarcode } from './parseBarcode';

/** The code as a user would recognize it: a structured label's part number, or else its text. */
export function formatBarcode({ partNumbers, text }: ParsedBarcode): string {
  const code = partNumbers[0] ?? text;
  return [...code]
    .map(character => (character < ' ' ? ' ' : character))
    .join('')
    .trim();
}
