import {
  addLine,
  expectShown,
  field,
  fill,
  openApp,
  relaunch,
  shown,
  tap,
} from '../support/driver';
import { make, storedBooks } from '../support/sellers';

const { red, pink } = make;

test('a new product brings its opening stock, and the form is ready for the next', async () => {
  await openApp();
  await tap('Add product');
  await fill({ Name: 'Red', Cost: '10', 'On hand now': '12' });
  await tap('Save and add another');
  await fill({ Name: 'Pink' });
  await tap('Save product', 'Inventory', /^Red, /);
  expectShown('Opening stock, Mar 15, 2026, +12 12 left');
  expect((await storedBooks()).counts).toMatchObject([
    { lines: [{ counted: 12, unitCost: 1000, opening: true }] },
  ]);
});

test('a count of an earlier day expects the opening stock, of an archived product too', async () => {
  await openApp();
  await tap('Add product');
  await fill({ Name: 'Red', Cost: '10', 'On hand now': '5' });
  await tap('Save product', 'Inventory', /^Red, /, 'Archive product', 'Archive', 'Back', 'Count');
  await fill({ Date: 'Dec 31, 2025' });
  await tap('Expected 5 Red: accept', 'Save count', 'Save', 'Home', 'This year', /^Statement/);
  expectShown('Opening stock, $50.00', 'Profit after stock, $0.00');
});

test('a sale dated before the opening count moves nothing, and one on a count’s day follows it', async () => {
  await openApp();
  await tap('Add product');
  await fill({ Name: 'Red', Cost: '10', 'On hand now': '10' });
  await tap('Save product');
  await relaunch(() => jest.setSystemTime(new Date(2026, 2, 17, 12)));
  await tap('Money', 'Add sale');
  await addLine('Red', 2);
  await fill({ Date: 'Mar 1, 2026' });
  expect(shown().filter((text) => text.includes('→'))).toEqual(['On hand 10 → 10']);
  await fill({ Date: 'Mar 15, 2026' });
  expectShown('On hand 10 → 8', 'This is taken as after your count of that day');
});

test('opening stock with no cost asks first, and can be valued later', async () => {
  await openApp();
  await tap('Add product');
  await fill({ Name: 'Blue', 'On hand now': '12' });
  await tap('Save product');
  expectShown('Save it with no cost?');
  await tap('Save anyway', 'Inventory', /^Blue, /, 'Edit');
  await fill({ Cost: '10' });
  await tap('Save product', /^Opening stock, /);
  expectShown('The gain is valued at $0.00 each.');
  await tap('Value Blue at $10.00', 'Save count', 'Save');
  expect((await storedBooks()).counts).toMatchObject([
    { lines: [{ counted: 12, unitCost: 1000 }] },
  ]);
});

test('the cost of a saved adjustment in can be corrected', async () => {
  await openApp({ products: [red], adjustments: make.stocked([red], 4) });
  await tap('Inventory', 'Adjustments', /^Red, /);
  await fill({ 'Unit cost': '7.50' });
  await tap('Save adjustment');
  expect((await storedBooks()).adjustments).toMatchObject([{ qty: 4, unitCost: 750 }]);
});

test('a short delivery leaves the rest on order, where the product’s page finds it', async () => {
  await openApp({
    products: [red],
    orders: [make.order({ reference: '1001', lines: [make.bought(9, red)] })],
  });
  await tap('Inventory', /^Red, /, /^Order 1001, 9 ordered/, 'Mark received');
  await fill({ 'Arrived: Red': '10' });
  await tap('Confirm receipt');
  expectShown('The order has only 9. If more came, edit the order first');
  await fill({ 'Arrived: Red': '6x' });
  expect(shown().join()).not.toContain('will stay on order');
  await fill({ 'Arrived: Red': '6' });
  expectShown('On hand 0 → 6', '3 Red will stay on order, as an order of its own.');
  await tap('Confirm receipt', 'Back');
  expectShown('On hand: 6', 'On order: 3', 'Order 1001, 3 ordered · Mar 1, 2026');
});

describe('Inventory', () => {
  beforeEach(async () => {
    const early = make.sale({ date: '2025-12-30', lines: [make.sold(1, pink)] });
    await openApp({
      products: [red, pink],
      adjustments: make.stocked([red, pink], 11),
      sales: [early],
    });
    await tap('Inventory');
  });

  test('asks before stock is archived, and then leaves it out of the header', async () => {
    await tap(/^Red, /, 'Archive product');
    expect(shown().join()).toContain('You still have 11 on hand');
    await tap('Archive', 'Back');
    expectShown('1 product · 10 on hand · 0 on order');
  });

  test('marks and filters a product that was below zero, and its day', async () => {
    await tap('Below zero');
    expect(shown()).not.toContain('Red, 0 on order, 11 on hand');
    await tap('Pink, 0 on order, Below zero on Dec 30, 2025, 10 on hand');
    expectShown('Sale, Dec 30, 2025, Below zero, −1 −1 left');
  });

  test.each(['New purchase order', 'New trade'])(
    '%s from a product’s page holds that product',
    async (button) => {
      await tap(/^Red, /, button);
      expect(field('Quantity of Red')).toHaveDisplayValue('1');
    },
  );

  test('keeps its sort, and searches adjustments, which lead with their product', async () => {
    await tap('Sort by on hand', 'Adjustments');
    await fill({ 'Search adjustments and counts': 'pink' });
    expect(shown().filter((text) => text.includes('Count correction, '))).toEqual([
      'Pink, Jan 1, 2026, Count correction, +11',
    ]);
    await tap('Products');
    expectShown('Sort by name');
  });
});
