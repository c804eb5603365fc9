import * as z from 'zod';
import { isCurrency } from './currency.js';
import { once } from './memo.js';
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
