import { recordCount } from '@mlm/books/books';
import { readGeneration, readHead } from './generations';
import { userOfHeadKey } from './keys';
import { enqueue } from './queue';
import { wipeKey } from './wipes';

// Books that other accounts with this user's email left on the device, as { userId, books }.
// The server allows one account an email, so such an account no longer exists. `books` is null
// if they are damaged.
export const findEarlierBooks = (storage, user) =>
  enqueue(storage, async () => {
    const keys = await storage.getAllKeys();
    const others = keys
      .map(userOfHeadKey)
      .filter((userId) => userId && userId !== user.id && !keys.includes(wipeKey(userId)));
    const found = [];
    for (const userId of others) {
      const head = await readHead(storage, userId, keys).catch(() => null);
      if (head?.email !== user.email) continue;
      const read = await readGeneration(storage, userId, head.generation, keys).catch(() => null);
      const books = read?.books ?? null;
      if (!books || recordCount(books) > 0) found.push({ userId, books });
    }
    return found;
  });
