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
  await tap('Inventory', /^Red, /, 'Edit');
  await fill({ Cost: '12' });
  await tap('Delete');
  expectShown('Your changes on this form will not be saved');
  await tap('Archive');
  expect(title()).toBe('Product');
  await tap('Delete');
  expectShown('Red is on “Sale” of Mar 1, 2026, so it stays archived.');
  expect((await storedBooks()).products[0].archived).toBe(true);
});

test('Android is not asked to select a number, which it would do again mid-typing', async () => {
  await openApp();
  await tap('Inventory', 'Adjust');
  expect(field('Quantity').props.selectTextOnFocus).toBe(!onAndroid);
});

describe('an adjustment of a product with 10 on hand', () => {
  beforeEach(async () => {
    await openApp({
      products: [make.red],
      adjustments: [make.adjustment(make.units(10, make.red))],
    });
    await tap('Inventory', /^Red, /, 'Adjust');
  });

  test.each(['Damaged', 'Personal use', 'Sample'])('as %s takes from stock', async (reason) => {
    await tap(reason, 'Save adjustment');
    expectShown('On hand: 9');
  });

  test.each(['Count correction', 'Other'])(
    'as %s has no direction until she picks one',
    async (reason) => {
      await tap('Damaged', reason, 'Save adjustment');
      expectShown('Choose whether it adds to stock or takes from it');
      await tap('Add to stock', 'Save adjustment');
      expectShown('On hand: 11');
    },
  );

  test('asks before a sample is added, and not again when it is edited', async () => {
    await tap('Add to stock', 'Sample', 'Save adjustment');
    expectShown('Add this to your stock?', 'Red: on hand 10 → 11');
    await tap('Add to stock', /sample/i, 'Save adjustment');
    expectShown('On hand: 11');
  });
});

describe('a product that she already has', () => {
  const archived = { ...make.red, sku: 'LP-002', archived: true };
  const storedProducts = async () => (await storedBooks()).products;

  test('is found by the picker though it is archived, and restored', async () => {
    await openApp({ products: [archived] });
    await tap('Money', 'Add sale', 'Add product');
    await fill({ 'Search name or SKU': 'red' });
    await tap(/^Red, .*Archived/, 'Restore it');
    expectShown('Quantity of Red');
    expect(await storedProducts()).toEqual([{ ...archived, archived: false }]);
  });

  test('is offered in place of a new one in the picker', async () => {
    await openApp({ products: [archived] });
    await tap('Money', 'Add sale', 'Add product', 'New product');
    await fill({ Name: 'Ruby', SKU: 'lp002' });
    await tap('Save product');
    expect(title()).toBe('This SKU belongs to Red, which is archived');
    await tap('Restore it');
    expectShown('Quantity of Red');
    expect(await storedProducts()).toHaveLength(1);
  });

  test('is offered in place of a new one in Inventory, and cannot be renamed into', async () => {
    await openApp({ products: [make.red, make.pink] });
    await tap('Inventory', 'Add product');
    await fill({ Name: 'red' });
    await tap('Save product', 'Use that one');
    expectShown('Red', 'On hand: 0');
    await tap('Edit');
    await fill({ Name: 'PINK' });
    await tap('Save product');
    expectShown('You already have Pink');
    expect(await storedProducts()).toEqual([make.red, make.pink]);
  });
});

test('an order cannot be received on a day still to come', async () => {
  await openApp({
    products: [make.red],
    orders: [make.order({ lines: [make.bought(5, make.red)] })],
  });
  await tap('Inventory', 'Orders', /5 Red/, 'Mark received');
  await fill({ 'Received date': 'Mar 16, 2026' });
  await tap('Confirm receipt');
  expectShown('That day is still to come. Mark it received once it has arrived');
  expect((await storedBooks()).orders[0].status).toBe('ordered');
});

test('a trip takes no currency sign, and asks about an extra digit', async () => {
  await openApp();
  await tap('Money', 'Mileage', 'Add trip');
  await fill({ Purpose: 'Delivery', Miles: '$5' });
  await tap('Save trip');
  expectShown('“$5” is not a number');
  await fill({ 'Start odometer': '45,210', 'End odometer': '452400' });
  expectShown('Read as 45210');
  await tap('Save trip');
  expect(title()).toBe('Was this trip 407,190 miles?');
  await tap('Go back');
  expect((await storedBooks()).trips).toEqual([]);
});

test('a date in the region’s order shows how it was read', async () => {
  await openApp();
  await startExpense('1,200');
  await fill({ Date: '1/5/26' });
  expectShown('Read as 1200', 'Read as Jan 5, 2026');
  await tap('Save expense');
  expect((await storedBooks()).expenses).toMatchObject([{ amount: 120000, date: '2026-01-05' }]);
});
