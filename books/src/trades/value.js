import { quantitiesOf } from '../stock/quantities.js';
import { clearedLines, loanOf, returnDirection, shareOf } from './loans.js';
import { worthOn } from './settlements.js';

export const linesGoing = (lines, direction) =>
  lines.filter((line) => line.direction === direction);

function valueAt(lines, priceOf) {
  let given = 0;
  let received = 0;
  for (const line of lines) {
    if (line.direction === 'out') given += line.qty * priceOf(line);
    if (line.direction === 'in') received += line.qty * priceOf(line);
  }
  return { given, received, difference: received - given };
}

export const tradeValue = (lines) => ({
  cost: valueAt(lines, (line) => line.unitCost),
  retail: valueAt(lines, (line) => line.unitRetail),
});

// What she has had less what she has given, in goods at cost and in cash.
export const leadOf = (value, cash) => value.cost.difference + cash;

// The cash that evens a swap at cost: whoever gets the greater value pays.
export const evenCash = (lines) => 0 - tradeValue(lines).cost.difference;

// What `settlements` returned, as one line at the loan's values as they now stand.
export function returnedWorth(loan, settlements) {
  const returned = clearedLines(settlements, 'returned');
  return {
    direction: returnDirection(loan.trade),
    qty: 1,
    unitCost: worthOn(loan, returned, 'cost'),
    unitRetail: worthOn(loan, returned, 'retail'),
  };
}

// What a trade moved, as lines with their values. A settlement's returned units come first.
export function movedLines(books, trade) {
  if (!trade.loanId) return trade.lines;
  const loan = loanOf(books, trade.loanId);
  const returned = [...quantitiesOf(clearedLines([trade], 'returned'))].map(([productId, qty]) => {
    const item = loan.items.find((lent) => lent.productId === productId);
    return {
      productId,
      qty,
      direction: returnDirection(loan.trade),
      unitCost: shareOf(item, 1, 'cost'),
      unitRetail: shareOf(item, 1, 'retail'),
    };
  });
  return [...returned, ...trade.lines];
}

export const valueOfTrade = (books, trade) =>
  tradeValue(
    trade.loanId
      ? [returnedWorth(loanOf(books, trade.loanId), [trade]), ...trade.lines]
      : trade.lines,
  );
