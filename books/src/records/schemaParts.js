import * as z from 'zod';
import { FIRST_YEAR, LAST_YEAR } from '../text/days.js';
import { formatNumber } from '../text/format.js';
import { MAX_AMOUNT, MAX_LINES, MAX_NOTE_LENGTH, MAX_QUANTITY } from './limits.js';
import { Mistyped } from './refusal.js';

// Typed text that could not be read brings its own message.
const otherwise = (message) => ({
  error: ({ input }) => (input instanceof Mistyped ? input.message : message),
});

export const id = () => z.guid('This needs to be a UUID');
// The rules look it up among the products, which says more than its shape would.
export const productId = z.string('Choose a product').min(1, 'Choose a product');
export const flag = z.boolean('This needs to be true or false');

// A form reads its dates first, so only a file can hand over text that is not a day.
const dayError = (issue) =>
  typeof issue.input === 'string'
    ? 'This needs to be a real date, written like 2026-03-05'
    : otherwise('Enter a real date').error(issue);

export const day = z.iso
  .date({ error: dayError })
  .regex(/^(19|20)/, `Enter a year from ${FIRST_YEAR} to ${LAST_YEAR}`);

export const choice = (labels, message) => z.enum(Object.keys(labels), message);

const text = (most, missing) =>
  z
    .string(missing)
    .trim()
    .max(most, `Use at most ${formatNumber(most)} characters`);

export const requiredText = (most, missing) => text(most, missing).min(1, missing);
export const optionalText = (most) => text(most, 'This needs to be text').optional();
export const note = optionalText(MAX_NOTE_LENGTH);

export const wholeNumber = ({ missing, least = 0, tooSmall, most, tooLarge }) =>
  z
    .number(otherwise(missing))
    .min(least, tooSmall ?? 'This cannot be negative')
    .max(most, tooLarge ?? `The most this can be is ${formatNumber(most)}`)
    .int('This needs to be a whole number');

const AMOUNT_TOO_LARGE = 'That amount is too large: the limit is 11 digits, decimals included';
const amountRange = { missing: 'Enter an amount', most: MAX_AMOUNT, tooLarge: AMOUNT_TOO_LARGE };

export const amount = wholeNumber(amountRange);
export const positiveAmount = wholeNumber({
  ...amountRange,
  least: 1,
  tooSmall: 'Enter an amount above zero',
});
export const signedAmount = wholeNumber({
  ...amountRange,
  least: -MAX_AMOUNT,
  tooSmall: AMOUNT_TOO_LARGE,
});

export const count = wholeNumber({ missing: 'Enter a number', most: MAX_QUANTITY });
export const quantity = wholeNumber({
  missing: 'Enter a quantity',
  least: 1,
  tooSmall: 'Enter a quantity of at least 1',
  most: MAX_QUANTITY,
});

export const direction = z.enum(['in', 'out'], 'Choose whether it adds to stock or takes from it');

export const TOO_MANY_LINES = `A record holds at most ${MAX_LINES} lines. Put the rest in another`;

export const listOf = (shape, most = MAX_LINES, tooMany = TOO_MANY_LINES) =>
  z.array(z.object(shape), 'This needs to be a list').max(most, tooMany);

export const lineList = (shape) => listOf({ id: id(), productId, qty: quantity, ...shape });

export const NO_LINES = 'Add at least one product';

export const DISCOUNT_TOO_LARGE = 'The discount cannot be more than the products come to';

export const totalTooLarge = (...totals) =>
  totals.some((total) => total > MAX_AMOUNT) &&
  'The total is too large: the limit is 11 digits, decimals included';

// `problemsOf` maps a field to its message, or to false, for the rules that span fields.
export function withRules(schema, problemsOf) {
  return schema.check(({ value, issues }) => {
    const problems = problemsOf(value);
    for (const field in problems) {
      const message = problems[field];
      if (message) issues.push({ code: 'custom', input: value, path: field.split('.'), message });
    }
  });
}

const NOT_A_TIME = 'This needs to be a time written like 2026-03-05T14:30:00Z';
const TIME_LENGTH = 24;

// Times are ordered as text, so they all take the form that the app itself writes.
export const time = z.iso
  .datetime({ offset: true, abort: true, error: NOT_A_TIME })
  .overwrite((time) => (time.length === TIME_LENGTH ? time : new Date(time).toJSON()))
  .length(TIME_LENGTH, 'This time is outside the years 0 to 9999');

export function record(shape, problemsOf) {
  const schema = z.object({ id: id(), createdAt: time, ...shape }, 'This is not a record');
  return problemsOf ? withRules(schema, problemsOf) : schema;
}
