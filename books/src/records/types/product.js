import { cached, once } from '../../cache/cached.js';
import { nameKey } from '../../text/characters.js';
import * as parts from '../schemaParts.js';

export const productSearchFields = ({ name, sku }) => [name, sku];

const identityOf = cached(({ name, sku }) => ({ name: nameKey(name), sku: sku && nameKey(sku) }));

// Another product with the name or the SKU that this one is being given, as { field, twin }.
// Products that were twins already stay as they are, and can be edited.
export function findTwin(products, product, saved) {
  for (const field of ['name', 'sku']) {
    const key = identityOf(product)[field];
    if (!key || key === (saved && identityOf(saved)[field])) continue;
    const twins = products.filter(
      (other) => identityOf(other)[field] === key && other.id !== product.id,
    );
    if (twins.length > 0)
      return { field, twin: twins.find((other) => !other.archived) ?? twins[0] };
  }
  return undefined;
}

export function describeTwin({ field, twin }) {
  const product = twin.archived ? `${twin.name}, which is archived` : twin.name;
  return field === 'name' ? `You already have ${product}` : `This SKU belongs to ${product}`;
}

function entryProblems(product, { outlook, saved }) {
  const found = findTwin(outlook.all('products'), product, saved);
  return found ? { [found.field]: describeTwin(found) } : {};
}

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
  entryProblems,
  deleteProblem: ({ name }, { firstUse }) =>
    firstUse && `${name} is part of your records, so it cannot be deleted`,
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
