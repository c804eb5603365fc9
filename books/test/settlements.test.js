import fc from 'fast-check';
import { loanOf } from '../src/loans.js';
import { quantitiesOf } from '../src/names.js';
import { profitOf } from '../src/profit.js';
import * as settle from '../src/settlements.js';
import { describeSettlement } from '../src/tradeText.js';
import { tradeValue } from '../src/tradeValue.js';
import { booksWith, save, stockOf } from './support/books.js';
import { always, anyBooks } from './support/plays.js';
import * as make from './support/records.js';

const { given, got, newId, pink, plum, red, settlement } = make;

const loan = make.lend({ lines: [given(4, pink), given(4, red, 700, 1500)] });
const lent = booksWith({ trades: [loan] });
const balance = loanOf(lent, loan.id);

const ways = (item, counts) => ({
  productId: item.id,
  returned: 0,
  replaced: 0,
  paid: 0,
  writtenOff: 0,
  ...counts,
});

const entered = (allWays, instead = []) =>
  settlement(loan, {
    ...settle.settlementParts(balance, allWays, { instead, newId }),
    cash: settle.cashAtCost(balance, allWays),
  });

/** A stored settlement opened in its form and saved untouched. */
function savedAgain(books, saved) {
  const open = settle.balanceWithout(loanOf(books, saved.loanId), saved.id);
  const { instead } = settle.splitSettlement(saved);
  const allWays = settle.waysOf(open, saved);
  return { ...saved, ...settle.settlementParts(open, allWays, { instead, saved, newId }) };
}

// The order of a record's lines and clears carries no meaning.
const meaningOf = (record) => ({
  ...record,
  clears: quantitiesOf(record.clears),
  lines: [...record.lines].sort((a, b) => a.id.localeCompare(b.id)),
});

describe.each([
  ['returned', [], { pink: -3, plum: 0, cash: 0 }, '1 Pink returned'],
  ['replaced', [got(1, plum)], { pink: -4, plum: 1, cash: 0 }, '1 Plum in place of 1 Pink'],
  ['paid', [], { pink: -4, plum: 0, cash: 1000 }, 'Cash for 1 Pink'],
  ['writtenOff', [], { pink: -4, plum: 0, cash: 0 }, '1 Pink written off'],
])('a unit that is %s', (way, instead, figures, words) => {
  const record = entered([ways(pink, { [way]: 1 })], instead);

  test('is no longer owed, and moves only its own stock and cash', () => {
    const books = save(lent, 'trades', record);
    expect(stockOf(books, pink)).toMatchObject({ lent: 3, onHand: figures.pink });
    expect(stockOf(books, plum).onHand).toBe(figures.plum);
    expect(profitOf(books).totals).toMatchObject({ income: 0, net: figures.cash });
  });

  test('reads back the way it was entered', () => {
    expect(settle.waysOf(balance, record)).toEqual([ways(pink, { [way]: 1 }), ways(red)]);
    expect(describeSettlement(lent, record)).toBe(words);
  });
});

test('units paid for are offered at the loan’s cost, and paid out on a borrow', () => {
  const borrowed = make.borrow({ lines: [got(3, pink, 850)] });
  const owed = loanOf(booksWith({ trades: [borrowed] }), borrowed.id);
  expect(settle.cashAtCost(owed, [ways(pink, { paid: 2 })])).toBe(-1700);
});

test('returned units keep the loan’s values after a price change', () => {
  const repriced = save(lent, 'products', { ...red, defaultCost: 9999, retailPrice: 9999 });
  const owed = loanOf(repriced, loan.id);
  const { lines } = settle.settlementParts(owed, settle.allReturned(owed), { newId });
  const even = (value) => ({ given: value, received: value, difference: 0 });
  expect(tradeValue([...loan.lines, ...lines])).toEqual({ cost: even(6800), retail: even(14000) });
});

test('any mix of ways saves back as the same record', () => {
  const anyCounts = fc.record(Object.fromEntries(settle.WAYS.map((way) => [way, fc.nat(1)])));
  const anyInstead = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 3 }), fc.constantFrom(pink, red, plum)),
    { maxLength: 3 },
  );
  always(
    [anyCounts, anyCounts, anyInstead, fc.integer({ min: -3000, max: 3000 })],
    (ofPink, ofRed, instead, extraCash) => {
      const lines = instead.map(([qty, item]) => got(qty, item));
      const record = entered([ways(pink, ofPink), ways(red, ofRed)], lines);
      fc.pre(record.clears.length > 0);
      record.cash += extraCash;
      const books = save(lent, 'trades', record);
      expect(meaningOf(savedAgain(books, record))).toEqual(meaningOf(record));
      const counts = settle
        .waysOf(balance, record)
        .flatMap((its) => settle.WAYS.map((w) => its[w]));
      expect(Math.min(...counts)).toBe(0);
    },
    500,
  );
});

test('so does any settlement among others, however it was entered', () => {
  let settlements = 0;
  always([anyBooks], (books) => {
    for (const saved of books.trades.filter((trade) => trade.loanId)) {
      expect(meaningOf(savedAgain(books, saved))).toEqual(meaningOf(saved));
      settlements += 1;
    }
  });
  expect(settlements).toBeGreaterThan(100);
});
