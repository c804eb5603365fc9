import { byId } from '../cache/indexes.js';
import { quantitiesOf } from '../stock/quantities.js';
import { formatList, formatNumber } from '../text/format.js';

export const productName = (books, productId) => byId(books.products).get(productId).name;

export function customerName(books, customerId) {
  if (!customerId) return undefined;
  return byId(books.customers).get(customerId)?.name ?? 'Deleted customer';
}

export const describeEach = (books, lines) =>
  [...quantitiesOf(lines)].map(([id, qty]) => `${formatNumber(qty)} ${productName(books, id)}`);

// "2 Red, 1 Plum and 3 more"
export const describeLines = (books, lines, most = 3) =>
  formatList(describeEach(books, lines), most);
