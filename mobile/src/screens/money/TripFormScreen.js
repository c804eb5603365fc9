import {
  formatMiles,
  MILE_DECIMALS,
  odometerMiles,
  tripMiles,
} from '@mlm/books/records/types/trip';
import { useWatch } from 'react-hook-form';
import Fact from '../../components/Fact';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import ToggleField from '../../components/form/ToggleField';
import Panel from '../../components/Panel';
import { day, decimal, text } from '../../forms/formValues';
import { useFormScreen } from '../../forms/useFormScreen';
import { usePreview } from '../../forms/useTypedForm';

const distance = decimal(MILE_DECIMALS);

const hasReading = (trip) => trip.startOdo !== undefined || trip.endOdo !== undefined;

// Readings, once typed, take the place of the miles field.
const FORM = {
  fields: { date: day, purpose: text, startOdo: distance, endOdo: distance, miles: distance },
  blank: ({ today }) => ({ date: today, roundTrip: false }),
  prepare: (trip) =>
    hasReading(trip) ? { ...trip, miles: Math.max(odometerMiles(trip) || 0, 0) } : trip,
};

export default function TripFormScreen() {
  const editor = useFormScreen('trips', FORM);
  const trip = usePreview(editor);
  const readings = useWatch({ control: editor.form.control, name: ['startOdo', 'endOdo'] });
  return (
    <FormScreen editor={editor}>
      <Panel>
        <DateField />
        <TextField name="purpose" label="Purpose" />
      </Panel>
      <Panel title="Distance" subtitle="Enter both odometer readings, or the miles.">
        <TextField name="startOdo" label="Start odometer" inputMode="decimal" />
        <TextField name="endOdo" label="End odometer" inputMode="decimal" />
        {readings.every((reading) => reading.trim() === '') && (
          <TextField name="miles" label="Miles" inputMode="decimal" />
        )}
      </Panel>
      <Panel tinted>
        <ToggleField
          name="roundTrip"
          label="Round trip"
          hint="Doubles the miles. Leave it off if they already cover the way back."
        />
        <Fact
          strong
          label="This trip counts"
          value={formatMiles(tripMiles({ ...trip, miles: trip.miles ?? 0 }))}
        />
      </Panel>
    </FormScreen>
  );
}
