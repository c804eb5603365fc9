import { purchasesOf } from '../customers.js';
import { once } from '../memo.js';
import * as parts from '../schemaParts.js';

export const customerSearchText = ({ name, phone = '', email = '' }) =>
  `${name} ${email} ${phone} ${phone.replace(/\D/g, '')}`;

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
