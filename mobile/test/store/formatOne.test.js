// Sellers have books and backups in these two forms. The fixtures are frozen: a later version
// must be made to open them, and they must never be edited or made again to suit it.
import { mileageOf } from '@mlm/books/money/mileage';
import { profitOf } from '@mlm/books/money/profit';
import { stockLookup } from '@mlm/books/stock/onHand';
import { describeSettlement } from '@mlm/books/trades/wording';
import backup from '../../../fixtures/backup-v1.json';
import stored from '../../../fixtures/stored-books-v1.json';
import { headKey } from '../../src/storage/keys';
import { deviceHolding, testOpening } from './support/frozenFormat';
import * as stores from './support/stores';

const { booksOnDisk, make, openStore, restore, save } = stores;
const { format, version, ...records } = backup;

function expectFrozenBooks(books) {
  // A settlement's clears and lines take another form.
  const trades = records.trades.map(({ clears, lines, ...trade }) =>
    clears ? trade : { ...trade, lines },
  );
  expect(books).toMatchObject({ ...records, trades });
  expect(
    books.trades.filter((trade) => trade.clears).map((trade) => describeSettlement(books, trade)),
  ).toEqual([
    expect.stringMatching(/^1 .* returned · 1 .* in place of 2 /),
    expect.stringMatching(/^1 .* written off$/),
    expect.stringMatching(/^1 .* returned$/),
  ]);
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
  const device = () => deviceHolding(platform, stored);

  testOpening(platform, { stored, backup }, expectFrozenBooks);

  const headOn = (storage) => JSON.parse(storage.dump()[headKey(stores.SELLER_A.id)]);

  test('they move to a generation of the new format, under a head that an older app leaves alone', async () => {
    const storage = device();
    await openStore(storage);
    expect(headOn(storage)).toMatchObject({ version: 2, format: 2, generation: 3 });
    expect(Object.keys(storage.dump()).join()).not.toContain('/2/');
  });

  test.each(['kill', 'fail', 'fill'])(
    'a %s at any write of the upgrade, or of an undo, loses nothing',
    async (fault) => {
      for (let after = 0, done = false; !done; after++) {
        const storage = device();
        if (fault === 'fill') storage.fill(after * 1100);
        else storage[fault]({ after, times: Infinity });
        const undoing = openStore(storage).then((store) => store.undoRestore());
        done = await undoing.then(
          ({ needRoom }) => !needRoom,
          () => false,
        );

        const store = await openStore(storage.clone());
        const sets = [store.snapshot().books, await store.replacedBooks()];
        const [inUse, setAside] = store.snapshot().replaced.undone ? sets.reverse() : sets;
        expectFrozenBooks(inUse);
        expect(profitOf(setAside).totals).toMatchObject({ income: 0, expenses: 999 });
      }
    },
  );

  test('with no room they open for reading, and are upgraded by the first save that has room', async () => {
    const [storage, expense] = [device(), make.expense()];
    storage.fill();
    const store = await openStore(storage);
    expect(store.snapshot().needRoom).toBe(true);
    expectFrozenBooks(store.snapshot().books);
    await expect(save(store, 'expenses', expense)).rejects.toThrow(/full/);
    expect(headOn(storage).version).toBe(1);
    storage.heal();
    expect((await save(store, 'expenses', expense)).needRoom).toBe(false);
    expect((await booksOnDisk(storage)).expenses).toHaveLength(records.expenses.length + 1);
  });

  test('books that could not be upgraded can be restored over, and brought back', async () => {
    const storage = device();
    storage.fill();
    const store = await openStore(storage);
    storage.heal();
    await restore(store, stores.booksWith());
    await store.undoRestore();
    expectFrozenBooks(await booksOnDisk(storage));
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
});
