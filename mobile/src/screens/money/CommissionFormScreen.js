import AmountField from '../../components/form/AmountField';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import NoteField from '../../components/form/NoteField';
import TextField from '../../components/form/TextField';
import ToggleField from '../../components/form/ToggleField';
import Panel from '../../components/Panel';
import { day, reversibleAmount, text } from '../../forms/formValues';
import { useFormScreen } from '../../forms/useFormScreen';

const FORM = {
  fields: { date: day, amount: reversibleAmount('Charged back'), periodLabel: text, note: text },
  blank: ({ today }) => ({ date: today, reversed: false }),
};

export default function CommissionFormScreen() {
  return (
    <FormScreen editor={useFormScreen('commissions', FORM)}>
      <Panel>
        <AmountField name="amount" label="Amount" />
        <ToggleField
          name="reversed"
          label="Charged back"
          hint="The company took this amount back."
        />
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
