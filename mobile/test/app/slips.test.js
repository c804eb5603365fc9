import {
  expectShown,
  field,
  fill,
  onAndroid,
  openApp,
  shown,
  startExpense,
  tap,
  title,
} from '../support/driver';
import { make, storedBooks } from '../support/sellers';

test('an entry with an unlikely year is pointed out', async () => {
  await openApp();
  await startExpense('15');
  await fill({ Date: 'Dec 28, 2026' });
  expectShown('This day is still to come. Check the year.');
  await fill({ Date: 'Jan 5, 2016' });
  expectShown('This is 10 years ago. Check the year.');
  await fill({ Date: 'Dec 28, 2025' });
  expect(shown().join()).not.toContain('Check the year');
});

test.each([
  ['typed in cents', '72.5', 'That is 72.5 USD a mile. If you mean cents, enter 0.725'],
  ['in another currency', '€0.30', 'Your books are in USD, not €. Enter the amount in USD'],
])('a mileage rate %s is not saved', async (slip, typed, message) => {
  await openApp();
  await tap('Money', 'Mileage', 'Set a rate in Settings');
  await fill({ 'Rate per mile': typed });
  await tap('Save rate');
  expectShown(message);
  expect((await storedBooks()).mileageRates).toEqual([]);
});

test('archiving from a product’s form closes it, so that Save cannot undo that', async () => {
  await openApp({ products: [make.red], sales: [make.sale({ lines: [make.sold(1, make.red)] })] });
  await tap('Inventory', /^Red, /, 'Edit', 'Delete', 'Archive');
  expect(title()).toBe('Product');
  await tap('Delete');
  expectShown('Red is part of your records, so it stays archived.');
  expect((await storedBooks()).products[0].archived).toBe(true);
});

test('Android is not asked to select a number, which it would do again mid-typing', async () => {
  await openApp();
  await tap('Inventory', 'Adjust');
  expect(field('Quantity').props.selectTextOnFocus).toBe(!onAndroid);
});
