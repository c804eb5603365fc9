import { compareEntered, sumOf } from '../src/collections.js';
import { purchasesOf } from '../src/money/customers.js';
import { profitOf } from '../src/money/profit.js';
import { owedOn } from '../src/money/sales.js';
import { statementFigures, statementOf } from '../src/money/statement.js';
import { outlookOf } from '../src/records/actions.js';
import { checkAction } from '../src/records/check.js';
import { countLines, expectedAt } from '../src/stock/counts.js';
import { stockEffects } from '../src/stock/effects.js';
import { firstUseOf } from '../src/stock/movements.js';
import { historyOf } from '../src/stock/timeline.js';
import { openLoans } from '../src/trades/loans.js';
import { allStock, refusalOf, warningsOf } from './support/books.js';
import * as oracle from './support/oracle.js';
import {
  always,
  anyBooks,
  anyDay,
  anyMoves,
  anyPeriod,
  changeFor,
  play,
  PREMIUM,
} from './support/plays.js';
import * as make from './support/records.js';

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

test('a preview gives the balances of today and of its own day, and names the counts around it', () => {
  let hidden = 0;
  let following = 0;
  always([anyMoves], (moves) =>
    play(moves, ({ before, change, after }) => {
      for (const [id, effect] of stockEffects(before, change)) {
        const on = (day) => ({
          before: oracle.onShelf(before, id, day),
          after: oracle.onShelf(after, id, day),
        });
        const { date } = effect.onDay;
        expect(effect).toMatchObject({ ...on(), onDay: on(date) });
        if (Array.isArray(change) || !change.record) continue;

        const moves = oracle
          .movesOf(after, id)
          .filter(({ type, shelf, isOpeningStock }) =>
            type === 'counts' ? !isOpeningStock : shelf !== 0,
          );
        const own = moves.findIndex(({ record }) => record.id === change.id);
        if (own < 0) continue;
        const laterCount = moves.slice(own + 1).findLast(({ type }) => type === 'counts');
        expect([date, effect.countedOn]).toEqual([moves[own].date, laterCount?.date]);
        if (laterCount) hidden += 1;
        const followsCount =
          change.type !== 'counts' &&
          moves.slice(0, own).some((move) => move.type === 'counts' && move.date === date);
        expect(effect.followsCount).toBe(followsCount);
        if (followsCount) following += 1;
      }
    }),
  );
  expect(hidden).toBeGreaterThan(100);
  expect(following).toBeGreaterThan(10);
});

test('a count, new or saved, expects what the books hold at its moment', () => {
  always([anyBooks, anyDay], (books, date) => {
    for (const count of [...books.counts, make.count({ date })]) {
      for (const { id } of books.products) {
        expect(expectedAt(books, id, count)).toBe(oracle.expectedAt(books, id, count));
      }
    }
  });
});

test('a new count line is an opening one until its product is counted or comes in', () => {
  always([anyMoves], (moves) =>
    play(moves, ({ after }) => {
      const entered = after.products.map((item) => make.counted(1, item));
      expect(countLines(after, make.newId(), entered).map((line) => line.opening)).toEqual(
        after.products.map(({ id }) => !oracle.hasComeIn(after, id)),
      );
    }),
  );
});

test('the statement matches a valuation made one unit at a time', () => {
  const timesUsed = {};
  always(
    [anyBooks, anyPeriod],
    (books, period) => {
      const figures = statementFigures(statementOf(books, period));
      expect(figures).toEqual(oracle.statement(books, period));
      for (const key in figures) timesUsed[key] = (timesUsed[key] ?? 0) + (figures[key] ? 1 : 0);
    },
    600,
  );
  expect(Object.keys(timesUsed).filter((key) => timesUsed[key] < 20)).toEqual([]);
});

test('what customers owe and have spent is net of their returns', () => {
  always([anyBooks], (books) => {
    const refunded = (sale) => sumOf(oracle.returnsOf(books, sale), ({ amount }) => amount);
    for (const sale of books.sales)
      expect(owedOn(books, sale)).toBe(oracle.stillToPay(books, sale));
    for (const { id } of books.customers) {
      const sales = books.sales.filter(({ customerId }) => customerId === id);
      expect(purchasesOf(books, id)).toMatchObject({
        total: sumOf(sales, (sale) => oracle.saleTotal(sale) - refunded(sale)),
        owed: sumOf(sales, (sale) => oracle.stillToPay(books, sale)),
      });
    }
  });
});

test('a change is refused exactly when it would break an order, a loan, a return, a count or a used product', () => {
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
    used: books.products.map(({ id }) => Boolean(firstUseOf(outlookOf(books), id))),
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
