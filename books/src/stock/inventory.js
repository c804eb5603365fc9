import { cached } from '../cache/cached.js';
import { sortedByName } from '../text/search.js';
import { isLowStock, stockNow } from './onHand.js';
import { daysBelowZero, timelineOf } from './timeline.js';

// The products as the Inventory tab lists them, by name, and the totals over those in use.
export const inventoryOf = cached((books) => {
  const stockOf = stockNow(books);
  const inventory = { active: [], low: [], archived: [], onHand: 0, onOrder: 0 };
  for (const product of sortedByName(books.products)) {
    inventory[product.archived ? 'archived' : 'active'].push(product);
    if (product.archived) continue;
    const { onHand, onOrder } = stockOf(product.id);
    inventory.onHand += onHand;
    inventory.onOrder += onOrder;
    if (isLowStock(product, onHand)) inventory.low.push(product);
  }
  return inventory;
});

// The first day on which a product ended below zero, if any.
export const firstDayBelowZero = (books, productId) =>
  daysBelowZero(timelineOf(books, productId))[0]?.date;

export const everBelowZero = cached((books) =>
  sortedByName(books.products).filter(({ id }) => firstDayBelowZero(books, id)),
);

export function sortedByOnHand(books, products) {
  const stockOf = stockNow(books);
  return products
    .map((product) => ({ product, onHand: stockOf(product.id).onHand }))
    .sort((a, b) => a.onHand - b.onHand)
    .map(({ product }) => product);
}
