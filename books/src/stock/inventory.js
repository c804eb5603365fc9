import { cached } from '../cache/cached.js';
import { sortedByName } from '../text/search.js';
import { isLowStock, stockLookup } from './onHand.js';

// The products as the Inventory tab lists them, by name, and the totals over all of them.
export const inventoryOf = cached((books) => {
  const stockOf = stockLookup(books);
  const inventory = { active: [], low: [], archived: [], onHand: 0, onOrder: 0 };
  for (const product of sortedByName(books.products)) {
    const { onHand, onOrder } = stockOf(product.id);
    inventory.onHand += onHand;
    inventory.onOrder += onOrder;
    inventory[product.archived ? 'archived' : 'active'].push(product);
    if (!product.archived && isLowStock(product, onHand)) inventory.low.push(product);
  }
  return inventory;
});

export function sortedByOnHand(books, products) {
  const stockOf = stockLookup(books);
  return products
    .map((product) => ({ product, onHand: stockOf(product.id).onHand }))
    .sort((a, b) => a.onHand - b.onHand)
    .map(({ product }) => product);
}
