import { expectSoundLayout } from './support/audit.js';
import { numbered, stocked, workedYear, YEAR_END } from './support/books.js';
import * as enter from './support/enter.js';
import { expect, test } from './support/test.js';

const TRADE_ROWS = /^(Swap with|Lent to|Borrowed from|Returned|Settled with) /;

test.describe('in the worked year', () => {
  test.beforeEach(({ app }) => app.restore(workedYear()));

  test('a one-for-one swap takes seven taps from Inventory, and no typing', async ({ app }) => {
    await app.go('Inventory');
    const taps = [
      app.button('New trade'),
      app.role('radio', 'Distributor B'),
      app.group('You give').button('Add product'),
      app.button(/^Red, /),
      app.group('You get').button('Add product'),
      app.button(/^Plum, /),
      app.button('Save trade'),
    ];
    expect(taps.length).toBeLessThanOrEqual(7);
    for (const control of taps) await control.tap();
    await expect(app.text('Trade saved')).toBeVisible();
    await app.expectStock({ Red: 5, Plum: 3 });
    await app.expectTotals(YEAR_END.totals, 'This year');
  });

  test('the preview nets both sides, and values the difference', async ({ app }) => {
    const goods = { give: { Red: 3 }, get: { Red: 1, Serum: 1 } };
    await enter.fillTrade(app, { who: 'Distributor A', ...goods });
    await expect(app.text('On hand 6 → 4')).toHaveCount(2);
    await expect(app.text('On hand 4 → 5')).toBeVisible();
    await app.expectFacts(
      'At cost: Given $30.00, Received $35.00, Difference +$5.00',
      'At retail: Given $60.00, Received $70.00, Difference +$10.00',
    );
    await app.tap('Pay $5.00 difference');
    await app.save('trade');
    await app.expectStock({ Red: 4, Serum: { onHand: 5, borrowed: 1 } });
    await app.expectTotals({ tradeCash: '−$5.00', income: '$0.00', net: '−$5.00' });
  });

  test('the preview of an edit counts the old version once', async ({ app }) => {
    await enter.openTrade(app, 'Swap with Distributor A, Feb 1');
    await app.tap('Edit');
    await expect(app.text('On hand 6 → 6')).toBeVisible();
    await app.tap('Increase quantity of Red');
    await expect(app.text('On hand 6 → 5')).toBeVisible();
    await app.tap('Decrease quantity of Plum', 'Remove Plum');
    await expect(app.heading('Taken off')).toBeVisible();
    await expect(app.text('On hand 2 → 0')).toBeVisible();
    await app.save('trade');
    await app.expectStock({ Red: 5, Plum: 0 });
  });

  test('deleting a trade first shows what it does to on hand', async ({ app }) => {
    await enter.openTrade(app, 'Swap with Distributor A, Nov 1');
    await app.tap('Delete swap');
    const prompt = app.dialog('Delete this trade?').root;
    await expect(prompt).toContainText('Plum: on hand 2 → 3');
    await expect(prompt).toContainText('Serum: on hand 4 → 3');
    await expect(prompt).toContainText(
      'Without the $14.00 paid, your profit goes up by that much.',
    );
    await app.answer('Delete this trade?', 'Delete');
    await expect(app.heading('Inventory')).toBeVisible();
    await app.expectStock({ Plum: 3, Serum: { onHand: 3, borrowed: 1 } });
    await app.expectTotals({ tradeCash: '+$15.00', net: '−$38.00' }, 'This year');
  });

  test('the list filters, and searches by product and note', async ({ app }) => {
    await enter.openTrade(app, 'Swap with Distributor B');
    await app.tap('Edit');
    await app.fill({ Note: 'At the spring fair' });
    await app.save('trade');
    await app.go('Inventory', 'Trades');

    const lent = 'Lent to Distributor A, Mar 1, 2026, 1 Pink still owed · due Apr 1, 2026, Overdue';
    const borrowed = 'Borrowed from Distributor B, Apr 2, 2026, 1 Serum still owed, Open';
    const swaps = [
      'Swap with Distributor A, Nov 1, 2026, Gave 1 Plum · Got 1 Serum, −$14.00',
      'Swap with Distributor B, May 10, 2026, Gave 1 Serum · Got 2 Red, +$5.00',
      'Swap with Distributor A, Feb 1, 2026, Gave 2 Red · Got 2 Plum',
    ];
    const filters = { 'Open 2': [borrowed, lent], 'Overdue 1': [lent], Swaps: swaps };
    for (const [filter, rows] of Object.entries(filters)) {
      await app.pick(filter);
      await app.expectRows(TRADE_ROWS, rows);
    }

    await app.search('plum');
    await app.expectRows(TRADE_ROWS, [swaps[0], swaps[2]]);
    await app.pick('All');
    await app.search('FAIR');
    await app.expectRows(TRADE_ROWS, [swaps[1]]);
    await app.search('nobody');
    await expect(app.heading('No match')).toBeVisible();
    await app.tap('Clear search');
    await expect(app.button(TRADE_ROWS)).toHaveCount(9);
  });

  test('a search for a distributor’s name lists only their trades', async ({ app }) => {
    await app.go('Inventory', 'Trades');
    await app.search('Distributor B');
    await app.expectRows(TRADE_ROWS, [
      'Returned to Distributor B, Sep 2, 2026, 1 Serum returned',
      'Swap with Distributor B, May 10, 2026, Gave 1 Serum · Got 2 Red, +$5.00',
      'Borrowed from Distributor B, Apr 2, 2026, 1 Serum still owed, Open',
    ]);
  });

  test('a distributor’s page sums up every trade, however the name is typed', async ({ app }) => {
    await enter.addTrade(app, { kind: 'Borrow', who: ' distributor   a', get: { Red: 2 } });
    await app.go('Inventory', 'Trades');
    await app.tap(/^Swap with .*Nov 1/, /^All trades with/);
    await expect(app.group('They owe you').text('1 Pink')).toBeVisible();
    await expect(app.group('You owe them').text('2 Red')).toBeVisible();
    await app.expectFacts(
      'Cash: Given $14.00, Received $10.00',
      'At cost: Given $71.00, Received $88.00',
      'Difference after cash: $13.00',
    );
    await expect(app.button(TRADE_ROWS)).toHaveCount(7);
    await app.tap('New trade');
    await expect(app.field('Distributor')).toHaveValue(/^distributor +a$/i);
  });

  test('a trade and a balance are shared as plain text', async ({ app, page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    const copied = async (label) => {
      await app.tap(label);
      await app.answer('Receipt', 'Copy');
      await expect(app.text(/^Copied/)).toBeVisible();
      return (await page.evaluate(() => navigator.clipboard.readText())).split('\n');
    };
    await enter.openTrade(app, 'Swap with Distributor A, Nov 1');
    expect(await copied('Share receipt')).toEqual([
      'Swap with Distributor A, Nov 1, 2026',
      'I gave:',
      '• 1 Plum',
      'I got:',
      '• 1 Serum',
      'I paid $14.00',
    ]);
    await app.tap('All trades with Distributor A');
    expect(await copied('Share balance')).toEqual([
      'Balance with Distributor A, Dec 31, 2026',
      'Distributor A still owes me ($10.00 at cost):',
      '• 1 Pink',
      'Cash so far:',
      '• I received $10.00',
      '• I paid $14.00',
      'Over all our trades, at cost and after cash: Distributor A is ahead by $7.00.',
    ]);
  });

  test('a product’s history names the distributor, and opens the trade', async ({ app }) => {
    await app.go('Inventory');
    await app.tap(/^Pink, /);
    await app.expectFacts('On hand: 3', 'On order: 5', 'Lent: 1', 'Borrowed: 0');
    await app.tap('Lent to Distributor A, Mar 1, 2026, −4 2 left');
    await expect(app.heading('Loan to Distributor A')).toBeVisible();
  });

  test('a product is created inside the picker, with the form kept', async ({ app }) => {
    await enter.fillTrade(app, { who: 'Distributor C', give: { Red: 2 } });
    await app.group('You get').tap('Add product');
    await app.search('Coral');
    await app.tap('New product');
    await app.expectValues({ Name: 'Coral' });
    await app.fill({ Cost: 12, 'Retail price': 24 });
    await app.save('product');
    await app.expectValues({ Distributor: 'Distributor C', 'Quantity of Red': 2 });
    await app.expectFacts('At cost: Given $20.00, Received $12.00, Difference −$8.00');
    await app.save('trade');
    await app.expectStock({ Coral: 1, Red: 4 });
  });
});

test.describe('at 320 px', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a loan of 30 lines is entered and returned', async ({ app, page }) => {
    const names = numbered(30, 'Shade');
    await app.restore(stocked(Object.fromEntries(names.map((name) => [name, 3]))));
    await enter.fillTrade(app, { kind: 'Lend', who: 'Distributor A' });
    await app.tap('Add product', ...names.map((name) => `Add one ${name} and keep choosing`));
    await app.answer('Choose a product', 'Done');
    await expect(app.text('On hand 3 → 2')).toHaveCount(30);
    await app.tap('Increase quantity of Shade 30');
    await expect(app.button('Save trade')).toBeInViewport({ ratio: 1 });
    await expectSoundLayout(page, 'the long trade');
    await app.save('trade');
    await expect(app.text('30 products · 59 on hand · 0 on order')).toBeVisible();

    await enter.openTrade(app, 'Lent to');
    await app.expectFacts('Shade 30: 2 lent · 0 settled, 2 owed', 'Owed at cost: $310.00');
    await app.tap('Settle…', 'Settle another way: Shade 30', 'Increase written off: Shade 30');
    await expectSoundLayout(page, 'the long settlement');
    await app.save('settlement');
    await app.tap('All returned', 'Close loan');
    await expect(app.heading('Nothing is owed')).toBeVisible();
    await app.go('Inventory');
    await expect(app.text('30 products · 89 on hand · 0 on order')).toBeVisible();
  });
});
