import { RATE_DECIMALS } from '@mlm/books/records/types/mileageRate';
import { yearOf } from '@mlm/books/text/days';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import Panel from '../../components/Panel';
import { day, preciseAmount, whole } from '../../forms/formValues';
import { useFormScreen } from '../../forms/useFormScreen';
import { useCurrency } from '../../hooks/useBooks';

const rate = preciseAmount(RATE_DECIMALS);

const FORM = {
  fields: { year: whole, ratePerMile: rate, changeDate: day, changedRate: rate },
  blank: ({ today, year }) => ({ year: Number(year) || yearOf(today) }),
};

export default function RateFormScreen() {
  const currency = useCurrency();
  const hint = `In ${currency}, not cents, with up to three decimals`;
  return (
    <FormScreen editor={useFormScreen('mileageRates', FORM)}>
      <Panel>
        <TextField name="year" label="Year" inputMode="numeric" />
        <TextField
          name="ratePerMile"
          label="Rate per mile"
          inputMode="decimal"
          placeholder="0.000"
          hint={hint}
        />
      </Panel>
      <Panel title="If the rate changed during the year" subtitle="Otherwise leave these empty.">
        <DateField anyYear name="changeDate" label="From this date" />
        <TextField name="changedRate" label="New rate" inputMode="decimal" placeholder="0.000" />
      </Panel>
    </FormScreen>
  );
}
