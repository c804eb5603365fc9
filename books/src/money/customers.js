import { cached } from '../cache/cached.js';
import { referenceIndex } from '../cache/indexes.js';
import { sumOf } from '../collections.js';
import { saleTotal } from '../records/types/sale.js';

const salesTo = referenceIndex('customerId');

// A save replaces only its own customer's group, so the others keep their sums.
const summaryOf = cached((sales) => ({
  sales,
  total: sumOf(sales, saleTotal),
  lastDate: sales.reduce((last, { date }) => (last > date ? last : date), undefined),
}));

export const purchasesOf = (books, customerId) => summaryOf(salesTo(books.sales, customerId));
