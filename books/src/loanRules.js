import { byId, compareDated } from './collections.js';
import { formatDay } from './days.js';
import { formatCount, formatNumber } from './format.js';
import { isLoan, returnDirection, settlementsByLoan } from './loans.js';
import { productName, quantitiesOf } from './names.js';

export const earlySettlementProblem = (loan, { date }) =>
  date < loan.date &&
  `A settlement cannot come before its loan. Use ${formatDay(loan.date)} or later`;

// The first way in which a loan and its settlements disagree, worded for both sides: `settlement`
// for whoever is entering that settlement, `loan` for whoever is editing the loan.
function findConflict(books, loan, settlements) {
  const owed = quantitiesOf(loan.lines);
  for (const record of settlements) {
    const other = `Change or delete the settlement of ${formatDay(record.date)} first`;
    const early = earlySettlementProblem(loan, record);
    if (early) {
      return {
        record,
        settlement: early,
        loan: `A loan cannot come after its settlement. ${other}`,
      };
    }
    if (record.lines.some((line) => line.direction !== returnDirection(loan))) {
      return {
        record,
        settlement: `A settlement’s products must move opposite to its loan’s. Make them go ${returnDirection(loan)}`,
      };
    }
    for (const [productId, qty] of quantitiesOf(record.clears)) {
      const name = productName(books, productId);
      if (!owed.has(productId)) {
        return {
          record,
          settlement: `${name} is not on this loan. Settle only the products that were lent or borrowed`,
          loan: `${name} has been settled, so it must stay on the loan. ${other}`,
        };
      }
      if (qty > owed.get(productId)) {
        const cleared = quantitiesOf(settlements.flatMap((settlement) => settlement.clears));
        const settled = formatNumber(cleared.get(productId));
        return {
          record,
          settlement: overClearing(name, qty, owed.get(productId)),
          loan: `Settlements cover ${settled} ${name}, so the loan needs at least ${settled}. ${other}`,
        };
      }
      owed.set(productId, owed.get(productId) - qty);
    }
  }
  return null;
}

export const overClearing = (name, qty, owed) =>
  `That settles ${formatNumber(qty)} ${name}, but only ${formatNumber(owed)} ` +
  `${owed === 1 ? 'is' : 'are'} still owed. Settle ${owed === 0 ? 'none' : `${formatNumber(owed)} or fewer`}`;

const NO_LOAN = 'Its loan is not in the books. A settlement must belong to a lend or a borrow';

// Why a trade cannot be saved (`after`) or deleted (`after` is null), if it cannot.
export function tradeChangeProblem(books, id, after) {
  const settlementsOf = (loanId) => settlementsByLoan(books.trades).get(loanId) ?? [];
  if (after?.kind === 'settlement') {
    const loan = byId(books.trades).get(after.loanId);
    if (!loan || !isLoan(loan) || loan.id === id) return NO_LOAN;
    const others = settlementsOf(loan.id).filter((settlement) => settlement.id !== id);
    const conflict = findConflict(books, loan, [...others, after]);
    if (conflict) return conflict.settlement;
  }
  const settlements = settlementsOf(id);
  if (settlements.length === 0) return null;
  const first = `Delete its ${formatCount(settlements.length, 'settlement')} first`;
  if (!after) return `This loan has been settled in part or whole. ${first}`;
  if (after.kind !== byId(books.trades).get(id).kind) {
    return `A loan with settlements cannot become a ${after.kind}. ${first}`;
  }
  return findConflict(books, after, [...settlements].sort(compareDated))?.loan;
}

// The first settlement in whole books that breaks a rule, as { record, message }.
export function firstBrokenSettlement(books) {
  for (const [loanId, settlements] of settlementsByLoan(books.trades)) {
    const loan = byId(books.trades).get(loanId);
    if (!loan || !isLoan(loan)) return { record: settlements[0], message: NO_LOAN };
    const conflict = findConflict(books, loan, [...settlements].sort(compareDated));
    if (conflict) return { record: conflict.record, message: conflict.settlement };
  }
  return null;
}
