import fc from 'fast-check';
import { profitOf } from '../src/money/profit.js';
import { saving } from '../src/records/actions.js';
import { doubtAbout } from '../src/records/check.js';
import { recentDistributors, standingWith } from '../src/trades/distributors.js';
import { loanOf, settledQuantity, WAYS } from '../src/trades/loans.js';
import { tradeReceipt } from '../src/trades/receipts.js';
import {
  balanceWithout,
  cashAtCost,
  returningAll,
  usesWay,
  waysOf,
} from '../src/trades/settlements.js';
import { describeSettlement } from '../src/trades/wording.js';
import { booksWith, save, stockOf, throughFile } from './support/books.js';
import { always } from './support/plays.js';
import * as make from './support/records.js';

const { cleared, given, got, pink, plum, red, settlement, ways } = make;

const loan = make.lend({ lines: [given(4, pink), given(4, red, 700, 1500)] });
const lent = booksWith({ trades: [loan] });
const balance = loanOf(lent, loan.id);

const entered = (clears, lines = []) =>
  settlement(loan, { clears, lines, cash: cashAtCost(balance, clears) });

describe.each([
  ['returned', [], { pink: -3, plum: 0, cash: 0 }, '1 Pink returned'],
  ['replaced', [got(1, plum)], { pink: -4, plum: 1, cash: 0 }, '1 Plum in place of 1 Pink'],
  ['paid', [], { pink: -4, plum: 0, cash: 1000 }, '1 Pink paid for'],
  ['writtenOff', [], { pink: -4, plum: 0, cash: 0 }, '1 Pink written off'],
  ['setOff', [], { pink: -4, plum: 0, cash: 0 }, '1 Pink set off'],
])('a unit that is %s', (way, instead, figures, words) => {
  const record = entered([cleared(1, pink, way)], instead);

  test('is no longer owed, and moves only its own stock and cash', () => {
    const books = save(lent, 'trades', record);
    expect(stockOf(books, pink)).toMatchObject({ lent: 3, onHand: figures.pink });
    expect(stockOf(books, plum).onHand).toBe(figures.plum);
    expect(profitOf(books).totals).toMatchObject({ income: 0, net: figures.cash });
  });

  test('reads back the way it was entered', () => {
    expect(waysOf(balance, record)).toEqual([ways(pink, { [way]: 1 }), ways(red)]);
    expect(describeSettlement(lent, record)).toBe(words);
  });
});

test('units paid for are offered at the loan’s cost, and paid out on a borrow', () => {
  const borrowed = make.borrow({ lines: [got(3, pink, 850)] });
  const owed = loanOf(booksWith({ trades: [borrowed] }), borrowed.id);
  expect(cashAtCost(owed, [ways(pink, { paid: 2 })])).toBe(-1700);
});

test('returned units take the loan’s values as they stand, whatever the prices do', () => {
  const repriced = save(lent, 'products', { ...red, defaultCost: 9999, retailPrice: 9999 });
  const returned = save(repriced, 'trades', returningAll(balance, make.stamp(), '2026-03-01'));
  const valueIn = (books) => standingWith(books, recentDistributors(books)[0]).value;
  const even = (value) => ({ given: value, received: value, difference: 0 });
  expect(valueIn(returned)).toEqual({ cost: even(6800), retail: even(14000) });
  const corrected = save(returned, 'trades', {
    ...loan,
    lines: [given(4, pink, 1500), loan.lines[1]],
  });
  expect(valueIn(corrected).cost).toEqual(even(8800));
});

test('any mix of ways reopens as it was entered, and its wording names each', () => {
  const anyWays = fc
    .record(Object.fromEntries(WAYS.map((way) => [way, fc.nat(2)])))
    .filter((counts) => [1, 2, 3, 4].includes(settledQuantity(counts)));
  const words = {
    returned: '$ returned',
    replaced: 'in place of $',
    paid: '$ paid for',
    writtenOff: '$ written off',
    setOff: '$ set off',
  };
  always(
    [anyWays, anyWays, fc.constantFrom(pink, red, plum), fc.integer({ min: -3000, max: 3000 })],
    (ofPink, ofRed, other, cash) => {
      const clears = [ways(pink, ofPink), ways(red, ofRed)];
      const record = settlement(loan, {
        clears,
        cash,
        lines: usesWay(clears, 'replaced') ? [got(1, other)] : [],
      });
      const books = throughFile(save(lent, 'trades', record));
      const saved = books.trades[1];
      expect(saved).toEqual(record);
      expect(waysOf(balanceWithout(loanOf(books, loan.id), saved.id), saved)).toEqual(clears);
      for (const text of [
        describeSettlement(books, saved),
        tradeReceipt(books, saved),
        tradeReceipt(books, loan),
      ]) {
        for (const way of WAYS) {
          const units = [ofPink[way] && `${ofPink[way]} Pink`, ofRed[way] && `${ofRed[way]} Red`]
            .filter(Boolean)
            .join(' and ');
          expect([way, text.includes(words[way].replace('$', units))]).toEqual([way, units !== '']);
        }
      }
    },
    300,
  );
});

test.each([
  ['with no unit paid for', [cleared(1, pink, 'returned')], 1500, /No unit is paid for/],
  ['against the loan', [cleared(1, pink, 'paid')], -1000, /You lent these/],
])('cash %s is asked about once', (_, clears, cash, message) => {
  const record = settlement(loan, { clears, cash });
  expect(doubtAbout(lent, [saving('trades', record)]).message).toMatch(message);
  const books = save(lent, 'trades', record);
  expect(doubtAbout(books, [saving('trades', { ...record, note: 'Agreed' })])).toBeUndefined();
});

test('an agreed price is not asked about', () => {
  const record = settlement(loan, { clears: [cleared(3, pink, 'paid')], cash: 2000 });
  expect(doubtAbout(lent, [saving('trades', record)])).toBeUndefined();
});
