import { orderLineSum, returnsOf, saleTotal } from './money.js';
import { loanFor, owed } from './stock.js';
import { qtyOf, sum } from './sums.js';

/** Whether every settlement has a loan that it fits: in date, direction and quantity. */
function loansHold(books) {
  return books.trades
    .filter((trade) => trade.kind === 'settlement')
    .every((settlement) => {
      const loan = loanFor(books, settlement);
      if (loan?.kind !== 'lend' && loan?.kind !== 'borrow') return false;
      const back = loan.kind === 'lend' ? 'in' : 'out';
      return (
        settlement.date >= loan.date &&
        settlement.lines.every((line) => line.direction === back) &&
        settlement.clears.every(({ productId }) => owed(books, loan, productId) >= 0)
      );
    });
}

/** Whether every return gives something back, and a customer's no more than her sale holds. */
function returnsHold(books) {
  return books.returns.every((record) => {
    if (record.lines.length === 0 && record.amount === 0) return false;
    if (record.kind === 'company') return true;
    const sale = books.sales.find(({ id }) => id === record.saleId);
    if (!sale) return false;
    const all = returnsOf(books, sale);
    const lines = all.flatMap((its) => its.lines);
    return (
      record.date >= sale.date &&
      lines.every(({ productId }) => qtyOf(lines, productId) <= qtyOf(sale.lines, productId)) &&
      sum(all, (its) => its.amount) <= saleTotal(sale) &&
      sum(all, (its) => its.tax) <= sale.taxCollected
    );
  });
}

const lastOfEach = (action) =>
  [action]
    .flat()
    .filter((change, index, all) => index === all.findIndex(isLike(change)))
    .map((change) => [action].flat().findLast(isLike(change)));

const isLike = (change) => (other) => other.type === change.type && other.id === change.id;

export const applied = (books, action) => lastOfEach(action).reduce(withChange, books);

function withChange(books, { type, id, record }) {
  if (type === 'settings') return { ...books, settings: record };
  const isNew = !books[type].some((other) => other.id === id);
  const records = books[type].map((other) => (other.id === id ? record : other));
  return { ...books, [type]: [...records, isNew && record].filter(Boolean) };
}

function permits(books, after, { type, id, record }) {
  if (type === 'settings') return true;
  const saved = books[type].find((other) => other.id === id);
  if (type === 'orders') {
    if (saved?.status === 'received') return Boolean(record) && record.status !== 'cancelled';
    return saved?.status !== 'cancelled';
  }
  if (type === 'trades' && saved && record) {
    const settlements = after.trades.filter((trade) => trade.loanId === id);
    const person = (trade) => trade.distributor.toLowerCase().replaceAll(' ', '');
    const together = after.trades.filter(
      ({ settleUpId }) => settleUpId && settlements.some((own) => own.settleUpId === settleUpId),
    );
    return (
      (settlements.length === 0 || record.kind === saved.kind) &&
      together.every((other) => person(loanFor(after, other)) === person(record))
    );
  }
  if (type === 'products' && record) {
    return (
      record.name === saved?.name ||
      after.products.every((other) => other.id === id || other.name !== record.name)
    );
  }
  return true;
}

/** Whether the books may take an action whose fields are each well formed. */
export function allows(books, action) {
  const after = applied(books, action);
  const lines = ['orders', 'trades', 'sales', 'counts', 'returns']
    .flatMap((type) => after[type])
    .flatMap((its) => its.lines);
  return (
    [...lines, ...after.adjustments].every(({ productId }) =>
      after.products.some(({ id }) => id === productId),
    ) &&
    after.orders.every((order) => order.discount <= orderLineSum(order)) &&
    after.counts.every(
      (count) => new Set(count.lines.map((line) => line.productId)).size === count.lines.length,
    ) &&
    loansHold(after) &&
    returnsHold(after) &&
    lastOfEach(action).every((change) => permits(books, after, change))
  );
}
