import {
  addExpense,
  expectShown,
  fill,
  leaveAndReturn,
  openApp,
  relaunch,
  signIn,
  tap,
  wait,
} from '../support/driver';
import { namesHolding, phone } from '../support/phone';
import { make, SELLER_A, SELLER_B, storeBooks, storedBooks } from '../support/sellers';
import { shareFile } from '../../src/services/files';
import { writeCachedStatus } from '../../src/services/premiumCache';
import { renewRecoveryCopy } from '../../src/services/recoveryCopies';

let hers, theirs;

async function confirm(word = 'DELETE') {
  await fill({ 'Type DELETE': word });
  await tap('Delete account and books');
}

function expectKept() {
  expect(namesHolding(SELLER_A.id)).toEqual(hers);
  expect(phone.server.has(SELLER_A.email)).toBe(true);
}

function expectWiped() {
  expect(namesHolding(SELLER_A.id)).toEqual([]);
  expect(JSON.stringify(phone.storage.dump())).not.toContain(SELLER_A.email);
  expect(namesHolding(SELLER_B.id)).toEqual(theirs);
}

// Both accounts have books, a plan, a recovery copy and an exported file.
beforeEach(async () => {
  await storeBooks(SELLER_B, { expenses: [make.expense({ amount: 900 })] });
  renewRecoveryCopy(SELLER_B.id, await storedBooks(SELLER_B));
  await shareFile(SELLER_B.id, 'expenses', 'csv', 'Date');
  await writeCachedStatus(SELLER_B.id, { premium: false });
  theirs = namesHolding(SELLER_B.id);

  await openApp({}, { plan: 'monthly' });
  await addExpense('15');
  await leaveAndReturn();
  await tap('More', 'CSV export', 'Expenses', 'Back', 'Delete account');
  hers = namesHolding(SELLER_A.id);
});

test('it removes all that was hers, and nothing of another account', async () => {
  for (const kind of ['books/', 'purchases/', 'token.', 'premium.', '/recovery/', '/exports/']) {
    expect(hers).toContainEqual(expect.stringContaining(kind));
  }
  // A change that no recovery copy holds yet must not be copied on the way out.
  await tap('Back');
  await addExpense('7');
  await tap('More', 'Delete account');
  await confirm();

  expectShown('Your account and its books have been deleted.');
  expect(phone.server.has(SELLER_A.email)).toBe(false);
  expectWiped();
  phone.server.register(SELLER_B);
  await signIn(SELLER_B);
  expectShown('Expenses, $9.00');
});

test('it needs the typed word', async () => {
  await confirm('yes');
  expectShown('Type DELETE to confirm');
  expectKept();
});

test('nothing is wiped while the server is slow, down or refusing', async () => {
  phone.server.delay(30_000);
  await confirm();
  expectKept();
  await wait(10_000);
  expectShown("Can't reach the server, try again");

  phone.server.refuse(429, 'Too many tries.');
  await confirm();
  expectShown('Too many tries.');
  expectKept();

  await tap('Back');
  await addExpense('7');
  expect((await storedBooks()).expenses).toHaveLength(2);
});

test('a failed token read deletes nothing, and can be tried again', async () => {
  phone.keychain.locked = true;
  await confirm();
  expectKept();
  phone.keychain.locked = false;
  await confirm();
  expectWiped();
});

test.each([
  ['the app is killed at its start', () => phone.storage.kill({ after: 1 })],
  ['the app is killed part of the way', () => phone.storage.kill({ after: 2 })],
  ['a file cannot be removed', () => (phone.disk.deleteFails = true)],
])('a wipe cut short because %s is finished at the next start', async (_, interrupt) => {
  interrupt();
  await confirm();
  expect(namesHolding(SELLER_A.id)).not.toEqual([]);

  await relaunch(() => (phone.disk.deleteFails = false));
  expectShown('Sign in');
  expectWiped();
});
