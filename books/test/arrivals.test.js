import { profitOf } from '../src/money/profit.js';
import { cancelled } from '../src/records/types/order.js';
import { arrivalProblems, receiving } from '../src/stock/arrivals.js';
import { booksWith, commit, refusalOf, save, stockOf, throughFile } from './support/books.js';
import { bought, order, pink, red, stamp } from './support/records.js';

const arrival = { date: '2026-03-05', at: '2026-03-05T10:00:00.000Z' };

const afterDelivery = (record, arrived) =>
  commit(booksWith({ orders: [record] }), receiving(record, { ...arrival, arrived }, stamp));

test('when 10 of 15 arrive, the rest is an order of its own that she may cancel', () => {
  const charges = { shipping: 800, tax: 2100, discount: 500 };
  const whole = order({ reference: 'W1', ...charges, lines: [bought(15, red)] });
  const books = afterDelivery(whole, [10]);
  expect(stockOf(books, red)).toMatchObject({ onHand: 10, onOrder: 5 });
  expect(profitOf(books).totals.costOfGoods).toBe(10300);
  expect(throughFile(books).orders).toMatchObject([
    { id: whole.id, receivedDate: arrival.date, receivedAt: arrival.at, ...charges },
    {
      reference: 'W1',
      orderDate: whole.orderDate,
      status: 'ordered',
      shipping: 0,
      tax: 0,
      discount: 0,
    },
  ]);
  expect(stockOf(save(books, 'orders', cancelled(books.orders[1])), red).onOrder).toBe(0);
});

test('a discount beyond what arrived goes with the rest', () => {
  const whole = order({ discount: 2500, lines: [bought(1, red), bought(4, pink)] });
  expect(afterDelivery(whole, [1, 0]).orders).toMatchObject([
    { discount: 1000, lines: [{ productId: red.id, qty: 1 }] },
    { discount: 1500, lines: [{ productId: pink.id, qty: 4 }] },
  ]);
});

test('a whole delivery leaves no second order', () => {
  expect(afterDelivery(order({ lines: [bought(2, red)] }), [2]).orders).toMatchObject([
    { status: 'received' },
  ]);
});

test('more than was ordered, or nothing at all, cannot arrive', () => {
  const problemsOf = (qty) =>
    Object.values(arrivalProblems(order({ lines: [bought(2, red)] }), [qty])).filter(Boolean);
  expect([3, 0, 2].map(problemsOf)).toEqual([
    [expect.stringMatching(/only 2/)],
    [expect.stringMatching(/Nothing arrived/)],
    [],
  ]);
});

test('a discount may take all of the lines, which leaves the shipping as the cost', () => {
  const free = order({ discount: 2000, shipping: 500, tax: 300, lines: [bought(2, red)] });
  expect(profitOf(afterDelivery(free, [2])).totals.costOfGoods).toBe(500);
});

test.each([
  ['a discount above its lines', { discount: 2001 }, /discount cannot be more/],
  ['a negative discount', { discount: -1 }, /cannot be negative/],
  ['negative tax', { tax: -1 }, /cannot be negative/],
  ['a time of arrival that is no time', { receivedAt: 'noon' }, /needs to be a time/],
])('an order with %s is refused, in a save and in a file', (_, fields, reason) => {
  const record = order({ shipping: 500, lines: [bought(2, red)], ...fields });
  expect(refusalOf(() => save(booksWith(), 'orders', record))).toMatch(reason);
  expect(refusalOf(() => throughFile(booksWith({ orders: [record] })))).toMatch(reason);
});
