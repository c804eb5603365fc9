import { distributorOf, renaming } from '@mlm/books/trades/distributors';
import { settleUpChoices, settlingUp } from '@mlm/books/trades/settleUp';
import { throughFile } from '../../../books/test/support/books';
import * as oracle from '../../../books/test/support/oracle';
import * as stores from './support/stores';

const { booksOnDisk, booksWith, createFakeAsyncStorage, make, openStore, restore, succeeds } =
  stores;

// Long notes spread these over three pages.
const loans = make.many(70, (index) => {
  const fields = {
    distributor: index < 69 ? 'Distributor A' : 'Distributor B',
    note: 'x'.repeat(2000),
  };
  return index % 2
    ? make.lend({ ...fields, lines: [make.given(2, make.red)] })
    : make.borrow({ ...fields, lines: [make.got(1, make.pink)] });
});
const books = booksWith({ trades: loans });
const distributor = distributorOf(books, loans[0]);
const entered = {
  settleUpId: make.newId(),
  date: '2026-04-01',
  cash: 1300,
  note: 'y'.repeat(2000),
};

const ACTIONS = {
  'settling up': settlingUp(entered, settleUpChoices(books, distributor), [], make.stamp),
  merging: renaming(books, distributor, 'Distributor B'),
};

describe.each(stores.PLATFORM_NAMES)('on %s', (platform) => {
  async function holdingLoans() {
    const storage = createFakeAsyncStorage(platform);
    await restore(await openStore(storage), books);
    return storage;
  }

  test.each(Object.keys(ACTIONS))(
    '%s is whole or absent at every kill and failure',
    async (name) => {
      const disk = await holdingLoans();
      const states = [books, oracle.applied(books, ACTIONS[name])].map(
        (state) => throughFile(state).trades,
      );
      for (const fault of ['kill', 'fail']) {
        let after = 0;
        for (let done = false; !done; after++) {
          const storage = disk.clone();
          const store = await openStore(storage);
          storage[fault]({ after });
          done = await succeeds(store.change(() => ACTIONS[name]));
          const possible = done ? [states[1]] : fault === 'kill' ? states : [states[0]];
          expect(possible).toContainEqual((await booksOnDisk(storage)).trades);
        }
        expect(after).toBeGreaterThan(3);
      }
    },
  );

  test('a page that goes missing from its spare place is an error, not an older page', async () => {
    const storage = await holdingLoans();
    await (await openStore(storage)).change(() => ACTIONS['settling up']);
    const last = Object.keys(storage.dump())
      .filter((key) => key.endsWith('/spare'))
      .sort()
      .at(-1);
    await storage.removeItem(last);
    await expect(openStore(storage.clone())).rejects.toThrow(/missing/);
  });
});
