import { emailSchema } from '@mlm/books/credentials';
import { withRules } from '@mlm/books/schemaParts';
import { customerType } from '@mlm/books/types/customer';
import DateField from '../../components/form/DateField';
import EmailField from '../../components/form/EmailField';
import NoteField from '../../components/form/NoteField';
import TextField from '../../components/form/TextField';
import { day, text } from '../../hooks/formValues';
import { diallable } from '../../services/contact';

export const CUSTOMER_FORM = {
  fields: { name: text, phone: text, email: text, address: text, birthday: day, notes: text },
  blank: () => ({}),
  // The contact buttons need something that they can hand on.
  schema: withRules(customerType.schema(), ({ phone, email }) => ({
    phone: phone && !diallable(phone) && 'Enter one number that can be dialled',
    email: email && emailSchema.safeParse(email).error?.issues[0].message,
  })),
};

export default function CustomerFields() {
  return (
    <>
      <TextField name="name" label="Name" autoCapitalize="words" />
      <TextField name="phone" label="Phone" inputMode="tel" />
      <EmailField />
      <NoteField name="address" label="Address" />
      <DateField anyYear name="birthday" label="Birthday" />
      <NoteField name="notes" label="Notes" />
    </>
  );
}
