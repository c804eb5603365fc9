import { recordCount } from '@mlm/books/records/books';
import { readGeneration } from './generations';
import { readHead } from './head';
import { headKey, userOfHeadKey } from './keys';
import { enqueue } from './queue';
import { readJson } from './values';
import { wipeKey } from './wipes';

// The server allows one account an email, so others that had this user's email no longer exist.
export async function findEarlierAccounts(storage, user) {
  const keys = await storage.getAllKeys();
  const others = keys
    .map(userOfHeadKey)
    .filter((userId) => userId && userId !== user.id && !keys.includes(wipeKey(userId)));
  const heads = await Promise.all(
    others.map((userId) => readJson(storage, headKey(userId)).catch(() => null)),
  );
  return others.filter((userId, index) => heads[index]?.email === user.email);
}

// The books that they left on the device, as { userId, books }. `books` is null if they are damaged.
export const findEarlierBooks = (storage, user) =>
  enqueue(storage, async () => {
    const keys = await storage.getAllKeys();
    const found = [];
    for (const userId of await findEarlierAccounts(storage, user)) {
      const books = await readHead(storage, userId, keys)
        .then((head) => readGeneration(storage, userId, head, keys))
        .then(
          (read) => read.books,
          () => null,
        );
      if (!books || recordCount(books) > 0) found.push({ userId, books });
    }
    return found;
  });
