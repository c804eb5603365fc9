import { openDB } from 'idb';

const TABLE = 'values';

export const openDatabase = async () =>
  openDB('direct-seller-books', 1, { upgrade: (database) => database.createObjectStore(TABLE) });

// Texts by key in the database that `opening` gives. Each call is one transaction.
export function valuesIn(opening) {
  async function transact(mode, requestsOf) {
    // Without `strict`, a browser reports a commit that it has not yet put on the disk.
    const { store, done } = (await opening).transaction(TABLE, mode, { durability: 'strict' });
    // A full disk shows only at the commit, after every request has succeeded.
    const [results] = await Promise.all([Promise.all(requestsOf(store)), done]);
    return results;
  }

  return {
    keys: async () => (await transact('readonly', (store) => [store.getAllKeys()]))[0],
    get: (keys) => transact('readonly', (store) => keys.map((key) => store.get(key))),
    set: (entries) =>
      transact('readwrite', (store) => entries.map(([key, value]) => store.put(value, key))),
    remove: (keys) => transact('readwrite', (store) => keys.map((key) => store.delete(key))),
  };
}
