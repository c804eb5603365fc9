import {
  addLine,
  expectShown,
  field,
  fill,
  openApp,
  relaunch,
  shown,
  systemBack,
  tap,
} from '../support/driver';
import { make, storedBooks } from '../support/sellers';

const { red, pink } = make;
const stockOf = (products, qty) =>
  products.map((product) => make.adjustment({ ...make.units(qty, product), date: '2026-01-01' }));

describe('a count of 150 products', () => {
  const products = make.many(150, (index) => make.product({ name: `Shade ${index + 1}` }));
  const search = (query) => fill({ 'Search name or SKU': query });

  beforeEach(async () => {
    await openApp({
      products,
      adjustments: stockOf(products, 10),
      sales: [make.sale({ date: '2026-03-10', lines: [make.sold(3, products[0])] })],
    });
    await tap('Inventory', 'Count');
  });

  test('keeps what was typed over a search, a new date and a restart, and outlasts a late sale', async () => {
    expectShown('Expected 7 Shade 1: accept');
    await fill({ 'Counted: Shade 1': '8', Date: 'Mar 5, 2026' });
    expectShown('Expected 10 Shade 1: accept', 'Difference −2');
    await search('shade 150');
    await tap('Expected 10 Shade 150: accept');
    await relaunch();
    await tap('Inventory', 'Count', 'Save count');
    expectShown(
      'Save the count of Mar 5, 2026?',
      'You counted 2 products. 1 differs from your books:',
      'Shade 1: 10 → 8 (−2)',
    );
    await tap('Save', /^Shade 1, /);
    expectShown('On hand: 5', 'Counted 8 (−2), Mar 5, 2026, 8 left');

    await tap('Money', 'Add sale');
    await addLine('Shade 1', 2);
    await fill({ Date: 'Mar 2, 2026' });
    await tap('Save sale', 'Inventory');
    expectShown('On hand: 5', 'Counted 8 (as expected), Mar 5, 2026, 8 left');
    await tap('Back', 'Count');
    expect(field('Counted: Shade 1')).toHaveDisplayValue('');
  });

  test('asks again for a row that was typed before a sale of the same day', async () => {
    await fill({ 'Counted: Shade 2': '10', 'Counted: Shade 3': '9' });
    await tap('Back');
    expectShown('Count kept for later, not saved');
    await tap('Money', 'Add sale');
    await addLine('Shade 2', 2);
    await tap('Save sale', 'Inventory', 'Count');
    await fill({ 'Counted: Shade 4': '7' });
    await relaunch();
    await tap('Inventory', 'Count', 'Save count');
    expectShown(
      'It has moved since you typed this. Count it again.',
      'Not saved yet. Count Shade 2 again, as it has moved since',
    );
    await fill({ 'Counted: Shade 2': '8' });
    await tap('Save count', 'Save');
    expect((await storedBooks()).counts).toMatchObject([
      { lines: [{ counted: 8 }, { productId: products[2].id, counted: 9 }, { counted: 7 }] },
    ]);
  });

  test('asks again only once its date is moved past a later sale', async () => {
    await fill({ 'Counted: Shade 2': '9' });
    await relaunch(() => jest.setSystemTime(new Date(2026, 2, 17, 12)));
    await tap('Money', 'Add sale');
    await addLine('Shade 2', 2);
    await tap('Save sale', 'Inventory', 'Count', 'Continue it');
    expect(shown()).not.toContain('It is still 9: Shade 2');
    await fill({ Date: 'Mar 17, 2026' });
    await tap('Save count');
    expectShown('Not saved yet. Count Shade 2 again, as it has moved since');
    await tap('It is still 9: Shade 2', 'Save count');
    expectShown('Shade 2: 8 → 9 (+1)');
  });

  test('says what a row added later does to today’s on hand', async () => {
    await fill({ 'Counted: Shade 2': '10', Date: 'Mar 5, 2026' });
    await tap('Save count', 'Save', 'Adjustments', /^Count, /);
    await fill({ 'Counted: Shade 1': '7' });
    await tap('Save count');
    expectShown('Shade 1: on hand now 7 → 4');
  });

  test.each([
    ['Start a new one', 'Jun 1, 2026', ''],
    ['Continue it', 'Mar 15, 2026', '8'],
  ])('left on an earlier day, it asks: %s', async (answer, date, counted) => {
    await fill({ 'Counted: Shade 1': '8' });
    await relaunch(() => jest.setSystemTime(new Date(2026, 5, 1, 12)));
    await tap('Inventory', 'Count', answer);
    expect(field('Date')).toHaveDisplayValue(date);
    expect(field('Counted: Shade 1')).toHaveDisplayValue(counted);
  });

  test('that was emptied again is not kept', async () => {
    await fill({ 'Counted: Shade 1': '8' });
    await fill({ 'Counted: Shade 1': '' });
    await relaunch(() => jest.setSystemTime(new Date(2026, 5, 1, 12)));
    await tap('Inventory', 'Count');
    expect(field('Date')).toHaveDisplayValue('Jun 1, 2026');
  });

  test('once saved, asks before a change to it is dropped, and only then', async () => {
    await fill({ 'Counted: Shade 1': '6' });
    await tap('Save count', 'Save', 'Adjustments', /^Count, /, 'Cancel', /^Count, /);
    await fill({ 'Counted: Shade 1': '5' });
    await systemBack();
    await tap('Discard', /^Count, /);
    expect(field('Counted: Shade 1')).toHaveDisplayValue('6');
  });

  test('is not saved for a day still to come, or with a row that is no number', async () => {
    await fill({ 'Counted: Shade 1': '8', Date: 'Mar 16, 2026' });
    await tap('Save count');
    expectShown('A count cannot be dated after today');
    await fill({ 'Counted: Shade 2': 'x', Date: 'Mar 15, 2026' });
    await tap('Save count');
    expectShown('Not saved yet. Check the number for Shade 2');
    expect((await storedBooks()).counts).toEqual([]);
  });

  test('is listed with the adjustments, and can be edited and deleted', async () => {
    await fill({ 'Counted: Shade 1': '6' });
    await tap('Save count', 'Save', 'Adjustments', /^Count, /);
    expectShown('Expected 7 Shade 1: accept');
    await fill({ 'Counted: Shade 1': '5' });
    await tap('Save count', 'Save', 'Count, Mar 15, 2026, 5 Shade 1', 'Delete');
    expectShown('Shade 1: on hand 5 → 7');
    await tap('Delete');
    expect((await storedBooks()).counts).toEqual([]);
  });
});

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
  await openApp({ products: [red], adjustments: stockOf([red], 4) });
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
  await fill({ 'Arrived: Red': '6' });
  expectShown('On hand 0 → 6', '3 Red will stay on order, as an order of its own.');
  await tap('Confirm receipt', 'Back');
  expectShown('On hand: 6', 'On order: 3', 'Order 1001, 3 ordered · Mar 1, 2026');
});

describe('Inventory', () => {
  beforeEach(async () => {
    const early = make.sale({ date: '2025-12-30', lines: [make.sold(1, pink)] });
    await openApp({ products: [red, pink], adjustments: stockOf([red, pink], 11), sales: [early] });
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
