import isoCurrencies from 'currency-codes/data.js';
import { currencySignIn, parseDecimal } from './numbers.js';
import { Unreadable } from './refusal.js';

// ISO 4217 also lists metals and test codes, under made-up countries that start with "Zz".
export const CURRENCIES = isoCurrencies
  .filter(({ countries }) => !/^zz/i.test(countries[0]))
  .map(({ code, currency, digits }) => ({ code, name: currency, decimals: digits }));

const decimalsByCode = new Map(CURRENCIES.map(({ code, decimals }) => [code, decimals]));

export const isCurrency = (code) => decimalsByCode.has(code);
export const decimalsOf = (code) => decimalsByCode.get(code);

// Building a NumberFormat is slow, so each currency keeps its own.
const formats = new Map();

export function formatOf(currency) {
  if (!formats.has(currency)) {
    const decimals = decimalsOf(currency);
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    formats.set(
      currency,
      new Intl.NumberFormat('en-US', { style: 'currency', currency, ...digits }),
    );
  }
  return formats.get(currency);
}

export function parseAmount(typed, code, decimals = decimalsOf(code)) {
  const sign = currencySignIn(typed);
  const ownSign = sign && currencySignIn(formatOf(code).format(0));
  return ownSign && ownSign !== sign
    ? new Unreadable(`Your books are in ${code}, not ${sign}. Enter the amount in ${code}`)
    : parseDecimal(typed, decimals, code);
}
