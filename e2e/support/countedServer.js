import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { startServer } from '../../server/index.js';
import { WEB_ROOT } from '../../tools/run/buildWeb.js';

// Serves the web build, and counts at its sockets all that the page and the service worker get.
// `encodings` stands in for those that the browser accepts.
export async function startCountedServer(dataDir, encodings) {
  const sockets = new Set();
  function watch({ request, socket }) {
    sockets.add(socket);
    if (encodings) request.headers['accept-encoding'] = encodings;
  }
  subscribe('http.server.request.start', watch);
  const env = { PORT: '0', DATA_DIR: dataDir, BCRYPT_COST: '4' };
  const server = await startServer({ env, webRoot: WEB_ROOT, log: () => {} });
  return {
    url: server.url,
    bytesSent: () => [...sockets].reduce((sum, { bytesWritten }) => sum + bytesWritten, 0),
    close() {
      unsubscribe('http.server.request.start', watch);
      return server.close();
    },
  };
}

export async function cachedWhole(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.evaluate(() => document.fonts.ready);
}
