import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const fromRoot = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
export const EXPO_CLI = fromRoot('node_modules/expo/bin/cli');

// Runs a step to its end, and stops the script if it fails. Its output goes to standard error,
// which leaves standard output to `npm pack`.
export function runStep(command, args, { cwd = '', env } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: fromRoot(cwd),
    env: { ...process.env, ...env },
    stdio: ['ignore', 2, 2],
    shell: process.platform === 'win32' && command === 'npm',
  });
  if (error) console.error(error.message);
  if (status !== 0) process.exit(status ?? 1);
}
