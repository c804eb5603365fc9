import { readBooksFile } from '@mlm/books/files/backup';
import storedFormatOne from '../../../fixtures/stored-books-v1.json';
import { createAccountsStandIn } from '../support/accountsStandIn';
import {
  addExpense,
  expectShown,
  fill,
  leaveAndReturn,
  openApp,
  proveEmail,
  relaunch,
  shown,
  signIn,
  signOut,
  tap,
  title,
} from '../support/driver';
import { namesHolding, phone } from '../support/phone';
import { SELLER_A, storedBooks } from '../support/sellers';

const OFFER = 'Recovery copy of Mar 15, 2026';

const copyNames = () => namesHolding('/recovery/');
const copiedAmounts = () =>
  copyNames().map((name) =>
    readBooksFile(phone.disk.files.get(name)).expenses.map(({ amount }) => amount),
  );

function cutPageShort() {
  const values = phone.storage.dump();
  const key = Object.keys(values).find((name) => name.includes('/expenses/'));
  phone.storage.load({ ...values, [key]: values[key].slice(0, 40) });
}

// As Android does with a damaged database. Who was signed in goes with it.
async function loseStoreDaysLater() {
  await relaunch(() => {
    phone.storage.load({});
    jest.setSystemTime(new Date(2026, 2, 20, 12));
  });
  await signIn(SELLER_A);
}

beforeEach(async () => {
  await openApp();
  await addExpense('15');
  await leaveAndReturn();
});

test('it is renewed on leaving the foreground after a change, and only then', async () => {
  const first = copyNames();
  await leaveAndReturn();
  expect(copyNames()).toEqual(first);

  await addExpense('7');
  expect(copiedAmounts()).toEqual([[1500]]);
  await leaveAndReturn();
  expect(copiedAmounts()).toEqual([[1500, 700]]);
});

test('it is renewed on signing out', async () => {
  await addExpense('7');
  await signOut();
  expect(copiedAmounts()).toEqual([[1500, 700]]);
});

test('it catches up with a change that a crash kept out of it', async () => {
  await addExpense('7');
  await relaunch();
  await leaveAndReturn();
  expect(copiedAmounts()).toEqual([[1500, 700]]);
});

test.each(['fail', 'cut'])('a half-written copy (%s) never replaces it', async (fault) => {
  await addExpense('7');
  phone.disk.writeFault = fault;
  await leaveAndReturn();
  expect(copiedAmounts()).toEqual([[1500]]);

  phone.disk.writeFault = null;
  await leaveAndReturn();
  expect(copiedAmounts()).toEqual([[1500, 700]]);
});

test('emptied books never replace it, and are not taken for lost ones', async () => {
  await tap(/^Supplies, /, 'Delete', 'Delete');
  await leaveAndReturn();
  expect(copiedAmounts()).toEqual([[1500]]);
  await relaunch();
  expectShown('No records yet');
});

test('an empty store offers it with its date, and not what a kill left half written', async () => {
  const [name] = copyNames();
  phone.disk.files.set(name.replace(/\d+\.json$/, `${Date.now() + 1}.part`), '{"format":"dir');
  await loseStoreDaysLater();
  expect(shown().filter((text) => text.startsWith('Recovery copy'))).toEqual([OFFER]);

  await tap('Use these books', 'Restore');
  expectShown('Expenses, $15.00');
  expect((await storedBooks()).expenses).toHaveLength(1);
  expect(copiedAmounts()).toEqual([[1500]]);
  await tap('More', /^Backup and restore/);
  expect(shown()).not.toContain('Use these books');
});

test('if she starts afresh instead, her new records do not replace it', async () => {
  await loseStoreDaysLater();
  await tap('Start with empty books');
  await addExpense('7');
  await leaveAndReturn();
  expect(copiedAmounts()).toEqual([[1500], [700]]);
  await tap('More', /^Backup and restore/);
  expectShown(OFFER);
  await tap('Delete these books', 'Delete');
  expect(copiedAmounts()).toEqual([[700]]);
});

test('one that fails to read is reported, outlives her next records, and is offered later', async () => {
  phone.disk.readFails = true;
  await loseStoreDaysLater();
  expect(shown()).toContainEqual(expect.stringMatching(/^It could not be read/));
  phone.disk.readFails = false;
  await tap('Start with empty books');
  await addExpense('7');
  await leaveAndReturn();
  await tap('More', /^Backup and restore/, 'Use these books', 'Restore', 'Back', 'Home');
  expectShown('Expenses, $15.00');
});

test.each([
  ['is cut short', (text) => text.slice(0, -20)],
  ['is from a newer app', (text) => JSON.stringify({ ...JSON.parse(text), version: 99 })],
  ['lacks a list', (text) => JSON.stringify({ ...JSON.parse(text), sales: undefined })],
])('one that %s is kept beside the next', async (_, spoil) => {
  const [name] = copyNames();
  const spoilt = spoil(phone.disk.files.get(name));
  await relaunch(() => phone.disk.files.set(name, spoilt));
  await leaveAndReturn();
  expect(copyNames()).toHaveLength(2);
  expect(phone.disk.files.get(name.replace('.json', '.kept'))).toBe(spoilt);
});

test('it is kept if the books open without some of its records', async () => {
  await tap('Commissions', 'Add commission');
  await fill({ Amount: '40' });
  await tap('Save commission');
  await relaunch(() => {
    const values = Object.entries(phone.storage.dump());
    phone.storage.load(Object.fromEntries(values.filter(([key]) => !key.includes('/expenses/'))));
  });
  await leaveAndReturn();
  expect(copiedAmounts()).toEqual([[1500], []]);
});

test('it stands in for an earlier account’s damaged books', async () => {
  await signOut();
  cutPageShort();
  phone.server = createAccountsStandIn();
  await tap('New here? Sign up');
  await fill({ Email: SELLER_A.email, Password: SELLER_A.password });
  await tap('Sign up');
  await proveEmail(SELLER_A.password);
  await tap('Use these books', 'Restore');
  expectShown('Expenses, $15.00');
});

test('an unreadable store offers it with its date, and is not written over meanwhile', async () => {
  await relaunch(cutPageShort);
  expect(title()).toBe('Your books could not be opened');
  expectShown(OFFER, 'Restore from a file');
  const damaged = phone.storage.dump();
  await leaveAndReturn();
  await tap('Try again');
  expect(phone.storage.dump()).toEqual(damaged);

  await tap('Use these books', 'Restore');
  expectShown('Expenses, $15.00');
  await relaunch();
  expectShown('Expenses, $15.00');
});

test('an unreadable store with no copy never looks like an empty account', async () => {
  await relaunch(() => {
    cutPageShort();
    phone.disk.files.clear();
  });
  expectShown('Your books could not be opened', 'Restore from a file');
  expect(shown()).not.toContain('Use these books');
});

test('a copy of format 1 is replaced like any other, and opens with its figures if it is needed', async () => {
  const [name] = copyNames();
  const copy = JSON.parse(phone.disk.files.get(name));
  const expenses = copy.expenses.map(({ reversed, ...expense }) => expense);
  const putBack = () =>
    (phone.disk.files = new Map([
      [
        name,
        JSON.stringify({ ...copy, version: 1, expenses, counts: undefined, returns: undefined }),
      ],
    ]));
  await relaunch(putBack);
  await addExpense('7');
  await leaveAndReturn();
  expect(copiedAmounts()).toEqual([[1500, 700]]);

  putBack();
  await loseStoreDaysLater();
  await tap('Use these books', 'Restore');
  expectShown('Expenses, $15.00');
});

test('books that have no room to be upgraded say what to do, and show their figures', async () => {
  await relaunch(() => {
    phone.storage.load({ ...storedFormatOne, user: phone.storage.dump().user });
    phone.storage.fill();
  });
  await tap('This year');
  expectShown('Income, CA$172.50');
  await tap(/^Free some space on this device/);
  expectShown('Back up now');
});
