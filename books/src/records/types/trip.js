import { once } from '../../cache/cached.js';
import { formatNumber } from '../../text/format.js';
import * as parts from '../schemaParts.js';

// Distances are whole hundredths of a mile.
export const MILE_DECIMALS = 2;

export const odometerMiles = ({ startOdo, endOdo }) => endOdo - startOdo;

// `miles` is stored one way, so saving a round trip again cannot double it twice.
export const tripMiles = (trip) => (trip.roundTrip ? 2 * trip.miles : trip.miles);

export const formatMiles = (miles) =>
  `${formatNumber(miles, { decimals: MILE_DECIMALS })} ${miles === 100 ? 'mile' : 'miles'}`;

function readingProblems(trip) {
  const { startOdo, endOdo } = trip;
  if (startOdo === undefined && endOdo === undefined) {
    return { miles: trip.miles === 0 && 'Enter more than 0 miles' };
  }
  if (startOdo === undefined) return { startOdo: 'Enter the start reading too' };
  if (endOdo === undefined) return { endOdo: 'Enter the end reading too' };
  if (endOdo <= startOdo) return { endOdo: 'The end reading must be greater than the start' };
  return { miles: trip.miles !== odometerMiles(trip) && 'The miles do not match the readings' };
}

const distance = (missing) =>
  parts.wholeNumber({ missing, most: 999_999_999, tooLarge: 'That is too many miles' });

// More than a long day's drive, one way.
const MOST_LIKELY_MILES = 1000 * 10 ** MILE_DECIMALS;

const doubtOf = ({ miles, endOdo }, { saved }) =>
  miles > MOST_LIKELY_MILES &&
  miles !== saved?.miles && {
    title: `Was this trip ${formatMiles(miles)}?`,
    message: `That is a very long drive. Check the ${endOdo ? 'readings' : 'miles'} for an extra digit.`,
    confirmLabel: 'Save anyway',
  };

export const tripType = {
  label: 'Trip',
  freeCap: { most: 50, of: 'trips' },
  schema: once(() =>
    parts.record(
      {
        date: parts.day,
        purpose: parts.requiredText(120, 'Enter what the trip was for'),
        startOdo: distance('Enter a reading').optional(),
        endOdo: distance('Enter a reading').optional(),
        miles: distance('Enter the miles'),
        roundTrip: parts.flag,
      },
      readingProblems,
    ),
  ),
  doubtOf,
  dateOf: (trip) => trip.date,
  titleOf: (books, trip) => trip.purpose,
  detailOf: (books, trip) => (trip.roundTrip ? 'Round trip' : ''),
  csv: ({ text, decimal, yesNo }) => ({
    Date: (trip) => trip.date,
    Purpose: (trip) => text(trip.purpose),
    'Start odometer': (trip) => decimal(trip.startOdo, MILE_DECIMALS),
    'End odometer': (trip) => decimal(trip.endOdo, MILE_DECIMALS),
    'Round trip': (trip) => yesNo(trip.roundTrip),
    Miles: (trip) => decimal(tripMiles(trip), MILE_DECIMALS),
  }),
};
