import { carryIndexes } from './indexes.js';
import { byId, handOverIds, sumOf } from './collections.js';
import { TYPE_NAMES } from './recordTypes.js';
import { DEFAULT_SETTINGS } from './settings.js';

// Books are { settings, products: [], orders: [], … }, and never change in place.
export const emptyBooks = () => ({
  settings: DEFAULT_SETTINGS,
  ...Object.fromEntries(TYPE_NAMES.map((type) => [type, []])),
});

export const recordCount = (books) => sumOf(TYPE_NAMES, (type) => books[type].length);

// A change is { type, id, record }: it adds or replaces that record, or deletes it if null.
export const saving = (type, record) => ({ type, id: record.id, record });
export const deleting = (type, id) => ({ type, id, record: null });
export const changingSettings = (books, fields) => ({
  type: 'settings',
  record: { ...books.settings, ...fields },
});

// The same edit serves a whole collection and the stored page that holds the record.
export function withChange(records, { id, record }) {
  const index = records.indexOf(byId(records).get(id));
  const changed = records.slice();
  if (index >= 0) changed.splice(index, 1, ...(record ? [record] : []));
  else if (record) changed.push(record);
  return { changed, before: records[index] };
}

export function applyChange(books, change) {
  const { type, record } = change;
  if (type === 'settings') return { ...books, settings: record };
  const { changed, before } = withChange(books[type], change);
  handOverIds(books[type], changed, change);
  carryIndexes(books[type], changed, before, record);
  return { ...books, [type]: changed };
}
