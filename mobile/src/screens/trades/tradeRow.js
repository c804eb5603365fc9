import { formatAmount } from '@mlm/books/text/format';
import { isOverdue, loanOf } from '@mlm/books/trades/loans';
import { describeOwed } from '@mlm/books/trades/wording';

export function loanBadge(loan, today) {
  if (isOverdue(loan, today)) return { label: 'Overdue', tone: 'bad' };
  return loan.open ? { label: 'Open', tone: 'info' } : { label: 'Settled', tone: 'good' };
}

// What a trade adds to its list row: a loan's state and what it still owes, or the cash that
// changed hands.
export function tradeRow(books, trade, today) {
  const loan = loanOf(books, trade.id);
  if (loan)
    return {
      badge: loanBadge(loan, today),
      figure: false,
      ...(loan.open && { detail: describeOwed(books, loan) }),
    };
  return {
    figure: trade.cash !== 0 && formatAmount(trade.cash, books.settings.currency, { signed: true }),
  };
}
