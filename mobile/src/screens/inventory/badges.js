import { ORDER_STATUSES } from '@mlm/books/records/types/order';
import { isLowStock } from '@mlm/books/stock/onHand';

const ORDER_TONES = { ordered: 'info', received: 'good', cancelled: 'neutral' };

export const orderBadge = ({ status }) => ({
  label: ORDER_STATUSES[status],
  tone: ORDER_TONES[status],
});

export const BELOW_ZERO = { label: 'Below zero', tone: 'bad' };

export function productBadge(product, onHand) {
  if (product.archived) return { label: 'Archived', tone: 'neutral' };
  return isLowStock(product, onHand) && { label: 'Low stock', tone: onHand < 0 ? 'bad' : 'warn' };
}
