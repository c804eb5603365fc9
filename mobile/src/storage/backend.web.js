import { createBrowserStorage } from './browser/browserStorage';
import { openDatabase } from './browser/database';

// Some browsers put this to her as a question, so it waits until she has something to keep.
let asked;
const askToPersist = () => (asked ??= navigator.storage.persist());

const opening = openDatabase();
// A failure is shown once the tab claims the books, which can be later than this.
opening.catch(() => {});

export const backend = createBrowserStorage(opening, () => localStorage, askToPersist);
