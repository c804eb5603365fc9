import DateField from '../../components/form/DateField';
import EmailField from '../../components/form/EmailField';
import NoteField from '../../components/form/NoteField';
import TextField from '../../components/form/TextField';
import { day, text } from '../../forms/formValues';

export const CUSTOMER_FORM = {
  fields: { name: text, phone: text, email: text, address: text, birthday: day, notes: text },
  blank: ({ name }) => ({ name }),
};

export default function CustomerFields() {
  return (
    <>
      <TextField name="name" label="Name" autoCapitalize="words" />
      <TextField name="phone" label="Phone" inputMode="tel" />
      <EmailField />
      <NoteField name="address" label="Address" />
      <DateField anyYear longAgo name="birthday" label="Birthday" />
      <NoteField name="notes" label="Notes" />
    </>
  );
}
