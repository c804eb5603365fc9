import { byId } from '@mlm/books/cache/indexes';
import { MAX_LINES } from '@mlm/books/records/limits';
import { productName } from '@mlm/books/records/names';
import { TOO_MANY_LINES } from '@mlm/books/records/schemaParts';
import { formatCount } from '@mlm/books/text/format';
import { useState } from 'react';
import { get, useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { Portal } from 'react-native-paper';
import { useFeedback } from '../../context/FeedbackContext';
import { amount, textsOf, whole } from '../../forms/formValues';
import { useBooks } from '../../hooks/useBooks';
import { newId } from '../../services/ids';
import ActionButton from '../ActionButton';
import ButtonRow from '../ButtonRow';
import FieldError from '../form/FieldError';
import Panel from '../Panel';
import LineRow from './LineRow';
import ProductPicker from './ProductPicker';

const FIRST_LINES = 20;
const MORE_LINES = 50;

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
// button. A long record opens with its first lines, and those that she adds.
export default function LineEditor({ name = 'lines', title = 'Products', prices, pricesFolded }) {
  const books = useBooks();
  const { tell } = useFeedback();
  const { getValues, setValue } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name, keyName: 'key' });
  const [picking, setPicking] = useState(false);
  const [unfolded, setUnfolded] = useState(false);
  const [waiting, setWaiting] = useState(
    () => new Set(fields.slice(FIRST_LINES).map((line) => line.id)),
  );
  const show = (ids) => setWaiting(new Set([...waiting].filter((id) => !ids.includes(id))));
  const errors = get(useFormState({ name }).errors, name);
  const isShown = (line, index) => !waiting.has(line.id) || errors?.[index];
  const hidden = fields.filter((line, index) => !isShown(line, index));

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
    show([fields[index]?.id]);
    return true;
  }

  return (
    <Panel title={title} role="group" aria-label={title}>
      {fields.map(
        (line, index) =>
          isShown(line, index) && (
            <LineRow
              key={line.key}
              list={name}
              index={index}
              productName={productName(books, line.productId)}
              productId={line.productId}
              prices={prices}
              pricesShown={!pricesFolded || unfolded}
              onRemove={remove}
            />
          ),
      )}
      {hidden.length > 0 && (
        <ActionButton
          label={`Show more of ${formatCount(hidden.length, 'other line')}`}
          onPress={() => show(hidden.slice(0, MORE_LINES).map((line) => line.id))}
        />
      )}
      <FieldError name={name} />
      <ButtonRow
        buttons={[
          { label: 'Add product', icon: 'plus', kind: 'text', onPress: () => setPicking(true) },
          pricesFolded &&
            fields.length > 0 && {
              label: unfolded ? 'Hide values' : 'Edit values',
              kind: 'text',
              onPress: () => setUnfolded(!unfolded),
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
