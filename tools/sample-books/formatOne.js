import { byId } from '../../books/src/cache/indexes.js';
import { returnDirection, settledQuantity } from '../../books/src/trades/loans.js';

// Format 1 held one total for each product, and returned units among the lines.
function withTotals(settlement, loan, random) {
  const returned = settlement.clears
    .filter((ways) => ways.returned > 0)
    .map((ways) => ({
      ...loan.lines.find(({ productId }) => productId === ways.productId),
      id: random.id(),
      qty: ways.returned,
      direction: returnDirection(loan),
    }));
  return {
    ...settlement,
    clears: settlement.clears.map((ways) => ({
      productId: ways.productId,
      qty: settledQuantity(ways),
    })),
    lines: [...returned, ...settlement.lines],
  };
}

// For books that use nothing newer. Their own `version` is the one that `writeBooksFile` writes.
export function inFormatOne({ counts, returns, ...books }, random) {
  const withoutReversed = ({ reversed, ...record }) => record;
  return {
    version: 1,
    ...books,
    orders: books.orders.map(({ discount, tax, ...order }) => order),
    trades: books.trades.map((trade) =>
      trade.loanId ? withTotals(trade, byId(books.trades).get(trade.loanId), random) : trade,
    ),
    adjustments: books.adjustments.map(({ unitCost, ...adjustment }) => adjustment),
    commissions: books.commissions.map(withoutReversed),
    expenses: books.expenses.map(withoutReversed),
  };
}
