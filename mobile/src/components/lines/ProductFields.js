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

// The keyboard's Next runs down the fields, and on to `next` if there is one more.
export default function ProductFields({ autoFocus, next }) {
  return (
    <>
      <TextField name="name" label="Name" autoCapitalize="words" autoFocus={autoFocus} next="sku" />
      <TextField
        name="sku"
        label="SKU"
        autoCapitalize="characters"
        autoCorrect={false}
        next="retailPrice"
      />
      <AmountField
        name="retailPrice"
        label="Retail price"
        hint="What a customer pays"
        next="defaultCost"
      />
      <AmountField
        name="defaultCost"
        label="Cost"
        hint="What you pay the company"
        next="lowStockAt"
      />
      <TextField
        name="lowStockAt"
        label="Low stock at"
        inputMode="numeric"
        hint="Marked low with this many or fewer on hand"
        next={next}
      />
    </>
  );
}
