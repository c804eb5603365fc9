import { referenceIndex } from '../cache/indexes.js';
import { sumOf } from '../collections.js';

export const saleLineTotal = (line) => line.qty * line.unitPrice;

export const saleLineSum = (sale) => sumOf(sale.lines, saleLineTotal);

// Tax is collected for the state, so it is no part of the total or of income.
export const saleTotal = (sale) => saleLineSum(sale) - sale.discount + sale.shippingCharged;

export const saleTotalWithTax = (sale) => saleTotal(sale) + sale.taxCollected;

export const returnsOfSale = referenceIndex('saleId');

export const returnsOf = (books, sale) => returnsOfSale(books.returns, sale.id);

// What the customer still has to pay: with tax, and less what has come back.
export const owedOn = (books, sale) =>
  sale.paid
    ? 0
    : saleTotalWithTax(sale) - sumOf(returnsOf(books, sale), ({ amount, tax }) => amount + tax);

export const unpaidSales = (books) => books.sales.filter((sale) => owedOn(books, sale) > 0);

export const owedOnAll = (books, sales) => sumOf(sales, (sale) => owedOn(books, sale));

export const returnsOfKind = (books, kind) => books.returns.filter((given) => given.kind === kind);
