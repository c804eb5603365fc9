import { emptyBooks } from '@mlm/books/records/books';
import { createBooksStore } from '../../src/storage/booksStore';
import { headKey, pageKey } from '../../src/storage/keys';
import * as stores from './support/stores';

const { booksOnDisk, booksWith, createFakeAsyncStorage, make, named, openStore } = stores;
const { restore, save, SELLER_A, succeeds } = stores;

const books = stores.booksOfPages(3);
const backup = booksWith({ commissions: [make.commission()] });
const HEAD = headKey(SELLER_A.id);
const page = (number) => pageKey(SELLER_A.id, 1, 'expenses', number);

async function damaged(platform, spoil = () => {}) {
  const storage = createFakeAsyncStorage(platform);
  await stores.storeHolding(storage, books);
  const values = storage.dump();
  spoil(values);
  storage.load(values);
  return { storage, values, store: createBooksStore(storage, SELLER_A) };
}

const newer = (values) =>
  (values[HEAD] = JSON.stringify({ ...JSON.parse(values[HEAD]), version: 1000 }).padEnd(1025));

/** How many expenses the books open with, or that they do not open. */
const outcomeOf = (opening) =>
  opening.then(
    (store) => store.snapshot().books.expenses.length,
    (error) => error.name,
  );
const WHOLE_OR_ERROR = [books.expenses.length, 'UnreadableBooks'];

describe.each(stores.PLATFORM_NAMES)('on %s', (platform) => {
  describe.each([
    ['a page cut short', (values) => (values[page(1)] = values[page(1)].slice(0, 5000)), /Page 2/],
    ['an empty last page', (values) => (values[page(2)] = ''), /Page 3/],
    ['a page of something else', (values) => (values[page(0)] = '[1]'), /Page 1/],
    ['a gap', (values) => delete values[page(1)], /missing/],
    ['no first page', (values) => delete values[page(0)], /missing/],
    ['a damaged head', (values) => (values[HEAD] = '{"vers'), /damaged/],
    ['no head', (values) => delete values[HEAD], /missing/],
    ['a newer version', newer, /newer version/],
  ])('books with %s', (_, spoil, cause) => {
    test('are an error, and nothing is saved or copied over them', async () => {
      const { storage, store, values } = await damaged(platform, spoil);
      await expect(store.open()).rejects.toMatchObject(named('UnreadableBooks', cause));
      const writes = storage.writes();
      const saved = save(store, 'expenses', make.expense());
      await expect(saved).rejects.toMatchObject(named('UnreadableBooks'));
      const copy = jest.fn();
      store.copyIfChanged(copy);
      expect(copy).not.toHaveBeenCalled();
      expect(storage.writes()).toBe(writes);
      expect(storage.dump()).toMatchObject(values);
    });

    test('can be restored over, which keeps their pages', async () => {
      const { storage, store, values } = await damaged(platform, spoil);
      await succeeds(store.open());
      await restore(store, backup);
      const expense = make.expense();
      await save(store, 'expenses', expense);
      expect(await booksOnDisk(storage)).toEqual({ ...backup, expenses: [expense] });
      expect(storage.dump()).toMatchObject({ ...values, [HEAD]: expect.any(String) });
    });
  });

  test('a restore that fails at any write leaves a newer version’s head as it was', async () => {
    const { storage: disk, values } = await damaged(platform, newer);
    for (let after = 0; ; after++) {
      const storage = disk.clone();
      const store = createBooksStore(storage, SELLER_A);
      await succeeds(store.open());
      storage.fail({ after });
      if (await succeeds(restore(store, backup))) break;
      expect(storage.dump()[HEAD].trim()).toBe(values[HEAD].trim());
    }
  });

  describe('a last page that fails to read once', () => {
    async function failedOpen() {
      const { storage, store } = await damaged(platform);
      storage.failRead(page(2));
      await expect(store.open()).rejects.toMatchObject(named('UnreadableBooks'));
      return storage;
    }

    test('is back after a restart', async () => {
      expect(await booksOnDisk(await failedOpen())).toEqual(books);
    });

    test('is not left out when the books are opened again without a restart', async () => {
      expect(WHOLE_OR_ERROR).toContain(await outcomeOf(openStore(await failedOpen())));
    });

    test('is not left out after a sign-out and a restart', async () => {
      const storage = await failedOpen();
      await storage.setItem('user', 'null');
      expect(WHOLE_OR_ERROR).toContain(await outcomeOf(openStore(storage.clone())));
    });

    test('is not left out by a second try at undoing a restore', async () => {
      const { storage, store } = await damaged(platform);
      await store.open();
      await restore(store, backup);
      storage.restart();
      storage.failRead(page(2));
      await expect(store.undoRestore()).rejects.toThrow();
      await succeeds(store.undoRestore());
      expect([0, books.expenses.length]).toContain(store.snapshot().books.expenses.length);
    });
  });
});

test('a page that is listed but reads as null is an error', async () => {
  const { storage, store } = await damaged('ios');
  jest.spyOn(storage, 'multiGet').mockImplementation(async (keys) => keys.map((k) => [k, null]));
  await expect(store.open()).rejects.toMatchObject(named('UnreadableBooks'));
});

test('storage that does not answer is an error, not an empty account', async () => {
  const { storage, store } = await damaged('android');
  storage.getAllKeys = () => Promise.reject(new Error('database is locked'));
  await expect(store.open()).rejects.toMatchObject(named('UnreadableBooks'));
});

describe('when Android silently deletes its database', () => {
  test('the books open as new, so that the recovery copy can be offered', async () => {
    const { storage, store } = await damaged('android');
    storage.load({});
    expect(await store.open()).toMatchObject({ books: emptyBooks(), isNew: true });
  });

  test('a page saved afterwards by the running app does not pass for the whole books', async () => {
    const { storage, store } = await damaged('android');
    await store.open();
    storage.load({});
    await save(store, 'commissions', make.commission());
    expect(WHOLE_OR_ERROR).toContain(await outcomeOf(openStore(storage.clone())));
  });
});
