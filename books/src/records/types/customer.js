import { emailSchema } from '../../account/credentials.js';
import { cached, once } from '../../cache/cached.js';
import { lastPurchaseOf, purchasesOf } from '../../money/customers.js';
import { nameKey } from '../../text/characters.js';
import { formatAmount } from '../../text/format.js';
import { diallable } from '../../text/phoneNumbers.js';
import * as parts from '../schemaParts.js';

export const customerSearchFields = ({ name, phone, email }) => [name, email, phone];

// What she types must give the contact buttons something to hand on.
const entryProblems = ({ phone, email, birthday }, { today }) => ({
  phone: phone && !diallable(phone) && 'Enter one number that can be dialled',
  email: email && emailSchema.safeParse(email).error?.issues[0].message,
  birthday: birthday > today && 'A birthday cannot be a day still to come. Check the year',
});

const identityOf = cached(
  ({ name, phone = '' }) => `${nameKey(name)} ${diallable(phone).slice(-7)}`,
);

function doubtOf(customer, { books, saved }) {
  const identity = identityOf(customer);
  if (saved && identityOf(saved) === identity) return undefined;
  const twin = books.customers.find((other) => identityOf(other) === identity);
  return (
    twin && {
      title: `You already have ${twin.name}`,
      message: `${twin.phone ? 'The phone number is the same too. ' : ''}Is this someone else?`,
      confirmLabel: 'Save anyway',
    }
  );
}

function deleteNote(books, customer) {
  const { owed } = purchasesOf(books, customer.id);
  const debt =
    owed > 0 ? `They still owe you ${formatAmount(owed, books.settings.currency)}. ` : '';
  return `${debt}Their sales stay, under “Deleted customer”.`;
}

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
  doubtOf,
  deleteNote,
  titleOf: (books, customer) => customer.name,
  csv: ({ text, amount, books }) => ({
    Name: (customer) => text(customer.name),
    Phone: (customer) => text(customer.phone),
    Email: (customer) => text(customer.email),
    Address: (customer) => text(customer.address),
    Birthday: (customer) => customer.birthday,
    'Last purchase': (customer) => lastPurchaseOf(books, customer.id),
    'Total spent': (customer) => amount(purchasesOf(books, customer.id).total),
    Notes: (customer) => text(customer.notes),
  }),
};
