import { productName } from '@mlm/books/records/names';
import { differencesIn } from '@mlm/books/stock/counts';
import { formatDay } from '@mlm/books/text/days';
import { formatCount, formatNumber } from '@mlm/books/text/format';
import { MOST_DETAILS } from '../../hooks/stockPrompts';

// A count's rows are too many for the form library, so what she types is kept here: product id →
// text. Each row listens for its own.
export function createTypedCounts(initial) {
  const texts = new Map(Object.entries(initial));
  const listeners = new Set();
  return {
    get: (productId) => texts.get(productId) ?? '',
    set(productId, text) {
      if (text.trim() === '') texts.delete(productId);
      else texts.set(productId, text);
      for (const listener of listeners) listener();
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

// What differs, for her to look over before it is saved.
export function reviewPrompt(books, count) {
  const differences = differencesIn(books, count);
  const details = differences
    .slice(0, MOST_DETAILS)
    .map(
      ({ productId, expected, counted }) =>
        `${productName(books, productId)}: ${formatNumber(expected)} → ${formatNumber(counted)} (${formatNumber(counted - expected, { signed: true })})`,
    );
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
    confirmLabel: 'Save',
  };
}
