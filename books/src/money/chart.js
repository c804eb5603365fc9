import { chartPeriod, monthEnd, monthsOf } from './periods.js';
import { netByMonth } from './profit.js';

// More points than this cannot be told apart on a phone.
const MOST_MONTHS = 60;

// Months that are still to come are left off, unless they have records.
function withoutFuture(books, period, today) {
  if (period.to <= monthEnd(today) || period.from > today) return period;
  const last = [today.slice(0, 7), ...netByMonth(books, { from: today, to: period.to }).keys()]
    .sort()
    .at(-1);
  const end = monthEnd(`${last}-01`);
  return { from: period.from, to: end < period.to ? end : period.to };
}

// Net profit for each month of a period, as { days, points: [{ month, net }] }.
export function chartOf(books, period, today) {
  const { from, to } = chartPeriod(withoutFuture(books, period, today));
  const months = monthsOf({ from, to }).slice(-MOST_MONTHS);
  const days = { from: from > months[0] ? from : months[0], to };
  const nets = netByMonth(books, days);
  return {
    days,
    points: months.map((month) => ({ month, net: nets.get(month.slice(0, 7)) ?? 0 })),
  };
}
