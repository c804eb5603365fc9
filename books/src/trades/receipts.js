import { compareDated } from '../collections.js';
import { describeEach } from '../records/names.js';
import { formatDay } from '../text/days.js';
import { formatAmount, joinParts } from '../text/format.js';
import { cashOfAll } from './cash.js';
import { distributorOf, standingWith } from './distributors.js';
import { loanOf, owedLines } from './loans.js';
import { balanceAfter } from './settlements.js';
import { tradeGroupOf } from './settleUp.js';
import { linesGoing, movedLines } from './value.js';
import { describeLead, describeSettlement, tradeTitle } from './wording.js';

// Receipts go to the other distributor, so they say "I" and leave out the seller's private note.
const VOICE = { one: 'I am', both: 'We are' };

const bullets = (heading, texts) =>
  texts.length === 0 ? [] : [`${heading}:`, ...texts.map((text) => `• ${text}`)];

const section = (books, heading, lines) => bullets(heading, describeEach(books, lines));

const owedHeading = (kind, name) =>
  kind === 'lend' ? `${name} still owes me` : `I still owe ${name}`;

const cashLine = (books, cash) =>
  cash !== 0 &&
  `I ${cash > 0 ? 'received' : 'paid'} ${formatAmount(Math.abs(cash), books.settings.currency)}`;

function owedSections(books, name, balances) {
  const owed = ['lend', 'borrow'].flatMap((kind) =>
    section(books, owedHeading(kind, name), owedLines(balances, kind)),
  );
  return owed.length > 0 ? owed : ['Nothing is still owed.'];
}

const movedSections = (books, lines) => [
  ...section(books, 'I gave', linesGoing(lines, 'out')),
  ...section(books, 'I got', linesGoing(lines, 'in')),
];

function historyLine(books, settlement) {
  const together = tradeGroupOf(books, settlement);
  const cash = cashLine(books, cashOfAll(together));
  const ending =
    together.length > 1
      ? `in settling up ${together.length} loans${cash ? `, ${cash}` : ''}`
      : cash;
  return `${formatDay(settlement.date)}: ${joinParts(describeSettlement(books, settlement, Infinity), ending)}`;
}

function loanLines(books, trade, name) {
  const loan = loanOf(books, trade.id);
  return [
    ...movedSections(books, trade.lines),
    trade.dueDate && `Due ${formatDay(trade.dueDate)}`,
    ...bullets(
      'Settled',
      loan.settlements.map((settlement) => historyLine(books, settlement)),
    ),
    ...(loan.settlements.length > 0 ? owedSections(books, name, [loan]) : []),
  ];
}

// What is owed is as it stood just afterwards, since that is the day the receipt bears.
function settlementLines(books, trade, name) {
  const settlements = tradeGroupOf(books, trade);
  const loanOfPart = ({ loanId }) => loanOf(books, loanId);
  return [
    ...[...settlements]
      .sort((a, b) => compareDated(loanOfPart(a).trade, loanOfPart(b).trade))
      .map((part) => {
        const { kind, date } = loanOfPart(part).trade;
        const loan = trade.settleUpId ? `${kind === 'lend' ? 'Lent' : 'Borrowed'} on` : 'Loan of';
        return `${loan} ${formatDay(date)}: ${describeSettlement(books, part, Infinity)}`;
      }),
    ...movedSections(books, movedLines(books, trade)),
    cashLine(books, cashOfAll(settlements)),
    ...owedSections(
      books,
      name,
      settlements.map((part) => balanceAfter(loanOfPart(part), part)),
    ),
  ];
}

const swapLines = (books, trade) => [
  ...movedSections(books, trade.lines),
  cashLine(books, trade.cash),
];

const BODIES = { swap: swapLines, lend: loanLines, borrow: loanLines, settlement: settlementLines };

export const tradeReceipt = (books, trade) =>
  [
    `${tradeTitle(books, trade)}, ${formatDay(trade.date)}`,
    ...BODIES[trade.kind](books, trade, distributorOf(books, trade).name),
  ]
    .filter(Boolean)
    .join('\n');

export function balanceReceipt(books, distributor, today) {
  const { theyOwe, youOwe, cashReceived, cashPaid, lead } = standingWith(books, distributor);
  const side = (kind, { lines, cost }) => {
    const value = formatAmount(cost, books.settings.currency);
    return section(books, `${owedHeading(kind, distributor.name)} (${value} at cost)`, lines);
  };
  const owed = [...side('lend', theyOwe), ...side('borrow', youOwe)];
  return [
    `Balance with ${distributor.name}, ${formatDay(today)}`,
    ...(owed.length > 0 ? owed : ['Nothing is owed either way.']),
    ...bullets(
      'Cash so far',
      [cashLine(books, cashReceived), cashLine(books, -cashPaid)].filter(Boolean),
    ),
    `Over all our trades, at cost and after cash: ${describeLead(books, distributor.name, lead, VOICE)}`,
  ].join('\n');
}
