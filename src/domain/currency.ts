// The server takes its precisions from CLDR, which differs from ISO 4217 for a few currencies.
const CURRENCIES_BY_DECIMAL_COUNT = {
  0:
    'ADP AFN ALL BIF BYR CLP DJF ESP GNF IQD IRR ISK ITL JPY KMF KPW KRW LAK LBP LUF MGA MGF ' +
    'MMK MRO PYG RSD RWF SLL SOS STD SYP TMM TRL UGX UYI VND VUV XAF XOF XPF YER ZMK ZWD',
  3: 'BHD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};
const DEFAULT_DECIMAL_COUNT = 2;

const DECIMAL_COUNTS = new Map(
  Object.entries(CURRENCIES_BY_DECIMAL_COUNT).flatMap(([decimalCount, currencies]) =>
    currencies.split(' ').map(currency => [currency, Number(decimalCount)] as const),
  ),
);

const SYMBOLS: Record<string, string> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  CNY: 'CN¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  ILS: '₪',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  MXN: 'MX$',
  NZD: 'NZ$',
  TWD: 'NT$',
  USD: '$',
};

/** The number of decimals in the currency's minor unit: 2 for USD, 0 for JPY. */
export function getCurrencyDecimalCount(currency: string): number {
  return DECIMAL_COUNTS.get(currency) ?? DEFAULT_DECIMAL_COUNT;
}

/** The text before an amount: the symbol, or the code and a no-break space. */
export function getCurrencyPrefix(currency: string): string {
  return SYMBOLS[currency] ?? `${currency}\u00A0`;
}
