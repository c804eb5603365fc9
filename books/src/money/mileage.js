import { sumOf } from '../collections.js';
import { RATE_DECIMALS } from '../records/types/mileageRate.js';
import { MILE_DECIMALS, tripMiles } from '../records/types/trip.js';
import { decimalsOf } from '../text/currency.js';
import { yearOf } from '../text/days.js';

const powerOfTen = (exponent) => BigInt(`1${'0'.repeat(exponent)}`);

// The products are summed exactly, then rounded once, half up, to the currency's minor unit.
function deductionOf(trips, { ratePerMile, changeDate, changedRate }, currency) {
  let exact = BigInt(0);
  for (const trip of trips) {
    const rate = changeDate && trip.date >= changeDate ? changedRate : ratePerMile;
    exact += BigInt(tripMiles(trip)) * BigInt(rate);
  }
  const scale = powerOfTen(MILE_DECIMALS + RATE_DECIMALS - decimalsOf(currency));
  return Number((exact + scale / BigInt(2)) / scale);
}

// `deduction` is undefined when the year has no rate.
export function mileageOf(books, year) {
  const trips = books.trips.filter((trip) => yearOf(trip.date) === year);
  const rate = books.mileageRates.find((candidate) => candidate.year === year);
  return {
    trips,
    rate,
    miles: sumOf(trips, tripMiles),
    deduction: rate && deductionOf(trips, rate, books.settings.currency),
  };
}
