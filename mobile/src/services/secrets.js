import * as SecureStore from 'expo-secure-store';

// Secrets stay on this device: they are no part of its backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key) => SecureStore.getItemAsync(key, OPTIONS);
export const writeSecret = (key, value) => SecureStore.setItemAsync(key, value, OPTIONS);
export const removeSecret = (key) => SecureStore.deleteItemAsync(key, OPTIONS);
