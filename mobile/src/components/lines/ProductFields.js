import { findTwin } from '@mlm/books/records/types/product';
import { optionalAmount, text, whole } from '../../forms/formValues';
import AmountField from '../form/AmountField';
import TextField from '../form/TextField';

export const PRODUCT_FORM = {
  fields: {
    name: text,
    sku: text,
    retailPrice: optionalAmount,
    defaultCost: optionalAmount,
    lowStockAt: whole,
  },
  blank: ({ books, name }) => ({
    name,
    lowStockAt: books.settings.lowStockDefault,
    archived: false,
  }),
  twinOf: (books, draft) => draft.name && findTwin(books.products, draft),
};

export default function ProductFields() {
  return (
    <>
      <TextField name="name" label="Name" autoCapitalize="words" />
      <TextField name="sku" label="SKU" autoCapitalize="characters" autoCorrect={false} />
      <AmountField name="retailPrice" label="Retail price" hint="What a customer pays" />
      <AmountField name="defaultCost" label="Cost" hint="What you pay the company" />
      <TextField
        name="lowStockAt"
        label="Low stock at"
        inputMode="numeric"
        hint="Marked low with this many or fewer on hand"
      />
    </>
  );
}
