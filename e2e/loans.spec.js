import { stocked, workedYear } from './support/books.js';
import * as enter from './support/enter.js';
import { expect, test } from './support/test.js';

test('a mixed settlement is saved, edited and deleted', async ({ app }) => {
  await app.restore(stocked({ Pink: 6, Plum: 0 }));
  await enter.addTrade(app, { kind: 'Lend', who: 'Distributor A', give: { Pink: 5 } });
  await enter.openTrade(app, 'Lent to');
  const ways = ['returned', 'another product instead', 'paid for', 'written off'];
  await app.tap('Settle…', ...ways.map((way) => `Increase ${way}: Pink`));
  await enter.addLines(app, { Plum: 1 }, 'You get instead');
  for (const preview of ['Owed 5 → 1', 'On hand 1 → 2', 'On hand 0 → 1']) {
    await expect(app.text(preview)).toBeVisible();
  }
  await app.expectValues({ Amount: '10.00' });
  await app.save('settlement');
  await app.expectFacts('Pink: 5 lent · 4 settled, 1 owed', 'Owed at cost: $10.00');
  await app.expectStock({ Pink: { onHand: 2, lent: 1 }, Plum: 1 });
  await app.expectTotals({ tradeCash: '+$10.00', income: '$0.00', net: '$10.00' });

  await enter.openTrade(app, 'Settled with');
  await app.tap('Edit');
  await app.expectValues({ 'Returned: Pink': 1, 'Quantity of Plum': 1, Amount: '10.00' });
  await expect(app.text('Owed 5 → 1')).toBeVisible();
  await app.tap('Increase returned: Pink');
  await expect(app.text('On hand 2 → 3')).toBeVisible();
  await app.fill({ Amount: '12.50' });
  await app.save('settlement');
  await app.expectStock({ Pink: 3, Plum: 1 });
  await app.expectTotals({ tradeCash: '+$12.50' });

  await enter.openTrade(app, 'Settled with');
  await app.tap('Delete settlement');
  await expect(app.dialog('Delete this settlement?').root).toContainText('Pink: on hand 3 → 1');
  await app.answer('Delete this settlement?', 'Delete');
  await expect(app.heading('Inventory')).toBeVisible();
  await app.expectStock({ Pink: { onHand: 1, lent: 5 }, Plum: 0 });
  await app.expectTotals({ net: '$0.00' });
  await expect(app.button(/^Trade cash/)).toBeHidden();
});

test.describe('in the worked year', () => {
  test.beforeEach(({ app }) => app.restore(workedYear()));

  test('Home leads to the overdue loan, and All returned closes it in two taps', async ({
    app,
  }) => {
    await app.go('Home');
    await app.tap('1 loan is overdue');
    await expect(app.role('radio', 'Overdue 1')).toBeChecked();
    await app.tap(/^Lent to Distributor A/);
    await app.tap('All returned', 'Close loan');
    await expect(app.heading('Nothing is owed')).toBeVisible();
    await app.expectRows(/^(Settle…|All returned)$/, []);
    await app.expectStock({ Pink: { onHand: 4, onOrder: 5 } });
    await app.go('Home');
    await expect(app.button(/overdue/)).toBeHidden();
  });

  test('a loan of an archived product can still be settled', async ({ app }) => {
    await app.go('Inventory');
    await app.tap(/^Serum, /, 'Archive product', 'Archive');
    await expect(app.button('Restore product')).toBeVisible();
    await enter.openTrade(app, 'Borrowed from');
    await app.tap('Settle…', 'Increase returned: Serum');
    await expect(app.text('On hand 4 → 3')).toBeVisible();
    await app.save('settlement');
    await app.expectFacts('Serum: 2 borrowed · 2 settled, 0 owed');
  });

  test('a settlement that is empty, early or too large is refused', async ({ app }) => {
    await enter.openTrade(app, 'Lent to');
    await app.tap('Settle…', 'Save settlement');
    await expect(app.alert('Settle at least one unit')).toBeVisible();

    await app.fill({ 'Returned: Pink': 1, 'Written off: Pink': 1, Date: 'Feb 28, 2026' });
    await app.tap('Save settlement');
    await expect(app.alert('That settles 2 Pink, but only 1 is still owed')).toBeVisible();
    await app.expectErrors({ Date: 'cannot come before its loan. Use Mar 1, 2026 or later' });

    await app.fill({ 'Returned: Pink': 0, 'Written off: Pink': 0, Date: 'Dec 1, 2026' });
    await app.tap('Increase another product instead: Pink', 'Save settlement');
    await expect(app.alert('Add the product that took its place')).toBeVisible();
    await app.tap('Cancel', 'Discard');
    await app.expectFacts('Pink: 4 lent · 3 settled, 1 owed');
  });

  test('an edit or a delete that would break a settlement is refused', async ({ app }) => {
    const expectRefusal = async (message) => {
      await app.tap('Save trade');
      await expect(app.alert(message)).toBeVisible();
    };
    await enter.openTrade(app, 'Lent to');
    await app.tap('Delete loan');
    await expect(app.dialog('Not deleted').root).toContainText('Delete its 3 settlements first');
    await app.answer('Not deleted', 'OK');

    await app.tap('Edit');
    await app.fill({ 'Quantity of Pink': 2 });
    await expectRefusal('Settlements cover 3 Pink, so the loan needs at least 3');
    await app.fill({ 'Quantity of Pink': 4, Date: 'Mar 25, 2026' });
    await expectRefusal('Change or delete the settlement of Mar 20, 2026 first');
    await app.fill({ Date: 'Mar 1, 2026', 'Due date': 'Feb 1, 2026' });
    await expectRefusal('The due date cannot be before the trade');
    await app.pick('Swap');
    await expectRefusal('A loan with settlements cannot become a swap');
    await app.pick('Lend');
    await app.fill({ 'Due date': '', 'Quantity of Pink': 1 });
    await app.tap('Remove Pink');
    await enter.addLines(app, { Red: 4 }, 'You give');
    await expectRefusal('Pink has been settled, so it must stay on the loan');
    await app.tap('Cancel', 'Discard');
    await app.expectFacts('Pink: 4 lent · 3 settled, 1 owed');
  });
});

test('loans both ways are settled up from the distributor’s page, and two names are merged', async ({
  app,
  page,
}) => {
  await app.restore(stocked({ Red: 10, Pink: 0 }));
  await enter.addTrade(app, { kind: 'Lend', who: 'Dee O’Neil', give: { Red: 6 } });
  await enter.addTrade(app, { kind: 'Borrow', who: 'D. Neil', get: { Pink: 4 } });
  await enter.openTrade(app, 'Borrowed from');
  await app.tap('All trades with D. Neil', 'Rename');
  await app.fill({ Name: "dee o'neil" });
  await app.dialog('Rename').expectFacts('Difference after cash: $20.00');
  await app.answer('Rename', 'Merge');

  await app.tap('Settle up');
  await app.expectValues({ Amount: '20.00' });
  await app.fill({ Amount: 13 });
  await app.tap('Save');
  await expect(app.text(/^Dee O’Neil is ahead by \$7\.00/)).toBeVisible();
  await page.reload();
  await app.expectRows(/^Settled up/, [
    'Settled up with Dee O’Neil, Dec 31, 2026, 6 Red set off against 4 Pink, +$13.00',
  ]);
  await app.expectStock({ Red: 4, Pink: 4 });
  await app.expectTotals({ tradeCash: '+$13.00' });
});
