import { formatNumber, joinParts } from '@mlm/books/format';
import { productSearchText } from '@mlm/books/types/product';
import { sortedByName } from '@mlm/books/search';
import { stockLookup } from '@mlm/books/stock';
import { useMemo, useState } from 'react';
import { useBooks } from '../../hooks/useBooks';
import RecordPicker from '../form/RecordPicker';
import IconAction from '../IconAction';
import ProductFields, { PRODUCT_FORM } from './ProductFields';

const KIND = {
  type: 'products',
  noun: 'product',
  searchLabel: 'Search name or SKU',
  textOf: productSearchText,
  form: PRODUCT_FORM,
  Fields: ProductFields,
};

// With `onAddOne`, each row has a plus that adds one and keeps the picker open, for long records.
export default function ProductPicker({ onAddOne, ...picker }) {
  const books = useBooks();
  const stockOf = stockLookup(books);
  const products = useMemo(
    () => sortedByName(books.products).filter((product) => !product.archived),
    [books.products],
  );
  const [added, setAdded] = useState({});

  function addOne(product) {
    if (onAddOne(product))
      setAdded((counts) => ({ ...counts, [product.id]: (counts[product.id] ?? 0) + 1 }));
  }

  return (
    <RecordPicker
      kind={KIND}
      records={products}
      rowOf={({ id, sku }) => ({
        subtitle: joinParts(sku, `${formatNumber(stockOf(id).onHand)} on hand`),
        badge: added[id] && { label: `${added[id]} added`, tone: 'good' },
      })}
      besideRow={
        onAddOne &&
        ((product) => (
          <IconAction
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
