import { Mistyped } from '../records/refusal.js';
import { withPlainDigits } from './characters.js';

const LONGEST_NUMBER = 40;
const PLAIN = /^(\d{1,12})(?:[.,](\d\d?))?$/;

export const NEGATIVE = new Mistyped('This cannot be negative');
// The cent sign is left out on purpose: 50¢ is not 50.
const SIGN = /[$£¤¥฿₠-₿]/;
const CURRENCY_SIGN = new RegExp(`^[A-Z]{0,2}${SIGN.source} ?| ?${SIGN.source}$`);
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}([., '])\d{3}(\2\d{3})*|[1-9]\d?(,\d\d)+,\d{3})$/;

function tidy(text, mark = '.') {
  return withPlainDigits(text)
    .replace(/[！-～￡￥￦]/g, (wide) => wide.normalize('NFKC'))
    .replace(/٫/g, mark)
    .replace(/،/g, ',')
    .replace(/[’٬]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

export const currencySignIn = (text) => SIGN.exec(tidy(text))?.[0];

// The text read with `mark` as its decimal point, or null if it cannot be read that way.
function readWith(text, mark) {
  const [whole, fraction = '', extra] = text.split(mark);
  if (extra !== undefined || !WHOLE_PART.test(whole) || !/^\d*$/.test(fraction)) return null;
  return { whole: whole.replace(/\D/g, ''), fraction };
}

// Only text like 1,234 or 12.345 reads both ways, and then the region's decimal `mark` decides.
const chooseReading = (text, mark) =>
  readWith(text, mark) ?? readWith(text, mark === '.' ? ',' : '.');

// How a number with two meanings is read, written so that it has one. Undefined for other text.
export function spellOutNumber(typed, mark) {
  const [, number] = /^[^\d.,]*([1-9]\d{0,2}[.,]\d{3})\D*$/.exec(tidy(typed, mark)) ?? [];
  if (!number) return undefined;
  const { whole, fraction } = chooseReading(number, mark);
  return shortDecimalText(Number(whole + fraction), fraction.length).replace('.', mark);
}

// Typed text as a whole number of 10^-decimals units. Digits are joined as text, never scaled
// as a float. Gives undefined for blank text and Mistyped for anything doubtful.
export function parseDecimal(typed, decimals, { mark = '.', currency } = {}) {
  // A form reads all of its numbers at each keystroke, and nearly all are as plain as the app writes them.
  const [, units, cents = ''] = PLAIN.exec(typed) ?? [];
  if (units && cents.length <= decimals) return Number(units + cents.padEnd(decimals, '0'));

  if (typed.trim().length > LONGEST_NUMBER) return new Mistyped('That number is too long');
  let text = tidy(typed, mark);
  if (text === '') return undefined;
  if (currency) {
    text = text.replace(new RegExp(`^${currency} ?| ?${currency}$`, 'i'), '');
    text = text.replace(CURRENCY_SIGN, '');
  }
  if (/^[-−–(]/.test(text)) return NEGATIVE;
  const reading = /\d/.test(text) ? chooseReading(text.replace(/^\+/, ''), mark) : null;
  if (!reading) return new Mistyped(`“${typed.trim()}” is not a number`);

  const fraction = reading.fraction.replace(/0+$/, '');
  if (fraction.length > decimals) {
    if (decimals === 0) return new Mistyped('Use a whole number, with no decimals');
    const thousands =
      spellOutNumber(text, mark) && `. If you mean thousands, leave out the “${mark}”`;
    return new Mistyped(`Use at most ${decimals} decimals${thousands ?? ''}`);
  }
  return Number(reading.whole + fraction.padEnd(decimals, '0'));
}

// The plain form that fields and CSV files hold: -1400 → "-14.00".
export function decimalText(units, decimals) {
  const digits = String(Math.abs(units)).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  const fraction = decimals > 0 ? `.${digits.slice(point)}` : '';
  return `${units < 0 ? '-' : ''}${digits.slice(0, point)}${fraction}`;
}

// As decimalText, without trailing zeros: 2990 → "29.9".
export const shortDecimalText = (units, decimals) =>
  decimalText(units, decimals).replace(/(\.\d*[1-9])0+$|\.0+$/, '$1');
