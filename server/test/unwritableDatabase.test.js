import path from 'node:path';
import { expect, jest, test } from '@jest/globals';
import Sqlite from 'better-sqlite3';
import { PostgresQueryCompiler, SqliteQueryCompiler } from 'kysely';
import { mailedCode } from './support/mail.js';
import {
  administerPostgres,
  advanceClock,
  EMAIL,
  MINUTE,
  postgresUrl,
  rowsOf,
  startFresh,
  statusCounts,
} from './support/testServer.js';

// SQLite's limits hold for one connection, so the test needs the server's own.
async function startOnSqlite() {
  const pragma = jest.spyOn(Sqlite.prototype, 'pragma');
  const server = await startFresh({ DATABASE_URL: '' });
  return { server, sqlite: pragma.mock.contexts[0] };
}

async function startLockableSqlite() {
  const { server, sqlite } = await startOnSqlite();
  return { server, setReadOnly: (isOn) => sqlite.pragma(`query_only = ${isOn}`) };
}

async function startLockablePostgres() {
  const server = await startFresh();
  const name = path.basename(new URL(server.env.DATABASE_URL).pathname);
  async function setReadOnly(isOn) {
    await administerPostgres(`alter database ${name} set default_transaction_read_only = ${isOn}`);
    // Only new connections take the setting.
    await administerPostgres(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
    );
  }
  return { server, setReadOnly };
}

const startLockable = postgresUrl ? startLockablePostgres : startLockableSqlite;

test('a read-only database is a 503 from every call, and counts against nobody', async () => {
  const { server, setReadOnly } = await startLockable();
  const { token } = (await server.signUp()).body;
  const code = await mailedCode(server);
  await server.logIn().expect(200);
  await server.http.get('/health').expect(200);

  await setReadOnly(true);
  for (const call of [
    () => server.signUp('bea@example.com'),
    () => server.logIn(),
    () => server.logIn(EMAIL, 'a guess'),
    () => server.requestCode(),
    () => server.confirmCode(code),
    () => server.deleteAccount(token),
    () => server.http.get('/health'),
  ]) {
    expect(await statusCounts(11, call)).toEqual({ 503: 11 });
  }

  await setReadOnly(false);
  advanceClock(MINUTE);
  await server.http.get('/health').expect(200);
  await server.logIn().expect(200);
  await server.confirmCode(code).expect(200);
});

test('the health check finds a read-only database before any seller does', async () => {
  const { server, setReadOnly } = await startLockable();
  await setReadOnly(true);
  expect((await server.http.get('/health')).status).toBe(503);
});

test('a SQLite file that cannot grow is a 503, with the cause in the log', async () => {
  const { server, sqlite } = await startOnSqlite();
  await server.signUp();
  sqlite.pragma(`max_page_count = ${sqlite.pragma('page_count', { simple: true })}`);
  // Pages in use still have room for a few rows.
  const counts = await statusCounts(60, (index) => server.logIn(`${index}@example.com`));
  expect(Object.keys(counts)).toEqual(['400', '503']);
  await server.logIn().expect(503);
  await server.http.get('/health').expect(503);
  expect(server.logged.join()).toMatch(/login failed: .*database or disk is full/);

  sqlite.pragma('max_page_count = 1000');
  await server.logIn().expect(200);
  advanceClock(MINUTE);
  await server.http.get('/health').expect(200);
});

test('many health checks share one write, which leaves nothing behind', async () => {
  const server = await startFresh();
  const before = await rowsOf(server, 'secrets');
  const compiler = postgresUrl ? PostgresQueryCompiler : SqliteQueryCompiler;
  const compile = jest.spyOn(compiler.prototype, 'compileQuery');
  advanceClock(0);
  expect(await statusCounts(30, () => server.http.get('/health'))).toEqual({ 200: 30 });
  await server.http.get('/health').expect(200);
  expect(compile.mock.results.filter(({ value }) => /^insert/.test(value.sql))).toHaveLength(1);
  expect(await rowsOf(server, 'secrets')).toEqual(before);
});
