import { once } from '../../cache/cached.js';
import { signedAmountOf } from '../../money/reversals.js';
import { joinParts } from '../../text/format.js';
import * as parts from '../schemaParts.js';

export const expenseType = {
  label: 'Expense',
  schema: once(() =>
    parts.record({
      date: parts.day,
      category: parts.requiredText(80, 'Choose a category'),
      amount: parts.positiveAmount,
      reversed: parts.flag,
      payee: parts.optionalText(120),
      note: parts.note,
    }),
  ),
  dateOf: (expense) => expense.date,
  amountOf: signedAmountOf,
  figureOf: () => 'expenses',
  holdsAmounts: () => true,
  titleOf: (books, { category, reversed }) => (reversed ? `${category} refunded` : category),
  detailOf: (books, { payee, note }) => joinParts(payee, note),
  csv: ({ text, amount }) => ({
    Date: (expense) => expense.date,
    Category: (expense) => text(expense.category),
    Amount: (expense) => amount(signedAmountOf(expense)),
    Payee: (expense) => text(expense.payee),
    Note: (expense) => text(expense.note),
  }),
};
