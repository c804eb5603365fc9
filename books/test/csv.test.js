import { sumOf } from '../src/collections.js';
import { CSV_LISTS, writeCsv } from '../src/files/csv.js';
import { ALL_TIME } from '../src/money/profit.js';
import { emptyBooks } from '../src/records/books.js';
import { booksWith, inCurrency } from './support/books.js';
import { readCsv, sumOfColumn } from './support/csv.js';
import { fixtureBooks } from './support/fixtures.js';
import * as oracle from './support/oracle.js';
import { always, anyBooks } from './support/plays.js';
import * as make from './support/records.js';

const { customer, expense, given, product, red, sale, sold, swap } = make;
const LISTS = Object.keys(CSV_LISTS);

const rowsOf = (books, list) => readCsv(writeCsv(books, list));

const total = (books, list, column) => sumOfColumn(rowsOf(books, list), column);

test('the amount columns sum to the all-time totals', () => {
  always([anyBooks], (books) => {
    const { income, costOfGoods, expenses, tradeCash } = oracle.profit(books);
    const ofSales = (column) => total(books, 'sales', column);
    const [ofOrders, ofReturns] = ['orders', 'returns'].map(
      (list) => (column) => total(books, list, column),
    );
    expect(
      ofSales('Sale total') - ofReturns('Refund') + total(books, 'commissions', 'Amount'),
    ).toBe(income);
    expect(ofSales('Line total') - ofSales('Discount') + ofSales('Shipping charged')).toBe(
      ofSales('Sale total'),
    );
    expect(ofSales('Tax collected')).toBe(sumOf(books.sales, (its) => its.taxCollected));
    expect(ofOrders('Cost received') - ofReturns('Credit')).toBe(costOfGoods);
    expect(ofOrders('Line total') - ofOrders('Discount') + ofOrders('Shipping')).toBe(
      ofOrders('Order total'),
    );
    expect(ofReturns('Tax refunded') + ofReturns('Tax credited')).toBe(
      sumOf(books.returns, (its) => its.tax),
    );
    expect(total(books, 'expenses', 'Amount')).toBe(expenses);
    expect(total(books, 'trades', 'Cash')).toBe(tradeCash);
  });
});

test('the orders’ tax, less the tax that the company gave back, sums to the tax prepaid', () => {
  always([anyBooks], (books) => {
    const credited = sumOf(books.returns, ({ kind, tax }) => (kind === 'company' ? tax : 0));
    expect(total(books, 'orders', 'Tax prepaid') - credited).toBe(
      oracle.statement(books, ALL_TIME).taxPrepaid,
    );
  });
});

test('the quantity columns sum to the stock, the loans and the miles', () => {
  always([anyBooks], (books) => {
    const stock = (count) => sumOf(Object.values(oracle.stock(books)), (its) => its[count]);
    expect(total(books, 'products', 'On hand')).toBe(stock('onHand'));
    expect(total(books, 'products', 'On order')).toBe(stock('onOrder'));
    expect(total(books, 'movements', 'Change')).toBe(stock('onHand'));
    expect(total(books, 'loans', 'Still owed')).toBe(stock('lent') + stock('borrowed'));
    const linesOf = (type) => books[type].flatMap((record) => record.lines);
    expect(total(books, 'counts', 'Counted')).toBe(sumOf(linesOf('counts'), (its) => its.counted));
    expect(total(books, 'returns', 'Quantity')).toBe(sumOf(linesOf('returns'), (its) => its.qty));
    expect(total(books, 'trips', 'Miles')).toBe(
      sumOf(books.trips, (trip) => trip.miles * (trip.roundTrip ? 2 : 1)),
    );
  });
});

test.each(LISTS)('the %s list has rows with names, and no ids or holes', (list) => {
  const books = fixtureBooks('backup-v2');
  expect(rowsOf(books, list).length).toBeGreaterThan(0);
  expect(writeCsv(books, list)).not.toMatch(/[\da-f]{8}-[\da-f]{4}-|undefined|NaN|\[object/);
});

test.each(LISTS)('an empty %s list is a byte-order mark and its headings', (list) => {
  expect(writeCsv(emptyBooks(), list)).toMatch(/^\ufeff[A-Z][^\r\n]+\r\n$/);
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '＝1+1', '007', '1e3', '4006381333931'])(
  'the text %j is marked as text wherever it appears',
  (name) => {
    const [item, buyer] = [product({ name, sku: name }), customer({ name })];
    const bought = sale({ customerId: buyer.id, lines: [sold(1, item)] });
    const books = booksWith({
      products: [item],
      customers: [buyer],
      sales: [bought],
      returns: [make.customerReturn(bought, { note: name, lines: [make.broughtBack(1, item)] })],
      counts: [make.count({ note: name, lines: [make.counted(1, item)] })],
      trades: [swap({ distributor: name, note: name, lines: [given(1, item)] })],
      expenses: [expense({ category: name, payee: name, note: name })],
    });
    const cells = LISTS.flatMap((list) => rowsOf(books, list).flatMap(Object.values));
    expect(cells).not.toContain(name);
    expect(rowsOf(books, 'customers')[0].Name).toBe(`'${name}`);
  },
);

test('a note keeps its accents, comma, semicolon, quote and line break in one cell', () => {
  const note = 'Crème, "brûlée";\r\n=1+1';
  expect(rowsOf(booksWith({ expenses: [expense({ note })] }), 'expenses')).toMatchObject([
    { Note: note },
  ]);
});

test('the counts and returns lists have a row for each line, and one for money alone', () => {
  const year = fixtureBooks('shelf-year');
  const books = { ...year, returns: [...year.returns, make.companyReturn({ amount: 500 })] };
  const linesOf = (list) => writeCsv(books, list).trim().split('\r\n');
  expect(linesOf('counts')).toEqual([
    'Count no.,Date,Product,Counted,Unit cost,Opening,Note',
    '1,2026-01-06,Red,12,10.00,Yes,',
    '1,2026-01-06,Serum,2,25.00,Yes,',
    '2,2026-12-31,Red,12,10.00,No,',
    '2,2026-12-31,Serum,2,25.00,No,',
    '2,2026-12-31,Toner,1,9.00,No,',
  ]);
  expect(linesOf('returns')).toEqual([
    'Return no.,Date,Kind,Sale date,Customer,Product,Quantity,Back on the shelf,Refund,Credit,Tax refunded,Tax credited,Note',
    '1,2026-03-01,Return to company,,,,,,0.00,5.00,0.00,0.00,',
    '2,2026-04-20,Customer return,2026-04-10,,Red,1,Yes,18.00,0.00,1.44,0.00,',
    '3,2026-04-25,Customer return,2026-04-10,,Serum,1,No,45.00,0.00,3.60,0.00,',
    '4,2026-05-01,Return to company,,,Serum,1,,0.00,22.00,0.00,0.00,',
    '5,2027-01-04,Customer return,2026-12-20,,Red,1,Yes,20.00,0.00,1.60,0.00,',
  ]);
});

test('negative numbers stay numbers', () => {
  const trades = [swap({ cash: -1400, lines: [given(12, red)] })];
  const books = booksWith({ products: [red], trades });
  expect(writeCsv(books, 'products')).toContain(',-12,');
  expect(writeCsv(books, 'trades')).toContain(',-14.00,');
});

test('amounts are plain, with the decimals of the currency', () => {
  const books = booksWith({ expenses: [expense({ amount: 500000 })] });
  const amountIn = (currency) => rowsOf(inCurrency(currency, books), 'expenses')[0].Amount;
  expect(['USD', 'KRW', 'KWD'].map(amountIn)).toEqual(['5000.00', '500000', '500.000']);
});
