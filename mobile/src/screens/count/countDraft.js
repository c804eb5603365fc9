import { productName } from '@mlm/books/records/names';
import { isUnvalued, UNVALUED } from '@mlm/books/records/types/count';
import { differencesIn, hasMovedSince } from '@mlm/books/stock/counts';
import { formatDay } from '@mlm/books/text/days';
import { formatCount, formatNumber } from '@mlm/books/text/format';
import { MOST_DETAILS } from '../../hooks/stockPrompts';

// A count's rows are too many for the form library, so what she types is kept here: product id →
// text. Each row listens for its own.
export function createTypedCounts(initial) {
  const texts = new Map(Object.entries(initial));
  const recosted = new Set();
  const listeners = new Set();
  const changed = () => listeners.forEach((listener) => listener());
  return {
    get: (productId) => texts.get(productId) ?? '',
    set(productId, text) {
      if (text.trim() === '') texts.delete(productId);
      else texts.set(productId, text);
      changed();
    },
    isRecosted: (productId) => recosted.has(productId),
    recost(productId) {
      recosted.add(productId);
      changed();
    },
    size: () => texts.size,
    toJSON: () => Object.fromEntries(texts),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const textsOfCount = (count) =>
  Object.fromEntries((count?.lines ?? []).map((line) => [line.productId, String(line.counted)]));

// A count takes its place in its day when it is saved. A number typed before a sale of that day
// would cancel the sale, so such rows are left out of the `texts` and given as `outdated`.
export function resumed(books, { date, keptOn, keptAt, counts }) {
  const isOutdated = ([productId]) =>
    date === keptOn && hasMovedSince(books, productId, date, keptAt);
  const rows = Object.entries(counts);
  return {
    texts: Object.fromEntries(rows.filter((row) => !isOutdated(row))),
    outdated: rows
      .filter(isOutdated)
      .map(([productId, text]) => `${productName(books, productId)} (${text})`),
  };
}

// What differs, for her to look over before it is saved.
export function reviewPrompt(books, count) {
  const differences = differencesIn(books, count);
  const details = differences
    .slice(0, MOST_DETAILS)
    .map(
      ({ productId, expected, counted }) =>
        `${productName(books, productId)}: ${formatNumber(expected)} → ${formatNumber(counted)} (${formatNumber(counted - expected, { signed: true })})`,
    );
  const unvalued = count.lines.filter(isUnvalued).slice(0, MOST_DETAILS);
  const verdict =
    differences.length === 0
      ? 'All match your books.'
      : `${formatCount(differences.length, 'differs', 'differ')} from your books:`;
  return {
    title: `Save the count of ${formatDay(count.date)}?`,
    message: `You counted ${formatCount(count.lines.length, 'product')}. ${verdict}`,
    details:
      differences.length > MOST_DETAILS
        ? [...details, `and ${formatNumber(differences.length - MOST_DETAILS)} more`]
        : details,
    warning: unvalued.length > 0 && {
      title: UNVALUED,
      details: unvalued.map(({ productId }) => productName(books, productId)),
    },
    confirmLabel: 'Save',
  };
}
