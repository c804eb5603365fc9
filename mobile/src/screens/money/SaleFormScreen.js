import { customerName } from '@mlm/books/records/names';
import { PAYMENT_METHODS, saleTotal, saleTotalWithTax } from '@mlm/books/records/types/sale';
import Fact from '../../components/Fact';
import AmountField from '../../components/form/AmountField';
import ChoiceField from '../../components/form/ChoiceField';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import PickerField from '../../components/form/PickerField';
import ToggleField from '../../components/form/ToggleField';
import PricedLines from '../../components/lines/PricedLines';
import Panel from '../../components/Panel';
import { amount, day, optionalAmount, text, whole } from '../../forms/formValues';
import { useFormScreen } from '../../forms/useFormScreen';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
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
  blank: ({ today, customerId }) => ({
    customerId,
    date: today,
    paymentMethod: 'cash',
    paid: true,
  }),
};

const PRICES = [{ name: 'unitPrice', label: 'Unit price', from: 'retailPrice' }];

export default function SaleFormScreen() {
  const editor = useFormScreen('sales', FORM);
  const books = useBooks();
  const format = useAmountFormat();
  const renderTotals = (sale) => (
    <>
      <Fact strong label="Total" value={format(saleTotal(sale))} />
      <Fact label="With tax" value={sale.taxCollected > 0 && format(saleTotalWithTax(sale))} />
    </>
  );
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
      <PricedLines editor={editor} prices={PRICES} renderTotals={renderTotals}>
        <AmountField name="discount" label="Discount" />
        <AmountField name="shippingCharged" label="Shipping charged" />
        <AmountField
          name="taxCollected"
          label="Tax collected"
          hint="Kept on record, and not counted as income"
        />
      </PricedLines>
      <Panel>
        <ChoiceField name="paymentMethod" label="Payment method" options={PAYMENT_METHODS} />
        <ToggleField name="paid" label="Paid" hint="An unpaid sale still counts as income." />
      </Panel>
    </FormScreen>
  );
}
