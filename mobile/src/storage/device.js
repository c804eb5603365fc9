import { backend } from './backend';
import { readJson, writeJson } from './values';

export const deviceStorage = backend;

// A value that the app can start without: one that cannot be read counts as not set.
const deviceValue = (key) => ({
  read: () => readJson(backend, key).catch(() => null),
  write: (value) => writeJson(backend, key, value),
  remove: () => backend.removeItem(key),
});

// The user is kept apart from the token, so a locked keychain cannot hide the books.
export const signedInUser = deviceValue('user');
export const appearanceChoice = deviceValue('appearance');

export const lastUser = deviceValue('lastUser');
