import { decimalsOf } from './currency.js';
import { shortDecimalText } from './numbers.js';

const MINUS = '−';
const signOf = (value, signed) => (value < 0 ? MINUS : signed && value > 0 ? '+' : '');

// Building a NumberFormat is slow, so each currency keeps its own.
const amountFormats = new Map();

export function formatAmount(amount, currency, { signed = false } = {}) {
  const decimals = decimalsOf(currency);
  if (!amountFormats.has(currency)) {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    amountFormats.set(
      currency,
      new Intl.NumberFormat('en-US', { style: 'currency', currency, ...digits }),
    );
  }
  const magnitude = amountFormats.get(currency).format(Math.abs(amount) / 10 ** decimals);
  return signOf(amount, signed) + magnitude;
}

export function formatNumber(units, { signed = false, decimals = 0 } = {}) {
  const [whole, fraction] = shortDecimalText(Math.abs(units), decimals).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return signOf(units, signed) + grouped + (fraction ? `.${fraction}` : '');
}

export const formatCount = (count, one, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

// "A, B and 3 more"
export function formatList(items, most = Infinity) {
  const shown =
    items.length > most ? [...items.slice(0, most), `${items.length - most} more`] : items;
  return shown.length < 2 ? shown.join('') : `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}`;
}
