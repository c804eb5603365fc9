import { deleting, saving } from '../src/records/actions.js';
import { checkAction } from '../src/records/check.js';
import { booksWith, refusalOf, remove, save, stockOf, throughFile } from './support/books.js';
import { applied } from './support/oracle.js';
import * as make from './support/records.js';

const { borrow, given, got, lend, pink, plum, red, settlement, swap, cleared } = make;

// Of 3 Pink and 1 Red lent on Mar 1, 2 Pink came back on Mar 20.
const loan = lend({ date: '2026-03-01', lines: [given(3, pink), given(1, red)] });
const back = settlement(loan, {
  date: '2026-03-20',
  clears: [cleared(2, pink, 'returned')],
  lines: [got(1, plum)],
});
const swapped = swap({ lines: [given(1, pink)] });
const books = booksWith({ trades: [loan, back, swapped] });

const adding = (trade) => saving('trades', trade);
const settling = (fields) => adding(settlement(loan, { clears: [cleared(1, pink)], ...fields }));
const editingLoan = (fields) => adding({ ...loan, ...fields });
const out = () => [given(1, pink)];

test.each([
  ['clearing more than is owed', settling({ clears: [cleared(2, pink)] }), /still owed/],
  ['clearing 1 and 1 of 1', settling({ clears: [cleared(1, red), cleared(1, red)] }), /only 1 is/],
  [
    'clearing a product not on the loan',
    settling({ clears: [cleared(1, plum)] }),
    /Plum is not on/,
  ],
  [
    'replacing with nothing',
    settling({ clears: [cleared(1, pink, 'replaced')] }),
    /took its place/,
  ],
  ['clearing nothing', settling({ clears: [] }), /at least one unit/],
  ['clearing 0 units', settling({ clears: [cleared(0, pink)] }), /at least 1/],
  ['a settlement before its loan', settling({ date: '2026-02-28' }), /Mar 1, 2026 or later/],
  ['a settlement that moves with its loan', settling({ lines: out() }), /opposite/],
  ['a settlement of a swap', settling({ loanId: swapped.id }), /lend or a borrow/],
  ['a settlement of a settlement', settling({ loanId: back.id }), /lend or a borrow/],
  ['a settlement of no loan', settling({ loanId: undefined }), /needs its loan/],
  ['a settlement with a distributor', settling({ distributor: 'Distributor B' }), /its loan’s/],
  ['raising a settlement too far', adding({ ...back, clears: [cleared(4, pink)] }), /only 3 are/],
  ['a swap of nothing', adding(swap({ cash: 500, lines: [] })), /at least one product/],
  ['a swap with nobody', adding(swap({ distributor: ' ', lines: out() })), /distributor’s name/],
  ['a swap that falls due', adding(swap({ dueDate: '2026-04-01', lines: out() })), /due date/],
  ['a swap that clears', adding(swap({ clears: [cleared(1, pink)], lines: out() })), /Only a sett/],
  ['a lend that gets', adding(lend({ lines: [...out(), got(1, red)] })), /lend only gives/],
  ['a borrow that gives', adding(borrow({ lines: out() })), /borrow only gets/],
  ['cash on a loan', adding(lend({ cash: 1, lines: out() })), /no cash/],
  ['a loan due before its date', editingLoan({ dueDate: '2026-02-28' }), /due date cannot/],
])('%s is refused, in a save and in a file', (_, change, reason) => {
  expect(refusalOf(() => checkAction(books, change))).toMatch(reason);
  expect(refusalOf(() => throughFile(applied(books, change)))).toMatch(reason);
});

// A file cannot tell which of the two was edited, so it blames the settlement.
test.each([
  ['shrunk below what is settled', editingLoan({ lines: out() }), /at least 2/, /still owed/],
  ['stripped of a product', editingLoan({ lines: [given(1, red)] }), /must stay/, /not on this/],
  ['moved past a settlement', editingLoan({ date: '2026-03-21' }), /come after/, /come before/],
  ['made a swap', editingLoan({ kind: 'swap' }), /become a swap/, /lend or a borrow/],
  ['made a borrow', editingLoan({ kind: 'borrow', lines: [got(3, pink)] }), /become/, /opposite/],
  ['deleted', deleting('trades', loan.id), /1 settlement first/, /not in the books/],
])('a loan with a settlement cannot be %s', (_, change, inSave, inFile) => {
  expect(refusalOf(() => checkAction(books, change))).toMatch(inSave);
  const message = refusalOf(() => throughFile(applied(books, change)));
  expect(message).toMatch(inFile);
  expect(message).toContain(back.id);
});

test.each([
  [
    'settling the rest on the loan’s own day',
    settling({ clears: [cleared(1, pink), cleared(1, red)] }),
  ],
  ['cash of either sign on a settlement', settling({ cash: -1000 })],
  ['raising a settlement to the whole loan', adding({ ...back, clears: [cleared(3, pink)] })],
  ['shrinking a loan to what is settled', editingLoan({ lines: [given(1, pink), given(1, pink)] })],
  ['moving a loan to its settlement’s day', editingLoan({ date: '2026-03-20' })],
  ['a swap with a product on both sides', adding(swap({ lines: [given(2, red), got(1, red)] }))],
])('%s is allowed, in a save and in a file', (_, change) => {
  expect(refusalOf(() => checkAction(books, change))).toBeNull();
  expect(refusalOf(() => throughFile(applied(books, change)))).toBeNull();
});

test('a loan can be deleted once its settlements are', () => {
  expect(remove(remove(books, 'trades', back), 'trades', loan).trades).toEqual([swapped]);
});

test('a loan of an archived product can still be settled', () => {
  const archived = save(books, 'products', { ...pink, archived: true });
  expect(stockOf(save(archived, 'trades', settling().record), pink).lent).toBe(0);
});
