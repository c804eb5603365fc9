import { yearOf } from '@mlm/books/days';
import { repeatedYearProblem } from '@mlm/books/rules';
import { withRules } from '@mlm/books/schemaParts';
import { mileageRateType, RATE_DECIMALS, rateInCentsProblem } from '@mlm/books/types/mileageRate';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import Panel from '../../components/Panel';
import { day, decimal, whole } from '../../hooks/formValues';
import { useBooks } from '../../hooks/useBooks';
import { useFormScreen } from '../../hooks/useFormScreen';

const rate = decimal(RATE_DECIMALS);

const FORM = {
  fields: { year: whole, ratePerMile: rate, changeDate: day, changedRate: rate },
  blank: ({ today }) => ({ year: yearOf(today) }),
};

export default function RateFormScreen() {
  const books = useBooks();
  const { currency } = books.settings;
  const schema = withRules(mileageRateType.schema(), (draft) => ({
    year: repeatedYearProblem(books, draft),
    ratePerMile: rateInCentsProblem(draft.ratePerMile, currency),
    changedRate: rateInCentsProblem(draft.changedRate, currency),
  }));
  const hint = `In ${currency}, not cents, with up to three decimals`;
  return (
    <FormScreen editor={useFormScreen('mileageRates', { ...FORM, schema })}>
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
