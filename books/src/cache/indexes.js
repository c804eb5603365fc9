import { addToGroup, sumOf } from '../collections.js';
import { cached } from './cached.js';

// The cached values that a save patches. Each is a function of one collection.

export const byId = cached(
  (records) => {
    const index = new Map();
    for (const record of records) index.set(record.id, record);
    return index;
  },
  (index, { before, after }) => {
    if (after) index.set(after.id, after);
    else index.delete(before.id);
    return index;
  },
);

export const sumIndex = (valueOf) =>
  cached(
    (records) => sumOf(records, valueOf),
    (total, { before, after }) =>
      total - (before ? valueOf(before) : 0) + (after ? valueOf(after) : 0),
  );

// Product id → total quantity, over the `{ productId, qty }` entries of each record.
export function quantityIndex(entriesOf) {
  function add(totals, record, sign, basis) {
    for (const { productId, qty } of entriesOf(record, basis)) {
      totals.set(productId, (totals.get(productId) ?? 0) + sign * qty);
    }
  }
  return cached(
    (records, basis) => {
      const totals = new Map();
      for (const record of records) add(totals, record, 1, basis);
      return totals;
    },
    (totals, { before, after }, basis) => {
      if (before) add(totals, before, -1, basis);
      if (after) add(totals, after, 1, basis);
      return totals;
    },
  );
}

const NONE = [];

// Gives a function from a collection and a key to the records that have that key, each once. A
// save replaces only the groups that it touches, so more can be cached on a group.
export function recordIndex(keysOf) {
  const index = cached(
    (records) => {
      const groups = new Map();
      for (const record of records) {
        for (const key of keysOf(record)) {
          if (groups.get(key)?.at(-1) !== record) addToGroup(groups, key, record);
        }
      }
      return groups;
    },
    (groups, { before, after }) => {
      for (const key of new Set(before ? keysOf(before) : NONE)) {
        groups.set(
          key,
          groups.get(key).filter((record) => record !== before),
        );
      }
      for (const key of new Set(after ? keysOf(after) : NONE)) {
        groups.set(key, [...(groups.get(key) ?? NONE), after]);
      }
      return groups;
    },
  );
  return (records, key) => index(records).get(key) ?? NONE;
}

// A recordIndex by a field that holds another record's id, where a record has it.
export const referenceIndex = (field) =>
  recordIndex((record) => (record[field] ? [record[field]] : NONE));
