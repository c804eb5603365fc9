import { chartPeriod, monthsOf } from './periods.js';
import { netByMonth } from './profit.js';

// More points than this cannot be told apart on a phone.
const MOST_MONTHS = 60;

// Net profit for each month of a period, as { days, points: [{ month, net }] }.
export function chartOf(books, period) {
  const { from, to } = chartPeriod(period);
  const months = monthsOf({ from, to }).slice(-MOST_MONTHS);
  const days = { from: from > months[0] ? from : months[0], to };
  const nets = netByMonth(books, days);
  return {
    days,
    points: months.map((month) => ({ month, net: nets.get(month.slice(0, 7)) ?? 0 })),
  };
}
