// Books that the first release left in localStorage.
import { readFileSync } from 'node:fs';
import { readBooksFile } from '../books/src/files/backup.js';
import { App, newEmail, PASSWORD } from './support/App.js';
import * as enter from './support/enter.js';
import * as storage from './support/storage.js';
import { expect, test } from './support/test.js';

const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url), 'utf8');
const FIXTURE_USER = '20000000-0000-4000-8000-00000000000a';
const FOREIGN = { 'another app': 'its own' };
// A page of the same site that is not the app.
const BESIDE_THE_APP = '/health';

const padded = (value) => JSON.stringify(value).padEnd(1025);

// Leaves a real account signed in with the frozen books, as that release did. Gives what it stored.
async function leaveBooks(page) {
  const data = { email: newEmail(), password: PASSWORD };
  const { token, user } = await (await page.request.post('/auth/signup', { data })).json();
  const expiresAt = '2027-12-01T00:00:00.000Z';
  const left = {
    ...JSON.parse(fixture('stored-books-v1.json').replaceAll(FIXTURE_USER, user.id)),
    user: padded(user),
    appearance: padded('dark'),
    [`purchases/${user.id}`]: padded({ expiresAt, family: [] }),
    [`secret/token.${user.id}`]: token,
    [`secret/premium.${user.id}`]: JSON.stringify({ premium: true, source: 'own', expiresAt }),
    ...FOREIGN,
  };
  await page.goto(BESIDE_THE_APP);
  await storage.writeLocalStorage(page, left);
  return left;
}

async function expectFrozenBooks(app) {
  await app.openBackup();
  const { text } = await app.download('Back up now');
  expect(readBooksFile(text)).toEqual(readBooksFile(fixture('backup-v1.json')));
}

async function expectMovedWhole(app) {
  await expect(app.button('Compare periods')).toBeVisible();
  await expectFrozenBooks(app);
  await app.tap('Undo last restore', 'Switch');
  await expect(app.button('Redo last restore')).toBeVisible();
  await app.expectTotals({ expenses: '$9.99' }, 'This year');
  expect(await storage.readLocalStorage(app.page)).toEqual(FOREIGN);
}

test('they open whole, with her sign-in, Premium, appearance and undo', async ({ visitor }) => {
  const { page } = visitor;
  await leaveBooks(page);
  await page.goto('/');
  await expectMovedWhole(visitor);
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(18, 18, 18)');
});

// Each runs in the page, and calls `freeze` at its moment.
const MOMENTS = {
  'halfway through the copy': () => {
    const { put } = IDBObjectStore.prototype;
    let count = 0;
    IDBObjectStore.prototype.put = function (...args) {
      const request = put.apply(this, args);
      if (++count === 10) request.onsuccess = window.freeze;
      return request;
    };
  },
  'between the copy and the clearing': () => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...args) {
      const started = transaction.apply(this, args);
      if (started.mode === 'readwrite') started.oncomplete = window.freeze;
      return started;
    };
  },
};

async function leaveBooksOnDisk(profile) {
  await leaveBooks((await profile.launch()).page);
  await profile.close();
}

for (const [moment, arrange] of Object.entries(MOMENTS)) {
  test(`a kill ${moment} loses nothing`, async ({ profile }) => {
    await leaveBooksOnDisk(profile);
    const { page } = await profile.launch();
    // An open alert holds the page still.
    await page.addInitScript(() => (window.freeze = () => alert()));
    await page.addInitScript(arrange);
    await Promise.all([page.waitForEvent('dialog'), page.goto('/', { waitUntil: 'commit' })]);
    await profile.kill();
    await expectMovedWhole(await profile.open());
  });
}

test('a kill straight after the move and a save keeps both', async ({ profile }) => {
  await leaveBooksOnDisk(profile);
  await enter.addExpense(await profile.open(), '7', { Payee: 'Payee Z' });
  await profile.kill();
  const app = await profile.open();
  await app.go('Money', 'Expenses');
  await expect(app.button(/Payee Z/)).toBeVisible();
  expect(await storage.readLocalStorage(app.page)).toEqual(FOREIGN);
});

test('keys that come back do not bring back a deleted account', async ({ visitor, page }) => {
  const left = await leaveBooks(page);
  await page.goto('/');
  await visitor.go('More');
  await visitor.tap('Delete account');
  await visitor.fill({ 'Type DELETE': 'DELETE' });
  await visitor.tap('Delete account and books');
  await expect(visitor.alert('Your account and its books have been deleted.')).toBeVisible();

  await storage.writeLocalStorage(page, left);
  await page.reload();
  await expect(visitor.heading('Welcome')).toBeVisible();
  expect(Object.keys(await storage.readDatabase(page))).toEqual(['appearance', 'moved']);
  expect(await storage.readLocalStorage(page)).toEqual(FOREIGN);
});

test('nothing moves while that release is open, and its last save moves too', async ({
  page,
  context,
}) => {
  const left = await leaveBooks(page);
  const last = Object.keys(left).find((key) => key.endsWith('/2/sales/1'));
  await page.evaluate(
    (key) =>
      new Promise((held) => {
        localStorage.removeItem(key);
        navigator.locks.request('books', () => new Promise(() => held()));
      }),
    last,
  );
  const app = new App(await context.newPage());
  await app.page.goto('/');
  await expect(app.heading('Open in another tab')).toBeVisible();
  expect(await storage.readDatabase(app.page)).toEqual({});

  await storage.writeLocalStorage(page, { [last]: left[last] });
  await page.close();
  await expectFrozenBooks(app);
});

test('with no room to move they open and back up, and move once there is', async ({ visitor }) => {
  const { page } = visitor;
  const left = await leaveBooks(page);
  const makeRoom = await storage.limitStorage(page, 1);
  await page.goto('/');
  await expectFrozenBooks(visitor);
  await enter.fillExpense(visitor, '7');
  await visitor.tap('Save expense');
  await expect(visitor.alert('Storage is full, so nothing was saved')).toBeVisible();
  expect(await storage.readLocalStorage(page)).toEqual(left);

  await makeRoom();
  await visitor.save('expense');
  expect(await storage.readLocalStorage(page)).toEqual(FOREIGN);
  await page.reload();
  await visitor.go('Money', 'Expenses');
  await expect(visitor.button(/\$7\.00/)).toBeVisible();
});

test('a database that does not open is never shown as an empty account', async ({ page }) => {
  const left = await leaveBooks(page);
  // A version from the future makes the opening fail.
  await page.evaluate(
    () => new Promise((done) => (indexedDB.open('direct-seller-books', 99).onsuccess = done)),
  );
  await page.goto('/');
  await expect(new App(page).text(/storage did not open.*Nothing has been deleted/)).toBeVisible();
  expect(await storage.readLocalStorage(page)).toEqual(left);
});
