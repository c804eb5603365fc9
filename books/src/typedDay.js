import { parse } from 'date-fns/parse';
import { dayOf, FIRST_YEAR, formatDay, LAST_YEAR } from './days.js';
import { Unreadable } from './refusal.js';

const PATTERNS = [
  'yyyy M d',
  'MMM d yyyy',
  'MMMM d yyyy',
  'd MMM yyyy',
  'd MMMM yyyy',
  'M d yyyy',
  'd M yyyy',
];
const LONGEST_DAY = 40;

// A typed date as a day. Gives undefined for blank text, and never guesses at 3/4/2026.
export function parseDay(typed) {
  if (typed.trim() === '') return undefined;
  const text = typed
    .slice(0, LONGEST_DAY)
    .normalize('NFKC')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./–-]+/g, ' ')
    .trim();
  const dates = PATTERNS.map((pattern) => parse(text, pattern, 0)).filter(
    (date) => date.getFullYear() >= FIRST_YEAR && date.getFullYear() <= LAST_YEAR,
  );
  // date-fns would read a lone "J" as January.
  const days = /\b[a-z]{1,2}\b/i.test(text) ? [] : [...new Set(dates.map(dayOf))];
  if (days.length === 1) return days[0];
  if (days.length === 0) return new Unreadable('Enter a real date with its year, like Mar 5, 2026');
  return new Unreadable(
    `This could be ${days.map(formatDay).join(' or ')}. Type the month’s name or use the calendar`,
  );
}
