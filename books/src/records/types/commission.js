import { once } from '../../cache/cached.js';
import { signedAmountOf } from '../../money/reversals.js';
import { joinParts } from '../../text/format.js';
import * as parts from '../schemaParts.js';

export const commissionType = {
  label: 'Commission',
  schema: once(() =>
    parts.record({
      date: parts.day,
      amount: parts.positiveAmount,
      reversed: parts.flag,
      periodLabel: parts.optionalText(120),
      note: parts.note,
    }),
  ),
  dateOf: (commission) => commission.date,
  amountOf: signedAmountOf,
  figureOf: () => 'income',
  holdsAmounts: () => true,
  titleOf: (books, { reversed }) => (reversed ? 'Commission charged back' : 'Commission'),
  detailOf: (books, { periodLabel, note }) => joinParts(periodLabel, note),
  csv: ({ text, amount }) => ({
    Date: (commission) => commission.date,
    Amount: (commission) => amount(signedAmountOf(commission)),
    Period: (commission) => text(commission.periodLabel),
    Note: (commission) => text(commission.note),
  }),
};
