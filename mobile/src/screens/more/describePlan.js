import { dayOf, formatDay } from '@mlm/books/days';
import { graceEnd } from '@mlm/books/plans';

export function describePlan({ premium, source, expiresAt }) {
  if (!premium) return 'Free plan';
  const name = source === 'family' ? 'Premium from a family plan' : 'Premium';
  const end = new Date(expiresAt);
  if (end > new Date()) return `${name} until ${formatDay(dayOf(end))}`;
  return `${name} has ended, and keeps working until ${formatDay(dayOf(graceEnd(expiresAt)))}`;
}
