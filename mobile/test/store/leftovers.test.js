// The move from localStorage, over a full IndexedDB. A kill is a transaction that aborts, or
// removals from localStorage that are undone.
import { IDBFactory, IDBObjectStore } from 'fake-indexeddb';
import 'fake-indexeddb/auto';
import stored from '../../../fixtures/stored-books-v1.json';
import { createBrowserStorage } from '../../src/storage/browser/browserStorage';
import { openDatabase } from '../../src/storage/browser/database';
import { wipeUsers } from '../../src/storage/wipes';
import { make, named, openStore, save, SELLER_A, SELLER_B } from './support/stores';

const padded = (value) => JSON.stringify(value).padEnd(1025);

const OURS = {
  ...stored,
  user: padded(SELLER_A),
  appearance: padded('dark'),
  [`purchases/${SELLER_A.id}`]: padded({ expiresAt: null, family: [] }),
  [`secret/token.${SELLER_A.id}`]: 'token',
  [`secret/premium.${SELLER_A.id}`]: '{"premium":true}',
  [`wipe/${SELLER_B.id}`]: '1',
};
const FOREIGN = { theme: 'blue', 'books/wishlist': '[]', 'secret/key': 'theirs' };

let local;

const openTab = () => createBrowserStorage(openDatabase(), () => local);

async function start() {
  const storage = openTab();
  await storage.takeOver();
  return storage;
}

const everythingIn = async (storage) =>
  Object.fromEntries(await storage.multiGet(await storage.getAllKeys()));

// Aborts each transaction once it has put `count` values.
function abortAfter(count) {
  const { put } = IDBObjectStore.prototype;
  const puts = new Map();
  return jest.spyOn(IDBObjectStore.prototype, 'put').mockImplementation(function (...args) {
    const request = put.apply(this, args);
    puts.set(this, (puts.get(this) ?? 0) + 1);
    if (puts.get(this) === count) request.onsuccess = () => this.transaction.abort();
    return request;
  });
}

beforeEach(() => {
  globalThis.indexedDB = new IDBFactory();
  local = { ...OURS, ...FOREIGN };
});
afterEach(() => jest.restoreAllMocks());

test('all that is ours moves, and all else stays', async () => {
  expect(await everythingIn(await start())).toEqual({ ...OURS, moved: '1' });
  expect(local).toEqual(FOREIGN);
});

test('another app’s user and appearance are neither read nor removed', async () => {
  const theirs = { user: JSON.stringify(SELLER_B), appearance: '"dark"' };
  local = { ...stored, ...theirs };
  expect(await openTab().getItem('user')).toBeNull();
  expect(await (await start()).getItem('user')).toBeNull();
  expect(local).toEqual(theirs);
});

test('a tab that only reads moves nothing', async () => {
  expect(await openTab().getItem('appearance')).toBe(OURS.appearance);
  expect(local).toEqual({ ...OURS, ...FOREIGN });
  local = {};
  expect(await openTab().getAllKeys()).toEqual([]);
});

test('a move cut short after any value loses nothing, and is made at the next start', async () => {
  for (let count = 1; count <= Object.keys(OURS).length + 1; count++) {
    const fault = abortAfter(count);
    expect(await everythingIn(await start())).toEqual(OURS);
    expect(local).toEqual({ ...OURS, ...FOREIGN });
    fault.mockRestore();
  }
  expect(await everythingIn(await start())).toEqual({ ...OURS, moved: '1' });
});

test('leftovers that come back do not overwrite a save, and go again', async () => {
  const { books } = await save(await openStore(await start()), 'expenses', make.expense());
  local = { ...OURS, ...FOREIGN };
  expect((await openStore(await start())).snapshot().books).toEqual(books);
  expect(local).toEqual(FOREIGN);
});

test('leftovers that come back do not bring back a deleted account', async () => {
  local = { ...stored };
  await wipeUsers(await start(), [SELLER_A.id], () => {});
  local = { ...stored };
  expect(await openTab().getAllKeys()).toEqual(['moved']);
  expect(await (await start()).getAllKeys()).toEqual(['moved']);
  expect(local).toEqual({});
});

describe('while the move keeps failing', () => {
  let fault;
  beforeEach(() => (fault = abortAfter(2)));

  test('a save fails, even one that would fit, and the first to succeed makes the move', async () => {
    const store = await openStore(await start());
    const [{ expenses }, expense] = [store.snapshot().books, make.expense()];
    await expect(save(store, 'expenses', expense)).rejects.toMatchObject(named('WriteFailure'));
    expect(local).toEqual({ ...OURS, ...FOREIGN });

    fault.mockRestore();
    await save(store, 'expenses', expense);
    expect(local).toEqual(FOREIGN);
    const reopened = await openStore(await start());
    expect(reopened.snapshot().books.expenses).toEqual([...expenses, expense]);
  });

  test('an account can still be deleted', async () => {
    local = { ...stored, ...FOREIGN };
    await wipeUsers(await start(), [SELLER_A.id], () => {});
    expect(local).toEqual(FOREIGN);
  });
});
