import { getCurrencyDecimalCount } from './currency';
import { calculateLineAmount, calculateOrderCosts, formatMoney, formatUnitPrice } from './money';
import cases from './moneyCases.json';

describe('calculateLineAmount', () => {
  it.each(cases.lineAmounts)('$name', ({ quantity, unitPrice, currency, expected }) => {
    expect(calculateLineAmount(quantity, unitPrice, currency)).toBe(expected);
  });
});

describe('calculateOrderCosts', () => {
  it.each(cases.orderCosts)('$name', ({ lineAmounts, expected, ...rates }) => {
    expect(calculateOrderCosts(lineAmounts, rates)).toEqual(expected);
  });
});

describe('getCurrencyDecimalCount', () => {
  it.each(Object.entries(cases.currenciesByDecimalCount))(
    'agrees with the server on the currencies with %s decimals',
    (decimalCount, currencies) => {
      const decimalCounts = new Set(currencies.map(getCurrencyDecimalCount));

      expect([...decimalCounts]).toEqual([Number(decimalCount)]);
    },
  );
});

describe('formatMoney', () => {
  it.each([
    ['1234.5', 'USD', '$1,234.50'],
    ['1234.500000', 'JPY', '¥1,235'],
    ['999', 'EUR', '€999.00'],
    ['1234.5678', 'CLF', 'CLF\u00A01,234.5678'],
    ['-1200', 'GBP', '−£1,200.00'],
    ['-0.001', 'USD', '$0.00'],
    ['999999999999999999.01', 'USD', '$999,999,999,999,999,999.01'],
  ])('formats %s %s as %s', (amount, currency, expected) => {
    expect(formatMoney(amount, currency)).toBe(expected);
  });
});

describe('formatUnitPrice', () => {
  it.each([
    ['12.500000', 'USD', '$12.50'],
    ['0.054200', 'USD', '$0.0542'],
    ['0.000001', 'USD', '$0.000001'],
    ['1200.000000', 'JPY', '¥1,200'],
    ['33.5', 'JPY', '¥33.5'],
  ])('formats %s %s as %s', (unitPrice, currency, expected) => {
    expect(formatUnitPrice(unitPrice, currency)).toBe(expected);
  });
});
