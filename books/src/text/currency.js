import isoCurrencies from 'currency-codes/data.js';
import { cached } from '../cache/cached.js';
import { compareText } from '../collections.js';
import { Mistyped } from '../records/refusal.js';
import { nameKey } from './characters.js';
import { currencySignIn, parseDecimal } from './numbers.js';
import { createSearch } from './search.js';

// Issued since the library's list was last published.
const NEWER = [
  { code: 'XCG', currency: 'Caribbean Guilder', digits: 2, countries: ['Curaçao', 'Sint Maarten'] },
];

// ISO 4217 also lists metals and test codes, under made-up countries that start with "Zz".
const CURRENCIES = [...isoCurrencies, ...NEWER]
  .filter(({ countries }) => !/^zz/i.test(countries[0]))
  .map(({ code, currency, digits, countries }) => ({
    code,
    name: currency,
    decimals: digits,
    countries,
  }))
  .sort((a, b) => compareText(a.code, b.code));

const decimalsByCode = new Map(CURRENCIES.map(({ code, decimals }) => [code, decimals]));

export const isCurrency = (code) => decimalsByCode.has(code);
export const decimalsOf = (code) => decimalsByCode.get(code);

// Building a NumberFormat is slow, so each currency keeps its own.
export const formatOf = cached((currency) => {
  const decimals = decimalsOf(currency);
  const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  return new Intl.NumberFormat('en-US', { style: 'currency', currency, ...digits });
});

export function parseAmount(typed, code, { decimals = decimalsOf(code), mark } = {}) {
  const sign = /[^\d.,]/.test(typed) && currencySignIn(typed);
  const ownSign = sign && currencySignIn(formatOf(code).format(0));
  return ownSign && ownSign !== sign
    ? new Mistyped(`Your books are in ${code}, not ${sign}. Enter the amount in ${code}`)
    : parseDecimal(typed, decimals, { mark, currency: code });
}

const signOf = (code) =>
  formatOf(code)
    .format(0)
    .replace(/[\d.\s]/g, '');
const namesOf = ({ code, name }) => [code, name, signOf(code)];
const search = createSearch(CURRENCIES, (currency) => [
  ...namesOf(currency),
  ...currency.countries,
]);

// The currencies that match by code, name, sign or country. One that the query names exactly comes
// first, and without a query the one `inUse` does.
export function findCurrencies(query, inUse) {
  const wanted = nameKey(query.trim());
  const leads = (currency) =>
    wanted ? namesOf(currency).some((name) => nameKey(name) === wanted) : currency.code === inUse;
  const found = search(query);
  return [...new Set([...found.filter(leads), ...found])];
}
