import { sumOf } from '../../books/src/collections.js';
import { saleLineTotal } from '../../books/src/money/sales.js';
import { orderLineSum } from '../../books/src/records/types/order.js';
import { TODAY } from './calendar.js';
import { times } from './random.js';

// Tax is charged on the retail value, which is about twice the cost.
const discountAndTax = (random, lineSum) => ({
  discount: random.chance(0.2) ? Math.round(lineSum * random.pick([0.05, 0.1])) : 0,
  tax: random.chance(0.7) ? Math.round(lineSum * 2 * 0.07) : 0,
});

export function makeOrder({ random, calendar, shelf, format }, day) {
  // The first day's orders are her starter stock.
  const arrival = day === 0 ? 0 : day + random.between(3, 14);
  const cancelled = day > 0 && random.chance(0.03);
  const status = cancelled ? 'cancelled' : arrival > TODAY ? 'ordered' : 'received';
  const lines = shelf.shoppingList(day === 0 ? 20 : random.between(3, 17)).map((product) => {
    const qty = product.lowStockAt > 1 ? random.between(5, 12) : random.between(2, 4);
    if (!cancelled) shelf.expect(arrival, { product, qty });
    return { id: random.id(), productId: product.id, qty, unitCost: product.defaultCost };
  });
  return {
    ...calendar.stamp(day),
    reference: random.sometimes(0.85, `W${random.between(100000, 999999)}`),
    orderDate: calendar.dateOf(day),
    receivedDate: status === 'received' ? calendar.dateOf(arrival) : undefined,
    receivedAt:
      format > 1 && day > 0 && status === 'received'
        ? calendar.stamp(arrival).createdAt
        : undefined,
    status,
    shipping: random.pick([0, 595, 895, 1250]),
    ...(format > 1 && discountAndTax(random, orderLineSum({ lines }))),
    note: random.sometimes(0.1, random.pick(['Party order', 'Seasonal launch', 'Restock'])),
    lines,
  };
}

export function makeSale({ random, calendar, shelf, customers }, day) {
  const lines = times(random.few(1, 8), () => {
    const { product, qty } = shelf.take(random.few(1, 3));
    return { id: random.id(), productId: product.id, qty, unitPrice: product.retailPrice };
  });
  const goods = sumOf(lines, saleLineTotal);
  const discount = random.chance(0.2) ? Math.round((goods * random.pick([10, 15, 20])) / 100) : 0;
  // An id that matches nobody is a deleted customer.
  const customerId = random.chance(0.005) ? random.id() : random.favourite(customers).id;
  return {
    ...calendar.stampMaybeLate(day),
    customerId: random.sometimes(0.85, customerId),
    date: calendar.dateOf(day),
    discount,
    taxCollected: random.chance(0.7) ? Math.round((goods - discount) * 0.07) : 0,
    shippingCharged: random.chance(0.15) ? random.pick([450, 600, 800]) : 0,
    paymentMethod: random.favourite(['card', 'cash', 'transfer', 'other']),
    paid: !random.chance(day > TODAY - 30 ? 0.2 : 0.01),
    lines,
  };
}

export function makeAdjustment({ random, calendar, shelf }, day) {
  const reason = random.favourite([
    'sample',
    'personal_use',
    'damaged',
    'count_correction',
    'other',
  ]);
  const found = reason === 'count_correction' && random.chance(0.5);
  const { product, qty } = (found ? shelf.receiveAny : shelf.take)(random.few(1, 3));
  return {
    ...calendar.stampMaybeLate(day),
    productId: product.id,
    date: calendar.dateOf(day),
    direction: found ? 'in' : 'out',
    qty,
    reason,
    unitCost: product.defaultCost,
    note: random.sometimes(0.15, random.pick(['At the fair', 'Stock count', 'At a party'])),
  };
}
