import * as z from 'zod';
import { once } from '../cache/cached.js';
import { nameKey } from '../text/characters.js';
import { decimalsOf, isCurrency } from '../text/currency.js';
import { formatCount } from '../text/format.js';
import { RECORD_TYPES, typesWith } from './recordTypes.js';
import * as parts from './schemaParts.js';

const MAX_CATEGORIES = 200;

export const DEFAULT_SETTINGS = {
  currency: 'USD',
  lowStockDefault: 2,
  expenseCategories: [
    'Supplies',
    'Postage',
    'Advertising',
    'Events',
    'Training',
    'Fees',
    'Phone and internet',
    'Travel',
    'Other',
  ],
};

export const categorySchema = once(() => parts.requiredText(80, 'Enter a name'));

export const settingsSchema = once(() =>
  z.object(
    {
      currency: z
        .string('Choose a currency')
        .refine(isCurrency, 'This is not an ISO currency code'),
      lowStockDefault: parts.count,
      expenseCategories: z
        .array(categorySchema(), 'This needs to be a list')
        .max(MAX_CATEGORIES, `There can be at most ${MAX_CATEGORIES} categories`),
    },
    'The settings are missing',
  ),
);

export const repeatedCategoryProblem = (categories, name) =>
  categories.some((category) => nameKey(category) === nameKey(name)) &&
  'You already have this category';

function currencyProblem(books, code) {
  const { currency } = books.settings;
  if (decimalsOf(code) === decimalsOf(currency)) return false;
  return (
    typesWith('holdsAmounts').some((type) => books[type].some(RECORD_TYPES[type].holdsAmounts)) &&
    `${code} has ${formatCount(decimalsOf(code), 'decimal')} and ${currency} has ` +
      `${decimalsOf(currency)}, so the amounts already in your books would be misread`
  );
}

// Field → message, for settings that are to replace those of `books`.
export function settingsProblems({ currency, expenseCategories }, books) {
  const had = books.settings.expenseCategories;
  const kept = had.filter((name) => expenseCategories.includes(name));
  const added = expenseCategories.filter((name) => !had.includes(name));
  return {
    currency: currencyProblem(books, currency),
    expenseCategories: added.map((name) => repeatedCategoryProblem(kept, name)).find(Boolean),
  };
}
