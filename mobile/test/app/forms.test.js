import { fireEvent, screen } from '@testing-library/react-native';
import {
  addLine,
  control,
  doubleTap,
  expectShown,
  field,
  fill,
  launch,
  layOut,
  openApp,
  relaunch,
  shown,
  startExpense,
  swipeLeft,
  tap,
  title,
  wait,
} from '../support/driver';
import { holdBooksWrites, phone } from '../support/phone';
import { make, storedBooks } from '../support/sellers';

const storedAmounts = async () => (await storedBooks()).expenses.map(({ amount }) => amount);

describe('saving', () => {
  test('a double tap on Save stores one record', async () => {
    await openApp();
    await startExpense('15');
    await doubleTap('Save expense');
    expect(title()).toBe('Money');
    expect(await storedAmounts()).toEqual([1500]);
  });

  test('a second tap during a slow write stores one record', async () => {
    await openApp();
    await startExpense('15');
    const release = holdBooksWrites();
    await tap('Save expense', 'Save expense');
    release();
    await wait();
    expect(title()).toBe('Money');
    expect(await storedAmounts()).toEqual([1500]);
  });

  test('a full disk says so and keeps the form, which saves once there is room', async () => {
    await openApp();
    await startExpense('15');
    await fill({ Payee: 'Shop A' });
    phone.storage.fill();
    await tap('Save expense');

    expect(shown()).toContainEqual(expect.stringMatching(/full.*Free some space/));
    expect(field('Amount')).toHaveDisplayValue('15');
    expect(field('Payee')).toHaveDisplayValue('Shop A');
    expect(await storedAmounts()).toEqual([]);

    phone.storage.heal();
    await tap('Save expense');
    await relaunch();
    expectShown('Expenses, $15.00');
  });

  test('unreadable text gets a message, and a decimal comma is understood', async () => {
    await openApp();
    await startExpense('12abc');
    await tap('Save expense');
    expectShown('“12abc” is not a number', 'Not saved yet. “12abc” is not a number');
    expect(await storedAmounts()).toEqual([]);

    await fill({ Amount: '12,34' });
    await tap('Save expense');
    expect(await storedAmounts()).toEqual([1234]);
  });

  test('a day picked from the calendar is the day saved', async () => {
    await openApp();
    await startExpense('15');
    await tap('Calendar for date');
    // The calendar draws its days only once it knows its size.
    await layOut();
    await tap(screen.getByTestId('react-native-paper-dates-day-2026-2-9'), 'Save expense');
    expect((await storedBooks()).expenses[0].date).toBe('2026-03-09');
  });
});

describe('a row', () => {
  const oneExpense = { expenses: [make.expense()] };

  test('offers Delete behind a swipe, which asks first', async () => {
    await openApp(oneExpense);
    await tap('Money', 'Expenses');
    await swipeLeft(/^Supplies, /);
    await tap(screen.getByLabelText('Delete', { includeHiddenElements: true }));
    expect(title()).toBe('Delete this expense?');
    await tap('Delete');
    expect(await storedAmounts()).toEqual([]);
  });

  test('offers Edit to a screen reader', async () => {
    await openApp(oneExpense);
    await tap('Money', 'Expenses');
    fireEvent(control(/^Supplies, /), 'accessibilityAction', {
      nativeEvent: { actionName: 'Edit' },
    });
    await wait();
    expect(title()).toBe('Edit expense');
  });

  test('opens one form for a double tap', async () => {
    await openApp(oneExpense);
    await tap('Money', 'Expenses');
    await doubleTap(/^Supplies, /);
    await fill({ Amount: '20' });
    await tap('Save expense');
    expect(title()).toBe('Money');
  });
});

describe('keypads', () => {
  const expectKeypads = (expected) =>
    expect(
      Object.fromEntries(
        Object.keys(expected).map((label) => [label, field(label).props.inputMode ?? 'text']),
      ),
    ).toEqual(expected);

  test('amounts have a decimal point, counts only digits, and dates letters', async () => {
    await openApp({ products: [make.red] });
    await tap('Money', 'Add sale');
    await addLine('Red', 1);
    expectKeypads({
      Date: 'text',
      'Quantity of Red': 'numeric',
      'Unit price of Red': 'decimal',
      Discount: 'decimal',
      'Shipping charged': 'decimal',
      'Tax collected': 'decimal',
    });
    await tap('Add product', 'New product');
    expectKeypads({ Name: 'text', SKU: 'text', Cost: 'decimal', 'Low stock at': 'numeric' });
  });

  test('a currency without cents has no decimal point', async () => {
    await openApp();
    await tap(/^Currency: USD/);
    await fill({ 'Search currencies': 'JPY' });
    await tap(/^JPY, /, 'Change currency', 'Add expense');
    expectKeypads({ Amount: 'numeric' });
  });

  test('miles and rates have a decimal point', async () => {
    await openApp();
    await tap('Money', 'Mileage', 'Add trip');
    expectKeypads({ 'Start odometer': 'decimal', 'End odometer': 'decimal', Miles: 'decimal' });
    await tap('Cancel', 'Set a rate in Settings');
    expectKeypads({ Year: 'numeric', 'Rate per mile': 'decimal', 'New rate': 'decimal' });
  });

  test('a phone number and an email have their own', async () => {
    await openApp();
    await tap('Customers', 'Add customer');
    expectKeypads({ Phone: 'tel', Email: 'email', Address: 'text' });
    expect(field('Email').props).toMatchObject({ autoCapitalize: 'none', autoCorrect: false });
  });

  test('a password is hidden and left as typed, and a reset code is digits', async () => {
    await launch();
    expect(field('Password').props).toMatchObject({
      secureTextEntry: true,
      autoCapitalize: 'none',
      autoCorrect: false,
    });
    await fill({ Email: 'a@example.com' });
    await tap('Forgot your password?', 'Send code');
    expectKeypads({ Code: 'numeric' });
  });
});

test('a long sale shows its first lines and the rest on request, and saves them all', async () => {
  const products = make.many(23, (index) => make.product({ name: `Shade ${index + 1}` }));
  const lines = products.map((product) => make.sold(1, product));
  const adjustments = make.stocked(products, 5);
  await openApp({ products, adjustments, sales: [make.sale({ lines })] });
  await tap('Money', /^Sale, /);
  expect(screen.queryByLabelText('Quantity of Shade 23')).toBeNull();
  await fill({ 'Quantity of Shade 1': '2' });
  await tap('Save sale', /^Sale, /, 'Show more of 3 other lines');
  await fill({ 'Quantity of Shade 23': '3' });
  await tap('Save sale');
  const [sale] = (await storedBooks()).sales;
  expect(sale.lines.map(({ qty }) => qty)).toEqual([2, ...Array(21).fill(1), 3]);
});

test('a form with a choice still unmade is left without a question', async () => {
  await openApp();
  await tap('Inventory', 'Adjust', 'Save adjustment', 'Cancel');
  expect(title()).toBe('Inventory');
});
