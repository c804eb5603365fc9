import { emailSchema } from '../../account/credentials.js';
import { once } from '../../cache/cached.js';
import { purchasesOf } from '../../money/customers.js';
import { diallable } from '../../text/phoneNumbers.js';
import * as parts from '../schemaParts.js';

export const customerSearchFields = ({ name, phone, email }) => [name, email, phone];

// What she types must give the contact buttons something to hand on.
const entryProblems = ({ phone, email, birthday }, { today }) => ({
  phone: phone && !diallable(phone) && 'Enter one number that can be dialled',
  email: email && emailSchema.safeParse(email).error?.issues[0].message,
  birthday: birthday > today && 'A birthday cannot be a day still to come. Check the year',
});

export const customerType = {
  label: 'Customer',
  freeCap: { most: 25, of: 'customers' },
  schema: once(() =>
    parts.record({
      name: parts.requiredText(80, 'Enter a name'),
      phone: parts.optionalText(60),
      email: parts.optionalText(254),
      address: parts.optionalText(500),
      birthday: parts.day.optional(),
      notes: parts.note,
    }),
  ),
  entryProblems,
  deleteNote: () => 'Their sales stay, under “Deleted customer”.',
  titleOf: (books, customer) => customer.name,
  csv: ({ text, amount, books }) => ({
    Name: (customer) => text(customer.name),
    Phone: (customer) => text(customer.phone),
    Email: (customer) => text(customer.email),
    Address: (customer) => text(customer.address),
    Birthday: (customer) => customer.birthday,
    'Last purchase': (customer) => purchasesOf(books, customer.id).lastDate,
    'Total spent': (customer) => amount(purchasesOf(books, customer.id).total),
    Notes: (customer) => text(customer.notes),
  }),
};
