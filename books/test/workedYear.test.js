import { profitOf } from '../src/money/profit.js';
import { saving } from '../src/records/actions.js';
import { entryOf, oldestFirst } from '../src/records/recordTypes.js';
import { stockEffects } from '../src/stock/effects.js';
import { overdueLoans } from '../src/trades/loans.js';
import { booksWith, save, stockOf, warningsOf } from './support/books.js';
import { fixtureBooks, named } from './support/fixtures.js';
import { given, swap } from './support/records.js';

const year = fixtureBooks('trade-year');
const [red, pink, serum, plum] = ['Red', 'Pink', 'Serum', 'Plum'].map((name) => named(year, name));

const events = ['orders', 'trades', 'adjustments', 'sales', 'commissions', 'expenses']
  .flatMap((type) => year[type].map((record) => entryOf(type, record)))
  .sort(oldestFirst);

function figuresOf(books) {
  const { lent, onOrder } = stockOf(books, pink);
  return {
    ...Object.fromEntries(books.products.map((item) => [item.name, stockOf(books, item).onHand])),
    ...profitOf(books).totals,
    lent,
    onOrder,
    borrowed: stockOf(books, serum).borrowed,
  };
}

// Each row lists all that its event changes, apart from net.
const TABLE = [
  ['01-05', { Red: 10, Pink: 6, Serum: 4, costOfGoods: 27200 }],
  ['02-01', { Red: 8, Plum: 2 }],
  ['03-01', { Pink: 2, lent: 4 }],
  ['03-20', { Pink: 3, lent: 3 }],
  ['04-02', { Serum: 6, borrowed: 2 }],
  ['04-03', { Serum: 1, income: 25000 }],
  ['05-10', { Serum: 0, Red: 10, tradeCash: 500 }],
  ['06-01', { Plum: 3, lent: 2 }],
  ['07-01', { Red: 9 }],
  ['07-15', { lent: 1, tradeCash: 1500 }],
  ['08-01', { Red: 6, income: 31000 }],
  ['09-01', { Serum: 4, costOfGoods: 38800 }],
  ['09-02', { Serum: 3, borrowed: 1 }],
  ['10-01', { expenses: 1500 }],
  ['11-01', { Plum: 2, Serum: 4, tradeCash: 100 }],
  ['11-15', { income: 35000 }],
  ['12-20', { onOrder: 5 }],
];

test.each(TABLE.map(([day, changed], index) => [day, changed, index]))(
  'the event of %s changes %j and nothing else, with no warning',
  (day, changed, index) => {
    const before = events
      .slice(0, index)
      .reduce(
        (books, { type, record }) => save(books, type, record),
        booksWith({ products: year.products }),
      );
    const { type, record, date } = events[index];
    expect(date).toBe(`2026-${day}`);
    expect(warningsOf(before, saving(type, record))).toEqual([]);
    expect(figuresOf(save(before, type, record))).toEqual({
      ...figuresOf(before),
      ...changed,
      net: expect.any(Number),
    });
  },
);

test('the year ends as stated', () => {
  expect([red, pink, serum, plum].map((item) => stockOf(year, item))).toEqual([
    { onHand: 6, onOrder: 0, lent: 0, borrowed: 0 },
    { onHand: 3, onOrder: 5, lent: 1, borrowed: 0 },
    { onHand: 4, onOrder: 0, lent: 0, borrowed: 1 },
    { onHand: 2, onOrder: 0, lent: 0, borrowed: 0 },
  ]);
  expect(profitOf(year).totals).toEqual({
    income: 35000,
    costOfGoods: 38800,
    expenses: 1500,
    tradeCash: 100,
    net: -5200,
  });
});

test('the lend is overdue from the day after it is due, and the undated borrow never is', () => {
  const overdueOn = (today) => overdueLoans(year, today).map(({ trade }) => trade.kind);
  expect(['2026-04-01', '2026-04-02', '2099-01-01'].map(overdueOn)).toEqual([
    [],
    ['lend'],
    ['lend'],
  ]);
});

test('a swap backdated to Jun 15 warns of that day, though on hand ends at 2', () => {
  const change = saving('trades', swap({ date: '2026-06-15', lines: [given(2, serum)] }));
  expect(stockEffects(year, change).get(serum.id)).toMatchObject({
    before: 4,
    after: 2,
    shortfall: { date: '2026-06-15', balance: -2 },
  });
});
