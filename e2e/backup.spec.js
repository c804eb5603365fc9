import { execFileSync } from 'node:child_process';
import { App } from './support/App.js';
import { customers, record, trips, workedYear, YEAR_END } from './support/books.js';
import * as enter from './support/enter.js';
import { fillDatabase, limitStorage, readDatabase } from './support/storage.js';
import { expect, test } from './support/test.js';

const VIEWS = [
  ['Home', 'This year'],
  ...['Products', 'Orders', 'Trades', 'Adjustments'].map((pane) => ['Inventory', pane]),
  ...['Sales', 'Commissions', 'Expenses', 'Mileage'].map((pane) => ['Money', pane]),
  ['Customers'],
];

test('a backup restored into a new account gives the same figures on every tab', async ({
  app,
}) => {
  const mileageRates = [record({ year: 2026, ratePerMile: 700 })];
  await app.restore({ ...workedYear(), customers: customers(2), trips: trips(2), mileageRates });
  await enter.fillSale(app, { Red: 1 }, { Discount: 2 });
  await app.tap('Customer: None', 'Customer 01');
  await app.save('sale');

  const readEveryView = async () => {
    const views = [];
    await app.page.reload();
    for (const view of VIEWS) {
      await app.go(...view);
      // This list is longer than its first batch of rows.
      if (view[1] === 'Trades') await expect(app.button(/^Swap with .*Feb 1/)).toBeAttached();
      views.push(await app.page.getByRole('main').ariaSnapshot());
    }
    return views;
  };
  const before = await readEveryView();
  expect(before[0]).toContain('Net profit, −$34.00');
  await app.openBackup();
  const backup = await app.download('Back up now');

  await app.signOut();
  await app.signUp();
  // As a file comes back from an editor on Windows.
  await app.restore(`\ufeff${backup.text}\r\n`);
  expect(await readEveryView()).toEqual(before);
  await app.openBackup();
  expect(await app.download('Back up now')).toEqual(backup);
});

test('a bad file is refused with its cause, and the books stay', async ({ app }) => {
  await enter.addExpense(app, '7');
  const overSettled = workedYear();
  overSettled.trades[2].clears[0].qty = 5;
  const files = [
    ['', 'The file is empty'],
    ['Date,Amount\n2026-01-01,5', 'not a backup from this app'],
    [JSON.stringify(workedYear()).slice(0, 900), 'damaged or cut short'],
    [{ ...workedYear(), version: 3 }, 'from a newer version'],
    [{ ...workedYear(), products: [] }, 'names a product that is not in the books'],
    [overSettled, 'That settles 5 Pink, but only 4 are still owed'],
  ];
  await app.openBackup();
  for (const [file, cause] of files) {
    await app.chooseBackup(file);
    await expect(app.dialog('Your books were not changed').root).toContainText(cause);
    await app.answer('Your books were not changed', 'OK');
  }
  await app.expectTotals({ expenses: '$7.00' }, 'This year');
});

test('a restore says what it replaces, and can be undone after a reload', async ({ app, page }) => {
  await enter.addExpense(app, '7');
  await app.openBackup();
  await app.chooseBackup(workedYear());
  await expect(app.dialog('Restore these books?').root).toContainText(
    /You get: 21 records.*Set aside: 1 record/s,
  );
  await app.answer('Restore these books?', 'Cancel');
  await app.expectTotals({ net: '−$7.00' }, 'This year');

  await app.restore(workedYear());
  await page.reload();
  await app.expectTotals(YEAR_END.totals, 'This year');
  await app.openBackup();
  await app.tap('Undo last restore', 'Switch');
  await expect(app.button('Redo last restore')).toBeVisible();
  await app.expectTotals({ net: '−$7.00' }, 'This year');
});

test('an unreadable page is an error that offers restore, never empty books', async ({
  app,
  page,
}) => {
  await enter.addExpense(app, '7');
  const [key, damaged] = await app.cutPageShort('expenses');
  await page.reload();
  await expect(app.heading('Your books could not be opened')).toBeVisible();
  await app.tap('Try again');
  await expect(app.alert('Page 1 of expenses is damaged')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  expect((await readDatabase(page))[key]).toBe(damaged);

  await app.chooseBackup(workedYear());
  await app.answer('Restore these books?', 'Restore');
  await app.expectStock(YEAR_END.stock);
});

test('full storage keeps the form, and the next save works once there is room', async ({
  visitor: app,
  page,
}) => {
  const makeRoom = await limitStorage(page, 500_000);
  await app.signUp();
  await enter.addCommission(app, '40');
  await enter.fillExpense(app, '15', { Payee: 'Payee A' });
  await fillDatabase(page, 256);
  await app.tap('Save expense');
  await expect(app.alert('Storage is full, so nothing was saved')).toBeInViewport();
  await app.expectValues({ Amount: '15', Payee: 'Payee A' });

  await makeRoom();
  await app.save('expense');
  await page.reload();
  await app.expectTotals({ income: '$40.00', expenses: '$15.00' });
});

test('a second tab waits, then carries on with what the first saved', async ({ app, context }) => {
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await expect(second.heading('Open in another tab')).toBeVisible();
  await app.page.bringToFront();
  await enter.addExpense(app, '15');
  await app.page.close();
  await enter.addExpense(second, '7');
  await second.expectTotals({ expenses: '$22.00' });
});

test('the large sample books restore, take a save and restore again', async ({ app, page }) => {
  test.slow();
  const command = ['tools/sample-books.js', '--size', 'large', '--today', '2026-12-31'];
  const large = execFileSync(process.execPath, command, { encoding: 'utf8', maxBuffer: 2 ** 26 });
  const books = JSON.parse(large);
  const backUpAfterReload = async () => {
    await page.reload();
    await app.openBackup();
    return JSON.parse((await app.download('Back up now')).text);
  };

  await app.restore(large, { timeout: 60_000 });
  await enter.addExpense(app, '7', { Payee: 'Payee A' });
  const added = expect.objectContaining({ amount: 700, payee: 'Payee A' });
  expect(await backUpAfterReload()).toEqual({ ...books, expenses: [...books.expenses, added] });

  await app.restore(large, { timeout: 60_000 });
  expect(await backUpAfterReload()).toEqual(books);
  await expect(app.button('Undo last restore')).toBeVisible();
});
