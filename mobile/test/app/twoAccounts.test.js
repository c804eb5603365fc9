import {
  addExpense,
  expectShown,
  field,
  fill,
  openApp,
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

  test('is offered the earlier books, which move to it', async () => {
    await signIn(SELLER_A);
    expectShown('Books from your earlier account');
    await tap('Use these books', 'Restore');
    expectShown('Expenses, $15.00');
    expect(namesHolding(SELLER_A.id)).toEqual([]);
  });

  test('can start empty and take them later', async () => {
    await signIn(SELLER_A);
    await tap('Start with empty books');
    expectShown('No records yet');
    await tap('More', /^Backup and restore/, 'Use these books', 'Restore', 'Back', 'Home');
    expectShown('Expenses, $15.00');
  });

  test('leaves another email with no such offer', async () => {
    await signIn(SELLER_B);
    await tap('More', /^Backup and restore/);
    expectShown('They hold no records.');
    expect(shown()).not.toContain('Use these books');
  });
});
