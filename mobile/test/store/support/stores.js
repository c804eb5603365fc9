import { saving } from '@mlm/books/records/actions';
import { booksWith } from '../../../../books/test/support/books';
import { expense, many } from '../../../../books/test/support/records';
import { createBooksStore } from '../../../src/storage/booksStore';

export * as make from '../../../../books/test/support/records';
export { createFakeAsyncStorage, PLATFORM_NAMES } from '../../support/fakeAsyncStorage';
export { booksWith };

export const SELLER_A = { id: '20000000-0000-4000-8000-00000000000a', email: 'a@example.com' };
export const SELLER_B = { id: '20000000-0000-4000-8000-00000000000b', email: 'b@example.com' };

export async function openStore(storage, user = SELLER_A) {
  const store = createBooksStore(storage, user);
  await store.open();
  return store;
}

/** The books that the app would find if it died now and started again. */
export const booksOnDisk = async (storage, user) =>
  (await openStore(storage.clone(), user)).snapshot().books;

export const save = (store, type, record, plan) => store.change(() => saving(type, record), plan);

export const restore = (store, books, options) =>
  store.restore(books, { at: '2026-06-01T12:00:00.000Z', ...options });

/** A store whose books were entered record by record. */
export async function storeHolding(storage, { settings, ...collections }, user) {
  const store = await openStore(storage, user);
  for (const [type, records] of Object.entries(collections)) {
    for (const record of records) await save(store, type, record, { premium: true });
  }
  return store;
}

// About thirty of these fill a page.
export const longExpense = () => expense({ note: 'x'.repeat(2000) });
export const booksOfPages = (pages) => booksWith({ expenses: many(pages * 30 - 10, longExpense) });

export const succeeds = (promise) =>
  promise.then(
    () => true,
    () => false,
  );

export const named = (name, message = /./) => ({ name, message: expect.stringMatching(message) });
