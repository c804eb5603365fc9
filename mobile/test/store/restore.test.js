import { emptyBooks } from '@mlm/books/records/books';
import { pageKey } from '../../src/storage/keys';
import * as stores from './support/stores';

const { booksOfPages, booksOnDisk, booksWith, createFakeAsyncStorage, make, named } = stores;
const { openStore, restore, save, storeHolding } = stores;

const mine = booksWith({ commissions: [make.commission()], expenses: [make.expense()] });
const backup = {
  ...booksOfPages(3),
  settings: { currency: 'JPY', lowStockDefault: 5, expenseCategories: ['Postage'] },
};

describe.each(stores.PLATFORM_NAMES)('on %s', (platform) => {
  let storage, store;
  beforeEach(async () => {
    storage = createFakeAsyncStorage(platform);
    store = await storeHolding(storage, mine);
  });

  test('a restore replaces everything, settings too, and reports its progress', async () => {
    const progress = [];
    const snapshot = await restore(store, backup, { onProgress: (part) => progress.push(part) });
    expect(snapshot).toMatchObject({ books: backup, isNew: false, replaced: { undone: false } });
    expect(await booksOnDisk(storage)).toEqual(backup);
    expect(progress).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
  });

  test('a restore can be undone after a restart, and the undo undone, losing nothing', async () => {
    await restore(store, backup);
    const { books: restored } = await save(store, 'trips', make.trip());
    storage.restart();
    const reopened = await openStore(storage);
    await reopened.undoRestore();
    expect(await booksOnDisk(storage)).toEqual(mine);
    await reopened.undoRestore();
    expect(await booksOnDisk(storage)).toEqual(restored);
  });

  test('a restore that runs out of room changes nothing and leaves nothing behind', async () => {
    const values = storage.dump();
    storage.fill(100_000);
    await expect(restore(store, backup)).rejects.toMatchObject(named('WriteFailure', /full/));
    expect(store.snapshot()).toMatchObject({ books: mine, replaced: undefined });
    expect(storage.dump()).toEqual(values);
  });

  test('the pages of a killed restore never show up in a later one', async () => {
    storage.kill({ after: platform === 'ios' ? 8 : 4 });
    await expect(restore(store, backup)).rejects.toThrow();
    storage.restart();
    await restore(await openStore(storage), emptyBooks());
    expect(await booksOnDisk(storage)).toEqual(emptyBooks());
  });

  test('only the books last replaced are kept', async () => {
    await restore(store, backup);
    await restore(store, mine);
    await restore(store, emptyBooks());
    expect(await store.replacedBooks()).toEqual(mine);
    expect(storage.used()).toBeLessThan(20_000);
  });

  test('an undo to damaged books is refused, and the restored ones stay', async () => {
    await restore(store, backup);
    await storage.setItem(pageKey(stores.SELLER_A.id, 1, 'expenses', 0), '[{"id');
    await expect(store.undoRestore()).rejects.toMatchObject(named('UnreadableBooks'));
    expect(await booksOnDisk(storage)).toEqual(backup);
  });

  test('there is nothing to undo before a restore', async () => {
    await expect(store.undoRestore()).rejects.toThrow(/no restore/);
  });

  test('a save made during a restore lands in the restored books', async () => {
    const trip = make.trip();
    await Promise.all([restore(store, backup), save(store, 'trips', trip)]);
    expect(await booksOnDisk(storage)).toEqual({ ...backup, trips: [trip] });
  });

  test('records over the free caps are restored, and no more can be added', async () => {
    await restore(store, booksWith({ customers: make.many(30, () => make.customer()) }));
    expect((await booksOnDisk(storage)).customers).toHaveLength(30);
    const added = save(store, 'customers', make.customer());
    await expect(added).rejects.toMatchObject({ reason: 'cap' });
  });
});

describe('a browser with room for two sets of books but not three', () => {
  const [first, second, third] = make.many(3, () => booksOfPages(3));

  async function holdingTwo() {
    const storage = createFakeAsyncStorage('web', { capacity: 450_000 });
    const store = await storeHolding(storage, first);
    await restore(store, second);
    return { storage, store };
  }

  test('a restore that does not fit keeps the books in use and the undo', async () => {
    const { storage, store } = await holdingTwo();
    await expect(restore(store, third)).rejects.toMatchObject(named('WriteFailure', /full/));
    expect(await booksOnDisk(storage)).toEqual(second);
    expect((await store.undoRestore()).books).toEqual(first);
  });

  test('giving up the undo makes room, and the new restore can be undone', async () => {
    const { storage, store } = await holdingTwo();
    await store.forgetReplaced();
    await restore(store, third);
    expect(await booksOnDisk(storage)).toEqual(third);
    expect((await store.undoRestore()).books).toEqual(second);
  });

  test('opens whole, with a whole undo or none, if killed at any write while making room', async () => {
    const { storage: disk } = await holdingTwo();
    const labelOf = (books) =>
      [first, second, third].findIndex((known) => JSON.stringify(known) === JSON.stringify(books));
    const seen = new Set();
    for (let after = 0, done = false; !done; after++) {
      const storage = disk.clone();
      const store = await openStore(storage);
      storage.kill({ after });
      done = await stores.succeeds(store.forgetReplaced().then(() => restore(store, third)));
      const reopened = await openStore(storage.clone());
      const { books, replaced } = reopened.snapshot();
      seen.add(
        `${labelOf(books)} over ${replaced ? labelOf(await reopened.replacedBooks()) : '-'}`,
      );
    }
    expect([...seen]).toEqual(['1 over 0', '1 over -', '2 over 1']);
  });
});
