import { shiftDays } from '../../books/src/money/periods.js';
import { times } from './random.js';

// Days are numbered from 0, three years ago, to today.
export const TODAY = 3 * 365;
const DAYS_AHEAD = 90;

export function createCalendar(random, today) {
  const dates = times(TODAY + DAYS_AHEAD + 1, (day) => shiftDays(today, day - TODAY));
  const twoDigits = (least, most) => String(random.between(least, most)).padStart(2, '0');
  const stamp = (day) => ({
    id: random.id(),
    createdAt: `${dates[day]}T${twoDigits(8, 21)}:${twoDigits(0, 59)}:${twoDigits(0, 59)}.000Z`,
  });
  return {
    dateOf: (day) => dates[day],
    stamp,
    // Some records are entered days after they happened.
    stampMaybeLate: (day) =>
      stamp(random.chance(0.06) ? Math.min(day + random.few(1, 30), TODAY) : day),
  };
}
