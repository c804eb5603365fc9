import { test as base, expect } from '@playwright/test';
import { App } from './App.js';
import { Profile } from './Profile.js';

// Paper asks for the native animation driver, which a browser lacks.
const PAPER_WARNING = /useNativeDriver/;
const BLOCKED_WORKER = 'Service Worker registration blocked by Playwright';
const FAILED_REQUEST = /^Failed to load resource/;

export const test = base.extend({
  // The page's clock starts here and runs on. It is the last day of the worked year.
  now: ['2026-12-31T12:00:00Z', { option: true }],

  // Call it with the path of a request that the test makes fail. Any other complaint in any tab
  // fails the test.
  allowFailed: [
    async ({ context }, provide) => {
      const allowed = new Set();
      const complaints = [];
      context.on('weberror', (thrown) => complaints.push(thrown.error().stack));
      context.on('console', (message) => {
        const [text, { url }] = [message.text(), message.location()];
        if (!['error', 'warning'].includes(message.type()) || PAPER_WARNING.test(text)) return;
        if (text === BLOCKED_WORKER) return;
        if (FAILED_REQUEST.test(text) && allowed.has(new URL(url).pathname)) return;
        complaints.push(`${text} (${url})`);
      });
      await provide((path) => allowed.add(path));
      expect(complaints, 'page errors and console output').toEqual([]);
    },
    { auto: true },
  ],

  // A fresh install, at the sign-in screen.
  visitor: async ({ page, now }, provide) => {
    await page.clock.setSystemTime(new Date(now));
    await page.goto('/');
    await provide(new App(page));
  },

  // A fresh install, signed in to a new account.
  app: async ({ visitor }, provide) => {
    await visitor.signUp();
    await provide(visitor);
  },

  // A browser of the test's own, to kill and start again.
  profile: async ({ launchOptions, now }, provide, testInfo) => {
    const profile = new Profile(testInfo.outputPath('profile'), launchOptions, now);
    await provide(profile);
    await profile.close();
  },
});

export { expect };
