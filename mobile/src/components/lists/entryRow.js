import { owedOn } from '@mlm/books/money/sales';
import { RECORD_TYPES } from '@mlm/books/records/recordTypes';
import { formatDay } from '@mlm/books/text/days';
import { formatAmount } from '@mlm/books/text/format';

export function unpaidBadge(books, record) {
  const owed = record.paid === false ? owedOn(books, record) : 0;
  return owed > 0
    ? { label: `Unpaid: owes ${formatAmount(owed, books.settings.currency)}`, tone: 'warn' }
    : undefined;
}

// How a dated record reads in a list, from its type's description.
export function entryRow(books, { type, record, date }) {
  const { titleOf, detailOf, amountOf } = RECORD_TYPES[type];
  return {
    title: titleOf(books, record),
    subtitle: formatDay(date),
    detail: detailOf(books, record),
    figure: amountOf && formatAmount(amountOf(record), books.settings.currency),
    badge: unpaidBadge(books, record),
  };
}
