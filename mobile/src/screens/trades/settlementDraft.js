import { formatAmount } from '@mlm/books/format';
import { earlySettlementProblem, overClearing } from '@mlm/books/loanRules';
import { returnDirection } from '@mlm/books/loans';
import { productName } from '@mlm/books/names';
import * as parts from '@mlm/books/schemaParts';
import {
  cashAtCost,
  settledQuantity,
  settlementParts,
  splitSettlement,
  WAYS,
  waysOf,
} from '@mlm/books/settlements';
import { NOTHING_SETTLED, tradeLinesSchema } from '@mlm/books/types/trade';
import { amount, day, optionalWhole, text } from '../../hooks/formValues';
import { newId } from '../../services/ids';
import { CASH_SHAPE, cashOf, cashProblems, cashToDraft, shownCash } from './cashDraft';
import { going, TRADE_LINES } from './tradeDraft';

const eachWay = (value) => Object.fromEntries(WAYS.map((way) => [way, value]));

export const uses = (draft, way) => draft.ways.some((ways) => ways[way] > 0);

// A settlement cannot precede its loan, even one dated ahead.
export const settlingDay = (loanTrade, today) => (loanTrade.date > today ? loanTrade.date : today);

function problemsOf(books, balance, draft) {
  const overCleared = draft.ways.map((ways, index) => {
    const { productId, owed } = balance.owing[index];
    const settled = settledQuantity(ways);
    return [
      `ways.${index}.total`,
      settled > owed && overClearing(productName(books, productId), settled, owed),
    ];
  });
  return {
    ...Object.fromEntries(overCleared),
    ...cashProblems(draft),
    date: earlySettlementProblem(balance.trade, draft),
    clears: !WAYS.some((way) => uses(draft, way)) && NOTHING_SETTLED,
    instead:
      uses(draft, 'replaced') &&
      draft.instead.length === 0 &&
      'Add the product that took its place',
    cashWay:
      uses(draft, 'paid') &&
      draft.cashWay === 'none' &&
      'Enter the cash, or count those units as written off',
  };
}

// An edit never changes the cash by itself, since it may be an amount of her own. Nor may the old
// amount stay unnoticed when the units paid for have changed.
function keptCashPrompt(books, balance, saved, draft) {
  const offer = cashAtCost(balance, draft.ways);
  const unitsChanged = offer !== cashAtCost(balance, waysOf(balance, saved));
  if (!unitsChanged || cashOf(draft) !== saved.cash || offer === saved.cash) return null;
  const format = (cash) => formatAmount(Math.abs(cash), books.settings.currency);
  return {
    title: `Keep the cash at ${format(saved.cash)}?`,
    message: `The units paid for now come to ${format(offer)} at cost.`,
    confirmLabel: 'Keep it',
    cancelLabel: 'Go back',
  };
}

// The form for a settlement of `balance`: the loan as it stands apart from `saved`, if any.
export const settlementForm = (books, balance, saved) => ({
  fields: { date: day, note: text, amount, ways: [eachWay(optionalWhole)], instead: TRADE_LINES },
  blank: ({ today }) => ({
    kind: 'settlement',
    date: settlingDay(balance.trade, today),
    cash: 0,
    clears: [],
    lines: [],
  }),
  toDraft: (settlement) => {
    const { id, createdAt, date, note, cash } = settlement;
    return {
      id,
      createdAt,
      date,
      note,
      ...cashToDraft(cash),
      ways: waysOf(balance, settlement),
      instead: splitSettlement(settlement).instead,
    };
  },
  prepare: (draft) => ({
    ...draft,
    ...shownCash(draft),
    instead: going(draft.instead, returnDirection(balance.trade)),
  }),
  schema: parts.record(
    {
      date: parts.day,
      note: parts.note,
      ways: parts.listOf({ productId: parts.productId, ...eachWay(parts.count) }),
      instead: tradeLinesSchema(),
      ...CASH_SHAPE,
    },
    (draft) => problemsOf(books, balance, draft),
  ),
  promptOf: (draft) => saved && keptCashPrompt(books, balance, saved, draft),
  toRecord: (draft) => {
    const { id, createdAt, date, note, ways, instead } = draft;
    return {
      id,
      createdAt,
      date,
      note,
      cash: cashOf(draft),
      ...settlementParts(balance, ways, { instead, saved, newId }),
    };
  },
});
