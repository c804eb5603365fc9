import {
  addExpense,
  expectShown,
  field,
  fill,
  openApp,
  proveEmail,
  relaunch,
  shown,
  signIn,
  signOut,
  startExpense,
  tap,
  title,
  wait,
} from '../support/driver';
import { holdBooksWrites, namesHolding, phone } from '../support/phone';
import { make, SELLER_A, SELLER_B, storedBooks } from '../support/sellers';

const records = { customers: [make.customer()], expenses: [make.expense({ amount: 1500 })] };

async function switchTo(seller) {
  await signOut();
  await signIn(seller);
}

beforeEach(() => void phone.server.register(SELLER_B));

test('each account has its own records, premium and screens', async () => {
  await openApp(records, { plan: 'yearly' });
  await tap('Last month', 'Customers');
  await fill({ 'Search customers': 'Customer A' });

  await switchTo(SELLER_B);
  expectShown('No records yet', 'Expenses, $0.00', 'Net by month and comparison, With Premium');
  expectShown('Mar 1 – Mar 31, 2026');
  await tap('Customers');
  expectShown('No customers yet');
  expect(field('Search customers')).toHaveDisplayValue('');
  await addExpense('7');

  await switchTo(SELLER_A);
  expectShown('Expenses, $15.00', 'Compare periods');
});

describe('signing out during a save', () => {
  // The next account is already signed in when the write lands.
  beforeEach(async () => {
    await openApp(records);
    await startExpense('7');
    const release = holdBooksWrites();
    await tap('Save expense', 'Cancel', 'Discard');
    await switchTo(SELLER_B);
    release();
    await wait();
  });

  test('finishes it in the books of the account that made it', async () => {
    expectShown('No records yet', 'Expenses, $0.00');
    expect((await storedBooks(SELLER_B)).expenses).toEqual([]);
    await switchTo(SELLER_A);
    expectShown('Expenses, $22.00');
  });

  test('tells the next account nothing of it', () => {
    expect(title()).toBe('Profit & Loss');
    expect(shown()).not.toContain('Expense saved');
  });
});

describe('an account made again with the same email', () => {
  beforeEach(async () => {
    await openApp(records);
    await signOut();
    phone.server.register({ ...SELLER_A, id: undefined });
  });

  test('sees nothing of the earlier books without the mailed code', async () => {
    await signIn(SELLER_A);
    await tap('Send code');
    await fill({ Code: '00000000', Password: SELLER_A.password });
    await tap('Confirm');
    expectShown('That code is wrong.');
    await tap('Close', 'Discard');
    expect(shown().join()).not.toMatch(/Use these|Delete these|1 expense/);
  });

  test('deletes the earlier books with its own', async () => {
    await signIn(SELLER_A);
    await tap('Start with empty books', 'More', 'Delete account');
    await fill({ 'Type DELETE': 'DELETE' });
    await tap('Delete account and books');
    expect(namesHolding(SELLER_A.id)).toEqual([]);
    expect(phone.storage.dump()).toEqual({});
  });

  test('is offered the earlier books, which move to it', async () => {
    await signIn(SELLER_A);
    await proveEmail(SELLER_A.password);
    expectShown('Books from your earlier account');
    await tap('Use these books', 'Restore');
    expectShown('Expenses, $15.00');
    expect(namesHolding(SELLER_A.id)).toEqual([]);
  });

  test('can start empty and take them later', async () => {
    await signIn(SELLER_A);
    await tap('Start with empty books');
    await relaunch();
    expectShown('No records yet');
    await tap('More', /^Backup and restore/);
    await proveEmail(SELLER_A.password);
    await tap('Use these books', 'Restore', 'Back', 'Home');
    expectShown('Expenses, $15.00');
  });

  test('leaves another email with no such offer', async () => {
    await signIn(SELLER_B);
    await tap('More', /^Backup and restore/);
    expectShown('They hold no records.');
    expect(shown()).not.toContain('Use these books');
  });
});

test.each([
  ['succeeds', () => {}],
  ['is turned away', () => (phone.keychain.items.get(`token.${SELLER_A.id}`).value = 'ended')],
])('a slow deletion that %s leaves the next account signed in', async (_, prepare) => {
  await openApp(records);
  prepare();
  await tap('More', 'Delete account');
  await fill({ 'Type DELETE': 'DELETE' });
  phone.server.delay(7000);
  await tap('Delete account and books', 'Back');
  phone.server.heal();
  await switchTo(SELLER_B);
  await wait(7000);
  await addExpense('7');
  await relaunch();
  expectShown('Expenses, $7.00');
  expect(namesHolding(SELLER_A.id).length > 0).toBe(phone.server.has(SELLER_A.email));
});
