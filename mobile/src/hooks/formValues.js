import { decimalsOf, parseAmount } from '@mlm/books/currency';
import { formatDay } from '@mlm/books/days';
import { decimalText, parseDecimal, shortDecimalText } from '@mlm/books/numbers';
import { Unreadable } from '@mlm/books/refusal';
import { parseDay } from '@mlm/books/typedDay';

// A form holds text. Its `fields` name, for each typed field, the kind that turns a value into
// text and back. A kind's `standIn` takes the place of unreadable text in a live preview.
const shown = (format) => (value, currency) => (value === undefined ? '' : format(value, currency));
const amountText = (value, currency) => decimalText(value, decimalsOf(currency));

export const text = { toText: shown(String), fromText: (typed) => typed.trim() || undefined };

export const day = { toText: shown(formatDay), fromText: (typed) => parseDay(typed) };

export const amount = { toText: shown(amountText), fromText: parseAmount, standIn: 0 };

export const optionalAmount = {
  toText: (value, currency) => (value ? amountText(value, currency) : ''),
  fromText: (typed, currency) => parseAmount(typed, currency) ?? 0,
  standIn: 0,
};

export const decimal = (decimals) => ({
  toText: shown((value) => shortDecimalText(value, decimals)),
  fromText: (typed, currency) => parseAmount(typed, currency, decimals),
});

export const whole = { ...decimal(0), fromText: (typed) => parseDecimal(typed, 0), standIn: 0 };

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
    return value === undefined || value instanceof Unreadable ? kind.standIn : value;
  });
