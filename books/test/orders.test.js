import { profitOf } from '../src/money/profit.js';
import { arrivalUndone, cancelled, receivedOn } from '../src/records/types/order.js';
import { booksWith, refusalOf, remove, save, stockOf, throughFile } from './support/books.js';
import { bought, order, red } from './support/records.js';

const ordered = order({ orderDate: '2026-02-20', shipping: 500, lines: [bought(12, red, 300)] });
const arrived = receivedOn(ordered, '2026-03-02');
const holding = (record) => save(booksWith(), 'orders', record);

function figures(books, period) {
  const { onHand, onOrder } = stockOf(books, red);
  return { onHand, onOrder, cost: profitOf(books, period).totals.costOfGoods };
}

test('an open order is on order and costs nothing yet', () => {
  expect(figures(holding(ordered))).toEqual({ onHand: 0, onOrder: 12, cost: 0 });
});

test('receiving moves the stock, and the cost falls on the received date', () => {
  const books = save(holding(ordered), 'orders', arrived);
  expect(figures(books)).toEqual({ onHand: 12, onOrder: 0, cost: 4100 });
  expect(figures(books, { from: '2026-02-01', to: '2026-03-01' }).cost).toBe(0);
  expect(figures(books, { from: '2026-03-02', to: '2026-03-02' }).cost).toBe(4100);
});

test('undoing a receipt reverses it and clears the received date', () => {
  const books = save(holding(arrived), 'orders', arrivalUndone(arrived));
  expect(figures(books)).toEqual({ onHand: 0, onOrder: 12, cost: 0 });
  expect(books.orders[0].receivedDate).toBeUndefined();
});

test('a received order can be edited', () => {
  const books = save(holding(arrived), 'orders', { ...arrived, lines: [bought(10, red, 300)] });
  expect(figures(books)).toEqual({ onHand: 10, onOrder: 0, cost: 3500 });
});

test('cancelling or deleting an open order takes it off order', () => {
  const none = { onHand: 0, onOrder: 0, cost: 0 };
  expect(figures(save(holding(ordered), 'orders', cancelled(ordered)))).toEqual(none);
  expect(figures(remove(holding(ordered), 'orders', ordered))).toEqual(none);
});

test.each([
  ['reopened', (books) => save(books, 'orders', ordered)],
  ['received', (books) => save(books, 'orders', arrived)],
  ['edited', (books) => save(books, 'orders', { ...cancelled(ordered), shipping: 0 })],
  ['deleted', (books) => remove(books, 'orders', ordered)],
])('a cancelled order cannot be %s', (_, attempt) => {
  expect(refusalOf(() => attempt(holding(cancelled(ordered))))).toMatch(/cancelled order cannot/);
});

test.each([
  ['cancelled', (books) => save(books, 'orders', cancelled(ordered))],
  ['deleted', (books) => remove(books, 'orders', arrived)],
])('a received order cannot be %s', (_, attempt) => {
  expect(refusalOf(() => attempt(holding(arrived)))).toMatch(/Undo its receipt first/);
});

test.each([
  ['arrives before it was ordered', receivedOn(ordered, '2026-02-19'), /before its order date/],
  ['is received on no day', { ...ordered, status: 'received' }, /day it arrived/],
  ['is open but has a received date', { ...arrived, status: 'ordered' }, /Only a received/],
  ['has no lines', { ...ordered, lines: [] }, /at least one product/],
])('an order that %s is refused, in a save and in a file', (_, record, reason) => {
  expect(refusalOf(() => holding(record))).toMatch(reason);
  expect(refusalOf(() => throughFile(booksWith({ orders: [record] })))).toMatch(reason);
});
