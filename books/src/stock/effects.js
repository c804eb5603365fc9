import { cached } from '../cache/cached.js';
import { byId } from '../cache/indexes.js';
import { compareText, groupBy, sumOf } from '../collections.js';
import { changesOf, outlookOf } from '../records/actions.js';
import { movementsOf, productMovements, STOCK_TYPES, tradeFinder } from './movements.js';

const quantityOf = (movement) => movement.qty;
const byDate = (a, b) => compareText(a.date, b.date);

// A product's movements by date, kept while a form previews against the same books.
const timelinesOf = cached((books) =>
  cached((productId) => {
    const moves = productMovements(books, productId).sort(byDate);
    return { moves, onHand: sumOf(moves, quantityOf) };
  }),
);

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

// What an action would do to on hand: product id → { before, after, shortfall }. It serves the
// form's preview, the delete prompt and the negative-stock warning alike.
export function stockEffects(books, action) {
  const effects = new Map();
  const outlook = outlookOf(books, action);
  const differencesOf = (type, record, findTrade, sign) =>
    (record ? movementsOf(type, record, findTrade) : []).map(({ productId, date, qty }) => ({
      productId,
      date,
      qty: sign * qty,
      isDifference: true,
    }));
  const differences = changesOf(action)
    .filter(({ type }) => STOCK_TYPES.includes(type))
    .flatMap(({ type, id, record }) => [
      ...differencesOf(type, record, (loanId) => outlook.find('trades', loanId), 1),
      ...differencesOf(type, byId(books[type]).get(id), tradeFinder(books), -1),
    ]);
  for (const [productId, own] of groupBy(differences, (move) => move.productId)) {
    const timeline = timelinesOf(books)(productId);
    effects.set(productId, {
      productId,
      before: timeline.onHand,
      after: timeline.onHand + sumOf(own, quantityOf),
      shortfall: firstShortfall(timeline, own),
    });
  }
  return effects;
}
