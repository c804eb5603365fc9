import AmountField from '../../components/form/AmountField';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import NoteField from '../../components/form/NoteField';
import TextField from '../../components/form/TextField';
import Panel from '../../components/Panel';
import { amount, day, text } from '../../forms/formValues';
import { useFormScreen } from '../../forms/useFormScreen';

const FORM = {
  fields: { date: day, amount, periodLabel: text, note: text },
  blank: ({ today }) => ({ date: today, reversed: false }),
};

export default function CommissionFormScreen() {
  return (
    <FormScreen editor={useFormScreen('commissions', FORM)}>
      <Panel>
        <AmountField name="amount" label="Amount" />
        <DateField />
        <TextField
          name="periodLabel"
          label="Period"
          hint="What it was paid for, such as March bonus"
        />
        <NoteField />
      </Panel>
    </FormScreen>
  );
}
