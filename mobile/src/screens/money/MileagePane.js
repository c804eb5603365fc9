import { mileageOf } from '@mlm/books/money/mileage';
import { describeRate } from '@mlm/books/records/types/mileageRate';
import { formatMiles, tripMiles } from '@mlm/books/records/types/trip';
import { FIRST_YEAR, LAST_YEAR, yearOf } from '@mlm/books/text/days';
import { useMemo, useState } from 'react';
import ActionButton from '../../components/ActionButton';
import Fact from '../../components/Fact';
import IconAction from '../../components/IconAction';
import LinkRow from '../../components/LinkRow';
import TypeList from '../../components/lists/TypeList';
import Panel from '../../components/Panel';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useToday } from '../../hooks/useToday';

export default function MileagePane() {
  const books = useBooks();
  const today = useToday();
  const { add, edit } = useRecordActions();
  const format = useAmountFormat();
  // The year follows the trip saved last, so a late entry or a moved one is in view after saving.
  const [{ year, seen }, setView] = useState({
    year: yearOf(books.trips.at(-1)?.date ?? today),
    seen: books.trips,
  });
  if (seen !== books.trips) {
    const known = new Set(seen);
    const saved = books.trips.findLast((trip) => !known.has(trip));
    setView({ year: saved ? yearOf(saved.date) : year, seen: books.trips });
  }
  const { trips, miles, rate, deduction } = useMemo(() => mileageOf(books, year), [books, year]);

  const step = (icon, label, next) => (
    <IconAction
      repeats
      icon={icon}
      label={label}
      disabled={next < FIRST_YEAR || next > LAST_YEAR}
      onPress={() => setView({ year: next, seen })}
    />
  );

  return (
    <TypeList
      type="trips"
      records={trips}
      rowOf={({ record }) => ({ figure: formatMiles(tripMiles(record)) })}
      empty={{
        icon: 'car-outline',
        title: `No trips in ${year}`,
        message: 'Tap + to enter miles driven for your business.',
      }}
      header={
        <Panel
          tinted
          title={`Mileage in ${year}`}
          aside={
            <>
              {step('chevron-left', 'Previous year', year - 1)}
              {step('chevron-right', 'Next year', year + 1)}
            </>
          }
        >
          <Fact label="Total" value={formatMiles(miles)} />
          {rate ? (
            <>
              <Fact label="Estimated deduction" value={format(deduction)} />
              <LinkRow
                title={`At ${describeRate(rate)}`}
                onPress={() => edit('mileageRates', rate)}
              />
            </>
          ) : (
            <ActionButton
              label="Set a rate in Settings"
              onPress={() => add('mileageRates', { year })}
            />
          )}
        </Panel>
      }
    />
  );
}
