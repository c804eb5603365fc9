import { profitOf } from '../src/money/profit.js';
import {
  distributorOf,
  recentDistributors,
  renaming,
  standingWith,
} from '../src/trades/distributors.js';
import { tradeReceipt } from '../src/trades/receipts.js';
import {
  evenSettleUpCash,
  listedTrades,
  settleUpChoices,
  settlingUp,
  tradeGroupOf,
} from '../src/trades/settleUp.js';
import { tradeSummary } from '../src/trades/wording.js';
import { allStock, booksWith, commit, refusalOf, save, stockOf } from './support/books.js';
import * as make from './support/records.js';

const { borrow, given, got, lend, pink, plum, red } = make;

// They owe goods worth 60, and she owes goods worth 47.
const loans = [
  lend({ lines: [given(4, red)] }),
  lend({ date: '2026-03-02', lines: [given(2, pink)] }),
  borrow({ date: '2026-03-03', lines: [got(1, plum, 4700)] }),
];
const open = booksWith({ trades: loans });
const distributorIn = (books) => recentDistributors(books)[0];
const entered = (cash) => ({
  settleUpId: '10000000-0000-4000-8000-00000000ffff',
  date: '2026-04-01',
  cash,
});

function settled(books, cash, choose = (choices) => choices, saved = []) {
  const chosen = choose(settleUpChoices(books, distributorIn(books), saved));
  return commit(books, settlingUp(entered(cash), chosen, saved, make.stamp));
}

const books = settled(open, 1300);
const saved = tradeGroupOf(books, books.trades.at(-1));

test('the difference at cost closes every loan, and no stock moves', () => {
  expect(evenSettleUpCash(settleUpChoices(open, distributorIn(open)))).toBe(1300);
  expect([red, pink, plum].map((item) => stockOf(books, item))).toEqual(
    [-4, -2, 1].map((onHand) => ({ onHand, onOrder: 0, lent: 0, borrowed: 0 })),
  );
  expect(profitOf(books).totals.tradeCash).toBe(1300);
  expect(standingWith(books, distributorIn(books)).lead).toBe(0);
});

test('it is listed, worded and shared as one', () => {
  expect(listedTrades(books, books.trades)).toEqual([...loans, saved[0]]);
  for (const part of saved) {
    expect(tradeSummary(books, part)).toBe('4 Red and 2 Pink set off against 1 Plum');
    expect(tradeReceipt(books, part).split('\n')).toEqual([
      'Settled up with Distributor A, Apr 1, 2026',
      'Lent on Mar 1, 2026: 4 Red set off',
      'Lent on Mar 2, 2026: 2 Pink set off',
      'Borrowed on Mar 3, 2026: 1 Plum set off',
      'I received $13.00',
      'Nothing is still owed.',
    ]);
  }
});

test('an edit that unticks the only borrow reopens it, and the lends are then paid for', () => {
  const edited = settled(books, 6000, (choices) => choices.slice(0, 2), saved);
  expect(stockOf(edited, plum).borrowed).toBe(1);
  expect(tradeSummary(edited, edited.trades.at(-1))).toBe('4 Red and 2 Pink paid for');
  expect(profitOf(edited).totals.tradeCash).toBe(6000);
  expect(edited.trades).toHaveLength(5);
});

test('one of its loans cannot pass to someone else alone', () => {
  expect(
    refusalOf(() => save(books, 'trades', { ...loans[0], distributor: 'Distributor B' })),
  ).toMatch(/Use Rename/);
});

describe('renaming', () => {
  const other = make.swap({ distributor: 'Dee O’Neil', cash: 500, lines: [given(1, red)] });
  const both = save(books, 'trades', other);
  const rename = (name) => commit(both, renaming(both, distributorOf(both, loans[0]), name));
  const namesIn = (renamed) =>
    recentDistributors(renamed).map(({ name, trades }) => [name, trades.length]);

  test('changes all their trades, also to another spelling of the same name', () => {
    expect(namesIn(rename('Ana'))).toEqual([
      ['Ana', 6],
      ['Dee O’Neil', 1],
    ]);
    expect(namesIn(rename('DISTRIBUTOR A'))[0]).toEqual(['DISTRIBUTOR A', 6]);
  });

  test('to a name that exists merges the two, and changes no figure', () => {
    const merged = rename("dee o'neil");
    expect(namesIn(merged)).toEqual([['Dee O’Neil', 7]]);
    expect([allStock(merged), profitOf(merged)]).toEqual([allStock(both), profitOf(both)]);
  });
});
