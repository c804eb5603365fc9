import { quantitiesOf } from '../stock/quantities.js';
import { formatDay } from '../text/days.js';
import { formatAmount, formatCount, formatNumber } from '../text/format.js';
import { returnsOfSale, saleTotal } from './sales.js';

const returnsIn = (outlook, saleId) => outlook.filed('returns', returnsOfSale, saleId);

// The first return that disagrees with its sale, as { record, returning, sale }. The last two are
// field → message, for whoever is entering that return and whoever is editing the sale.
function findConflict(outlook, sale, returns) {
  const format = (amount) => formatAmount(amount, outlook.settings.currency);
  const unreturned = quantitiesOf(sale.lines);
  const left = { amount: saleTotal(sale), tax: sale.taxCollected };
  for (const record of returns) {
    const conflict = { record, returning: {}, sale: {} };
    const note = (field, message, saleField, saleMessage) => {
      conflict.returning[field] = message;
      conflict.sale[saleField] =
        `${saleMessage}. Change or delete the return of ${formatDay(record.date)} first`;
    };
    if (record.date < sale.date) {
      note(
        'date',
        `A return cannot come before its sale. Use ${formatDay(sale.date)} or later`,
        'date',
        'A sale cannot come after its return',
      );
    }
    for (const [productId, qty] of quantitiesOf(record.lines)) {
      const [name, most] = [
        outlook.find('products', productId)?.name,
        unreturned.get(productId) ?? 0,
      ];
      if (qty > most) {
        note(
          `unreturned.${productId}`,
          `That returns ${formatNumber(qty)} ${name}, but the sale has only ${formatNumber(most)} unreturned`,
          'lines',
          `More ${name} came back than this sale would have`,
        );
      }
      unreturned.set(productId, most - qty);
    }
    if (record.amount > left.amount) {
      note(
        'amount',
        `The refund cannot be more than what is left of the sale, ${format(left.amount)}`,
        'lines',
        'More was refunded than this sale would come to',
      );
    }
    if (record.tax > left.tax) {
      note(
        'tax',
        `The tax cannot be more than what is left of the sale’s, ${format(left.tax)}`,
        'taxCollected',
        'More tax than this was refunded',
      );
    }
    if (Object.keys(conflict.returning).length > 0) return conflict;
    left.amount -= record.amount;
    left.tax -= record.tax;
  }
  return undefined;
}

const conflictOnSale = (outlook, saleId) =>
  findConflict(outlook, outlook.find('sales', saleId), returnsIn(outlook, saleId));

export function returnConflicts({ id, saleId }, outlook) {
  if (!saleId) return undefined;
  if (!outlook.find('sales', saleId)) return { saleId: 'Its sale is not in the books' };
  const conflict = outlook.shared(conflictOnSale, saleId);
  return conflict?.record.id === id ? conflict.returning : undefined;
}

// Field → message, for an edit to a sale that would break one of its returns.
export const saleEditProblems = (sale, { outlook }) =>
  findConflict(outlook, sale, returnsIn(outlook, sale.id))?.sale;

export function saleDeleteProblem(sale, { outlook }) {
  const { length } = returnsIn(outlook, sale.id);
  return (
    length > 0 &&
    `Some of this sale has come back. Delete its ${formatCount(length, 'return')} first`
  );
}
