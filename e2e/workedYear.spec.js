import { YEAR_END } from './support/books.js';
import * as enter from './support/enter.js';
import { expect, test } from './support/test.js';

const [A, B] = ['Distributor A', 'Distributor B'];

test('the worked year, entered through the screens, gives every figure', async ({ app }) => {
  test.slow();
  const settle = async (loan, date, way) => {
    await enter.openTrade(app, loan);
    await app.tap('Settle…', `Increase ${way}`);
    await app.fill({ Date: date });
  };
  const expectYear = (totals) => app.expectTotals(totals, 'This year');

  await test.step('products, and the first order', async () => {
    await enter.addProduct(app, 'Red', { cost: 10, retail: 20 });
    await enter.addProduct(app, 'Pink', { cost: 10, retail: 20 });
    await enter.addProduct(app, 'Serum', { cost: 25, retail: 50 });
    await enter.addProduct(app, 'Plum', { cost: 11, retail: 22 });
    const fields = { 'Order date': '2026-01-05', Shipping: 12 };
    await enter.addOrder(app, { Red: 10, Pink: 6, Serum: 4 }, fields);
    await enter.receiveOrder(app, '2026-01-05');
    await expectYear({ cost: '$272.00' });
  });

  await test.step('February and March: a swap, a loan and a return', async () => {
    await enter.addTrade(app, { who: A, date: '2026-02-01', give: { Red: 2 }, get: { Plum: 2 } });
    await app.expectStock({ Red: 8, Plum: 2 });

    const loan = { kind: 'Lend', who: A, date: '2026-03-01', due: '2026-04-01' };
    await enter.addTrade(app, { ...loan, give: { Pink: 4 } });
    await app.expectStock({ Pink: { onHand: 2, lent: 4 } });

    await settle('Lent to', '2026-03-20', 'returned: Pink');
    await app.save('settlement');
    await app.expectStock({ Pink: { onHand: 3, lent: 3 } });
  });

  await test.step('April and May: borrowing for a sale, and a swap with cash', async () => {
    await enter.addTrade(app, { kind: 'Borrow', who: B, date: '2026-04-02', get: { Serum: 2 } });
    await app.expectStock({ Serum: { onHand: 6, borrowed: 2 } });

    await enter.addSale(app, { Serum: 5 }, { Date: '2026-04-03', 'Tax collected': 20 });
    await app.expectStock({ Serum: { onHand: 1, borrowed: 2 } });
    await expectYear({ income: '$250.00' });
    await expect(app.button(/^Trade cash/)).toBeHidden();

    await enter.fillTrade(app, { who: B, date: '2026-05-10', give: { Serum: 1 }, get: { Red: 2 } });
    await app.tap('Receive $5.00 difference');
    await app.save('trade');
    await app.expectStock({ Serum: { onHand: 0, borrowed: 2 }, Red: 10 });
  });

  await test.step('June to August: two settlements, personal use and an unpaid sale', async () => {
    await settle('Lent to', '2026-06-01', 'another product instead: Pink');
    await enter.addLines(app, { Plum: 1 }, 'You get instead');
    await app.save('settlement');
    await app.expectStock({ Plum: 3, Pink: { onHand: 3, lent: 2 } });

    const used = { direction: 'Take from stock', reason: 'Personal use', date: '2026-07-01' };
    await enter.addAdjustment(app, 'Red', used);
    await app.expectStock({ Red: 9 });

    await settle('Lent to', '2026-07-15', 'paid for: Pink');
    await app.expectValues({ Amount: '10.00' });
    await app.save('settlement');
    await app.expectStock({ Pink: { onHand: 3, lent: 1 } });

    await enter.fillSale(app, { Red: 3 }, { Date: '2026-08-01' });
    await app.toggle('Paid');
    await app.save('sale');
    await expect(app.button('Sale, Aug 1, 2026, 3 Red, Unpaid: owes $60.00, $60.00')).toBeVisible();
    await app.expectStock({ Red: 6 });
    await expectYear({ income: '$310.00' });
  });

  await test.step('September to December', async () => {
    const fields = { 'Order date': '2026-09-01', 'Unit cost of Serum': 27, Shipping: 8 };
    await enter.addOrder(app, { Serum: 4 }, fields);
    await enter.receiveOrder(app, '2026-09-01');
    await app.expectStock({ Serum: { onHand: 4, borrowed: 2 } });
    await expectYear({ cost: '$388.00' });

    await settle('Borrowed from', '2026-09-02', 'returned: Serum');
    await app.save('settlement');
    await app.expectStock({ Serum: { onHand: 3, borrowed: 1 } });

    await enter.addExpense(app, 15, { Date: '2026-10-01' });

    const goods = { give: { Plum: 1 }, get: { Serum: 1 } };
    await enter.fillTrade(app, { who: A, date: '2026-11-01', ...goods });
    await app.tap('Pay $14.00 difference');
    await app.save('trade');
    await app.expectStock({ Plum: 2, Serum: { onHand: 4, borrowed: 1 } });

    await enter.addCommission(app, 40, { Date: '2026-11-15' });
    await expectYear({ income: '$350.00' });

    await enter.addOrder(app, { Pink: 5 }, { 'Order date': '2026-12-20' });
  });

  await test.step('year end', async () => {
    await app.expectStock(YEAR_END.stock);
    await expectYear(YEAR_END.totals);
    await expect(app.button('1 loan is overdue')).toBeVisible();
  });

  await test.step('a backdated swap warns, though today’s stock would cover it', async () => {
    await enter.fillTrade(app, { who: A, date: '2026-06-15', give: { Serum: 2 } });
    await expect(app.text('On hand 4 → 2')).toBeVisible();
    await expect(app.alert('Goes negative: −2 on Jun 15, 2026')).toBeVisible();
    await enter.saveAnyway(app, 'trade', 'Serum: −2 on Jun 15, 2026');
    await app.expectStock({ Serum: { onHand: 2, borrowed: 1 } });
  });
});
