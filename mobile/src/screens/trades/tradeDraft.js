import * as parts from '@mlm/books/schemaParts';
import { linesGoing } from '@mlm/books/tradeValue';
import {
  distributorSchema,
  dueDateProblem,
  TRADE_KINDS,
  tradeLinesSchema,
} from '@mlm/books/types/trade';
import { amount, day, text, whole } from '../../hooks/formValues';
import { CASH_SHAPE, cashOf, cashProblems, cashToDraft, shownCash } from './cashDraft';

export const TRADE_LINES = [{ qty: whole, unitCost: amount, unitRetail: amount }];

export const TRADE_PRICES = [
  { name: 'unitCost', label: 'Unit cost', from: 'defaultCost' },
  { name: 'unitRetail', label: 'Unit retail', from: 'retailPrice' },
];

export const going = (lines, direction) => lines.map((line) => ({ ...line, direction }));

// The form keeps both sides whatever the kind, so that changing it loses nothing. Only what is in
// view is saved.
export const TRADE_FORM = {
  fields: {
    distributor: text,
    date: day,
    dueDate: day,
    note: text,
    amount,
    give: TRADE_LINES,
    get: TRADE_LINES,
  },
  blank: ({ today }) => ({ kind: 'swap', date: today, lines: [] }),
  toDraft: ({ lines, cash, ...trade }) => ({
    ...trade,
    ...cashToDraft(cash),
    give: linesGoing(lines, 'out'),
    get: linesGoing(lines, 'in'),
  }),
  prepare: (draft) => ({
    ...draft,
    // Blank, not absent, so that the form's other rules are still checked.
    distributor: draft.distributor ?? '',
    ...shownCash(draft.kind === 'swap' ? draft : { cashWay: 'none' }),
    dueDate: draft.kind === 'swap' ? undefined : draft.dueDate,
    give: draft.kind === 'borrow' ? [] : going(draft.give, 'out'),
    get: draft.kind === 'lend' ? [] : going(draft.get, 'in'),
  }),
  schema: parts.record(
    {
      kind: parts.choice(TRADE_KINDS),
      distributor: distributorSchema(),
      date: parts.day,
      dueDate: parts.day.optional(),
      note: parts.note,
      give: tradeLinesSchema(),
      get: tradeLinesSchema(),
      ...CASH_SHAPE,
    },
    (draft) => ({
      ...cashProblems(draft),
      dueDate: dueDateProblem(draft),
      [draft.kind === 'borrow' ? 'get' : 'give']:
        draft.give.length + draft.get.length === 0 && parts.NO_LINES,
    }),
  ),
  toRecord: (draft) => {
    const { id, createdAt, kind, distributor, date, dueDate, note, give, get } = draft;
    return {
      id,
      createdAt,
      kind,
      distributor,
      date,
      dueDate,
      note,
      cash: cashOf(draft),
      lines: [...give, ...get],
    };
  },
};
