// A day is a YYYY-MM-DD string. It becomes a Date only for calendar arithmetic, at local noon,
// where no time zone or clock change can move it.
export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2099;
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const twoDigits = (number) => String(number).padStart(2, '0');

export const dayOf = (date) =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

export const yearOf = (day) => Number(day.slice(0, 4));

export const laterDay = (a, b) => (a > b ? a : b);

export const dateOfDay = (day) =>
  new Date(yearOf(day), Number(day.slice(5, 7)) - 1, Number(day.slice(8)), 12);

export const monthNameOf = (day) => MONTH_NAMES[Number(day.slice(5, 7)) - 1];

export const formatMonth = (day) => `${monthNameOf(day)} ${yearOf(day)}`;

const formatMonthDay = (day) => `${monthNameOf(day)} ${Number(day.slice(8))}`;

export const formatDay = (day) => `${formatMonthDay(day)}, ${yearOf(day)}`;

// The day that formatDay wrote as `text`, if it did.
export function dayWrittenAs(text) {
  const [, name, date, year] = /^(\w{3}) (\d\d?), ((?:19|20)\d\d)$/.exec(text) ?? [];
  const day = year && dayOf(new Date(year, MONTH_NAMES.indexOf(name), date, 12));
  return day && formatDay(day) === text ? day : undefined;
}

export function formatPeriod({ from, to }) {
  if (from === to) return formatDay(from);
  const start = yearOf(from) === yearOf(to) ? formatMonthDay(from) : formatDay(from);
  return `${start} – ${formatDay(to)}`;
}
