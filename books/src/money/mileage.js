import { sumOf } from '../collections.js';
import { RATE_DECIMALS } from '../records/types/mileageRate.js';
import { MILE_DECIMALS, tripMiles } from '../records/types/trip.js';
import { decimalsOf } from '../text/currency.js';
import { yearOf } from '../text/days.js';
import { roundedSum } from './fractions.js';

// The products are summed exactly, then rounded once, half up, to the currency's minor unit.
function deductionOf(trips, { ratePerMile, changeDate, changedRate }, currency) {
  const scale = 10 ** (MILE_DECIMALS + RATE_DECIMALS - decimalsOf(currency));
  const changed = sumOf(trips, (trip) => (trip.date >= changeDate ? tripMiles(trip) : 0));
  const first = sumOf(trips, tripMiles) - changed;
  return roundedSum([
    [[first, ratePerMile], [scale]],
    [[changed, changedRate ?? 0], [scale]],
  ]);
}

// A year's trips, or those `among` them. `deduction` is undefined when the year has no rate.
export function mileageOf(books, year, among = books.trips) {
  const trips = among.filter((trip) => yearOf(trip.date) === year);
  const rate = books.mileageRates.find((candidate) => candidate.year === year);
  return {
    trips,
    rate,
    miles: sumOf(trips, tripMiles),
    deduction: rate && deductionOf(trips, rate, books.settings.currency),
  };
}
