import { groupBy, sumOf } from '../collections.js';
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

// Gives a function from a collection and an id to the records whose `field` holds that id. A save
// replaces only the groups that it touches, so more can be cached on a group.
export function referenceIndex(field) {
  const groupsOf = cached(
    (records) =>
      groupBy(
        records.filter((record) => record[field]),
        (record) => record[field],
      ),
    (groups, { before, after }) => {
      const [from, to] = [before?.[field], after?.[field]];
      if (from)
        groups.set(
          from,
          groups.get(from).filter((record) => record !== before),
        );
      if (to) groups.set(to, [...(groups.get(to) ?? NONE), after]);
      return groups;
    },
  );
  return (records, key) => groupsOf(records).get(key) ?? NONE;
}
