// Books never change in place, so a value derived from an object holds as long as the object.
export function memoize(derive) {
  const derived = new WeakMap();
  return (source) => {
    if (!derived.has(source)) derived.set(source, derive(source));
    return derived.get(source);
  };
}

// Puts off work that the first screen does not need.
export function once(build) {
  let value;
  return () => (value ??= build());
}
