import { emptyBooks } from '@mlm/books/records/books';
import { createBooksStore } from '../../src/storage/booksStore';
import { phone } from './phone';

export * as make from '../../../books/test/support/records';

const seller = (letter) => ({
  id: `20000000-0000-4000-8000-00000000000${letter}`,
  email: `${letter}@example.com`,
  password: `password of ${letter}`,
});

export const SELLER_A = seller('a');
export const SELLER_B = seller('b');

export const booksOf = (collections) => ({ ...emptyBooks(), ...collections });

// Enters records through the real store, whatever the caps.
export async function storeBooks(user, collections) {
  const store = createBooksStore(phone.storage, user);
  await store.open();
  for (const [type, records] of Object.entries(collections)) {
    for (const record of records) {
      await store.change(() => ({ type, id: record.id, record }), { premium: true });
    }
  }
}

// The books that the app would find if it died now and started again.
export const storedBooks = async (user = SELLER_A) =>
  (await createBooksStore(phone.storage.clone(), user).open()).books;
