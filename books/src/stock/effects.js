import { cached } from '../cache/cached.js';
import { byId } from '../cache/indexes.js';
import { groupBy } from '../collections.js';
import { changesOf, outlookOf } from '../records/actions.js';
import { compareMoments, isCount, movementsOf, STOCK_TYPES, tradeFinder } from './movements.js';
import { openingStockIn, runBalances, timelineOf, wholeTimeline } from './timeline.js';

const closingBalance = (timeline, day, start) =>
  timeline.findLast(({ date }) => date <= day)?.balance ?? start + openingStockIn(timeline);

// The first day that ends below zero, and lower than it would without the action.
function firstShortfall(before, after, start) {
  if (start >= 0 && after.every(({ balance }) => balance >= 0)) return null;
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
const openingDayOf = cached(
  (timeline) =>
    timeline.some(({ line }) => line.opening) &&
    timeline.find((movement) => isCount(movement) && !movement.isOpening).date,
);

// Days before an action cannot change, so they are not walked, unless Opening stock may.
function firstAffected(timeline, moved) {
  const from = moved.reduce((first, { date }) => (date < first ? date : first), moved[0].date);
  if (moved.some(isCount) || from <= openingDayOf(timeline)) return 0;
  return timeline.findLastIndex(({ date }) => date < from) + 1;
}

function effectOn(timeline, added, removed) {
  const first = firstAffected(timeline, [...added, ...removed]);
  const start = timeline[first - 1]?.balance ?? 0;
  const before = timeline.slice(first);
  const replaced = new Set(removed.map(({ record }) => record));
  const movements = [
    ...before
      .filter(({ record, isOpening }) => !isOpening && !replaced.has(record))
      .map((movement) => ({ ...movement })),
    ...added,
  ];
  const after = first === 0 ? wholeTimeline(movements) : runBalances(movements, start);
  const own = added[0] ?? removed[0];
  return {
    productId: own.productId,
    before: before.at(-1)?.balance ?? start,
    after: after.at(-1)?.balance ?? start,
    onDay: {
      date: own.date,
      before: closingBalance(before, own.date, start),
      after: closingBalance(after, own.date, start),
    },
    countedOn: after.findLast((movement) => isCount(movement) && compareMoments(own, movement) < 0)
      ?.date,
    followsCount:
      !isCount(own) &&
      after.some(
        (movement) =>
          isCount(movement) &&
          !movement.isOpening &&
          movement.date === own.date &&
          compareMoments(movement, own) < 0,
      ),
    shortfall: firstShortfall(before, after, start),
  };
}

// What an action would do to on hand: product id → { before, after, onDay, countedOn, followsCount,
// shortfall }. `onDay` is the balance of the record's own day, `countedOn` the day of a later count,
// and `followsCount` says that its own day has an earlier one. It serves the form's preview, the
// delete prompt and the negative-stock warning alike.
export function stockEffects(books, action) {
  const outlook = outlookOf(books, action);
  const changes = changesOf(action).filter(({ type }) => STOCK_TYPES.includes(type));
  const byProduct = (recordOf, findTrade) =>
    groupBy(
      changes.flatMap((change) =>
        recordOf(change) ? movementsOf(change.type, recordOf(change), findTrade) : [],
      ),
      (movement) => movement.productId,
    );
  const added = byProduct(
    ({ record }) => record,
    (id) => outlook.find('trades', id),
  );
  const removed = byProduct(({ type, id }) => byId(books[type]).get(id), tradeFinder(books));
  return new Map(
    [...new Set([...added.keys(), ...removed.keys()])].map((productId) => [
      productId,
      effectOn(
        timelineOf(books, productId),
        added.get(productId) ?? [],
        removed.get(productId) ?? [],
      ),
    ]),
  );
}
