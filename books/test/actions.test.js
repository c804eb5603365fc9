import { deleting, saving } from '../src/records/actions.js';
import { stockEffects } from '../src/stock/effects.js';
import { booksWith, commit, refusalOf, stockOf, warningsOf } from './support/books.js';
import * as make from './support/records.js';

const { given, lend, red, sold } = make;

test('a record may name a product that comes later in the same action', () => {
  const product = make.product({ name: 'Coral' });
  const action = [
    saving('sales', make.sale({ lines: [sold(2, product)] })),
    saving('products', product),
  ];
  expect(stockEffects(booksWith(), action).get(product.id)).toMatchObject({ before: 0, after: -2 });
  expect(stockOf(commit(booksWith(), action), product).onHand).toBe(-2);
});

test('a loan and its product can go in one action with all that rests on them, and not without', () => {
  const loan = lend({ lines: [given(2, red)] });
  const back = make.settlement(loan, { clears: [make.cleared(1, red, 'returned')] });
  const books = booksWith({ trades: [loan, back] });
  const action = [
    deleting('products', red.id),
    deleting('trades', loan.id),
    deleting('trades', back.id),
  ];
  expect(commit(books, action).trades).toEqual([]);
  expect(refusalOf(() => commit(books, action.slice(0, 2)))).toMatch(/part of your records/);
});

test('changes that are each allowed are refused if together they break a rule', () => {
  const loan = lend({ lines: [given(1, red)] });
  const settle = () => saving('trades', make.settlement(loan, { clears: [make.cleared(1, red)] }));
  expect(refusalOf(() => commit(booksWith({ trades: [loan] }), [settle(), settle()]))).toMatch(
    /still owed/,
  );
  const customers = make.many(24, () => make.customer());
  const two = make.many(2, () => saving('customers', make.customer()));
  expect(refusalOf(() => commit(booksWith({ customers }), two))).toMatch(/free plan/);
});

test('the warning is about the whole action', () => {
  const sale = saving('sales', make.sale({ lines: [sold(2, red)] }));
  const found = saving('adjustments', make.adjustment(make.units(2, red)));
  expect(warningsOf(booksWith(), [sale, found])).toEqual([]);
  expect(warningsOf(booksWith(), [sale])).toHaveLength(1);
});
