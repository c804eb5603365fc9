import { stocked } from './support/books.js';
import * as enter from './support/enter.js';
import { readDatabase } from './support/storage.js';
import { expect, test } from './support/test.js';

test('a count of 150 products outlives a reload, and a sale entered late does not come off twice', async ({
  app,
  page,
}) => {
  test.slow();
  const names = Array.from({ length: 150 }, (_, index) => `Shade ${index + 1}`);
  await app.restore(stocked(Object.fromEntries(names.map((name) => [name, 10]))));
  await app.go('Inventory');
  await app.tap('Count');
  await app.field('Counted: Shade 1').focus();
  for (const name of names) {
    await expect(page.locator(`[aria-label="Counted: ${name}"]`)).toBeFocused();
    await page.keyboard.type(name === 'Shade 1' ? '8' : '10');
    await page.keyboard.press('Enter');
  }
  await app.search('Shade 150');
  await app.fill({ Date: 'Dec 30, 2026' });
  await expect.poll(async () => JSON.stringify(await readDatabase(page))).toContain('2026-12-30');
  await page.reload();
  await app.expectValues({ Date: 'Dec 30, 2026', 'Counted: Shade 1': 8 });
  await app.tap('Save count');
  await expect(app.dialog('Save the count of Dec 30, 2026?').root).toContainText(
    /150 products\. 1 differs.*Shade 1: 10 → 8 \(−2\)/,
  );
  await app.tap('Save');

  await enter.fillSale(app, { 'Shade 1': 2 }, { Date: 'Dec 20, 2026' });
  for (const line of [
    'On hand 8 → 8',
    'On Dec 20, 2026: 10 → 8',
    /^Your count of Dec 30, 2026 came later/,
  ]) {
    await expect(app.text(line)).toBeVisible();
  }
  await app.save('sale');
  await app.expectStock({ 'Shade 1': 8 });
  await app.tap(/^Shade 1, /);
  await expect(app.button('Counted 8 (as expected), Dec 30, 2026, 8 left')).toBeVisible();
});

test('each further product takes only typing and Next', async ({ app, page }) => {
  await app.tap('Add product');
  await app.field('Name').focus();
  for (const [name, onHand] of [
    ['Red', '12'],
    ['Pink', ''],
    ['Plum', '3'],
  ]) {
    await expect(app.field('Name')).toBeFocused();
    for (const typed of [name, '', '20', '10', '', onHand]) {
      await page.keyboard.type(typed);
      await page.keyboard.press('Enter');
    }
    await app.expectValues({ Name: '' });
  }
  await app.expectStock({ Red: 12, Pink: 0, Plum: 3 });
});
