import { formatCount, formatList } from '@mlm/books/text/format';
import { describeCash } from '@mlm/books/trades/cash';
import { linesGoing } from '@mlm/books/trades/value';
import { startingLines } from '../../components/lines/LineEditor';
import { amount, day, text, whole } from '../../forms/formValues';
import { cashFieldFor, cashOf, cashProblems, cashToDraft } from './cashDraft';

export const TRADE_LINES = [{ qty: whole, unitCost: amount, unitRetail: amount }];

export const TRADE_PRICES = [
  { name: 'unitCost', label: 'Unit cost', from: 'defaultCost' },
  { name: 'unitRetail', label: 'Unit retail', from: 'retailPrice' },
];

export const going = (lines, direction) => lines.map((line) => ({ ...line, direction }));

// The form keeps both sides and the cash whatever the kind, so that changing it loses nothing. Only
// what is in view is saved.
const giving = (draft) => (draft.kind === 'borrow' ? [] : draft.give);
const getting = (draft) => (draft.kind === 'lend' ? [] : draft.get);

// What the draft holds that its kind leaves out, as a sentence.
export function describeLeftOut(books, draft) {
  const hidden = { lend: draft.get, borrow: draft.give }[draft.kind];
  if (!hidden) return undefined;
  const cash = cashOf(draft);
  const leftOut = [
    hidden.length > 0 &&
      `the ${formatCount(hidden.length, 'product')} that you ${draft.kind === 'lend' ? 'get' : 'give'}`,
    Number.isInteger(cash) && cash !== 0 && `the ${describeCash(books, cash)}`,
  ].filter(Boolean);
  return (
    leftOut.length > 0 &&
    `A ${draft.kind} runs one way and has no cash, so it leaves out ${formatList(leftOut)}.`
  );
}

// The record has one list of lines, and the form two.
function fieldOf({ field = '' }, draft) {
  const [name, index, ...rest] = field.split('.');
  if (name !== 'lines') return cashFieldFor(field);
  if (index === undefined) return draft.kind === 'borrow' ? 'get' : 'give';
  const given = giving(draft).length;
  return [...(index < given ? ['give', index] : ['get', index - given]), ...rest].join('.');
}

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
  blank: ({ books, today, distributor, productId }) => ({
    kind: 'swap',
    distributor,
    date: today,
    lines: going(startingLines(books, productId, TRADE_PRICES, true), 'out'),
  }),
  toDraft: ({ lines, cash, ...trade }) => ({
    ...trade,
    ...cashToDraft(cash),
    give: linesGoing(lines, 'out'),
    get: linesGoing(lines, 'in'),
  }),
  toRecord: (draft) => ({
    ...draft,
    ...(draft.kind === 'swap' ? { cash: cashOf(draft), dueDate: undefined } : { cash: 0 }),
    lines: [...going(giving(draft), 'out'), ...going(getting(draft), 'in')],
  }),
  fieldOf,
  problemsOf: (draft) => draft.kind === 'swap' && cashProblems(draft),
  promptOf(draft, books) {
    const message = describeLeftOut(books, draft);
    return (
      message && { title: `Save this as a ${draft.kind}?`, message, confirmLabel: 'Save anyway' }
    );
  },
};
