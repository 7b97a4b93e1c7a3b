import { parseDecimal } from './decimal';

const CURRENCY_SYMBOL = /^\s*\p{Sc}|\p{Sc}\s*$/u;
// Also matches "1,000", whose comma could be a thousands separator or a decimal comma.
const THREE_DECIMALS = /[.,]\d{3}/;

/** Parses an amount as typed, such as "$18.50" or "18,50". Returns `{ value }` or `{ error }`. */
export function parseMoney(text) {
  const value = parseDecimal(text.replace(CURRENCY_SYMBOL, ''));
  if (value === null) {
    return { error: 'Enter an amount, like 18 or 18.50.' };
  }
  if (THREE_DECIMALS.test(text)) {
    return { error: 'Use at most two digits after the point or comma, like 18.50.' };
  }
  return { value };
}

/** Formats `amount`, in major units, for the device's locale. `currency` is an ISO 4217 code. */
export function formatMoney(amount, currency) {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(amount);
}
