import { byId } from '../cache/indexes.js';
import { quantitiesOf } from '../stock/quantities.js';
import { returnDirection } from '../trades/loans.js';
import { NO_WAYS } from '../trades/settlements.js';

const isRecord = (value) => typeof value === 'object' && value !== null;

const each = (records, upgrade) =>
  Array.isArray(records)
    ? records.map((record) => (isRecord(record) ? upgrade(record) : record))
    : records;

const isListOfUnits = (list) =>
  Array.isArray(list) && list.every((entry) => Number.isInteger(entry?.qty));

const indexOf = (records) => byId(Array.isArray(records) ? records.filter(isRecord) : []);

// Format 1 kept only a total for each product, with returned units among the lines. The ways
// become what its history showed: a product's first line is a return if the total covers it, and
// the rest were replaced if anything else came, or else paid for if there was cash.
function withWays(settlement, loan) {
  const cleared = quantitiesOf(settlement.clears);
  const returned = new Map();
  const lines = [];
  for (const line of settlement.lines) {
    const { productId, qty, direction } = line;
    const isReturn =
      !returned.has(productId) &&
      qty > 0 &&
      qty <= cleared.get(productId) &&
      direction === returnDirection(loan);
    if (isReturn) returned.set(productId, qty);
    else lines.push(line);
  }
  const otherWay =
    (lines.length > 0 && 'replaced') || (settlement.cash === 0 ? 'writtenOff' : 'paid');
  const clears = settlement.clears.map(({ productId, qty }) => {
    const back = Math.min(qty, returned.get(productId) ?? 0);
    returned.set(productId, (returned.get(productId) ?? 0) - back);
    return { productId, ...NO_WAYS, returned: back, [otherWay]: qty - back };
  });
  return { ...settlement, clears, lines };
}

export function fromFormat1(books) {
  const [products, trades] = [indexOf(books.products), indexOf(books.trades)];
  const notReversed = (record) => ({ ...record, reversed: false });
  return {
    ...books,
    orders: each(books.orders, (order) => ({ ...order, discount: 0, tax: 0 })),
    trades: each(books.trades, (trade) =>
      isListOfUnits(trade.clears) && isListOfUnits(trade.lines)
        ? withWays(trade, trades.get(trade.loanId) ?? {})
        : trade,
    ),
    adjustments: each(books.adjustments, (adjustment) => ({
      ...adjustment,
      unitCost: products.get(adjustment.productId)?.defaultCost ?? 0,
    })),
    counts: [],
    returns: [],
    commissions: each(books.commissions, notReversed),
    expenses: each(books.expenses, notReversed),
  };
}
