import { backend } from '../storage/backend';

// A browser has no keychain, so secrets sit beside the books in this site's own storage.
export const readSecret = (key) => backend.getItem(`secret/${key}`);
export const writeSecret = (key, value) => backend.setItem(`secret/${key}`, value);
export const removeSecret = (key) => backend.removeItem(`secret/${key}`);
