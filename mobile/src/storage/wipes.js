import { userPrefix } from './keys';
import { purchaseKey } from './purchases';
import { enqueue } from './queue';

const PREFIX = 'wipe/';

export const wipeKey = (userId) => PREFIX + userId;

export const unfinishedWipes = async (storage) =>
  (await storage.getAllKeys())
    .filter((key) => key.startsWith(PREFIX))
    .map((key) => key.slice(PREFIX.length));

// Removes one user's keys, and through `removeElsewhere` whatever else is theirs. A marker stays
// until all of it is gone, so that an interrupted wipe can be finished at the next start.
export const wipeUser = (storage, userId, removeElsewhere) =>
  enqueue(storage, async () => {
    // A full disk must not stop the one action that makes room, so the marker gets a second try.
    const mark = () => storage.setItem(wipeKey(userId), '1').catch(() => {});
    await mark();
    const keys = await storage.getAllKeys();
    const own = keys.filter((key) => key.startsWith(userPrefix(userId)));
    await storage.multiRemove([...own, purchaseKey(userId)]);
    await mark();
    await removeElsewhere();
    await storage.removeItem(wipeKey(userId));
  });
