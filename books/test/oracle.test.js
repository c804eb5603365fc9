import { compareEntered } from '../src/collections.js';
import { purchasesOf } from '../src/money/customers.js';
import { profitOf } from '../src/money/profit.js';
import { checkAction } from '../src/records/check.js';
import { isProductUsed } from '../src/stock/movements.js';
import { historyOf } from '../src/stock/timeline.js';
import { openLoans } from '../src/trades/loans.js';
import { allStock, refusalOf, warningsOf } from './support/books.js';
import * as oracle from './support/oracle.js';
import {
  always,
  anyBooks,
  anyMoves,
  anyPeriod,
  changeFor,
  play,
  PREMIUM,
} from './support/plays.js';

const byProduct = (a, b) => a.productId.localeCompare(b.productId);

test('stock and profit match a naive reading of the formulas after every change', () => {
  always([anyMoves, anyPeriod], (moves, period) =>
    play(moves, ({ after }) => {
      expect(allStock(after)).toEqual(oracle.stock(after));
      expect(profitOf(after, period).totals).toEqual(oracle.profit(after, period));
    }),
  );
});

test('the warning names the products, days and balances that a day-by-day count does', () => {
  always([anyMoves], (moves) =>
    play(moves, ({ before, change, after }) => {
      expect(warningsOf(before, change).sort(byProduct)).toEqual(
        oracle.shortages(before, after).sort(byProduct),
      );
    }),
  );
});

test('a change is refused exactly when it would break an order, a loan or a used product', () => {
  const seen = { allowed: 0, refused: 0 };
  always([anyBooks, anyMoves], (books, moves) => {
    for (const change of moves.map((move) => changeFor(books, move))) {
      const allowed = refusalOf(() => checkAction(books, change, PREMIUM)) === null;
      expect({ change, allowed }).toEqual({ change, allowed: oracle.allows(books, change) });
      seen[allowed ? 'allowed' : 'refused'] += 1;
    }
  });
  expect(Math.min(seen.allowed, seen.refused)).toBeGreaterThan(100);
});

describe('indexes carried from save to save', () => {
  const indexed = (books) => ({
    stock: allStock(books),
    used: books.products.map(({ id }) => isProductUsed(books, id)),
    histories: books.products.map(({ id }) =>
      historyOf(books, id).map(({ line, date, qty, balance }) => [line.id, date, qty, balance]),
    ),
    purchases: books.customers.map(({ id }) => {
      const { sales, total, lastDate } = purchasesOf(books, id);
      return [[...sales].sort(compareEntered).map((sale) => sale.id), total, lastDate];
    }),
    loans: openLoans(books).map(({ trade, items }) => [trade.id, items]),
  });
  // Indexes hang on objects, so a copy has none.
  const fromScratch = (books) => indexed(JSON.parse(JSON.stringify(books)));

  test('equal ones built from scratch, and leave those of the earlier books alone', () => {
    always(
      [anyMoves],
      (moves) =>
        play(moves, ({ before, after }) => {
          expect(indexed(after)).toEqual(fromScratch(after));
          expect(indexed(before)).toEqual(fromScratch(before));
        }),
      50,
    );
  });
});
