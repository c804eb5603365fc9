import { App } from './support/App.js';
import { workedYear, YEAR_END } from './support/books.js';
import * as enter from './support/enter.js';
import { expect, test } from './support/test.js';

test('a killed browser keeps every confirmed save, and a confirmed restore', async ({
  profile,
}) => {
  let app = await profile.open();
  await app.signUp();
  await enter.addCommission(app, '40');
  for (const amount of ['1', '2', '4']) await enter.addExpense(app, amount);
  await profile.kill();

  app = await profile.open();
  await app.expectTotals({ income: '$40.00', expenses: '$7.00' }, 'This year');
  await app.restore(workedYear());
  await profile.kill();

  app = await profile.open();
  await app.expectTotals(YEAR_END.totals, 'This year');
  await app.expectStock(YEAR_END.stock);
  await app.openBackup();
  await app.tap('Undo last restore', 'Switch');
  await expect(app.button('Redo last restore')).toBeVisible();
  await app.expectTotals({ income: '$40.00', expenses: '$7.00' }, 'This year');
});

test('the browser is asked to keep the site’s data once she has signed up', async ({ page }) => {
  let asked = 0;
  await page.exposeFunction('persist', () => (asked += 1));
  await page.addInitScript(() => (navigator.storage.persist = () => window.persist()));
  await page.goto('/');
  const app = new App(page);
  await expect(app.heading('Welcome')).toBeVisible();
  expect(asked).toBe(0);
  await app.signUp();
  await enter.addExpense(app, '7');
  expect(asked).toBe(1);
});
