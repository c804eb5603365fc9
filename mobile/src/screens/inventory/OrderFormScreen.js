import { orderTotal, orderTotalWithTax } from '@mlm/books/records/types/order';
import AmountField from '../../components/form/AmountField';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import NoteField from '../../components/form/NoteField';
import TextField from '../../components/form/TextField';
import LineEditor, { startingLines } from '../../components/lines/LineEditor';
import LiveTotal from '../../components/lines/LiveTotal';
import RemovedProducts from '../../components/lines/RemovedProducts';
import Panel from '../../components/Panel';
import { amount, day, optionalAmount, text, whole } from '../../forms/formValues';
import { useFormScreen } from '../../forms/useFormScreen';

const FORM = {
  fields: {
    reference: text,
    orderDate: day,
    receivedDate: day,
    shipping: optionalAmount,
    discount: optionalAmount,
    tax: optionalAmount,
    note: text,
    lines: [{ qty: whole, unitCost: amount }],
  },
  blank: ({ books, today, productId }) => ({
    orderDate: today,
    status: 'ordered',
    lines: startingLines(books, productId, PRICES),
  }),
};

const PRICES = [{ name: 'unitCost', label: 'Unit cost', from: 'defaultCost' }];

export default function OrderFormScreen() {
  const editor = useFormScreen('orders', FORM);
  return (
    <FormScreen
      editor={editor}
      summary={
        <LiveTotal editor={editor} totalOf={orderTotal} totalWithTaxOf={orderTotalWithTax} />
      }
    >
      <Panel>
        <DateField name="orderDate" label="Order date" />
        {editor.saved?.status === 'received' && (
          <DateField name="receivedDate" label="Received date" />
        )}
        <TextField name="reference" label="Reference" autoCorrect={false} />
      </Panel>
      <LineEditor prices={PRICES} />
      <RemovedProducts />
      <Panel tinted>
        <AmountField name="discount" label="Discount" />
        <AmountField name="shipping" label="Shipping" />
        <AmountField
          name="tax"
          label="Sales tax prepaid"
          hint="Tax that your customers pay you back. It is not counted as cost."
        />
      </Panel>
      <Panel>
        <NoteField />
      </Panel>
    </FormScreen>
  );
}
