import { compareDated } from '../collections.js';
import { quantitiesOf } from '../stock/quantities.js';
import { nameKey } from '../text/characters.js';
import { formatDay } from '../text/days.js';
import { formatCount, formatNumber } from '../text/format.js';
import { clearedLines, isLoan, returnDirection, settlementsOfLoan } from './loans.js';
import { partsOfSettleUp } from './settleUp.js';

const NO_LOAN = 'Its loan is not in the books. A settlement must belong to a lend or a borrow';

const settlementsIn = (outlook, loanId) => outlook.filed('trades', settlementsOfLoan, loanId);

const overClearing = (name, qty, owed) =>
  `That settles ${formatNumber(qty)} ${name}, but only ${formatNumber(owed)} ` +
  `${owed === 1 ? 'is' : 'are'} still owed. Settle ${owed === 0 ? 'none' : `${formatNumber(owed)} or fewer`}`;

// The first settlement that disagrees with its loan, as { record, settlement, loan }. The last two
// are field → message, for whoever is entering that settlement and whoever is editing the loan.
function findConflict(outlook, loan, settlements) {
  const owed = quantitiesOf(loan.lines);
  for (const record of settlements) {
    const conflict = { record, settlement: {}, loan: {} };
    const first = () => `Change or delete the settlement of ${formatDay(record.date)} first`;
    if (record.date < loan.date) {
      conflict.settlement.date = `A settlement cannot come before its loan. Use ${formatDay(loan.date)} or later`;
      conflict.loan.date = `A loan cannot come after its settlement. ${first()}`;
    }
    if (record.lines.some((line) => line.direction !== returnDirection(loan))) {
      conflict.settlement.lines = `A settlement’s products must move opposite to its loan’s. Make them go ${returnDirection(loan)}`;
    }
    for (const [productId, qty] of quantitiesOf(clearedLines([record]))) {
      const name = outlook.find('products', productId)?.name;
      if (!owed.has(productId)) {
        conflict.settlement.clears = `${name} is not on this loan. Settle only the products that were lent or borrowed`;
        conflict.loan.lines = `${name} has been settled, so it must stay on the loan. ${first()}`;
      } else if (qty > owed.get(productId)) {
        const settled = formatNumber(quantitiesOf(clearedLines(settlements)).get(productId));
        conflict.settlement[`owed.${productId}`] = overClearing(name, qty, owed.get(productId));
        conflict.loan.lines = `Settlements cover ${settled} ${name}, so the loan needs at least ${settled}. ${first()}`;
      } else {
        owed.set(productId, owed.get(productId) - qty);
      }
    }
    if (Object.keys(conflict.settlement).length > 0) return conflict;
  }
  return undefined;
}

const conflictOnLoan = (outlook, loanId) =>
  findConflict(outlook, outlook.find('trades', loanId), settlementsIn(outlook, loanId));

export function settlementConflicts(trade, outlook) {
  if (trade.kind !== 'settlement') return undefined;
  const loan = outlook.find('trades', trade.loanId);
  if (!loan || !isLoan(loan)) return { loanId: NO_LOAN };
  const conflict = outlook.shared(conflictOnLoan, loan.id);
  return conflict?.record.id === trade.id ? conflict.settlement : undefined;
}

const deleteFirst = (settlements) =>
  `Delete its ${formatCount(settlements.length, 'settlement')} first`;

// Settling up is with one person, so none of its loans may pass to another alone.
const leavesSettleUp = (outlook, loan, settlements) =>
  settlements.some(({ settleUpId }) =>
    outlook.filed('trades', partsOfSettleUp, settleUpId).some(({ loanId }) => {
      const other = outlook.find('trades', loanId)?.distributor ?? loan.distributor;
      return other !== loan.distributor && nameKey(other) !== nameKey(loan.distributor);
    }),
  );

// Field → message, for an edit to a loan that would break one of its settlements.
export function loanEditProblems(trade, { outlook, saved }) {
  const settlements = settlementsIn(outlook, trade.id);
  if (settlements.length === 0) return undefined;
  if (trade.kind !== (saved ?? trade).kind) {
    return {
      kind: `A loan with settlements cannot become a ${trade.kind}. ${deleteFirst(settlements)}`,
    };
  }
  return {
    ...findConflict(outlook, trade, [...settlements].sort(compareDated))?.loan,
    distributor:
      trade.distributor !== saved?.distributor &&
      leavesSettleUp(outlook, trade, settlements) &&
      'This loan was settled up with others. Use Rename on the distributor’s page, or take it out of that settling up first',
  };
}

export function loanDeleteProblem(trade, { outlook }) {
  const settlements = settlementsIn(outlook, trade.id);
  return (
    settlements.length > 0 &&
    `This loan has been settled in part or whole. ${deleteFirst(settlements)}`
  );
}
