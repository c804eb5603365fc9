import { saving } from '../records/actions.js';
import { orderLineSum, receivedOn } from '../records/types/order.js';
import { formatNumber } from '../text/format.js';

// The order's lines less what `arrived`, which holds a quantity for each of them.
export const stillToCome = (order, arrived) =>
  order.lines
    .map((line, index) => ({ ...line, qty: line.qty - arrived[index] }))
    .filter(({ qty }) => qty > 0);

// Field → message, for quantities that cannot have arrived.
export const arrivalProblems = (order, arrived) => ({
  ...Object.fromEntries(
    order.lines.map(({ qty }, index) => [
      `lines.${index}.qty`,
      arrived[index] > qty &&
        `The order has only ${formatNumber(qty)}. If more came, edit the order first`,
    ]),
  ),
  lines: arrived.every((qty) => qty === 0) && 'Nothing arrived, so leave the order as it is',
});

// The action that receives what `arrived` on `date`, at the moment `at`. The rest becomes a new
// order that is still to come. Shipping, tax and discount stay with the received part, but for any
// discount beyond its lines. `stampOf(id)` gives the { id, createdAt } of a copy of that record or line.
export function receiving(order, { date, at, arrived }, stampOf) {
  const lines = order.lines
    .map((line, index) => ({ ...line, qty: arrived[index] }))
    .filter(({ qty }) => qty !== 0);
  const rest = stillToCome(order, arrived).map((line) => ({ ...line, id: stampOf(line.id).id }));
  const discount =
    rest.length > 0 ? Math.min(order.discount, orderLineSum({ lines })) : order.discount;
  const received = saving('orders', { ...receivedOn(order, date, at), lines, discount });
  if (rest.length === 0) return [received];
  const backOrder = {
    ...order,
    ...stampOf(order.id),
    lines: rest,
    shipping: 0,
    tax: 0,
    discount: order.discount - discount,
  };
  return [received, saving('orders', backOrder)];
}
