// expo-secure-store, with its rules for keys and values. `keychain` gives the current
// createKeychain(), whose calls all fail while it is `locked`.
export const createKeychain = () => ({ items: new Map(), locked: false });

export function fakeSecureStore(keychain) {
  function itemsFor(key) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    if (keychain().locked) throw new Error('User interaction is not allowed');
    return keychain().items;
  }

  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: async (key) => itemsFor(key).get(key)?.value ?? null,
    deleteItemAsync: async (key) => void itemsFor(key).delete(key),
    async setItemAsync(key, value, options) {
      if (typeof value !== 'string' || value.length > 2048) throw new Error('Invalid value');
      itemsFor(key).set(key, { value, ...options });
    },
  };
}
