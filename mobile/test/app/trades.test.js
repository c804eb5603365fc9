import { Share } from 'react-native';
import { addLine, expectShown, field, fill, openApp, shown, tap, title } from '../support/driver';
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

test('a folded value that an error opened stays open while she types it again', async () => {
  await openApp(stock);
  await tap('Inventory', 'New trade');
  await fill({ Distributor: 'Distributor B' });
  await addLine('Red', 1, 'You give');
  await tap('Edit values');
  await fill({ 'Unit cost of Red': 'abc' });
  await tap('Hide values', 'Save trade');
  for (const typed of ['1', '12', '12.', '12.5']) await fill({ 'Unit cost of Red': typed });
  await tap('Save trade');
  expect((await storedBooks()).trades[0].lines[0].unitCost).toBe(1250);
});

test('a loan stands beside on hand, and shows on Home once it is overdue', async () => {
  await openApp(stock);
  await tap('Inventory', 'New trade', 'Lend');
  await fill({ Distributor: 'Distributor A', Date: 'Mar 1, 2026', 'Due date': 'Mar 10, 2026' });
  await addLine('Pink', 4, 'You give');
  await tap('Save trade');
  expectShown('Pink, 0 on order · 4 lent, Low stock, 2 on hand');

  await tap('Home', '1 loan is overdue');
  expectShown('Lent to Distributor A, Mar 1, 2026, 4 Pink still owed · due Mar 10, 2026, Overdue');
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
  const paid = make.settlement(loan, { clears: [make.cleared(2, pink, 'paid')], cash: 2000 });
  await openApp({ ...stock, trades: [loan, paid] });
  await tap('Inventory', 'Trades', /^Settled with/, 'Edit');
  await fill({ 'Paid for: Pink': '1', 'Returned: Pink': '1' });
  await tap('Save settlement');
  expectShown('Keep the cash at $20.00?', 'The units paid for now come to $10.00 at cost.');
  await tap('Keep it');
  expect((await storedBooks()).trades[1]).toMatchObject({
    cash: 2000,
    clears: [{ returned: 1, paid: 1 }],
  });
});

const storedTrades = async () => (await storedBooks()).trades;

test('a settlement at an agreed price reopens as it was entered', async () => {
  await openLoan();
  await tap('Settle…');
  await fill({ 'Paid for: Pink': '3', 'Written off: Pink': '1' });
  await fill({ Amount: '20' });
  await tap('Save settlement', /^3 Pink paid for · 1 Pink written off, /, 'Edit');
  expect(
    ['Paid for: Pink', 'Written off: Pink', 'Amount'].map((label) => field(label).props.value),
  ).toEqual(['3', '1', '20.00']);
});

test('cash that is left over from another way, or runs against the loan, is asked about', async () => {
  await openLoan();
  await tap('Settle…', 'Increase paid for: Pink', 'I paid', 'Save settlement');
  expect(title()).toBe('Save with $10.00 paid?');
  await tap('Go back', 'I received');
  await fill({ Amount: '15' });
  await tap('Decrease paid for: Pink', 'Increase returned: Pink', 'Save settlement');
  expect(title()).toBe('Save with $15.00 received?');
  expect(await storedTrades()).toEqual([loan]);
});

test('a product given instead goes when nothing is replaced any more', async () => {
  await openLoan();
  await tap('Settle…', 'Increase another product instead: Pink');
  await addLine('Plum', 1, 'You get instead');
  await tap('Decrease another product instead: Pink', 'Increase returned: Pink', 'Save settlement');
  expect((await storedTrades())[1].lines).toEqual([]);
});

test('a lend that becomes a borrow keeps its products, on the other side', async () => {
  await openLoan();
  await tap('Edit', 'Borrow', 'Save trade');
  expect(await storedTrades()).toMatchObject([
    { kind: 'borrow', lines: [{ qty: 4, direction: 'in' }] },
  ]);
});

test('she is told what a swap loses by becoming a lend, and what deleting it does to profit', async () => {
  const swap = make.swap({ cash: -400, lines: [make.given(1, red), make.got(1, plum)] });
  await openApp({ ...stock, trades: [swap] });
  await tap('Inventory', 'Trades', /^Swap with/, 'Delete swap');
  expect(shown().join()).toContain('Without the $4.00 paid, your profit goes up by that much.');
  await tap('Cancel', 'Edit', 'Lend', 'Save trade');
  expectShown(
    'Save this as a lend?',
    'A lend runs one way and has no cash, so it leaves out the 1 product that you get and the $4.00 paid.',
  );
});

test.each([
  [7900, '$0.00', 'You are even.'],
  [7000, '$9.00', 'Distributor A is ahead by $9.00.'],
])('a swap’s page gives the difference after cash of %i', async (cash, difference, words) => {
  const swap = make.swap({ cash, lines: [make.given(9, red), make.got(1, plum)] });
  await openApp({ ...stock, trades: [swap] });
  await tap('Inventory', 'Trades', /^Swap with/);
  expectShown(
    `Difference after cash: ${difference}`,
    `${words} Goods count at cost, in this swap alone.`,
  );
});

test('Home’s link shows the overdue loans, whatever was searched for before', async () => {
  await openApp({ ...stock, trades: [{ ...loan, dueDate: '2026-03-02' }] });
  await tap('Inventory', 'Trades');
  await fill({ 'Distributor, product or note': 'someone else' });
  await tap('Home', '1 loan is overdue', /^Lent to Distributor A/);
  expect(title()).toBe('Loan to Distributor A');
});

describe('with loans both ways', () => {
  const borrowed = make.borrow({ lines: [make.got(1, plum, 2700)] });
  const other = make.swap({ distributor: 'Dee O’Neil', lines: [make.given(1, red)] });

  beforeEach(async () => {
    await openApp({ ...stock, trades: [loan, borrowed, other] });
    await tap('Inventory', 'Trades', /^Lent to/, 'All trades with Distributor A');
  });

  test('settling up takes the difference, and is edited and deleted as one', async () => {
    await tap('Settle up', 'Save');
    expectShown('Difference after cash: $0.00');
    await tap(
      'Settled up with Distributor A, Mar 15, 2026, 4 Pink set off against 1 Plum, +$13.00',
      'Edit',
      'You owe 1 Plum',
      'Save',
    );
    expect(title()).toBe('Save with $13.00 received?');
    await tap('Go back', 'Receive $40.00 difference', 'Save');
    expectShown('4 Pink paid for', 'Cash: $40.00 received');
    await tap(
      'Edit',
      'You owe 1 Plum',
      'Receive $13.00 difference',
      'Save',
      'Delete settling up',
      'Delete',
    );
    expect(await storedTrades()).toEqual([loan, borrowed, other]);
  });

  test('renaming to a name that exists shows the combined balance, then merges the two', async () => {
    await tap('Rename');
    await fill({ Name: "dee o'neil" });
    expectShown('Difference after cash: $23.00');
    await tap('Merge');
    expect(title()).toBe('Dee O’Neil');
    expect((await storedTrades()).map((trade) => trade.distributor)).toEqual(
      Array(3).fill('Dee O’Neil'),
    );
  });
});
