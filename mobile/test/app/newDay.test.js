import {
  expectShown,
  field,
  fill,
  leaveAndReturn,
  openApp,
  shown,
  startExpense,
  tap,
} from '../support/driver';
import { make, storedBooks } from '../support/sellers';

// No timer runs while the app is in the background: only the clock moves.
const returnOn = (day) => leaveAndReturn(() => jest.setSystemTime(new Date(`${day}T08:00`)));

const typedIn = (label) => field(label).props.value;

describe('Home', () => {
  beforeEach(() => openApp({ commissions: [make.commission({ amount: 4000 })] }));

  test('moves on to the new month', async () => {
    expectShown('Mar 1 – Mar 31, 2026', 'Net profit, $40.00');
    await returnOn('2026-04-01');
    expectShown('Apr 1 – Apr 30, 2026', 'Net profit, $0.00');
    await tap('Last month');
    expectShown('Net profit, $40.00');
  });

  test('moves on to the new year, also from behind another tab', async () => {
    await tap('This year', 'Money');
    await returnOn('2027-01-01');
    await tap('Home');
    expectShown('Jan 1 – Dec 31, 2027', 'Net profit, $0.00');
  });

  test('keeps a period that she chose herself', async () => {
    await tap('Custom');
    await fill({ From: 'Mar 1, 2026', To: 'Mar 10, 2026' });
    await tap('Show');
    await returnOn('2026-04-01');
    expectShown('Mar 1 – Mar 10, 2026', 'Net profit, $40.00');
  });
});

test('a loan becomes overdue on the day after it was due', async () => {
  const loan = make.lend({ lines: [make.given(4, make.pink)], dueDate: '2026-03-16' });
  await openApp({ products: [make.pink], trades: [loan] });
  await returnOn('2026-03-16');
  expect(shown()).not.toContain('1 loan is overdue');

  await tap('Inventory', 'Trades');
  await returnOn('2026-03-17');
  expect(shown()).toContainEqual(expect.stringMatching(/^Lent to Distributor A, .*Overdue/));
  await tap('Home');
  expectShown('1 loan is overdue');
});

describe('a form', () => {
  beforeEach(() => openApp());

  test('opened after her return starts on the new day', async () => {
    await returnOn('2026-03-16');
    await startExpense('12');
    expect(typedIn('Date')).toBe('Mar 16, 2026');
    await tap('Save expense');
    expect((await storedBooks()).expenses).toMatchObject([{ date: '2026-03-16' }]);
  });

  test('left open keeps what she typed, and the day that it showed', async () => {
    await startExpense('12.5');
    await fill({ Payee: 'Café A' });
    await returnOn('2026-04-01');
    expect(['Amount', 'Date', 'Payee'].map(typedIn)).toEqual(['12.5', 'Mar 15, 2026', 'Café A']);
    await tap('Save expense');
    expect((await storedBooks()).expenses).toMatchObject([
      { date: '2026-03-15', amount: 1250, category: 'Supplies', payee: 'Café A' },
    ]);
  });

  test('left open stops doubting a day that has now come', async () => {
    const doubt = 'This day is still to come. Check the year.';
    await startExpense('12');
    await fill({ Date: 'Mar 16, 2026' });
    expectShown(doubt);
    await returnOn('2026-03-16');
    expect(shown()).not.toContain(doubt);
  });

  test('in a sheet over Home keeps what she typed as the month turns', async () => {
    await tap('Custom');
    await fill({ From: 'Feb 2, 2026' });
    await returnOn('2026-04-01');
    expect(['From', 'To'].map(typedIn)).toEqual(['Feb 2, 2026', 'Mar 31, 2026']);
  });
});
