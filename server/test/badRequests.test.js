import { expect, test } from '@jest/globals';
import { databaseOf, EMAIL, PASSWORD, rowsOf, startFresh } from './support/testServer.js';

const ROUTES = ['signup', 'login', 'reset-request', 'reset-confirm'];
const WRONG_TYPES = [null, 12345678, true, [EMAIL], { length: 9 }];
const outcome = ({ status, body }) => ({ status, ...body });
const refusal = (status) => ({ status, message: expect.stringMatching(/^[A-Z]/) });

test.each(ROUTES)('%s answers an unreadable body with a 400', async (route) => {
  const { http } = await startFresh();
  const post = () => http.post(`/auth/${route}`);
  const replies = await Promise.all([
    ...['{"email":', 'null', '[]', '"text"', '{}', ''].map((body) =>
      post().type('json').send(body),
    ),
    post(),
    post().type('form').send({ email: EMAIL, password: PASSWORD }),
    post().set('Content-Type', 'application/json; charset=klingon').send('{}'),
    post().set('Content-Encoding', 'gzip').send({}),
    ...WRONG_TYPES.map((email) => post().send({ email, password: PASSWORD })),
  ]);
  expect(replies.map(outcome)).toEqual(replies.map(() => refusal(400)));
});

test('a password or code of the wrong type is a 400', async () => {
  const server = await startFresh();
  const replies = await Promise.all(
    WRONG_TYPES.flatMap((value) => [
      server.signUp(EMAIL, value),
      server.logIn(EMAIL, value),
      server.confirmCode(value),
      server.confirmCode('12345678', EMAIL, value),
    ]),
  );
  expect(replies.map(outcome)).toEqual(replies.map(() => refusal(400)));
});

test('sign-up says which rule was broken, and saves nothing', async () => {
  const server = await startFresh();
  for (const [email, password, words] of [
    ['ana', PASSWORD, 'name@example.com'],
    ['ana\0@example.com', PASSWORD, 'name@example.com'],
    [`${EMAIL}\r\nBcc: bea@example.com`, PASSWORD, 'name@example.com'],
    [EMAIL, '7 chars', 'at least 8'],
    [EMAIL, 'x'.repeat(73), 'too long'],
    [EMAIL, '\u00e9'.repeat(37), 'too long'],
    [EMAIL, 'pass\0word', 'cannot be used'],
  ]) {
    expect((await server.signUp(email, password).expect(400)).body.message).toContain(words);
  }
  expect(await rowsOf(server, 'users')).toEqual([]);
});

test('an oversized body, an unknown path and a wrong method get JSON too', async () => {
  const server = await startFresh();
  expect(outcome(await server.signUp(EMAIL, 'x'.repeat(5000)))).toEqual(refusal(413));
  expect(outcome(await server.http.get('/'))).toEqual(refusal(404));
  expect(outcome(await server.http.get('/auth/login'))).toEqual(refusal(404));
});

test('a database fault is a 500 that is logged, and fails the health check', async () => {
  const server = await startFresh();
  await server.http.get('/health').expect(200, { status: 'ok' });
  await (await databaseOf(server)).schema.dropTable('users').execute();

  const reply = await server.signUp();
  expect(outcome(reply)).toEqual(refusal(500));
  expect(reply.text).not.toContain('users');
  expect(server.logged.at(-1)).toContain('POST /auth/signup failed');
  expect(server.logged.join()).not.toContain(PASSWORD);
  expect(outcome(await server.http.get('/health'))).toEqual(refusal(503));
});
