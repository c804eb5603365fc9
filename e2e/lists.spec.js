import { stillness } from './support/audit.js';
import { numbered, record, stocked } from './support/books.js';
import * as enter from './support/enter.js';
import { expect, test } from './support/test.js';

const products = (count) =>
  stocked(Object.fromEntries(numbered(count, 'Shade').map((name) => [name, 5])));

function unpaidSales(count) {
  const books = stocked({ Red: 1000 });
  const sale = () =>
    record({
      date: '2026-03-01',
      discount: 0,
      taxCollected: 0,
      shippingCharged: 0,
      paymentMethod: 'cash',
      paid: false,
      lines: [{ id: record().id, productId: books.products[0].id, qty: 1, unitPrice: 100 }],
    });
  return { ...books, sales: Array.from({ length: count }, sale) };
}

// A finger, which the browser may take for scrolling, as it does not a mouse.
async function drag(page, target, [right, down]) {
  const { x, y, width, height } = await target.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (share) => [{ x: x + width - 30 + share * right, y: y + height / 2 + share * down }];
  await touch('touchStart', at(0));
  for (let step = 1; step <= 10; step += 1) await touch('touchMove', at(step / 10));
  await touch('touchEnd', []);
}

test('a finger swipes the row that it is on, and scrolls the list', async ({ app, page }) => {
  await app.restore(products(40));
  await app.go('Inventory');
  const leftOf = async (name) => (await app.button(name).boundingBox()).x;
  await drag(page, app.button(/^Shade 02, /), [-200, 0]);
  await expect.poll(() => leftOf(/^Shade 02, /)).toBeLessThan(-100);
  expect(await leftOf(/^Shade 01, /)).toBe(16);

  await drag(page, app.role('radiogroup', 'Filter'), [-200, 0]);
  await expect.poll(() => leftOf(/^Shade 02, /)).toBe(16);

  await drag(page, app.button(/^Shade 05, /), [0, -350]);
  await expect(app.button(/^Shade 01, /)).not.toBeInViewport();
});

test('a list whose rows have moved still draws only those near the screen', async ({
  app,
  page,
}) => {
  await app.restore(unpaidSales(400));
  await app.go('Money');
  const rows = page.locator('[aria-label^="Sale, "]');
  await expect.poll(() => rows.count()).toBeGreaterThan(12);
  await enter.addSale(app, { Red: 1 });
  // Each height puts the end of what is drawn on another part of a row.
  for (let height = 844; height < 944; height += 10) {
    await page.setViewportSize({ width: 390, height });
    await page.waitForTimeout(400);
    expect(await rows.count()).toBeLessThan(30);
  }
});

test('a covered list keeps its place, and is out of the Tab key’s reach', async ({ app, page }) => {
  await app.restore(products(40));
  await app.go('Inventory');
  const row = app.button(/^Shade 15, /);
  await row.scrollIntoViewIfNeeded();
  const place = await row.boundingBox();
  await row.click();
  await app.expectFacts('On hand: 5');
  for (let presses = 0; presses < 25; presses += 1) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
  await app.tap('Back');
  await expect.poll(() => row.boundingBox()).toEqual(place);
});

test('a list stays where it is when an edit moves its row to the top', async ({ app }) => {
  await app.restore(products(60));
  await app.go('Inventory');
  for (const name of [/^Shade 15, /, /^Shade 25, /])
    await app.button(name).evaluate((row) => row.scrollIntoView());
  await app.tap(/^Shade 25, /, 'Edit');
  await app.fill({ Name: 'Amber' });
  await app.save('product');
  await app.tap('Back');
  await app.page.evaluate(stillness);
  await expect(app.button(/^Shade 26, /)).toBeInViewport();
});

test('dragging a row shut by one of its actions does not press it', async ({ app, page }) => {
  await app.restore(products(2));
  await app.go('Inventory');
  await (await app.swipe(/^Shade 01, /))('Edit').hover();
  const { y, height } = await app.button(/^Shade 01, /).boundingBox();
  await page.mouse.down();
  await page.mouse.move(380, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await app.button(/^Shade 01, /).boundingBox()).x).toBe(16);
});
