import { chartOf } from '../src/money/chart.js';
import { wholeYear } from '../src/money/periods.js';
import { booksWith } from './support/books.js';
import { commission } from './support/records.js';

const TODAY = '2026-04-10';

const chartWith = (days, period = wholeYear(2026)) =>
  chartOf(booksWith({ commissions: days.map((date) => commission({ date })) }), period, TODAY);

const netsOf = ({ points }) => points.map(({ net }) => net);

test('this year’s chart ends with this month, all of it', () => {
  const chart = chartWith(['2026-02-01', '2026-04-30']);
  expect(chart.days).toEqual({ from: '2026-01-01', to: '2026-04-30' });
  expect(netsOf(chart)).toEqual([0, 4000, 0, 4000]);
});

test('it runs on to the last month that has records, but not past the period', () => {
  const chart = chartWith(['2026-06-15', '2027-02-01']);
  expect(chart.days.to).toBe('2026-06-30');
  expect(netsOf(chart)).toEqual([0, 0, 0, 0, 0, 4000]);
  expect(chartWith(['2026-06-15'], { from: '2026-01-01', to: '2026-06-20' }).days.to).toBe(
    '2026-06-20',
  );
});

test.each([2025, 2027])('the chart of %i, which does not hold today, has every month', (year) => {
  const { days, points } = chartWith([], wholeYear(year));
  expect([days, points.length]).toEqual([wholeYear(year), 12]);
});
