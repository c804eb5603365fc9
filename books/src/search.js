import { memoize, once } from './memo.js';

const withoutAccents = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'");

// Case and accents do not count, so "creme" finds "Crème".
export const foldText = (text) => (/[^ -~]/.test(text) ? withoutAccents(text) : text).toLowerCase();

// Gives a function from a query to the items that hold each of its words.
export function createSearch(items, textOf) {
  const texts = once(() => items.map((item) => foldText(` ${textOf(item)}`)));
  return (query) => {
    // A lone letter after another word, as in "Distributor B", must start a word of its own.
    const words = foldText(query)
      .split(/\s+/)
      .filter(Boolean)
      .map((word, index) => (index > 0 && /^[a-z]$/.test(word) ? ` ${word}` : word));
    if (words.length === 0) return items;
    const folded = texts();
    return items.filter((_, index) => words.every((word) => folded[index].includes(word)));
  };
}

const collator = once(() => new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' }));

export const sortedByName = memoize((records) => {
  const { compare } = collator();
  return [...records].sort((a, b) => compare(a.name, b.name));
});
