import { once } from '../memo.js';
import * as parts from '../schemaParts.js';

export const productSearchText = ({ name, sku = '' }) => `${name} ${sku}`;

export const productType = {
  label: 'Product',
  schema: once(() =>
    parts.record({
      name: parts.requiredText(80, 'Enter a name'),
      sku: parts.optionalText(80),
      retailPrice: parts.amount,
      defaultCost: parts.amount,
      lowStockAt: parts.count,
      archived: parts.flag,
    }),
  ),
  holdsAmounts: (product) => product.retailPrice > 0 || product.defaultCost > 0,
  titleOf: (books, product) => product.name,
  csv: ({ text, amount, yesNo, stockOf }) => ({
    Name: (product) => text(product.name),
    SKU: (product) => text(product.sku),
    'Retail price': (product) => amount(product.retailPrice),
    Cost: (product) => amount(product.defaultCost),
    'On hand': (product) => stockOf(product.id).onHand,
    'On order': (product) => stockOf(product.id).onOrder,
    Lent: (product) => stockOf(product.id).lent,
    Borrowed: (product) => stockOf(product.id).borrowed,
    'Low stock at': (product) => product.lowStockAt,
    Archived: (product) => yesNo(product.archived),
  }),
};
