import { sumOf } from '../collections.js';
import { formatDay } from '../days.js';
import { once } from '../memo.js';
import { describeLines } from '../names.js';
import * as parts from '../schemaParts.js';

export const ORDER_STATUSES = { ordered: 'Ordered', received: 'Received', cancelled: 'Cancelled' };

export const orderLineTotal = (line) => line.qty * line.unitCost;
export const orderTotal = (order) => sumOf(order.lines, orderLineTotal) + order.shipping;

const isReceived = (order) => order.status === 'received';

export const receivedOn = (order, receivedDate) => ({ ...order, status: 'received', receivedDate });
export const receiptUndone = (order) => ({ ...order, status: 'ordered', receivedDate: undefined });
export const cancelled = (order) => ({ ...order, status: 'cancelled' });

function receivedDateProblem(order) {
  const { orderDate, receivedDate } = order;
  if (!isReceived(order)) return receivedDate && 'Only a received order has a received date';
  if (!receivedDate) return 'Enter the day it arrived';
  return (
    receivedDate < orderDate && `It cannot arrive before its order date, ${formatDay(orderDate)}`
  );
}

export const orderType = {
  label: 'Purchase order',
  schema: once(() =>
    parts.record(
      {
        reference: parts.optionalText(120),
        orderDate: parts.day,
        receivedDate: parts.day.optional(),
        status: parts.choice(ORDER_STATUSES, 'This needs to be ordered, received or cancelled'),
        shipping: parts.amount,
        note: parts.note,
        lines: parts.linesOf({ unitCost: parts.amount }).min(1, parts.NO_LINES),
      },
      (order) => ({
        receivedDate: receivedDateProblem(order),
        lines: parts.totalTooLarge(orderTotal(order)),
      }),
    ),
  ),
  entryProblems: ({ receivedDate }, { saved, today }) => ({
    receivedDate:
      receivedDate > today &&
      receivedDate !== saved?.receivedDate &&
      'That day is still to come. Mark it received once it has arrived',
  }),
  dateOf: (order) => order.receivedDate ?? order.orderDate,
  linesOf: (order) => order.lines,
  stockSign: (order) => (isReceived(order) ? 1 : 0),
  amountOf: orderTotal,
  profit: { figure: 'costOfGoods', counts: isReceived },
  holdsAmounts: () => true,
  canEdit: (order) => order.status !== 'cancelled',
  canDelete: (order) => order.status === 'ordered',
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
  }),
};
