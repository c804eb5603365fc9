import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { dateOfDay, dayOf, yearOf } from '../text/days.js';

// A period is { from, to }, and includes both days.
export const shiftDays = (day, days) => dayOf(addDays(dateOfDay(day), days));
const shiftMonths = (day, months) => dayOf(addMonths(dateOfDay(day), months));
const monthStart = (day) => `${day.slice(0, 8)}01`;
export const monthEnd = (day) => dayOf(lastDayOfMonth(dateOfDay(day)));
const monthAround = (day) => ({ from: monthStart(day), to: monthEnd(day) });
const monthCount = ({ from, to }) => differenceInCalendarMonths(dateOfDay(to), dateOfDay(from)) + 1;

export const wholeYear = (year) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export const NAMED_PERIODS = {
  thisMonth: { label: 'This month', on: monthAround },
  lastMonth: { label: 'Last month', on: (today) => monthAround(shiftMonths(today, -1)) },
  thisYear: { label: 'This year', on: (today) => wholeYear(today.slice(0, 4)) },
  lastYear: { label: 'Last year', on: (today) => wholeYear(yearOf(today) - 1) },
};

// A period that ends a month still does after the move, so February keeps its leap day.
function monthsEarlier({ from, to }, months) {
  const end = shiftMonths(to, -months);
  return { from: shiftMonths(from, -months), to: to === monthEnd(to) ? monthEnd(end) : end };
}

export const yearEarlier = (period) => monthsEarlier(period, 12);

// As many months, if the period is made of whole months; otherwise as many days.
export function periodBefore(period) {
  const { from, to } = period;
  if (from === monthStart(from) && to === monthEnd(to)) {
    return monthsEarlier(period, monthCount(period));
  }
  const days = differenceInCalendarDays(dateOfDay(to), dateOfDay(from)) + 1;
  return { from: shiftDays(from, -days), to: shiftDays(from, -1) };
}

// The first day of each month that the period touches.
export const monthsOf = (period) =>
  Array.from({ length: monthCount(period) }, (_, index) =>
    shiftMonths(monthStart(period.from), index),
  );

// One point makes no line, so a period within one month is charted with the five before it.
export const chartPeriod = (period) =>
  monthCount(period) > 1
    ? period
    : { from: shiftMonths(monthStart(period.from), -5), to: monthEnd(period.to) };
