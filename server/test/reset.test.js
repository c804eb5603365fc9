import { expect, jest, test } from '@jest/globals';
import bcrypt from 'bcrypt';
import { mailedCode, otherThan, outboxFiles } from './support/mail.js';
import { holdInBcrypt } from './support/slowBcrypt.js';
import {
  advanceClock,
  EMAIL,
  MINUTE,
  NEW_PASSWORD,
  rowsOf,
  startFresh,
  startWith,
  statusCounts,
} from './support/testServer.js';

async function startReset(overrides) {
  const server = await startFresh(overrides);
  const { body: account } = await server.signUp();
  return { server, account, code: await mailedCode(server) };
}

test('a code changes the password, signs in, and ends older tokens', async () => {
  const { server, account, code } = await startReset();
  const { body } = await server.confirmCode(code).expect(200);
  expect(body).toEqual({ token: expect.any(String), user: account.user });
  await server.logIn().expect(400);
  await server.deleteAccount(account.token).expect(401);
  await server.logIn(EMAIL, NEW_PASSWORD).expect(200);
  await server.deleteAccount(body.token).expect(200);
});

test('asking for a code changes nothing by itself', async () => {
  const { server, account } = await startReset();
  expect((await server.logIn()).status).toBe(200);
  expect((await server.deleteAccount(account.token)).status).toBe(200);
});

test('an unknown email gets the same replies, and no mail', async () => {
  const { server, code } = await startReset();
  const guess = otherThan(code);
  const repliesFor = async (email) =>
    [await server.requestCode(email), await server.confirmCode(guess, email)].map(
      ({ status, body }) => ({ status, body }),
    );
  expect(await repliesFor('nobody@example.com')).toEqual(await repliesFor(EMAIL));
  await server.close();
  expect(outboxFiles(server)).toHaveLength(2);
});

test('a code works once, even when sent several times at once', async () => {
  const { server, code } = await startReset();
  expect(await statusCounts(5, () => server.confirmCode(code))).toEqual({ 200: 1, 400: 4 });
  await server.confirmCode(code).expect(400);
});

test.each([
  [14, 200],
  [15, 400],
])('after %i minutes a code gets a %i', async (minutes, status) => {
  const { server, code } = await startReset();
  advanceClock(minutes * MINUTE);
  expect((await server.confirmCode(code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code gets a %i', async (tries, status) => {
  const { server, code } = await startReset();
  expect(await statusCounts(tries, () => server.confirmCode(otherThan(code)))).toEqual({
    400: tries,
  });
  expect((await server.confirmCode(code)).status).toBe(status);
});

test('simultaneous guesses share five tries, and a right one after them is refused', async () => {
  const { server, code } = await startReset({ TRUST_PROXY: '1' });
  const right = await holdInBcrypt(server.confirmCode(code));
  const guess = (index) => server.from(`192.0.2.${index}`).confirmCode(otherThan(code));
  expect(await statusCounts(5, guess)).toEqual({ 400: 5 });
  right.finish();
  expect((await right.reply).status).toBe(400);
});

test('a new password that is refused does not use up a try', async () => {
  const { server, code } = await startReset();
  expect(await statusCounts(6, () => server.confirmCode(code, EMAIL, 'short'))).toEqual({ 400: 6 });
  await server.confirmCode(code).expect(200);
});

test('a new code replaces the one before', async () => {
  const { server, code } = await startReset();
  const newer = await mailedCode(server);
  expect((await server.confirmCode(code)).status).toBe(400);
  expect((await server.confirmCode(newer)).status).toBe(200);
});

test('a code is good only for the account that it was sent to', async () => {
  const { server, account, code } = await startReset();
  await server.signUp('bea@example.com');
  expect((await server.confirmCode(code, 'bea@example.com')).status).toBe(400);
  await server.deleteAccount(account.token);
  await server.signUp().expect(201);
  expect((await server.confirmCode(code)).status).toBe(400);
});

test('the unsent code of an unknown email resets nothing', async () => {
  const server = await startFresh();
  const hash = jest.spyOn(bcrypt, 'hash');
  await server.requestCode();
  const [unsentCode] = hash.mock.lastCall;
  await server.signUp();
  expect(unsentCode).toMatch(/^\d{8}$/);
  await server.confirmCode(unsentCode).expect(400);
});

test('codes are stored hashed, and cleared with the counts once they expire', async () => {
  const { server, code } = await startReset();
  const stored = async () => [
    await rowsOf(server, 'reset_codes'),
    await rowsOf(server, 'rate_limits'),
  ];
  const [codes, counts] = await stored();
  expect(await bcrypt.compare(code, codes[0].code_hash)).toBe(true);
  expect(counts).not.toEqual([]);
  expect(JSON.stringify([codes, counts])).not.toMatch(/example\.com|127\.0\.0\.1/);

  await server.close();
  advanceClock(60 * MINUTE);
  await startWith(server.env);
  expect(await stored()).toEqual([[], []]);
});
