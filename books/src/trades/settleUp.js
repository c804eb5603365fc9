import { cached } from '../cache/cached.js';
import { byId, referenceIndex } from '../cache/indexes.js';
import { compareDated, compareEntered, sumOf } from '../collections.js';
import { deleting, saving } from '../records/actions.js';
import { asCashFor, cashOfAll, confirmingCash, describeCash } from './cash.js';
import { clearedLines, isLoan, loanOf, owingLines } from './loans.js';
import { clearing, worthOn } from './settlements.js';

// Settling up closes several loans with one distributor. Each keeps the goods that she holds, and
// one amount of cash evens it. It is a settlement for each loan, all with one `settleUpId`.

export const partsOfSettleUp = referenceIndex('settleUpId');

// The part that carries the cash comes first, and stands for all of them.
const inOrder = cached((settlements) =>
  [...settlements].sort((a, b) => Math.abs(b.cash) - Math.abs(a.cash) || compareEntered(a, b)),
);

// All the parts of a trade's settling up, or else the trade alone.
export const tradeGroupOf = (books, trade) =>
  trade.settleUpId ? inOrder(partsOfSettleUp(books.trades, trade.settleUpId)) : [trade];

// The trades as lists show them, with each settling up once.
export const listedTrades = (books, trades) =>
  trades.filter((trade) => tradeGroupOf(books, trade)[0] === trade);

// The loans that can be settled up, oldest first, as { loan, lines, cost, part }. `lines` is what
// would be cleared: all that is owed, or what its `part` of the `saved` settling up cleared.
export function settleUpChoices(books, distributor, saved = []) {
  const partByLoan = new Map(saved.map((part) => [part.loanId, part]));
  return distributor.trades
    .filter(isLoan)
    .sort(compareDated)
    .map((trade) => ({ loan: loanOf(books, trade.id), part: partByLoan.get(trade.id) }))
    .filter(({ loan, part }) => part || loan.open)
    .map(({ loan, part }) => {
      const lines = part ? clearedLines([part]) : owingLines(loan);
      return { loan, part, lines, cost: worthOn(loan, lines, 'cost') };
    });
}

// The difference at cost: received if they owe more, and paid if she does.
export const evenSettleUpCash = (chosen) =>
  sumOf(chosen, ({ loan, cost }) => asCashFor(loan.trade, cost));

const runBothWays = (chosen) => new Set(chosen.map(({ loan }) => loan.trade.kind)).size > 1;

// The action that settles the `chosen` loans, and drops the others from the `saved` settling up.
// `newStamp` gives { id, createdAt } for a loan's new settlement.
export function settlingUp({ settleUpId, date, cash, note }, chosen, saved, newStamp) {
  const way = runBothWays(chosen) ? 'setOff' : 'paid';
  const carrier = chosen.find(({ loan }) => asCashFor(loan.trade, cash) > 0) ?? chosen[0];
  const settlements = chosen.map((choice) => {
    const { id, createdAt } = choice.part ?? newStamp(choice.loan.trade.id);
    return {
      id,
      createdAt,
      date,
      note,
      kind: 'settlement',
      loanId: choice.loan.trade.id,
      settleUpId,
      clears: clearing(choice.lines, way),
      cash: choice === carrier ? cash : 0,
      lines: [],
    };
  });
  const kept = byId(settlements);
  return [
    ...saved.filter(({ id }) => !kept.has(id)).map(({ id }) => deleting('trades', id)),
    ...settlements.map((settlement) => saving('trades', settlement)),
  ];
}

// Field → message, for what the settlements alone do not show.
export const settleUpProblems = ({ cash }, chosen) => ({
  loans: chosen.length === 0 && 'Tick at least one loan',
  cash:
    cash === 0 &&
    !runBothWays(chosen) &&
    evenSettleUpCash(chosen) !== 0 &&
    'These loans all run one way, so enter the cash. To write one off, settle it from its own page',
});

// Cash is asked about if it runs against the difference, or has stayed while the loans changed.
export function settleUpDoubt(books, { cash }, chosen, saved) {
  const even = evenSettleUpCash(chosen);
  const sameLoans = saved.length === chosen.length && chosen.every(({ part }) => part);
  const sameCash = saved.length > 0 && cash === cashOfAll(saved);
  const isOdd = sameCash ? !sameLoans && cash !== even : cash * even < 0;
  return (
    isOdd &&
    confirmingCash(books, cash, `At cost, these loans come to ${describeCash(books, even)}.`)
  );
}
