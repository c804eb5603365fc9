import { ALL_TIME } from '../src/money/profit.js';
import { statementOf } from '../src/money/statement.js';
import { saving } from '../src/records/actions.js';
import { examineAction } from '../src/records/check.js';
import { receivedOn } from '../src/records/types/order.js';
import { countLines, differencesIn, expectedAt } from '../src/stock/counts.js';
import { stockEffects } from '../src/stock/effects.js';
import { historyOf, movementTitle } from '../src/stock/timeline.js';
import { booksWith, refusalOf, remove, save, stockOf, throughFile } from './support/books.js';
import * as make from './support/records.js';

const { bought, count, counted, pink, plum, received, red, sale, sold } = make;

const onHand = (books) => stockOf(books, red).onHand;
const history = (books) =>
  historyOf(books, red.id).map((move) => [move.date, movementTitle(books, move), move.balance]);

describe('with 10 received and 8 counted on Dec 31', () => {
  const orders = [received('2026-03-01', [bought(10, red), bought(3, pink)])];
  const yearEnd = count({ date: '2026-12-31', lines: [counted(8, red)] });
  const books = booksWith({ orders, counts: [yearEnd] });

  test('a sale entered late is not taken off twice, and its preview names the count', () => {
    const late = sale({ date: '2026-12-20', lines: [sold(2, red)] });
    expect(stockEffects(books, saving('sales', late)).get(red.id)).toMatchObject({
      before: 8,
      after: 8,
      onDay: { date: '2026-12-20', before: 10, after: 8 },
      countedOn: '2026-12-31',
      shortfall: null,
    });
    expect(onHand(save(books, 'sales', late))).toBe(8);
  });

  test('a product that is not on the count is untouched', () => {
    expect(stockOf(books, pink).onHand).toBe(3);
  });

  test('deleting the count brings back what the records add up to', () => {
    expect(onHand(remove(books, 'counts', yearEnd))).toBe(10);
  });

  test('the saved count still expects 10', () => {
    expect(differencesIn(books, yearEnd)).toEqual([
      { productId: red.id, expected: 10, counted: 8 },
    ]);
  });
});

test('a count on a past day expects that day’s stock, and later movements still count', () => {
  const books = booksWith({
    orders: [received('2026-12-01', [bought(24, red)]), received('2027-01-03', [bought(5, red)])],
  });
  const past = count({ date: '2026-12-31', lines: [counted(23, red)] });
  expect([onHand(books), expectedAt(books, red.id, past)]).toEqual([29, 24]);
  expect(onHand(save(books, 'counts', past))).toBe(28);
});

test('a box marked received after the morning’s count is added to it, and one before is not', () => {
  const ordered = make.order({ lines: [bought(5, red)] });
  const early = make.stamp().createdAt;
  const counts = [count({ lines: [counted(2, red)] })];
  const onHandIfMarked = (at) =>
    onHand(booksWith({ counts, orders: [receivedOn(ordered, counts[0].date, at)] }));
  expect([early, make.stamp().createdAt, undefined].map(onHandIfMarked)).toEqual([2, 7, 2]);
});

test('a count leaves what is lent and borrowed alone', () => {
  const trades = [
    make.lend({ lines: [make.given(3, red)] }),
    make.borrow({ lines: [make.got(1, red)] }),
  ];
  const books = booksWith({ trades, counts: [count({ lines: [counted(4, red)] })] });
  expect(stockOf(books, red)).toEqual({ onHand: 4, onOrder: 0, lent: 3, borrowed: 1 });
});

describe('opening stock', () => {
  const opening = count({ date: '2026-02-01', lines: [counted(5, red, { opening: true })] });
  const books = booksWith({ counts: [opening] });

  test('stands before a sale entered for an earlier day', () => {
    expect(history(books)).toEqual([['2026-02-01', 'Opening stock', 5]]);
    expect(
      history(save(books, 'sales', sale({ date: '2026-01-10', lines: [sold(2, red)] }))),
    ).toEqual([
      ['2026-01-10', 'Opening stock', 7],
      ['2026-01-10', 'Sale', 5],
      ['2026-02-01', 'Counted 5 (as expected)', 5],
    ]);
  });

  test('moves to a count entered for an earlier day', () => {
    const earlier = count({ date: '2026-01-01', lines: [counted(8, red)] });
    expect(history(save(books, 'counts', earlier))).toEqual([
      ['2026-01-01', 'Opening stock', 8],
      ['2026-02-01', expect.stringMatching(/^Counted 5 \(.3\)$/), 5],
    ]);
  });

  test('is an ordinary correction once an earlier order makes it a loss', () => {
    const after = save(books, 'orders', received('2026-01-10', [bought(9, red)]));
    expect(historyOf(after, red.id).map(({ qty }) => qty)).toEqual([9, -4]);
    expect(statementOf(after, ALL_TIME).rowOf('stockBroughtIn').total).toBe(0);
  });
});

describe('the lines of a count', () => {
  const enter = (item, number) => ({ id: make.newId(), productId: item.id, counted: number });

  test('take the product’s cost, and are opening ones where nothing has come in', () => {
    const books = booksWith({
      orders: [
        received('2026-03-01', [bought(1, red, 700)]),
        make.order({ lines: [bought(1, plum)] }),
      ],
      sales: [sale({ lines: [sold(1, plum)] })],
      counts: [count({ lines: [counted(0, pink)] })],
    });
    expect(
      countLines(
        books,
        make.newId(),
        [red, pink, plum].map((item) => enter(item, 3)),
      ),
    ).toMatchObject([
      { counted: 3, unitCost: 1000, opening: false },
      { counted: 3, unitCost: 1000, opening: false },
      { counted: 3, unitCost: 1100, opening: true },
    ]);
  });

  test('keep their id, cost and mark through an edit', () => {
    const saved = count({ lines: [counted(5, red, { unitCost: 700, opening: true })] });
    expect(countLines(booksWith({ counts: [saved] }), saved.id, [enter(red, 6)])).toEqual([
      { ...saved.lines[0], counted: 6 },
    ]);
  });
});

test.each([
  ['has no lines', [], /at least one product/],
  ['holds a product twice', [counted(1, red), counted(2, red)], /only once/],
  ['is below zero', [counted(-1, red)], /cannot be negative/],
  ['has part of a unit', [counted(1.5, red)], /whole number/],
  ['has a negative cost', [counted(1, red, { unitCost: -1 })], /cannot be negative/],
  ['names an unknown product', [counted(1, make.product())], /not in the books/],
  ['is too long', make.many(10_001, () => counted(1, red)), /at most 10,000/],
])('a count that %s is refused, in a save and in a file', (_, lines, reason) => {
  const record = count({ lines });
  expect(refusalOf(() => save(booksWith(), 'counts', record))).toMatch(reason);
  expect(refusalOf(() => throughFile(booksWith({ counts: [record] })))).toMatch(reason);
});

test('a count cannot be entered for a day that is still to come', () => {
  const change = saving('counts', count({ date: '2026-03-02', lines: [counted(1, red)] }));
  const problemsOn = (today) => examineAction(booksWith(), change, { today }).problems;
  expect(problemsOn('2026-03-01')).toMatchObject([{ field: 'date' }]);
  expect(problemsOn('2026-03-02')).toEqual([]);
});

test('a counted product cannot be deleted, even at a count of 0', () => {
  const books = booksWith({ counts: [count({ lines: [counted(0, red)] })] });
  expect(refusalOf(() => remove(books, 'products', red))).toMatch(/part of your records/);
});
