import { decimalsOf, formatOf } from './currency.js';
import { shortDecimalText } from './numbers.js';

const MINUS = '−';
const signOf = (value, signed) => (value < 0 ? MINUS : signed && value > 0 ? '+' : '');

export function formatAmount(amount, currency, { signed = false } = {}) {
  const magnitude = formatOf(currency).format(Math.abs(amount) / 10 ** decimalsOf(currency));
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
