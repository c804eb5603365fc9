import { valuesIn } from './database';
import { leftoversIn } from './leftovers';

// Keeps the database from ever being empty again, even once every account is deleted.
const MOVED = ['moved', '1'];

// AsyncStorage's methods over the database that `opening` gives. What the first release left in
// localStorage moves there in one transaction, and is read where it lies until that has committed.
export function createBrowserStorage(opening, local, onWritten = () => {}) {
  const database = valuesIn(opening);
  const leftovers = leftoversIn(local);

  // A kill can undo localStorage's removals, so leftovers beside a database in use are stale.
  const isUnmoved = async () => leftovers.keys().length > 0 && (await database.keys()).length === 0;
  const source = async () => ((await isUnmoved()) ? leftovers : database);

  async function write(entries) {
    await database.set(entries);
    onWritten();
  }

  async function move() {
    if (await isUnmoved()) {
      const keys = leftovers.keys();
      await write([MOVED, ...leftovers.get(keys).map((value, index) => [keys[index], value])]);
    }
    leftovers.remove(leftovers.keys());
  }

  // Calls share one move, or a later copy could land on top of a save.
  let moving;
  const moveOnce = () => (moving ??= move().finally(() => (moving = undefined)));

  async function multiGet(keys) {
    const values = await (await source()).get(keys);
    return keys.map((key, index) => [key, values[index] ?? null]);
  }

  async function multiSet(entries) {
    await moveOnce();
    await write(entries);
  }

  // Signing out and deleting an account must work even when there is no room for the move.
  async function multiRemove(keys) {
    await moveOnce().catch(() => {});
    await (await source()).remove(keys);
  }

  return {
    getAllKeys: async () => (await source()).keys(),
    getItem: async (key) => (await multiGet([key]))[0][1],
    multiGet,
    setItem: (key, value) => multiSet([[key, value]]),
    multiSet,
    removeItem: (key) => multiRemove([key]),
    multiRemove,

    // For the tab that holds the books. If the move fails they still open, and each save retries it.
    async takeOver() {
      await opening;
      await moveOnce().catch(() => {});
    },
  };
}
