import { spawn } from 'node:child_process';
import { EXPO_CLI, fromRoot } from './command.js';
import './install.js';

const { runServer } = await import('../../server/index.js');

// The phone reaches the API over the local network, at the address that serves it the bundle.
const server = await runServer({ env: { HOST: '0.0.0.0', ...process.env } });
console.log('The accounts API is open to your network, over plain HTTP, until you stop this.');

// Not EXPO_OFFLINE, which signs the CLI out: on an iPhone, Expo Go opens only a signed-in CLI's
// project. With no network, Expo goes offline by itself.
const expo = spawn(process.execPath, [EXPO_CLI, 'start', ...process.argv.slice(2)], {
  cwd: fromRoot('mobile'),
  env: { EXPO_NO_TELEMETRY: '1', ...process.env, EXPO_PUBLIC_API_PORT: new URL(server.url).port },
  stdio: 'inherit',
});
process.on('exit', () => expo.kill());
expo.on('exit', (code) => server.close().then(() => process.exit(code ?? 0)));
