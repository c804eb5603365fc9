import fs from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { expect, test } from '@jest/globals';
import { startFresh, tempFolder } from './support/testServer.js';

const BUNDLE = '_expo/static/js/web/index-0a1b.js';
const FONT = 'assets/__node_modules/.store/@expo/vector-icons/Icons.0a1b.woff2';

function startWithWebApp() {
  // Package caches put the export itself under a dot folder.
  const webRoot = path.join(tempFolder(), '.cache', 'dist');
  for (const file of ['index.html', 'favicon.ico', '.env', BUNDLE, FONT, '../outside.txt']) {
    fs.mkdirSync(path.dirname(path.join(webRoot, file)), { recursive: true });
    fs.writeFileSync(path.join(webRoot, file), `content of ${file}`);
  }
  const bundle = path.join(webRoot, BUNDLE);
  fs.writeFileSync(`${bundle}.br`, brotliCompressSync(fs.readFileSync(bundle)));
  fs.writeFileSync(`${bundle}.gz`, gzipSync(fs.readFileSync(bundle)));
  return startFresh({}, { webRoot });
}

test('the page is never cached, and also answers at the address of a screen', async () => {
  const { http } = await startWithWebApp();
  for (const address of ['/', '/index.html', '/inventory/42']) {
    const { text, headers } = await http.get(address).accept('html').expect(200);
    expect([text, headers['cache-control']]).toEqual(['content of index.html', 'no-store']);
  }
});

test('hashed files are cached for good', async () => {
  const { http } = await startWithWebApp();
  for (const file of [BUNDLE, FONT]) {
    const { headers } = await http.get(`/${file}`).expect(200);
    expect(headers['cache-control']).toContain('immutable');
  }
  await http.get('/favicon.ico').expect(200).expect('Cache-Control', 'no-store');
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip, deflate', 'gzip'],
  ['gzip, br;q=0', 'gzip'],
  ['identity', undefined],
])('a browser that accepts %s gets the script as %s', async (accepted, encoding) => {
  const { http } = await startWithWebApp();
  const { text, type, headers } = await http.get(`/${BUNDLE}`).set('Accept-Encoding', accepted);
  expect([text, type]).toEqual([`content of ${BUNDLE}`, 'text/javascript']);
  expect(headers['content-encoding']).toBe(encoding);
  expect(headers.vary).toContain('Accept-Encoding');
  expect(headers['cache-control']).toContain('immutable');
});

test('API replies and errors are never compressed', async () => {
  const { http } = await startWithWebApp();
  for (const [method, address] of [
    ['get', '/health'],
    ['post', `/${BUNDLE}`],
  ]) {
    const { type, headers } = await http[method](address).set('Accept-Encoding', 'gzip, br');
    expect([type, headers['content-encoding']]).toEqual(['application/json', undefined]);
  }
});

test('a missing file or API path is an uncached JSON error, never the page', async () => {
  const { http } = await startWithWebApp();
  const addresses = ['/_expo/old.js', '/assets/gone', '/gone.png', '/auth/login', '/%E0%A4%A'];
  for (const address of addresses) {
    const { clientError, type, headers } = await http.get(address).accept('html');
    expect([clientError, type, headers['cache-control']]).toEqual([
      true,
      'application/json',
      'no-store',
    ]);
  }
});

test('hidden files and files outside the export are not served', async () => {
  const { http } = await startWithWebApp();
  for (const address of ['/.env', '/..%2foutside.txt', '/assets/..%2f.env']) {
    expect((await http.get(address)).status).toBe(404);
  }
});

test('the content policy allows what the web app needs, and no inline script', async () => {
  const { http } = await startWithWebApp();
  const policy = (await http.get('/')).headers['content-security-policy'].split(';');
  expect(policy).toEqual(
    expect.arrayContaining([
      "script-src 'self'",
      "style-src 'self' 'unsafe-inline'",
      "img-src 'self' data: blob:",
    ]),
  );
});

test('a folder with no export stops the start', async () => {
  await expect(startFresh({}, { webRoot: tempFolder() })).rejects.toThrow('no built web app');
});
