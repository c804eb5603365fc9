import { byId, compareText, groupBy, sumOf } from './collections.js';
import { memoize } from './memo.js';
import { movementsOf, productMovements, STOCK_TYPES } from './stock.js';

const quantityOf = (movement) => movement.qty;
const byDate = (a, b) => compareText(a.date, b.date);

const timelinesOf = memoize(() => new Map());

// A product's movements by date, kept while a form previews against the same books.
function timelineOf(books, productId) {
  const timelines = timelinesOf(books);
  if (!timelines.has(productId)) {
    const moves = productMovements(books, productId).sort(byDate);
    timelines.set(productId, { moves, onHand: sumOf(moves, quantityOf) });
  }
  return timelines.get(productId);
}

// The first day that ends below zero, and lower than it would without the change. Days before
// the change cannot, so they are not walked.
function firstShortfall({ moves, onHand }, differences) {
  const from = differences.sort(byDate)[0].date;
  let start = moves.length;
  while (start > 0 && moves[start - 1].date >= from) start -= 1;
  const later = moves.slice(start);
  const steps = [...later, ...differences].sort(byDate);
  let balance = onHand - sumOf(later, quantityOf);
  let gain = 0;
  for (const [index, { date, qty, isDifference }] of steps.entries()) {
    balance += qty;
    if (isDifference) gain += qty;
    if (steps[index + 1]?.date !== date && balance < 0 && gain < 0) return { date, balance };
  }
  return null;
}

// What a change would do to on hand: product id → { before, after, shortfall }. It serves the
// form's preview, the delete prompt and the negative-stock warning alike.
export function stockEffects(books, { type, id, record }) {
  const effects = new Map();
  if (!STOCK_TYPES.includes(type)) return effects;
  const saved = byId(books[type]).get(id);
  const differencesOf = (version, sign) =>
    (version ? movementsOf(type, version) : []).map(({ productId, date, qty }) => ({
      productId,
      date,
      qty: sign * qty,
      isDifference: true,
    }));
  const differences = [...differencesOf(record, 1), ...differencesOf(saved, -1)];
  for (const [productId, own] of groupBy(differences, (move) => move.productId)) {
    const timeline = timelineOf(books, productId);
    effects.set(productId, {
      productId,
      before: timeline.onHand,
      after: timeline.onHand + sumOf(own, quantityOf),
      shortfall: firstShortfall(timeline, own),
    });
  }
  return effects;
}
