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

describe('a count of 150 products', () => {
  const products = make.many(150, (index) => make.product({ name: `Shade ${index + 1}` }));
  const search = (query) => fill({ 'Search name or SKU': query });

  beforeEach(async () => {
    await openApp({
      products,
      adjustments: make.stocked(products, 10),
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
