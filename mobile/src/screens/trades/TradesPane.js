import { formatNumber } from '@mlm/books/text/format';
import { openLoans, overdueLoans } from '@mlm/books/trades/loans';
import { listedTrades } from '@mlm/books/trades/settleUp';
import { tradeSearchFields } from '@mlm/books/trades/wording';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import SearchField from '../../components/lists/SearchField';
import TypeList from '../../components/lists/TypeList';
import Pills from '../../components/Pills';
import { useBooks } from '../../hooks/useBooks';
import { useSearch } from '../../hooks/useSearch';
import { useToday } from '../../hooks/useToday';
import { tradeRow } from './tradeRow';

const OTHERS = 'Tap All to see your other trades.';
const EMPTY = {
  all: {
    title: 'No trades yet',
    message: 'Tap + to enter a swap or a loan with another distributor.',
  },
  open: { title: 'No open loans', message: OTHERS },
  overdue: { title: 'Nothing is overdue', message: OTHERS },
  swaps: { title: 'No swaps', message: OTHERS },
};

export default function TradesPane({ filter: named, onFilter, fresh }) {
  const filter = Object.hasOwn(EMPTY, named) ? named : 'all';
  const navigation = useNavigation();
  const books = useBooks();
  const today = useToday();
  const trades = useMemo(
    () => ({
      all: listedTrades(books, books.trades),
      open: openLoans(books).map((loan) => loan.trade),
      overdue: overdueLoans(books, today).map((loan) => loan.trade),
      swaps: books.trades.filter((trade) => trade.kind === 'swap'),
    }),
    [books, today],
  );
  const fieldsOf = useCallback((trade) => tradeSearchFields(books, trade), [books]);
  const { query, setQuery, matches, searching } = useSearch(trades[filter], fieldsOf);
  useEffect(() => {
    if (!fresh) return;
    setQuery('');
    navigation.setParams({ fresh: undefined });
  }, [fresh, setQuery, navigation]);

  const filters = {
    all: 'All',
    open: `Open ${formatNumber(trades.open.length)}`,
    overdue: `Overdue ${formatNumber(trades.overdue.length)}`,
    swaps: 'Swaps',
  };

  return (
    <>
      <SearchField label="Distributor, product or note" value={query} onChange={setQuery} />
      <TypeList
        type="trades"
        records={matches}
        view={`${filter} ${query}`}
        searching={searching}
        rowOf={({ record }) => tradeRow(books, record, today)}
        header={
          <Pills spread label="Filter" options={filters} value={filter} onChange={onFilter} />
        }
        empty={{ icon: 'swap-horizontal', ...EMPTY[filter] }}
      />
    </>
  );
}
