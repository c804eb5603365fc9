import { returnsOfKind } from '@mlm/books/money/sales';
import { entriesOf } from '@mlm/books/records/recordTypes';
import { ORDER_STATUSES } from '@mlm/books/records/types/order';
import { formatNumber } from '@mlm/books/text/format';
import { useMemo } from 'react';
import ActionButton from '../../components/ActionButton';
import TypeList from '../../components/lists/TypeList';
import Pills from '../../components/Pills';
import { useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';
import { orderBadge } from './badges';

export default function OrdersPane({ filter, onFilter }) {
  const books = useBooks();
  const { orders } = books;
  const { add } = useRecordActions();
  const returns = useMemo(() => entriesOf('returns', returnsOfKind(books, 'company')), [books]);
  const listed = useMemo(
    () => orders.filter((order) => filter === 'all' || order.status === filter),
    [orders, filter],
  );
  const waiting = orders.filter((order) => order.status === 'ordered').length;
  const filters = { all: 'All', ...ORDER_STATUSES, ordered: `Ordered ${formatNumber(waiting)}` };

  return (
    <TypeList
      type="orders"
      records={listed}
      view={filter}
      others={filter === 'all' ? returns : undefined}
      rowOf={({ type, record }) => type === 'orders' && { badge: orderBadge(record) }}
      header={
        books.products.length > 0 && (
          <>
            <ActionButton label="Return to company" onPress={() => add('returns')} />
            {orders.length > 0 && (
              <Pills spread label="Filter" options={filters} value={filter} onChange={onFilter} />
            )}
          </>
        )
      }
      empty={
        orders.length > 0
          ? {
              icon: 'truck-outline',
              title: 'No such orders',
              message: 'Tap All to see the others.',
            }
          : {
              icon: 'truck-outline',
              title: 'No purchase orders yet',
              message: 'Tap + to enter what you order from the company.',
            }
      }
    />
  );
}
