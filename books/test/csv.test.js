import Papa from 'papaparse';
import { sumOf } from '../src/collections.js';
import { CSV_LISTS, writeCsv } from '../src/files/csv.js';
import { emptyBooks } from '../src/records/books.js';
import { booksWith, inCurrency } from './support/books.js';
import { fixtureBooks } from './support/fixtures.js';
import * as oracle from './support/oracle.js';
import { always, anyBooks } from './support/plays.js';
import { customer, expense, given, product, red, sale, sold, swap } from './support/records.js';

const LISTS = Object.keys(CSV_LISTS);

function rowsOf(books, list) {
  const { data, errors } = Papa.parse(writeCsv(books, list), {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

// In the column's smallest unit, since every cell of a column has the same decimals.
const total = (books, list, column) =>
  sumOf(rowsOf(books, list), (row) => Number(row[column].replace('.', '')));

test('the amount columns sum to the all-time totals', () => {
  always([anyBooks], (books) => {
    const { income, costOfGoods, expenses, tradeCash } = oracle.profit(books);
    const ofSales = (column) => total(books, 'sales', column);
    expect(ofSales('Sale total') + total(books, 'commissions', 'Amount')).toBe(income);
    expect(ofSales('Line total') - ofSales('Discount') + ofSales('Shipping charged')).toBe(
      ofSales('Sale total'),
    );
    expect(ofSales('Tax collected')).toBe(sumOf(books.sales, (its) => its.taxCollected));
    expect(total(books, 'orders', 'Cost received')).toBe(costOfGoods);
    expect(total(books, 'orders', 'Line total') + total(books, 'orders', 'Shipping')).toBe(
      total(books, 'orders', 'Order total'),
    );
    expect(total(books, 'expenses', 'Amount')).toBe(expenses);
    expect(total(books, 'trades', 'Cash')).toBe(tradeCash);
  });
});

test('the quantity columns sum to the stock, the loans and the miles', () => {
  always([anyBooks], (books) => {
    const stock = (count) => sumOf(Object.values(oracle.stock(books)), (its) => its[count]);
    expect(total(books, 'products', 'On hand')).toBe(stock('onHand'));
    expect(total(books, 'products', 'On order')).toBe(stock('onOrder'));
    expect(total(books, 'movements', 'Change')).toBe(stock('onHand'));
    expect(total(books, 'loans', 'Still owed')).toBe(stock('lent') + stock('borrowed'));
    expect(total(books, 'trips', 'Miles')).toBe(
      sumOf(books.trips, (trip) => trip.miles * (trip.roundTrip ? 2 : 1)),
    );
  });
});

test.each(LISTS)('the %s list has rows with names, and no ids or holes', (list) => {
  const books = fixtureBooks('backup-v1');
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
    const books = booksWith({
      products: [item],
      customers: [buyer],
      sales: [sale({ customerId: buyer.id, lines: [sold(1, item)] })],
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
