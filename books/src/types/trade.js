import { sumOf } from '../collections.js';
import { formatDay } from '../days.js';
import { distributorOf } from '../distributors.js';
import { loanOf } from '../loans.js';
import { once } from '../memo.js';
import { describeLines } from '../names.js';
import * as parts from '../schemaParts.js';
import { tradeSummary, tradeTitle } from '../tradeText.js';
import { tradeValue } from '../tradeValue.js';

export const TRADE_KINDS = {
  swap: 'Swap',
  lend: 'Lend',
  borrow: 'Borrow',
  settlement: 'Settlement',
};

export const distributorSchema = once(() => parts.requiredText(80, 'Enter the distributor’s name'));

export const tradeLinesSchema = once(() =>
  parts.linesOf({ direction: parts.direction, unitCost: parts.amount, unitRetail: parts.amount }),
);

export const dueDateProblem = ({ date, dueDate }) =>
  dueDate < date && `The due date cannot be before the trade, ${formatDay(date)}`;

export const NOTHING_SETTLED = 'Settle at least one unit';

const ONLY_LOANS_ARE_DUE = 'Only a lend or a borrow has a due date';

const settlementProblems = (trade) => ({
  distributor: trade.distributor !== undefined && 'A settlement takes its loan’s distributor',
  dueDate: trade.dueDate !== undefined && ONLY_LOANS_ARE_DUE,
  loanId: !trade.loanId && 'A settlement needs its loan',
  clears: !trade.clears?.length && NOTHING_SETTLED,
});

const exchangeProblems = (trade) => ({
  distributor: trade.distributor === undefined && 'Enter the distributor’s name',
  loanId: trade.loanId !== undefined && 'Only a settlement belongs to a loan',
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

export const tradeType = {
  label: 'Trade',
  schema: once(() =>
    parts.record(
      {
        date: parts.day,
        kind: parts.choice(TRADE_KINDS, 'This needs to be swap, lend, borrow or settlement'),
        distributor: distributorSchema().optional(),
        dueDate: parts.day.optional(),
        loanId: parts.id().optional(),
        clears: parts.listOf({ productId: parts.productId, qty: parts.quantity }).optional(),
        cash: parts.signedAmount,
        note: parts.note,
        lines: tradeLinesSchema(),
      },
      problemsOf,
    ),
  ),
  dateOf: (trade) => trade.date,
  linesOf: (trade) => trade.lines,
  stockSign: (trade, line) => (line.direction === 'in' ? 1 : -1),
  amountOf: (trade) => trade.cash,
  otherAmountsOf: (trade) =>
    sumOf(trade.lines, (line) => line.qty * (line.unitCost + line.unitRetail)),
  profit: { figure: 'tradeCash', counts: (trade) => trade.cash !== 0 },
  holdsAmounts: () => true,
  titleOf: tradeTitle,
  detailOf: tradeSummary,
  csv: ({ text, amount, product, firstLine, books }) => ({
    'Trade no.': (trade, line, { number }) => number,
    Date: (trade) => trade.date,
    Kind: (trade) => TRADE_KINDS[trade.kind],
    Distributor: (trade) => text(distributorOf(books, trade).name),
    'Due date': (trade) => trade.dueDate,
    'Loan date': (trade) => trade.loanId && loanOf(books, trade.loanId).trade.date,
    Settles: firstLine((trade) =>
      text(trade.clears && describeLines(books, trade.clears, Infinity)),
    ),
    Product: (trade, line) => line && product(line.productId),
    Direction: (trade, line) => line?.direction,
    Quantity: (trade, line) => line?.qty,
    'Unit cost': (trade, line) => amount(line?.unitCost),
    'Unit retail': (trade, line) => amount(line?.unitRetail),
    Cash: firstLine((trade) => amount(trade.cash)),
    Note: firstLine((trade) => text(trade.note)),
  }),
};
