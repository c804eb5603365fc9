// Stock at cost, one unit at a time. A unit's cost is an exact fraction, [above, below].
import { orderCost, orderLineSum } from './money.js';
import { loanFor, movesOf } from './stock.js';
import { linesFor, qtyOf, sum } from './sums.js';

function orderUnitCost(order, unitCost) {
  const lineSum = orderLineSum(order);
  return lineSum > 0
    ? [unitCost * orderCost(order), lineSum]
    : [orderCost(order), sum(order.lines, (line) => line.qty)];
}

const loanUnitCost = ({ lines }, productId) => [
  sum(linesFor(lines, productId), (line) => line.qty * line.unitCost),
  qtyOf(lines, productId),
];

function unitsAcquiredBy(books, { type, record, productId, shelf, away, unitCost }) {
  const gained = shelf + away;
  if (gained <= 0 || type === 'returns') return [];
  if (type === 'orders') return Array(gained).fill(orderUnitCost(record, unitCost));
  if (away > 0) return Array(gained).fill(loanUnitCost(loanFor(books, record), productId));
  return Array(gained).fill([unitCost, 1]);
}

function valueAfter(books, moves) {
  const acquired = moves.flatMap((move) => unitsAcquiredBy(books, move));
  const owned = sum(moves, (move) => move.shelf + move.away);
  let [above, below] = [0n, 1n];
  for (let unit = 0; unit < owned; unit++) {
    const [top, bottom] = acquired.pop().map(BigInt);
    [above, below] = [above * bottom + top * below, below * bottom];
  }
  return Number((2n * above + below) / (2n * below));
}

/** A product's value from the days that `counts`. */
const valueOver = (books, productId, counts) =>
  valueAfter(
    books,
    movesOf(books, productId).filter((move) => counts(move.date)),
  );

export const valueAt = (books, productId, day) =>
  valueOver(books, productId, (date) => date <= day);

export const valueBefore = (books, productId, day) =>
  valueOver(books, productId, (date) => date < day);

export const personalUses = (books, productId) =>
  movesOf(books, productId).flatMap(({ date, reason, shelf }, index, moves) => {
    if (reason !== 'personal_use' || shelf > 0) return [];
    const [was, is] = [index, index + 1].map((end) => valueAfter(books, moves.slice(0, end)));
    return [{ date, amount: was - is }];
  });

export const broughtIn = (books, productId) =>
  movesOf(books, productId)
    .slice(0, 1)
    .filter((move) => move.isOpeningStock || (move.type === 'adjustments' && move.shelf > 0))
    .map(({ date, shelf, unitCost }) => ({ date, amount: shelf * unitCost }));
