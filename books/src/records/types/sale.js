import { once } from '../../cache/cached.js';
import { saleDeleteProblem, saleEditProblems } from '../../money/returnRules.js';
import { saleLineSum, saleLineTotal, saleTotal } from '../../money/sales.js';
import { customerName, describeLines } from '../names.js';
import * as parts from '../schemaParts.js';

export const PAYMENT_METHODS = { cash: 'Cash', card: 'Card', transfer: 'Transfer', other: 'Other' };

export const saleType = {
  label: 'Sale',
  schema: once(() =>
    parts.record(
      {
        customerId: parts.id().optional(),
        date: parts.day,
        discount: parts.amount,
        taxCollected: parts.amount,
        shippingCharged: parts.amount,
        paymentMethod: parts.choice(PAYMENT_METHODS, 'Choose cash, card, transfer or other'),
        paid: parts.flag,
        lines: parts.lineList({ unitPrice: parts.amount }).min(1, parts.NO_LINES),
      },
      (sale) => ({
        discount: sale.discount > saleLineSum(sale) && parts.DISCOUNT_TOO_LARGE,
        lines: parts.totalTooLarge(saleLineSum(sale), saleTotal(sale)),
      }),
    ),
  ),
  entryProblems: saleEditProblems,
  deleteProblem: saleDeleteProblem,
  dateOf: (sale) => sale.date,
  productLinesOf: (sale) => sale.lines,
  stockChange: (sale, line) => 0 - line.qty,
  amountOf: saleTotal,
  otherAmountsOf: (sale) => sale.taxCollected,
  figureOf: () => 'income',
  holdsAmounts: () => true,
  titleOf: (books, sale) =>
    sale.customerId ? `Sale to ${customerName(books, sale.customerId)}` : 'Sale',
  detailOf: (books, sale) => describeLines(books, sale.lines),
  csv: ({ text, amount, yesNo, product, firstLine, books }) => ({
    'Sale no.': (sale, line, { number }) => number,
    Date: (sale) => sale.date,
    Customer: (sale) => text(customerName(books, sale.customerId)),
    Product: (sale, line) => product(line.productId),
    Quantity: (sale, line) => line.qty,
    'Unit price': (sale, line) => amount(line.unitPrice),
    'Line total': (sale, line) => amount(saleLineTotal(line)),
    Discount: firstLine((sale) => amount(sale.discount)),
    'Shipping charged': firstLine((sale) => amount(sale.shippingCharged)),
    'Sale total': firstLine((sale) => amount(saleTotal(sale))),
    'Tax collected': firstLine((sale) => amount(sale.taxCollected)),
    'Payment method': (sale) => PAYMENT_METHODS[sale.paymentMethod],
    Paid: (sale) => yesNo(sale.paid),
  }),
};
