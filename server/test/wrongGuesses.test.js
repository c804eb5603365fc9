import { describe, expect, jest, test } from '@jest/globals';
import bcrypt from 'bcrypt';
import { mailedCode, otherThan } from './support/mail.js';
import { dropBeforeReply, holdInBcrypt } from './support/slowBcrypt.js';
import {
  EMAIL,
  eventually,
  NEW_PASSWORD,
  rowsOf,
  startFresh,
  statusCounts,
} from './support/testServer.js';

async function startWithAccount() {
  const server = await startFresh({ TRUST_PROXY: '1', RATE_LIMIT_PER_ADDRESS: '10000' });
  await server.signUp();
  return server;
}

const guessFrom = (client) => () => client.logIn(EMAIL, 'a guess');

describe('wrong passwords', () => {
  test("are forgotten after a reset, at each of the owner's addresses", async () => {
    const server = await startWithAccount();
    const devices = [server.from('198.51.100.1'), server.from('198.51.100.2')];
    for (const device of devices) {
      expect(await statusCounts(11, guessFrom(device))).toEqual({ 400: 10, 429: 1 });
    }
    await devices[0].confirmCode(await mailedCode(server)).expect(200);
    for (const device of devices) await device.logIn(EMAIL, NEW_PASSWORD).expect(200);
    expect(await statusCounts(11, guessFrom(devices[1]))).toEqual({ 400: 10, 429: 1 });
  });

  test('are forgotten once the email signs up', async () => {
    const server = await startFresh();
    expect(await statusCounts(11, () => server.logIn())).toEqual({ 400: 10, 429: 1 });
    await server.signUp().expect(201);
    await server.logIn().expect(200);
  });

  test("are not cleared by anything a stranger can do, nor by the owner's sign-in", async () => {
    const server = await startWithAccount();
    const stranger = server.from('203.0.113.1');
    await statusCounts(10, guessFrom(stranger));
    await stranger.confirmCode(otherThan(await mailedCode(server, stranger))).expect(400);
    await stranger.signUp().expect(409);
    await stranger.signUp('bea@example.com').expect(201);
    await server.logIn().expect(200);
    const { headers } = await stranger.logIn().expect(429);
    expect(Number(headers['retry-after'])).toBeGreaterThan(14 * 60);
  });

  test('shut out a right one that was sent with them but judged after', async () => {
    const server = await startWithAccount();
    const right = await holdInBcrypt(server.logIn());
    expect(await statusCounts(10, guessFrom(server))).toEqual({ 400: 10 });
    right.finish();
    expect((await right.reply).status).toBe(429);
  });
});

describe('when the client hangs up', () => {
  test('right passwords do not count', async () => {
    const server = await startWithAccount();
    await dropBeforeReply(11, () => server.logIn());
    await server.logIn().expect(200);
    expect(await statusCounts(11, guessFrom(server))).toEqual({ 400: 10, 429: 1 });
  });

  test('a right code does not count, however often it is sent again', async () => {
    const server = await startWithAccount();
    const code = await mailedCode(server);
    await dropBeforeReply(11, () => server.confirmCode(code));
    await eventually(async () => (await server.logIn()).status === 400);
    expect(await statusCounts(11, () => server.confirmCode(code))).toEqual({ 400: 11 });
    await server.confirmCode(await mailedCode(server)).expect(200);
  });

  test('wrong passwords count', async () => {
    const server = await startWithAccount();
    await dropBeforeReply(10, guessFrom(server));
    expect(await eventually(async () => (await server.logIn()).status === 429)).toBe(true);
  });

  test('wrong codes count, against the address and the code', async () => {
    const server = await startWithAccount();
    const code = await mailedCode(server);
    const guess = () => server.confirmCode(otherThan(code));
    await dropBeforeReply(10, guess);
    await eventually(async () => (await rowsOf(server, 'rate_limits')).some((row) => row.hits > 9));
    expect((await guess()).status).toBe(429);
    await server.from('198.51.100.1').confirmCode(code).expect(400);
  });
});

test.each([
  ['a login', 'compare', (server) => server.logIn()],
  ['asking for a code', 'hash', (server) => server.requestCode()],
  ['checking a code', 'compare', (server, code) => server.confirmCode(code)],
  ['saving the new password', 'hash', (server, code) => server.confirmCode(code)],
])("the server's own fault in %s does not count", async (name, step, call) => {
  const server = await startWithAccount();
  const code = await mailedCode(server);
  const broken = jest.spyOn(bcrypt, step).mockRejectedValue(new Error('out of memory'));
  expect(await statusCounts(21, () => call(server, code))).toEqual({ 500: 21 });
  broken.mockRestore();
  await call(server, code).expect(200);
});
