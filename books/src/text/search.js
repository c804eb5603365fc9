import { cached, once } from '../cache/cached.js';
import { foldText, withoutSeparators } from './characters.js';

// `joined` holds each field without its spacing and punctuation.
function searchable(fields) {
  const folded = fields.filter(Boolean).map(foldText);
  return { spaced: ` ${folded.join(' ')}`, joined: folded.map(withoutSeparators).join(' ') };
}

// Gives a function from a query to the items that hold each of its words, in any of the texts that
// `fieldsOf` lists. Case, accents, spacing and punctuation never matter.
export function createSearch(items, fieldsOf) {
  const texts = once(() => items.map((item) => searchable(fieldsOf(item))));
  return (query) => {
    const words = foldText(query).split(/\s+/).map(withoutSeparators).filter(Boolean);
    if (words.length === 0) return items;
    const whole = words.join('');
    // A lone letter after another word, as in "Distributor B", must start a word of its own.
    const tests = words.map((word, index) =>
      index > 0 && /^[a-z]$/.test(word)
        ? ({ spaced }) => spaced.includes(` ${word}`)
        : ({ joined }) => joined.includes(word),
    );
    const matches = (text) => text.joined.includes(whole) || tests.every((test) => test(text));
    const all = texts();
    return items.filter((_, index) => matches(all[index]));
  };
}

const collator = once(() => new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' }));

export const sortedByName = cached((records) => {
  const { compare } = collator();
  return [...records].sort((a, b) => compare(a.name, b.name));
});
