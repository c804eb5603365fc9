import { evenCash, tradeValue } from '@mlm/books/trades/value';
import { useWatch } from 'react-hook-form';
import ChoiceField from '../../components/form/ChoiceField';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import NoteField from '../../components/form/NoteField';
import LineEditor from '../../components/lines/LineEditor';
import RemovedProducts from '../../components/lines/RemovedProducts';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import { useFormScreen } from '../../forms/useFormScreen';
import { usePreview } from '../../forms/useTypedForm';
import { useBooks } from '../../hooks/useBooks';
import CashFields from './CashFields';
import DistributorField from './DistributorField';
import { describeLeftOut, TRADE_FORM, TRADE_PRICES } from './tradeDraft';
import ValueTable from './ValueTable';

const KINDS = { swap: 'Swap', lend: 'Lend', borrow: 'Borrow' };

function LeftOut({ editor }) {
  const books = useBooks();
  return (
    <Notice tone="warn" message={usePreview(editor, (draft) => describeLeftOut(books, draft))} />
  );
}

function Totals({ editor }) {
  const draft = usePreview(editor);
  const { lines } = editor.recordOf(draft);
  return (
    <>
      <ValueTable value={tradeValue(lines)} />
      {draft.kind === 'swap' && (
        <CashFields draft={draft} offer={evenCash(lines)} offerName="difference" />
      )}
    </>
  );
}

export default function TradeFormScreen() {
  const editor = useFormScreen('trades', TRADE_FORM);
  const kind = useWatch({ control: editor.form.control, name: 'kind' });
  // A loan's products follow it to the side that it shows.
  function moveLines(next) {
    const [shown, hidden] = { lend: ['give', 'get'], borrow: ['get', 'give'] }[next] ?? [];
    const { getValues, setValue } = editor.form;
    if (!shown || getValues(shown).length > 0) return;
    setValue(shown, getValues(hidden), { shouldDirty: true });
    setValue(hidden, [], { shouldDirty: true });
  }

  return (
    <FormScreen editor={editor}>
      <ChoiceField
        segmented
        name="kind"
        label="Kind of trade"
        options={KINDS}
        onChosen={moveLines}
      />
      <Panel>
        <DistributorField />
        <DateField />
        {kind !== 'swap' && (
          <DateField
            anyYear
            name="dueDate"
            label="Due date"
            hint="Optional. After it, Home shows the loan as overdue."
          />
        )}
      </Panel>
      <LeftOut editor={editor} />
      {kind !== 'borrow' && (
        <LineEditor name="give" title="You give" prices={TRADE_PRICES} pricesFolded />
      )}
      {kind !== 'lend' && (
        <LineEditor name="get" title="You get" prices={TRADE_PRICES} pricesFolded />
      )}
      <RemovedProducts />
      <Panel tinted>
        <Totals editor={editor} />
      </Panel>
      <Panel>
        <NoteField />
      </Panel>
    </FormScreen>
  );
}
