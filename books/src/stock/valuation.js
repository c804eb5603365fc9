import { cached } from '../cache/cached.js';
import { sumOf } from '../collections.js';
import { roundedSum } from '../money/fractions.js';
import { orderLineSum, orderTotal } from '../records/types/order.js';
import { isLoan, loanOf, settledQuantity } from '../trades/loans.js';
import { compareMoments, linesOfProduct, tradeLinesAmong } from './movements.js';
import { timelineOf } from './timeline.js';

// Stock at cost, first in, first out: the units that she owns are the latest that she acquired.
// A unit's cost is a fraction, [factors above the line, factors below], so nothing is rounded early.

const orderSums = cached((order) => ({
  cost: orderTotal(order),
  lineSum: orderLineSum(order),
  units: sumOf(order.lines, (line) => line.qty),
}));

// An order's discount and shipping are spread over its lines by their cost.
function orderedCost({ record, line }) {
  const { cost, lineSum, units } = orderSums(record);
  return lineSum === 0 ? [[cost], [units]] : [[line.unitCost, cost], [lineSum]];
}

// Goods on loan stay their owner's, going out and coming back.
const changesOwner = ({ type, record, line }) =>
  type !== 'trades' || (!isLoan(record) && Boolean(line.direction));

// A customer's return gives her back units that she had already acquired.
const acquires = ({ type, qty }) => qty > 0 && type !== 'returns';

function unitCostOf(event) {
  const { type, line, borrowed } = event;
  if (borrowed) return [[borrowed.cost], [borrowed.qty]];
  return type === 'orders' ? orderedCost(event) : [[line.unitCost], []];
}

// Units on loan change owner, without moving, when they are settled in any way but returning.
function settledUnits(books, productId) {
  return tradeLinesAmong(linesOfProduct(books, productId))
    .filter(({ line }) => !line.direction)
    .map(({ record, line }) => {
      const { trade, items } = loanOf(books, record.loanId);
      const qty = settledQuantity(line) - line.returned;
      const event = { type: 'trades', record, date: record.date, time: record.createdAt, line };
      if (trade.kind === 'lend') return { ...event, qty: 0 - qty };
      return { ...event, qty, borrowed: items.find((item) => item.productId === productId) };
    });
}

function valueOf(layers, owned) {
  const taken = [];
  for (let index = layers.length - 1, left = owned; index >= 0 && left > 0; index -= 1) {
    const { qty } = layers[index];
    const [above, below] = unitCostOf(layers[index]);
    taken.push([[Math.min(qty, left), ...above], below]);
    left -= qty;
  }
  return taken.length > 0 ? roundedSum(taken) : 0;
}

// A product's history begins with what she brought in, if that is not something that she bought.
const isBroughtIn = ({ isOpening, type }) => isOpening || type === 'adjustments';

// The ways in that cost her nothing in the books.
const GAINS = ['counts', 'adjustments'];

// One product over a period: { opening, closing } as { owned, value }, and the movements within it
// that are `broughtIn`, `personalUse` or `found` later, each with its `amount`.
export function valuationOf(books, productId, { from, to }) {
  const timeline = timelineOf(books, productId);
  const events = [...settledUnits(books, productId), ...timeline.filter(changesOwner)].sort(
    compareMoments,
  );

  const layers = [];
  let owned = 0;
  const position = () => ({ owned, value: valueOf(layers, owned) });
  const valuation = { broughtIn: [], personalUse: [], found: [] };
  for (const event of events.filter(({ date }) => date <= to)) {
    const isWithin = event.date >= from;
    if (isWithin) valuation.opening ??= position();
    if (isWithin && event.record.reason === 'personal_use' && event.qty < 0) {
      valuation.personalUse.push({
        ...event,
        amount: valueOf(layers, owned) - valueOf(layers, owned + event.qty),
      });
    }
    owned += event.qty;
    if (acquires(event)) layers.push(event);
  }
  valuation.closing = position();
  valuation.opening ??= valuation.closing;

  const gains = timeline.filter(
    ({ type, qty, date }) => GAINS.includes(type) && qty > 0 && date >= from && date <= to,
  );
  for (const gain of gains) {
    valuation[gain === timeline[0] && isBroughtIn(gain) ? 'broughtIn' : 'found'].push({
      ...gain,
      amount: gain.qty * gain.line.unitCost,
    });
  }
  return valuation;
}
