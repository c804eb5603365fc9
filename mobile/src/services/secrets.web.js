// A browser has no keychain, so secrets sit beside the books in this site's own storage.
export const readSecret = async (key) => localStorage.getItem(`secret/${key}`);
export const writeSecret = async (key, value) => localStorage.setItem(`secret/${key}`, value);
export const removeSecret = async (key) => localStorage.removeItem(`secret/${key}`);
