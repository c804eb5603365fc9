import { BackHandler } from 'react-native';
import { profitOf } from '@mlm/books/money/profit';
import {
  expectShown,
  field,
  fill,
  onAndroid,
  openApp,
  pressBackButton,
  startExpense,
  systemBack,
  tap,
  title,
} from '../support/driver';
import { make, storedBooks } from '../support/sellers';

jest.mock('@mlm/books/money/profit', () => {
  const actual = jest.requireActual('@mlm/books/money/profit');
  return { ...actual, profitOf: jest.fn(actual.profitOf) };
});

const DISCARD = 'Discard your changes?';

describe.each([
  ['Cancel', () => tap('Cancel')],
  ['the back arrow', () => tap('Back')],
  ['the system’s back button or swipe', systemBack],
])('leaving a form by %s', (_, leave) => {
  test('asks only once it has been changed', async () => {
    await openApp();
    await tap('Add expense');
    await leave();
    expect(title()).toBe('Profit & Loss');

    await startExpense('15');
    await leave();
    expect(title()).toBe(DISCARD);
    await tap('Keep editing');
    expect(field('Amount')).toHaveDisplayValue('15');

    await leave();
    await tap('Discard');
    expect(title()).toBe('Money');
    expect((await storedBooks()).expenses).toEqual([]);
  });
});

describe.each([
  ['Close', () => tap('Close')],
  ['the system’s back button or swipe', systemBack],
])('leaving a changed sheet by %s', (_, leave) => {
  test('does not lose what was typed without a question', async () => {
    await openApp();
    await tap('Add sale', 'Add product', 'New product');
    await fill({ Name: 'Lip Balm' });
    await leave();
    // A swipe may also be switched off, which leaves the sheet as it was.
    if (title() === DISCARD) await tap('Keep editing');
    expect(title()).toBe('New product');
    expect(field('Name')).toHaveDisplayValue('Lip Balm');
  });
});

test('a changed custom period closes without a question', async () => {
  await openApp();
  await tap('Custom');
  await fill({ From: 'Jan 1, 2026' });
  await tap('Cancel');
  expect(title()).toBe('Profit & Loss');
});

if (onAndroid) {
  describe('the back button', () => {
    test('closes a sheet, and then the form behind it', async () => {
      await openApp();
      await tap('Add sale', 'Add product');
      expect(title()).toBe('Choose a product');
      await pressBackButton();
      expect(title()).toBe('New sale');
      await pressBackButton();
      expect(title()).toBe('Profit & Loss');
    });

    test('answers a dialog with no, and leaves the screen behind it', async () => {
      await openApp({ expenses: [make.expense()] });
      await tap('Money', 'Expenses', /^Supplies, /, 'Delete');
      await pressBackButton();
      expect(title()).toBe('Edit expense');
      expect((await storedBooks()).expenses).toHaveLength(1);
    });

    test('closes a dialog before the sheet under it', async () => {
      await openApp();
      await tap('More', 'Settings', /^Low-stock default/);
      await fill({ 'Low stock at': '7' });
      await pressBackButton();
      expect(title()).toBe(DISCARD);
      await pressBackButton();
      expect(field('Low stock at')).toHaveDisplayValue('7');
    });

    test('goes from a tab to Home, and from Home out of the app', async () => {
      const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
      await openApp();
      await tap('Money');
      await pressBackButton();
      expect(title()).toBe('Profit & Loss');
      expect(exit).not.toHaveBeenCalled();
      await pressBackButton();
      expect(exit).toHaveBeenCalledTimes(1);
    });
  });
}

describe('a screen that throws', () => {
  const fault = new Error('A fault in a screen');
  const mend = () =>
    profitOf.mockImplementation(jest.requireActual('@mlm/books/money/profit').profitOf);
  let logged;

  function breakProfit() {
    logged = [];
    console.error.mockImplementation((...args) => logged.push(args));
    profitOf.mockImplementation(() => {
      throw fault;
    });
  }

  afterEach(() => {
    mend();
    expect(logged.filter((args) => !args.includes(fault))).toEqual([]);
  });

  test('shows a way back', async () => {
    await openApp({ expenses: [make.expense()] });
    breakProfit();
    await tap('Expenses, $15.00');
    expectShown('This screen could not be shown');
    await tap('Go back');
    expectShown('Expenses, $15.00');
  });

  test('leaves the other tabs working, and can be tried again', async () => {
    breakProfit();
    await openApp({ expenses: [make.expense()] });
    expectShown('This screen could not be shown');
    await tap('More', /^Backup and restore/);
    expectShown('They hold 1 expense.');

    mend();
    await tap('Back', 'Home', 'Try again');
    expectShown('Expenses, $15.00');
  });
});
