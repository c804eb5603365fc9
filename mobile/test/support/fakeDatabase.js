// An IndexedDB database as `idb` presents it, over `rows` ({ keys, get, set }). As in a browser,
// every request succeeds first, and only then does the transaction land whole, or abort.
export const fakeDatabase = (rows) => ({
  transaction(table, mode, { durability } = {}) {
    const changes = new Map();
    const requests = [];
    let active = true;

    const request =
      (perform) =>
      (...args) => {
        if (!active) throw new Error('The transaction has finished');
        requests.push(Promise.resolve().then(() => perform(...args)));
        return requests.at(-1);
      };

    function change(key, value) {
      if (mode !== 'readwrite') throw new Error('The transaction is read-only');
      changes.set(key, value);
    }

    async function commit() {
      await null;
      active = false;
      await Promise.all(requests);
      if (changes.size === 0) return;
      // Later than anything that merely waits for the requests.
      await new Promise(process.nextTick);
      if (durability !== 'strict') throw new Error('A power cut would lose this commit');
      rows.set([...changes]);
    }

    const store = {
      getAllKeys: request(() => rows.keys().sort()),
      get: request((key) => rows.get(key) ?? undefined),
      put: request((value, key) => change(key, value)),
      delete: request((key) => change(key, null)),
    };
    return { store, done: commit() };
  },
});
