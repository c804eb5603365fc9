import { sumOf } from '../collections.js';
import { formatCount, formatList } from '../text/format.js';
import { RECORD_TYPES, TYPE_NAMES } from './recordTypes.js';
import { DEFAULT_SETTINGS } from './settings.js';

// Books are { settings, products: [], orders: [], … }, and never change in place.
export const emptyBooks = () => ({
  settings: DEFAULT_SETTINGS,
  ...Object.fromEntries(TYPE_NAMES.map((type) => [type, []])),
});

export const recordCount = (books) => sumOf(TYPE_NAMES, (type) => books[type].length);

// "4 products, 3 purchase orders and 1 sale", for choosing between two sets of books.
export function describeContents(books) {
  const counts = TYPE_NAMES.filter((type) => books[type].length > 0).map((type) =>
    formatCount(books[type].length, RECORD_TYPES[type].label.toLowerCase()),
  );
  return counts.length > 0 ? formatList(counts) : 'no records';
}

// When the newest record was entered, as an ISO time.
export function lastEntered(books) {
  let last;
  for (const type of TYPE_NAMES) {
    for (const { createdAt } of books[type]) if (!(last > createdAt)) last = createdAt;
  }
  return last;
}
