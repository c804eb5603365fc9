import { addToGroup, sumOf } from './collections.js';

// An index is built from a collection on first use. A save then patches it for the one record
// that changed, so its cost does not grow with the books.
const carriers = [];

function defineIndex(build, patch, { kept = false } = {}) {
  const built = new WeakMap();
  carriers.push((from, to, before, after) => {
    const index = built.get(from);
    if (index === undefined) return;
    // An index that callers keep is copied. Any other moves, and is rebuilt if asked for again.
    if (!kept) built.delete(from);
    built.set(to, patch(kept ? new Map(index) : index, before, after));
  });
  return (records) => {
    if (!built.has(records)) built.set(records, build(records));
    return built.get(records);
  };
}

export function carryIndexes(from, to, before, after) {
  for (const carry of carriers) carry(from, to, before, after);
}

export const sumIndex = (valueOf) =>
  defineIndex(
    (records) => sumOf(records, valueOf),
    (total, before, after) => total - (before ? valueOf(before) : 0) + (after ? valueOf(after) : 0),
  );

// Product id → total quantity, over the `{ productId, qty }` entries of each record.
export function quantityIndex(entriesOf) {
  const add = (totals, record, sign) => {
    for (const { productId, qty } of entriesOf(record)) {
      totals.set(productId, (totals.get(productId) ?? 0) + sign * qty);
    }
  };
  return defineIndex(
    (records) => {
      const totals = new Map();
      for (const record of records) add(totals, record, 1);
      return totals;
    },
    (totals, before, after) => {
      if (before) add(totals, before, -1);
      if (after) add(totals, after, 1);
      return totals;
    },
    { kept: true },
  );
}

// Key → the records that have it, each once.
export function recordIndex(keysOf) {
  return defineIndex(
    (records) => {
      const groups = new Map();
      for (const record of records) {
        for (const key of keysOf(record)) {
          if (groups.get(key)?.at(-1) !== record) addToGroup(groups, key, record);
        }
      }
      return groups;
    },
    (groups, before, after) => {
      for (const key of new Set(before ? keysOf(before) : [])) {
        groups.set(
          key,
          groups.get(key).filter((record) => record !== before),
        );
      }
      for (const key of new Set(after ? keysOf(after) : [])) {
        groups.set(key, [...(groups.get(key) ?? []), after]);
      }
      return groups;
    },
  );
}
