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

async function addCustomer(...path) {
  await tap(...(path.length > 0 ? path : ['Customers', 'Add customer']));
  await fill({ Name: 'Customer Z' });
  await tap('Save customer');
}

async function addTrip() {
  await tap('Money', 'Mileage', 'Add trip');
  await fill({ Purpose: 'Delivery', Miles: '5' });
  await tap('Save trip');
}

describe.each([
  ['the customer form', 'customers', customers, 25, () => addCustomer()],
  [
    'a sale’s customer picker',
    'customers',
    customers,
    25,
    () => addCustomer('Money', 'Add sale', 'Customer: None', 'New customer'),
  ],
  ['the trip form', 'trips', trips, 50, addTrip],
])('%s', (_, type, records, cap, add) => {
  test('adds the last record that the free plan holds', async () => {
    await openApp({ [type]: records(cap - 1) });
    await add();
    expect(await countOf(type)).toBe(cap);
  });

  test('refuses one more, and saves it as typed after an upgrade', async () => {
    await openApp({ [type]: records(cap) });
    await add();
    expect(title()).toBe(UPGRADE);
    expect(await countOf(type)).toBe(cap);

    await tap('See plans', 'Monthly', 'Start plan', 'Back', /^Save (customer|trip)$/);
    expect(await countOf(type)).toBe(cap + 1);
  });
});

// Bought on March 15, the plan ends at noon on April 15, and its grace at noon on April 22.
describe('a monthly plan', () => {
  beforeEach(() => openApp({ customers: customers(30), trips: trips(51) }, { plan: 'monthly' }));

  test('keeps working through its grace, and says until when', async () => {
    await relaunch(setDay(4, 22));
    await addCustomer();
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
    await addTrip();
    expect(title()).toBe(UPGRADE);
    await tap('Not now');
    expect(field('Purpose')).toHaveDisplayValue('Delivery');
    expect([await countOf('customers'), await countOf('trips')]).toEqual([30, 51]);
  });

  test('lapses while the app sleeps, even if Billing cannot be reached', async () => {
    phone.billing.unreachable();
    await leaveAndReturn(setDay(4, 23));
    await addCustomer();
    expect(title()).toBe(UPGRADE);
  });
});
