import { customerName } from '@mlm/books/names';
import { PAYMENT_METHODS, saleTotal, saleTotalWithTax } from '@mlm/books/types/sale';
import Fact from '../../components/Fact';
import AmountField from '../../components/form/AmountField';
import ChoiceField from '../../components/form/ChoiceField';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import PickerField from '../../components/form/PickerField';
import ToggleField from '../../components/form/ToggleField';
import LineEditor from '../../components/lines/LineEditor';
import RemovedProducts from '../../components/lines/RemovedProducts';
import Panel from '../../components/Panel';
import { amount, day, optionalAmount, text, whole } from '../../hooks/formValues';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useStockPreview } from '../../hooks/useStockPreview';
import CustomerPicker from '../customers/CustomerPicker';

const FORM = {
  fields: {
    customerId: text,
    date: day,
    discount: optionalAmount,
    taxCollected: optionalAmount,
    shippingCharged: optionalAmount,
    lines: [{ qty: whole, unitPrice: amount }],
  },
  blank: ({ today }) => ({ date: today, paymentMethod: 'cash', paid: true }),
};

const PRICES = [{ name: 'unitPrice', label: 'Unit price', from: 'retailPrice' }];

function LinesAndTotal({ editor, children }) {
  const { record: sale, effects } = useStockPreview(editor);
  const format = useAmountFormat();
  return (
    <>
      <LineEditor prices={PRICES} effects={effects} />
      <RemovedProducts effects={effects} lines={sale.lines} />
      <Panel tinted>
        {children}
        <Fact strong label="Total" value={format(saleTotal(sale))} />
        <Fact label="With tax" value={sale.taxCollected > 0 && format(saleTotalWithTax(sale))} />
      </Panel>
    </>
  );
}

export default function SaleFormScreen() {
  const editor = useFormScreen('sales', FORM);
  const books = useBooks();
  return (
    <FormScreen editor={editor}>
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
      <LinesAndTotal editor={editor}>
        <AmountField name="discount" label="Discount" />
        <AmountField name="shippingCharged" label="Shipping charged" />
        <AmountField
          name="taxCollected"
          label="Tax collected"
          hint="Kept on record, and not counted as income"
        />
      </LinesAndTotal>
      <Panel>
        <ChoiceField name="paymentMethod" label="Payment method" options={PAYMENT_METHODS} />
        <ToggleField name="paid" label="Paid" hint="An unpaid sale still counts as income." />
      </Panel>
    </FormScreen>
  );
}
