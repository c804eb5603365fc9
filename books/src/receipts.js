import { formatDay } from './days.js';
import { distributorOf, standingWith } from './distributors.js';
import { formatAmount } from './format.js';
import { isLoan, loanOf, owedLines } from './loans.js';
import { describeEach } from './names.js';
import { describeSettlement, tradeTitle } from './tradeText.js';
import { linesGoing } from './tradeValue.js';

// Receipts go to the other distributor, so they say "I" and leave out the seller's private note.

const section = (books, heading, lines) =>
  lines.length === 0
    ? []
    : [`${heading}:`, ...describeEach(books, lines).map((text) => `• ${text}`)];

const owedHeading = (kind, name) =>
  kind === 'lend' ? `${name} still owes me` : `I still owe ${name}`;

export function tradeReceipt(books, trade) {
  const loan = loanOf(books, isLoan(trade) ? trade.id : trade.loanId);
  const cash = formatAmount(Math.abs(trade.cash), books.settings.currency);
  const owed = () => {
    if (!loan.open) return ['Nothing is still owed.'];
    const { kind } = loan.trade;
    return section(
      books,
      owedHeading(kind, distributorOf(books, trade).name),
      owedLines([loan], kind),
    );
  };
  return [
    `${tradeTitle(books, trade)}, ${formatDay(trade.date)}`,
    trade.loanId &&
      `Loan of ${formatDay(loan.trade.date)}: ${describeSettlement(books, trade, Infinity)}`,
    ...section(books, 'I gave', linesGoing(trade.lines, 'out')),
    ...section(books, 'I got', linesGoing(trade.lines, 'in')),
    trade.cash !== 0 && `I ${trade.cash > 0 ? 'received' : 'paid'} ${cash}`,
    trade.dueDate && `Due ${formatDay(trade.dueDate)}`,
    ...(loan?.settlements.length > 0 ? owed() : []),
  ]
    .filter(Boolean)
    .join('\n');
}

export function balanceReceipt(books, distributor, today) {
  const { theyOwe, youOwe } = standingWith(books, distributor);
  const side = (kind, { lines, cost }) => {
    const value = formatAmount(cost, books.settings.currency);
    return section(books, `${owedHeading(kind, distributor.name)} (${value} at cost)`, lines);
  };
  const owed = [...side('lend', theyOwe), ...side('borrow', youOwe)];
  return [
    `Balance with ${distributor.name}, ${formatDay(today)}`,
    ...(owed.length > 0 ? owed : ['Nothing is owed either way.']),
  ].join('\n');
}
