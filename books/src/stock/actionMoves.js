import { byId } from '../cache/indexes.js';
import { changesOf, outlookOf } from '../records/actions.js';
import { isCount, isEarlier, movementsIn, movementsOf, STOCK_TYPES } from './movements.js';

function note(byProduct, movement, replacedRecord) {
  let moves = byProduct.get(movement.productId);
  if (!moves) {
    const added = replacedRecord ? [] : [movement];
    moves = { own: movement, earliest: movement, added, replaced: null, hasCount: false };
    byProduct.set(movement.productId, moves);
  } else {
    if (!replacedRecord) moves.added.push(movement);
    if (isEarlier(movement, moves.earliest)) moves.earliest = movement;
    moves.own = moves.added[0] ?? moves.own;
  }
  if (replacedRecord) (moves.replaced ??= new Set()).add(replacedRecord);
  moves.hasCount ||= isCount(movement);
}

// Product id → how an action moves it: the movements `added`, any saved records `replaced`, the
// `earliest` movement of either, and the one that stands as the action's `own`.
export function movesByProduct(books, action) {
  const byProduct = new Map();
  let outlook;
  const findTrade = (id) => (outlook ??= outlookOf(books, action)).find('trades', id);
  for (const { type, id, record } of changesOf(action)) {
    if (!STOCK_TYPES.includes(type)) continue;
    const saved = byId(books[type]).get(id);
    if (record) for (const added of movementsOf(type, record, findTrade)) note(byProduct, added);
    if (saved) for (const gone of movementsIn(books, type, saved)) note(byProduct, gone, saved);
  }
  return byProduct;
}
