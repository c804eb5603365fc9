import { booksWith, refusalOf, save, throughFile } from './support/books.js';
import * as make from './support/records.js';

const { bought, expense, given, many, order, red, sale, sold, swap } = make;
const MOST = 99_999_999_999;

const inSave = (type, record) => refusalOf(() => save(booksWith(), type, record));
const inFile = (type, record) => refusalOf(() => throughFile(booksWith({ [type]: [record] })));

describe.each([
  ['an amount', 'expenses', MOST, (amount) => expense({ amount }), /too large/],
  ['cash paid', 'trades', MOST, (n) => swap({ cash: -n, lines: [given(1, red)] }), /too large/],
  ['a quantity', 'sales', 999_999, (qty) => sale({ lines: [sold(qty, red)] }), /999,999/],
  ['a record’s lines', 'sales', 500, (n) => sale({ lines: many(n, () => sold(1, red)) }), /500/],
  ['a note', 'expenses', 2000, (n) => expense({ note: 'x'.repeat(n) }), /2,000/],
  ['a name', 'customers', 80, (n) => make.customer({ name: 'x'.repeat(n) }), /80/],
  ['a purpose', 'trips', 120, (n) => make.trip({ purpose: 'x'.repeat(n) }), /120/],
  [
    'a discount',
    'sales',
    4000,
    (discount) => sale({ discount, shippingCharged: 500, lines: [sold(2, red)] }),
    /discount cannot be more/,
  ],
  [
    'a sale’s total',
    'sales',
    MOST,
    (n) => sale({ shippingCharged: 1, lines: [sold(1, red, n - 1)] }),
    /total is too large/,
  ],
  [
    'an order’s total',
    'orders',
    MOST,
    (n) => order({ shipping: 1, lines: [bought(1, red, n - 1)] }),
    /total is too large/,
  ],
  [
    'a trade’s value',
    'trades',
    MOST,
    (n) => swap({ lines: [given(1, red, n - 1), given(1, red, 1)] }),
    /total is too large/,
  ],
])('the limit on %s', (_, type, most, recordOf, reason) => {
  test('can be reached', () => {
    expect([inSave(type, recordOf(most)), inFile(type, recordOf(most))]).toEqual([null, null]);
  });

  test('cannot be passed, in a save or in a file', () => {
    expect(inSave(type, recordOf(most + 1))).toMatch(reason);
    expect(inFile(type, recordOf(most + 1))).toMatch(reason);
  });
});

test.each([
  ['two negatives that make a positive', 'sales', sale({ lines: [sold(-2, red, -5)] }), /least 1/],
  ['a negative price', 'sales', sale({ lines: [sold(2, red, -5)] }), /negative/],
  ['a quantity of 0', 'sales', sale({ lines: [sold(0, red)] }), /least 1/],
  ['half a unit', 'sales', sale({ lines: [sold(1.5, red)] }), /whole number/],
  ['an amount of 0', 'commissions', make.commission({ amount: 0 }), /above zero/],
  ['part of a cent', 'expenses', expense({ amount: 10.5 }), /whole number/],
  ['an amount as text', 'expenses', expense({ amount: '15' }), /Enter an amount/],
  ['an amount that is not a number', 'expenses', expense({ amount: NaN }), /Enter an amount/],
  ['a day that does not exist', 'expenses', expense({ date: '2026-02-29' }), /real date/],
  ['a time for a day', 'expenses', expense({ date: '2026-02-02T00:00:00Z' }), /real date/],
  ['a blank name', 'customers', make.customer({ name: '  ' }), /Enter a name/],
])('a record with %s is refused', (_, type, record, reason) => {
  expect(inSave(type, record)).toMatch(reason);
  expect(inFile(type, record)).toMatch(reason);
});

// Once saved, such a record would make every later backup impossible to restore.
test('two lines with one id are refused in a save, as they are in a file', () => {
  const line = sold(1, red);
  const record = sale({ lines: [line, line] });
  expect(inFile('sales', record)).toMatch(/used twice/);
  expect(inSave('sales', record)).toEqual(expect.any(String));
});
