const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const UPC_E_PATTERN = /^[01]\d{7}$/;

/** The GS1 modulo 10 check: weights alternate 1, 3, 1, ... from the last digit. */
function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/**
 * Returns a GTIN-8, UPC-A, EAN-13 or GTIN-14 as 14 digits, or undefined if `text` is none of them.
 * ML Kit reports UPC-A as 12 digits on Android and 13 on iOS, so GTINs are compared in this form.
 */
export function toGtin14(text: string): string | undefined {
  return GTIN_PATTERN.test(text) && hasValidCheckDigit(text) ? text.padStart(14, '0') : undefined;
}

/** Returns the GTIN-14 of a UPC-E code, which is a UPC-A code with a run of zeros removed. */
export function expandUpcE(text: string): string | undefined {
  if (!UPC_E_PATTERN.test(text)) {
    return undefined;
  }
  const mode = text.charAt(6);
  const checkDigit = text.charAt(7);
  if (mode <= '2') {
    return toGtin14(`${text.slice(0, 3)}${mode}0000${text.slice(3, 6)}${checkDigit}`);
  }
  if (mode <= '4') {
    const zerosIndex = Number(mode) + 1;
    return toGtin14(`${text.slice(0, zerosIndex)}00000${text.slice(zerosIndex, 6)}${checkDigit}`);
  }
  return toGtin14(`${text.slice(0, 6)}0000${mode}${checkDigit}`);
}

export function toSscc(text: string): string | undefined {
  return /^\d{18}$/.test(text) && hasValidCheckDigit(text) ? text : undefined;
}
