import { cachedWhole, startCountedServer } from './support/countedServer.js';
import * as enter from './support/enter.js';
import { expect, test as base } from './support/test.js';

const MEGABYTE = 1_000_000;

const test = base.extend({
  serviceWorkers: 'allow',
  encodings: [undefined, { option: true }],

  site: async ({ encodings }, provide, testInfo) => {
    const server = await startCountedServer(testInfo.outputPath('data'), encodings);
    await provide(server);
    await server.close();
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

// The families that Chromium drew an element's text with.
async function fontsOf(element) {
  await element.evaluate((node) => document.fonts.ready.then(() => (window.inspected = node)));
  const session = await element.page().context().newCDPSession(element.page());
  await session.send('DOM.getDocument');
  await session.send('CSS.enable');
  const { result } = await session.send('Runtime.evaluate', { expression: 'inspected' });
  const node = await session.send('DOM.requestNode', { objectId: result.objectId });
  const { fonts } = await session.send('CSS.getPlatformFontsForNode', node);
  return fonts.map(({ familyName }) => familyName);
}

for (const [name, encodings] of [['Brotli'], ['gzip alone', 'gzip']]) {
  test.describe(`with ${name}`, () => {
    test.use({ encodings });

    test('a first visit, offline copy included, is under 1 MB', async ({ app, site }) => {
      await cachedWhole(app.page);
      expect(site.bytesSent()).toBeGreaterThan(MEGABYTE / 10);
      expect(site.bytesSent()).toBeLessThan(MEGABYTE);
    });
  });
}

test('offline, signs and other scripts are drawn in Inter', async ({ app, page, site }) => {
  await cachedWhole(page);
  await site.close();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();

  await app.heading('No records yet').evaluate((heading) => {
    heading.textContent = 'Łucja Nguyễn Ольга Ελένη − ← → × · “’” … €£¥₹₩₪₫₱₦₴₺₽฿';
  });
  expect(await fontsOf(page.getByText('Łucja'))).toEqual(['Inter']);
  await expect(page.getByText('Łucja')).toHaveCSS('font-family', /, sans-serif$/);
});

test('the icon font holds the icons of the app and of its calendar', async ({ app }) => {
  await enter.fillExpense(app, '15');
  await app.tap('Calendar for date');
  const calendar = app.dialog('Date');
  for (const button of ['Close', 'Previous', 'Next']) {
    const icon = calendar.button(button).getByText(/\S/);
    expect(await fontsOf(icon)).toEqual(['Material Design Icons']);
  }
});
