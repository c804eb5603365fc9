import { byId } from '../cache/indexes.js';
import { compareDated, groupBy, sumOf } from '../collections.js';
import { quantitiesOf } from '../stock/quantities.js';
import { laterDay } from '../text/days.js';
import { formatAmount } from '../text/format.js';
import { asCashFor, confirmingCash } from './cash.js';
import { balanceOf, clearedLines, loanOf, owingLines, shareOf, WAYS } from './loans.js';

export const NO_WAYS = Object.fromEntries(WAYS.map((way) => [way, 0]));

export const usesWay = (clears, way) => clears.some((ways) => ways[way] > 0);

// A settlement cannot precede its loan, even one dated ahead.
export const settlingDay = (loanTrade, today) => laterDay(loanTrade.date, today);

// The loan as it stands apart from one settlement: what that settlement may clear.
export const balanceWithout = (loan, settlementId) =>
  balanceOf(
    loan.trade,
    loan.settlements.filter(({ id }) => id !== settlementId),
  );

// The loan as it stood just after one of its settlements.
export const balanceAfter = (loan, settlement) =>
  balanceOf(
    loan.trade,
    loan.settlements.filter((other) => compareDated(other, settlement) <= 0),
  );

// A settlement's ways for each product that is owed, with repeated entries summed.
export function waysOf(balance, { clears }) {
  const entries = groupBy(clears, (ways) => ways.productId);
  return balance.owing.map(({ productId }) => ({
    productId,
    ...Object.fromEntries(
      WAYS.map((way) => [way, sumOf(entries.get(productId) ?? [], (ways) => ways[way])]),
    ),
  }));
}

// `clears` that settle each of `lines` in one way.
export const clearing = (lines, way) =>
  lines.map(({ productId, qty }) => ({ productId, ...NO_WAYS, [way]: qty }));

// The settlement that closes a loan because everything came back. `stamp` is { id, createdAt }.
export const returningAll = (loan, stamp, today) => ({
  ...stamp,
  date: settlingDay(loan.trade, today),
  kind: 'settlement',
  loanId: loan.trade.id,
  clears: clearing(owingLines(loan), 'returned'),
  cash: 0,
  lines: [],
});

// What some of a loan's units are worth at its `value` (cost or retail) as that now stands.
export function worthOn(loan, lines, value) {
  const quantities = quantitiesOf(lines);
  return sumOf(loan.items, (item) => shareOf(item, quantities.get(item.productId) ?? 0, value));
}

// The units paid for, at the loan's cost.
export const cashAtCost = (loan, clears) =>
  asCashFor(loan.trade, worthOn(loan, clearedLines([{ clears }], 'paid'), 'cost'));

// What is odd about a settlement's cash, if anything.
function oddityOf(books, { cash, clears, loanId }) {
  const loan = byId(books.trades).get(loanId);
  if (cash === 0 || !loan) return undefined;
  if (!['paid', 'replaced', 'setOff'].some((way) => usesWay(clears, way))) {
    return 'No unit is paid for, or replaced by another product.';
  }
  if (asCashFor(loan, cash) > 0) return undefined;
  return loan.kind === 'lend'
    ? 'You lent these, so cash would usually come to you.'
    : 'You borrowed these, so you would usually pay.';
}

// An edit never changes the cash by itself, since it may be an amount of her own. Nor may the old
// amount stay unnoticed when the units paid for have changed.
function staleCash(books, settlement, saved) {
  const loan = loanOf(books, settlement.loanId);
  const offer = cashAtCost(loan, settlement.clears);
  const isStale =
    settlement.cash === saved.cash &&
    offer !== saved.cash &&
    offer !== cashAtCost(loan, saved.clears);
  return (
    isStale &&
    `The units paid for now come to ${formatAmount(Math.abs(offer), books.settings.currency)} at cost.`
  );
}

// Odd cash is allowed once she has confirmed it.
export function cashDoubt(settlement, { books, saved }) {
  if (settlement.kind !== 'settlement' || settlement.settleUpId) return undefined;
  const stale = saved && staleCash(books, settlement, saved);
  const oddity = oddityOf(books, settlement);
  const isConfirmed = saved?.cash === settlement.cash && oddity === oddityOf(books, saved);
  if (stale) {
    const kept = formatAmount(Math.abs(saved.cash), books.settings.currency);
    return { title: `Keep the cash at ${kept}?`, message: stale, confirmLabel: 'Keep it' };
  }
  return oddity && !isConfirmed && confirmingCash(books, settlement.cash, oddity);
}
