import { toGtin14, toSscc } from './gtin';
import {
  compactValues,
  GROUP_SEPARATOR,
  parseLabelQuantity,
  type LabelFields,
} from './labelFields';

/** Values by application identifier (AI). */
type Elements = Map<string, string>;

/** Lengths, AI included, of the elements that no separator follows, by the AI's first 2 digits. */
const PREDEFINED_LENGTHS = [
  { pattern: /^00/, length: 20 },
  { pattern: /^0[1-3]/, length: 16 },
  { pattern: /^04/, length: 18 },
  { pattern: /^1[1-9]/, length: 8 },
  { pattern: /^20/, length: 4 },
  { pattern: /^3[1-6]/, length: 10 },
  { pattern: /^41/, length: 16 },
];

/** SSCC, GTIN, contained GTIN, count, contained count, part numbers, purchase order. */
const SUPPORTED_AI_PATTERN = /^(00|01|02|30|37|240|241|400)/;
const BRACKETED_ELEMENT_PATTERN = /\((\d{2,4})\) ?([^(]*)/g;
const DIGITAL_LINK_PATTERN = /^https?:\/\/[^?#]*?\/(00|01)\/(\d{8,18})(?:[/?#]|$)/i;
const DIGITAL_LINK_ATTRIBUTE_PATTERN = /[?&](\d{2,4})=([\w.-]+)(?=[&#]|$)/g;

/** Splits separator-free text. Returns nothing if a predefined length does not fit. */
function splitElements(segment: string): string[] {
  const elements: string[] = [];
  let remainder = segment;
  while (remainder !== '') {
    const prefix = remainder.slice(0, 2);
    const predefined = PREDEFINED_LENGTHS.find(({ pattern }) => pattern.test(prefix));
    const length = predefined?.length ?? remainder.length;
    if (length > remainder.length) {
      return [];
    }
    elements.push(remainder.slice(0, length));
    remainder = remainder.slice(length);
  }
  return elements;
}

function readElementString(text: string): Elements {
  const elements: Elements = new Map();
  for (const element of text.split(GROUP_SEPARATOR).flatMap(splitElements)) {
    const ai = SUPPORTED_AI_PATTERN.exec(element)?.[0];
    if (ai !== undefined) {
      elements.set(ai, element.slice(ai.length));
    }
  }
  return elements;
}

function matchElements(text: string, pattern: RegExp): Elements {
  return new Map([...text.matchAll(pattern)].map(([, ai = '', value = '']) => [ai, value.trim()]));
}

function readElements(text: string): Elements {
  const [, keyAi, keyValue] = DIGITAL_LINK_PATTERN.exec(text) ?? [];
  if (keyAi !== undefined && keyValue !== undefined) {
    return matchElements(text, DIGITAL_LINK_ATTRIBUTE_PATTERN).set(keyAi, keyValue);
  }
  return text.startsWith('(')
    ? matchElements(text, BRACKETED_ELEMENT_PATTERN)
    : readElementString(text);
}

/**
 * Reads a GS1 element string, its printed form "(01)...", or a GS1 Digital Link.
 * Any digits resemble an element string, so unless `isDeclaredGs1` (the scanner said so) the text
 * must hold a GTIN or SSCC with a valid check digit.
 */
export function parseGs1Label(text: string, isDeclaredGs1: boolean): LabelFields | undefined {
  const elements = readElements(text);
  const gtin = toGtin14(elements.get('01') ?? elements.get('02') ?? '');
  const sscc = toSscc(elements.get('00') ?? '');
  if (gtin === undefined && sscc === undefined && !isDeclaredGs1) {
    return undefined;
  }
  return {
    partNumbers: compactValues([elements.get('240'), elements.get('241')]),
    gtin,
    sscc,
    quantity: parseLabelQuantity(elements.get('37') ?? elements.get('30')),
    purchaseOrder: elements.get('400') || undefined,
  };
}
