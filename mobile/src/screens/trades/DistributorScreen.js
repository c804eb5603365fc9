import { byId } from '@mlm/books/cache/indexes';
import { newestEntries } from '@mlm/books/records/recordTypes';
import { distributorByKey, distributorOf, standingWith } from '@mlm/books/trades/distributors';
import { balanceReceipt } from '@mlm/books/trades/receipts';
import { listedTrades } from '@mlm/books/trades/settleUp';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { Portal } from 'react-native-paper';
import ButtonRow from '../../components/ButtonRow';
import { entryRow } from '../../components/lists/entryRow';
import HistoryList from '../../components/lists/HistoryList';
import ListRow from '../../components/lists/ListRow';
import { Gone } from '../../components/RecordPage';
import Screen from '../../components/Screen';
import { useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useShareReceipt } from '../../hooks/useShareReceipt';
import { useToday } from '../../hooks/useToday';
import RenameSheet from './RenameSheet';
import Standing from './Standing';
import { tradeRow } from './tradeRow';

function DistributorPage({ distributor }) {
  const books = useBooks();
  const today = useToday();
  const navigation = useNavigation();
  const { add, open } = useRecordActions();
  const [renamingNow, setRenaming] = useState(false);
  const standing = useMemo(() => standingWith(books, distributor), [books, distributor]);
  const entries = useMemo(
    () => newestEntries('trades', listedTrades(books, distributor.trades)),
    [books, distributor],
  );
  const share = useShareReceipt('Share balance', () => balanceReceipt(books, distributor, today));
  const hasOpenLoans = standing.theyOwe.lines.length + standing.youOwe.lines.length > 0;

  return (
    <Screen
      title={distributor.name}
      actions={[share, { icon: 'pencil', label: 'Rename', onPress: () => setRenaming(true) }]}
      footer={
        <ButtonRow
          buttons={[
            hasOpenLoans && {
              label: 'Settle up',
              onPress: () => navigation.navigate('SettleUpForm', { person: distributor.key }),
            },
            {
              label: 'New trade',
              kind: 'primary',
              onPress: () => add('trades', { distributor: distributor.name }),
            },
          ]}
        />
      }
    >
      <HistoryList
        title="Trades"
        items={entries}
        keyOf={({ record }) => record.id}
        renderRow={(entry) => (
          <ListRow
            joined
            {...entryRow(books, entry)}
            {...tradeRow(books, entry.record, today)}
            onPress={() => open('trades', entry.record)}
          />
        )}
      >
        <Standing name={distributor.name} standing={standing} />
      </HistoryList>
      {renamingNow && (
        <Portal>
          <RenameSheet distributor={distributor} onClose={() => setRenaming(false)} />
        </Portal>
      )}
    </Screen>
  );
}

// After a rename, the page follows their trades to the new name.
export default function DistributorScreen({ navigation, route }) {
  const books = useBooks();
  const { person } = route.params;
  const [known] = useState(() => distributorByKey(books, person).trades);
  const kept = known.map(({ id }) => byId(books.trades).get(id)).find(Boolean);
  const distributor = distributorByKey(books, person) ?? (kept && distributorOf(books, kept));
  useEffect(() => {
    if (distributor && distributor.key !== person)
      navigation.setParams({ person: distributor.key });
  }, [distributor, person, navigation]);
  return distributor ? <DistributorPage distributor={distributor} /> : <Gone />;
}
