import { owedOn, returnsOf } from '@mlm/books/money/sales';
import { describeLines } from '@mlm/books/records/names';
import { formatDay } from '@mlm/books/text/days';
import { joinParts } from '@mlm/books/text/format';
import { StackActions, useNavigation } from '@react-navigation/native';
import ButtonRow from '../../components/ButtonRow';
import Fact from '../../components/Fact';
import LinkRow from '../../components/LinkRow';
import Panel from '../../components/Panel';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';

// What can follow a saved sale: its payment, and its returns.
export default function AfterSale({ editor }) {
  const books = useBooks();
  const navigation = useNavigation();
  const format = useAmountFormat();
  const { open } = useRecordActions();
  const sale = editor.saved;
  const owed = owedOn(books, sale);

  function markPaid() {
    editor.form.setValue('paid', true, { shouldDirty: true });
    editor.submit();
  }

  return (
    <Panel tinted>
      <Fact strong label="Still owed" value={owed > 0 && format(owed)} />
      {returnsOf(books, sale).map((given) => (
        <LinkRow
          key={given.id}
          icon="keyboard-return"
          title={`Return of ${formatDay(given.date)}`}
          detail={joinParts(describeLines(books, given.lines), `${format(given.amount)} refunded`)}
          onPress={() => open('returns', given)}
        />
      ))}
      <ButtonRow
        buttons={[
          {
            label: 'Return',
            onPress: () =>
              navigation.dispatch(StackActions.replace('ReturnForm', { saleId: sale.id })),
          },
          owed > 0 && { label: 'Mark paid', kind: 'primary', onPress: markPaid },
        ]}
      />
    </Panel>
  );
}
