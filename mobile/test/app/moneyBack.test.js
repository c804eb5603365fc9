import { addLine, expectShown, field, fill, openApp, shown, tap, title } from '../support/driver';
import { make, storedBooks } from '../support/sellers';

const { red } = make;
const customer = make.customer({ phone: '555 010 0199' });
const sale = make.sale({
  date: '2026-02-20',
  customerId: customer.id,
  paid: false,
  taxCollected: 825,
  lines: [make.sold(2, red, 4999)],
});
const records = {
  products: [red],
  adjustments: make.stocked([red], 5),
  customers: [customer],
  sales: [sale],
};

beforeEach(() => openApp(records));

test('a return counts on its own day, lowers what is owed, and can be edited and deleted', async () => {
  await tap(
    'Money',
    /^Sale to Customer A, .*Unpaid: owes \$108\.23/,
    'Return',
    'Increase returned: Red',
  );
  expectShown('On hand 3 → 4', 'Comes off what is owed: $54.12');
  await tap('Save return', 'Home');
  expectShown('Income, −$49.99');
  await tap('Last month');
  expectShown('Income, $99.98');
  await tap('Customers', /^Customer A, /);
  expectShown('Total spent: $49.99', 'Still owed, with tax: $54.11');
  await tap(/^Return, /, 'Back on the shelf: Red', 'Save return');
  expect((await storedBooks()).returns).toMatchObject([
    { amount: 4999, tax: 413, lines: [{ qty: 1, restocked: false }] },
  ]);
  await tap(/^Sale, /, 'Delete');
  expectShown('Some of this sale has come back. Delete its 1 return first');
  await tap('OK', /^Return of /, 'Delete', 'Delete');
  expectShown('Still owed: $108.23');
});

test('the tax falls with a lowered refund, until she types her own', async () => {
  await tap('Money', /^Sale to/, 'Return', 'Increase returned: Red', 'Increase returned: Red');
  await fill({ Refund: '40' });
  expect(field('Tax refunded')).toHaveDisplayValue('3.30');
  await fill({ 'Tax refunded': '1' });
  await fill({ Refund: '50' });
  expectShown('Comes off what is owed: $51.00');
});

test('an exchange goes on to a sale for the same customer and day, still unpaid', async () => {
  await tap('Money', /^Sale to/, 'Return', 'Increase returned: Red');
  await fill({ 'Return date': 'Feb 22, 2026' });
  await tap('Exchange');
  expect(title()).toBe('New sale');
  expectShown('Customer: Customer A');
  await addLine('Red', 1);
  await tap('Save sale');
  const { returns, sales } = await storedBooks();
  expect(returns).toHaveLength(1);
  expect(sales[1]).toMatchObject({ customerId: customer.id, date: '2026-02-22', paid: false });
});

test('a refund of her own is asked about when its quantity changes', async () => {
  await tap('Money', /^Sale to/, 'Return', 'Increase returned: Red');
  await fill({ Refund: '40' });
  await tap('Save return', /^Return from/, 'Increase returned: Red', 'Save return');
  expect(title()).toBe('Keep the same refund?');
});

test('a credit taken at cost follows the quantity', async () => {
  await tap('Inventory', 'Orders', 'Return to company');
  await addLine('Red', 2);
  await tap('Credit $20.00 at cost', 'Increase quantity of Red');
  expect(field('Credit')).toHaveDisplayValue('30.00');
});

test('more than was sold, or paid, cannot come back', async () => {
  await tap('Money', /^Sale to/, 'Return');
  await fill({ 'Returned: Red': '3' });
  await fill({ Refund: '100' });
  await tap('Save return');
  expectShown(
    'That returns 3 Red, but the sale has only 2 unreturned',
    'The refund cannot be more than what is left of the sale, $99.98',
  );
});

test('the Unpaid filter totals what is owed, until it is marked paid', async () => {
  await tap('Money', 'Unpaid 1');
  expectShown('Owed to you, with tax: $108.23');
  await tap(/^Sale to/, 'Mark paid');
  expectShown('Nobody owes you');
});

test('deleting a customer says what she owes, and adding her again asks', async () => {
  await tap('Customers', /^Customer A, /, 'Delete');
  expect(shown().join()).toContain('They still owe you $108.23.');
  await tap('Cancel', 'Back', 'Add customer');
  await fill({ Name: 'customer a', Phone: '(555) 010-0199' });
  await tap('Save customer');
  expect(title()).toBe('You already have Customer A');
});

test('every row of the statement opens what adds up to it', async () => {
  await tap('This year', /^Statement/);
  const rows = shown().filter((text) => /, (−?\$[\d.]+|\d+ miles)$/.test(text));
  expect(rows).toContain('Profit after stock, $79.98');
  for (const row of rows) {
    await tap(row);
    expectShown(`Total: ${row.split(', ')[1].replace('−', '')}`);
    await tap('Back');
  }
});

test('the mileage list follows a trip to another year, and links to its rate', async () => {
  await tap('Money', 'Mileage', 'Add trip');
  await fill({ Purpose: 'Delivery', Miles: '10' });
  await tap('Save trip', /^Delivery/);
  await fill({ Date: 'Dec 30, 2025' });
  await tap('Save trip', 'Set a rate in Settings');
  await fill({ 'Rate per mile': '0.70' });
  await tap('Save rate');
  expectShown('Mileage in 2025');
  await tap('At 0.700 a mile');
  expect(title()).toBe('Edit mileage rate');
});
