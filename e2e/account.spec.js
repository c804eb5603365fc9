import { PASSWORD } from './support/App.js';
import * as enter from './support/enter.js';
import { mailedCode } from './support/server.js';
import { readDatabase, readLocalStorage } from './support/storage.js';
import { expect, test } from './support/test.js';

const UNREACHABLE = "Can't reach the server, try again";
const hotelPage = (status) => ({ status, contentType: 'text/html', body: '<h1>Wi-Fi login</h1>' });

async function askToDelete(app) {
  await app.go('More');
  await app.tap('Delete account');
  await app.fill({ 'Type DELETE': 'DELETE' });
  await app.tap('Delete account and books');
}

async function codeFor(email) {
  await expect.poll(() => mailedCode(email)).toBeDefined();
  return mailedCode(email);
}

test('a wrong password and a taken email are explained on the form', async ({
  app,
  allowFailed,
}) => {
  allowFailed('/auth/login');
  allowFailed('/auth/signup');
  await app.signOut();
  await app.signIn(app.email, 'another password');
  await expect(app.alert('Wrong email or password')).toBeVisible();
  await app.submitSignUp(app.email.toUpperCase(), 'short');
  await app.expectErrors({ Password: 'Use at least 8 characters' });
  await app.fill({ Password: PASSWORD });
  await app.tap('Sign up');
  await expect(app.alert('That email already has an account')).toBeVisible();
  await app.tap('Back to sign in');
  await app.signIn();
  await expect(app.heading('Profit & Loss')).toBeVisible();
});

test('a forgotten password is reset by a mailed code', async ({ app, allowFailed }) => {
  allowFailed('/auth/reset-confirm');
  await enter.addExpense(app, '15');
  await app.signOut();
  await app.fill({ Email: app.email });
  await app.tap('Forgot your password?', 'Send code');
  const code = await codeFor(app.email);
  await app.fill({ Code: code === '00000000' ? '11111111' : '00000000' });
  await app.fill({ 'New password': 'another password' });
  await app.tap('Set password');
  await expect(app.alert('That code is wrong or has expired')).toBeVisible();
  await app.fill({ Code: code });
  await app.tap('Set password');
  await app.expectTotals({ expenses: '$15.00' });
  await app.signOut();
  await app.signIn(app.email, 'another password');
  await expect(app.heading('Profit & Loss')).toBeVisible();
});

const FAILURES = {
  'no connection': [(route) => route.abort(), UNREACHABLE],
  'a 503': [(route) => route.fulfill({ status: 503, json: { message: 'Down' } }), UNREACHABLE],
  'a reply that is not JSON': [(route) => route.fulfill(hotelPage(200)), UNREACHABLE],
  'a 429': [
    (route) => route.fulfill({ status: 429, json: { message: 'Too many tries. Wait a minute.' } }),
    'Too many tries. Wait a minute.',
  ],
};

for (const [cause, [reply, message]] of Object.entries(FAILURES)) {
  test(`signing in with ${cause} says so, and works again after`, async ({ app, allowFailed }) => {
    allowFailed('/auth/login');
    await app.signOut();
    await app.page.route('/auth/login', reply, { times: 1 });
    await app.signIn();
    await expect(app.alert(message)).toBeVisible();
    await app.tap('Sign in');
    await expect(app.heading('Profit & Loss')).toBeVisible();
  });
}

test('a 401 leads to sign-in, and wipes nothing', async ({ app, request, allowFailed }) => {
  allowFailed('/account');
  await enter.addExpense(app, '15');
  // A reset from another phone ends this one's token.
  const { email } = app;
  await request.post('/auth/reset-request', { data: { email } });
  const data = { email, code: await codeFor(email), newPassword: 'another password' };
  await expect(await request.post('/auth/reset-confirm', { data })).toBeOK();

  await askToDelete(app);
  await expect(app.alert('Your books are still on this device')).toBeVisible();
  await app.signIn(email, data.newPassword);
  await app.expectTotals({ expenses: '$15.00' });
});

test('two accounts on one device keep their own books and plans', async ({ app, page }) => {
  const first = app.email;
  await enter.addExpense(app, '15');
  await app.buyPremium();
  await app.go('More');
  await app.tap('Sign out');
  await expect(app.dialog('Sign out?').root).toContainText('Signing back in needs a connection');
  await app.answer('Sign out?', 'Sign out');
  await expect(app.heading('Welcome')).toBeVisible();
  await page.reload();

  await app.signUp();
  await enter.addExpense(app, '7');
  await app.expectTotals({ expenses: '$7.00' });
  await expect(app.button(/With Premium$/)).toBeVisible();
  await app.signOut();
  await app.signIn(first);
  await app.expectTotals({ expenses: '$15.00' });
  await expect(app.button('Compare periods')).toBeVisible();
});

test('deleting an account wipes its books alone, and only on success', async ({
  app,
  page,
  allowFailed,
}) => {
  allowFailed('/account');
  allowFailed('/auth/login');
  const stored = async () =>
    JSON.stringify([await readDatabase(page), await readLocalStorage(page)]);
  const kept = app.email;
  await enter.addExpense(app, '15');
  await app.signOut();
  await app.signUp();
  await enter.addExpense(app, '7', { Payee: 'Payee B' });

  await app.go('More');
  await app.tap('Delete account', 'Delete account and books');
  await app.expectErrors({ 'Type DELETE': 'Type DELETE to confirm' });
  for (const reply of [{ status: 500 }, hotelPage(200), hotelPage(401)]) {
    await page.route('/account', (route) => route.fulfill(reply), { times: 1 });
    await askToDelete(app);
    await expect(app.alert(UNREACHABLE)).toBeVisible();
    expect(await stored()).toContain('Payee B');
  }

  await askToDelete(app);
  await expect(app.alert('Your account and its books have been deleted.')).toBeVisible();
  expect(await stored()).not.toContain('Payee B');
  expect(await stored()).not.toContain(app.email);
  await app.signIn();
  await expect(app.alert('Wrong email or password')).toBeVisible();
  await app.signIn(kept);
  await app.expectTotals({ expenses: '$15.00' });
});

test('signing up again offers the books that the earlier account left', async ({ app }) => {
  await enter.addExpense(app, '15');
  await app.signOut();
  await app.deleteAccountElsewhere();
  await app.submitSignUp(app.email);
  await expect(app.heading('Books from an earlier account')).toBeVisible();
  await expect(app.button('Use these books')).toBeHidden();
  await app.tap('Send code');
  await app.enterMailedCode();
  await app.tap('Use these books');
  await app.answer('Restore these books?', 'Restore');
  await app.expectTotals({ expenses: '$15.00' });
});
