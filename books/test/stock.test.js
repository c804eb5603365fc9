import { profitOf } from '../src/money/profit.js';
import { deleting, saving } from '../src/records/actions.js';
import { arrivalUndone } from '../src/records/types/order.js';
import { isLowStock } from '../src/stock/onHand.js';
import { historyOf } from '../src/stock/timeline.js';
import {
  booksWith,
  commit,
  refusalOf,
  remove,
  save,
  stockOf,
  warningsOf,
} from './support/books.js';
import * as make from './support/records.js';

const { bought, given, got, pink, received, red, sale, sold, swap } = make;

const stocked = (qty, parts) =>
  booksWith({ orders: [received('2026-01-01', [bought(qty, red)])], ...parts });

const outcome = (books, change) => ({
  warnings: warningsOf(books, change).map(({ date, balance }) => [date, balance]),
  onHand: stockOf(commit(books, change), red).onHand,
});

describe('the negative-stock warning', () => {
  test('sees a backdated move that starves a later sale', () => {
    const books = stocked(10, { sales: [sale({ date: '2026-01-10', lines: [sold(8, red)] })] });
    const change = saving('trades', swap({ date: '2026-01-05', lines: [given(3, red)] }));
    expect(outcome(books, change)).toEqual({ warnings: [['2026-01-10', -1]], onHand: -1 });
  });

  test('sums repeated lines of one product', () => {
    const change = saving('sales', sale({ lines: [sold(3, red), sold(3, red)] }));
    expect(outcome(stocked(5), change)).toEqual({ warnings: [['2026-03-01', -1]], onHand: -1 });
  });

  test('ignores the old version of an edited record', () => {
    const saved = sale({ lines: [sold(6, red)] });
    const change = saving('sales', { ...saved, lines: [sold(7, red)] });
    expect(outcome(stocked(10, { sales: [saved] }), change)).toEqual({ warnings: [], onHand: 3 });
  });

  test('covers undoing a receipt after selling', () => {
    const books = stocked(5, { sales: [sale({ lines: [sold(4, red)] })] });
    const change = saving('orders', arrivalUndone(books.orders[0]));
    expect(outcome(books, change)).toEqual({ warnings: [['2026-03-01', -4]], onHand: -4 });
    expect(stockOf(commit(books, change), red).onOrder).toBe(5);
  });

  test('covers deleting the record that brought the stock in', () => {
    const trade = swap({ date: '2026-02-01', lines: [got(2, red)] });
    const books = booksWith({ trades: [trade], sales: [sale({ lines: [sold(1, red)] })] });
    expect(outcome(books, deleting('trades', trade.id)).warnings).toEqual([['2026-03-01', -1]]);
  });

  test('stays quiet when stock comes back but is still negative', () => {
    const books = booksWith({ sales: [sale({ lines: [sold(5, red)] })] });
    const change = saving('trades', swap({ date: '2026-03-02', lines: [got(2, red)] }));
    expect(outcome(books, change)).toEqual({ warnings: [], onHand: -3 });
  });

  test('looks only at the end of a day, whatever was entered first', () => {
    const books = booksWith({ orders: [received('2026-03-01', [bought(3, red)])] });
    const early = sale({ createdAt: '2020-01-01T00:00:00.000Z', lines: [sold(3, red)] });
    expect(outcome(books, saving('sales', early))).toEqual({ warnings: [], onHand: 0 });
  });

  test('names each product that falls short', () => {
    const change = saving('sales', sale({ lines: [sold(20, red), sold(1, pink)] }));
    expect(warningsOf(stocked(8), change)).toEqual([
      { productId: red.id, date: '2026-03-01', balance: -12 },
      { productId: pink.id, date: '2026-03-01', balance: -1 },
    ]);
  });
});

test('deleting a sale gives its stock back', () => {
  const saved = sale({ lines: [sold(3, red)] });
  const books = save(stocked(10), 'sales', saved);
  expect(stockOf(books, red).onHand).toBe(7);
  expect(stockOf(remove(books, 'sales', saved), red).onHand).toBe(10);
});

test('undoing one of two identical receipts leaves its twin alone', () => {
  const orders = make.many(2, () => received('2026-01-01', [bought(1, red)]));
  const books = save(booksWith({ orders }), 'orders', arrivalUndone(orders[1]));
  expect(stockOf(books, red)).toMatchObject({ onHand: 1, onOrder: 1 });
  expect(profitOf(books).totals.costOfGoods).toBe(1000);
});

test('saving the same record twice keeps one', () => {
  const saved = sale({ lines: [sold(3, red)] });
  expect(save(save(stocked(10), 'sales', saved), 'sales', saved).sales).toEqual([saved]);
});

test('history runs by date, then by time of entry, with the balance after each movement', () => {
  const first = make.adjustment({ productId: red.id, date: '2026-02-01' });
  const second = swap({ date: '2026-02-01', lines: [given(2, red), got(1, pink)] });
  const books = stocked(12, {
    adjustments: [first],
    trades: [second],
    sales: [sale({ date: '2026-01-15', lines: [sold(3, red)] })],
  });
  expect(historyOf(books, red.id).map(({ type, qty, balance }) => [type, qty, balance])).toEqual([
    ['orders', 12, 12],
    ['sales', -3, 9],
    ['adjustments', 1, 10],
    ['trades', -2, 8],
  ]);
});

test('stock is low at its threshold and below', () => {
  expect([3, 2, -1].map((onHand) => isLowStock(red, onHand))).toEqual([false, true, true]);
});

describe('deleting a product', () => {
  test.each([
    ['orders', make.order({ status: 'cancelled', lines: [bought(1, red)] })],
    ['sales', sale({ lines: [sold(1, red)] })],
    ['trades', swap({ lines: [given(1, red), got(1, red)] })],
    ['adjustments', make.adjustment({ productId: red.id })],
  ])('is refused while it is used in %s', (type, record) => {
    const books = booksWith({ [type]: [record] });
    expect(refusalOf(() => remove(books, 'products', red))).toMatch(/Red .* cannot be deleted/);
  });

  test('works once its last use is gone, and then it cannot be sold', () => {
    const saved = sale({ lines: [sold(1, red)] });
    const unused = remove(save(booksWith(), 'sales', saved), 'sales', saved);
    const books = remove(unused, 'products', red);
    expect(books.products).not.toContainEqual(red);
    expect(refusalOf(() => save(books, 'sales', saved))).toMatch(/not in the books/);
  });

  test('can give way to archiving, which keeps its stock and cost', () => {
    const books = save(stocked(4), 'products', { ...red, archived: true });
    expect(stockOf(books, red).onHand).toBe(4);
    expect(profitOf(books).totals.costOfGoods).toBe(4000);
  });
});
