import { recentDistributors } from '../src/trades/distributors.js';
import { balanceReceipt, tradeReceipt } from '../src/trades/receipts.js';
import { booksWith } from './support/books.js';
import { fixtureBooks } from './support/fixtures.js';
import {
  borrow,
  cleared,
  given,
  got,
  lend,
  pink,
  red,
  settlement,
  swap,
} from './support/records.js';

const year = fixtureBooks('trade-year');

const linesOf = (books, trade) => tradeReceipt(books, trade).split('\n');
const receiptOn = (day) =>
  linesOf(
    year,
    year.trades.find(({ date }) => date === day),
  );

function balanceOf(trades) {
  const books = booksWith({ trades });
  return balanceReceipt(books, recentDistributors(books)[0], '2026-12-31').split('\n');
}

test('a swap’s receipt says who, when, what moved and who paid', () => {
  expect(receiptOn('2026-11-01')).toEqual([
    'Swap with Distributor A, Nov 1, 2026',
    'I gave:',
    '• 1 Plum',
    'I got:',
    '• 1 Serum',
    'I paid $14.00',
  ]);
});

test('a loan’s receipt gives its due date, each settlement and what is owed now', () => {
  expect(receiptOn('2026-03-01')).toEqual([
    'Lent to Distributor A, Mar 1, 2026',
    'I gave:',
    '• 4 Pink',
    'Due Apr 1, 2026',
    'Settled:',
    '• Mar 20, 2026: 1 Pink returned',
    '• Jun 1, 2026: 1 Plum in place of 1 Pink',
    '• Jul 15, 2026: 1 Pink paid for · I received $10.00',
    'Distributor A still owes me:',
    '• 1 Pink',
  ]);
});

test('a settlement’s receipt names its loan and what is left of it', () => {
  expect(receiptOn('2026-09-02')).toEqual([
    'Returned to Distributor B, Sep 2, 2026',
    'Loan of Apr 2, 2026: 1 Serum returned',
    'I gave:',
    '• 1 Serum',
    'I still owe Distributor B:',
    '• 1 Serum',
  ]);
  expect(receiptOn('2026-07-15')).toContain('I received $10.00');
  expect(receiptOn('2026-03-20').at(-1)).toBe('• 3 Pink');
});

test('a receipt sums repeated lines and leaves out the private note', () => {
  const trade = swap({ note: 'Private', lines: [given(1, red), given(2, red)] });
  expect(linesOf(booksWith({ trades: [trade] }), trade).slice(1)).toEqual(['I gave:', '• 3 Red']);
});

test('an open balance sums the loans each way without netting them', () => {
  const trades = [
    lend({ lines: [given(2, pink)] }),
    lend({ lines: [given(1, pink, 1250)] }),
    borrow({ lines: [got(1, pink)] }),
  ];
  expect(balanceOf(trades)).toEqual([
    'Balance with Distributor A, Dec 31, 2026',
    'Distributor A still owes me ($32.50 at cost):',
    '• 3 Pink',
    'I still owe Distributor A ($10.00 at cost):',
    '• 1 Pink',
    'Over all our trades, at cost and after cash: Distributor A is ahead by $22.50.',
  ]);
});

test('a balance includes the cash, so a swap that was paid for is even', () => {
  expect(balanceOf([swap({ cash: 8600, lines: [given(1, red, 8600)] })]).slice(2)).toEqual([
    'Cash so far:',
    '• I received $86.00',
    'Over all our trades, at cost and after cash: We are even.',
  ]);
});

test('a closed loan owes nothing', () => {
  const loan = lend({ lines: [given(1, pink)] });
  const trades = [loan, settlement(loan, { clears: [cleared(1, pink)] })];
  expect(linesOf(booksWith({ trades }), loan).at(-1)).toBe('Nothing is still owed.');
  expect(balanceOf(trades)[1]).toBe('Nothing is owed either way.');
});
