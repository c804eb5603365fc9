import { exchangeFor } from '@mlm/books/money/refunds';
import { saleTotal, saleTotalWithTax } from '@mlm/books/money/sales';
import { customerName } from '@mlm/books/records/names';
import { PAYMENT_METHODS } from '@mlm/books/records/types/sale';
import AmountField from '../../components/form/AmountField';
import ChoiceField from '../../components/form/ChoiceField';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import PickerField from '../../components/form/PickerField';
import ToggleField from '../../components/form/ToggleField';
import LineEditor from '../../components/lines/LineEditor';
import LiveTotal from '../../components/lines/LiveTotal';
import RemovedProducts from '../../components/lines/RemovedProducts';
import Panel from '../../components/Panel';
import { amount, day, optionalAmount, text, whole } from '../../forms/formValues';
import { useFormScreen } from '../../forms/useFormScreen';
import { useBooks } from '../../hooks/useBooks';
import CustomerPicker from '../customers/CustomerPicker';
import AfterSale from './AfterSale';

const FORM = {
  fields: {
    customerId: text,
    date: day,
    discount: optionalAmount,
    taxCollected: optionalAmount,
    shippingCharged: optionalAmount,
    lines: [{ qty: whole, unitPrice: amount }],
  },
  blank: ({ books, today, customerId, returnId }) => ({
    customerId,
    date: today,
    paymentMethod: 'cash',
    paid: true,
    ...exchangeFor(books, returnId),
  }),
};

const PRICES = [{ name: 'unitPrice', label: 'Unit price', from: 'retailPrice' }];

export default function SaleFormScreen() {
  const editor = useFormScreen('sales', FORM);
  const books = useBooks();
  return (
    <FormScreen
      editor={editor}
      summary={<LiveTotal editor={editor} totalOf={saleTotal} totalWithTaxOf={saleTotalWithTax} />}
    >
      {editor.saved && <AfterSale editor={editor} />}
      <Panel>
        <PickerField
          name="customerId"
          label="Customer"
          placeholder="None"
          clearLabel="Remove customer"
          nameOf={(id) => customerName(books, id)}
          Picker={CustomerPicker}
        />
        <DateField />
      </Panel>
      <LineEditor prices={PRICES} />
      <RemovedProducts />
      <Panel tinted>
        <AmountField name="discount" label="Discount" />
        <AmountField name="shippingCharged" label="Shipping charged" />
        <AmountField
          name="taxCollected"
          label="Tax collected"
          hint="Kept on record, and not counted as income"
        />
      </Panel>
      <Panel>
        <ChoiceField name="paymentMethod" label="Payment method" options={PAYMENT_METHODS} />
        <ToggleField name="paid" label="Paid" hint="An unpaid sale still counts as income." />
      </Panel>
    </FormScreen>
  );
}
