import { jest } from '@jest/globals';
import fc from 'fast-check';
import { checkFileSize, readBooksFile, writeBooksFile } from '../src/files/backup.js';
import { emptyBooks } from '../src/records/books.js';
import { booksWith, refusalOf, throughFile } from './support/books.js';
import { fixtureText } from './support/fixtures.js';
import { always, anyBooks } from './support/plays.js';
import { expense, many, mileageRate, newId } from './support/records.js';

const text = fixtureText('backup-v1');
const refusalOfText = (content) => refusalOf(() => readBooksFile(content));

function altered(alter) {
  const file = JSON.parse(text);
  alter(file);
  return JSON.stringify(file);
}

test('any books come back from their file unchanged', () => {
  expect(throughFile(emptyBooks())).toEqual(emptyBooks());
  always([anyBooks], (books) => expect(throughFile(books)).toEqual(books));
});

test('a backup of format 1 is read and written back with every field', () => {
  expect(JSON.parse(writeBooksFile(readBooksFile(text)))).toMatchObject({
    ...JSON.parse(text),
    version: expect.any(Number),
    // A settlement's clears and lines take another form.
    trades: JSON.parse(text).trades.map(({ clears, lines, ...trade }) =>
      clears ? trade : { ...trade, lines },
    ),
  });
});

test('a byte-order mark and Windows line ends make no difference', () => {
  expect(readBooksFile(`\ufeff${text.replace(/\r?\n/g, '\r\n')}`)).toEqual(readBooksFile(text));
});

test('a settlement may stand before its loan', () => {
  const { trades } = readBooksFile(altered((file) => file.trades.reverse()));
  expect(trades).toEqual(readBooksFile(text).trades.reverse());
});

test('entry times in other zones are put in one form, so that they sort', () => {
  const file = altered(({ sales }) => (sales[0].createdAt = '2026-01-01T01:00:00+05:00'));
  expect(readBooksFile(file).sales[0].createdAt).toBe('2025-12-31T20:00:00.000Z');
});

test('a sale to a customer who is gone is kept', () => {
  const books = readBooksFile(altered((file) => (file.customers = [])));
  expect(books.sales).toEqual(readBooksFile(text).sales);
});

test.each([
  ['empty', ' \n', /empty/],
  ['cut short', text.slice(0, text.length / 2), /damaged or cut short/],
  ['cut very short', text.slice(0, 20), /damaged or cut short/],
  ['dated another way', altered((file) => (file.sales[0].date = '05/01/2026')), /like 2026-03-05/],
  ['a spreadsheet', 'Date,Amount\r\n2026-01-01,5', /not a backup/],
  ['other JSON', '{"version":1}', /not a backup/],
  ['null', 'null', /not a backup/],
  ['newer', altered((file) => (file.version = 1000)), /newer version/],
  ['without a version', altered((file) => delete file.version), /no valid version/],
  ['without its sales', altered((file) => delete file.sales), /no list of sales/],
  ['without settings', altered((file) => delete file.settings), /settings are missing/],
  ['in no currency', altered((file) => (file.settings.currency = 'ABC')), /Settings: currency/],
  ['holding a null', altered((file) => file.sales.unshift(null)), /Sale number 1: .*not a record/],
])('a file that is %s is refused with the cause', (_, content, cause) => {
  expect(refusalOfText(content)).toMatch(cause);
});

test.each([
  ['orders', (order) => (order.lines[0].productId = newId()), /not in the books/],
  ['sales', (sale) => (sale.lines[0].productId = newId()), /not in the books/],
  ['trades', (trade) => (trade.lines[0].productId = newId()), /not in the books/],
  ['adjustments', (adjustment) => (adjustment.productId = newId()), /not in the books/],
  ['expenses', (expense, file) => file.expenses.push(expense), /used twice/],
  ['expenses', (expense, file) => (expense.id = file.products[0].id), /used twice/],
  ['sales', (sale, file) => (sale.lines[0].id = file.orders[0].lines[0].id), /used twice/],
  ['sales', (sale) => (sale.lines[0].qty = -1), /lines\[0\]\.qty/],
  ['sales', (sale) => delete sale.createdAt, /createdAt/],
  ['mileageRates', ({ year }, file) => file.mileageRates.push(mileageRate({ year })), /already/],
])('a fault in %s names the record and the cause (%#)', (type, spoil, cause) => {
  const content = altered((file) => spoil(file[type][0], file));
  expect(refusalOfText(content)).toMatch(cause);
  expect(refusalOfText(content)).toContain(JSON.parse(content)[type][0].id);
});

test('a file may be 64 MB and no more', () => {
  expect(refusalOf(() => checkFileSize(64 * 2 ** 20))).toBeNull();
  expect(refusalOf(() => checkFileSize(64 * 2 ** 20 + 1))).toMatch(/over 64 MB/);
});

test('a file cut short anywhere is refused', () => {
  always([fc.nat(text.trimEnd().length - 1)], (length) => {
    expect(refusalOfText(text.slice(0, length))).toEqual(expect.any(String));
  });
});

test('junk in any one place is refused or harmless, and never a crash', () => {
  const pathsOf = (value) =>
    Object.entries(typeof value === 'object' ? value : {}).flatMap(([key, inner]) => [
      [key],
      ...pathsOf(inner).map((path) => [key, ...path]),
    ]);
  const junk = [undefined, null, '', 'x', -1, 0.5, 1e300, true, [], [null], {}];
  always(
    [fc.constantFrom(...pathsOf(JSON.parse(text))), fc.constantFrom(...junk)],
    (path, value) => {
      const content = altered((file) => {
        path.slice(0, -1).reduce((inner, key) => inner[key], file)[path.at(-1)] = value;
      });
      if (refusalOfText(content)) return;
      const books = readBooksFile(content);
      expect(throughFile(books)).toEqual(books);
    },
    2000,
  );
});

test('an entry time that no backup could hold again is refused', () => {
  const file = altered(({ sales }) => (sales[0].createdAt = '9999-12-31T23:59:59-23:00'));
  expect(refusalOfText(file)).toMatch(/createdAt: This time is outside/);
});

test.each(['[', '{},', '{"a":', '0,'])(
  'megabytes of %j are refused before they are parsed',
  (unit) => {
    const parse = jest.spyOn(JSON, 'parse');
    const junk = `{"format":"direct-seller-books","version":1,"sales":[${unit.repeat(2 ** 22)}`;
    expect(refusalOfText(junk)).toMatch(/not a backup/);
    expect(parse).not.toHaveBeenCalled();
    parse.mockRestore();
  },
);

test('notes of nothing but brackets, commas and quotes are only text', () => {
  const note = '[{,"\\'.repeat(400);
  const books = booksWith({ expenses: many(100, () => expense({ note })) });
  expect(throughFile(books)).toEqual(books);
});
