// A double tap must leave the app exactly as one tap does. Two sellers make the same journey, one
// with single taps and one with double, and must see the same after every step.
import { App } from './support/App.js';
import { stillness } from './support/audit.js';
import { customers, record, trips, workedYear } from './support/books.js';
import { expect, test } from './support/test.js';

const GAP_MS = 130;

const tab = (name) => (app) => app.role('tab', name);
const choice = (name) => (app) => app.role('radio', name);
const inDialog = (name) => (app) =>
  app.page.getByRole('dialog').last().getByRole('button', { name, exact: true });
const onSide = (side, name) => (app) => app.group(side).button(name);
const typing = (values) => ({ act: (app) => app.fill(values) });
const once = (name) => ({ act: (app) => app.tap(name) });
const adding = (product, opener = 'Add product') => [opener, inDialog(new RegExp(`^${product}, `))];

// A step is a button's name, a function that finds a control, or { act }, which is done once.
const JOURNEYS = {
  'a sale': [
    tab('Money'),
    'Add sale',
    'Customer: None',
    /^Customer 01/,
    'Remove customer',
    'Customer: None',
    'New customer',
    typing({ Name: 'Customer Z' }),
    'Save customer',
    'Calendar for date',
    (app) => app.page.getByTestId('react-native-paper-dates-day-2026-11-30'),
    'Add product',
    ...['Pink', 'Plum', 'Red', 'Serum'].map((name) => once(`Add one ${name} and keep choosing`)),
    'Done',
    'Add product',
    'New product',
    typing({ Name: 'Coral', 'Retail price': 5 }),
    'Save product',
    'Remove Pink',
    ...adding('Pink'),
    'Add product',
    'Close',
    'Save sale',
    'Go back',
    'Cancel',
    'Keep editing',
    'Save sale',
    'Save anyway',
    /^Sale to Customer Z/,
    'Delete',
    inDialog('Cancel'),
    'Delete',
    inDialog('Delete'),
  ],
  'an order': [
    tab('Inventory'),
    'New purchase order',
    'Add product',
    once('Add one Red and keep choosing'),
    'Done',
    'Save order',
    choice('Orders'),
    /1 Red, Ordered/,
    'Mark received',
    'Close',
    'Mark received',
    'Confirm receipt',
    'Undo receipt',
    inDialog('Undo receipt'),
    'Edit',
    'Back',
    'Cancel order',
    'Keep order',
    'Cancel order',
    inDialog('Cancel order'),
    'Back',
  ],
  'a product': [
    tab('Inventory'),
    /^Red, /,
    'Archive product',
    'Archive',
    'Restore product',
    'Delete',
    'Archive',
    'Restore product',
    'Adjust',
    choice('Damaged'),
    'Product: Red',
    inDialog(/^Pink, /),
    'Save adjustment',
    'Edit',
    'Cancel',
    'Back',
    'Add product',
    typing({ Name: 'red' }),
    'Save product',
    'Use that one',
    'Back',
    { act: (app) => app.search('pl') },
    'Clear search',
  ],
  trades: [
    tab('Home'),
    '1 loan is overdue',
    /^Lent to/,
    'Share receipt',
    'Cancel',
    'Settle…',
    'Cancel',
    /^All trades with/,
    'Settle up',
    'Save',
    /^Settled up/,
    'Delete settling up',
    inDialog('Delete'),
    'Rename',
    typing({ Name: 'Ana' }),
    'Save name',
    'Back',
    'All returned',
    'Close loan',
    /^All trades with/,
    'New trade',
    ...adding('Red', onSide('You give', 'Add product')),
    ...adding('Serum', onSide('You get', 'Add product')),
    ...adding('Plum', onSide('You give', 'Add product')),
    'Remove Red',
    onSide('You get', 'Edit values'),
    /^Pay .* difference/,
    'Save trade',
    /^Swap with .*Dec 31/,
    'Delete swap',
    inDialog('Delete'),
    'Back',
    'Back',
  ],
  'counts, returns and the statement': [
    tab('Inventory'),
    'Count',
    /^Expected 6 Red/,
    'Save count',
    'Go back',
    'Save count',
    inDialog('Save'),
    'Count',
    /^Expected 6 Red/,
    'Cancel',
    'Discard',
    'Add product',
    typing({ Name: 'Coral', 'On hand now': 2 }),
    'Save and add another',
    'Save anyway',
    'Cancel',
    choice('Orders'),
    'Return to company',
    ...adding('Red'),
    /^Credit .* at cost/,
    'Save return',
    tab('Money'),
    /^Sale, Aug 1/,
    'Return',
    once('Increase returned: Red'),
    'Exchange',
    'Cancel',
    /^Sale, Aug 1/,
    'Mark paid',
    tab('Home'),
    /^Statement/,
    /^Closing stock/,
    'Back',
    'Share statement',
    'Cancel',
    'Back',
  ],
  'Home, money and customers': [
    tab('Home'),
    choice('Custom'),
    'Show',
    /^Net profit/,
    'Back',
    /^Net by month/,
    'Not now',
    tab('Money'),
    choice('Commissions'),
    'Add commission',
    typing({ Amount: 5 }),
    'Save commission',
    choice('Expenses'),
    'Add expense',
    typing({ Amount: 5 }),
    'Back',
    'Discard',
    choice('Mileage'),
    /^Trip 01/,
    'Save trip',
    tab('Customers'),
    /^Customer 01/,
    'New sale',
    'Cancel',
    'Delete',
    inDialog('Delete'),
  ],
  More: [
    tab('More'),
    'Premium',
    'Yearly',
    'Start plan',
    typing({ 'Family member’s email': 'b@example.com' }),
    'Add family member',
    'Remove b@example.com',
    inDialog('Remove'),
    'Back',
    'Settings',
    /^Low-stock default/,
    'Save',
    /^Currency/,
    /^AED/,
    'Change currency',
    /^Mileage rates/,
    /^2026/,
    'Delete',
    inDialog('Delete'),
    'Back',
    /^Expense categories/,
    'Remove Supplies',
    inDialog('Remove'),
    'Back',
    'Back',
    /^Backup and restore/,
    'Undo last restore',
    'Switch',
    'Delete the set-aside books',
    inDialog('Delete'),
    'Back',
    'Delete account',
    'Back',
    'Sign out',
    inDialog('Sign out'),
    'New here? Sign up',
    'Back to sign in',
  ],
};

const books = {
  ...workedYear(),
  customers: customers(2),
  trips: trips(2),
  mileageRates: [record({ year: 2026, ratePerMile: 700 })],
};

async function take(app, step, taps) {
  if (step.act) return step.act(app);
  const control = typeof step === 'function' ? step(app) : app.button(step);
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  // Each tap is sent on time, whether or not the page has answered the last.
  const sent = [];
  for (let tap = 0; tap < taps; tap += 1) {
    sent.push(app.page.touchscreen.tap(x + width / 2, y + height / 2));
    await new Promise((resolve) => setTimeout(resolve, GAP_MS));
  }
  return Promise.all(sent);
}

// Without the account's email. A snackbar that only one of them still shows soon leaves.
async function viewOf({ page }) {
  await page.evaluate(stillness);
  return (await page.getByRole('main').ariaSnapshot()).replace(/seller-\w+/g, '');
}

for (const [name, steps] of Object.entries(JOURNEYS)) {
  test(`double taps do no more than single ones: ${name}`, async ({ app: hasty, browser, now }) => {
    test.slow();
    const careful = new App(await browser.newPage());
    await careful.page.clock.setSystemTime(new Date(now));
    await careful.page.goto('/');
    await careful.signUp();
    await Promise.all(
      [careful, hasty].map(async (app) => {
        await app.restore(books);
        await app.go('Home');
      }),
    );
    for (const [index, step] of steps.entries()) {
      await Promise.all([take(careful, step, 1), take(hasty, step, 2)]);
      await expect(async () => {
        const [expected, seen] = await Promise.all([viewOf(careful), viewOf(hasty)]);
        expect(seen, `after step ${index + 1}, ${step}`).toBe(expected);
      }).toPass({ timeout: 10_000 });
    }
    await careful.page.close();
  });
}

test('a stepper and the picker’s plus take every rapid tap', async ({ app }) => {
  await app.restore(books);
  await app.go('Money');
  await app.tap('Add sale', 'Add product');
  await take(app, 'Add one Red and keep choosing', 3);
  await app.tap('Done');
  await take(app, 'Increase quantity of Red', 3);
  await take(app, 'Decrease quantity of Red', 2);
  await app.expectValues({ 'Quantity of Red': 4 });
});

test('a sheet that is slow to draw is not closed by the second tap', async ({ browser }) => {
  // Without the test clock, which makes up for lost time.
  const app = new App(await browser.newPage());
  await app.page.goto('/');
  await app.signUp();
  await app.go('Money');
  await app.tap('Add sale');
  const devTools = await app.page.context().newCDPSession(app.page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 8 });
  await take(app, 'Calendar for date', 2);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  expect(await viewOf(app)).toContain('dialog "Date"');
  await app.page.close();
});
