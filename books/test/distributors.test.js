import { distributorOf, recentDistributors, standingWith } from '../src/trades/distributors.js';
import { evenCash } from '../src/trades/value.js';
import { booksWith, save } from './support/books.js';
import { fixtureBooks, named } from './support/fixtures.js';
import {
  cleared,
  given,
  got,
  lend,
  pink,
  plum,
  red,
  settlement,
  swap,
  units,
} from './support/records.js';

const swapWith = (distributor, fields) => swap({ distributor, lines: [given(1, red)], ...fields });
const namesOf = (trades) => recentDistributors(booksWith({ trades })).map(({ name }) => name);

test.each([
  ['Distributor A', 'DISTRIBUTOR a'],
  ['Distributor A', 'Distributor \u00a0 A'],
  ['Distributor A', 'DistributorA'],
  ["Dee O'Neil", 'Dee O’Neil'],
  ['Zoé-Ann', 'Zoe Ann'],
  ['Distributor É', 'distributor e\u0301'],
  ['Διανομέας Β', 'ΔΙΑΝΟΜΈΑΣ Β'],
])('%j and %j are one person, shown as first spelled', (first, second) => {
  expect(namesOf([swapWith(first), swapWith(second, { date: '2026-01-01' })])).toEqual([first]);
});

test('distributors come most recent first, and a settlement counts as dealing with them', () => {
  const loan = lend({ date: '2026-01-01', lines: [given(1, pink)] });
  const trades = [loan, swapWith('Distributor B', { date: '2026-02-01' })];
  expect(namesOf(trades)).toEqual(['Distributor B', 'Distributor A']);
  const settled = settlement(loan, { date: '2026-03-01', clears: [cleared(1, pink)] });
  expect(namesOf([...trades, settled])).toEqual(['Distributor A', 'Distributor B']);
});

test('a settlement follows its loan to another distributor', () => {
  const loan = lend({ lines: [given(1, pink)] });
  const settled = settlement(loan, { clears: [cleared(1, pink)] });
  const books = booksWith({ trades: [loan, settled] });
  expect(distributorOf(books, settled).name).toBe('Distributor A');
  const moved = save(books, 'trades', { ...loan, distributor: 'Distributor B' });
  expect(distributorOf(moved, settled).name).toBe('Distributor B');
});

test('each distributor’s standing sums all of their trades in the worked year', () => {
  const year = fixtureBooks('trade-year');
  const [a, b] = recentDistributors(year).map((distributor) => standingWith(year, distributor));
  expect(a).toMatchObject({
    theyOwe: { lines: [units(1, named(year, 'Pink'))], cost: 1000 },
    youOwe: { lines: [], cost: 0 },
    cashReceived: 1000,
    cashPaid: 1400,
    value: { cost: { given: 7100, received: 6800 }, retail: { given: 14200, received: 13600 } },
  });
  expect(b).toMatchObject({
    theyOwe: { lines: [], cost: 0 },
    youOwe: { lines: [units(1, named(year, 'Serum'))], cost: 2500 },
    cashReceived: 500,
    cashPaid: 0,
    value: { cost: { given: 5000, received: 7000, difference: 2000 } },
  });
});

test('whoever gets the greater value at cost pays the difference', () => {
  expect(evenCash([given(2, red), got(2, plum)])).toBe(-200);
  expect(evenCash([got(2, red), given(2, plum)])).toBe(200);
  expect(evenCash([got(1, red), given(1, pink)])).toBe(0);
});
