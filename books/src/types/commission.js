import { joinParts } from '../format.js';
import { once } from '../memo.js';
import * as parts from '../schemaParts.js';

export const commissionType = {
  label: 'Commission',
  schema: once(() =>
    parts.record({
      date: parts.day,
      amount: parts.positiveAmount,
      periodLabel: parts.optionalText(120),
      note: parts.note,
    }),
  ),
  dateOf: (commission) => commission.date,
  amountOf: (commission) => commission.amount,
  profit: { figure: 'income' },
  holdsAmounts: () => true,
  titleOf: () => 'Commission',
  detailOf: (books, { periodLabel, note }) => joinParts(periodLabel, note),
  csv: ({ text, amount }) => ({
    Date: (commission) => commission.date,
    Amount: (commission) => amount(commission.amount),
    Period: (commission) => text(commission.periodLabel),
    Note: (commission) => text(commission.note),
  }),
};
