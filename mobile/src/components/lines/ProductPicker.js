import { productSearchFields } from '@mlm/books/records/types/product';
import { stockLookup } from '@mlm/books/stock/onHand';
import { formatNumber, joinParts } from '@mlm/books/text/format';
import { sortedByName } from '@mlm/books/text/search';
import { useState } from 'react';
import { useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';
import RecordPicker from '../form/RecordPicker';
import IconAction from '../IconAction';
import ProductFields, { PRODUCT_FORM } from './ProductFields';

const KIND = {
  type: 'products',
  noun: 'product',
  searchLabel: 'Search name or SKU',
  fieldsOf: productSearchFields,
  form: PRODUCT_FORM,
  Fields: ProductFields,
};

const ARCHIVED = { label: 'Archived', tone: 'neutral' };

const restorePrompt = ({ name }) => ({
  title: `Restore ${name}?`,
  message: 'It is archived. Restoring it brings it back to your lists, with its stock and history.',
  confirmLabel: 'Restore it',
});

// With `onAddOne`, each row has a plus that adds one and keeps the picker open, for long records.
export default function ProductPicker({ onAddOne, ...picker }) {
  const books = useBooks();
  const stockOf = stockLookup(books);
  const { setArchived } = useRecordActions();
  const [added, setAdded] = useState({});

  function addOne(product) {
    if (onAddOne(product))
      setAdded((counts) => ({ ...counts, [product.id]: (counts[product.id] ?? 0) + 1 }));
  }

  return (
    <RecordPicker
      kind={KIND}
      records={sortedByName(books.products)}
      restore={(product) => setArchived(product, false, restorePrompt(product))}
      rowOf={({ id, sku, archived }) => ({
        subtitle: joinParts(sku, `${formatNumber(stockOf(id).onHand)} on hand`),
        badge: archived ? ARCHIVED : added[id] && { label: `${added[id]} added`, tone: 'good' },
      })}
      besideRow={
        onAddOne &&
        ((product) => (
          <IconAction
            repeats
            icon="plus-circle-outline"
            label={`Add one ${product.name} and keep choosing`}
            onPress={() => addOne(product)}
          />
        ))
      }
      doneLabel={Object.keys(added).length > 0 && 'Done'}
      {...picker}
    />
  );
}
