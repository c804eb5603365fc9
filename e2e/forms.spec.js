import { stocked } from './support/books.js';
import * as enter from './support/enter.js';
import { expect, test } from './support/test.js';

const EXPENSES = /^Supplies, /;

test('bad input gets a message under its field, and nothing is saved or lost', async ({ app }) => {
  await app.restore(stocked({ Red: 5 }));
  const typed = {
    Date: 'Feb 30, 2026',
    'Quantity of Red': '-2',
    'Unit price of Red': '-5',
    'Shipping charged': '12abc',
    'Tax collected': '0.60',
  };
  await enter.fillSale(app, { Red: 1 }, typed);
  await app.tap('Save sale');
  await app.expectErrors({
    Date: 'Enter a real date',
    'Quantity of Red': 'cannot be negative',
    'Unit price of Red': 'cannot be negative',
    'Shipping charged': '“12abc” is not a number',
  });
  await expect(app.page.getByText(/^Not saved yet/)).toBeInViewport();
  await app.expectValues(typed);

  await app.fill({ Date: '2026-12-01', 'Quantity of Red': 2, 'Unit price of Red': 5 });
  await app.fill({ 'Shipping charged': 3, Discount: '10.01' });
  await app.expectErrors({ Discount: 'cannot be more than the products come to' });
  await app.fill({ Discount: 1 });
  await app.expectFacts('Total: $12.00', 'With tax: $12.60');
  await app.save('sale');
  await app.expectRows(/^Sale, /, ['Sale, Dec 1, 2026, 2 Red, $12.00']);
});

test('an empty form says what it needs', async ({ app }) => {
  const forms = [
    ['Inventory', 'Products', 'product', ['Enter a name']],
    ['Inventory', 'Orders', 'purchase order', ['Add at least one product']],
    ['Inventory', 'Trades', 'trade', ['Enter the distributor’s name', 'Add at least one product']],
    ['Inventory', 'Adjustments', 'adjustment', ['Choose a product', 'Choose a reason']],
    ['Money', 'Sales', 'sale', ['Add at least one product']],
    ['Money', 'Commissions', 'commission', ['Enter an amount']],
    ['Money', 'Expenses', 'expense', ['Enter an amount', 'Choose a category']],
    ['Money', 'Mileage', 'trip', ['Enter what the trip was for', 'Enter the miles']],
  ];
  for (const [tab, pane, noun, messages] of forms) {
    await app.go(tab, pane);
    await app.tap(`Add ${noun}`, /^Save \w+$/);
    for (const message of messages) await expect.soft(app.alert(message), noun).toBeVisible();
  }
  await app.go('Home');
  await expect(app.heading('No records yet')).toBeVisible();
});

test('amounts are read as people type them, and never guessed', async ({ app }) => {
  await app.restore(stocked({ Red: 5 }));
  await enter.fillSale(app, { Red: 1 });
  const price = 'Unit price of Red';
  const readings = [
    ['8.20', '$8.20'],
    ['1,200', '$1,200.00'],
    ['۱۲٫۵۰', '$12.50'],
    ['12,34', '$12.34'],
    ['1,234.56', '$1,234.56'],
    ['19.99', '$19.99'],
    ['$12.34', '$12.34'],
    ['1.234,56', '$1,234.56'],
    ['.5', '$0.50'],
    [' 12.34 ', '$12.34'],
    ['1 234,56', '$1,234.56'],
  ];
  for (const [typed, total] of readings) {
    await app.fill({ [price]: typed });
    await app.expectFacts(`Total: ${total}`);
  }
  const refusals = [
    ['12.345', 'Use at most 2 decimals'],
    ['1e3', '“1e3” is not a number'],
    ['', 'Enter an amount'],
    ['1000000000', 'too large'],
  ];
  for (const [typed, message] of refusals) {
    await app.fill({ [price]: typed });
    await app.tap('Save sale');
    await app.expectErrors({ [price]: message });
  }
  await app.fill({ [price]: '1.234,56' });
  await app.save('sale');
  await app.expectTotals({ income: '$1,234.56' });
});

test('a changed form asks before it is left, by any way out', async ({ app, page }) => {
  await app.tap('Add expense', 'Cancel');
  await expect(app.heading('No records yet')).toBeVisible();

  await enter.fillExpense(app, '15');
  for (const way of ['Back', 'Cancel']) {
    await app.tap(way);
    await app.answer('Discard your changes?', 'Keep editing');
  }
  const asking = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  const question = await asking;
  expect(question.type()).toBe('beforeunload');
  await question.dismiss();
  await app.expectValues({ Amount: '15' });

  await app.tap('Back', 'Discard');
  await expect(app.heading('No expenses yet')).toBeVisible();
});

test('a double tap on Save stores one record', async ({ app, page }) => {
  await enter.fillExpense(app, '15');
  // Both taps land before the form can close.
  await app.button('Save expense').evaluate((button) => [button.click(), button.click()]);
  await app.expectRows(EXPENSES, ['Supplies, Dec 31, 2026, $15.00']);

  // The second tap of a finger lands a moment later.
  await enter.fillExpense(app, '20');
  await app.button('Save expense').dblclick({ delay: 60 });
  await expect(app.button('Save expense')).toBeHidden();
  await page.reload();
  await app.expectTotals({ expenses: '$35.00' });
});

test('a date is picked from the calendar', async ({ app }) => {
  await enter.fillExpense(app, '15', { Date: 'Mar 5, 2026' });
  await app.tap('Calendar for date');
  const calendar = app.dialog('Date');
  await expect(calendar.button('March 2026')).toBeInViewport();
  await calendar.button('Next').click();
  await expect(calendar.button('April 2026')).toBeInViewport({ ratio: 1 });
  // The months on either side are in the page too, and their days have the same names.
  await calendar.root.getByTestId('react-native-paper-dates-day-2026-3-17').click();
  await app.expectValues({ Date: 'Apr 17, 2026' });
  await app.save('expense');
  await app.expectRows(EXPENSES, ['Supplies, Apr 17, 2026, $15.00']);
});

const EDGES_OF_THE_DAY = {
  '23:30 in Chicago': { timezoneId: 'America/Chicago', now: '2026-02-02T23:30:00-06:00' },
  '00:30 in Auckland': { timezoneId: 'Pacific/Auckland', now: '2026-02-02T00:30:00+13:00' },
};

for (const [when, options] of Object.entries(EDGES_OF_THE_DAY)) {
  test.describe(`at ${when}`, () => {
    test.use(options);

    test('today is Feb 2 in the form, the calendar, the list and the backup', async ({ app }) => {
      await enter.fillExpense(app, '15');
      await app.expectValues({ Date: 'Feb 2, 2026' });
      await app.tap('Calendar for date');
      await app.page.getByTestId('react-native-paper-dates-day-2026-1-2').click();
      await app.save('expense');
      await app.expectRows(EXPENSES, ['Supplies, Feb 2, 2026, $15.00']);
      await app.choosePeriod('2026-02-02', '2026-02-02');
      await app.expectTotals({ expenses: '$15.00' });
      await app.openBackup();
      const { name, text } = await app.download('Back up now');
      expect(name).toBe('books-2026-02-02.json');
      expect(JSON.parse(text).expenses[0].date).toBe('2026-02-02');
    });
  });
}
