import { withPlainDigits } from './characters.js';

const NUMBER = /\+?[\d(][\d\s()./\-‐‑–]*/g;

// A slash with a whole number on each side parts two numbers. Otherwise it ends an area code.
function firstOf(number) {
  const sides = number.split('/');
  return sides.every((side) => side.replace(/\D/g, '').length >= 7) ? sides[0] : number;
}

const digitsOf = (number) =>
  firstOf(number)
    .replace(/^(\+\d+\s*)\(0\)/, '$1')
    .replace(/[^\d+]/g, '');

// The first whole number in the text, without its extension or the "(0)" of "+44 (0)20 …". It is
// empty if there is none, or if two have run together.
export function diallable(phone) {
  const numbers =
    withPlainDigits(phone.normalize('NFKC')).replace(/\(\+/, '+(').match(NUMBER) ?? [];
  return numbers.map(digitsOf).find((digits) => /^\+?\d{3,15}$/.test(digits)) ?? '';
}
