import { byId } from '@mlm/books/cache/indexes';
import { MAX_LINES } from '@mlm/books/records/limits';
import { productName } from '@mlm/books/records/names';
import { TOO_MANY_LINES } from '@mlm/books/records/schemaParts';
import { useState } from 'react';
import { get, useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { Portal } from 'react-native-paper';
import { useFeedback } from '../../context/FeedbackContext';
import { amount, textsOf, whole } from '../../forms/formValues';
import { useBooks } from '../../hooks/useBooks';
import { newId } from '../../services/ids';
import ButtonRow from '../ButtonRow';
import FieldError from '../form/FieldError';
import FoldedRows from '../form/FoldedRows';
import Panel from '../Panel';
import LineRow from './LineRow';
import ProductPicker from './ProductPicker';

// A new line for a product. A price in view is left blank if the product has none, so that nothing
// sells for 0 unseen.
const lineFor = (product, prices, pricesFolded) => ({
  id: newId(),
  productId: product.id,
  qty: 1,
  ...Object.fromEntries(
    prices.map(({ name, from }) => [name, product[from] || (pricesFolded ? 0 : undefined)]),
  ),
});

// The lines that a new record starts with, if its route names a product.
export const startingLines = (books, productId, prices, pricesFolded) =>
  productId ? [lineFor(byId(books.products).get(productId), prices, pricesFolded)] : [];

// The lines of an order, a sale or one side of a trade. Each of `prices` is { name, label, from },
// where `from` is the product's field that fills it in. With `pricesFolded` they wait behind a
// button.
export default function LineEditor({ name = 'lines', title = 'Products', prices, pricesFolded }) {
  const books = useBooks();
  const { tell } = useFeedback();
  const { getValues, setValue } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name, keyName: 'key' });
  const [picking, setPicking] = useState(false);
  const [unfolded, setUnfolded] = useState(false);
  const [raisedId, setRaisedId] = useState(null);
  const errors = get(useFormState({ name }).errors, name);

  // An error opens a line's folded prices. They stay open, since her first key may already mend it.
  const [opened, setOpened] = useState([]);
  const faulted = fields.filter(
    ({ id }, index) =>
      !opened.includes(id) && prices.some((price) => errors?.[index]?.[price.name]),
  );
  if (faulted.length > 0) setOpened([...opened, ...faulted.map(({ id }) => id)]);

  function togglePrices() {
    setUnfolded(!unfolded);
    setOpened([]);
  }

  function addLine(product) {
    if (getValues(name).length >= MAX_LINES) {
      tell('Not added', TOO_MANY_LINES);
      return false;
    }
    const kinds = {
      qty: whole,
      ...Object.fromEntries(prices.map((price) => [price.name, amount])),
    };
    append(textsOf(kinds, lineFor(product, prices, pricesFolded), books.settings.currency), {
      shouldFocus: false,
    });
    return true;
  }

  function addOne(product) {
    const index = getValues(name).findIndex((line) => line.productId === product.id);
    const qty = index >= 0 && whole.fromText(getValues(`${name}.${index}.qty`));
    if (typeof qty !== 'number') return addLine(product);
    setValue(`${name}.${index}.qty`, String(qty + 1), { shouldDirty: true });
    setRaisedId(fields[index]?.id);
    return true;
  }

  return (
    <Panel title={title} role="group" aria-label={title}>
      <FoldedRows
        rows={fields}
        noun="line"
        mustSee={(line, index) => line.id === raisedId || errors?.[index]}
        renderRow={(line, index) => (
          <LineRow
            key={line.key}
            list={name}
            index={index}
            productName={productName(books, line.productId)}
            productId={line.productId}
            prices={prices}
            pricesShown={!pricesFolded || unfolded || opened.includes(line.id)}
            onRemove={remove}
          />
        )}
      />
      <FieldError name={name} />
      <ButtonRow
        buttons={[
          { label: 'Add product', icon: 'plus', kind: 'text', onPress: () => setPicking(true) },
          pricesFolded &&
            fields.length > 0 && {
              label: unfolded ? 'Hide values' : 'Edit values',
              kind: 'text',
              onPress: togglePrices,
            },
        ]}
      />
      {picking && (
        <Portal>
          <ProductPicker onPick={addOne} onAddOne={addOne} onClose={() => setPicking(false)} />
        </Portal>
      )}
    </Panel>
  );
}
