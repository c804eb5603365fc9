import { refundOffered, returnableOf } from '../../books/src/money/refunds.js';

const RECENT_SALES = 60;

function toCompany({ random, shelf }) {
  const { product, qty } = shelf.take(random.few(1, 4));
  return {
    kind: 'company',
    amount: Math.round(qty * product.defaultCost * 0.9),
    tax: random.chance(0.5) ? Math.round(qty * product.retailPrice * 0.07) : 0,
    lines: [{ id: random.id(), productId: product.id, qty }],
  };
}

function fromCustomer({ random, shelf, products }, sale) {
  const { productId } = random.pick(sale.lines);
  const lines = [{ id: random.id(), productId, qty: 1, restocked: random.chance(0.6) }];
  if (lines[0].restocked)
    shelf.add(
      products.find(({ id }) => id === productId),
      1,
    );
  const refund = refundOffered(returnableOf({ returns: [] }, sale), lines);
  return { kind: 'customer', saleId: sale.id, ...refund, lines };
}

export function makeReturn(world, day) {
  const { random, calendar, books } = world;
  const date = calendar.dateOf(day);
  const sales = books.sales
    .slice(-RECENT_SALES)
    .filter(
      ({ id, createdAt }) => createdAt < date && !books.returns.some(({ saleId }) => saleId === id),
    );
  return {
    ...calendar.stamp(day),
    date,
    note: random.sometimes(0.3, random.pick(['Wrong shade', 'Arrived broken'])),
    ...(sales.length > 0 && random.chance(0.8)
      ? fromCustomer(world, random.pick(sales))
      : toCompany(world)),
  };
}
