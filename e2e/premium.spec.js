import { newEmail } from './support/App.js';
import { booksOf, customers, record, workedYear } from './support/books.js';
import * as enter from './support/enter.js';
import { expect, test } from './support/test.js';

test('the free plan offers an upgrade, and a cancelled purchase changes nothing', async ({
  app,
}) => {
  await app.tap(/^Net by month and comparison/);
  await app.answer('Upgrade to Premium', 'Not now');
  await app.go('More');
  await app.tap(/^CSV export/, 'Sales');
  await app.answer('Upgrade to Premium', 'See plans');
  await expect(app.text(/takes no money/)).toBeVisible();
  await app.tap('Monthly');
  await app.answer('Start the monthly plan?', 'Cancel');
  await expect(app.alert('Purchase cancelled')).toBeVisible();
  await app.tap('Restore purchase');
  await expect(app.alert('No current purchase was found')).toBeVisible();
  await expect(app.heading('Free plan')).toBeVisible();
});

test('a plan lifts the cap, has a week’s grace, and lapses without loss', async ({ app, page }) => {
  const reopenOn = async (time) => {
    await page.clock.setSystemTime(new Date(time));
    await page.reload();
    await app.go('More');
  };
  await app.restore(booksOf({ customers: customers(25) }));
  await app.buyPremium('Monthly');
  await expect(app.heading('Premium until Jan 31, 2027')).toBeVisible();
  await enter.addCustomer(app, { Name: 'Customer 26' });

  await reopenOn('2027-02-06T12:00:00Z');
  await expect(app.text('Premium has ended, and keeps working until Feb 7, 2027')).toBeVisible();
  await reopenOn('2027-02-08T12:00:00Z');
  await expect(app.text('Free plan')).toBeVisible();

  await app.go('Customers');
  await expect(app.text('26 customers')).toBeVisible();
  await app.tap(/^Customer 01/, 'Edit');
  await app.fill({ Notes: 'Edits always work' });
  await app.save('customer');

  // The cap also holds for a customer added from a sale.
  await enter.fillSale(app, {});
  await app.tap('Customer: None', 'New customer');
  await expect(app.dialog('Upgrade to Premium').root).toContainText('holds 25 customers');
});

test('a plan is shared with six, who keep books of their own', async ({ app }) => {
  const owner = app.email;
  const family = Array.from({ length: 7 }, newEmail);
  await enter.addExpense(app, '15');
  await app.buyPremium();
  for (const [index, email] of family.entries()) {
    await expect(app.text(`${index} of 6`)).toBeVisible();
    await app.fill({ 'Family member’s email': email });
    await app.tap('Add family member');
  }
  await expect(app.alert('up to six people')).toBeVisible();

  await app.signOut();
  await app.signUp(family[0]);
  await app.go('More');
  await expect(app.text('Premium from a family plan until Dec 31, 2027')).toBeVisible();

  await app.signOut();
  await app.signIn(owner);
  await app.go('More');
  await app.tap('Premium', `Remove ${family[0]}`, 'Remove');
  await expect(app.text('5 of 6')).toBeVisible();
  await app.signOut();
  await app.signIn(family[0]);
  await app.go('More');
  await expect(app.text('Free plan')).toBeVisible();
});

test('the chart and the comparison give the books’ figures', async ({ app }) => {
  const books = workedYear();
  books.commissions.push(record({ date: '2025-11-10', amount: 700 }));
  await app.restore(books);
  await app.buyPremium();
  await app.go('Home', 'This year');
  await expect(app.role('img', /^Net by month/)).toHaveAccessibleName(
    /Jan 2026 −\$272\.00, Feb 2026 \$0\.00, Mar 2026 \$0\.00, Apr 2026 \$250\.00, .*Dec 2026/,
  );
  await app.tap('Show values');
  await app.expectFacts('May 2026: $5.00', 'Sep 2026: −$116.00', 'Nov 2026: $26.00');

  await app.pick('Last month');
  await app.tap('Compare periods');
  await app.expectFacts(
    'Period before: Oct 1 – Oct 31, 2026',
    'Year earlier: Nov 1 – Nov 30, 2025',
    'Net profit: Chosen $26.00, Period before −$15.00, Year earlier $7.00',
  );
});

test('every list downloads as CSV that a spreadsheet reads safely', async ({ app }) => {
  const books = workedYear();
  books.customers = [record({ name: '=1+1', notes: 'Crème, "rose"\nnext line' })];
  books.adjustments[0].qty = 19;
  await app.restore(books);
  await app.buyPremium();
  const samples = {
    'Products with stock': 'Red,,20.00,10.00,-12,0,0,0,2,No',
    'Stock movements': '2026-02-01,Red,Trade,Swap with Distributor A,-2,8',
    'Purchase orders': 'Received,Serum,4,27.00,108.00,8.00,116.00,116.00',
    Trades: 'Plum,out,1,11.00,22.00,-14.00',
    'Open loans': '2026-03-01,Lend,Distributor A,2026-04-01,Pink,4,3,1,10.00,20.00',
    Adjustments: '2026-07-01,Red,out,19,Personal use',
    Sales: '2026-04-03,,Serum,5,50.00,250.00,0.00,0.00,250.00,20.00,Cash,Yes',
    Counts: '\ufeffCount no.,Date,',
    Returns: '\ufeffReturn no.,Date,',
    Commissions: '2026-11-15,40.00',
    Expenses: '2026-10-01,Supplies,15.00',
    Trips: '\ufeffDate,Purpose,',
    Customers: `'=1+1,,,,,,0.00,"Crème, ""rose""\nnext line"`,
  };
  for (const [list, sample] of Object.entries(samples)) {
    // Chromium drops a page's eleventh download within a second.
    await app.page.reload();
    await app.go('More');
    await app.tap('CSV export');
    const { name, text } = await app.download(list);
    expect.soft(name).toMatch(/^[a-z]+-2026-12-31\.csv$/);
    expect.soft(text).toContain(sample);
  }
});
