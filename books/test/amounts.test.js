import fc from 'fast-check';
import { MAX_AMOUNT } from '../src/records/limits.js';
import { Mistyped } from '../src/records/refusal.js';
import { amount } from '../src/records/schemaParts.js';
import { parseAmount } from '../src/text/currency.js';
import { formatAmount } from '../src/text/format.js';
import { decimalText, parseDecimal, spellOutNumber } from '../src/text/numbers.js';
import { always } from './support/plays.js';

const messageFor = (typed, currency) =>
  amount.safeParse(parseAmount(typed, currency)).error?.issues[0].message;

test.each([
  ['8.20', 820],
  ['19.99', 1999],
  ['.5', 50],
  ['1.15', 115],
  ['5.', 500],
  ['0', 0],
  ['12,34', 1234],
  ['$12.34', 1234],
  [' 12.34 ', 1234],
  ['12.34 USD', 1234],
  ['１２．３４', 1234],
  ['1,234.56', 123456],
  ['1.234,56', 123456],
  ['1 234,56', 123456],
  ['1\u202f234,56', 123456],
  ["1'234.56", 123456],
  ['1,234,567', 123456700],
  ['1,23,456.78', 12345678],
  ['999,999,999.99', MAX_AMOUNT],
])('%j is %i cents', (typed, cents) => {
  expect(parseAmount(typed, 'USD')).toBe(cents);
});

test.each([
  ['12.345', /at most 2 decimals. If you mean thousands, leave out the “.”/],
  ['0.125', /at most 2 decimals/],
  ['1e3', /not a number/],
  ['12abc', /not a number/],
  ['0x10', /not a number/],
  ['Infinity', /not a number/],
  ['1.2.3', /not a number/],
  ['12 34', /not a number/],
  ['1,23.45', /not a number/],
  ['€12', /books are in USD/],
  ['500¥', /books are in USD/],
  ['50¢', /not a number/],
  ['.', /not a number/],
  ['$', /not a number/],
  ['-5', /cannot be negative/],
  ['$-5', /cannot be negative/],
  ['(5.00)', /cannot be negative/],
  ['1000000000', /too large/],
  ['9'.repeat(41), /too long/],
  ['', /Enter an amount/],
  ['  ', /Enter an amount/],
])('%j gets a message that names the cause', (typed, cause) => {
  expect(messageFor(typed, 'USD')).toMatch(cause);
});

test('a currency without a minor unit is stored and shown whole', () => {
  expect(parseAmount('500000', 'KRW')).toBe(500000);
  expect(parseAmount('500,000', 'KRW')).toBe(500000);
  expect(formatAmount(500000, 'KRW')).toBe('₩500,000');
  expect(messageFor('5.5', 'JPY')).toMatch(/no decimals/);
});

test('a currency with three decimals takes three', () => {
  expect(parseAmount('1.234', 'KWD')).toBe(1234);
});

describe('where text has two meanings, the region decides', () => {
  test.each([
    ['1,200', 'USD', '.', 120000, '1200'],
    ['$1,234', 'USD', '.', 123400, '1234'],
    ['1.200', 'EUR', ',', 120000, '1200'],
    ['12,500', 'TND', ',', 12500, '12,5'],
    ['12,500', 'TND', '.', 12500000, '12500'],
    ['۱۲٫۵۰۰', 'KWD', ',', 12500, '12,5'],
  ])('%j in %s, with %j as the decimal mark', (typed, currency, mark, units, spelled) => {
    expect(parseAmount(typed, currency, { mark })).toBe(units);
    expect(spellOutNumber(typed, mark)).toBe(spelled);
  });

  test('and a meaning that is not valid there gets a message', () => {
    expect(parseAmount('1,234', 'USD', { mark: ',' }).message).toMatch(/at most 2 decimals/);
  });

  test.each(['12.34', '0.725', '.725', '1,234.56', '1234'])('%j has only one', (typed) => {
    expect(spellOutNumber(typed, ',')).toBeUndefined();
    expect(parseDecimal(typed, 3, { mark: ',' })).toBe(parseDecimal(typed, 3, { mark: '.' }));
  });
});

test.each(['arab', 'arabext', 'deva', 'beng', 'thai', 'mymr', 'fullwide', 'mathbold', 'mathmono'])(
  'digits of the %s system are read as any others',
  (numberingSystem) => {
    const typed = new Intl.NumberFormat('en', { numberingSystem }).format(98765432.01);
    expect(parseAmount(typed, 'USD')).toBe(9876543201);
  },
);

test('a loss is shown with a minus, and zero with no sign', () => {
  expect(formatAmount(-5200, 'USD')).toBe('−$52.00');
  expect(formatAmount(-0, 'USD', { signed: true })).toBe('$0.00');
});

test('any amount reads back the same from a field and from the screen', () => {
  const currencies = { USD: 2, EUR: 2, JPY: 0, KWD: 3 };
  const anyAmount = fc.oneof(fc.nat(2000000), fc.integer({ min: 0, max: MAX_AMOUNT }));
  always(
    [anyAmount, fc.constantFrom(...Object.entries(currencies))],
    (units, [currency, decimals]) => {
      expect(parseAmount(decimalText(units, decimals), currency)).toBe(units);
      expect(parseAmount(formatAmount(units, currency), currency)).toBe(units);
    },
    2000,
  );
});

test('any text gives a whole number, a message or nothing', () => {
  const anyText = fc.string({ unit: fc.constantFrom(..."0159.., '$-+e"), maxLength: 10 });
  always(
    [anyText],
    (typed) => {
      const read = parseDecimal(typed, 2, { currency: 'USD' });
      if (typed.trim() === '') expect(read).toBeUndefined();
      else expect(read instanceof Mistyped || (Number.isInteger(read) && read >= 0)).toBe(true);
    },
    3000,
  );
});
