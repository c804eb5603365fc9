import { useWatch } from 'react-hook-form';
import ActionButton from '../../components/ActionButton';
import AmountField from '../../components/form/AmountField';
import ChoiceField from '../../components/form/ChoiceField';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import NoteField from '../../components/form/NoteField';
import TextField from '../../components/form/TextField';
import ToggleField from '../../components/form/ToggleField';
import Panel from '../../components/Panel';
import { day, reversibleAmount, text } from '../../forms/formValues';
import { useFormScreen } from '../../forms/useFormScreen';
import { useBooks } from '../../hooks/useBooks';

const FORM = {
  fields: {
    date: day,
    category: text,
    amount: reversibleAmount('Refunded'),
    payee: text,
    note: text,
  },
  blank: ({ today }) => ({ date: today, reversed: false }),
};

export default function ExpenseFormScreen({ navigation }) {
  const editor = useFormScreen('expenses', FORM);
  const { expenseCategories } = useBooks().settings;
  const chosen = useWatch({ control: editor.form.control, name: 'category' });
  // An expense keeps its category after that has been removed from the settings.
  const categories = [...expenseCategories, editor.saved?.category, chosen].filter(Boolean);
  return (
    <FormScreen editor={editor}>
      <Panel>
        <AmountField name="amount" label="Amount" />
        <ToggleField
          name="reversed"
          label="Refunded"
          hint="You got this amount back. It comes off its category."
        />
        <DateField />
        <ChoiceField
          name="category"
          label="Category"
          options={new Map(categories.map((name) => [name, name]))}
        />
        <ActionButton
          kind="text"
          label="Edit categories"
          onPress={() => navigation.navigate('Categories')}
        />
      </Panel>
      <Panel>
        <TextField name="payee" label="Payee" autoCapitalize="words" />
        <NoteField />
      </Panel>
    </FormScreen>
  );
}
