import { compareDated, groupBy, sumOf } from './collections.js';
import { memoize } from './memo.js';
import { quantitiesOf } from './names.js';

export const isLoan = (trade) => trade.kind === 'lend' || trade.kind === 'borrow';

// A settlement's lines run opposite to its loan's.
export const returnDirection = (loanTrade) => (loanTrade.kind === 'lend' ? 'in' : 'out');

// A product may stand on several lines at different values, so a share is taken of their sum.
export const shareOf = (item, qty, value) => Math.round((item[value] * qty) / item.qty);

// What is lent, settled and still owed, product by product.
export function balanceOf(trade, settlements) {
  const settledOf = quantitiesOf(settlements.flatMap((settlement) => settlement.clears));
  const items = [...groupBy(trade.lines, (line) => line.productId)].map(([productId, lines]) => {
    const item = {
      productId,
      qty: sumOf(lines, (line) => line.qty),
      cost: sumOf(lines, (line) => line.qty * line.unitCost),
      retail: sumOf(lines, (line) => line.qty * line.unitRetail),
      settled: settledOf.get(productId) ?? 0,
    };
    item.owed = item.qty - item.settled;
    item.owedCost = shareOf(item, item.owed, 'cost');
    item.owedRetail = shareOf(item, item.owed, 'retail');
    return item;
  });
  const owing = items.filter((item) => item.owed > 0);
  return {
    trade,
    settlements: [...settlements].sort(compareDated),
    items,
    owing,
    open: owing.length > 0,
    owedCost: sumOf(owing, (item) => item.owedCost),
    owedRetail: sumOf(owing, (item) => item.owedRetail),
  };
}

const lastBalances = new WeakMap();

// A save touches at most one loan, so the others keep the balance they had.
function currentBalance(trade, settlements) {
  const last = lastBalances.get(trade);
  const unchanged =
    last?.settlements.length === settlements.length &&
    settlements.every((settlement) => last.settlements.includes(settlement));
  if (!unchanged) lastBalances.set(trade, balanceOf(trade, settlements));
  return lastBalances.get(trade);
}

export const settlementsByLoan = memoize((trades) =>
  groupBy(
    trades.filter((trade) => trade.kind === 'settlement'),
    (settlement) => settlement.loanId,
  ),
);

const loansById = memoize((trades) => {
  const settlements = settlementsByLoan(trades);
  const loans = new Map();
  for (const trade of trades) {
    if (isLoan(trade)) loans.set(trade.id, currentBalance(trade, settlements.get(trade.id) ?? []));
  }
  return loans;
});

export const loanOf = (books, loanId) => loansById(books.trades).get(loanId);

export const openLoans = (books) =>
  [...loansById(books.trades).values()].filter((loan) => loan.open);

export const isOverdue = (loan, today) => loan.open && loan.trade.dueDate < today;

export const overdueLoans = (books, today) =>
  openLoans(books).filter((loan) => isOverdue(loan, today));

// What the loans of one kind still have outstanding, as { productId, qty } lines.
export const owedLines = (loans, kind) =>
  loans
    .filter((loan) => loan.trade.kind === kind)
    .flatMap((loan) => loan.owing.map(({ productId, owed }) => ({ productId, qty: owed })));

export const quantitiesOnLoan = memoize((trades) => {
  const loans = openLoans({ trades });
  return {
    lent: quantitiesOf(owedLines(loans, 'lend')),
    borrowed: quantitiesOf(owedLines(loans, 'borrow')),
  };
});
