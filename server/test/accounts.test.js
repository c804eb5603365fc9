import { describe, expect, test } from '@jest/globals';
import jwt from 'jsonwebtoken';
import {
  advanceClock,
  EMAIL,
  MINUTE,
  PASSWORD,
  rowsOf,
  startFresh,
  startWith,
  statusCounts,
} from './support/testServer.js';

const DAY = 24 * 60 * MINUTE;

describe('signing up and in', () => {
  test('both return a token and the same user', async () => {
    const server = await startFresh();
    const { body } = await server.signUp().expect(201);
    expect(body).toEqual({
      token: expect.any(String),
      user: {
        id: expect.stringMatching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/),
        email: EMAIL,
        createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/),
      },
    });
    const login = await server.logIn().expect(200).expect('Cache-Control', 'no-store');
    expect(login.body).toEqual({ token: expect.any(String), user: body.user });
  });

  test('emails ignore case and outer spaces', async () => {
    const server = await startFresh();
    const { body } = await server.signUp('  Ana@Example.COM ').expect(201);
    expect(body.user.email).toBe(EMAIL);
    await server.logIn('ANA@example.com ').expect(200);
    const taken = await server.signUp(EMAIL, 'another password').expect(409);
    expect(taken.body).toEqual({ message: expect.stringContaining('already has an account') });
  });

  test('a wrong password and an unknown email get the same 400', async () => {
    const server = await startFresh();
    await server.signUp();
    const wrong = await server.logIn(EMAIL, 'not the password').expect(400);
    const unknown = await server.logIn('nobody@example.com').expect(400);
    expect(wrong.body).toEqual({ message: expect.stringContaining('Wrong email or password') });
    expect(unknown.body).toEqual(wrong.body);
  });

  test('of 20 simultaneous sign-ups with one email, exactly one succeeds', async () => {
    const server = await startFresh();
    expect(await statusCounts(20, () => server.signUp())).toEqual({ 201: 1, 409: 19 });
  });

  test('a password of 72 bytes counts to its last byte', async () => {
    const server = await startFresh();
    const longest = 'x'.repeat(72);
    await server.signUp(EMAIL, longest).expect(201);
    await server.logIn(EMAIL, `${'x'.repeat(71)}y`).expect(400);
    await server.logIn(EMAIL, `${longest}y`).expect(400);
    expect((await server.logIn(EMAIL, longest)).status).toBe(200);
  });

  test('an accent matches however the keyboard composes it', async () => {
    const server = await startFresh();
    await server.signUp(EMAIL, 'caf\u00e9 con leche');
    expect((await server.logIn(EMAIL, 'cafe\u0301 con leche')).status).toBe(200);
  });

  test('only a bcrypt hash of the password is stored', async () => {
    const server = await startFresh();
    await server.signUp();
    const users = await rowsOf(server, 'users');
    expect(users[0].password_hash).toMatch(/^\$2b\$04\$/);
    expect(JSON.stringify(users)).not.toContain(PASSWORD);
  });
});

describe('deleting an account', () => {
  test('removes that account alone, and can be repeated', async () => {
    const server = await startFresh();
    const { token } = (await server.signUp()).body;
    await server.signUp('bea@example.com');
    const first = await server.deleteAccount(token).expect(200);
    expect(first.body).toEqual({ message: expect.any(String) });
    await server.deleteAccount(token).expect(200, first.body);
    await server.logIn().expect(400);
    await server.logIn('bea@example.com').expect(200);
  });

  test('an old token does not reach a new account with the same email', async () => {
    const server = await startFresh();
    const earlier = (await server.signUp()).body;
    await server.deleteAccount(earlier.token);
    await server.signUp().expect(201);
    await server.deleteAccount(earlier.token).expect(200);
    expect((await server.logIn().expect(200)).body.user.id).not.toBe(earlier.user.id);
  });

  test('a missing, malformed, unsigned or foreign token is a 401', async () => {
    const server = await startFresh();
    const claims = jwt.decode((await server.signUp()).body.token);
    const replies = await Promise.all([
      server.http.delete('/account'),
      server.deleteAccount('nonsense'),
      server.deleteAccount(jwt.sign(claims, null, { algorithm: 'none' })),
      server.deleteAccount(jwt.sign(claims, 'the secret of another server')),
    ]);
    for (const { status, body } of replies) {
      expect([status, body]).toEqual([401, { message: expect.stringContaining('Sign in') }]);
    }
    await server.logIn().expect(200);
  });
});

describe('tokens', () => {
  test('last two years', async () => {
    const server = await startFresh();
    const { token } = (await server.signUp()).body;
    advanceClock(729 * DAY);
    expect((await server.deleteAccount(token)).status).toBe(200);
    advanceClock(2 * DAY);
    expect((await server.deleteAccount(token)).status).toBe(401);
  });

  test('outlive a restart, but not a change of secret', async () => {
    const first = await startFresh();
    const { token } = (await first.signUp()).body;
    await first.close();

    const rotated = await startWith({ ...first.env, JWT_SECRET: 's'.repeat(32) });
    expect((await rotated.deleteAccount(token)).status).toBe(401);
    await rotated.close();

    const restarted = await startWith(first.env);
    expect((await restarted.deleteAccount(token)).status).toBe(200);
  });

  test('are signed with a secret that differs on each installation', async () => {
    const [one, other] = [await startFresh(), await startFresh()];
    const { token } = (await one.signUp()).body;
    expect((await other.deleteAccount(token)).status).toBe(401);
  });
});
