/* global APP_FILES, BUILD_ID -- filled in by tools/run/buildServiceWorker.js */
import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

const CACHE_PREFIX = 'direct-seller-books-';
const CACHE = CACHE_PREFIX + BUILD_ID;
const API = /^\/(auth|account|health)([/?]|$)/;
const FILE = /^[^?]*\.\w+(\?|$)/;
const HASHED_FILE = /^\/(_expo|assets)\//;

// A new build takes over as soon as it is whole, so the next page to start is its own. Each build
// has its own cache, so the pages that are already running keep their files.
const precache = new PrecacheController({ cacheName: CACHE });
precache.precache(APP_FILES);
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

// Once a page of this build is the only one open, nothing needs the earlier builds.
async function dropEarlierBuilds(pageId) {
  await self.clients.get(pageId);
  if ((await self.clients.matchAll()).some(({ id }) => id !== pageId)) return;
  // Caches are listed oldest first. A later one belongs to a build that is on its way.
  const builds = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX));
  const earlier = builds.filter((_, index) => index < builds.indexOf(CACHE));
  await Promise.all(earlier.map((name) => caches.delete(name)));
}

const servePage = precache.createHandlerBoundToURL('/index.html');

function startApp(options) {
  options.event.waitUntil(dropEarlierBuilds(options.event.resultingClientId));
  return servePage(options);
}

registerRoute(new NavigationRoute(startApp, { denylist: [API, FILE] }));
registerRoute(new PrecacheRoute(precache));
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && HASHED_FILE.test(url.pathname),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);
