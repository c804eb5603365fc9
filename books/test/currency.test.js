import { profitOf } from '../src/money/profit.js';
import { changingSettings } from '../src/records/actions.js';
import { emptyBooks } from '../src/records/books.js';
import { decimalsOf } from '../src/text/currency.js';
import { booksWith, commit, refusalOf } from './support/books.js';
import * as make from './support/records.js';

const switchTo = (currency, books) => commit(books, changingSettings(books, { currency }));
const free = make.product({ retailPrice: 0, defaultCost: 0 });

test('new books are in USD with a low-stock default of 2', () => {
  expect(emptyBooks().settings).toMatchObject({ currency: 'USD', lowStockDefault: 2 });
});

test('currencies take their ISO decimals', () => {
  expect(['USD', 'HUF', 'JPY', 'KRW', 'KWD'].map(decimalsOf)).toEqual([2, 2, 0, 0, 3]);
});

test('changing currency relabels and never converts', () => {
  const books = switchTo('EUR', booksWith({ expenses: [make.expense({ amount: 1500 })] }));
  expect(books.settings.currency).toBe('EUR');
  expect(profitOf(books).totals.expenses).toBe(1500);
});

test('books without amounts can take a currency with other decimals', () => {
  const books = booksWith({ products: [free], trips: [make.trip()], customers: [make.customer()] });
  expect(switchTo('JPY', books).settings.currency).toBe('JPY');
});

test.each([
  ['products', make.red],
  ['orders', make.order({ lines: [make.bought(1, free, 100)] })],
  ['trades', make.swap({ lines: [make.got(1, free, 100)] })],
  ['sales', make.sale({ lines: [make.sold(1, free, 100)] })],
  ['commissions', make.commission()],
  ['expenses', make.expense()],
])('an amount in %s rules out a currency with other decimals', (type, record) => {
  const books = booksWith({ products: [free], [type]: [record] });
  expect(refusalOf(() => switchTo('JPY', books))).toMatch(/JPY has 0 decimals and USD has 2/);
});

test.each(['usd', 'ABC', 'XXX', 'XAU', ''])('%j is not a currency', (code) => {
  expect(refusalOf(() => switchTo(code, emptyBooks()))).toMatch(/not an ISO currency/);
});
