import { booksOf, record, workedYear } from './support/books.js';
import { expect, test } from './support/test.js';

const RECORD_ROWS = /, 2026, .*\$[\d,.]+$/;
const centsOf = (label) =>
  Number(/−?\$[\d,.]+$/.exec(label)[0].replace('−', '-').replace(/[$,.]/g, ''));

test.describe('on a screen tall enough for every row', () => {
  test.use({ viewport: { width: 390, height: 1400 } });

  test('the records behind each total add up to it, and open', async ({ app }) => {
    await app.restore(workedYear());
    await app.go('Home', 'This year');
    const totals = [
      ['Income, $350.00', 3, 'Edit commission'],
      ['Cost of goods received, $388.00', 2, 'Purchase order'],
      ['Expenses, $15.00', 1, 'Edit expense'],
      ['Trade cash, +$1.00', 3, 'Swap'],
      ['Net profit, −$52.00', 9, 'Edit commission'],
    ];
    for (const [total, count, newestPage] of totals) {
      await app.tap(total);
      await expect(app.fact(/^Total of /)).toBeVisible();
      await expect(app.button(RECORD_ROWS)).toHaveCount(count);
      const amounts = (await app.labels(RECORD_ROWS)).map(centsOf);
      expect(amounts.reduce((sum, cents) => sum + cents)).toBe(centsOf(total));
      await app.button(RECORD_ROWS).first().click();
      await expect(app.heading(newestPage).first()).toBeVisible();
      await app.go('Home');
    }
  });
});

test.describe('on March 31', () => {
  test.use({ now: '2026-03-31T12:00:00Z' });

  test('each period holds its first and last day', async ({ app }) => {
    const days = ['2025-12-31', '2026-02-01', '2026-02-28', '2026-03-01', '2026-03-31'];
    const commissions = days.map((date, index) => record({ date, amount: 100 * 2 ** index }));
    await app.restore(booksOf({ commissions }));
    await app.expectTotals({ income: '$24.00' }, 'This month');
    await app.expectTotals({ income: '$6.00' }, 'Last month');
    await app.expectTotals({ income: '$30.00' }, 'This year');
    await app.choosePeriod('Dec 31, 2025', 'Feb 1, 2026');
    await app.expectTotals({ income: '$3.00' });

    await app.pick('Custom');
    await app.fill({ To: 'Dec 30, 2025' });
    await app.tap('Show');
    await app.expectErrors({ To: 'The last day cannot be before the first' });
  });
});
