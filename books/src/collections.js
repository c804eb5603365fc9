export function sumOf(items, valueOf) {
  let total = 0;
  for (const item of items) total += valueOf(item);
  return total;
}

export function addToGroup(groups, key, item) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) addToGroup(groups, keyOf(item), item);
  return groups;
}

export const compareText = (a, b) => (a === b ? 0 : a < b ? -1 : 1);

// The id only settles ties, so that every screen shows one order.
export const compareEntered = (a, b) =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

export const compareDated = (a, b) => compareText(a.date, b.date) || compareEntered(a, b);
