import { changingSettings, deleting, saving } from '@mlm/books/records/actions';
import { emptyBooks } from '@mlm/books/records/books';
import { receivedOn } from '@mlm/books/records/types/order';
import * as stores from './support/stores';

const { booksOnDisk, booksWith, createFakeAsyncStorage, make, named, openStore, save } = stores;
const { bought, given, many, red, sold, cleared } = make;

async function setUp(books = booksWith()) {
  const storage = createFakeAsyncStorage();
  return { storage, store: await stores.storeHolding(storage, books) };
}

const statusesOf = async (saves) => (await Promise.allSettled(saves)).map(({ status }) => status);

test('a new account opens as empty and new, and is no longer new once it has saved', async () => {
  const { storage, store } = await setUp(emptyBooks());
  expect(store.snapshot()).toMatchObject({ books: emptyBooks(), isNew: true });
  await save(store, 'products', red);
  await store.change(() => deleting('products', red.id));
  expect((await openStore(storage.clone())).snapshot().isNew).toBe(false);
});

test('every action is one setItem of one page, however large the books are', async () => {
  const books = stores.booksOfPages(4);
  const { storage, store } = await setUp(books);
  const order = make.order({ lines: many(30, () => bought(1, red)) });
  const loan = make.lend({ lines: [given(2, red)] });
  const changes = [
    saving('orders', order),
    saving('orders', receivedOn(order, '2026-03-02')),
    saving('trades', loan),
    saving('trades', make.settlement(loan, { clears: [cleared(1, red)], cash: 1000 })),
    saving('expenses', { ...books.expenses[40], amount: 1 }),
    deleting('expenses', books.expenses[0].id),
    changingSettings(books, { currency: 'EUR' }),
  ];
  const setItem = jest.spyOn(storage, 'setItem');
  for (const change of changes) {
    setItem.mockClear();
    const writes = storage.writes();
    await store.change(() => change);
    expect([setItem.mock.calls.length, storage.writes() - writes]).toEqual([1, 1]);
    expect(setItem.mock.calls[0][1].length).toBeLessThan(66_000);
  }
  expect(await booksOnDisk(storage)).toEqual(store.snapshot().books);
});

test('saving twice, quickly, keeps one record, and deleting twice is no error', async () => {
  const { storage, store } = await setUp();
  const sale = make.sale({ lines: [sold(1, red)] });
  await Promise.all(many(2, () => save(store, 'sales', sale)));
  expect((await booksOnDisk(storage)).sales).toEqual([sale]);
  await Promise.all(many(2, () => store.change(() => deleting('sales', sale.id))));
  expect((await booksOnDisk(storage)).sales).toEqual([]);
});

test('saves made at once are all kept, in order', async () => {
  const { storage, store } = await setUp();
  const expenses = many(100, stores.longExpense);
  await Promise.all(expenses.map((expense) => save(store, 'expenses', expense)));
  expect((await booksOnDisk(storage)).expenses).toEqual(expenses);
});

describe('of two changes that race, the second is checked against the first:', () => {
  test('the free cap', async () => {
    const { store } = await setUp(booksWith({ customers: many(24, () => make.customer()) }));
    const saves = many(2, () => save(store, 'customers', make.customer()));
    expect(await statusesOf(saves)).toEqual(['fulfilled', 'rejected']);
  });

  test('what a loan still owes', async () => {
    const loan = make.lend({ lines: [given(1, red)] });
    const { store } = await setUp(booksWith({ trades: [loan] }));
    const settle = () =>
      save(store, 'trades', make.settlement(loan, { clears: [cleared(1, red)] }));
    expect(await statusesOf(many(2, settle))).toEqual(['fulfilled', 'rejected']);
  });

  test('a product in use', async () => {
    const { store } = await setUp();
    const sell = save(store, 'sales', make.sale({ lines: [sold(1, red)] }));
    const remove = store.change(() => deleting('products', red.id));
    expect(await statusesOf([sell, remove])).toEqual(['fulfilled', 'rejected']);
  });
});

test('a refused change writes nothing and does not hold up the next', async () => {
  const { storage, store } = await setUp();
  const writes = storage.writes();
  const refused = save(store, 'expenses', make.expense({ amount: 0 }));
  await expect(refused).rejects.toMatchObject(named('Refusal'));
  expect(storage.writes()).toBe(writes);
  expect((await save(store, 'expenses', make.expense())).books.expenses).toHaveLength(1);
});

test('memory changes only once the write has landed', async () => {
  const { storage, store } = await setUp();
  const resume = storage.pause();
  const saved = save(store, 'expenses', make.expense());
  await new Promise(setImmediate);
  expect(store.snapshot().books.expenses).toEqual([]);
  resume();
  expect((await saved).books.expenses).toHaveLength(1);
});

test('a page emptied by deletes leaves no gap', async () => {
  const books = stores.booksOfPages(3);
  const { storage, store } = await setUp(books);
  for (const { id } of books.expenses.slice(0, 65)) {
    await store.change(() => deleting('expenses', id));
  }
  expect((await booksOnDisk(storage)).expenses).toEqual(books.expenses.slice(65));
});

test('books are handed over for a recovery copy once for each change', async () => {
  const { storage } = await setUp();
  const store = await openStore(storage);
  const { books: opened } = store.snapshot();
  const copy = jest.fn();
  store.copyIfChanged(copy);
  const { books } = await save(store, 'expenses', make.expense());
  store.copyIfChanged(copy);
  store.copyIfChanged(copy);
  expect(copy.mock.calls).toEqual([
    [opened, opened],
    [books, null],
  ]);
});
