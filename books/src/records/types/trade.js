import { cached, once } from '../../cache/cached.js';
import { sumOf } from '../../collections.js';
import { formatDay } from '../../text/days.js';
import { distributorOf } from '../../trades/distributors.js';
import {
  loanDeleteProblem,
  loanEditProblems,
  settlementConflicts,
} from '../../trades/loanRules.js';
import {
  clearedLines,
  loanOf,
  returnDirection,
  settledQuantity,
  WAYS,
} from '../../trades/loans.js';
import { cashDoubt, usesWay } from '../../trades/settlements.js';
import { tradeGroupOf } from '../../trades/settleUp.js';
import { movedLines, tradeValue } from '../../trades/value.js';
import { describeCashUndone, tradeSummary, tradeTitle } from '../../trades/wording.js';
import { describeLines } from '../names.js';
import * as parts from '../schemaParts.js';

export const TRADE_KINDS = {
  swap: 'Swap',
  lend: 'Lend',
  borrow: 'Borrow',
  settlement: 'Settlement',
};

const WAY_LABELS = {
  returned: 'Returned',
  replaced: 'Replaced',
  paid: 'Paid for',
  writtenOff: 'Written off',
  setOff: 'Set off',
};

const distributorSchema = once(() => parts.requiredText(80, 'Enter the distributor’s name'));

const dueDateProblem = ({ date, dueDate }) =>
  dueDate < date && `The due date cannot be before the trade, ${formatDay(date)}`;

function clearsProblem({ clears = [] }) {
  if (clears.length === 0) return 'Settle at least one unit';
  return (
    clears.some((ways) => settledQuantity(ways) === 0) &&
    'Each product needs a quantity of at least 1'
  );
}

const ONLY_LOANS_ARE_DUE = 'Only a lend or a borrow has a due date';

const settlementProblems = (trade) => ({
  distributor: trade.distributor !== undefined && 'A settlement takes its loan’s distributor',
  dueDate: trade.dueDate !== undefined && ONLY_LOANS_ARE_DUE,
  loanId: !trade.loanId && 'A settlement needs its loan',
  clears: clearsProblem(trade),
  lines:
    trade.lines.length === 0 &&
    usesWay(trade.clears ?? [], 'replaced') &&
    'Add the product that took its place',
});

const exchangeProblems = (trade) => ({
  distributor: trade.distributor === undefined && 'Enter the distributor’s name',
  loanId: trade.loanId !== undefined && 'Only a settlement belongs to a loan',
  settleUpId: trade.settleUpId !== undefined && 'Only a settlement is part of settling up',
  clears: trade.clears !== undefined && 'Only a settlement clears a loan',
  lines: trade.lines.length === 0 && parts.NO_LINES,
  dueDate: trade.kind === 'swap' ? trade.dueDate && ONLY_LOANS_ARE_DUE : dueDateProblem(trade),
  cash: trade.kind !== 'swap' && trade.cash !== 0 && 'A loan has no cash. Enter it when you settle',
});

function directionProblem({ kind, lines }) {
  const has = (direction) => lines.some((line) => line.direction === direction);
  if (kind === 'lend' && has('in')) return 'A lend only gives products. Make it a swap instead';
  return kind === 'borrow' && has('out') && 'A borrow only gets products. Make it a swap instead';
}

function problemsOf(trade) {
  const problems = (trade.kind === 'settlement' ? settlementProblems : exchangeProblems)(trade);
  const { cost, retail } = tradeValue(trade.lines);
  problems.lines ||=
    directionProblem(trade) ||
    parts.totalTooLarge(cost.given, cost.received, retail.given, retail.received);
  return problems;
}

// A line moves as it says, and a settlement's returned units move against their loan.
function stockChange(trade, line, findTrade) {
  const direction = line.direction ?? returnDirection(findTrade(trade.loanId));
  const qty = line.qty ?? line.returned;
  return direction === 'in' ? qty : 0 - qty;
}

const clearsAndLines = cached(({ clears, lines }) => [...clears, ...lines]);

export const tradeType = {
  label: 'Trade',
  labelOf: ({ kind, settleUpId }) =>
    settleUpId ? 'Settling up' : kind === 'settlement' ? 'Settlement' : undefined,
  schema: once(() =>
    parts.record(
      {
        date: parts.day,
        kind: parts.choice(TRADE_KINDS, 'This needs to be swap, lend, borrow or settlement'),
        distributor: distributorSchema().optional(),
        dueDate: parts.day.optional(),
        loanId: parts.id().optional(),
        settleUpId: parts.id().optional(),
        clears: parts
          .listOf({
            productId: parts.productId,
            ...Object.fromEntries(WAYS.map((way) => [way, parts.count])),
          })
          .optional(),
        cash: parts.signedAmount,
        note: parts.note,
        lines: parts.lineList({
          direction: parts.direction,
          unitCost: parts.amount,
          unitRetail: parts.amount,
        }),
      },
      problemsOf,
    ),
  ),
  conflictsOf: settlementConflicts,
  entryProblems: loanEditProblems,
  doubtOf: cashDoubt,
  deleteProblem: loanDeleteProblem,
  deleteNote: describeCashUndone,
  groupOf: tradeGroupOf,
  dateOf: (trade) => trade.date,
  productLinesOf: (trade) => (trade.clears ? clearsAndLines(trade) : trade.lines),
  stockChange,
  amountOf: (trade) => trade.cash,
  otherAmountsOf: (trade) =>
    sumOf(trade.lines, (line) => line.qty * (line.unitCost + line.unitRetail)),
  figureOf: (trade) => trade.cash !== 0 && 'tradeCash',
  holdsAmounts: () => true,
  titleOf: tradeTitle,
  detailOf: tradeSummary,
  csvRowsOf: movedLines,
  csv: ({ text, amount, product, firstLine, books }) => ({
    'Trade no.': (trade, line, { number }) => number,
    Date: (trade) => trade.date,
    Kind: (trade) => TRADE_KINDS[trade.kind],
    Distributor: (trade) => text(distributorOf(books, trade).name),
    'Due date': (trade) => trade.dueDate,
    'Loan date': (trade) => trade.loanId && loanOf(books, trade.loanId).trade.date,
    Settles: firstLine((trade) =>
      text(trade.clears && describeLines(books, clearedLines([trade]), Infinity)),
    ),
    Product: (trade, line) => line && product(line.productId),
    Direction: (trade, line) => line?.direction,
    Quantity: (trade, line) => line?.qty,
    'Unit cost': (trade, line) => amount(line?.unitCost),
    'Unit retail': (trade, line) => amount(line?.unitRetail),
    Cash: firstLine((trade) => amount(trade.cash)),
    Note: firstLine((trade) => text(trade.note)),
    ...Object.fromEntries(
      WAYS.map((way) => [
        WAY_LABELS[way],
        firstLine((trade) =>
          text(trade.clears && describeLines(books, clearedLines([trade], way), Infinity)),
        ),
      ]),
    ),
  }),
};
