import { draftsPrefix, userPrefix } from './keys';
import { notesKey } from './notes';
import { purchaseKey } from './purchases';
import { enqueue } from './queue';

const PREFIX = 'wipe/';

export const wipeKey = (userId) => PREFIX + userId;

export const unfinishedWipes = async (storage) =>
  (await storage.getAllKeys())
    .filter((key) => key.startsWith(PREFIX))
    .map((key) => key.slice(PREFIX.length));

const wipeCounts = new Map();

// Gives a function that says whether the user has been wiped since this call.
export function watchForWipe(userId) {
  const before = wipeCounts.get(userId);
  return () => wipeCounts.get(userId) !== before;
}

// Removes the users' keys, and through `removeElsewhere` whatever else is theirs. A marker stays
// for each until all of it is gone, so that an interrupted wipe can be finished at the next start.
export function wipeUsers(storage, userIds, removeElsewhere) {
  for (const userId of userIds) wipeCounts.set(userId, (wipeCounts.get(userId) ?? 0) + 1);
  return enqueue(storage, async () => {
    // A full disk must not stop the one action that makes room, so the markers get a second try.
    async function mark() {
      for (const userId of userIds) await storage.setItem(wipeKey(userId), '1').catch(() => {});
    }
    await mark();
    const keys = await storage.getAllKeys();
    await storage.multiRemove(
      userIds.flatMap((userId) => [
        ...keys.filter(
          (key) => key.startsWith(userPrefix(userId)) || key.startsWith(draftsPrefix(userId)),
        ),
        purchaseKey(userId),
        notesKey(userId),
      ]),
    );
    await mark();
    for (const userId of userIds) await removeElsewhere(userId);
    await storage.multiRemove(userIds.map(wipeKey));
  });
}
