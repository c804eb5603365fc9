import { byId } from './collections.js';
import { formatList, formatNumber } from './format.js';

export const productName = (books, productId) => byId(books.products).get(productId).name;

export function customerName(books, customerId) {
  if (!customerId) return undefined;
  return byId(books.customers).get(customerId)?.name ?? 'Deleted customer';
}

// Product id → quantity, with repeated lines summed.
export function quantitiesOf(lines) {
  const quantities = new Map();
  for (const { productId, qty } of lines) {
    quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
  }
  return quantities;
}

export const describeEach = (books, lines) =>
  [...quantitiesOf(lines)].map(([id, qty]) => `${formatNumber(qty)} ${productName(books, id)}`);

// "2 Red, 1 Plum and 3 more"
export const describeLines = (books, lines, most = 3) =>
  formatList(describeEach(books, lines), most);
