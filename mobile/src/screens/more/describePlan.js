import { dayOf, formatDay } from '@mlm/books/days';
import { graceEnd } from '@mlm/books/plans';

export function describePlan({ premium, source, expiresAt, ended }) {
  if (!premium) return 'Free plan';
  const name = source === 'family' ? 'Premium from a family plan' : 'Premium';
  if (!ended) return `${name} until ${formatDay(dayOf(new Date(expiresAt)))}`;
  return `${name} has ended, and keeps working until ${formatDay(dayOf(graceEnd(expiresAt)))}`;
}
