const DIGIT = /\p{Nd}/u;
const DIGITS = /\p{Nd}/gu;

// Unicode lays out each script's digits in a run of ten, from its zero.
function valueOf(digit) {
  const code = digit.codePointAt(0);
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (code - zero) % 10;
}

// Any script's digits as 0–9, and without the marks that only set the direction of writing.
export const withPlainDigits = (text) =>
  text.replace(DIGITS, valueOf).replace(/[\u061c\u200b-\u200f\u202a-\u202e]/g, '');

// Letters whose stroke, ligature or final form Unicode does not count as an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

// Lower case and without accents, so that "Crème" is "creme".
export function foldText(text) {
  if (!/[^ -~]/.test(text)) return text.toLowerCase();
  return withPlainDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter]);
}

const SEPARATORS = /[\s\p{P}+`ʼ]+/gu;

export const withoutSeparators = (text) => text.replace(SEPARATORS, '');

// Equal for names that differ only in case, accents, spacing or punctuation. A mark between two
// digits does count: "Shade 1.5" is not "Shade 15".
export function nameKey(name) {
  const folded = foldText(name);
  const partsDigits = (mark, at) =>
    /\S/.test(mark) && /^\d\d$/.test(folded[at - 1] + folded[at + mark.length]);
  return folded.replace(SEPARATORS, (mark, at) => (partsDigits(mark, at) ? '.' : '')) || folded;
}
