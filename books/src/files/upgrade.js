import { fromFormat1 } from './fromFormat1.js';

// The format that the app writes, in backups and in its own storage.
export const FORMAT_VERSION = 2;

// Each brings books of its format to the next one.
const STEPS = { 1: fromFormat1 };

// The one way that books of an earlier format become current. A file comes here before it is
// checked, so a step passes on whatever it cannot make sense of, for the check to refuse.
export function upgradeBooks(books, version) {
  return version === FORMAT_VERSION ? books : upgradeBooks(STEPS[version](books), version + 1);
}
