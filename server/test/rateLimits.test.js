import { expect, test } from '@jest/globals';
import { mailedCode, otherThan } from './support/mail.js';
import {
  advanceClock,
  EMAIL,
  MINUTE,
  NEW_PASSWORD,
  startFresh,
  statusCounts,
} from './support/testServer.js';

async function startBehindProxy() {
  const server = await startFresh({ TRUST_PROXY: '1' });
  const owner = server.from('198.51.100.1');
  await owner.signUp();
  return { server, owner, stranger: server.from('203.0.113.1') };
}

test('an address over its limit is told how long to wait, and others are not affected', async () => {
  const server = await startFresh({ RATE_LIMIT_PER_ADDRESS: '3', TRUST_PROXY: 'loopback' });
  const busy = server.from('203.0.113.1');
  expect(await statusCounts(3, (index) => busy.signUp(`${index}@example.com`))).toEqual({ 201: 3 });
  const refused = await busy.signUp().expect(429).expect('Retry-After', /^\d+$/);
  expect(refused.body).toEqual({ message: 'Too many tries. Wait 15 minutes, then try again.' });
  await busy.http.get('/health').expect(200);
  await server.from('203.0.113.2').signUp().expect(201);
});

test('a forwarded address is ignored unless a proxy is declared', async () => {
  const server = await startFresh({ RATE_LIMIT_PER_ADDRESS: '3' });
  const logIn = (index) => server.from(`203.0.113.${index}`).logIn();
  expect(await statusCounts(5, logIn)).toEqual({ 400: 3, 429: 2 });
});

test('signing in with the right password is not held against anyone', async () => {
  const { owner } = await startBehindProxy();
  expect(await statusCounts(16, () => owner.logIn())).toEqual({ 200: 16 });
});

test("a stranger's wrong passwords stop the stranger, for 15 minutes, and not the owner", async () => {
  const { owner, stranger } = await startBehindProxy();
  const guess = () => stranger.logIn(EMAIL, 'a guess');
  expect(await statusCounts(110, guess)).toEqual({ 400: 10, 429: 100 });
  await owner.logIn().expect(200);
  advanceClock(15 * MINUTE);
  expect(await statusCounts(11, guess)).toEqual({ 400: 10, 429: 1 });
});

test('one IPv6 network counts as one address', async () => {
  const { server } = await startBehindProxy();
  const guess = (index) => server.from(`2001:db8::${index + 1}`).logIn(EMAIL, 'a guess');
  expect(await statusCounts(12, guess)).toEqual({ 400: 10, 429: 2 });
});

test("wrong passwords from many addresses meet the account's limit, until a reset", async () => {
  const { server, owner } = await startBehindProxy();
  const guess = (index) => server.from(`203.0.113.${index}`).logIn(EMAIL, 'a guess');
  expect(await statusCounts(105, guess)).toEqual({ 400: 100, 429: 5 });
  await owner.logIn().expect(429);
  await owner.confirmCode(await mailedCode(server, owner)).expect(200);
  await owner.logIn(EMAIL, NEW_PASSWORD).expect(200);
});

test.each([EMAIL, 'nobody@example.com'])('%s gets at most 20 codes an hour', async (email) => {
  const { server } = await startBehindProxy();
  const request = (index) => server.from(`203.0.113.${index}`).requestCode(email);
  expect(await statusCounts(25, request)).toEqual({ 200: 20, 429: 5 });
});

test('a stranger cannot keep the owner from resetting', async () => {
  const { server, owner, stranger } = await startBehindProxy();
  const unsent = () => stranger.confirmCode('12345678');
  expect(await statusCounts(12, unsent)).toEqual({ 400: 10, 429: 2 });
  const code = await mailedCode(server, owner);
  expect(await statusCounts(5, () => stranger.confirmCode(otherThan(code)))).toEqual({ 429: 5 });
  await owner.confirmCode(code).expect(200);

  expect(await statusCounts(25, () => stranger.requestCode())).toEqual({ 200: 5, 429: 20 });
  await owner.requestCode().expect(200);
});
