import { byId } from '../cache/indexes.js';
import { groupBy, sumOf } from '../collections.js';
import { quantitiesOf } from '../stock/quantities.js';
import { roundedSum } from './fractions.js';
import { returnsOf, saleLineSum, saleLineTotal, saleTotal } from './sales.js';

// The sale's products as a return finds them, apart from that return itself, as
// { productId, qty, price, unreturned }. `price` is that of all `qty` units.
export function returnableOf(books, sale, returnId) {
  const others = returnsOf(books, sale).filter(({ id }) => id !== returnId);
  const returned = quantitiesOf(others.flatMap((other) => other.lines));
  const items = [...groupBy(sale.lines, (line) => line.productId)].map(([productId, lines]) => {
    const qty = sumOf(lines, (line) => line.qty);
    return {
      productId,
      qty,
      price: sumOf(lines, saleLineTotal),
      unreturned: qty - (returned.get(productId) ?? 0),
    };
  });
  return { sale, others, items };
}

// The part of `total` that goes with `lines`, by their price, or by units if all was free.
function shareFor(items, lines, total) {
  const quantities = quantitiesOf(lines);
  const weightOf = items.some((item) => item.price > 0) ? (item) => item.price : (item) => item.qty;
  const whole = sumOf(items, weightOf);
  return roundedSum(
    items.map((item) => [
      [total, weightOf(item), quantities.get(item.productId) ?? 0],
      [whole, item.qty],
    ]),
  );
}

// The { amount, tax } offered for `lines`: their price less their share of the discount, with tax
// in the same proportion. The last unit takes the remainder, so that no cent is lost.
export function refundOffered({ sale, others, items }, lines) {
  const quantities = quantitiesOf(lines);
  const takesLast =
    lines.length > 0 &&
    items.every((item) => (quantities.get(item.productId) ?? 0) >= item.unreturned);
  function offer(field, total, refundable) {
    const remainder = total - sumOf(others, (other) => shareFor(items, other.lines, total));
    const share = takesLast ? remainder : Math.min(shareFor(items, lines, total), remainder);
    return Math.max(Math.min(share, refundable - sumOf(others, (other) => other[field])), 0);
  }
  return {
    amount: offer('amount', saleLineSum(sale) - sale.discount, saleTotal(sale)),
    tax: offer('tax', sale.taxCollected, sale.taxCollected),
  };
}

// Where she refunds less than the `offer`, its tax falls in proportion.
export const taxOffered = (offer, amount) =>
  amount < offer.amount ? roundedSum([[[offer.tax, amount], [offer.amount]]]) : offer.tax;

// How the new sale of an exchange starts: on its return's day, and paid as the first sale is.
export function exchangeFor(books, returnId) {
  const given = byId(books.returns).get(returnId);
  const sale = byId(books.sales).get(given?.saleId);
  return (
    sale && {
      customerId: byId(books.customers).get(sale.customerId)?.id,
      date: given.date,
      paymentMethod: sale.paymentMethod,
      paid: sale.paid,
    }
  );
}

export const costOfLines = (books, lines) =>
  sumOf(lines, ({ productId, qty }) => qty * byId(books.products).get(productId).defaultCost);
