import { cached } from '../cache/cached.js';
import { referenceIndex } from '../cache/indexes.js';
import { sumOf } from '../collections.js';
import { owedOnAll, returnsOf, saleTotal } from './sales.js';

const salesTo = referenceIndex('customerId');

// A save replaces only its own customer's group, so the others keep their date.
const lastDateOf = cached((sales) =>
  sales.reduce((last, { date }) => (last > date ? last : date), undefined),
);

export const lastPurchaseOf = (books, customerId) => lastDateOf(salesTo(books.sales, customerId));

// What a customer has spent is net of returns, and without tax. What she owes is with it.
export function purchasesOf(books, customerId) {
  const sales = salesTo(books.sales, customerId);
  const returns = sales.flatMap((sale) => returnsOf(books, sale));
  return {
    sales,
    returns,
    total: sumOf(sales, saleTotal) - sumOf(returns, (given) => given.amount),
    owed: owedOnAll(books, sales),
    lastDate: lastDateOf(sales),
  };
}
