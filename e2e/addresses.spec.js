import { App } from './support/App.js';
import { workedYear } from './support/books.js';
import { expect, test } from './support/test.js';

test.beforeEach(({ app }) => app.restore(workedYear()));

test('a page keeps the tab bar and a form covers it, and both survive a reload', async ({
  app,
  page,
}) => {
  await app.go('Inventory');
  await app.tap(/^Red, /);
  await page.reload();
  await app.expectFacts('On hand: 6');
  await expect(app.role('tab', 'Money')).toBeVisible();
  await app.tap('Edit');
  await page.reload();
  await app.expectValues({ Name: 'Red' });
  await expect(app.role('tab', 'Money')).toBeHidden();
  await app.tap('Cancel');
  await expect(app.role('tab', 'Money')).toBeVisible();
});

test('the browser’s Back closes a sheet, asks about a changed form, and then steps back', async ({
  app,
  page,
}) => {
  await app.go('Inventory');
  await app.tap(/^Red, /, 'New trade');
  await app.fill({ Distributor: 'Distributor C' });
  await app.group('You get').tap('Add product');
  await page.goBack();
  await expect(app.dialog('Choose a product').root).toBeHidden();
  await app.expectValues({ Distributor: 'Distributor C' });

  await page.goBack();
  await app.answer('Discard your changes?', 'Keep editing');
  await expect(page).toHaveURL(/form\/trade/);
  await page.goBack();
  await app.answer('Discard your changes?', 'Discard');
  await app.expectFacts('On hand: 6');
  await expect(page).toHaveURL(/inventory\/product/);
  await page.goBack();
  await expect(app.heading('Inventory')).toBeVisible();
  await page.goForward();
  await app.expectFacts('On hand: 6');
});

test('a reloaded form keeps its address each time that she keeps editing', async ({
  app,
  page,
}) => {
  await app.go('Customers');
  await app.tap('Add customer');
  await expect(page).toHaveURL(/form\/customer/);
  await page.reload();
  await app.fill({ Name: 'Customer A' });
  for (let round = 0; round < 3; round += 1) {
    await page.goBack();
    await app.answer('Discard your changes?', 'Keep editing');
    await expect(page).toHaveURL(/form\/customer/);
  }
  await page.goBack();
  await app.answer('Discard your changes?', 'Discard');
  await expect(app.heading('Customers')).toBeVisible();
});

test('Back closes a sheet on the first page of a visit too', async ({ app, context }) => {
  await app.page.close();
  const next = new App(await context.newPage());
  await next.page.goto('/');
  await next.pick('Custom');
  await expect(next.dialog('Custom period').root).toBeVisible();
  await next.page.goBack();
  await expect(next.dialog('Custom period').root).toBeHidden();
  await expect(next.heading('Profit & Loss')).toBeVisible();
});

test('an address that names nothing says so', async ({ app, page }) => {
  const { products, trades } = workedYear();
  const addresses = [
    '/inventory/product/1',
    `/form/sale/${products[0].id}`,
    `/form/settlement/${trades[0].id}`,
    '/form/settlement',
    '/form/adjustment?productId=1',
    '/inventory/distributor?person=nobody',
    '/home/total/net?from=soon',
  ];
  for (const address of addresses) {
    await page.goto(address);
    await expect(app.heading('This is not in your books')).toBeVisible();
    await app.tap('Back');
    await expect(app.heading('Not found')).toBeHidden();
  }
});

test('a tab keeps its page, until it is tapped while she is in it', async ({ app }) => {
  await app.restore(workedYear());
  await app.go('Inventory');
  await app.tap(/^Red, /);
  await app.role('tab', 'Money').click();
  await app.role('tab', 'Inventory').click();
  await expect(app.heading('Movements')).toBeVisible();
  await app.role('tab', 'Inventory').click();
  await expect(app.heading('Inventory')).toBeVisible();
});
