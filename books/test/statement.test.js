import { writeStatementCsv, writeStockCsv } from '../src/files/csv.js';
import { wholeYear } from '../src/money/periods.js';
import { ALL_TIME, profitOf } from '../src/money/profit.js';
import { itemsInOrder, statementFigures, statementOf } from '../src/money/statement.js';
import { COSTING, explainProfit, statementText } from '../src/money/statementWording.js';
import { booksWith, save, stockOf } from './support/books.js';
import { readCsv, sumOfColumn } from './support/csv.js';
import { fixtureBooks } from './support/fixtures.js';
import { always, anyBooks, anyPeriod } from './support/plays.js';
import * as make from './support/records.js';

const { adjustment, bought, pink, plum, received, red, sale, sold, units } = make;

const YEAR = wholeYear(2026);
const shelfYear = fixtureBooks('shelf-year');

const figuresOf = (books, period = YEAR) => statementFigures(statementOf(books, period));
const closingOf = (books, period = YEAR) => statementOf(books, period).rowOf('closingStock');
const statementRows = (books, period = YEAR) =>
  readCsv(writeStatementCsv(books, statementOf(books, period)));
const stockRows = (books, period = YEAR) =>
  readCsv(writeStockCsv(books, period.to, closingOf(books, period).items));

test('the example of IRS Publication 334 gives the publication’s figures', () => {
  const books = fixtureBooks('pub-334');
  expect(figuresOf(books)).toMatchObject({
    openingStock: 3784500,
    stockBroughtIn: 0,
    personalUse: 265000,
    closingStock: 3295500,
    costOfGoodsSold: 28814000,
    profitAfterStock: 9692000,
  });
  expect(stockOf(books, books.products[0]).onHand).toBe(32955);
  expect(profitOf(books, YEAR).totals.net).toBe(9916000);
});

describe('stock at cost', () => {
  test('includes what arrived on the period’s last day', () => {
    const books = booksWith({ orders: [received('2026-09-30', [bought(5, red)])] });
    const itemsAt = (to) => closingOf(books, { from: '2026-09-01', to }).items;
    expect(itemsAt('2026-09-30')).toEqual([{ productId: red.id, owned: 5, amount: 5000 }]);
    expect(itemsAt('2026-09-29')).toEqual([]);
  });

  test('is rounded once for a product, not for each unit', () => {
    const orders = [received('2026-03-01', [bought(3, red)], { shipping: 100 })];
    const books = booksWith({ orders, sales: [sale({ lines: [sold(1, red)] })] });
    expect(closingOf(books).total).toBe(2067);
  });

  test('shares the shipping of free goods by the unit', () => {
    const lines = [bought(1, pink, 0), bought(3, red, 0)];
    const books = booksWith({ orders: [received('2026-03-01', lines, { shipping: 800 })] });
    expect(closingOf(books).items.map(({ amount }) => amount)).toEqual([200, 600]);
  });

  test('stays as it was when a product’s prices change', () => {
    const repriced = shelfYear.products.reduce(
      (books, item) => save(books, 'products', { ...item, defaultCost: 1, retailPrice: 2 }),
      shelfYear,
    );
    expect(figuresOf(repriced)).toEqual(figuresOf(shelfYear));
  });

  test('is brought in only by the adjustment with which a history begins', () => {
    const adjustments = [adjustment(units(2, red)), adjustment(units(3, red))];
    expect(figuresOf(booksWith({ adjustments }))).toMatchObject({
      stockBroughtIn: 2000,
      closingStock: 5000,
    });
  });

  test('is 0 below zero, and such products are listed first and mentioned', () => {
    const books = booksWith({
      orders: [received('2026-03-01', [bought(1, plum)])],
      sales: [sale({ lines: [sold(2, red)] })],
    });
    expect(itemsInOrder(closingOf(books))).toEqual([
      { productId: red.id, owned: -2, amount: 0 },
      { productId: plum.id, owned: 1, amount: 1100 },
    ]);
    expect(statementText(books, statementOf(books, YEAR))).toContain(
      'closing stock: $11.00 (1 product is below zero, and valued at 0)',
    );
  });
});

test('the text to share holds every row', () => {
  const statement = statementOf(shelfYear, YEAR);
  expect(statementText(shelfYear, statement).split('\n')).toEqual([
    expect.stringMatching(/^Statement, .*2026$/),
    'Profit after stock: $87.80',
    '',
    'Income: $272.00',
    '• Sales: $260.00',
    '• Less refunds: $63.00',
    '• Commissions: $75.00',
    '',
    'Cost of goods sold: $174.20',
    '• Opening stock: $0.00',
    '• Stock brought in: $190.00',
    '• Cost of goods received: $234.00',
    '• Less personal use: $20.00',
    '• Less closing stock: $229.80',
    '',
    'Expenses: $33.00',
    '• Supplies: $25.00',
    '• Postage: $8.00',
    '',
    'Trade cash:',
    '• Trade cash received: $23.00',
    '• Less trade cash paid: $0.00',
    '',
    'Outside profit:',
    '• Sales tax collected: $12.56',
    '• Sales tax prepaid: $32.00',
    expect.stringMatching(/^• Miles: 0/),
    '• Estimated deduction: $0.00',
    '',
    COSTING,
  ]);
  expect(explainProfit(shelfYear, statement)).toContain('$28.00');
});

describe('as a spreadsheet', () => {
  const sectionSum = (rows, section, isTotal) =>
    sumOfColumn(
      rows.filter((row) => row.Section === section && row.Row.startsWith('Total: ') === isTotal),
      'Amount',
    );

  test('each section’s rows sum to its total, and the products to the closing stock', () => {
    always([anyBooks, anyPeriod], (books, period) => {
      const rows = statementRows(books, period);
      const { income, expenses } = profitOf(books, period).totals;
      const { costOfGoodsSold, closingStock, profitAfterStock } = figuresOf(books, period);
      const totals = { Income: income, 'Cost of goods sold': costOfGoodsSold, Expenses: expenses };
      for (const [section, total] of Object.entries(totals)) {
        expect([sectionSum(rows, section, false), sectionSum(rows, section, true)]).toEqual([
          total,
          total,
        ]);
      }
      expect(sectionSum(rows, 'Profit', true)).toBe(profitAfterStock);
      expect(sumOfColumn(stockRows(books, period), 'Value at cost')).toBe(closingStock);
    });
  });

  test('the trade cash rows sum to the trade cash', () => {
    const trades = [500, -1400].map((cash) => make.swap({ cash, lines: [make.got(1, red)] }));
    expect(sectionSum(statementRows(booksWith({ trades })), 'Trade cash', false)).toBe(-900);
  });

  test('the stock list has what is owned of each product, lent units included', () => {
    expect(stockRows(shelfYear).map(Object.values)).toEqual([
      ['2026-12-31', 'Red', '', '12', '154.80'],
      ['2026-12-31', 'Serum', '', '3', '66.00'],
      ['2026-12-31', 'Toner', '', '1', '9.00'],
    ]);
  });

  test('her own words stay text, and numbers below zero stay numbers', () => {
    const item = make.product({ name: '=1+1', sku: '007' });
    const books = booksWith({
      products: [item],
      sales: [sale({ lines: [sold(12, item)] })],
      expenses: [make.expense({ category: '@SUM(A1)', reversed: true })],
    });
    expect(stockRows(books)).toMatchObject([{ Product: "'=1+1", SKU: "'007", Owned: '-12' }]);
    expect(statementRows(books)).toContainEqual(
      expect.objectContaining({ Row: "'@SUM(A1)", Amount: '-15.00' }),
    );
  });
});

test('stock that turns up after a product’s history began is pointed out, since it reads as profit', () => {
  const { red } = make;
  const bought = booksWith({ orders: [make.received('2026-01-05', [make.bought(1, red)])] });
  const found = save(bought, 'adjustments', make.adjustment(make.units(20, red)));
  const brought = save(
    bought,
    'adjustments',
    make.adjustment({ ...make.units(20, red), date: '2026-01-01' }),
  );
  const [ofFound, ofBrought] = [found, brought].map((books) =>
    statementText(books, statementOf(books, ALL_TIME)),
  );
  expect(ofFound).toMatch(/Profit after stock: \$200\.00.*added \$200\.00 of stock/s);
  expect(ofBrought).toContain('Profit after stock: $0.00');
  expect(ofBrought).not.toContain('added');
});
