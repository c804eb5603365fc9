import { draftsPrefix } from './keys';
import { enqueue } from './queue';
import { readJson, writeJson } from './values';
import { watchForWipe } from './wipes';

// What she has typed into a long form and not yet saved, so that closing the app does not lose it.

// One draft. `write` keeps only the newest of those that are still waiting, and null removes it.
export function draftKeeper(storage, userId, name) {
  const key = draftsPrefix(userId) + name;
  const isWiped = watchForWipe(userId);
  let newest;
  return {
    read: () => enqueue(storage, () => readJson(storage, key)),
    write(draft) {
      newest = draft;
      return enqueue(storage, async () => {
        if (draft !== newest || isWiped()) return;
        await (draft ? writeJson(storage, key, draft) : storage.removeItem(key));
      });
    },
  };
}
