import { sumOf } from './collections.js';
import { recordIndex } from './indexes.js';
import { memoize } from './memo.js';
import { saleTotal } from './types/sale.js';

const salesByCustomer = recordIndex((sale) => (sale.customerId ? [sale.customerId] : []));

const NO_SALES = [];

// A save replaces only its own customer's group, so the others keep their sums.
const summaryOf = memoize((sales) => ({
  sales,
  total: sumOf(sales, saleTotal),
  lastDate: sales.reduce((last, { date }) => (last > date ? last : date), undefined),
}));

export const purchasesOf = (books, customerId) =>
  summaryOf(salesByCustomer(books.sales).get(customerId) ?? NO_SALES);
