import { evenCash, tradeValue } from '@mlm/books/tradeValue';
import { useWatch } from 'react-hook-form';
import ChoiceField from '../../components/form/ChoiceField';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import NoteField from '../../components/form/NoteField';
import LineEditor from '../../components/lines/LineEditor';
import RemovedProducts from '../../components/lines/RemovedProducts';
import Panel from '../../components/Panel';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useStockPreview } from '../../hooks/useStockPreview';
import CashFields from './CashFields';
import DistributorField from './DistributorField';
import { TRADE_FORM, TRADE_PRICES } from './tradeDraft';
import ValueTable from './ValueTable';

const KINDS = { swap: 'Swap', lend: 'Lend', borrow: 'Borrow' };

function GoodsAndCash({ editor }) {
  const { draft, record, effects } = useStockPreview(editor);
  const side = { prices: TRADE_PRICES, pricesFolded: true, effects };
  return (
    <>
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
  return (
    <FormScreen editor={editor}>
      <ChoiceField segmented name="kind" label="Kind of trade" options={KINDS} />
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
