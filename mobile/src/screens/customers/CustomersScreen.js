import { lastPurchaseOf } from '@mlm/books/money/customers';
import { customerSearchFields } from '@mlm/books/records/types/customer';
import { formatDay } from '@mlm/books/text/days';
import { formatCount } from '@mlm/books/text/format';
import { sortedByName } from '@mlm/books/text/search';
import RecordList from '../../components/lists/RecordList';
import SearchField from '../../components/lists/SearchField';
import TabScreen from '../../components/TabScreen';
import { useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useSearch } from '../../hooks/useSearch';

const EMPTY = {
  icon: 'account-group-outline',
  title: 'No customers yet',
  message: 'Tap + to add someone you sell to.',
};

export default function CustomersScreen() {
  const books = useBooks();
  const actions = useRecordActions();
  const { query, setQuery, matches, searching } = useSearch(
    sortedByName(books.customers),
    customerSearchFields,
  );

  function rowOf(customer) {
    const lastDate = lastPurchaseOf(books, customer.id);
    const subtitle = lastDate ? `Last purchase ${formatDay(lastDate)}` : 'No purchases yet';
    return { type: 'customers', record: customer, title: customer.name, subtitle };
  }

  return (
    <TabScreen title="Customers" subtitle={formatCount(books.customers.length, 'customer')}>
      <SearchField label="Search customers" value={query} onChange={setQuery} />
      <RecordList
        items={matches}
        rowOf={rowOf}
        view={query}
        searching={searching}
        empty={EMPTY}
        add={{ label: 'Add customer', onPress: () => actions.add('customers') }}
      />
    </TabScreen>
  );
}
