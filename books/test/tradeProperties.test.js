import fc from 'fast-check';
import { profitOf } from '../src/money/profit.js';
import { deleting } from '../src/records/actions.js';
import { TYPE_NAMES } from '../src/records/recordTypes.js';
import { stockEffects } from '../src/stock/effects.js';
import { historyOf } from '../src/stock/timeline.js';
import { loanOf } from '../src/trades/loans.js';
import { returningAll } from '../src/trades/settlements.js';
import { allStock, booksWith, commit, save, stockOf } from './support/books.js';
import { allows } from './support/oracle.js';
import { always, anyBooks, anyMove, anyMoves, changeFor, play, PREMIUM } from './support/plays.js';
import * as make from './support/records.js';

const figuresOf = (books) => ({ stock: allStock(books), ...profitOf(books) });

/** The same records entered one by one into new books, each after those that it needs. */
function enteredAfresh(books, arrange = (entries) => entries) {
  const entries = TYPE_NAMES.flatMap((type) => books[type].map((record) => ({ type, record })));
  const turn = ({ type, record }) =>
    type === 'products' ? 0 : record.loanId || record.saleId ? 2 : 1;
  return arrange(entries)
    .sort((a, b) => turn(a) - turn(b))
    .reduce(
      (fresh, { type, record }) => save(fresh, type, record, PREMIUM),
      booksWith({ products: [] }),
    );
}

const mirrored = (trade) => ({
  ...trade,
  kind: { lend: 'borrow', borrow: 'lend' }[trade.kind] ?? trade.kind,
  cash: 0 - trade.cash,
  lines: trade.lines.map((line) => ({
    ...line,
    direction: line.direction === 'in' ? 'out' : 'in',
  })),
});

test('trades and their mirror images in the other seller’s books sum to zero', () => {
  always([anyBooks], ({ products, trades }) => {
    const mine = booksWith({ products, trades });
    const theirs = enteredAfresh(booksWith({ products, trades: trades.map(mirrored) }));
    for (const item of products) {
      const { onHand, lent, borrowed } = stockOf(mine, item);
      expect(stockOf(theirs, item)).toMatchObject({
        onHand: 0 - onHand,
        lent: borrowed,
        borrowed: lent,
      });
    }
    expect(profitOf(mine).totals.net + profitOf(theirs).totals.net).toBe(0);
  });
});

test('a loan followed by its full return leaves every figure as it was and nothing owed', () => {
  always([anyBooks, anyMove], (books, move) => {
    const { record: loan } = changeFor(books, { ...move, action: 'add', type: 'trades' });
    fc.pre(loan.kind !== 'swap');
    const lent = save(books, 'trades', loan);
    const balance = loanOf(lent, loan.id);
    const returned = save(lent, 'trades', returningAll(balance, make.stamp(), loan.date));
    expect(figuresOf(returned)).toEqual(figuresOf(books));
    expect(loanOf(returned, loan.id)).toMatchObject({ open: false, owing: [], owedCost: 0 });
  });
});

test('edits leave the figures as if the new versions had been entered in the first place', () => {
  always([anyMoves], (moves) => {
    // Reading the figures at each step makes every edit patch them.
    const books = play(moves, ({ after }) => figuresOf(after));
    expect(figuresOf(books)).toEqual(figuresOf(enteredAfresh(books)));
  });
});

test('an allowed delete leaves the figures as if the trade had never been entered', () => {
  always([anyBooks], (books) => {
    figuresOf(books);
    for (const { id } of books.trades) {
      if (!allows(books, deleting('trades', id))) continue;
      const never = { ...books, trades: books.trades.filter((trade) => trade.id !== id) };
      expect(figuresOf(commit(books, deleting('trades', id)))).toEqual(figuresOf(never));
    }
  });
});

test('the order of entry never changes a total', () => {
  always([anyBooks, fc.infiniteStream(fc.nat())], (books, ranks) => {
    const shuffled = (entries) =>
      entries
        .map((entry) => ({ ...entry, rank: ranks.next().value }))
        .sort((a, b) => a.rank - b.rank);
    expect(figuresOf(enteredAfresh(books, shuffled))).toEqual(figuresOf(books));
  });
});

test('the last balance in a history is on hand', () => {
  always([anyBooks], (books) => {
    for (const item of books.products) {
      expect(historyOf(books, item.id).at(-1)?.balance ?? 0).toBe(stockOf(books, item).onHand);
    }
  });
});

test('the preview is exactly the on hand after saving, and leaves out no product that moves', () => {
  always([anyMoves], (moves) =>
    play(moves, ({ before, change, after }) => {
      const effects = stockEffects(before, change);
      for (const item of before.products) {
        const was = stockOf(before, item).onHand;
        expect(effects.get(item.id) ?? { before: was, after: was }).toMatchObject({
          before: was,
          after: stockOf(after, item).onHand,
        });
      }
    }),
  );
});
