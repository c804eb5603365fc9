import { byId, recordIndex } from '../cache/indexes.js';
import { outlookOf } from '../records/actions.js';
import { oldestFirst, RECORD_TYPES, typesWith } from '../records/recordTypes.js';

export const STOCK_TYPES = typesWith('stockChange');

// The one place where a record becomes dated stock movements. Everything else here reads it.
// `findTrade` gives a trade by its id, since a settlement moves against its loan.
export function movementsOf(type, record, findTrade) {
  const { productLinesOf, stockChange, dateOf } = RECORD_TYPES[type];
  const date = dateOf(record);
  const movements = [];
  for (const line of productLinesOf(record)) {
    const qty = stockChange(record, line, findTrade);
    if (qty !== 0) movements.push({ type, record, date, line, productId: line.productId, qty });
  }
  return movements;
}

export const tradeFinder = (books) => (id) => byId(books.trades).get(id);

export const movementsIn = (books, type, record) => movementsOf(type, record, tradeFinder(books));

const recordsNaming = STOCK_TYPES.map((type) => ({
  type,
  index: recordIndex((record) =>
    RECORD_TYPES[type].productLinesOf(record).map((line) => line.productId),
  ),
}));

// A record that names the product, as { type, record }, if there is one.
export function firstUseOf(outlook, productId) {
  for (const { type, index } of recordsNaming) {
    const [record] = outlook.filed(type, index, productId);
    if (record) return { type, record };
  }
  return undefined;
}

export const isProductUsed = (books, productId) => Boolean(firstUseOf(outlookOf(books), productId));

export function productMovements(books, productId) {
  const findTrade = tradeFinder(books);
  const movements = [];
  for (const { type, index } of recordsNaming) {
    for (const record of index(books[type], productId)) {
      for (const movement of movementsOf(type, record, findTrade)) {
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
    STOCK_TYPES.flatMap((type) =>
      books[type].flatMap((record) => movementsIn(books, type, record)),
    ),
  );
