import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { Controls } from './Controls.js';
import { mailedCode } from './server.js';
import { readDatabase, writeDatabase } from './storage.js';

export const PASSWORD = 'plain password';
export const newEmail = () => `seller-${randomUUID().slice(0, 8)}@example.com`;
export const startingWith = (text) => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

const TOTALS = {
  net: 'Net profit',
  income: 'Income',
  cost: 'Cost of goods received',
  expenses: 'Expenses',
  tradeCash: 'Trade cash',
};

// The whole app in one tab, with the steps that many tests share.
export class App extends Controls {
  constructor(page) {
    super(page);
    this.page = page;
  }

  // Steps back to the tabs from wherever it is, then opens one, and a pane within it.
  async go(tab, pane) {
    const [target, back] = [this.role('tab', tab), this.button('Back')];
    await expect(async () => {
      if (await back.isVisible()) await back.click({ timeout: 2000 });
      else if ((await target.getAttribute('aria-selected', { timeout: 2000 })) !== 'true')
        await target.click({ timeout: 2000 });
      expect([await back.count(), await target.count()]).toEqual([0, 1]);
      expect(await target.getAttribute('aria-selected')).toBe('true');
      expect(await back.count()).toBe(0);
    }).toPass({ intervals: [0], timeout: 20_000 });
    if (pane) await this.pick(pane);
  }

  async answer(title, label) {
    const dialog = this.dialog(title);
    await dialog.tap(label);
    await expect(dialog.root).toBeHidden();
  }

  // Taps a form's Save button and waits for the form to close.
  async save(noun) {
    await this.tap(`Save ${noun}`);
    await expect(this.button(`Save ${noun}`)).toBeHidden();
  }

  async signUp(email = newEmail()) {
    await this.submitSignUp(email);
    await expect(this.heading('No records yet')).toBeVisible();
  }

  async submitSignUp(email, password = PASSWORD) {
    this.email = email;
    await this.tap('New here? Sign up');
    await expect(this.heading('Create your account')).toBeVisible();
    await this.fill({ Email: email, Password: password });
    await this.tap('Sign up');
  }

  async signIn(email = this.email, password = PASSWORD) {
    await this.fill({ Email: email, Password: password });
    await this.tap('Sign in');
  }

  async enterMailedCode() {
    await expect.poll(() => mailedCode(this.email)).toBeDefined();
    await this.fill({ Code: mailedCode(this.email), Password: PASSWORD });
    await this.answer('Enter your code', 'Confirm');
  }

  async signOut() {
    await this.go('More');
    await this.tap('Sign out');
    await this.answer('Sign out?', 'Sign out');
    await expect(this.heading('Welcome')).toBeVisible();
  }

  // As from another phone, so that this one keeps the books.
  async deleteAccountElsewhere() {
    const { request } = this.page;
    const data = { email: this.email, password: PASSWORD };
    const { token } = await (await request.post('/auth/login', { data })).json();
    const headers = { Authorization: `Bearer ${token}` };
    await expect(await request.delete('/account', { headers })).toBeOK();
  }

  // Damages the first stored page of `collection`. Gives its key and what it now holds.
  async cutPageShort(collection) {
    const stored = await readDatabase(this.page);
    const key = Object.keys(stored).find((name) => name.endsWith(`/${collection}/0`));
    const damaged = stored[key].slice(0, 40);
    await writeDatabase(this.page, { [key]: damaged });
    return [key, damaged];
  }

  async buyPremium(plan = 'Yearly') {
    await this.go('More');
    await this.tap('Premium', plan, 'Start plan');
    await expect(this.alert('Premium is on.')).toBeVisible();
  }

  async openBackup() {
    await this.go('More');
    await this.tap(/^Backup and restore/);
  }

  // `contents` is books, or a file's text.
  async chooseBackup(contents) {
    const text = typeof contents === 'string' ? contents : JSON.stringify(contents);
    const choosing = this.page.waitForEvent('filechooser');
    await this.tap('Restore from a file');
    const file = { name: 'books.json', mimeType: 'application/json', buffer: Buffer.from(text) };
    await (await choosing).setFiles(file);
  }

  // Chooses a backup, and holds the app at its progress dialog until the result is called.
  async chooseBackupSlowly(contents) {
    const timers = await this.page.evaluateHandle(() => {
      const [start, held] = [setTimeout, []];
      window.setTimeout = (run, delay) => (delay === 0 ? held.push(run) : start(run, delay));
      return { stopHolding: () => (window.setTimeout = start), held };
    });
    await this.chooseBackup(contents);
    await expect(this.text('Checking the file…')).toBeVisible();
    await timers.evaluate(({ stopHolding }) => void stopHolding());
    return () => timers.evaluate(({ held }) => held.forEach((run) => run()));
  }

  async restore(contents, { timeout } = {}) {
    await this.openBackup();
    await this.chooseBackup(contents);
    await expect(this.dialog('Restore these books?').root).toBeVisible({ timeout });
    await this.answer('Restore these books?', 'Restore');
    await expect(this.text('Books restored')).toBeVisible({ timeout });
  }

  async download(label) {
    const downloading = this.page.waitForEvent('download');
    await this.tap(label);
    const file = await downloading;
    return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
  }

  async choosePeriod(From, To) {
    await this.go('Home', 'Custom');
    await this.fill({ From, To });
    await this.answer('Custom period', 'Show');
  }

  async expectTotals(totals, period) {
    await this.go('Home', period);
    for (const [figure, amount] of Object.entries(totals)) {
      await expect(this.button(startingWith(`${TOTALS[figure]}, `))).toHaveAccessibleName(
        `${TOTALS[figure]}, ${amount}`,
      );
    }
  }

  // `stock` maps a product to its on hand, or to { onHand, onOrder, lent, borrowed }.
  async expectStock(stock) {
    await this.go('Inventory', 'Products');
    for (const [name, counts] of Object.entries(stock)) {
      const {
        onHand,
        onOrder = 0,
        lent,
        borrowed,
      } = counts.onHand === undefined ? { onHand: counts } : counts;
      const beside = [
        `${onOrder} on order`,
        lent && `${lent} lent`,
        borrowed && `${borrowed} borrowed`,
      ];
      const start = startingWith(`${name}, ${beside.filter(Boolean).join(' · ')}, `).source;
      await expect(this.button(startingWith(`${name}, `))).toHaveAccessibleName(
        new RegExp(
          `${start}(Below zero on .*, )?(Low stock, )?${String(onHand).replace('-', '−')} on hand$`,
        ),
      );
    }
  }

  // Swipes a row open and gives its actions. Screen readers reach them another way, so they are
  // hidden from the usual queries.
  async swipe(name) {
    const row = this.button(name);
    const actions = row
      .locator('xpath=following-sibling::*[1]')
      .getByRole('button', { includeHidden: true });
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    const { mouse } = this.page;
    await mouse.move(x + width - 20, y + height / 2);
    await mouse.down();
    await mouse.move(x + 20, y + height / 2, { steps: 10 });
    await mouse.up();
    await expect.poll(async () => (await row.boundingBox()).x).toBeLessThan(x - 44);
    return (label) => actions.filter({ hasText: label });
  }
}
