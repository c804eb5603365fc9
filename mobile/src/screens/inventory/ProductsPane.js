import { productSearchFields } from '@mlm/books/records/types/product';
import {
  everBelowZero,
  firstDayBelowZero,
  inventoryOf,
  sortedByOnHand,
} from '@mlm/books/stock/inventory';
import { stockLookup } from '@mlm/books/stock/onHand';
import { formatDay } from '@mlm/books/text/days';
import { formatNumber, joinParts } from '@mlm/books/text/format';
import { sortedByName } from '@mlm/books/text/search';
import { useMemo } from 'react';
import RecordList from '../../components/lists/RecordList';
import SearchField from '../../components/lists/SearchField';
import Pills from '../../components/Pills';
import { useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useSearch } from '../../hooks/useSearch';
import { productBadge } from './badges';
import StockButtons from './StockButtons';

const EMPTY = {
  all: {
    icon: 'package-variant',
    title: 'No products yet',
    message: 'Tap + to add the first thing you sell.',
  },
  low: {
    icon: 'check-circle-outline',
    title: 'Nothing is low',
    message: 'Tap All to see every product.',
  },
  belowZero: {
    icon: 'check-circle-outline',
    title: 'Nothing has gone below zero',
    message: 'Tap All to see every product.',
  },
  archived: {
    icon: 'archive-outline',
    title: 'Nothing is archived',
    message: 'Tap All to see every product.',
  },
};

const countIf = (count, text) => count !== 0 && `${formatNumber(count)} ${text}`;

export default function ProductsPane({ filter, onFilter, byOnHand, onSort }) {
  const books = useBooks();
  const actions = useRecordActions();
  const stockOf = stockLookup(books);
  const { active, low, archived } = inventoryOf(books);

  // A search covers every product, so that an archived one can be found by name.
  const { query, setQuery, matches, searching } = useSearch(
    sortedByName(books.products),
    productSearchFields,
  );
  const listed = searching
    ? matches
    : filter === 'belowZero'
      ? everBelowZero(books)
      : ({ low, archived }[filter] ?? active);
  const products = useMemo(
    () => (byOnHand ? sortedByOnHand(books, listed) : listed),
    [books, listed, byOnHand],
  );

  function rowOf(product) {
    const { onHand, onOrder, lent, borrowed } = stockOf(product.id);
    const shortOn = onHand >= 0 && firstDayBelowZero(books, product.id);
    return {
      type: 'products',
      record: product,
      title: product.name,
      subtitle: joinParts(
        `${formatNumber(onOrder)} on order`,
        countIf(lent, 'lent'),
        countIf(borrowed, 'borrowed'),
      ),
      alert: shortOn && `Below zero on ${formatDay(shortOn)}`,
      badge: productBadge(product, onHand),
      count: formatNumber(onHand),
      note: 'on hand',
      figureTone: onHand < 0 ? 'bad' : 'text',
    };
  }

  const pill = (name, label, { length }) =>
    (length > 0 || filter === name) && `${label} ${formatNumber(length)}`;
  const filters = {
    low: pill('low', 'Low stock', low),
    belowZero: 'Below zero',
    archived: pill('archived', 'Archived', archived),
  };

  return (
    <>
      <SearchField
        label="Search name or SKU"
        value={query}
        onChange={setQuery}
        action={{
          icon: byOnHand ? 'sort-numeric-ascending' : 'sort-alphabetical-ascending',
          label: byOnHand ? 'Sort by name' : 'Sort by on hand',
          onPress: () => onSort(!byOnHand),
        }}
      />
      <RecordList
        items={products}
        rowOf={rowOf}
        view={`${filter} ${byOnHand} ${query}`}
        searching={searching}
        empty={EMPTY[filter]}
        add={{ label: 'Add product', onPress: () => actions.add('products') }}
        header={
          !searching && (
            <>
              <StockButtons />
              {books.products.length > 0 && (
                <Pills
                  label="Filter"
                  options={{ all: 'All', ...filters }}
                  value={filter}
                  onChange={onFilter}
                />
              )}
            </>
          )
        }
      />
    </>
  );
}
