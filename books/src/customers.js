import { sumOf } from './collections.js';
import { recordIndex } from './indexes.js';
import { saleTotal } from './types/sale.js';

const salesByCustomer = recordIndex((sale) => (sale.customerId ? [sale.customerId] : []));

export function purchasesOf(books, customerId) {
  const sales = salesByCustomer(books.sales).get(customerId) ?? [];
  return {
    sales,
    total: sumOf(sales, saleTotal),
    lastDate: sales.reduce((last, { date }) => (last > date ? last : date), undefined),
  };
}
