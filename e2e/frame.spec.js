import { audit } from './support/audit.js';
import { stocked } from './support/books.js';
import { expect, test } from './support/test.js';

test('a wide window holds the app and its sheets in a centred column', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  const column = { x: 360, width: 560 };
  await expect.poll(() => page.getByRole('main').boundingBox()).toMatchObject(column);
  await app.pick('Custom');
  expect(await app.dialog('Custom period').root.boundingBox()).toMatchObject(column);
  await audit(page, 'wide');
});

async function expectNoTabBehindDialog(page) {
  for (let presses = 0; presses < 12; presses += 1) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[role=main] :focus:not([role=dialog] *)')).toHaveCount(0);
  }
}

test('the Tab key cannot reach the screen behind a sheet', async ({ app, page }) => {
  await app.pick('Custom');
  await expectNoTabBehindDialog(page);
});

test('a restore in progress cannot be dismissed or reached past', async ({ app, page }) => {
  await app.openBackup();
  const resume = await app.chooseBackupSlowly(stocked({ Red: 5 }));
  await expectNoTabBehindDialog(page);
  await page.keyboard.press('Escape');
  await expect(app.dialog('Checking the file…').root).toBeVisible();
  await resume();
  await app.answer('Restore these books?', 'Restore');
  await app.expectStock({ Red: 5 });
});

test('a search in a scrolled list starts from the top, and scrolls to its end', async ({
  app,
  page,
}) => {
  const names = Array.from({ length: 120 }, (_, index) => `${index % 2 ? 'Red' : 'Pink'} ${index}`);
  await app.restore(stocked(Object.fromEntries(names.map((name) => [name, 5]))));
  await app.go('Inventory');
  const scrollTo = (name) =>
    expect(async () => {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 1500);
      await expect(app.button(name)).toBeInViewport({ timeout: 300 });
    }).toPass();
  await scrollTo(/^Red 119, /);
  await app.search('pink');
  await expect(app.button(/^Pink 0, /)).toBeInViewport();
  await scrollTo(/^Pink 118, /);
});

test('a slow tap opens a row that has only just appeared', async ({ app }) => {
  await app.restore(stocked({ Red: 5 }));
  await app.go('Inventory');
  await app.button(/^Red, /).click({ delay: 450 });
  await app.expectFacts('On hand: 5');
});

test('a sale can be filled in from the keyboard', async ({ app, page }) => {
  await app.tap('Add sale');
  await app.role('checkbox', 'Paid').press('Space');
  await expect(app.role('checkbox', 'Paid')).not.toBeChecked();
  await app.role('radio', 'Card').press('Space');
  await expect(app.role('radio', 'Card')).toBeChecked();

  await app.button('Add product').press('Enter');
  await page.getByRole('searchbox').press('Escape');
  await expect(app.button('Add product')).toBeFocused();
});

test('swiping a second row closes the first', async ({ app }) => {
  await app.restore(stocked({ Pink: 5, Red: 5 }));
  await app.go('Inventory');
  await app.swipe(/^Pink, /);
  await app.swipe(/^Red, /);
  await expect.poll(async () => (await app.button(/^Pink, /).boundingBox()).x).toBeGreaterThan(0);
});
