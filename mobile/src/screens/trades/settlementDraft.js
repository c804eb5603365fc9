import { returnDirection, WAYS } from '@mlm/books/trades/loans';
import { settlingDay, usesWay, waysOf } from '@mlm/books/trades/settlements';
import { amount, day, optionalWhole, text } from '../../forms/formValues';
import { rowOfLine } from '../../forms/problemFields';
import { cashFieldFor, cashOf, cashProblems, cashToDraft } from './cashDraft';
import { going, TRADE_LINES } from './tradeDraft';

// The form for a settlement of `balance`: the loan as it stands apart from `saved`, if any. It has
// a row of `ways` for each product that is owed.
export function settlementForm(balance, saved) {
  // Products given instead go when no unit is replaced any more. Those given as well stay.
  const hasExtras = saved?.lines.length > 0 && !usesWay(saved.clears, 'replaced');
  const takesLines = (draft) => hasExtras || usesWay(draft.ways, 'replaced');
  const isUsed = (ways) => WAYS.some((way) => ways[way] !== 0);

  function fieldOf({ field = '' }, draft) {
    const [name, index, way] = field.split('.');
    if (name === 'clears' && way) return `ways.${rowOfLine(draft.ways, index, isUsed)}.${way}`;
    return cashFieldFor(field);
  }

  return {
    takesLines,
    fields: {
      date: day,
      note: text,
      amount,
      ways: [Object.fromEntries(WAYS.map((way) => [way, optionalWhole]))],
      lines: TRADE_LINES,
    },
    blank: ({ today }) => ({
      kind: 'settlement',
      loanId: balance.trade.id,
      date: settlingDay(balance.trade, today),
      cash: 0,
      clears: [],
      lines: [],
    }),
    toDraft: ({ cash, clears, ...settlement }) => ({
      ...settlement,
      ...cashToDraft(cash),
      ways: waysOf(balance, { clears }),
    }),
    toRecord: (draft) => ({
      ...draft,
      cash: cashOf(draft),
      clears: draft.ways.filter(isUsed),
      lines: takesLines(draft) ? going(draft.lines, returnDirection(balance.trade)) : [],
    }),
    fieldOf,
    problemsOf: (draft) => ({
      ...cashProblems(draft),
      cashWay:
        draft.cashWay === 'none' &&
        usesWay(draft.ways, 'paid') &&
        'Enter the cash, or count those units as written off',
    }),
  };
}
