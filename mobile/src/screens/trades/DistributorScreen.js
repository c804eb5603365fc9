import { distributorByKey, standingWith } from '@mlm/books/distributors';
import { describeEach } from '@mlm/books/names';
import { balanceReceipt } from '@mlm/books/receipts';
import { newestEntries } from '@mlm/books/recordTypes';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Fact from '../../components/Fact';
import Hint from '../../components/Hint';
import { entryRow } from '../../components/lists/entryRow';
import HistoryList from '../../components/lists/HistoryList';
import ListRow from '../../components/lists/ListRow';
import Panel from '../../components/Panel';
import { Gone } from '../../components/RecordPage';
import Screen from '../../components/Screen';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useShareReceipt } from '../../hooks/useShareReceipt';
import { useToday } from '../../hooks/useToday';
import { tradeRow } from './tradeRow';
import ValueTable from './ValueTable';

function DistributorPage({ distributor }) {
  const books = useBooks();
  const today = useToday();
  const { add, open } = useRecordActions();
  const format = useAmountFormat();
  const { theyOwe, youOwe, cashReceived, cashPaid, value } = standingWith(books, distributor);
  const share = useShareReceipt('Share balance', () => balanceReceipt(books, distributor, today));

  const owedPanel = (title, { lines, cost }) => (
    <Panel
      title={title}
      subtitle={lines.length > 0 && `${format(cost)} at cost`}
      role="group"
      aria-label={title}
    >
      {lines.length > 0 ? (
        <AppText>{describeEach(books, lines).join('\n')}</AppText>
      ) : (
        <Hint>Nothing</Hint>
      )}
    </Panel>
  );

  return (
    <Screen
      title={distributor.name}
      actions={[share]}
      footer={
        <ActionButton
          kind="primary"
          label="New trade"
          onPress={() => add('trades', { distributor: distributor.name })}
        />
      }
    >
      <HistoryList
        title="Trades"
        items={newestEntries('trades', distributor.trades)}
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
        {owedPanel('They owe you', theyOwe)}
        {owedPanel('You owe them', youOwe)}
        <Panel tinted title="In all your trades">
          <Fact label="Cash received" value={format(cashReceived)} />
          <Fact label="Cash paid" value={format(cashPaid)} />
          <ValueTable value={value} />
        </Panel>
      </HistoryList>
    </Screen>
  );
}

export default function DistributorScreen({ route }) {
  const distributor = distributorByKey(useBooks(), route.params.person);
  return distributor ? <DistributorPage distributor={distributor} /> : <Gone />;
}
