import { byId, sumIndex } from '../cache/indexes.js';
import { sumOf } from '../collections.js';
import { RECORD_TYPES, typesWith } from './recordTypes.js';

// Every figure is a sum of some of the books' amounts, so a limit on all of them together keeps
// each one exact.
const MAX_TURNOVER = 999_999_999_999_999;

const turnoverOf = (type, record) =>
  Math.abs(RECORD_TYPES[type].amountOf?.(record) ?? 0) +
  (RECORD_TYPES[type].otherAmountsOf?.(record) ?? 0);

const totals = [...new Set([...typesWith('amountOf'), ...typesWith('otherAmountsOf')])].map(
  (type) => ({
    type,
    index: sumIndex((record) => turnoverOf(type, record)),
  }),
);

function growthOf(books, { type, id, record }) {
  if (type === 'settings') return 0;
  const saved = byId(books[type]).get(id);
  return (record ? turnoverOf(type, record) : 0) - (saved ? turnoverOf(type, saved) : 0);
}

// Why the books are too large to add up, as they stand or after `changes` that add to them.
export function turnoverProblem(books, changes) {
  const growth = sumOf(changes ?? [], (change) => growthOf(books, change));
  if (changes && growth <= 0) return false;
  return (
    sumOf(totals, (total) => total.index(books[total.type])) + growth > MAX_TURNOVER &&
    'The amounts in the books come to more than 15 digits, which cannot be added up exactly'
  );
}
