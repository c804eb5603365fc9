import { groupBy, sumOf } from './collections.js';
import { balanceOf, returnDirection, shareOf } from './loans.js';
import { quantitiesOf } from './names.js';

// A settlement stores only what was cleared, what moved and the cash. The form and the history
// speak of four ways: returned, replaced by another product, paid for, and written off.
export const WAYS = ['returned', 'replaced', 'paid', 'writtenOff'];

export const settledQuantity = (ways) => sumOf(WAYS, (way) => ways[way]);

// Tells the units that came back as they were from those that were settled some other way.
export function splitSettlement({ clears, lines }) {
  const left = quantitiesOf(clears);
  const returned = [];
  const instead = [];
  for (const line of lines) {
    const firstOfItsProduct = !returned.some(({ productId }) => productId === line.productId);
    if (firstOfItsProduct && line.qty <= left.get(line.productId)) {
      returned.push(line);
      left.set(line.productId, left.get(line.productId) - line.qty);
    } else {
      instead.push(line);
    }
  }
  const rest = [...left]
    .filter(([, qty]) => qty > 0)
    .map(([productId, qty]) => ({ productId, qty }));
  return { returned, instead, rest };
}

// The loan as it stands apart from one settlement: what that settlement may clear.
export const balanceWithout = (loan, settlementId) =>
  balanceOf(
    loan.trade,
    loan.settlements.filter(({ id }) => id !== settlementId),
  );

// The ways of a stored settlement, for each item owed. Where ways were mixed, the cash is taken
// to cover units at cost. Any such reading saves back as the same record.
export function waysOf(balance, settlement) {
  const { returned, instead, rest } = splitSettlement(settlement);
  const [returnedOf, restOf] = [quantitiesOf(returned), quantitiesOf(rest)];
  let cashLeft = Math.abs(settlement.cash);
  let payableUnits = sumOf(rest, ({ qty }) => qty) - (instead.length > 0 ? 1 : 0);
  return balance.owing.map((item) => {
    const others = restOf.get(item.productId) ?? 0;
    const unitCost = Math.max(shareOf(item, 1, 'cost'), 1);
    const paid = Math.max(Math.min(others, payableUnits, Math.ceil(cashLeft / unitCost)), 0);
    cashLeft -= paid * unitCost;
    payableUnits -= paid;
    return {
      productId: item.productId,
      returned: returnedOf.get(item.productId) ?? 0,
      replaced: instead.length > 0 ? others - paid : 0,
      paid,
      writtenOff: instead.length > 0 ? 0 : others - paid,
    };
  });
}

export const allReturned = (balance) =>
  balance.owing.map(({ productId, owed }) => ({
    productId,
    returned: owed,
    replaced: 0,
    paid: 0,
    writtenOff: 0,
  }));

const itemOf = (balance, productId) => balance.items.find((item) => item.productId === productId);

// The units paid for, at the loan's cost: received for a lend, paid for a borrow.
export function cashAtCost(balance, allWays) {
  const cost = sumOf(allWays, (ways) =>
    shareOf(itemOf(balance, ways.productId), ways.paid, 'cost'),
  );
  return balance.trade.kind === 'lend' ? cost : 0 - cost;
}

// Returned units carry the loan's own values, so a loan and its return are even whatever the
// prices have done since. A line that the settlement already had keeps its id and values.
export function settlementParts(balance, allWays, { instead = [], saved, newId }) {
  const direction = returnDirection(balance.trade);
  const savedLines = groupBy(
    saved ? splitSettlement(saved).returned : [],
    (line) => line.productId,
  );
  const returned = allWays
    .filter((ways) => ways.returned > 0)
    .map(({ productId, returned: qty }) => {
      const item = itemOf(balance, productId);
      const line = savedLines.get(productId)?.[0] ?? {
        id: newId(),
        productId,
        direction,
        unitCost: shareOf(item, 1, 'cost'),
        unitRetail: shareOf(item, 1, 'retail'),
      };
      return { ...line, qty };
    });
  return {
    kind: 'settlement',
    loanId: balance.trade.id,
    clears: allWays
      .map((ways) => ({ productId: ways.productId, qty: settledQuantity(ways) }))
      .filter(({ qty }) => qty > 0),
    lines: [...returned, ...instead],
  };
}
