import { cached } from '../cache/cached.js';
import { quantityIndex } from '../cache/indexes.js';
import { sumOf } from '../collections.js';
import { quantitiesOnLoan } from '../trades/loans.js';
import { isEarlier, movementsIn, movementsOf, STOCK_TYPES } from './movements.js';
import { quantitiesOf } from './quantities.js';

// On hand is a product's latest count, and whatever has moved since.
const latestCounts = cached((counts) => {
  const latest = new Map();
  for (const count of counts) {
    for (const movement of movementsOf('counts', count)) {
      const other = latest.get(movement.productId);
      if (!other || isEarlier(other, movement)) latest.set(movement.productId, movement);
    }
  }
  return latest;
});

const since = (counted, movements) =>
  counted.size === 0
    ? movements
    : movements.filter((movement) => {
        const count = counted.get(movement.productId);
        return !count || isEarlier(count, movement);
      });

// A settlement's movements rest on its loan, so trades are added up afresh when one changes.
const tradesMoved = cached((trades, counted) =>
  quantitiesOf(
    since(
      counted,
      trades.flatMap((trade) => movementsIn({ trades }, 'trades', trade)),
    ),
  ),
);

const movedSince = STOCK_TYPES.filter((type) => type !== 'counts').map((type) => ({
  type,
  index:
    type === 'trades'
      ? tradesMoved
      : quantityIndex((record, counted) => since(counted, movementsOf(type, record))),
}));

const onOrder = quantityIndex((order) => (order.status === 'ordered' ? order.lines : []));

// As stockLookup, for a pass over many products. It holds indexes that the next save patches, so
// it must not be kept.
export function stockNow(books) {
  const counted = latestCounts(books.counts);
  const moved = movedSince.map(({ type, index }) => index(books[type], counted));
  const ordered = onOrder(books.orders);
  const { lent, borrowed } = quantitiesOnLoan(books.trades);
  return (productId) => ({
    onHand:
      (counted.get(productId)?.line.counted ?? 0) +
      sumOf(moved, (totals) => totals.get(productId) ?? 0),
    onOrder: ordered.get(productId) ?? 0,
    lent: lent.get(productId) ?? 0,
    borrowed: borrowed.get(productId) ?? 0,
  });
}

// Gives a function from a product id to its four counts.
export const stockLookup = (books) => (productId) => stockNow(books)(productId);

export const isLowStock = (product, onHand) => onHand <= product.lowStockAt;

export const openOrdersOf = (books, productId) =>
  books.orders.filter(
    ({ status, lines }) =>
      status === 'ordered' && lines.some((line) => line.productId === productId),
  );
