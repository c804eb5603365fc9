// Sellers have books and backups in these two forms. The fixtures are frozen: a later version
// must be made to open them, and they must never be edited or made again to suit it.
import { readBooksFile } from '@mlm/books/file';
import { mileageOf } from '@mlm/books/mileage';
import { profitOf } from '@mlm/books/profit';
import { stockLookup } from '@mlm/books/stock';
import backup from '../../../fixtures/backup-v1.json';
import stored from '../../../fixtures/stored-books-v1.json';
import * as stores from './support/stores';

const { booksOnDisk, createFakeAsyncStorage, make, openStore, restore, save } = stores;
const { format, version, ...records } = backup;

function expectFrozenBooks(books) {
  expect(books).toMatchObject(records);
  expect(profitOf(books).totals).toEqual({
    income: 17250,
    costOfGoods: 20700,
    expenses: 2750,
    tradeCash: 800,
    net: -5400,
  });
  expect(books.products.map(({ id }) => stockLookup(books)(id))).toEqual([
    { onHand: 4, onOrder: 5, lent: 1, borrowed: 0 },
    { onHand: 3, onOrder: 0, lent: 0, borrowed: 1 },
    { onHand: 4, onOrder: 0, lent: 0, borrowed: 0 },
  ]);
  expect(mileageOf(books, 2026)).toMatchObject({ miles: 15980, deduction: 11936 });
}

describe.each(stores.PLATFORM_NAMES)('on %s', (platform) => {
  function device() {
    const storage = createFakeAsyncStorage(platform);
    storage.load(stored);
    return storage;
  }

  test('stored books of format 1 open with every field and figure', async () => {
    expectFrozenBooks(await booksOnDisk(device()));
  });

  test('they take a new record', async () => {
    const [storage, expense] = [device(), make.expense()];
    await save(await openStore(storage), 'expenses', expense);
    expect((await booksOnDisk(storage)).expenses).toMatchObject([...records.expenses, expense]);
  });

  test('their last restore can still be undone', async () => {
    const { books } = await (await openStore(device())).undoRestore();
    expect(profitOf(books).totals).toMatchObject({ income: 0, expenses: 999 });
  });

  test('a backup of format 1 restores into a new account with the same figures', async () => {
    const storage = createFakeAsyncStorage(platform);
    await restore(await openStore(storage, stores.SELLER_B), readBooksFile(JSON.stringify(backup)));
    expectFrozenBooks(await booksOnDisk(storage, stores.SELLER_B));
  });
});
