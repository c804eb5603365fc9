import { expect, jest, test } from '@jest/globals';
import bcrypt from 'bcrypt';
import { PostgresQueryCompiler, SqliteQueryCompiler } from 'kysely';
import { EMAIL, postgresUrl, startFresh } from './support/testServer.js';

// Timing must not show which emails have accounts. Clocks are noisy, so this compares the work
// that takes the time: every SQL statement, and every bcrypt call with its cost.
async function workDoneBy(call) {
  const compiler = postgresUrl ? PostgresQueryCompiler : SqliteQueryCompiler;
  const compile = jest.spyOn(compiler.prototype, 'compileQuery');
  const hash = jest.spyOn(bcrypt, 'hash');
  const compare = jest.spyOn(bcrypt, 'compare');
  await call();
  const work = {
    statements: compile.mock.results.map(({ value }) => value.sql),
    bcryptCosts: [
      ...hash.mock.calls.map(([, cost]) => cost),
      ...compare.mock.calls.map(([, stored]) => bcrypt.getRounds(stored)),
    ],
  };
  jest.restoreAllMocks();
  return work;
}

test.each([
  ['a wrong password', (server, email) => server.logIn(email, 'not the password')],
  ['asking for a code', (server, email) => server.requestCode(email)],
  ['a wrong code', (server, email) => server.confirmCode('12345678', email)],
])('%s takes the same work with and without an account', async (name, call) => {
  const server = await startFresh({ BCRYPT_COST: '5' });
  await server.signUp();
  await server.requestCode();

  const known = await workDoneBy(() => call(server, EMAIL));
  expect(known.bcryptCosts).toEqual([5]);
  expect(known.statements).not.toEqual([]);
  expect(await workDoneBy(() => call(server, 'nobody@example.com'))).toEqual(known);
});
