import fc from 'fast-check';
import { sumOf } from '../src/collections.js';
import { shiftDays } from '../src/money/periods.js';
import { ALL_TIME, profitOf } from '../src/money/profit.js';
import { refundOffered, returnableOf } from '../src/money/refunds.js';
import { statementFigures, statementOf } from '../src/money/statement.js';
import { sectionsOf } from '../src/money/statementWording.js';
import { receivedOn } from '../src/records/types/order.js';
import { timelineOf } from '../src/stock/timeline.js';
import { valuationOf } from '../src/stock/valuation.js';
import { loanOf } from '../src/trades/loans.js';
import { returningAll } from '../src/trades/settlements.js';
import { allStock, commit, save } from './support/books.js';
import * as oracle from './support/oracle.js';
import * as plays from './support/plays.js';
import * as make from './support/records.js';

const { always, anyBooks, anyDay, anyMove, anyMoves, anyPeriod, changeFor, DAYS, play } = plays;

const newRecord = (books, move, type) => changeFor(books, { ...move, action: 'add', type }).record;

const withoutCountsAfter = (books, day) => ({
  ...books,
  counts: books.counts.filter(({ date }) => date <= day),
});

const figuresOf = (books, period) => statementFigures(statementOf(books, period));

test('just after a count the balance is the number counted, whatever else changes', () => {
  let seen = 0;
  always([anyMoves], (moves) =>
    play(moves, ({ after }) => {
      for (const { id, productId, counted } of after.counts.flatMap((count) => count.lines)) {
        const { balance } = timelineOf(after, productId).findLast(({ line }) => line.id === id);
        expect(balance).toBe(counted);
        seen += 1;
      }
    }),
  );
  expect(seen).toBeGreaterThan(1000);
});

test('an order received in any number of parts ends as one received whole', () => {
  const anyDeliveries = fc.infiniteStream(anyMove);
  let split = 0;
  always([anyBooks, anyMove, anyDeliveries], (any, move, deliveries) => {
    const books = withoutCountsAfter(any, move.day);
    const order = newRecord(books, { ...move, flag: false }, 'orders');
    fc.pre(oracle.allows(books, { type: 'orders', id: order.id, record: order }));
    const ordered = save(books, 'orders', order);

    let inParts = ordered;
    for (let rest = order; rest;) {
      const action = plays.receivingPart(rest, deliveries.next().value);
      inParts = commit(inParts, action);
      rest = action[1]?.record;
      if (rest) split += 1;
    }
    const whole = save(ordered, 'orders', receivedOn(order, move.day, make.stamp().createdAt));
    expect(allStock(inParts)).toEqual(allStock(whole));
    expect(profitOf(inParts)).toEqual(profitOf(whole));
    expect(figuresOf(inParts, ALL_TIME).taxPrepaid).toBe(figuresOf(whole, ALL_TIME).taxPrepaid);
  });
  expect(split).toBeGreaterThan(50);
});

test('a sale returned a unit at a time leaves on hand as it was, and its shipping as income', () => {
  always([anyBooks, anyMove, fc.infiniteStream(fc.nat())], (any, move, picks) => {
    const books = withoutCountsAfter(any, move.day);
    const sale = newRecord(books, move, 'sales');
    const held = sale.lines.flatMap(({ qty, productId }) => Array(qty).fill({ id: productId }));

    let after = save(books, 'sales', sale, plays.PREMIUM);
    while (held.length > 0) {
      const [item] = held.splice(picks.next().value % held.length, 1);
      const lines = [make.broughtBack(1, item)];
      const refund = refundOffered(returnableOf(after, sale), lines);
      after = save(after, 'returns', make.customerReturn(sale, { ...refund, lines }));
    }
    expect(allStock(after)).toEqual(allStock(books));
    expect(profitOf(after).totals.income).toBe(
      profitOf(books).totals.income + sale.shippingCharged,
    );
    expect(figuresOf(after, ALL_TIME).taxCollected).toBe(figuresOf(books, ALL_TIME).taxCollected);
  });
});

test('a period closes with the stock that the next opens with, and the two add up to the whole', () => {
  always([anyBooks, anyPeriod, anyDay], (books, { from, to }, day) => {
    fc.pre(from <= day && day < to);
    const [first, second, whole] = [
      { from, to: day },
      { from: shiftDays(day, 1), to },
      { from, to },
    ].map((period) => {
      const { expensesByCategory, ...figures } = figuresOf(books, period);
      return { ...figures, ...expensesByCategory };
    });
    expect(second.openingStock).toBe(first.closingStock);
    const added = Object.keys(whole).map((key) => [key, (first[key] ?? 0) + (second[key] ?? 0)]);
    expect(whole).toEqual({
      ...Object.fromEntries(added),
      openingStock: first.openingStock,
      closingStock: second.closingStock,
    });
  });
});

test('lending or borrowing, and returning it, changes no product’s value on any day', () => {
  const valuesOf = (books) =>
    books.products.map(({ id }) =>
      DAYS.map((to) => valuationOf(books, id, { from: to, to }).closing),
    );
  always([anyBooks, anyMove, anyDay], (any, move, day) => {
    const books = withoutCountsAfter(any, move.day);
    const loan = newRecord(books, move, 'trades');
    fc.pre(loan.kind !== 'swap' && loan.date <= day);
    const lent = save(books, 'trades', loan);
    const returned = save(lent, 'trades', returningAll(loanOf(lent, loan.id), make.stamp(), day));
    expect(valuesOf(lent)).toEqual(valuesOf(books));
    expect(valuesOf(returned)).toEqual(valuesOf(books));
  });
});

test('every row of the statement is the sum of its items, which lie in its period', () => {
  always([anyBooks, anyPeriod], (books, period) => {
    const statement = statementOf(books, period);
    const shown = sectionsOf(statement).flatMap(({ rows, total }) => [...rows, total ?? []].flat());
    for (const { total, items } of [...shown, statement.rowOf('profitAfterStock')]) {
      expect(sumOf(items, (item) => item.amount)).toBe(total);
      expect(items.filter(({ date }) => date < period.from || date > period.to)).toEqual([]);
    }
    expect(sumOf(statement.categories, (row) => row.total)).toBe(statement.rowOf('expenses').total);
  });
});

test('profit after stock follows from Home’s totals and the stock rows', () => {
  always([anyBooks, anyPeriod], (books, period) => {
    const { income, costOfGoods, expenses, tradeCash } = profitOf(books, period).totals;
    const its = figuresOf(books, period);
    expect(its.costOfGoodsSold).toBe(
      its.openingStock + its.stockBroughtIn + costOfGoods - its.personalUse - its.closingStock,
    );
    expect(its.profitAfterStock).toBe(income - its.costOfGoodsSold - expenses + tradeCash);
  });
});
