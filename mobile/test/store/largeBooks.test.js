import { checkFileSize, writeBooksFile } from '@mlm/books/files/backup';
import { ALL_TIME, profitOf } from '@mlm/books/money/profit';
import { statementOf } from '@mlm/books/money/statement';
import { deleting } from '@mlm/books/records/actions';
import { countLines } from '@mlm/books/stock/counts';
import { stockLookup } from '@mlm/books/stock/onHand';
import * as stores from './support/stores';

const { booksOnDisk, booksWith, createFakeAsyncStorage, make, openStore, restore, save } = stores;
const { many, pink, red, sold } = make;

// The app raises Android's cap on the whole store, but nothing can raise its limit on one value.
const android = () => createFakeAsyncStorage('android', { capacity: 256 * 2 ** 20 });

const largestValue = (storage) =>
  Math.max(...Object.values(storage.dump()).map((value) => Buffer.byteLength(value)));

test('20,000 sales restore, take more saves and reopen in pages that Android can read', async () => {
  const storage = android();
  const newSale = () => make.sale({ lines: [sold(1, red), sold(2, pink)] });
  const sales = many(20_000, newSale);
  const store = await openStore(storage);
  await restore(store, booksWith({ sales: sales.slice(0, 19_500) }));
  for (const sale of sales.slice(19_500)) await save(store, 'sales', sale);
  await save(store, 'sales', { ...sales[0], discount: 500 });

  const books = await booksOnDisk(storage);
  expect(books.sales.map(({ id }) => id)).toEqual(sales.map(({ id }) => id));
  expect(profitOf(books).totals.income).toBe(20_000 * 6000 - 500);
  expect(stockLookup(books)(pink.id).onHand).toBe(-40_000);
  expect(storage.used()).toBeGreaterThan(6 * 2 ** 20);
  expect(largestValue(storage)).toBeLessThan(66_000);
});

test('edits cannot grow a page past what Android can read', async () => {
  const storage = android();
  const expenses = many(450, () => make.expense());
  const store = await openStore(storage);
  await restore(store, booksWith({ expenses }));
  // Three bytes a character is the most that UTF-8 takes for one unit of a string's length.
  const note = '語'.repeat(2000);
  const edits = await Promise.allSettled(
    expenses.map((expense) => save(store, 'expenses', { ...expense, note })),
  );
  const books = await booksOnDisk(storage);
  expect(books.expenses.map((expense) => expense.note === note)).toEqual(
    edits.map(({ status }) => status === 'fulfilled'),
  );
  expect(largestValue(storage)).toBeLessThan(2 * 2 ** 20);
});

test('a record of 500 lines, larger than a page, is stored whole between its neighbours', async () => {
  const storage = android();
  const trades = [1, 500, 1].map((lines) =>
    make.swap({ lines: many(lines, () => make.given(1, red)) }),
  );
  await stores.storeHolding(storage, booksWith({ trades }));
  expect((await booksOnDisk(storage)).trades).toEqual(trades);
});

test('a count of 5,000 products is one write, and can be edited and reopened', async () => {
  const storage = android();
  const products = many(5000, (index) => make.product({ name: `Product ${index}` }));
  const store = await openStore(storage);
  await restore(store, booksWith({ products }));
  const count = make.count();
  const saveCount = (counted) => {
    const entered = products.map((item) => make.counted(counted, item));
    const lines = countLines(store.snapshot().books, count.id, entered);
    return save(store, 'counts', { ...count, lines });
  };

  const writesBefore = storage.writes();
  await saveCount(2);
  expect(storage.writes() - writesBefore).toBe(1);
  await saveCount(3);

  const books = await booksOnDisk(storage);
  expect(products.map(({ id }) => stockLookup(books)(id).onHand)).toEqual(many(5000, () => 3));
  expect(statementOf(books, ALL_TIME).rowOf('stockBroughtIn').total).toBe(5000 * 3 * 1000);
  expect(largestValue(storage)).toBeLessThan(2 * 2 ** 20);
});

test('saving stops before the books are too large to be restored', async () => {
  const store = await openStore(android());
  const large = () => make.expense({ note: '語'.repeat(2000) });
  await restore(store, booksWith({ expenses: many(10_150, large) }));
  while (await stores.succeeds(save(store, 'expenses', large())));

  await expect(save(store, 'expenses', large())).rejects.toThrow(/limit of 60 MB/);
  const { books } = store.snapshot();
  const bytes = Buffer.byteLength(writeBooksFile(books));
  expect(bytes).toBeGreaterThan(59.9 * 2 ** 20);
  expect(() => checkFileSize(bytes)).not.toThrow();
  await store.change(() => deleting('expenses', books.expenses[0].id));
  await save(store, 'expenses', large());
});
