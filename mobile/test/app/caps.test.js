import {
  expectShown,
  field,
  fill,
  leaveAndReturn,
  openApp,
  relaunch,
  tap,
  title,
} from '../support/driver';
import { phone } from '../support/phone';
import { make, storedBooks } from '../support/sellers';

const UPGRADE = 'Upgrade to Premium';

const customers = (count) => make.many(count, (n) => make.customer({ name: `Customer ${n + 10}` }));
const trips = (count) => make.many(count, (n) => make.trip({ purpose: `Delivery ${n + 10}` }));
const countOf = async (type) => (await storedBooks())[type].length;
const setDay = (month, day) => () => jest.setSystemTime(new Date(2026, month - 1, day, 9));

const CUSTOMER_FORM = ['Customers', 'Add customer'];
const TRIP_FORM = ['Money', 'Mileage', 'Add trip'];

async function saveCustomer() {
  await fill({ Name: 'Customer Z' });
  await tap('Save customer');
}

async function saveTrip() {
  await fill({ Purpose: 'Delivery', Miles: '5' });
  await tap('Save trip');
}

describe.each([
  ['the customer form', 'customers', customers, 25, CUSTOMER_FORM, saveCustomer],
  [
    'a sale’s customer picker',
    'customers',
    customers,
    25,
    ['Money', 'Add sale', 'Customer: None', 'New customer'],
    saveCustomer,
  ],
  ['the trip form', 'trips', trips, 50, TRIP_FORM, saveTrip],
])('%s', (_, type, records, cap, path, save) => {
  test('adds the last record that the free plan holds', async () => {
    await openApp({ [type]: records(cap - 1) });
    await tap(...path);
    await save();
    expect(await countOf(type)).toBe(cap);
  });

  test('offers an upgrade before one more is typed, and takes it afterwards', async () => {
    await openApp({ [type]: records(cap) });
    await tap(...path);
    expect(title()).toBe(UPGRADE);
    await tap('See plans', 'Monthly', 'Start plan', 'Back', path.at(-1));
    await save();
    expect(await countOf(type)).toBe(cap + 1);
  });
});

// Bought on March 15, the plan ends at noon on April 15, and its grace at noon on April 22.
describe('a monthly plan', () => {
  beforeEach(() => openApp({ customers: customers(30), trips: trips(51) }, { plan: 'monthly' }));

  test('keeps working through its grace, and says until when', async () => {
    await relaunch(setDay(4, 22));
    await tap(...CUSTOMER_FORM);
    await saveCustomer();
    expect(await countOf('customers')).toBe(31);
    await tap('More');
    expectShown('Premium has ended, and keeps working until Apr 22, 2026');
  });

  test('lapses after it: data stays and can be edited, and new records are blocked', async () => {
    await relaunch(setDay(4, 23));
    expectShown('Net by month and comparison, With Premium');
    await tap('Customers', /^Customer 10, /, 'Edit');
    await fill({ Phone: '555 010 0199' });
    await tap('Save customer');
    expectShown('Phone number: 555 010 0199');

    await tap('Back');
    await tap(...TRIP_FORM);
    expect(title()).toBe(UPGRADE);
    await tap('Not now');
    expect([await countOf('customers'), await countOf('trips')]).toEqual([30, 51]);
  });

  test('lapses while the app sleeps, even if Billing cannot be reached', async () => {
    phone.billing.unreachable();
    await tap(...CUSTOMER_FORM);
    await leaveAndReturn(setDay(4, 23));
    await saveCustomer();
    expect(title()).toBe(UPGRADE);
    await tap('Not now');
    expect(field('Name')).toHaveDisplayValue('Customer Z');
  });
});
