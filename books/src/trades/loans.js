import { cached } from '../cache/cached.js';
import { byId, referenceIndex } from '../cache/indexes.js';
import { compareDated, groupBy, sumOf } from '../collections.js';
import { quantitiesOf } from '../stock/quantities.js';

export const isLoan = (trade) => trade.kind === 'lend' || trade.kind === 'borrow';

// What comes back on a settlement runs opposite to its loan.
export const returnDirection = (loanTrade) => (loanTrade.kind === 'lend' ? 'in' : 'out');

// The ways in which an owed unit is settled. A settlement stores each as she entered it.
export const WAYS = ['returned', 'replaced', 'paid', 'writtenOff', 'setOff'];

export const settledQuantity = (ways) => sumOf(WAYS, (way) => ways[way]);

// The units that settlements clear in one `way`, or else in all, as { productId, qty } lines.
export function clearedLines(settlements, way) {
  const lines = [];
  for (const { clears } of settlements) {
    for (const ways of clears) {
      const qty = way ? ways[way] : settledQuantity(ways);
      if (qty > 0) lines.push({ productId: ways.productId, qty });
    }
  }
  return lines;
}

// A product may stand on several lines at different values, so a share is taken of their sum.
export const shareOf = (item, qty, value) => Math.round((item[value] * qty) / item.qty);

// What is lent, settled and still owed, product by product.
export function balanceOf(trade, settlements) {
  const settledOf = quantitiesOf(clearedLines(settlements));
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

export const settlementsOfLoan = referenceIndex('loanId');

// A save leaves the other loans and their settlements as they were, so they keep their balance.
const keptBalanceOf = cached(balanceOf);

const loanIn = (trades, trade) => keptBalanceOf(trade, settlementsOfLoan(trades, trade.id));

// The balance of the loan with this id, if there is one.
export function loanOf({ trades }, loanId) {
  const trade = byId(trades).get(loanId);
  return trade && isLoan(trade) ? loanIn(trades, trade) : undefined;
}

const openLoansIn = cached((trades) =>
  trades
    .filter(isLoan)
    .map((trade) => loanIn(trades, trade))
    .filter((loan) => loan.open),
);

export const openLoans = (books) => openLoansIn(books.trades);

export const isOverdue = (loan, today) => loan.open && loan.trade.dueDate < today;

export const overdueLoans = (books, today) =>
  openLoans(books).filter((loan) => isOverdue(loan, today));

export const owingLines = (loan) =>
  loan.owing.map(({ productId, owed }) => ({ productId, qty: owed }));

// What the loans of one kind still have outstanding, as { productId, qty } lines.
export const owedLines = (loans, kind) =>
  loans.filter((loan) => loan.trade.kind === kind).flatMap(owingLines);

export const quantitiesOnLoan = cached((trades) => ({
  lent: quantitiesOf(owedLines(openLoansIn(trades), 'lend')),
  borrowed: quantitiesOf(owedLines(openLoansIn(trades), 'borrow')),
}));
