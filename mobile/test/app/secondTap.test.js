import {
  addLine,
  expectShown,
  field,
  openApp,
  shown,
  tap,
  title,
  touch,
  wait,
} from '../support/driver';
import { make, storedBooks } from '../support/sellers';

const { red, pink, plum } = make;
const stock = {
  products: [red, pink, plum],
  adjustments: [make.adjustment({ ...make.units(5, red) })],
};

async function startSale(...products) {
  await openApp(stock);
  await tap('Money', 'Add sale');
  for (const product of products) await addLine(product, 1);
}

test('does not reach Save behind a sheet that the first has closed', async () => {
  await startSale();
  await tap('Add product', 'Add one Red and keep choosing');
  await touch('Done');
  await touch('Save sale');
  expect(title()).toBe('New sale');
  expect((await storedBooks()).sales).toEqual([]);
});

test('does not remove the line that takes the place of the first', async () => {
  await startSale('Red', 'Pink');
  await touch('Remove Red');
  await touch('Remove Pink');
  expectShown('Quantity of Pink');
});

test('does not answer the dialog that the first has opened', async () => {
  await startSale('Pink');
  await touch('Save sale');
  await touch('Go back');
  expect(title()).toBe('Stock would go negative');
});

test('is an ordinary tap somewhere else, or a moment later', async () => {
  await startSale('Red', 'Pink', 'Plum');
  await touch('Remove Red');
  await touch('Remove Pink', { y: 400 });
  await wait(300);
  await touch('Remove Plum', { y: 400 });
  expect(shown().filter((text) => text.startsWith('Quantity of'))).toEqual([]);
});

test('counts on a stepper and on the picker’s plus, but does not run on into the bin', async () => {
  await openApp(stock);
  await tap('Inventory', 'New trade', 'Lend', 'Add product');
  for (let taps = 0; taps < 2; taps++) await touch('Add one Red and keep choosing');
  await touch('Done', { y: 700 });
  for (let taps = 0; taps < 2; taps++) await touch('Increase quantity of Red');
  expect(field('Quantity of Red')).toHaveDisplayValue('4');
  for (let taps = 0; taps < 3; taps++) await touch('Decrease quantity of Red');
  await touch('Remove Red');
  expect(field('Quantity of Red')).toHaveDisplayValue('1');
});
