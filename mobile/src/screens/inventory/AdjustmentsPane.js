import { productName } from '@mlm/books/records/names';
import { entriesOf } from '@mlm/books/records/recordTypes';
import { ADJUSTMENT_REASONS } from '@mlm/books/records/types/adjustment';
import { movementsOf } from '@mlm/books/stock/movements';
import { formatNumber, joinParts } from '@mlm/books/text/format';
import { useMemo } from 'react';
import TypeList from '../../components/lists/TypeList';
import { useBooks } from '../../hooks/useBooks';

const EMPTY = {
  icon: 'plus-minus-variant',
  title: 'No adjustments yet',
  message: 'Tap + for stock that you used yourself, gave as a sample or found damaged.',
};

// The product comes first, since that is what she looks for.
const adjustmentRow = (books, adjustment) => ({
  title: productName(books, adjustment.productId),
  detail: joinParts(ADJUSTMENT_REASONS[adjustment.reason], adjustment.note),
  figure: formatNumber(movementsOf('adjustments', adjustment)[0].qty, { signed: true }),
});

export default function AdjustmentsPane() {
  const books = useBooks();
  const counts = useMemo(() => entriesOf('counts', books.counts), [books.counts]);
  return (
    <TypeList
      type="adjustments"
      others={counts}
      searchLabel="Search adjustments and counts"
      empty={EMPTY}
      rowOf={({ type, record }) => type === 'adjustments' && adjustmentRow(books, record)}
    />
  );
}
