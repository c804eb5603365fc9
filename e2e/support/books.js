// Books files, for the tests that start from records already entered.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

const fixture = (name) =>
  JSON.parse(readFileSync(new URL(`../../fixtures/${name}.json`, import.meta.url), 'utf8'));

// A year of trades, in format 1.
export const workedYear = () => fixture('trade-year');

// A year of counts, returns and settling up.
export const shelfYear = () => fixture('shelf-year');

// Where the worked year ends.
export const YEAR_END = {
  stock: {
    Red: 6,
    Pink: { onHand: 3, onOrder: 5, lent: 1 },
    Serum: { onHand: 4, borrowed: 1 },
    Plum: 2,
  },
  totals: {
    income: '$350.00',
    cost: '$388.00',
    expenses: '$15.00',
    tradeCash: '+$1.00',
    net: '−$52.00',
  },
};

export const record = (fields) => ({
  id: randomUUID(),
  createdAt: '2026-01-01T00:00:00.000Z',
  ...fields,
});

export function booksOf(collections) {
  const blank = Object.entries(workedYear()).map(([name, value]) => [
    name,
    Array.isArray(value) ? [] : value,
  ]);
  return { ...Object.fromEntries(blank), ...collections };
}

// `stock` maps each product to the number counted in on Jan 1. Each costs 10 and sells at 20.
export function stocked(stock, collections) {
  const products = Object.keys(stock).map((name) =>
    record({ name, defaultCost: 1000, retailPrice: 2000, lowStockAt: 2, archived: false }),
  );
  const counted = { date: '2026-01-01', direction: 'in', reason: 'count_correction' };
  const adjustments = products
    .filter(({ name }) => stock[name] > 0)
    .map(({ id, name }) => record({ ...counted, productId: id, qty: stock[name] }));
  return booksOf({ products, adjustments, ...collections });
}

export const numbered = (count, noun) =>
  Array.from({ length: count }, (_, index) => `${noun} ${String(index + 1).padStart(2, '0')}`);

export const customers = (count) => numbered(count, 'Customer').map((name) => record({ name }));

export const trips = (count) =>
  numbered(count, 'Trip').map((purpose) =>
    record({ purpose, date: '2026-03-01', miles: 100, roundTrip: false }),
  );
