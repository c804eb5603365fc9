import {
  chartPeriod,
  monthsOf,
  NAMED_PERIODS,
  periodBefore,
  yearEarlier,
} from '../src/money/periods.js';

const period = (text) => ({ from: text.slice(0, 10), to: text.slice(11) });

test.each([
  ['thisMonth', '2026-02-14', '2026-02-01 2026-02-28'],
  ['thisMonth', '2026-12-31', '2026-12-01 2026-12-31'],
  ['lastMonth', '2026-03-31', '2026-02-01 2026-02-28'],
  ['lastMonth', '2028-03-31', '2028-02-01 2028-02-29'],
  ['lastMonth', '2026-01-06', '2025-12-01 2025-12-31'],
  ['thisYear', '2026-01-01', '2026-01-01 2026-12-31'],
])('%s on %s is %s', (name, today, expected) => {
  expect(NAMED_PERIODS[name].on(today)).toEqual(period(expected));
});

test.each([
  ['2026-03-01 2026-03-31', '2026-02-01 2026-02-28'],
  ['2026-02-01 2026-02-28', '2026-01-01 2026-01-31'],
  ['2026-04-01 2026-06-30', '2026-01-01 2026-03-31'],
  ['2026-01-01 2026-12-31', '2025-01-01 2025-12-31'],
  ['2026-03-05 2026-03-14', '2026-02-23 2026-03-04'],
  ['2026-01-01 2026-01-01', '2025-12-31 2025-12-31'],
])('the period before %s is %s', (chosen, expected) => {
  expect(periodBefore(period(chosen))).toEqual(period(expected));
});

test.each([
  ['2029-02-01 2029-02-28', '2028-02-01 2028-02-29'],
  ['2028-02-01 2028-02-29', '2027-02-01 2027-02-28'],
  ['2026-03-05 2026-03-14', '2025-03-05 2025-03-14'],
])('a year before %s is %s', (chosen, expected) => {
  expect(yearEarlier(period(chosen))).toEqual(period(expected));
});

test('a period has each month that it touches', () => {
  const months = ['2025-12-01', '2026-01-01', '2026-02-01'];
  expect(monthsOf(period('2025-12-31 2026-02-01'))).toEqual(months);
});

test('a single month is charted with the five before it', () => {
  expect(chartPeriod(period('2026-02-01 2026-02-28'))).toEqual(period('2025-09-01 2026-02-28'));
  expect(chartPeriod(period('2026-01-01 2026-12-31'))).toEqual(period('2026-01-01 2026-12-31'));
});
