import { readBooksFile, writeBooksFile } from '../../books/src/files/backup.js';
import { RECORD_TYPES, typesWith } from '../../books/src/records/recordTypes.js';
import { stockLookup } from '../../books/src/stock/onHand.js';
import { openLoans, overdueLoans } from '../../books/src/trades/loans.js';
import { generateBooks } from './generate.js';

const today = '2028-02-29';

test.each([
  ['usual', 500, 2000],
  ['large', 5000, 20000],
  ['manyProducts', 5000, 2000],
])('the %s books are a valid, lifelike books file', (size, products, sales) => {
  const books = readBooksFile(writeBooksFile(generateBooks({ seed: 7, size, today })));
  expect([books.products.length, books.sales.length]).toEqual([products, sales]);

  const dates = typesWith('dateOf').flatMap((type) => books[type].map(RECORD_TYPES[type].dateOf));
  expect(dates.sort().at(-1)).toBe(today);

  const stockOf = stockLookup(books);
  const short = books.products.filter(({ id }) => stockOf(id).onHand < 0);
  expect(short.length).toBeLessThan(products / 20);
  expect(overdueLoans(books, today).length).toBeGreaterThan(0);
  expect(openLoans(books).length).toBeGreaterThan(overdueLoans(books, today).length);
});

const NEW_IN_FORMAT_TWO = {
  counts: ({ counts }) => counts.length > 0,
  'opening stock': ({ counts }) => counts.some(({ lines }) => lines.every((line) => line.opening)),
  'customer returns': ({ returns }) => returns.some(({ kind }) => kind === 'customer'),
  'company returns': ({ returns }) => returns.some(({ kind }) => kind === 'company'),
  chargebacks: ({ commissions }) => commissions.some(({ reversed }) => reversed),
  'refunded expenses': ({ expenses }) => expenses.some(({ reversed }) => reversed),
  'order discounts': ({ orders }) => orders.some(({ discount }) => discount > 0),
  'order tax': ({ orders }) => orders.some(({ tax }) => tax > 0),
  'times of arrival': ({ orders }) => orders.some(({ receivedAt }) => receivedAt),
  'settling up': ({ trades }) => trades.some(({ settleUpId }) => settleUpId),
};

const newThingsIn = (books) =>
  Object.keys(NEW_IN_FORMAT_TWO).filter((name) => NEW_IN_FORMAT_TWO[name](books));

test('the books use all that format 2 adds, and most products are counted each year', () => {
  const books = generateBooks();
  expect(newThingsIn(books)).toEqual(Object.keys(NEW_IN_FORMAT_TWO));
  const ofMost = books.counts.filter(({ lines }) => lines.length > 0.8 * books.products.length);
  expect(ofMost.map(({ date }) => date)).toEqual(['2023-12-31', '2024-12-31', '2025-12-31']);
});

test('in format 1 they have none of its fields, and can be read', () => {
  const text = writeBooksFile(generateBooks({ format: 1 }));
  const file = JSON.parse(text);
  expect(file.version).toBe(1);
  expect(text.match(/"(counts|returns|reversed|tax|receivedAt|returned|settleUpId)":/)).toBeNull();
  expect([file.orders[0].discount, file.adjustments[0].unitCost]).toEqual([undefined, undefined]);
  expect(newThingsIn(readBooksFile(text))).toEqual([]);
});

test('there is no other format', () => {
  expect(() => generateBooks({ format: 0 })).toThrow(/format needs to be 1 or/);
});

test('the seed decides the books', () => {
  const text = (seed) => writeBooksFile(generateBooks({ seed }));
  expect(text(1) === text(1)).toBe(true);
  expect(text(1) === text(2)).toBe(false);
});
