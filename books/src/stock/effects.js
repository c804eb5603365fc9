import { cached } from '../cache/cached.js';
import { movesByProduct } from './actionMoves.js';
import { isCount, isEarlier } from './movements.js';
import { openingStockIn, runBalances, timelineOf, wholeTimeline } from './timeline.js';

const NONE = [];

const lastBalance = (timeline, start) =>
  timeline.length > 0 ? timeline[timeline.length - 1].balance : start;

function closingBalance(timeline, day, start) {
  if (timeline.length === 0) return start;
  let end = timeline.length;
  while (end > 0 && timeline[end - 1].date > day) end -= 1;
  return end > 0 ? timeline[end - 1].balance : start + openingStockIn(timeline);
}

// The first day that ends below zero, and lower than it would without the action.
function firstShortfall(before, after, start) {
  const days = [...new Set([...before, ...after].map(({ date }) => date))].sort();
  const walk = (timeline) => {
    let next = 0;
    return (day) => {
      while (timeline[next]?.date <= day) next += 1;
      return timeline[next - 1]?.balance ?? start;
    };
  };
  const [was, is] = [walk(before), walk(after)];
  const date = days.find((day) => is(day) < Math.min(was(day), 0));
  return date ? { date, balance: is(date) } : null;
}

// Opening stock is worked out from all that comes before the earliest count.
const openingDayOf = cached((timeline) =>
  timeline.some(({ line }) => line.opening)
    ? timeline.find((movement) => isCount(movement) && !movement.isOpening).date
    : '',
);

// What comes before an action cannot change, so it is not walked, unless Opening stock may.
function firstAffected(timeline, { earliest, hasCount }) {
  if (hasCount) return 0;
  let first = timeline.length;
  while (first > 0 && !isEarlier(timeline[first - 1], earliest)) first -= 1;
  return first < timeline.length && earliest.date <= openingDayOf(timeline) ? 0 : first;
}

// Copies of the movements that an action leaves in place, and then its own.
function withMoves(movements, { added, replaced }) {
  if (movements.length === 0) return added;
  return movements
    .filter(({ isOpening, record }) => !isOpening && !replaced?.has(record))
    .map((movement) => ({ ...movement }))
    .concat(added);
}

function followsCount(timeline, own) {
  for (let at = timeline.length - 1; at >= 0 && timeline[at].date >= own.date; at -= 1) {
    const other = timeline[at];
    if (isCount(other) && !other.isOpening && isEarlier(other, own)) return true;
  }
  return false;
}

function effectOn(timeline, moves) {
  const { own } = moves;
  const first = firstAffected(timeline, moves);
  const start = first > 0 ? timeline[first - 1].balance : 0;
  const before = first < timeline.length ? timeline.slice(first) : NONE;
  const movements = withMoves(before, moves);
  const after = first === 0 ? wholeTimeline(movements) : runBalances(movements, start);
  let lowest = start;
  let countedOn;
  for (const other of after) {
    if (other.balance < lowest) lowest = other.balance;
    if (isCount(other) && isEarlier(own, other)) countedOn = other.date;
  }
  return {
    productId: own.productId,
    before: lastBalance(before, start),
    after: lastBalance(after, start),
    onDay: {
      date: own.date,
      before: closingBalance(before, own.date, start),
      after: closingBalance(after, own.date, start),
    },
    countedOn,
    followsCount: !isCount(own) && followsCount(timeline, own),
    shortfall: lowest < 0 ? firstShortfall(before, after, start) : null,
  };
}

// What an action would do to on hand: product id → { before, after, onDay, countedOn, followsCount,
// shortfall }. `onDay` is the balance of the record's own day, `countedOn` the day of a later count,
// and `followsCount` says that its own day has an earlier one. It serves the form's preview, the
// delete prompt and the negative-stock warning alike.
export function stockEffects(books, action) {
  const byProduct = movesByProduct(books, action);
  for (const moves of byProduct.values()) {
    const { productId } = moves.own;
    byProduct.set(productId, effectOn(timelineOf(books, productId), moves));
  }
  return byProduct;
}
