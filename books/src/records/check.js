import { byId } from '../cache/indexes.js';
import { firstUseOf } from '../stock/movements.js';
import { changesOf, outlookOf } from './actions.js';
import { RECORD_TYPES } from './recordTypes.js';
import { Refusal } from './refusal.js';
import { settingsProblems, settingsSchema } from './settings.js';
import { turnoverProblem } from './turnover.js';

// Each type's rules are on its description. This applies them, for forms, the store and files alike.
// A problem is { type, id, field, message, reason }, where only `message` is always there.

const listed = (problems, reason) =>
  problems
    ? Object.entries(problems)
        .filter(([, message]) => message)
        .map(([field, message]) => ({ field, message, reason }))
    : [];

const unless = (message, reason) => (message ? [{ message, reason }] : []);

function unknownProductProblem(outlook, lines) {
  const unknown = lines?.find((line) => !outlook.find('products', line.productId));
  return (
    unknown && `It names a product that is not in the books (${unknown.productId.slice(0, 36)})`
  );
}

// How a well-formed record disagrees with the rest of the books. No books may hold such a record.
export function conflictsOf(outlook, type, record) {
  const description = RECORD_TYPES[type];
  const unknown = unknownProductProblem(outlook, description.productLinesOf?.(record));
  return unknown ? unless(unknown) : listed(description.conflictsOf?.(record, outlook));
}

// Why the free plan cannot hold `count` records of a type, if it cannot.
export function capProblem(type, count, premium) {
  const cap = RECORD_TYPES[type].freeCap;
  return (
    cap &&
    !premium &&
    count > cap.most &&
    `The free plan holds ${cap.most} ${cap.of}. Premium removes the limit`
  );
}

function problemsOf({ type, id, record }, { books, outlook, premium, today }) {
  if (type === 'settings') return listed(settingsProblems(record, books));
  const { editBar, deleteBar, deleteProblem, entryProblems, freeCap } = RECORD_TYPES[type];
  const saved = byId(books[type]).get(id);
  if (!record) {
    const firstUse = type === 'products' && firstUseOf(outlook, id);
    return unless(saved && (deleteBar?.(saved) || deleteProblem?.(saved, { outlook, firstUse })));
  }
  const barred = unless(saved && editBar?.(saved));
  const conflicts = barred.length > 0 ? barred : conflictsOf(outlook, type, record);
  if (conflicts.length > 0) return conflicts;
  return [
    ...unless(
      record.lines && byId(record.lines).size < record.lines.length && 'Two lines have the same id',
    ),
    ...listed(entryProblems?.(record, { books, outlook, saved, today })),
    ...unless(!saved && freeCap && capProblem(type, outlook.all(type).length, premium), 'cap'),
  ];
}

// Holds an action, as a whole, against the books. Gives its `changes` with clean records, and every
// one of its `problems`.
export function examineAction(books, action, { premium = false, today } = {}) {
  const problems = [];
  const note = ({ type, id }, found) =>
    problems.push(...found.map((problem) => ({ type, id, ...problem })));

  const changes = changesOf(action).map((change) => {
    if (!change.record) return change;
    const schema =
      change.type === 'settings' ? settingsSchema() : RECORD_TYPES[change.type].schema();
    const { data, error } = schema.safeParse(change.record);
    if (error)
      note(
        change,
        error.issues.map(({ path, message }) => ({ field: path.join('.'), message })),
      );
    return { ...change, record: data };
  });
  if (problems.length > 0) return { problems };

  const circumstances = { books, outlook: outlookOf(books, changes), premium, today };
  for (const change of changes) note(change, problemsOf(change, circumstances));
  return { changes, problems: [...problems, ...unless(turnoverProblem(books, changes))] };
}

// Gives an action's clean changes, or throws a Refusal.
export function checkAction(books, action, circumstances) {
  const {
    changes,
    problems: [problem],
  } = examineAction(books, action, circumstances);
  if (problem) throw new Refusal(problem.message, problem.reason);
  return changes;
}

// The question to ask before a likely slip is saved, if these checked changes hold one.
export function doubtAbout(books, changes) {
  const outlook = outlookOf(books, changes);
  for (const { type, id, record } of changes) {
    const doubt =
      record &&
      RECORD_TYPES[type]?.doubtOf?.(record, { books, outlook, saved: byId(books[type]).get(id) });
    if (doubt) return doubt;
  }
  return undefined;
}
