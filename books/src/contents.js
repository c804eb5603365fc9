import { formatCount, formatList } from './format.js';
import { RECORD_TYPES, TYPE_NAMES } from './recordTypes.js';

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
