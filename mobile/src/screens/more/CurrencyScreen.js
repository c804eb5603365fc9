import { changingSettings } from '@mlm/books/records/actions';
import { findCurrencies } from '@mlm/books/text/currency';
import { useState } from 'react';
import CardList from '../../components/lists/CardList';
import ListRow from '../../components/lists/ListRow';
import SearchField from '../../components/lists/SearchField';
import Screen from '../../components/Screen';
import { useCurrency } from '../../hooks/useBooks';
import { useAction } from '../../hooks/useCommit';

export default function CurrencyScreen({ navigation }) {
  const current = useCurrency();
  const act = useAction();
  const [query, setQuery] = useState('');

  const change = (currency) =>
    act((books) => changingSettings(books, { currency }), {
      prompt: {
        title: `Change to ${currency}?`,
        message: `Amounts are relabelled, not converted: 10 ${current} becomes 10 ${currency}.`,
        confirmLabel: 'Change currency',
      },
      done: `Currency is now ${currency}`,
      failed: 'Currency not changed',
    });

  return (
    <Screen title="Currency">
      <SearchField label="Search currencies" value={query} onChange={setQuery} />
      <CardList
        items={findCurrencies(query, current)}
        view={query}
        searching
        renderRow={({ code, name }) => (
          <ListRow
            title={code}
            subtitle={name}
            badge={code === current && { label: 'In use', tone: 'good' }}
            onPress={async () => (code === current || (await change(code))) && navigation.goBack()}
          />
        )}
      />
    </Screen>
  );
}
