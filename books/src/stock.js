import { sumOf } from './collections.js';
import { quantityIndex, recordIndex } from './indexes.js';
import { quantitiesOnLoan } from './loans.js';
import { memoize } from './memo.js';
import { oldestFirst, RECORD_TYPES, typesWith } from './recordTypes.js';

export const STOCK_TYPES = typesWith('stockSign');

// The one place where a record becomes dated stock movements. Everything else here reads it.
export function movementsOf(type, record) {
  const { linesOf, stockSign, dateOf } = RECORD_TYPES[type];
  const date = dateOf(record);
  const movements = [];
  for (const line of linesOf(record)) {
    const qty = stockSign(record, line) * line.qty;
    if (qty !== 0) movements.push({ type, record, date, line, productId: line.productId, qty });
  }
  return movements;
}

const perStockType = (indexOf) => STOCK_TYPES.map((type) => ({ type, index: indexOf(type) }));

const netMoved = perStockType((type) => quantityIndex((record) => movementsOf(type, record)));
const onOrder = quantityIndex((order) => (order.status === 'ordered' ? order.lines : []));
const recordsByProduct = perStockType((type) =>
  recordIndex((record) => RECORD_TYPES[type].linesOf(record).map((line) => line.productId)),
);

// Gives a function from a product id to its four counts.
export const stockLookup = memoize((books) => {
  const moved = netMoved.map(({ type, index }) => index(books[type]));
  const ordered = onOrder(books.orders);
  const { lent, borrowed } = quantitiesOnLoan(books.trades);
  return (productId) => ({
    onHand: sumOf(moved, (totals) => totals.get(productId) ?? 0),
    onOrder: ordered.get(productId) ?? 0,
    lent: lent.get(productId) ?? 0,
    borrowed: borrowed.get(productId) ?? 0,
  });
});

export const isLowStock = (product, onHand) => onHand <= product.lowStockAt;

export const isProductUsed = (books, productId) =>
  recordsByProduct.some(({ type, index }) => index(books[type]).get(productId)?.length > 0);

export function productMovements(books, productId) {
  const movements = [];
  for (const { type, index } of recordsByProduct) {
    for (const record of index(books[type]).get(productId) ?? []) {
      for (const movement of movementsOf(type, record)) {
        if (movement.productId === productId) movements.push(movement);
      }
    }
  }
  return movements;
}

// Oldest first, each movement with its product's balance afterwards.
function withBalances(movements) {
  const balances = new Map();
  for (const movement of movements.sort(oldestFirst)) {
    movement.balance = (balances.get(movement.productId) ?? 0) + movement.qty;
    balances.set(movement.productId, movement.balance);
  }
  return movements;
}

export function movementTitle(books, { type, record }) {
  const { movementTitleOf, titleOf } = RECORD_TYPES[type];
  return (movementTitleOf ?? titleOf)(books, record);
}

export const historyOf = (books, productId) => withBalances(productMovements(books, productId));

export const wholeHistory = (books) =>
  withBalances(
    STOCK_TYPES.flatMap((type) => books[type].flatMap((record) => movementsOf(type, record))),
  );
