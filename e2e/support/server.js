import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const PORT = process.env.E2E_PORT ?? '3917';

function makeDataDir() {
  const folder = mkdtempSync(join(tmpdir(), 'browser-tests-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

// Each worker loads this module again, and inherits the runner's folder through the environment.
export const DATA_DIR = (process.env.E2E_DATA_DIR ??= makeDataDir());

// The newest reset code in the outbox for `email`, if one has arrived.
export function mailedCode(email) {
  const outbox = join(DATA_DIR, 'outbox');
  const mail = (existsSync(outbox) ? readdirSync(outbox) : [])
    .sort()
    .map((name) => readFileSync(join(outbox, name), 'utf8'))
    .findLast((text) => text.includes(email));
  return mail?.match(/Your code is (\d{8})/)[1];
}
