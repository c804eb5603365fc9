import { onlineManager } from '@tanstack/react-query';
import {
  addExpense,
  addLine,
  expectShown,
  fill,
  launch,
  openApp,
  relaunch,
  shown,
  signIn,
  tap,
  title,
} from '../support/driver';
import { phone } from '../support/phone';
import { make, SELLER_A, storedBooks } from '../support/sellers';

const balm = make.product({ name: 'Lip Balm', retailPrice: 800, defaultCost: 400 });
const ordered = (qty) => make.order({ shipping: 500, lines: [make.bought(qty, balm)] });
const inStock = (qty) => ({
  products: [balm],
  orders: [make.received('2026-03-01', [make.bought(qty, balm)])],
});

async function stockRow() {
  await tap('Inventory', 'Products');
  return shown().find((label) => label.startsWith('Lip Balm, '));
}

afterEach(() => onlineManager.setOnline(true));

test('acceptance 1: a fresh install, signed in, shows the empty state and totals of 0', async () => {
  phone.server.register(SELLER_A);
  await launch();
  await signIn(SELLER_A);

  expectShown(
    'No records yet',
    'Add sale',
    'Add expense',
    'Add product',
    'Income, $0.00',
    'Cost of goods received, $0.00',
    'Expenses, $0.00',
    'Net profit, $0.00',
  );
});

test('acceptance 2: a new product ordered 12 times is 12 on order and 0 on hand', async () => {
  await openApp();
  await tap('Add product');
  await fill({ Name: 'Lip Balm', 'Retail price': '8.00', Cost: '4.00' });
  await tap('Save product', 'Inventory', 'New purchase order');
  await addLine('Lip Balm', 12);
  await tap('Save order');

  expect(await stockRow()).toBe('Lip Balm, 12 on order, Low stock, 0 on hand');
});

test('acceptance 3: receiving the order moves its stock, and counts its cost and shipping', async () => {
  await openApp({ products: [balm], orders: [ordered(12)] });
  await tap('Inventory', 'Orders', /12 Lip Balm/, 'Mark received', 'Confirm receipt', 'Back');

  expect(await stockRow()).toBe('Lip Balm, 0 on order, 12 on hand');
  await tap('Home');
  expectShown('Cost of goods received, $53.00');
});

test('acceptance 4: a sale of 3 at 8.00 leaves 9 on hand, and its tax is not income', async () => {
  await openApp(inStock(12));
  await tap('Money', 'Add sale');
  await addLine('Lip Balm', 3);
  await fill({ 'Unit price of Lip Balm': '8.00', 'Tax collected': '0.60' });
  await tap('Save sale');

  expect(await stockRow()).toBe('Lip Balm, 0 on order, 9 on hand');
  await tap('Home');
  expectShown('Income, $24.00');
  expect((await storedBooks()).sales[0].taxCollected).toBe(60);
});

test('acceptance 5: 2 traded out and 1 adjusted in leave 8, and both are in the history', async () => {
  await openApp(inStock(9));
  await tap('Inventory', 'New trade');
  await fill({ Distributor: 'Distributor A' });
  await addLine('Lip Balm', 2, 'You give');
  await tap(
    'Save trade',
    /^Lip Balm, /,
    'Adjust',
    'Count correction',
    'Add to stock',
    'Save adjustment',
  );

  expectShown(
    'On hand: 8',
    'Swap with Distributor A, Mar 15, 2026, −2 7 left',
    'Adjustment: count correction, Mar 15, 2026, +1 8 left',
  );
});

test('acceptance 6: a sale of 20 with 8 on hand warns, and then leaves −12', async () => {
  await openApp(inStock(8));
  await tap('Money', 'Add sale');
  await addLine('Lip Balm', 20);
  await tap('Save sale');

  expect(title()).toBe('Stock would go negative');
  expect((await storedBooks()).sales).toEqual([]);
  await tap('Save anyway');
  expect(await stockRow()).toBe('Lip Balm, 0 on order, Low stock, −12 on hand');
});

test('acceptance 7: a customer with only a phone has Call and Text, and lists their sales', async () => {
  await openApp(inStock(8));
  await tap('Customers', 'Add customer');
  await fill({ Name: 'Customer A', Phone: '555 010 0199' });
  await tap('Save customer', /^Customer A, /, 'New sale');
  await addLine('Lip Balm', 2);
  await tap('Save sale');

  expectShown('Call', 'Text', 'Total spent: $16.00', 'Sale, Mar 15, 2026, 2 Lip Balm, $16.00');
  expect(shown()).not.toContain('Email');
});

test('acceptance 8: a round trip from 1000 to 1030 at 0.70 is 60 miles and 42.00', async () => {
  await openApp();
  await tap('Money', 'Mileage', 'Add trip');
  await fill({
    Date: 'Jun 1, 2025',
    Purpose: 'Delivery',
    'Start odometer': '1000',
    'End odometer': '1030',
  });
  await tap('Round trip', 'Save trip', 'Set a rate in Settings');
  await fill({ 'Rate per mile': '0.70' });
  await tap('Save rate');

  expectShown('Mileage in 2025', 'Total: 60 miles', 'Estimated deduction: $42.00');
});

test('acceptance 9: a 26th customer on the free plan is offered an upgrade and not saved', async () => {
  await openApp({ customers: make.many(25, () => make.customer()) });
  await tap('Customers', 'Add customer');

  expect(title()).toBe('Upgrade to Premium');
  await tap('Not now');
  expect((await storedBooks()).customers).toHaveLength(25);
});

test('acceptance 10: offline, an expense of 15.00 saves and lowers net profit', async () => {
  onlineManager.setOnline(false);
  phone.server.fail();
  phone.billing.unreachable();
  await openApp({ commissions: [make.commission({ amount: 4000 })] });
  expectShown('Net profit, $40.00');

  await addExpense('15.00');
  await tap('Home');
  expectShown('Net profit, $25.00');
  await relaunch();
  expectShown('Net profit, $25.00');
});

test('acceptance 11: cancelling an order of 5 takes it off order, with no way to reopen it', async () => {
  await openApp({ products: [balm], orders: [ordered(12), ordered(5)] });
  expect(await stockRow()).toContain('17 on order');
  await tap('Orders', /5 Lip Balm/, 'Cancel order', 'Cancel order');

  expectShown('Cancelled');
  expect(shown().filter((label) => /reopen|undo|mark received|^edit/i.test(label))).toEqual([]);
  await tap('Back');
  expect(await stockRow()).toContain('12 on order');
});
