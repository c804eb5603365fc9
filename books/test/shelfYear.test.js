import { wholeYear } from '../src/money/periods.js';
import { ALL_TIME, profitOf } from '../src/money/profit.js';
import { refundOffered, returnableOf } from '../src/money/refunds.js';
import { owedOn } from '../src/money/sales.js';
import { statementFigures, statementOf } from '../src/money/statement.js';
import { saving } from '../src/records/actions.js';
import { orderTotalWithTax } from '../src/records/types/order.js';
import { receiving } from '../src/stock/arrivals.js';
import { countLines } from '../src/stock/counts.js';
import { historyOf } from '../src/stock/timeline.js';
import { evenSettleUpCash, settleUpChoices } from '../src/trades/settleUp.js';
import { booksWith, commit, stockOf, warningsOf } from './support/books.js';
import { fixtureBooks, named, SHELF_YEAR_FIGURES } from './support/fixtures.js';
import * as oracle from './support/oracle.js';

const year = fixtureBooks('shelf-year');
const [red, serum, toner] = ['Red', 'Serum', 'Toner'].map((name) => named(year, name));

// The file holds the order as the short delivery left it, so here it is whole again.
const [arrived, rest] = year.orders;
const ordered = {
  ...arrived,
  status: 'ordered',
  receivedDate: undefined,
  lines: [{ ...arrived.lines[0], qty: 13 }, arrived.lines[1]],
};
const shortDelivery = receiving(
  ordered,
  { date: arrived.receivedDate, arrived: [10, 4] },
  (id) => ({ id: id === ordered.id ? rest.id : rest.lines[0].id, createdAt: rest.createdAt }),
);

const on = (type, day) =>
  year[type].filter(({ date }) => date.endsWith(day)).map((record) => saving(type, record));

// In the order of entry. Each row lists all that its event changes.
const TABLE = [
  ['the opening count', on('counts', '01-06'), { Red: 12, Serum: 2 }],
  ['a sale from before it', on('sales', '01-03'), { income: 4000 }],
  ['the order', saving('orders', ordered), { onOrder: 13 }],
  ['a short delivery', shortDelivery, { Red: 22, Serum: 6, onOrder: 3, costOfGoods: 22000 }],
  ['the rest', saving('orders', rest), { Red: 25, onOrder: 0, costOfGoods: 25600 }],
  ['a discounted sale', on('sales', '04-10'), { Red: 20, Serum: 4, income: 22000 }],
  ['a restocked return', on('returns', '04-20'), { Red: 21, income: 20200 }],
  ['an opened return', on('returns', '04-25'), { income: 15700 }],
  ['a return to the company', on('returns', '05-01'), { Serum: 3, costOfGoods: 23400 }],
  ['personal use', on('adjustments', '06-01'), { Red: 19 }],
  ['a lend', on('trades', '07-01'), { Red: 14, lentRed: 5 }],
  ['its part settlement', on('trades', '08-01'), { Red: 15, lentRed: 2, tradeCash: 1200 }],
  ['a borrow', on('trades', '09-01'), { Toner: 1, borrowed: 1 }],
  ['settling up', on('trades', '10-01'), { lentRed: 0, borrowed: 0, tradeCash: 2300 }],
  ['a commission', on('commissions', '11-01'), { income: 25700 }],
  ['a chargeback', on('commissions', '11-20'), { income: 23200 }],
  ['supplies', on('expenses', '11-05'), { expenses: 4000 }],
  ['a refund on them', on('expenses', '11-10'), { expenses: 2500 }],
  ['postage', on('expenses', '11-12'), { expenses: 3300 }],
  ['a second lend', on('trades', '12-01'), { Serum: 2, lentSerum: 1 }],
  ['the year-end count', on('counts', '12-31'), { Red: 12 }],
  ['a sale from before that', on('sales', '12-20'), { income: 27200 }],
  ['a return next year', on('returns', '01-04'), { Red: 13, income: 25200 }],
];

const rowOf = (event) => TABLE.findIndex(([name]) => name === event);
const booksAfterRows = (rows) =>
  TABLE.slice(0, rows).reduce(
    (books, [, action]) => commit(books, action),
    booksWith({ settings: year.settings, products: year.products }),
  );
const before = (event) => booksAfterRows(rowOf(event));
const after = (event) => booksAfterRows(rowOf(event) + 1);

function figuresOf(books) {
  const { net, ...totals } = profitOf(books).totals;
  return {
    ...Object.fromEntries(books.products.map((item) => [item.name, stockOf(books, item).onHand])),
    ...totals,
    onOrder: stockOf(books, red).onOrder,
    lentRed: stockOf(books, red).lent,
    lentSerum: stockOf(books, serum).lent,
    borrowed: stockOf(books, toner).borrowed,
  };
}

const itemsOf = (books, key, period = ALL_TIME) => statementOf(books, period).rowOf(key).items;
const amountsOf = (...row) => itemsOf(...row).map(({ amount }) => amount);

test.each(TABLE)(
  '%s changes what it should and nothing else, with no warning',
  (event, action, changed) => {
    expect(warningsOf(before(event), action)).toEqual([]);
    expect(figuresOf(after(event))).toEqual({ ...figuresOf(before(event)), ...changed });
  },
);

test('the events make the file', () => {
  expect(booksAfterRows(TABLE.length)).toEqual(year);
});

test('only the first count is an opening one, and a sale from before it raises the opening stock', () => {
  const linesAt = (event, { id, lines }) => countLines(before(event), id, lines);
  expect(linesAt('the opening count', year.counts[0])).toEqual(year.counts[0].lines);
  expect(linesAt('the year-end count', year.counts[1])).toEqual(year.counts[1].lines);
  expect(historyOf(year, red.id)[0]).toMatchObject({
    isOpening: true,
    date: '2026-01-03',
    qty: 14,
  });
});

test('the order is invoiced at 288, and brings Red at 13.20 and Serum at 22', () => {
  expect(orderTotalWithTax(ordered)).toBe(28800);
  expect(amountsOf(after('a short delivery'), 'closingStock')).toEqual([
    12 * 1000 + 10 * 1320,
    2 * 2500 + 4 * 2200,
  ]);
});

test.each([
  ['a restocked return', { amount: 1800, tax: 144 }],
  ['an opened return', { amount: 4500, tax: 360 }],
  ['a return next year', { amount: 2000, tax: 160 }],
])('%s is offered %j', (event, offer) => {
  const [{ record }] = TABLE[rowOf(event)][1];
  const sale = year.sales.find(({ id }) => id === record.saleId);
  expect(refundOffered(returnableOf(before(event), sale), record.lines)).toEqual(offer);
});

test('settling up sets 20 against 9, and offers 11', () => {
  const books = before('settling up');
  const choices = settleUpChoices(books, { trades: books.trades });
  expect([...choices.map(({ cost }) => cost), evenSettleUpCash(choices)]).toEqual([
    2000, 900, 1100,
  ]);
});

test('the late sale shrinks the year-end correction from 3 to 1', () => {
  const correction = (event) => historyOf(after(event), red.id).at(-1).qty;
  expect(['the year-end count', 'a sale from before that'].map(correction)).toEqual([-3, -1]);
});

test('21.60 is owed after the last return', () => {
  expect(owedOn(year, year.sales[2])).toBe(2160);
});

test.each([
  ['before', before('a return next year')],
  ['after', year],
])('2026 has the stated figures %s the return of 2027', (_, books) => {
  const period = wholeYear(2026);
  expect(statementFigures(statementOf(books, period))).toEqual(SHELF_YEAR_FIGURES);
  expect(amountsOf(books, 'closingStock', period)).toEqual([15480, 6600, 900]);
  expect(profitOf(books, period).totals).toEqual({
    income: 27200,
    costOfGoods: 23400,
    expenses: 3300,
    tradeCash: 2300,
    net: 2800,
  });
});

test('the naive reading reaches the stated figures too', () => {
  expect(oracle.statement(year, wholeYear(2026))).toEqual(SHELF_YEAR_FIGURES);
});
