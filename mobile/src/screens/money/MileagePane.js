import { mileageOf } from '@mlm/books/money/mileage';
import { describeRate } from '@mlm/books/records/types/mileageRate';
import { formatMiles, tripMiles } from '@mlm/books/records/types/trip';
import { FIRST_YEAR, LAST_YEAR, yearOf } from '@mlm/books/text/days';
import { useMemo, useState } from 'react';
import ActionButton from '../../components/ActionButton';
import Fact from '../../components/Fact';
import Hint from '../../components/Hint';
import IconAction from '../../components/IconAction';
import TypeList from '../../components/lists/TypeList';
import Panel from '../../components/Panel';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useToday } from '../../hooks/useToday';

export default function MileagePane() {
  const books = useBooks();
  const today = useToday();
  const { add } = useRecordActions();
  const format = useAmountFormat();
  // The year follows the trip entered last, so a late entry is in view after saving.
  const lastTrip = books.trips.at(-1);
  const [chosen, setChosen] = useState(null);
  const year =
    chosen && chosen.lastTrip === lastTrip ? chosen.year : yearOf(lastTrip?.date ?? today);
  const { trips, miles, rate, deduction } = useMemo(() => mileageOf(books, year), [books, year]);

  const step = (icon, label, next) => (
    <IconAction
      repeats
      icon={icon}
      label={label}
      disabled={next < FIRST_YEAR || next > LAST_YEAR}
      onPress={() => setChosen({ year: next, lastTrip })}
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
              <Hint>{`At ${describeRate(rate)}`}</Hint>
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
