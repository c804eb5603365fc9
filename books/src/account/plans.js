import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

export const PLANS = {
  monthly: { label: 'Monthly', months: 1, length: 'one month' },
  yearly: { label: 'Yearly', months: 12, length: 'one year' },
};
const GRACE_DAYS = 7;
export const FAMILY_SIZE = 6;
export const FREE_STATUS = { premium: false, source: 'none', expiresAt: null };

export const graceEnd = (expiresAt) => addDays(expiresAt, GRACE_DAYS);

export const isRunning = (expiresAt, now) => now < new Date(expiresAt);

export const isInForce = (expiresAt, now) => Boolean(expiresAt) && now <= graceEnd(expiresAt);

// A known status as it stands at `now`: free once the grace has run out.
export const statusAt = (status, now) => (isInForce(status?.expiresAt, now) ? status : FREE_STATUS);

// Renewing early adds to the time that is left.
export function expiryAfterBuying(plan, expiresAt, now) {
  const start = isRunning(expiresAt, now) ? expiresAt : now;
  return addMonths(start, PLANS[plan].months).toISOString();
}
