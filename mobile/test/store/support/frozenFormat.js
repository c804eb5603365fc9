import { readBooksFile } from '@mlm/books/files/backup';
import { findEarlierBooks } from '../../../src/storage/earlierBooks';
import * as stores from './stores';

const { booksOnDisk, createFakeAsyncStorage, openStore, restore, SELLER_A, SELLER_B } = stores;

export function deviceHolding(platform, stored) {
  const storage = createFakeAsyncStorage(platform);
  storage.load(stored);
  return storage;
}

// The routes by which the fixtures of every frozen format must open.
export function testOpening(platform, { stored, backup }, expectFrozenBooks) {
  test(`stored books of format ${backup.version} open with every field and figure`, async () => {
    expectFrozenBooks(await booksOnDisk(deviceHolding(platform, stored)));
  });

  test('an earlier account’s books are read with the same figures', async () => {
    const [{ books }] = await findEarlierBooks(deviceHolding(platform, stored), {
      ...SELLER_A,
      id: SELLER_B.id,
    });
    expectFrozenBooks(books);
  });

  test(`a backup of format ${backup.version} restores into a new account with the same figures`, async () => {
    const storage = createFakeAsyncStorage(platform);
    await restore(await openStore(storage, SELLER_B), readBooksFile(JSON.stringify(backup)));
    expectFrozenBooks(await booksOnDisk(storage, SELLER_B));
  });
}
