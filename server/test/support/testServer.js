import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { afterEach, jest } from '@jest/globals';
import pg from 'pg';
import supertest from 'supertest';
import { openDatabase } from '../../config/database.js';
import { readSettings } from '../../config/settings.js';
import { startServer } from '../../index.js';

export const EMAIL = 'ana@example.com';
export const PASSWORD = 'first password';
export const NEW_PASSWORD = 'second password';
export const MINUTE = 60_000;

export const postgresUrl = process.env.TEST_DATABASE_URL;

const cleanUps = [];
export const afterTest = (cleanUp) => cleanUps.push(cleanUp);
afterEach(async () => {
  jest.restoreAllMocks();
  while (cleanUps.length > 0) await cleanUps.pop()();
});

export function tempFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'accounts-test-'));
  afterTest(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function administerPostgres(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function newPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administerPostgres(`create database ${name}`);
  afterTest(() => administerPostgres(`drop database ${name} with (force)`));
  return Object.assign(new URL(postgresUrl), { pathname: name }).href;
}

// Settings for a server with empty storage of its own. Servers given the same ones share it.
export async function freshEnv(overrides) {
  return {
    PORT: '0',
    BCRYPT_COST: '4',
    DATA_DIR: path.join(tempFolder(), 'data'),
    ...(postgresUrl && { DATABASE_URL: await newPostgresDatabase() }),
    ...overrides,
  };
}

// With `address`, calls look as a proxy would forward them from there.
export function clientOf(url, address) {
  const http = supertest.agent(url).set(address ? { 'X-Forwarded-For': address } : {});
  return {
    http,
    signUp: (email = EMAIL, password = PASSWORD) =>
      http.post('/auth/signup').send({ email, password }),
    logIn: (email = EMAIL, password = PASSWORD) =>
      http.post('/auth/login').send({ email, password }),
    requestCode: (email = EMAIL) => http.post('/auth/reset-request').send({ email }),
    confirmCode: (code, email = EMAIL, newPassword = NEW_PASSWORD) =>
      http.post('/auth/reset-confirm').send({ email, code, newPassword }),
    deleteAccount: (token) => http.delete('/account').auth(token, { type: 'bearer' }),
  };
}

export async function startWith(env, options) {
  const logged = [];
  const server = await startServer({ env, log: (line) => logged.push(line), ...options });
  afterTest(server.close);
  return {
    ...server,
    ...clientOf(server.url),
    from: (address) => clientOf(server.url, address),
    env,
    logged,
  };
}

export const startFresh = async (overrides, options) =>
  startWith(await freshEnv(overrides), options);

export async function databaseOf({ env }) {
  const db = await openDatabase(readSettings(env), () => {});
  afterTest(() => db.destroy());
  return db;
}

export async function rowsOf(server, table) {
  return (await databaseOf(server)).selectFrom(table).selectAll().execute();
}

export function advanceClock(milliseconds) {
  const later = Date.now() + milliseconds;
  jest.spyOn(Date, 'now').mockReturnValue(later);
}

export async function eventually(read) {
  for (let attempt = 0; attempt < 2000; attempt += 1) {
    const value = await read();
    if (value) return value;
    await setTimeout(10);
  }
  throw new Error(`Gave up waiting for ${read}`);
}

// Makes the calls all at once, and counts the replies of each status.
export async function statusCounts(times, call) {
  const replies = await Promise.all(Array.from({ length: times }, (_, index) => call(index)));
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
