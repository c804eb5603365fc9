import { byId } from './collections.js';
import { decimalsOf } from './currency.js';
import { formatCount } from './format.js';
import { tradeChangeProblem } from './loanRules.js';
import { RECORD_TYPES, typesWith } from './recordTypes.js';
import { Refusal } from './refusal.js';
import { settingsSchema } from './settings.js';
import { isProductUsed } from './stock.js';
import { turnoverProblem } from './turnover.js';

function refuseIf(message, reason) {
  if (message) throw new Refusal(message, reason);
}

export function unknownProductProblem(books, type, record) {
  const { linesOf } = RECORD_TYPES[type];
  if (!linesOf) return null;
  const products = byId(books.products);
  const isUnknown = (line) => !products.has(line.productId);
  const unknown = linesOf(record).find(isUnknown) ?? record.clears?.find(isUnknown);
  return (
    unknown && `It names a product that is not in the books (${unknown.productId.slice(0, 36)})`
  );
}

const entryContext = (books, type, { id }, today) => ({
  books,
  today,
  saved: byId(books[type]).get(id),
});

// Field → message, for the rules that hold what she enters now. Books that she already has may
// break them, and still open.
export const entryProblemsOf = (books, type, record, today) =>
  RECORD_TYPES[type].entryProblems?.(record, entryContext(books, type, record, today)) ?? {};

// The question to ask before a likely slip is saved, if this is one.
export const doubtAbout = (books, type, record) =>
  RECORD_TYPES[type].doubtOf?.(record, entryContext(books, type, record));

function orderChangeProblem(before, after) {
  if (before?.status === 'cancelled') return 'A cancelled order cannot be changed or reopened';
  if (before?.status !== 'received') return null;
  if (!after) return 'A received order cannot be deleted. Undo its receipt first';
  return (
    after.status === 'cancelled' && 'A received order cannot be cancelled. Undo its receipt first'
  );
}

function currencyChangeProblem(books, code) {
  const { currency } = books.settings;
  if (decimalsOf(code) === decimalsOf(currency)) return null;
  const holdsAmounts = typesWith('holdsAmounts').some((type) =>
    books[type].some(RECORD_TYPES[type].holdsAmounts),
  );
  return (
    holdsAmounts &&
    `${code} has ${formatCount(decimalsOf(code), 'decimal')} and ${currency} has ` +
      `${decimalsOf(currency)}, so the amounts already in your books would be misread`
  );
}

function capProblem(books, type, premium) {
  const cap = RECORD_TYPES[type].freeCap;
  const reached = cap && !premium && books[type].length >= cap.most;
  return reached && `The free plan holds ${cap.most} ${cap.of}. Premium removes the limit`;
}

function parsed(schema, record) {
  const result = schema.safeParse(record);
  refuseIf(result.error?.issues[0].message);
  return result.data;
}

// Holds a change against the latest books. Gives it back with a clean record, or throws a Refusal.
export function checkChange(books, change, { premium = false, today } = {}) {
  const { type, id } = change;
  if (type === 'settings') {
    const settings = parsed(settingsSchema(), change.record);
    refuseIf(currencyChangeProblem(books, settings.currency));
    return { type, record: settings };
  }
  const record = change.record && parsed(RECORD_TYPES[type].schema(), change.record);
  const before = byId(books[type]).get(id);
  if (record) refuseIf(unknownProductProblem(books, type, record));
  if (record?.lines && byId(record.lines).size < record.lines.length) {
    refuseIf('Two lines have the same id');
  }
  if (record && !before) refuseIf(capProblem(books, type, premium), 'cap');
  if (type === 'orders') refuseIf(orderChangeProblem(before, record));
  if (type === 'trades') refuseIf(tradeChangeProblem(books, id, record));
  if (record) refuseIf(Object.values(entryProblemsOf(books, type, record, today)).find(Boolean));
  if (record) refuseIf(turnoverProblem(books, { type, before, record }));
  if (type === 'products' && !record && isProductUsed(books, id)) {
    refuseIf(`${before.name} is part of your records, so it cannot be deleted`, 'in-use');
  }
  return { type, id, record };
}
