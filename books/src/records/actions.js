import { cached, moveCached } from '../cache/cached.js';
import { byId } from '../cache/indexes.js';
import { groupBy } from '../collections.js';

// A change is { type, id, record }: it adds or replaces that record, or deletes it if null. An
// action is a change or a list of them, which are checked and stored together.
export const saving = (type, record) => ({ type, id: record.id, record });

export const deleting = (type, id) => ({ type, id, record: null });

export const changingSettings = (books, fields) => ({
  type: 'settings',
  record: { ...books.settings, ...fields },
});

// Of two changes to one record, the later stands.
export const changesOf = (action) =>
  Array.isArray(action)
    ? [...new Map(action.map((change) => [`${change.type} ${change.id}`, change])).values()]
    : [action];

export const changesByType = (action) => groupBy(changesOf(action), (change) => change.type);

const editsOf = (records, changes) =>
  changes
    .map(({ id, record }) => ({ before: byId(records).get(id), after: record }))
    .filter(({ before, after }) => before || after);

// The same edit serves a whole collection and the stored page that holds the records.
export function withChanges(records, changes) {
  const changed = records.slice();
  for (const { before, after } of editsOf(records, changes)) {
    if (before) changed.splice(changed.indexOf(before), 1, ...(after ? [after] : []));
    else changed.push(after);
  }
  return changed;
}

export function applyAction(books, action) {
  const next = { ...books };
  for (const [type, changes] of changesByType(action)) {
    if (type === 'settings') {
      next.settings = changes[0].record;
    } else {
      next[type] = withChanges(books[type], changes);
      moveCached(books[type], next[type], editsOf(books[type], changes));
    }
  }
  return next;
}

// The books as an action would leave them, read without making it. With no action, as they are.
export function outlookOf(books, action = []) {
  const changes = changesByType(action);
  const changedIn = cached((type) => byId(changes.get(type) ?? []));
  const savedIn = cached((type) =>
    changes
      .get(type)
      .map((change) => change.record)
      .filter(Boolean),
  );
  const results = cached((derive) => cached((id) => derive(outlook, id)));
  const outlook = {
    settings: changes.get('settings')?.[0].record ?? books.settings,
    find(type, id) {
      const change = changes.has(type) && changedIn(type).get(id);
      return change ? (change.record ?? undefined) : byId(books[type]).get(id);
    },
    all: (type) => (changes.has(type) ? withChanges(books[type], changes.get(type)) : books[type]),
    // What a referenceIndex or a lineIndex holds under `key`, with the action's own records last.
    filed(type, index, key) {
      const stored = index(books[type], key);
      if (!changes.has(type)) return stored;
      return [...stored.filter(({ id }) => !changedIn(type).has(id)), ...index(savedIn(type), key)];
    },
    // Works `derive(outlook, id)` out once, for a rule that a group of records shares.
    shared: (derive, id) => results(derive)(id),
  };
  return outlook;
}
