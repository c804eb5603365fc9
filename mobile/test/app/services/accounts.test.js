import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { accounts } from '../../../src/services/accounts';
import { createAccountsStandIn } from '../../support/accountsStandIn';

// The phone's build of axios needs the phone's XMLHttpRequest. Node's takes the same settings.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const UNREACHABLE = { message: "Can't reach the server, try again", status: undefined };
const CREDENTIALS = { email: 'a@example.com', password: 'password of a' };
const RESET = { email: 'a@example.com', code: '12345678', newPassword: 'a newer password' };
const SESSION = {
  token: 'token',
  user: { id: 'a', email: 'a@example.com', createdAt: '2026-01-01T00:00:00.000Z' },
};
const MESSAGE = { message: 'Done.' };
const HOTEL_PAGE = '<html>Sign in to use the Wi-Fi</html>';

let server, received, answer;

const reply = (status, body) => {
  answer = (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
};

const failureOf = (call) =>
  call.then(
    () => null,
    ({ message, status }) => ({ message, status }),
  );

beforeEach(async () => {
  received = [];
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = await text(request);
    received.push({ call: `${method} ${url}`, body, authorization: headers.authorization });
    answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${server.address().port}`;
  // A proxy set on this computer must not carry calls meant for loopback.
  process.env.no_proxy = '127.0.0.1';
});

afterEach(() => {
  global.__DEV__ = true;
  server.closeAllConnections();
  server.close();
});

test.each([
  ['signUp', 'POST /auth/signup', CREDENTIALS, SESSION],
  ['logIn', 'POST /auth/login', CREDENTIALS, SESSION],
  ['requestReset', 'POST /auth/reset-request', { email: 'a@example.com' }, MESSAGE],
  ['confirmReset', 'POST /auth/reset-confirm', RESET, SESSION],
])('%s is %s', async (method, call, sent, result) => {
  reply(200, result);
  expect(await accounts[method](sent)).toEqual(result);
  expect(received).toEqual([{ call, body: JSON.stringify(sent) }]);
});

test('deleteAccount is DELETE /account, with the token as a bearer header', async () => {
  reply(200, MESSAGE);
  expect(await accounts.deleteAccount('token')).toEqual(MESSAGE);
  expect(received).toEqual([{ call: 'DELETE /account', body: '', authorization: 'Bearer token' }]);
});

test('the stand-in has every method of the client', () => {
  expect(Object.keys(accounts)).toHaveLength(5);
  expect(Object.keys(createAccountsStandIn())).toEqual(
    expect.arrayContaining(Object.keys(accounts)),
  );
});

test.each([400, 401, 409, 429])('a %i carries the server’s message', async (status) => {
  reply(status, { message: 'The reason.' });
  expect(await failureOf(accounts.signUp(CREDENTIALS))).toEqual({ message: 'The reason.', status });
});

test.each([
  ['a 500', 500, { message: 'Something broke.' }],
  ['a proxy’s 503', 503, 'Service Unavailable'],
  ['a 200 that is not JSON', 200, HOTEL_PAGE],
  ['a 401 that is not JSON', 401, HOTEL_PAGE],
  ['a 200 with no body', 200, ''],
  ['a 200 in another shape', 200, { ok: true }],
])('%s neither signs in, nor confirms a deletion, nor signs out', async (_, status, body) => {
  reply(status, body);
  expect(await failureOf(accounts.logIn(CREDENTIALS))).toEqual(UNREACHABLE);
  expect(await failureOf(accounts.deleteAccount('token'))).toEqual(UNREACHABLE);
  expect(received).toHaveLength(2);
});

test('a dropped connection is unreachable', async () => {
  answer = (response) => response.destroy();
  expect(await failureOf(accounts.logIn(CREDENTIALS))).toEqual(UNREACHABLE);
  expect(received).toHaveLength(1);
});

test.each([
  [9_900, null],
  [10_000, UNREACHABLE],
])('a reply after %i ms on the fake clock gives %j', async (ms, failure) => {
  answer = (response) => {
    jest.advanceTimersByTime(ms);
    response.end(JSON.stringify(SESSION));
  };
  expect(await failureOf(accounts.logIn(CREDENTIALS))).toEqual(failure);
});

test('a release build sends no password over plain HTTP', async () => {
  global.__DEV__ = false;
  reply(200, SESSION);
  expect((await failureOf(accounts.logIn(CREDENTIALS))).message).toMatch(/HTTPS/);
  expect(received).toEqual([]);
});
