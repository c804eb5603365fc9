// The one way that a derived value is kept.
//
// Books, their collections and their records never change in place, so whatever is derived from
// one of them holds for as long as it does. `cached(derive)` keeps each result against its source,
// and frees it with that source. A second argument names something else that the result rests on,
// or lists several: when that differs, the result is derived again.
//
// A save makes a new collection, which would start with nothing. Given `patch`, the value moves to
// the new collection instead, patched for each record that changed, so a save does not cost more as
// the books grow. The old collection derives its own again if it is asked. A patched value changes
// in place, so read from it at once and do not hold it.

const movers = [];

const isSame = (a, b) =>
  a === b ||
  (Array.isArray(a) && a.length === b?.length && a.every((item, index) => item === b[index]));

export function cached(derive, patch) {
  const ofObjects = new WeakMap();
  const ofNames = new Map();

  if (patch) {
    movers.push((from, to, edits) => {
      const entry = ofObjects.get(from);
      if (!entry) return;
      ofObjects.delete(from);
      for (const edit of edits) entry.value = patch(entry.value, edit, entry.basis);
      ofObjects.set(to, entry);
    });
  }

  return (source, basis) => {
    const entries = typeof source === 'object' ? ofObjects : ofNames;
    let entry = entries.get(source);
    if (!entry || !isSame(entry.basis, basis)) {
      entry = { value: derive(source, basis), basis };
      entries.set(source, entry);
    }
    return entry.value;
  };
}

// A value with no source, built when it is first needed.
export const once = (build) => cached(build);

// `edits` are { before, after }, with no `before` for a new record and no `after` for a deleted one.
export function moveCached(from, to, edits) {
  for (const move of movers) move(from, to, edits);
}
