import { isLoan, isOverdue, loanOf } from '@mlm/books/loans';
import { formatAmount } from '@mlm/books/format';

export function loanBadge(loan, today) {
  if (isOverdue(loan, today)) return { label: 'Overdue', tone: 'bad' };
  return loan.open ? { label: 'Open', tone: 'info' } : { label: 'Settled', tone: 'good' };
}

// What a trade adds to its list row: a loan's state, or the cash that changed hands.
export const tradeRow = (books, trade, today) => ({
  badge: isLoan(trade) && loanBadge(loanOf(books, trade.id), today),
  figure: trade.cash !== 0 && formatAmount(trade.cash, books.settings.currency, { signed: true }),
});
