import { owedOnAll, returnsOfKind, unpaidSales } from '@mlm/books/money/sales';
import { entriesOf } from '@mlm/books/records/recordTypes';
import { formatNumber } from '@mlm/books/text/format';
import { useMemo, useState } from 'react';
import Fact from '../../components/Fact';
import TypeList from '../../components/lists/TypeList';
import Panel from '../../components/Panel';
import Pills from '../../components/Pills';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';

const EMPTY = {
  all: {
    icon: 'cart-outline',
    title: 'No sales yet',
    message: 'Tap + to enter what a customer bought.',
  },
  unpaid: {
    icon: 'check-circle-outline',
    title: 'Nobody owes you',
    message: 'Tap All to see every sale.',
  },
};

export default function SalesPane() {
  const books = useBooks();
  const format = useAmountFormat();
  const [filter, setFilter] = useState('all');
  const unpaid = useMemo(() => unpaidSales(books), [books]);
  const returns = useMemo(() => entriesOf('returns', returnsOfKind(books, 'customer')), [books]);
  const showsUnpaid = filter === 'unpaid';
  return (
    <TypeList
      type="sales"
      {...(showsUnpaid ? { records: unpaid } : { others: returns })}
      view={filter}
      searchLabel="Search sales"
      empty={EMPTY[filter]}
      header={
        (unpaid.length > 0 || showsUnpaid) && (
          <>
            <Pills
              label="Filter"
              options={{ all: 'All', unpaid: `Unpaid ${formatNumber(unpaid.length)}` }}
              value={filter}
              onChange={setFilter}
            />
            {showsUnpaid && (
              <Panel tinted>
                <Fact
                  strong
                  label="Owed to you, with tax"
                  value={format(owedOnAll(books, unpaid))}
                />
              </Panel>
            )}
          </>
        )
      }
    />
  );
}
