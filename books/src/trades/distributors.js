import { cached } from '../cache/cached.js';
import { byId } from '../cache/indexes.js';
import { compareDated, compareEntered, groupBy, sumOf } from '../collections.js';
import { saving } from '../records/actions.js';
import { nameKey } from '../text/characters.js';
import { isLoan, loanOf, owedLines } from './loans.js';
import { leadOf, returnedWorth, tradeValue } from './value.js';

// A distributor is a name. Names with one nameKey are one person.
const keysOfNames = cached(() => cached((name) => nameKey(name)));

const keyOf = (trades, trade) =>
  keysOfNames(trades)(
    (trade.kind === 'settlement' ? byId(trades).get(trade.loanId) : trade).distributor,
  );

const distributorsByKey = cached((trades) => {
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

// The other person whom a new name already belongs to, if anyone.
export function namesakeOf(books, distributor, name) {
  const other = distributorByKey(books, nameKey(name));
  return other?.key === distributor.key ? undefined : other;
}

// The action that renames a distributor in all their trades. A namesake's name merges the two.
export function renaming(books, distributor, name) {
  const spelling = namesakeOf(books, distributor, name)?.name ?? name;
  return distributor.trades
    .filter((trade) => trade.distributor && trade.distributor !== spelling)
    .map((trade) => saving('trades', { ...trade, distributor: spelling }));
}

// Where she stands after `trades`.
export function standingWith(books, { trades }) {
  const loans = trades
    .filter(isLoan)
    .sort(compareDated)
    .map((trade) => loanOf(books, trade.id));
  const side = (kind) => {
    const own = loans.filter((loan) => loan.open && loan.trade.kind === kind);
    return { lines: owedLines(own, kind), cost: sumOf(own, (loan) => loan.owedCost) };
  };
  const value = tradeValue([
    ...trades.flatMap((trade) => trade.lines),
    ...loans.map((loan) => returnedWorth(loan, loan.settlements)),
  ]);
  const cashReceived = sumOf(trades, (trade) => Math.max(trade.cash, 0));
  const cashPaid = sumOf(trades, (trade) => Math.max(-trade.cash, 0));
  const lead = leadOf(value, cashReceived - cashPaid);
  return { theyOwe: side('lend'), youOwe: side('borrow'), cashReceived, cashPaid, value, lead };
}
