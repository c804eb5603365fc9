// A record's signed `cash` is entered as a way and an amount, so that nobody types a minus.
export const CASH_WAYS = { none: 'No cash', paid: 'I paid', received: 'I received' };

export const cashToDraft = (cash = 0) => ({
  cashWay: (cash < 0 && 'paid') || (cash > 0 ? 'received' : 'none'),
  amount: cash === 0 ? undefined : Math.abs(cash),
});

// An amount left in the hidden field does not count. Text that is no amount passes on as it is,
// for the record's check to explain.
export function cashOf({ cashWay, amount }) {
  if (cashWay === 'none') return 0;
  return cashWay === 'paid' && typeof amount === 'number' ? 0 - amount : amount;
}

export const cashFieldFor = (field) => (field === 'cash' ? 'amount' : field);

export const cashProblems = ({ cashWay, amount }) => ({
  amount: cashWay !== 'none' && amount === 0 && 'Enter an amount above zero, or choose No cash',
});
