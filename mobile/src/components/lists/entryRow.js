import { RECORD_TYPES } from '@mlm/books/records/recordTypes';
import { formatDay } from '@mlm/books/text/days';
import { formatAmount } from '@mlm/books/text/format';

const UNPAID = { label: 'Unpaid', tone: 'warn' };

export const unpaidBadge = (record) => (record.paid === false ? UNPAID : undefined);

// How a dated record reads in a list, from its type's description.
export function entryRow(books, { type, record, date }) {
  const { titleOf, detailOf, amountOf } = RECORD_TYPES[type];
  return {
    title: titleOf(books, record),
    subtitle: formatDay(date),
    detail: detailOf(books, record),
    figure: amountOf && formatAmount(amountOf(record), books.settings.currency),
    badge: unpaidBadge(record),
  };
}
