import { readBooksFile } from '../src/files/backup.js';
import { profitOf } from '../src/money/profit.js';
import { settledQuantity } from '../src/trades/loans.js';
import { describeSettlement } from '../src/trades/wording.js';
import { allStock, booksWith, throughFile } from './support/books.js';
import * as oracle from './support/oracle.js';
import { always, anyBooks } from './support/plays.js';
import * as make from './support/records.js';

const { given, got, lend, pink, plum, settlement, units } = make;

const fromFormatOne = (books) =>
  readBooksFile(JSON.stringify({ format: 'direct-seller-books', version: 1, ...books }));

// Format 1 held a total for each product, and returned units among the lines.
function asFormatOne(books, trade) {
  if (!trade.loanId) return trade;
  const back = books.trades.find(({ id }) => id === trade.loanId).kind === 'lend' ? got : given;
  return {
    ...trade,
    settleUpId: undefined,
    clears: trade.clears.map((ways) => ({ productId: ways.productId, qty: settledQuantity(ways) })),
    lines: [
      ...trade.clears
        .filter((ways) => ways.returned > 0)
        .map((ways) => back(ways.returned, { id: ways.productId }, 1, 2)),
      ...trade.lines,
    ],
  };
}

test('random books of format 1 keep their on hand, what is owed and their cash', () => {
  let settlements = 0;
  always([anyBooks], (books) => {
    const loansAndSwaps = booksWith({ products: books.products, trades: books.trades });
    const upgraded = fromFormatOne({
      ...loansAndSwaps,
      trades: books.trades.map((trade) => asFormatOne(books, trade)),
    });
    expect(allStock(upgraded)).toEqual(oracle.stock(loansAndSwaps));
    expect(profitOf(upgraded).totals).toEqual(oracle.profit(loansAndSwaps));
    expect(throughFile(upgraded)).toEqual(upgraded);
    settlements += upgraded.trades.filter((trade) => trade.loanId).length;
  });
  expect(settlements).toBeGreaterThan(100);
});

test.each([
  [[got(1, pink)], 0, '1 Pink returned · 2 Pink written off'],
  [[], 2000, '3 Pink paid for'],
  [[got(1, pink), got(1, plum)], 1000, '1 Pink returned · 1 Plum in place of 2 Pink'],
  [[got(3, pink), got(1, plum)], 0, '3 Pink returned · 1 Plum as well'],
  [[got(4, pink)], 0, '4 Pink in place of 3 Pink'],
])('the ways become what the history showed (%#)', (lines, cash, words) => {
  const loan = lend({ lines: [given(4, pink)] });
  const books = fromFormatOne(
    booksWith({ trades: [loan, settlement(loan, { lines, cash, clears: [units(3, pink)] })] }),
  );
  expect(describeSettlement(books, books.trades[1])).toBe(words);
});

test('an adjustment takes its product’s cost', () => {
  const adjustment = make.adjustment({ ...units(1, plum), unitCost: undefined });
  expect(fromFormatOne(booksWith({ adjustments: [adjustment] })).adjustments[0].unitCost).toBe(
    1100,
  );
});
