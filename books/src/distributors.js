import { byId, compareDated, compareEntered, groupBy, sumOf } from './collections.js';
import { isLoan, loanOf, owedLines } from './loans.js';
import { memoize } from './memo.js';
import { tradeValue } from './tradeValue.js';

// Names that differ only in letter case or spacing are one person.
export const distributorKey = (name) => name.normalize('NFKC').replace(/\s+/g, '').toUpperCase();

const keyOfOwnTrade = memoize((trade) => distributorKey(trade.distributor));

const keyOf = (trades, trade) =>
  keyOfOwnTrade(trade.kind === 'settlement' ? byId(trades).get(trade.loanId) : trade);

const distributorsByKey = memoize((trades) => {
  const distributors = new Map();
  for (const [key, theirs] of groupBy(trades, (trade) => keyOf(trades, trade))) {
    // The spelling entered first is the one shown, so a hasty later one renames nobody.
    const named = theirs.filter((trade) => trade.distributor);
    const first = named.reduce((a, b) => (compareEntered(a, b) < 0 ? a : b));
    const latest = theirs.reduce((a, b) => (compareDated(a, b) > 0 ? a : b));
    const name = first.distributor.replace(/\s+/g, ' ');
    distributors.set(key, { key, name, trades: theirs, latest });
  }
  return distributors;
});

export const distributorByKey = (books, key) => distributorsByKey(books.trades).get(key);

export const distributorOf = (books, trade) => distributorByKey(books, keyOf(books.trades, trade));

export const recentDistributors = (books) =>
  [...distributorsByKey(books.trades).values()].sort((a, b) => compareDated(b.latest, a.latest));

export function standingWith(books, { trades }) {
  const loans = trades
    .filter(isLoan)
    .sort(compareDated)
    .map((trade) => loanOf(books, trade.id))
    .filter((loan) => loan.open);
  const side = (kind) => {
    const own = loans.filter((loan) => loan.trade.kind === kind);
    return { lines: owedLines(own, kind), cost: sumOf(own, (loan) => loan.owedCost) };
  };
  return {
    theyOwe: side('lend'),
    youOwe: side('borrow'),
    cashReceived: sumOf(trades, (trade) => Math.max(trade.cash, 0)),
    cashPaid: sumOf(trades, (trade) => Math.max(-trade.cash, 0)),
    value: tradeValue(trades.flatMap((trade) => trade.lines)),
  };
}
