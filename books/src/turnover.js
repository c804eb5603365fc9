import { sumOf } from './collections.js';
import { sumIndex } from './indexes.js';
import { RECORD_TYPES, typesWith } from './recordTypes.js';

// Every figure is a sum of some of the books' amounts, so a limit on all of them together keeps
// each one exact.
const MAX_TURNOVER = 999_999_999_999_999;

const turnoverOf = (type, record) =>
  Math.abs(RECORD_TYPES[type].amountOf?.(record) ?? 0) +
  (RECORD_TYPES[type].otherAmountsOf?.(record) ?? 0);

const totals = typesWith('amountOf').map((type) => ({
  type,
  index: sumIndex((record) => turnoverOf(type, record)),
}));

// Why the books are too large to add up, as they stand or after `before` becomes `record`.
export function turnoverProblem(books, change) {
  const { type, before, record } = change ?? {};
  const growth = (record ? turnoverOf(type, record) : 0) - (before ? turnoverOf(type, before) : 0);
  if (change && growth <= 0) return false;
  return (
    sumOf(totals, (total) => total.index(books[total.type])) + growth > MAX_TURNOVER &&
    'The amounts in the books come to more than 15 digits, which cannot be added up exactly'
  );
}
