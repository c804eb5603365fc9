import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { EXPO_CLI, EXPO_ENV, fromRoot, runStep } from './command.js';
import { compress } from './compress.js';

const FOLDERS = ['books/src', 'mobile/src', 'mobile/assets', 'tools/run'];
const FILES = [
  'App.js',
  'index.js',
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'serviceWorker.js',
];
const WEB_FONTS = fromRoot('mobile/webFonts');

export const WEB_ROOT = fromRoot('mobile/dist');
const STAMP = join(WEB_ROOT, '.sources');

function hashSources() {
  const paths = [
    'package-lock.json',
    ...FILES.map((name) => join('mobile', name)),
    ...FOLDERS.flatMap((folder) =>
      readdirSync(fromRoot(folder), { recursive: true }).map((name) => join(folder, name)),
    ),
  ];
  const hash = createHash('sha256');
  for (const path of paths.sort().filter((name) => statSync(fromRoot(name)).isFile())) {
    hash.update(path).update(readFileSync(fromRoot(path)));
  }
  return hash.digest('hex');
}

// Exports the web app to WEB_ROOT, unless that is already built from these sources.
export function buildWeb() {
  const sources = hashSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  console.error('Building the web app. This takes about a minute.');
  // Steps of their own, since their libraries may only just have been installed.
  runStep(process.execPath, ['tools/run/buildWebFonts.js', WEB_FONTS]);
  runStep(process.execPath, [EXPO_CLI, 'export', '--platform', 'web'], {
    cwd: 'mobile',
    env: { ...EXPO_ENV, NODE_ENV: 'production', WEB_FONTS },
  });
  for (const name of readdirSync(WEB_ROOT, { recursive: true })) {
    if (/\.(js|ico)$/.test(name)) compress(join(WEB_ROOT, name));
  }
  runStep(process.execPath, ['tools/run/buildServiceWorker.js', WEB_ROOT]);
  writeFileSync(STAMP, sources);
}
