import { byId, compareText, groupBy, sumOf } from './collections.js';
import { movementsOf, productMovements, STOCK_TYPES } from './stock.js';

const quantityOf = (movement) => movement.qty;

// The first day that ends below zero, and lower than it would without the change.
function firstShortfall(before, after) {
  const days = new Map();
  const add = (side) => (movement) => {
    if (!days.has(movement.date)) days.set(movement.date, { before: 0, after: 0 });
    days.get(movement.date)[side] += movement.qty;
  };
  before.forEach(add('before'));
  after.forEach(add('after'));
  let was = 0;
  let balance = 0;
  for (const date of [...days.keys()].sort(compareText)) {
    was += days.get(date).before;
    balance += days.get(date).after;
    if (balance < 0 && balance < was) return { date, balance };
  }
  return null;
}

// What a change would do to on hand: product id → { before, after, shortfall }. It serves the
// form's preview, the delete prompt and the negative-stock warning alike.
export function stockEffects(books, { type, id, record }) {
  const effects = new Map();
  if (!STOCK_TYPES.includes(type)) return effects;
  const saved = byId(books[type]).get(id);
  const added = groupBy(record ? movementsOf(type, record) : [], (move) => move.productId);
  const removed = saved ? movementsOf(type, saved).map((move) => move.productId) : [];
  for (const productId of new Set([...added.keys(), ...removed])) {
    const before = productMovements(books, productId);
    const after = [
      ...before.filter((move) => move.record !== saved),
      ...(added.get(productId) ?? []),
    ];
    effects.set(productId, {
      productId,
      before: sumOf(before, quantityOf),
      after: sumOf(after, quantityOf),
      shortfall: firstShortfall(before, after),
    });
  }
  return effects;
}

export const shortfallsOf = (books, change) =>
  [...stockEffects(books, change).values()].filter((effect) => effect.shortfall);
