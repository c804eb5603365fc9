import { orderTotal } from '@mlm/books/records/types/order';
import Fact from '../../components/Fact';
import AmountField from '../../components/form/AmountField';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import NoteField from '../../components/form/NoteField';
import TextField from '../../components/form/TextField';
import PricedLines from '../../components/lines/PricedLines';
import Panel from '../../components/Panel';
import { amount, day, optionalAmount, text, whole } from '../../forms/formValues';
import { useFormScreen } from '../../forms/useFormScreen';
import { useAmountFormat } from '../../hooks/useBooks';

const FORM = {
  fields: {
    reference: text,
    orderDate: day,
    receivedDate: day,
    shipping: optionalAmount,
    note: text,
    lines: [{ qty: whole, unitCost: amount }],
  },
  blank: ({ today }) => ({ orderDate: today, status: 'ordered', discount: 0, tax: 0 }),
};

const PRICES = [{ name: 'unitCost', label: 'Unit cost', from: 'defaultCost' }];

export default function OrderFormScreen() {
  const editor = useFormScreen('orders', FORM);
  const format = useAmountFormat();
  const renderTotals = (order) => <Fact strong label="Total" value={format(orderTotal(order))} />;
  return (
    <FormScreen editor={editor}>
      <Panel>
        <DateField name="orderDate" label="Order date" />
        {editor.saved?.status === 'received' && (
          <DateField name="receivedDate" label="Received date" />
        )}
        <TextField name="reference" label="Reference" autoCorrect={false} />
      </Panel>
      <PricedLines editor={editor} prices={PRICES} renderTotals={renderTotals}>
        <AmountField name="shipping" label="Shipping" />
      </PricedLines>
      <Panel>
        <NoteField />
      </Panel>
    </FormScreen>
  );
}
