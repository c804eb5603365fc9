import { purchasesOf } from '@mlm/books/money/customers';
import { entriesOf, labelOf, newestFirst } from '@mlm/books/records/recordTypes';
import { formatDay } from '@mlm/books/text/days';
import ActionButton from '../../components/ActionButton';
import ButtonRow from '../../components/ButtonRow';
import Fact from '../../components/Fact';
import Hint from '../../components/Hint';
import { entryRow } from '../../components/lists/entryRow';
import HistoryList from '../../components/lists/HistoryList';
import ListRow from '../../components/lists/ListRow';
import Panel from '../../components/Panel';
import { recordPage } from '../../components/RecordPage';
import Screen from '../../components/Screen';
import { useFeedback } from '../../context/FeedbackContext';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import { recordActionsOf, useRecordActions } from '../../hooks/useRecordActions';
import { openContact } from '../../services/contact';

function CustomerPage({ record: customer }) {
  const books = useBooks();
  const actions = useRecordActions();
  const format = useAmountFormat();
  const { tell } = useFeedback();
  const { sales, returns, total, owed } = purchasesOf(books, customer.id);
  const { name, phone, email, address, birthday, notes } = customer;

  const contact = (way, label, icon, to) =>
    to && {
      label,
      icon,
      onPress: async () =>
        (await openContact(way, to)) || tell('No app available to handle this', to),
    };
  const contacts = [
    contact('call', 'Call', 'phone', phone),
    contact('text', 'Text', 'message-text', phone),
    contact('email', 'Email', 'email', email),
  ];

  return (
    <Screen
      title="Customer"
      actions={recordActionsOf(actions, 'customers', customer)}
      footer={
        <ActionButton
          kind="primary"
          label="New sale"
          onPress={() => actions.add('sales', { customerId: customer.id })}
        />
      }
    >
      <HistoryList
        title="Purchase history"
        items={newestFirst([...entriesOf('sales', sales), ...entriesOf('returns', returns)])}
        keyOf={({ record }) => record.id}
        emptyText="No purchases yet."
        renderRow={(entry) => (
          <ListRow
            joined
            {...entryRow(books, entry)}
            title={labelOf(entry.type, entry.record)}
            onPress={() => actions.open(entry.type, entry.record)}
          />
        )}
      >
        <Panel title={name}>
          <Fact label="Phone number" value={phone} />
          <Fact label="Email address" value={email} />
          <Fact label="Address" value={address} />
          <Fact label="Birthday" value={birthday && formatDay(birthday)} />
          {notes ? <Hint>{notes}</Hint> : null}
          {contacts.some(Boolean) && <ButtonRow buttons={contacts} />}
        </Panel>
        <Panel tinted>
          <Fact strong label="Total spent" value={format(total)} />
          <Fact label="Still owed, with tax" value={owed > 0 && format(owed)} />
        </Panel>
      </HistoryList>
    </Screen>
  );
}

export default recordPage('customers', CustomerPage);
