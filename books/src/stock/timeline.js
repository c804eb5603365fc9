import { cached } from '../cache/cached.js';
import { byId } from '../cache/indexes.js';
import { RECORD_TYPES } from '../records/recordTypes.js';
import { formatNumber } from '../text/format.js';
import { compareMoments, isCount, linesOfProduct, movementsOfLines } from './movements.js';

// A product's timeline is its movements, oldest first, each with the `balance` that it leaves.

// Sorts movements, and works out what each count moves: the number counted less the balance
// before it. The movements are changed in place.
export function runBalances(movements, start = 0) {
  let balance = start;
  if (movements.length > 1) movements.sort(compareMoments);
  for (const movement of movements) {
    if (isCount(movement)) movement.qty = movement.line.counted - balance;
    balance += movement.qty;
    movement.balance = balance;
  }
  return movements;
}

// As runBalances, for all of a product's movements. Where it has an opening count, a gain at its
// earliest count was there all along, so it stands before everything else as Opening stock.
export function wholeTimeline(movements) {
  runBalances(movements);
  const earliest = movements.findIndex(isCount);
  if (!(movements[earliest]?.qty > 0) || !movements.some(({ line }) => line.opening))
    return movements;
  const { qty } = movements[earliest];
  const opening = {
    ...movements[earliest],
    date: movements[0].date,
    time: '',
    balance: qty,
    isOpening: true,
  };
  return [opening, ...runBalances(movements, qty)];
}

// What was there before a whole timeline's first day.
export const openingStockIn = (timeline) => (timeline[0]?.isOpening ? timeline[0].qty : 0);

// A timeline holds while the product's own records do, so a save costs only the products on it.
const keptTimeline = cached((product, groups) => wholeTimeline(movementsOfLines(groups)));

// A form asks about the same books at each key.
const timelinesIn = cached(() => new Map());

export function timelineOf(books, productId) {
  const timelines = timelinesIn(books);
  let timeline = timelines.get(productId);
  if (!timeline) {
    const product = byId(books.products).get(productId);
    timeline = product ? keptTimeline(product, linesOfProduct(books, productId)) : [];
    timelines.set(productId, timeline);
  }
  return timeline;
}

// The last movement of each day that ends below zero.
export const daysBelowZero = cached((timeline) =>
  timeline.filter(
    (movement, index) => movement.balance < 0 && timeline[index + 1]?.date !== movement.date,
  ),
);

// The timeline as she reads it, without a count that only repeats the Opening stock before it.
export function historyOf(books, productId) {
  const timeline = timelineOf(books, productId);
  return timeline.filter(
    ({ line }, index) => !(index === 1 && timeline[0].isOpening && timeline[0].line === line),
  );
}

export const wholeHistory = (books) =>
  books.products.flatMap(({ id }) => historyOf(books, id)).sort(compareMoments);

export function movementTitle(books, { type, record, line, qty, isOpening }) {
  if (isOpening) return 'Opening stock';
  if (type === 'counts') {
    return `Counted ${formatNumber(line.counted)} (${qty === 0 ? 'as expected' : formatNumber(qty, { signed: true })})`;
  }
  const { movementTitleOf, titleOf } = RECORD_TYPES[type];
  return (movementTitleOf ?? titleOf)(books, record);
}
