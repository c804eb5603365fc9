import * as enter from './support/enter.js';
import { expect, test } from './support/test.js';

async function openSetting(app, ...names) {
  await app.go('More');
  await app.tap('Settings', ...names);
}

async function chooseCurrency(app, code) {
  await app.search(code);
  await app.tap(new RegExp(`^${code}, `));
}

test('a new currency relabels, and one with other decimals is refused', async ({ app }) => {
  await enter.addExpense(app, '15');
  await openSetting(app, 'Currency, USD');
  await chooseCurrency(app, 'JPY');
  await expect(app.dialog('Currency not changed').root).toContainText('JPY has 0 decimals');
  await app.tap('OK');
  await chooseCurrency(app, 'EUR');
  await expect(app.dialog('Change to EUR?').root).toContainText('relabelled, not converted');
  await app.tap('Change currency');
  await expect(app.button('Currency, EUR')).toBeVisible();
  await app.expectTotals({ expenses: '€15.00' });
});

test('empty books take a currency without cents', async ({ app }) => {
  await app.tap('Currency: USD · Change');
  await chooseCurrency(app, 'KRW');
  await app.tap('Change currency');
  await expect(app.button('Currency: KRW · Change')).toBeVisible();
  await enter.fillExpense(app, '5.50');
  await app.tap('Save expense');
  await app.expectErrors({ Amount: 'no decimals' });
  await app.fill({ Amount: '500000' });
  await app.save('expense');
  await app.expectTotals({ expenses: '₩500,000' });
});

test('categories are added and removed, and past expenses keep theirs', async ({ app }) => {
  await enter.addExpense(app, '15');
  await openSetting(app, /^Expense categories/);
  await app.fill({ 'New category': 'postage' });
  await app.tap('Add category');
  await app.expectErrors({ 'New category': 'You already have this category' });
  await app.fill({ 'New category': 'Booth rent' });
  await app.tap('Add category', 'Remove Supplies', 'Remove');

  await app.go('Money');
  await app.tap(/^Supplies, /);
  await expect(app.role('radio', 'Supplies')).toBeChecked();
  await app.tap('Back', 'Add expense');
  await expect(app.role('radio', 'Booth rent')).toBeVisible();
  await expect(app.role('radio', 'Supplies')).toBeHidden();
});

test('new products start from the low-stock default', async ({ app }) => {
  await openSetting(app, 'Low-stock default, 2');
  await app.fill({ 'Low stock at': 7 });
  await app.answer('Low-stock default', 'Save');
  await app.go('Home');
  await app.tap('Add product');
  await app.expectValues({ 'Low stock at': 7 });
});

test('the appearance follows the system until one is chosen', async ({ app, page }) => {
  const [light, dark] = ['rgb(255, 255, 255)', 'rgb(18, 18, 18)'];
  const expectGround = (colour) =>
    expect(page.getByRole('main')).toHaveCSS('background-color', colour);
  await expectGround(light);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectGround(dark);
  await openSetting(app);
  await app.pick('Light');
  await expectGround(light);
  await page.reload();
  await expect(app.heading('Settings')).toBeVisible();
  await expectGround(light);
});
