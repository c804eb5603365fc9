import { cached } from '../cache/cached.js';
import { byId } from '../cache/indexes.js';
import { describeLines, productName } from '../records/names.js';
import { formatDay } from '../text/days.js';
import { formatAmount, joinParts } from '../text/format.js';
import { cashOfAll, describeCash } from './cash.js';
import { distributorOf } from './distributors.js';
import { clearedLines, owingLines, settledQuantity, WAYS } from './loans.js';
import { tradeGroupOf } from './settleUp.js';
import { linesGoing } from './value.js';

const TITLES = { swap: 'Swap with', lend: 'Lent to', borrow: 'Borrowed from' };

const isPlainReturn = cached(
  ({ clears, lines }) =>
    lines.length === 0 && clears.every((ways) => ways.returned === settledQuantity(ways)),
);

export function tradeTitle(books, trade) {
  const { name } = distributorOf(books, trade);
  if (trade.kind !== 'settlement') return `${TITLES[trade.kind]} ${name}`;
  if (trade.settleUpId) return `Settled up with ${name}`;
  if (!isPlainReturn(trade)) return `Settled with ${name}`;
  return `Returned ${byId(books.trades).get(trade.loanId).kind === 'lend' ? 'by' : 'to'} ${name}`;
}

// "1 Pink returned · 1 Plum in place of 1 Pink · 2 Pink written off"
export function describeSettlement(books, settlement, most) {
  const list = (lines) => describeLines(books, lines, most);
  const [returned, replaced, paid, writtenOff, setOff] = WAYS.map((way) =>
    list(clearedLines([settlement], way)),
  );
  const others = list(settlement.lines);
  return joinParts(
    returned && `${returned} returned`,
    others && (replaced ? `${others} in place of ${replaced}` : `${others} as well`),
    paid && `${paid} paid for`,
    writtenOff && `${writtenOff} written off`,
    setOff && `${setOff} set off`,
  );
}

// What the parts of a settling up cleared on the loans of one kind.
const clearedOn = (books, settlements, kind) =>
  clearedLines(settlements.filter(({ loanId }) => byId(books.trades).get(loanId).kind === kind));

function describeSettleUp(books, settlements) {
  const [lent, borrowed] = ['lend', 'borrow'].map((kind) =>
    describeLines(books, clearedOn(books, settlements, kind)),
  );
  return lent && borrowed ? `${lent} set off against ${borrowed}` : `${lent || borrowed} paid for`;
}

// What happened, in one line.
export function tradeSummary(books, trade) {
  if (trade.settleUpId) return describeSettleUp(books, tradeGroupOf(books, trade));
  if (trade.kind === 'settlement') return describeSettlement(books, trade);
  if (trade.kind !== 'swap') return describeLines(books, trade.lines);
  const side = (verb, direction) => {
    const lines = linesGoing(trade.lines, direction);
    return lines.length > 0 && `${verb} ${describeLines(books, lines)}`;
  };
  return joinParts(side('Gave', 'out'), side('Got', 'in'));
}

// "1 Red still owed · due Apr 1, 2026"
export const describeOwed = (books, loan) =>
  joinParts(
    `${describeLines(books, owingLines(loan))} still owed`,
    loan.trade.dueDate && `due ${formatDay(loan.trade.dueDate)}`,
  );

// Who has had more, in goods at cost and in cash. `voice` is what the seller is called.
export function describeLead(books, name, lead, voice = { one: 'You are', both: 'You are' }) {
  if (lead === 0) return `${voice.both} even.`;
  return `${lead > 0 ? voice.one : `${name} is`} ahead by ${formatAmount(Math.abs(lead), books.settings.currency)}.`;
}

// What deleting a trade does to profit.
export function describeCashUndone(books, trade) {
  const cash = cashOfAll(tradeGroupOf(books, trade));
  return (
    cash !== 0 &&
    `Without the ${describeCash(books, cash)}, your profit goes ${cash > 0 ? 'down' : 'up'} by that much.`
  );
}

export function tradeSearchFields(books, trade) {
  const products = tradeGroupOf(books, trade)
    .flatMap((part) => [...part.lines, ...(part.clears ?? [])])
    .map((line) => productName(books, line.productId));
  return [distributorOf(books, trade).name, ...products, trade.note];
}
