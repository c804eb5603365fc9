import { netOf, profit, recordsIn, saleTotal } from './money.js';
import { sum, within } from './sums.js';
import { broughtIn, personalUses, valueAt, valueBefore } from './value.js';

const taxOf = (records) => sum(records, (record) => record.tax);

/** The figures that `tools/report.js --statement` prints. */
export function statement(books, period) {
  const its = recordsIn(books, period);
  const { income, costOfGoods, expenses, tradeCash } = profit(books, period);
  const overProducts = (valueOf) => sum(books.products, ({ id }) => valueOf(id));
  const openingStock = overProducts((id) => valueBefore(books, id, period.from));
  const stockBroughtIn = overProducts((id) => netOf(within(broughtIn(books, id), period)));
  const personalUse = overProducts((id) => netOf(within(personalUses(books, id), period)));
  const closingStock = overProducts((id) => valueAt(books, id, period.to));
  const costOfGoodsSold = openingStock + stockBroughtIn + costOfGoods - personalUse - closingStock;
  return {
    sales: sum(its.sales, saleTotal),
    refunds: netOf(its.fromCustomers),
    commissions: netOf(its.commissions),
    expensesByCategory: Object.fromEntries(
      its.expenses.map(({ category }) => [
        category,
        netOf(its.expenses.filter((expense) => expense.category === category)),
      ]),
    ),
    tradeCashReceived: sum(its.trades, ({ cash }) => Math.max(cash, 0)),
    tradeCashPaid: sum(its.trades, ({ cash }) => Math.max(-cash, 0)),
    taxCollected: sum(its.sales, (sale) => sale.taxCollected) - taxOf(its.fromCustomers),
    taxPrepaid: taxOf(its.received) - taxOf(its.toCompany),
    openingStock,
    stockBroughtIn,
    personalUse,
    closingStock,
    costOfGoodsSold,
    profitAfterStock: income - costOfGoodsSold - expenses + tradeCash,
  };
}
