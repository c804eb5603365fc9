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

test('the seed decides the books', () => {
  const text = (seed) => writeBooksFile(generateBooks({ seed }));
  expect(text(1) === text(1)).toBe(true);
  expect(text(1) === text(2)).toBe(false);
});
