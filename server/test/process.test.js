import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import net from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test } from '@jest/globals';
import { codeIn, mailedCode, startSmtp } from './support/mail.js';
import {
  afterTest,
  clientOf,
  EMAIL,
  eventually,
  freshEnv,
  PASSWORD,
  startFresh,
  startWith,
  tempFolder,
} from './support/testServer.js';

const MAIN = fileURLToPath(new URL('../main.js', import.meta.url));

function launch(env) {
  const child = spawn(process.execPath, [MAIN], { env });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  const stop = (signal) => {
    child.kill(signal);
    return exitCode;
  };
  afterTest(() => stop('SIGKILL'));
  const ready = () => eventually(() => output.stdout.match(/Ready at (\S+)\n$/)?.[1]);
  return { output, exitCode, stop, ready };
}

test('a confirmed sign-up and its token survive kill -9', async () => {
  const env = await freshEnv();
  const running = launch(env);
  const { body } = await clientOf(await running.ready())
    .signUp()
    .expect(201);
  await running.stop('SIGKILL');

  const restarted = await startWith(env);
  expect((await restarted.logIn().expect(200)).body.user).toEqual(body.user);
  await restarted.deleteAccount(body.token).expect(200);
});

test.each(['SIGINT', 'SIGTERM'])('%s lets a request finish, then exits 0', async (signal) => {
  const running = launch(await freshEnv());
  const url = new URL('/auth/signup', await running.ready());
  const spare = net.connect(url.port, url.hostname).on('error', () => {});
  await once(spare, 'connect');
  // The server's "100 Continue" shows that it has begun this request.
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const request = http.request(url, { method: 'POST', headers });
  await once(request, 'continue');

  const exitCode = running.stop(signal);
  await eventually(() =>
    clientOf(url.origin)
      .http.get('/health')
      .then(
        () => false,
        () => true,
      ),
  );
  request.end(JSON.stringify({ email: EMAIL, password: PASSWORD }));
  const [reply] = await once(request, 'response');
  expect(reply.resume().statusCode).toBe(201);
  expect(await exitCode).toBe(0);
  expect(running.output.stderr).toBe('');
});

test.each([
  ['a busy port', async () => ({ PORT: new URL((await startFresh()).url).port }), 'already in use'],
  ['production without HTTPS or mail', () => ({ NODE_ENV: 'production' }), 'HTTPS.*SMTP_URL'],
  [
    'an unusable DATA_DIR',
    () => ({ DATABASE_URL: '', DATA_DIR: MAIN }),
    'cannot open the database',
  ],
  [
    'an unreachable database',
    () => ({ DATABASE_URL: `postgres://app@/accounts?host=${tempFolder()}` }),
    'cannot open the database at DATABASE_URL',
  ],
])('%s is one line and exit code 1', async (name, overrides, words) => {
  const running = launch(await freshEnv(await overrides()));
  expect(await running.exitCode).toBe(1);
  expect(running.output.stderr).toMatch(new RegExp(`^The server did not start: .*${words}.*\n$`));
});

test('no password, token or code is printed, even with mail debugging asked for', async () => {
  const smtp = await startSmtp();
  const running = launch(await freshEnv({ SMTP_URL: `${smtp.url}?logger=true&debug=true` }));
  const url = await running.ready();
  const client = clientOf(url);
  const { token } = (await client.signUp()).body;
  await client.http.post('/auth/login').type('json').send(`{"password":${PASSWORD}}`).expect(400);
  await client.requestCode();
  await client.confirmCode(codeIn((await eventually(() => smtp.received[0])).message)).expect(200);
  await client.deleteAccount(token).expect(401);
  await running.stop('SIGTERM');
  expect(running.output).toEqual({ stdout: `Ready at ${url}\n`, stderr: '' });
});

test('data files are readable only by their owner', async () => {
  const server = await startFresh({ DATABASE_URL: '' });
  await server.signUp();
  await mailedCode(server);
  const names = ['.', ...fs.readdirSync(server.env.DATA_DIR, { recursive: true })];
  const isShared = (name) => fs.statSync(path.join(server.env.DATA_DIR, name)).mode & 0o077;
  expect(names).toEqual(
    expect.arrayContaining(['accounts.sqlite', 'accounts.sqlite-wal', 'outbox']),
  );
  expect(names.filter(isShared)).toEqual([]);
});
