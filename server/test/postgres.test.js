import path from 'node:path';
import { describe, expect, test } from '@jest/globals';
import { mailedCode, otherThan } from './support/mail.js';
import {
  administerPostgres,
  EMAIL,
  eventually,
  freshEnv,
  postgresUrl,
  startFresh,
  startWith,
  statusCounts,
  tempFolder,
} from './support/testServer.js';

// They start at the same moment on an empty database, and share nothing else.
async function startTwoInstances() {
  const env = await freshEnv({ TRUST_PROXY: '1' });
  return Promise.all([startWith(env), startWith({ ...env, DATA_DIR: tempFolder() })]);
}

(postgresUrl ? describe : describe.skip)('on PostgreSQL', () => {
  test('two instances share accounts, codes and tokens', async () => {
    const [one, other] = await startTwoInstances();
    const { token: older } = (await one.signUp()).body;
    const { token } = (await other.confirmCode(await mailedCode(one)).expect(200)).body;
    expect((await one.deleteAccount(older)).status).toBe(401);
    expect((await one.deleteAccount(token)).status).toBe(200);
  });

  test('one of 20 sign-ups across two instances succeeds', async () => {
    const instances = await startTwoInstances();
    expect(await statusCounts(20, (index) => instances[index % 2].signUp())).toEqual({
      201: 1,
      409: 19,
    });
  });

  test("two instances share a code's five tries", async () => {
    const instances = await startTwoInstances();
    await instances[0].signUp();
    const code = await mailedCode(instances[0]);
    const guess = (index) =>
      instances[index % 2].from(`192.0.2.${index}`).confirmCode(otherThan(code));
    expect(await statusCounts(5, guess)).toEqual({ 400: 5 });
    await instances[1].confirmCode(code).expect(400);
  });

  test("two instances share an account's limits", async () => {
    const instances = await startTwoInstances();
    const guess = (index) => instances[index % 2].logIn(EMAIL, 'a guess');
    expect(await statusCounts(16, guess)).toEqual({ 400: 10, 429: 6 });
  });

  test('the server carries on after the database drops its connections', async () => {
    const server = await startFresh();
    await server.signUp();
    const name = path.basename(new URL(server.env.DATABASE_URL).pathname);
    await administerPostgres(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
    );
    await eventually(() =>
      server.logged.some((line) => line.includes('Lost a database connection')),
    );
    expect((await server.logIn()).status).toBe(200);
  });
});
