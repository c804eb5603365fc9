import { Platform } from 'react-native';
import { createAccountsStandIn } from './accountsStandIn';
import { createBillingDouble } from './billingDouble';
import { createFakeAsyncStorage } from './fakeAsyncStorage';
import { createDisk } from './fakeFiles';
import { createKeychain } from './fakeSecureStore';

// Everything outside the app. Each test starts with a new one.
export const phone = {};

export function resetPhone() {
  // The store's write queue outlives a test, so a write left on hold would stall the next one.
  phone.heldWrites?.release();
  Object.assign(phone, {
    storage: createFakeAsyncStorage(Platform.OS),
    keychain: createKeychain(),
    disk: createDisk(),
    server: createAccountsStandIn(),
    billing: createBillingDouble(),
    appStateListeners: new Set(),
    heldWrites: null,
  });
}

// Writes to the books wait, and nothing else does, until the function that it returns is called.
export function holdBooksWrites() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.heldWrites = { released, release };
  return release;
}

const METHODS = ['getAllKeys', 'getItem', 'multiGet', 'multiSet', 'removeItem', 'multiRemove'];

export const asyncStorage = {
  ...Object.fromEntries(METHODS.map((name) => [name, (...args) => phone.storage[name](...args)])),
  async setItem(key, value) {
    const { storage, heldWrites } = phone;
    if (key.startsWith('books/')) await heldWrites?.released;
    return storage.setItem(key, value);
  },
};

// Every stored key, secret and file whose name holds `text`.
export const namesHolding = (text) =>
  [...Object.keys(phone.storage.dump()), ...phone.keychain.items.keys(), ...phone.disk.files.keys()]
    .filter((name) => name.includes(text))
    .sort();
