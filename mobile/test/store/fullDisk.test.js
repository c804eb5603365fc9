import { deleting } from '@mlm/books/records/actions';
import { emptyBooks } from '@mlm/books/records/books';
import * as stores from './support/stores';

const { booksOnDisk, booksWith, createFakeAsyncStorage, longExpense, named, openStore } = stores;
const { make, save, storeHolding, succeeds } = stores;

const FULL = named('WriteFailure', /full.*Free some space/);

describe.each(stores.PLATFORM_NAMES)('a full disk on %s', (platform) => {
  test.each([
    ['a new page', booksWith()],
    ['an old page', booksWith({ expenses: [longExpense()] })],
  ])('fails a save to %s clearly, and takes it once there is room', async (_, books) => {
    const storage = createFakeAsyncStorage(platform);
    const store = await storeHolding(storage, books);
    const expense = longExpense();
    storage.fill();
    await expect(save(store, 'expenses', expense)).rejects.toMatchObject(FULL);
    expect(store.snapshot().books).toEqual(books);
    expect(await booksOnDisk(storage)).toEqual(books);
    // Signing in again without a restart must not show the unsaved record either.
    expect((await openStore(storage)).snapshot().books).toEqual(books);

    storage.heal();
    await save(store, 'expenses', expense);
    expect((await booksOnDisk(storage)).expenses).toEqual([...books.expenses, expense]);
  });

  test('lets new books open, and save later', async () => {
    const storage = createFakeAsyncStorage(platform);
    storage.fill();
    const store = await openStore(storage);
    await expect(save(store, 'products', make.red)).rejects.toMatchObject(FULL);
    storage.heal();
    await save(store, 'products', make.red);
    expect(await booksOnDisk(storage)).toEqual({ ...emptyBooks(), products: [make.red] });
  });

  // A write that follows a failure can take several steps, each of which may fail in turn.
  test.each([0, 1, 2])(
    'that comes back %i writes into a second try leaves the disk as the seller was told',
    async (after) => {
      const storage = createFakeAsyncStorage(platform);
      const store = await storeHolding(storage, booksWith({ expenses: [make.expense()] }));
      const expense = longExpense();
      storage.fill();
      await succeeds(save(store, 'expenses', expense));
      storage.heal();
      storage.fail({ after, times: Infinity });
      await succeeds(save(store, 'expenses', expense));
      const idsOf = (books) => books.expenses.map(({ id }) => id);
      expect(idsOf(await booksOnDisk(storage))).toEqual(idsOf(store.snapshot().books));
    },
  );
});

test('an Android store at its cap can delete a record to make room', async () => {
  const storage = createFakeAsyncStorage('android', { capacity: 100_000 });
  const store = await openStore(storage);
  while (await succeeds(save(store, 'expenses', longExpense())));
  const [first, ...rest] = store.snapshot().books.expenses;
  await store.change(() => deleting('expenses', first.id));
  const expense = longExpense();
  await save(store, 'expenses', expense);
  expect((await booksOnDisk(storage)).expenses).toEqual([...rest, expense]);
});
