import { parse } from 'date-fns/parse';
import { Mistyped } from '../records/refusal.js';
import { withPlainDigits } from './characters.js';
import { dayOf, FIRST_YEAR, formatDay, LAST_YEAR, yearOf } from './days.js';

const PATTERNS = [
  'yyyy M d',
  'MMM d yyyy',
  'MMMM d yyyy',
  'd MMM yyyy',
  'd MMMM yyyy',
  'M d yyyy',
  'd M yyyy',
];

// What is tried first in a region with each order of day, month and year.
const REGIONAL_PATTERNS = {
  MDY: ['M d yyyy', 'M d yy', 'MMM d yy', 'MMMM d yy'],
  DMY: ['d M yyyy', 'd M yy', 'd MMM yy', 'd MMMM yy'],
  YMD: ['yy M d'],
};

const LONGEST_DAY = 40;
const NOT_A_DAY = 'Enter a real date with its year, like Mar 5, 2026';

// date-fns puts a two-digit year within 50 years of this date: from 90 years ago to 9 ahead.
const centuryAround = (today) => new Date(yearOf(today) - 40, 0);

function daysIn(text, patterns, reference) {
  const dates = patterns
    .map((pattern) => parse(text, pattern, reference))
    .filter((date) => date.getFullYear() >= FIRST_YEAR && date.getFullYear() <= LAST_YEAR);
  return [...new Set(dates.map(dayOf))];
}

// A typed date as a day, or undefined for blank text. The region's `dateOrder` decides what
// 3/4/2026 means, and with `today` a year of two digits.
export function parseDay(typed, { dateOrder, today } = {}) {
  if (typed.trim() === '') return undefined;
  const text = withPlainDigits(typed.slice(0, LONGEST_DAY).normalize('NFKC'))
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./–-]+/g, ' ')
    .trim();
  // date-fns would read a lone "J" as January.
  if (/\b[a-z]{1,2}\b/i.test(text)) return new Mistyped(NOT_A_DAY);
  // A year of one digit is only half typed.
  const year = text.split(' ').at(dateOrder === 'YMD' ? 0 : -1);
  const [regional] =
    dateOrder && year.length > 1
      ? daysIn(text, REGIONAL_PATTERNS[dateOrder], centuryAround(today))
      : [];
  const days = regional ? [regional] : daysIn(text, PATTERNS, 0);
  if (days.length === 1) return days[0];
  if (days.length === 0) return new Mistyped(NOT_A_DAY);
  return new Mistyped(
    `This could be ${days.map(formatDay).join(' or ')}. Type the month’s name or use the calendar`,
  );
}
