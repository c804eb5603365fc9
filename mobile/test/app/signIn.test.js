import { RESET_CODE } from '../support/accountsStandIn';
import {
  addExpense,
  doubleTap,
  expectShown,
  field,
  fill,
  launch,
  openApp,
  relaunch,
  shown,
  signIn,
  signOut,
  tap,
  title,
  wait,
} from '../support/driver';
import { phone } from '../support/phone';
import { make, SELLER_A, SELLER_B } from '../support/sellers';

const UNREACHABLE = "Can't reach the server, try again";
const HOME = 'Profit & Loss';
const oneExpense = { expenses: [make.expense({ amount: 1500 })] };

async function signUp({ email, password }) {
  await tap('New here? Sign up');
  await fill({ Email: email, Password: password });
  await tap('Sign up');
}

describe('signed out', () => {
  beforeEach(async () => {
    phone.server.register(SELLER_A);
    await launch();
  });

  test('signing up opens Home, and lasts over a restart', async () => {
    await signUp(SELLER_B);
    expect(title()).toBe(HOME);
    await relaunch();
    await tap('More');
    expectShown(SELLER_B.email);
  });

  test('the token is kept in secure storage, for this device only, until she signs out', async () => {
    await signIn(SELLER_A);
    const token = phone.keychain.items.get(`token.${SELLER_A.id}`);
    expect(token.keychainAccessible).toBe('this device only');
    const stored = JSON.stringify(phone.storage.dump());
    expect(stored).not.toContain(token.value);
    expect(stored).not.toContain(SELLER_A.password);

    await signOut();
    expect(phone.keychain.items.size).toBe(0);
  });

  test('an unreachable server says so, keeps what was typed, and can be tried again', async () => {
    phone.server.fail();
    await signIn(SELLER_A);
    expectShown(UNREACHABLE);

    phone.server.heal();
    await tap('Sign in');
    expect(title()).toBe(HOME);
  });

  test('a server slower than the timeout counts as unreachable', async () => {
    phone.server.delay(30_000);
    await signIn(SELLER_A);
    expect(shown()).not.toContain(UNREACHABLE);
    await wait(10_000);
    expectShown(UNREACHABLE);
  });

  test('a slow server is asked once, however often she taps', async () => {
    phone.server.delay(3000);
    await signIn(SELLER_A);
    await doubleTap('Sign in');
    await wait(3000);
    expect(title()).toBe(HOME);
    expect(phone.server.calls).toEqual(['logIn']);
  });

  test('a wrong password shows the server’s message on the form', async () => {
    await signIn({ ...SELLER_A, password: 'not her password' });
    expectShown('Wrong email or password.');
    expect(field('Email')).toHaveDisplayValue(SELLER_A.email);
  });

  test('a taken email shows the server’s message on the form', async () => {
    await signUp(SELLER_A);
    expectShown('Create your account', 'That email already has an account.');
  });

  test('too many tries shows the server’s message on the form', async () => {
    phone.server.refuse(429, 'Too many tries. Wait 15 minutes.');
    await signIn(SELLER_A);
    expectShown('Too many tries. Wait 15 minutes.');
  });

  test('bad input gets its message, and is not sent', async () => {
    await signUp({ email: 'no address', password: 'short' });
    expectShown('Enter an email like name@example.com', 'Use at least 8 characters');
    expect(phone.server.calls).toEqual([]);
  });

  test('a code that was mailed before a restart can still be entered', async () => {
    await fill({ Email: SELLER_A.email });
    await tap('Forgot your password?', 'Send code');
    await relaunch();
    await fill({ Email: SELLER_A.email });
    await tap('Forgot your password?', 'I have a code');
    await fill({ Code: RESET_CODE, 'New password': 'a newer password' });
    await tap('Set password');
    expect(title()).toBe(HOME);
  });

  test('the code screen does not open after she has gone back', async () => {
    phone.server.delay(3000);
    await fill({ Email: SELLER_A.email });
    await tap('Forgot your password?', 'Send code', 'Back to sign in');
    await wait(3000);
    expectShown('Welcome');
  });

  test('a bad reset code is refused on the form, and the right one sets the password', async () => {
    await fill({ Email: SELLER_A.email });
    await tap('Forgot your password?', 'Send code');
    await fill({ Code: '00000000', 'New password': 'a newer password' });
    await tap('Set password');
    expectShown('That code is wrong.');

    await fill({ Code: RESET_CODE });
    await tap('Set password');
    await signOut();
    await signIn({ ...SELLER_A, password: 'a newer password' });
    expect(title()).toBe(HOME);
  });
});

describe('signed in', () => {
  test('she keeps working while the server is down', async () => {
    phone.server.fail();
    await openApp(oneExpense);
    await addExpense('5');
    await relaunch();
    expectShown('Expenses, $20.00');
  });

  test('a 401 on a later call goes to sign-in and wipes nothing', async () => {
    await openApp(oneExpense);
    phone.server.refuse(401, 'You have been signed out.');
    await tap('More', 'Delete account');
    await fill({ 'Type DELETE': 'DELETE' });
    await tap('Delete account and books');
    expectShown('Please sign in again. Your books are still on this device.');

    phone.server.heal();
    await signIn(SELLER_A);
    expectShown('Expenses, $15.00');
  });

  test.each([
    ['cannot be read', () => (phone.keychain.locked = true)],
    ['did not come over from her old phone', () => phone.keychain.items.clear()],
  ])('a token that %s neither hides nor locks the books', async (_, loseToken) => {
    await openApp(oneExpense);
    await relaunch(loseToken);
    await addExpense('5');
    await tap('Home');
    expectShown('Expenses, $20.00');
  });

  test('signing out warns first, lasts over a restart and keeps the books', async () => {
    await openApp(oneExpense);
    await tap('More', 'Sign out');
    expectShown('Your books stay on this device. Signing back in needs a connection.');
    await tap('Sign out');
    expect(field('Email')).toHaveDisplayValue(SELLER_A.email);
    await relaunch();
    expect(field('Email')).toHaveDisplayValue(SELLER_A.email);
    await signIn(SELLER_A);
    expectShown('Expenses, $15.00');
  });
});
