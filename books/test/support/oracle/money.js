import { sum, within, withStatus } from './sums.js';

export const saleTotal = (sale) =>
  sum(sale.lines, (line) => line.qty * line.unitPrice) - sale.discount + sale.shippingCharged;

export const orderLineSum = (order) => sum(order.lines, (line) => line.qty * line.unitCost);

export const orderCost = (order) => orderLineSum(order) - order.discount + order.shipping;

export const returnsOf = (books, sale) => books.returns.filter(({ saleId }) => saleId === sale.id);

export const stillToPay = (books, sale) =>
  sale.paid
    ? 0
    : saleTotal(sale) +
      sale.taxCollected -
      sum(returnsOf(books, sale), (its) => its.amount + its.tax);

export const netOf = (records) =>
  sum(records, ({ amount, reversed }) => (reversed ? -amount : amount));

/** The records that count toward a period's money. */
export const recordsIn = (books, period) => ({
  sales: within(books.sales, period),
  commissions: within(books.commissions, period),
  expenses: within(books.expenses, period),
  trades: within(books.trades, period),
  received: within(withStatus(books, 'received'), period, 'receivedDate'),
  fromCustomers: within(books.returns, period).filter(({ kind }) => kind === 'customer'),
  toCompany: within(books.returns, period).filter(({ kind }) => kind === 'company'),
});

export function profit(books, period) {
  const its = recordsIn(books, period);
  const income = sum(its.sales, saleTotal) - netOf(its.fromCustomers) + netOf(its.commissions);
  const costOfGoods = sum(its.received, orderCost) - netOf(its.toCompany);
  const expenses = netOf(its.expenses);
  const tradeCash = sum(its.trades, (trade) => trade.cash);
  const net = income - costOfGoods - expenses + tradeCash;
  return { income, costOfGoods, expenses, tradeCash, net };
}
