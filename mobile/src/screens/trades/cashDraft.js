import * as parts from '@mlm/books/schemaParts';

// A record's signed `cash` is entered as a way and an amount, so that nobody types a minus.
export const CASH_WAYS = { none: 'No cash', paid: 'I paid', received: 'I received' };

export const CASH_SHAPE = { cashWay: parts.choice(CASH_WAYS), amount: parts.amount };

export const cashToDraft = (cash = 0) => ({
  cashWay: (cash < 0 && 'paid') || (cash > 0 ? 'received' : 'none'),
  amount: cash === 0 ? undefined : Math.abs(cash),
});

// An amount left in the hidden field does not count.
export const shownCash = ({ cashWay, amount }) => ({
  cashWay,
  amount: cashWay === 'none' ? 0 : amount,
});

export const cashOf = ({ cashWay, amount }) => (cashWay === 'paid' ? 0 - amount : amount);

export const cashProblems = ({ cashWay, amount }) => ({
  amount: cashWay !== 'none' && amount === 0 && 'Enter an amount above zero, or choose No cash',
});
