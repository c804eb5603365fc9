import { cached } from '../cache/cached.js';
import { quantityIndex } from '../cache/indexes.js';
import { sumOf } from '../collections.js';
import { quantitiesOnLoan } from '../trades/loans.js';
import { movementsIn, movementsOf, STOCK_TYPES } from './movements.js';
import { quantitiesOf } from './quantities.js';

// A settlement's movements rest on its loan, so trades are added up afresh when one changes.
const tradesMoved = cached((trades) =>
  quantitiesOf(trades.flatMap((trade) => movementsIn({ trades }, 'trades', trade))),
);

const netMoved = STOCK_TYPES.map((type) => ({
  type,
  index: type === 'trades' ? tradesMoved : quantityIndex((record) => movementsOf(type, record)),
}));

const onOrder = quantityIndex((order) => (order.status === 'ordered' ? order.lines : []));

// Gives a function from a product id to its four counts.
export const stockLookup = (books) => (productId) => {
  const { lent, borrowed } = quantitiesOnLoan(books.trades);
  return {
    onHand: sumOf(netMoved, ({ type, index }) => index(books[type]).get(productId) ?? 0),
    onOrder: onOrder(books.orders).get(productId) ?? 0,
    lent: lent.get(productId) ?? 0,
    borrowed: borrowed.get(productId) ?? 0,
  };
};

export const isLowStock = (product, onHand) => onHand <= product.lowStockAt;
