import { Share } from 'react-native';
import { addLine, expectShown, fill, openApp, shown, tap, title } from '../support/driver';
import { make, storedBooks } from '../support/sellers';

const { red, pink, plum } = make;
const stock = {
  products: [red, pink, plum],
  orders: [make.received('2026-01-05', [make.bought(10, red), make.bought(6, pink)])],
};
const loan = make.lend({ lines: [make.given(4, pink)] });

async function openLoan() {
  await openApp({ ...stock, trades: [loan] });
  await tap('Inventory', 'Trades', /^Lent to Distributor A, /);
}

test('a swap previews on hand, moves both products and counts its cash', async () => {
  await openApp(stock);
  await tap('Inventory', 'New trade');
  await fill({ Distributor: 'Distributor B' });
  await addLine('Red', 2, 'You give');
  await addLine('Plum', 2, 'You get');
  expectShown('On hand 10 → 8', 'On hand 0 → 2');

  await tap('Pay $2.00 difference', 'Save trade');
  expectShown('Red, 0 on order, 8 on hand', 'Plum, 0 on order, Low stock, 2 on hand');
  await tap('Home');
  expectShown('Trade cash, −$2.00', 'Net profit, −$2.00');
});

test('a loan stands beside on hand, and shows on Home once it is overdue', async () => {
  await openApp(stock);
  await tap('Inventory', 'New trade', 'Lend');
  await fill({ Distributor: 'Distributor A', Date: 'Mar 1, 2026', 'Due date': 'Mar 10, 2026' });
  await addLine('Pink', 4, 'You give');
  await tap('Save trade');
  expectShown('Pink, 0 on order · 4 lent, Low stock, 2 on hand');

  await tap('Home', '1 loan is overdue');
  expectShown('Lent to Distributor A, Mar 1, 2026, 4 Pink, Overdue');
});

test('a part settlement takes one back and cash for another, and leaves the rest owed', async () => {
  await openLoan();
  await tap('Settle…');
  await fill({ 'Returned: Pink': '1', 'Paid for: Pink': '1' });
  expectShown('Owed 4 → 2', 'On hand 2 → 3');

  await tap('Save settlement');
  expectShown('Pink: 4 lent · 2 settled, 2 owed');
  await tap('Back', 'Products');
  expectShown('Pink, 0 on order · 2 lent, 3 on hand');
  await tap('Home');
  expectShown('Trade cash, +$10.00');
});

test('a settlement for more than is owed is not saved', async () => {
  await openLoan();
  await tap('Settle…');
  await fill({ 'Returned: Pink': '3', 'Written off: Pink': '2' });
  await tap('Save settlement');

  expect(title()).toBe('New settlement');
  expect(shown()).toContainEqual(expect.stringMatching(/5 Pink.*4/));
  expect((await storedBooks()).trades).toEqual([loan]);
});

test('All returned closes a loan in two taps', async () => {
  await openLoan();
  await tap('All returned', 'Close loan');
  expectShown('Nothing is owed');
  await tap('Back', 'Products');
  expectShown('Pink, 0 on order, 6 on hand');
});

test('a receipt goes to the share sheet as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openLoan();
  await tap(/^Share/, 'Share');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('4 Pink') });
});

test('editing a settlement changes its cash only as she says', async () => {
  const paid = make.settlement(loan, { clears: [make.units(2, pink)], cash: 2000 });
  await openApp({ ...stock, trades: [loan, paid] });
  await tap('Inventory', 'Trades', /^Settled with/, 'Edit');
  await fill({ 'Paid for: Pink': '1', 'Returned: Pink': '1' });
  await tap('Save settlement');
  expectShown('Keep the cash at $20.00?', 'The units paid for now come to $10.00 at cost.');
  await tap('Keep it');
  expect((await storedBooks()).trades[1]).toMatchObject({ cash: 2000, lines: [{ qty: 1 }] });
});
