import { once } from '../../cache/cached.js';
import { FIRST_YEAR, formatDay, LAST_YEAR, yearOf } from '../../text/days.js';
import { decimalText, shortDecimalText } from '../../text/numbers.js';
import * as parts from '../schemaParts.js';

// Rates are whole thousandths of the currency's main unit, whatever its own decimals.
export const RATE_DECIMALS = 3;

const YEAR_RANGE = `Enter a year from ${FIRST_YEAR} to ${LAST_YEAR}`;

const rate = () =>
  parts.wholeNumber({
    missing: 'Enter a rate',
    most: 99_999_999,
    tooLarge: 'That rate is too large',
  });

function changeProblems({ year, changeDate, changedRate }) {
  if (changeDate === undefined) {
    return { changeDate: changedRate !== undefined && 'Enter the day the new rate starts' };
  }
  return {
    changeDate: yearOf(changeDate) !== year && `Enter a day in ${year}`,
    changedRate: changedRate === undefined && 'Enter the new rate',
  };
}

// Their rates are published in cents or pence, which would make a deduction 100 times too large.
const PUBLISHED_IN_CENTS = ['USD', 'CAD', 'AUD', 'NZD', 'GBP', 'EUR'];
const LEAST_IN_CENTS = 5 * 10 ** RATE_DECIMALS;

const rateInCentsProblem = (units, currency) =>
  PUBLISHED_IN_CENTS.includes(currency) &&
  units >= LEAST_IN_CENTS &&
  `That is ${shortDecimalText(units, RATE_DECIMALS)} ${currency} a mile. ` +
    `If you mean cents, enter ${shortDecimalText(units, RATE_DECIMALS + 2)}`;

export function describeRate({ ratePerMile, changeDate, changedRate }) {
  const first = `${decimalText(ratePerMile, RATE_DECIMALS)} a mile`;
  if (!changeDate) return first;
  return `${first}, then ${decimalText(changedRate, RATE_DECIMALS)} from ${formatDay(changeDate)}`;
}

export const mileageRateType = {
  label: 'Mileage rate',
  schema: once(() =>
    parts.record(
      {
        year: parts.wholeNumber({
          missing: YEAR_RANGE,
          least: FIRST_YEAR,
          tooSmall: YEAR_RANGE,
          most: LAST_YEAR,
          tooLarge: YEAR_RANGE,
        }),
        ratePerMile: rate(),
        changeDate: parts.day.optional(),
        changedRate: rate().optional(),
      },
      changeProblems,
    ),
  ),
  conflictsOf: ({ id, year }, outlook) => ({
    year:
      outlook.all('mileageRates').some((other) => other.year === year && other.id !== id) &&
      `${year} already has a rate. Edit that one instead`,
  }),
  entryProblems: (yearRate, { books }) => ({
    ratePerMile: rateInCentsProblem(yearRate.ratePerMile, books.settings.currency),
    changedRate: rateInCentsProblem(yearRate.changedRate, books.settings.currency),
  }),
  titleOf: (books, { year }) => `Rate for ${year}`,
};
