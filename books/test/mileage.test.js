import { mileageOf } from '../src/money/mileage.js';
import { RATE_DECIMALS } from '../src/records/types/mileageRate.js';
import { formatMiles, MILE_DECIMALS, odometerMiles } from '../src/records/types/trip.js';
import { parseDecimal } from '../src/text/numbers.js';
import { booksWith, inCurrency, refusalOf, save } from './support/books.js';
import { many, mileageRate, trip } from './support/records.js';

const miles = (typed) => parseDecimal(typed, MILE_DECIMALS);
const rate = (typed) => parseDecimal(typed, RATE_DECIMALS);
const at = (typed, fields) => [mileageRate({ ratePerMile: rate(typed), ...fields })];
const yearOf = (trips, mileageRates = []) => mileageOf(booksWith({ trips, mileageRates }), 2026);

function driven(start, end, fields) {
  const readings = { startOdo: miles(start), endOdo: miles(end) };
  return trip({ ...readings, miles: odometerMiles(readings), ...fields });
}

test('1000 to 1030 and back at 0.70 is 60 miles and 42.00', () => {
  const trips = [driven('1000', '1030', { roundTrip: true })];
  expect(yearOf(trips, at('0.70'))).toMatchObject({ miles: miles('60'), deduction: 4200 });
});

test('a half-cent rate is exact', () => {
  expect(yearOf([trip({ miles: miles('1000') })], at('0.655')).deduction).toBe(65500);
});

test('a new rate applies from its own day', () => {
  const trips = ['2026-06-30', '2026-07-01'].map((date) => trip({ date, miles: miles('100') }));
  const rates = at('0.725', { changeDate: '2026-07-01', changedRate: rate('0.76') });
  expect(yearOf(trips, rates).deduction).toBe(14850);
});

test('the deduction is rounded once, not trip by trip', () => {
  const trips = many(3, () => trip({ miles: miles('1') }));
  expect(yearOf(trips, at('0.655')).deduction).toBe(197);
});

test('the deduction is in the minor unit of the currency', () => {
  const books = booksWith({ trips: [trip({ miles: miles('10.5') })], mileageRates: at('25') });
  expect(mileageOf(inCurrency('JPY', books), 2026).deduction).toBe(263);
});

test('saving a round trip again does not double it again', () => {
  const once = save(booksWith(), 'trips', driven('1000', '1030', { roundTrip: true }));
  expect(mileageOf(save(once, 'trips', once.trips[0]), 2026).miles).toBe(miles('60'));
});

test('odometer tenths subtract exactly', () => {
  expect(formatMiles(yearOf([driven('1000.2', '1030.1')]).miles)).toBe('29.9 miles');
});

test('a year uses only its own trips and rate, and no rate is built in', () => {
  const trips = ['2025-12-31', '2026-01-01', '2027-01-01'].map((date) => trip({ date }));
  const year = yearOf(trips, at('0.70', { year: 2025 }));
  expect([year.miles, year.deduction]).toEqual([1000, undefined]);
});

test.each([
  ['trips', trip({ startOdo: 500, endOdo: 500 }), /greater than the start/],
  ['trips', trip({ startOdo: 500 }), /end reading/],
  ['trips', trip({ endOdo: 500 }), /start reading/],
  ['trips', trip({ startOdo: 0, endOdo: 500, miles: 1000 }), /do not match/],
  ['trips', trip({ miles: 0 }), /more than 0/],
  ['mileageRates', mileageRate({ changeDate: '2025-07-01', changedRate: 1 }), /a day in 2026/],
  ['mileageRates', mileageRate({ changeDate: '2026-07-01' }), /the new rate/],
  ['mileageRates', mileageRate({ changedRate: 760 }), /the day the new rate starts/],
])('contradictory %s are refused (%#)', (type, record, reason) => {
  expect(refusalOf(() => save(booksWith(), type, record))).toMatch(reason);
});

test('a year has one rate, which can be edited', () => {
  const books = booksWith({ mileageRates: at('0.70') });
  expect(refusalOf(() => save(books, 'mileageRates', mileageRate()))).toMatch(/already has a rate/);
  const edited = { ...books.mileageRates[0], ratePerMile: 725 };
  expect(save(books, 'mileageRates', edited).mileageRates).toEqual([edited]);
});
