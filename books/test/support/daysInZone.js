// Prints what the date rules give in this process's time zone. The argument is a moment in time.
import { monthsOf, NAMED_PERIODS, periodBefore, shiftDays } from '../../src/money/periods.js';
import { dateOfDay, dayOf, formatDay } from '../../src/text/days.js';
import { parseDay } from '../../src/text/typedDay.js';

const year = Array.from({ length: 365 }, (_, index) =>
  new Date(Date.UTC(2026, 0, 1 + index)).toISOString().slice(0, 10),
);

const keepsItsPlace = (day, index) =>
  dayOf(dateOfDay(day)) === day &&
  parseDay(day) === day &&
  parseDay(formatDay(day)) === day &&
  shiftDays(year[0], index) === day &&
  periodBefore({ from: shiftDays(day, 1), to: shiftDays(day, 1) }).from === day;

console.log(
  JSON.stringify({
    today: dayOf(new Date(process.argv[2])),
    shifted: year.filter((day, index) => !keepsItsPlace(day, index)),
    lastMonth: NAMED_PERIODS.lastMonth.on('2026-03-01'),
    months: monthsOf({ from: year[0], to: year.at(-1) }).length,
  }),
);
