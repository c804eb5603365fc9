import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium.js';
import { DATA_DIR, PORT } from './e2e/support/server.js';

const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    // Requests that pass through a service worker are hidden from `page.route`.
    serviceWorkers: 'block',
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  webServer: {
    command: 'node tools/run/start.js',
    url: `${baseURL}/health`,
    // It first builds the web app, if the sources have changed.
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    env: {
      HOST: '127.0.0.1',
      PORT,
      DATA_DIR,
      RATE_LIMIT_PER_ADDRESS: '100000',
      BCRYPT_COST: '4',
      // A developer's own settings must not send test accounts or mail anywhere real.
      DATABASE_URL: '',
      SMTP_URL: '',
    },
  },
});
