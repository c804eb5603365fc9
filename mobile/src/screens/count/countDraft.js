import { byId } from '@mlm/books/cache/indexes';
import { saving } from '@mlm/books/records/actions';
import { productName } from '@mlm/books/records/names';
import { isUnvalued, UNVALUED } from '@mlm/books/records/types/count';
import { differencesIn, hasMovedSince } from '@mlm/books/stock/counts';
import { stockEffects } from '@mlm/books/stock/effects';
import { dayOf, formatDay } from '@mlm/books/text/days';
import { formatCount, formatNumber } from '@mlm/books/text/format';
import { MOST_DETAILS } from '../../hooks/stockPrompts';

// A count's rows are too many for the form library, so what she types is kept here: product id →
// text. Each row listens for its own. `typedAt` has the times of rows that she typed before leaving.
export function createTypedCounts(initial, typedAt = {}) {
  const texts = new Map(Object.entries(initial));
  const recosted = new Set();
  const listeners = new Set();
  const changed = () => listeners.forEach((listener) => listener());
  return {
    get: (productId) => texts.get(productId) ?? '',
    set(productId, text) {
      if (text.trim() === '') texts.delete(productId);
      else texts.set(productId, text);
      delete typedAt[productId];
      changed();
    },
    typedAt,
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

export const timesOfDraft = ({ counts, typedAt, keptAt }) =>
  Object.fromEntries(Object.keys(counts).map((id) => [id, typedAt[id] ?? keptAt]));

// A count takes its place in its day when it is saved, so a number that was typed before a sale
// would cancel the sale.
export const isOutdated = (books, productId, typedAt, date) =>
  Boolean(typedAt) &&
  hasMovedSince(
    books,
    productId,
    { id: '', date: dayOf(new Date(typedAt)), createdAt: typedAt },
    date,
  );

// A saved count keeps its moment, but she may be typing what is on the shelf now.
function movedSinceWarning(books, count) {
  const saved = byId(books.counts).get(count.id);
  if (!saved) return false;
  const effects = stockEffects(books, saving('counts', count));
  const details = count.lines
    .map(({ productId, counted }) => ({ counted, ...effects.get(productId) }))
    .filter(({ counted, before, after }) => after !== before && after !== counted)
    .slice(0, MOST_DETAILS)
    .map(
      ({ productId, before, after }) =>
        `${productName(books, productId)}: on hand now ${formatNumber(before)} → ${formatNumber(after)}`,
    );
  return (
    details.length > 0 && {
      title: 'These have moved since this count. For what is on the shelf now, make a new count',
      details,
    }
  );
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
    warning:
      movedSinceWarning(books, count) ||
      (unvalued.length > 0 && {
        title: UNVALUED,
        details: unvalued.map(({ productId }) => productName(books, productId)),
      }),
    confirmLabel: 'Save',
  };
}
