import { Mistyped } from '@mlm/books/records/refusal';
import { decimalsOf, parseAmount } from '@mlm/books/text/currency';
import { dayWrittenAs, formatDay } from '@mlm/books/text/days';
import { decimalText, NEGATIVE, parseDecimal, shortDecimalText } from '@mlm/books/text/numbers';
import { parseDay } from '@mlm/books/text/typedDay';
import { currentDay } from '../services/clock';
import { regionDateOrder, regionMark } from '../services/region';

// A form holds text. Its `fields` name, for each typed field, the kind that turns a value into
// text and back. A kind's `standIn` takes the place of unreadable text in a live preview.
const shown = (format) => (value, currency) => (value === undefined ? '' : format(value, currency));
// A number is written with the region's decimal mark, since that is how it will be read back.
const marked = (number) => number.replace('.', regionMark());
const amountText = (value, currency) => marked(decimalText(value, decimalsOf(currency)));
const readAmount = (typed, currency) => parseAmount(typed, currency, { mark: regionMark() });

export const text = { toText: shown(String), fromText: (typed) => typed.trim() || undefined };

export const day = {
  toText: shown(formatDay),
  // Most dates are left as the app wrote them, and need no parser.
  fromText: (typed) =>
    typed === ''
      ? undefined
      : (dayWrittenAs(typed) ??
        parseDay(typed, { dateOrder: regionDateOrder(), today: currentDay() })),
};

export const amount = { toText: shown(amountText), fromText: readAmount, standIn: 0 };

export const optionalAmount = {
  toText: (value, currency) => (value ? amountText(value, currency) : ''),
  fromText: (typed, currency) => readAmount(typed, currency) ?? 0,
  standIn: 0,
};

export const decimal = (decimals) => ({
  toText: shown((value) => marked(shortDecimalText(value, decimals))),
  fromText: (typed) => parseDecimal(typed, decimals, { mark: regionMark() }),
});

// An amount with more decimals than its currency has.
export const preciseAmount = (decimals) => ({
  ...decimal(decimals),
  fromText: (typed, currency) => parseAmount(typed, currency, { mark: regionMark(), decimals }),
});

export const whole = { ...decimal(0), standIn: 0 };
export const optionalWhole = { ...whole, fromText: (typed) => whole.fromText(typed) ?? 0 };

// A field may also be `[fields]`: a list of lines.
function convert(fields, source, convertOne) {
  const result = { ...source };
  for (const [name, kind] of Object.entries(fields)) {
    result[name] = Array.isArray(kind)
      ? (source[name] ?? []).map((line) => convert(kind[0], line, convertOne))
      : convertOne(kind, source[name]);
  }
  return result;
}

export const textsOf = (fields, record, currency) =>
  convert(fields, record, (kind, value) => kind.toText(value, currency));

export const draftOf = (fields, texts, currency) =>
  convert(fields, texts, (kind, typed) => kind.fromText(typed ?? '', currency));

export const previewOf = (fields, texts, currency) =>
  convert(fields, texts, (kind, typed) => {
    const value = kind.fromText(typed ?? '', currency);
    return value === undefined || value instanceof Mistyped ? kind.standIn : value;
  });

// For a record whose `tick` makes its amount count the other way.
export const reversibleAmount = (tick) => ({
  ...amount,
  fromText(typed, currency) {
    const value = readAmount(typed, currency);
    return value === NEGATIVE
      ? new Mistyped(`Leave out the minus, and tick “${tick}” instead`)
      : value;
  },
});
