// Mulberry32: small, and the same on every engine.
function numbersFrom(seed) {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export function createRandom(seed) {
  const next = numbersFrom(seed);
  const between = (least, most) => least + Math.floor(next() * (most - least + 1));
  const chance = (odds) => next() < odds;
  const hex = () => between(0, 0xffffffff).toString(16).padStart(8, '0');
  return {
    between,
    chance,
    // Usually near `least`, with a long tail.
    few: (least, most) => least + Math.floor(next() ** 4 * (most - least + 1)),
    pick: (items) => items[between(0, items.length - 1)],
    // The first tenth of the items get about a third of the picks.
    favourite: (items) => items[Math.floor(next() ** 2 * items.length)],
    sometimes: (odds, value) => (chance(odds) ? value : undefined),
    id: () =>
      times(4, hex)
        .join('')
        .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
  };
}
