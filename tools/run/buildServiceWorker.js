// Adds the service worker to the exported web app in the folder given.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { fromRoot } from './command.js';
import { compress } from './compress.js';

const [webRoot] = process.argv.slice(2);

const { manifestEntries, warnings } = await getManifest({
  globDirectory: webRoot,
  globPatterns: ['index.html', 'favicon.ico', '_expo/**/*.js', 'assets/**/*'],
  // The icons of React Navigation's header, which the app never shows.
  globIgnores: ['**/@react-navigation/**'],
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
});
assert.deepEqual(warnings, []);

const files = JSON.stringify(manifestEntries);
const outfile = join(webRoot, 'serviceWorker.js');
await build({
  entryPoints: [fromRoot('mobile/serviceWorker.js')],
  outfile,
  bundle: true,
  minify: true,
  define: {
    APP_FILES: files,
    BUILD_ID: JSON.stringify(createHash('sha256').update(files).digest('hex').slice(0, 16)),
  },
});
compress(outfile);
