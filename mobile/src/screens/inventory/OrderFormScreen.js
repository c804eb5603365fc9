import { orderTotal } from '@mlm/books/types/order';
import Fact from '../../components/Fact';
import AmountField from '../../components/form/AmountField';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import NoteField from '../../components/form/NoteField';
import TextField from '../../components/form/TextField';
import LineEditor from '../../components/lines/LineEditor';
import RemovedProducts from '../../components/lines/RemovedProducts';
import Panel from '../../components/Panel';
import { amount, day, optionalAmount, text, whole } from '../../hooks/formValues';
import { useAmountFormat } from '../../hooks/useBooks';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useStockPreview } from '../../hooks/useStockPreview';

const FORM = {
  fields: {
    reference: text,
    orderDate: day,
    receivedDate: day,
    shipping: optionalAmount,
    note: text,
    lines: [{ qty: whole, unitCost: amount }],
  },
  blank: ({ today }) => ({ orderDate: today, status: 'ordered' }),
};

const PRICES = [{ name: 'unitCost', label: 'Unit cost', from: 'defaultCost' }];

function LinesAndTotal({ editor, children }) {
  const { record, effects } = useStockPreview(editor);
  const format = useAmountFormat();
  return (
    <>
      <LineEditor prices={PRICES} effects={effects} />
      <RemovedProducts effects={effects} lines={record.lines} />
      <Panel tinted>
        {children}
        <Fact strong label="Total" value={format(orderTotal(record))} />
      </Panel>
    </>
  );
}

export default function OrderFormScreen() {
  const editor = useFormScreen('orders', FORM);
  return (
    <FormScreen editor={editor}>
      <Panel>
        <DateField name="orderDate" label="Order date" />
        {editor.saved?.status === 'received' && (
          <DateField name="receivedDate" label="Received date" />
        )}
        <TextField name="reference" label="Reference" autoCorrect={false} />
      </Panel>
      <LinesAndTotal editor={editor}>
        <AmountField name="shipping" label="Shipping" />
      </LinesAndTotal>
      <Panel>
        <NoteField />
      </Panel>
    </FormScreen>
  );
}
