import { isLowStock } from '@mlm/books/stock';

export function productBadge(product, onHand) {
  if (product.archived) return { label: 'Archived', tone: 'neutral' };
  return isLowStock(product, onHand) && { label: 'Low stock', tone: onHand < 0 ? 'bad' : 'warn' };
}
