import { once } from '../../cache/cached.js';
import { sumOf } from '../../collections.js';
import { formatDay } from '../../text/days.js';
import { describeLines } from '../names.js';
import * as parts from '../schemaParts.js';

export const ORDER_STATUSES = { ordered: 'Ordered', received: 'Received', cancelled: 'Cancelled' };

export const orderLineTotal = (line) => line.qty * line.unitCost;
export const orderLineSum = (order) => sumOf(order.lines, orderLineTotal);

// Tax is prepaid for her customers, who pay it back, so it is no part of the total or of cost.
export const orderTotal = (order) => orderLineSum(order) - order.discount + order.shipping;

export const orderTotalWithTax = (order) => orderTotal(order) + order.tax;

const isReceived = (order) => order.status === 'received';

export const receivedOn = (order, receivedDate, receivedAt) => ({
  ...order,
  status: 'received',
  receivedDate,
  receivedAt,
});
export const arrivalUndone = (order) => ({
  ...order,
  status: 'ordered',
  receivedDate: undefined,
  receivedAt: undefined,
});
export const cancelled = (order) => ({ ...order, status: 'cancelled' });

function receivedDateProblem(order) {
  const { orderDate, receivedDate } = order;
  if (!isReceived(order)) return receivedDate && 'Only a received order has a received date';
  if (!receivedDate) return 'Enter the day it arrived';
  return (
    receivedDate < orderDate && `It cannot arrive before its order date, ${formatDay(orderDate)}`
  );
}

const CANCELLED = 'A cancelled order cannot be changed or reopened';
const receivedBars = (what) => `A received order cannot be ${what}. Undo its receipt first`;

export const orderType = {
  label: 'Purchase order',
  schema: once(() =>
    parts.record(
      {
        reference: parts.optionalText(120),
        orderDate: parts.day,
        receivedDate: parts.day.optional(),
        receivedAt: parts.time.optional(),
        status: parts.choice(ORDER_STATUSES, 'This needs to be ordered, received or cancelled'),
        shipping: parts.amount,
        discount: parts.amount,
        tax: parts.amount,
        note: parts.note,
        lines: parts.lineList({ unitCost: parts.amount }).min(1, parts.NO_LINES),
      },
      (order) => ({
        receivedDate: receivedDateProblem(order),
        discount: order.discount > orderLineSum(order) && parts.DISCOUNT_TOO_LARGE,
        lines: parts.totalTooLarge(orderLineSum(order), orderTotal(order)),
      }),
    ),
  ),
  editBar: (order) => order.status === 'cancelled' && CANCELLED,
  deleteBar: ({ status }) => ({ cancelled: CANCELLED, received: receivedBars('deleted') })[status],
  entryProblems: ({ status, receivedDate }, { saved, today }) => ({
    status: status === 'cancelled' && saved?.status === 'received' && receivedBars('cancelled'),
    receivedDate:
      receivedDate > today &&
      receivedDate !== saved?.receivedDate &&
      'That day is still to come. Mark it received once it has arrived',
  }),
  dateOf: (order) => order.receivedDate ?? order.orderDate,
  timeOf: (order) => order.receivedAt,
  productLinesOf: (order) => order.lines,
  stockChange: (order, line) => (isReceived(order) ? line.qty : 0),
  amountOf: orderTotal,
  otherAmountsOf: (order) => order.tax,
  figureOf: (order) => isReceived(order) && 'costOfGoods',
  holdsAmounts: () => true,

  titleOf: (books, order) => (order.reference ? `Order ${order.reference}` : 'Purchase order'),
  movementTitleOf: (books, order) =>
    order.reference ? `Order ${order.reference} received` : 'Order received',
  detailOf: (books, order) => describeLines(books, order.lines),
  csv: ({ text, amount, product, firstLine }) => ({
    'Order no.': (order, line, { number }) => number,
    'Order date': (order) => order.orderDate,
    'Received date': (order) => order.receivedDate,
    Reference: (order) => text(order.reference),
    Status: (order) => ORDER_STATUSES[order.status],
    Product: (order, line) => product(line.productId),
    Quantity: (order, line) => line.qty,
    'Unit cost': (order, line) => amount(line.unitCost),
    'Line total': (order, line) => amount(orderLineTotal(line)),
    Shipping: firstLine((order) => amount(order.shipping)),
    'Order total': firstLine((order) => amount(orderTotal(order))),
    'Cost received': firstLine((order) => amount(isReceived(order) ? orderTotal(order) : 0)),
    Note: firstLine((order) => text(order.note)),
    Discount: firstLine((order) => amount(order.discount)),
    'Tax prepaid': firstLine((order) => amount(isReceived(order) ? order.tax : 0)),
  }),
};
