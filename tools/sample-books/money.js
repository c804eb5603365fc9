import { DEFAULT_SETTINGS } from '../../books/src/records/settings.js';
import { formatMonth, yearOf } from '../../books/src/text/days.js';
import { TODAY } from './calendar.js';
import { times } from './random.js';

const PAYEES = ['Post office', 'Print shop', 'Office store', 'Market hall', 'Phone company'];
const PURPOSES = ['Delivery', 'Home party', 'Post office', 'Team meeting', 'Craft fair'];

export const makeCommission = ({ random, calendar, format }, day) => ({
  ...calendar.stampMaybeLate(day),
  date: calendar.dateOf(day),
  amount: random.few(1500, 40000),
  reversed: format > 1 && random.chance(0.1),
  periodLabel: random.sometimes(0.8, formatMonth(calendar.dateOf(day))),
  note: random.sometimes(0.1, 'Team bonus'),
});

export const makeExpense = ({ random, calendar, format }, day) => ({
  ...calendar.stampMaybeLate(day),
  date: calendar.dateOf(day),
  category: random.favourite(DEFAULT_SETTINGS.expenseCategories),
  amount: random.few(300, 15000),
  reversed: format > 1 && random.chance(0.03),
  payee: random.sometimes(0.7, random.pick(PAYEES)),
  note: random.sometimes(0.15, 'Receipt in the folder'),
});

export function makeTrip({ random, calendar }, day) {
  const miles = random.few(10, 600) * 10;
  const startOdo = (30000 + day * 35) * 100;
  return {
    ...calendar.stampMaybeLate(day),
    date: calendar.dateOf(day),
    purpose: random.favourite(PURPOSES),
    ...random.sometimes(0.3, { startOdo, endOdo: startOdo + miles }),
    miles,
    roundTrip: random.chance(0.6),
  };
}

// One a year. The second year's changes in July.
export function makeMileageRates({ calendar }) {
  const [first, last] = [0, TODAY].map((day) => yearOf(calendar.dateOf(day)));
  return times(last - first + 1, (index) => ({
    ...calendar.stamp(Math.min(index * 365, TODAY)),
    year: first + index,
    ratePerMile: 625 + 25 * index,
    ...(index === 1 && { changeDate: `${first + 1}-07-01`, changedRate: 670 }),
  }));
}
