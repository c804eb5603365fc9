import { ORDER_STATUSES } from '@mlm/books/types/order';

const TONES = { ordered: 'info', received: 'good', cancelled: 'neutral' };

export const orderBadge = ({ status }) => ({ label: ORDER_STATUSES[status], tone: TONES[status] });
