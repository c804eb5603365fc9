import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startServer } from '../server/index.js';
import { WEB_ROOT } from '../tools/run/buildWeb.js';
import { App } from './support/App.js';
import * as enter from './support/enter.js';
import { expect, test as base } from './support/test.js';

const test = base.extend({
  serviceWorkers: 'allow',

  // A server of the test's own, with a copy of the build.
  site: async ({ playwright: _ }, provide, testInfo) => {
    const webRoot = testInfo.outputPath('web');
    cpSync(WEB_ROOT, webRoot, { recursive: true });
    const env = { PORT: '0', DATA_DIR: testInfo.outputPath('data'), BCRYPT_COST: '4' };
    const server = await startServer({ env, webRoot, log: () => {} });
    await provide({ ...server, webRoot });
    await server.close();
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

const cachedWhole = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const cacheCount = (page) => page.evaluate(async () => (await caches.keys()).length);
const scriptOf = (page) => page.locator('script[src]').getAttribute('src');

// Only the service worker may answer from here on.
async function stopServer(site, page) {
  await site.close();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

// Replaces the build with one whose script has another name. Gives that script's address.
function publishNewBuild({ webRoot }) {
  const folder = '/_expo/static/js/web/';
  const [script] = readdirSync(join(webRoot, folder));
  renameSync(join(webRoot, folder, script), join(webRoot, folder, `new-${script}`));
  const page = join(webRoot, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace(script, `new-${script}`));
  execFileSync(process.execPath, ['tools/run/buildServiceWorker.js', webRoot]);
  return `${folder}new-${script}`;
}

test('with the server stopped, a reload or a new tab opens the books and backs them up', async ({
  app,
  page,
  context,
  site,
}) => {
  await enter.addExpense(app, '15');
  await cachedWhole(page);
  await stopServer(site, page);

  await page.reload();
  await enter.addExpense(app, '7');
  await page.close();

  const tab = new App(await context.newPage());
  await tab.page.goto('/inventory/products/123');
  await tab.openBackup();
  const { expenses } = JSON.parse((await tab.download('Back up now')).text);
  expect(expenses.map(({ amount }) => amount)).toEqual([1500, 700]);
  await tab.signOut();
});

test('the API is never answered from the cache', async ({ app, page, site }) => {
  await cachedWhole(app.page);
  await page.goto('/health');
  await stopServer(site, page);
  for (const path of ['/health', '/auth/login', '/account']) {
    const tab = await page.context().newPage();
    await expect(tab.goto(path)).rejects.toThrow('ERR_CONNECTION_REFUSED');
  }
});

test('a new build leaves an open form alone, and starts at the next reload', async ({
  app,
  page,
  site,
}) => {
  await cachedWhole(page);
  const oldScript = await scriptOf(page);
  await enter.fillExpense(app, '15');

  const newScript = publishNewBuild(site);
  await page.evaluate(async () => {
    const { serviceWorker } = navigator;
    const arrived = new Promise((resolve) => (serviceWorker.oncontrollerchange = resolve));
    await (await serviceWorker.ready).update();
    await arrived;
  });
  await stopServer(site, page);

  const second = new App(await page.context().newPage());
  await second.page.goto('/');
  await expect(second.heading('Open in another tab')).toBeVisible();
  expect(await scriptOf(second.page)).toBe(newScript);
  await second.page.close();

  expect(await scriptOf(page)).toBe(oldScript);
  expect(await page.evaluate(async (url) => (await fetch(url)).status, oldScript)).toBe(200);
  await app.save('expense');

  await page.reload();
  expect(await scriptOf(page)).toBe(newScript);
  await app.expectTotals({ expenses: '$15.00' });
  await expect.poll(() => cacheCount(page)).toBe(1);
});

test('a start fetches a new build without being asked', async ({ visitor: { page }, site }) => {
  await cachedWhole(page);
  const newScript = publishNewBuild(site);
  await page.addInitScript(() => {
    navigator.serviceWorker.oncontrollerchange = () => (window.newBuildArrived = true);
  });
  await page.reload();
  await page.waitForFunction(() => window.newBuildArrived, null, { timeout: 30_000 });
  await page.reload();
  expect(await scriptOf(page)).toBe(newScript);
});
