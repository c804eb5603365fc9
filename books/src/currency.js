import isoCurrencies from 'currency-codes/data.js';
import { parseDecimal } from './numbers.js';

// ISO 4217 also lists metals and test codes, under made-up countries that start with "Zz".
export const CURRENCIES = isoCurrencies
  .filter(({ countries }) => !/^zz/i.test(countries[0]))
  .map(({ code, currency, digits }) => ({ code, name: currency, decimals: digits }));

const decimalsByCode = new Map(CURRENCIES.map(({ code, decimals }) => [code, decimals]));

export const isCurrency = (code) => decimalsByCode.has(code);
export const decimalsOf = (code) => decimalsByCode.get(code);
export const parseAmount = (typed, code) => parseDecimal(typed, decimalsOf(code), code);
