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
import { useStockPreview } from '../../forms/useStockPreview';
import { useBooks } from '../../hooks/useBooks';
import CashFields from './CashFields';
import DistributorField from './DistributorField';
import { describeLeftOut, TRADE_FORM, TRADE_PRICES } from './tradeDraft';
import ValueTable from './ValueTable';

const KINDS = { swap: 'Swap', lend: 'Lend', borrow: 'Borrow' };

function GoodsAndCash({ editor }) {
  const { draft, record, effects } = useStockPreview(editor);
  const books = useBooks();
  const side = { prices: TRADE_PRICES, pricesFolded: true, effects };
  return (
    <>
      <Notice tone="warn" message={describeLeftOut(books, draft)} />
      {draft.kind !== 'borrow' && <LineEditor name="give" title="You give" {...side} />}
      {draft.kind !== 'lend' && <LineEditor name="get" title="You get" {...side} />}
      <RemovedProducts effects={effects} lines={record.lines} />
      <Panel tinted>
        <ValueTable value={tradeValue(record.lines)} />
        {draft.kind === 'swap' && (
          <CashFields draft={draft} offer={evenCash(record.lines)} offerName="difference" />
        )}
      </Panel>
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
      <GoodsAndCash editor={editor} />
      <Panel>
        <NoteField />
      </Panel>
    </FormScreen>
  );
}
