import Big from 'big.js';
import { getCurrencyDecimalCount, getCurrencyPrefix } from './currency';

// Amounts are decimal strings, as in the API. moneyCases.json tests this module and the server's.

const MAXIMUM_UNIT_PRICE_DECIMAL_COUNT = 6;

export interface OrderCosts {
  subtotal: string;
  tax: string;
  freight: string;
  total: string;
}

export interface CostRates {
  currency: string;
  /** A percentage of the subtotal. */
  taxRate: string;
  freightFee: string;
}

function roundMoney(amount: Big | string, currency: string): string {
  const decimalCount = getCurrencyDecimalCount(currency);
  // Rounding first keeps toFixed from printing "-0.00".
  return Big(amount).round(decimalCount, Big.roundHalfUp).toFixed(decimalCount);
}

export function sumAmounts(amounts: readonly string[], currency: string): string {
  const sum = amounts.reduce((partialSum, amount) => partialSum.plus(amount), Big(0));
  return roundMoney(sum, currency);
}

/** Keeps every decimal, so it also serves for unit prices. */
export function subtractAmounts(minuend: string, subtrahend: string): string {
  return Big(minuend).minus(subtrahend).toFixed();
}

/** Returns -1, 0 or 1 as `left` is less than, equal to or greater than `right`. */
export function compareAmounts(left: string, right: string): number {
  return Big(left).cmp(right);
}

export function calculateLineAmount(quantity: number, unitPrice: string, currency: string): string {
  return roundMoney(Big(unitPrice).times(quantity), currency);
}

export function calculateOrderCosts(lineAmounts: readonly string[], rates: CostRates): OrderCosts {
  const { currency, taxRate, freightFee } = rates;
  const subtotal = sumAmounts(lineAmounts, currency);
  const tax = roundMoney(Big(subtotal).times(taxRate).div(100), currency);
  const freight = roundMoney(freightFee, currency);
  return { subtotal, tax, freight, total: sumAmounts([subtotal, tax, freight], currency) };
}

// Intl.NumberFormat on Hermes converts to a double, which loses the last digits of large amounts.
function formatDecimal(decimal: string, currency: string): string {
  const sign = decimal.startsWith('-') ? '−' : '';
  const groupedDigits = decimal
    .replace('-', '')
    .replace(/^\d+/, integerPart => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
  return `${sign}${getCurrencyPrefix(currency)}${groupedDigits}`;
}

/** "$1,234.50": rounded to the currency's minor unit. */
export function formatMoney(amount: string, currency: string): string {
  return formatDecimal(roundMoney(amount, currency), currency);
}

/** "$12.50" or "$0.0542": the minor unit's decimals, and further ones that are significant. */
export function formatUnitPrice(unitPrice: string, currency: string): string {
  const price = Big(unitPrice).round(MAXIMUM_UNIT_PRICE_DECIMAL_COUNT, Big.roundHalfUp);
  const [, fraction = ''] = price.toFixed().split('.');
  const decimalCount = Math.max(fraction.length, getCurrencyDecimalCount(currency));
  return formatDecimal(price.toFixed(decimalCount), currency);
}
