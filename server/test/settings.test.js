import os from 'node:os';
import path from 'node:path';
import { expect, test } from '@jest/globals';
import { readSettings } from '../config/settings.js';

const production = {
  NODE_ENV: 'production',
  TRUST_PROXY: '1',
  SMTP_URL: 'smtps://app:secret@mail.example.com',
  MAIL_FROM: 'help@example.com',
};

test('unset and empty settings take the defaults of a local run', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3001,
    dataDir: path.join(os.homedir(), '.mlm-finance-tracker'),
    databaseUrl: undefined,
    trustProxy: false,
    bcryptCost: 12,
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['BCRYPT_COST', '3'],
  ['RATE_LIMIT_PER_ADDRESS', '0'],
  ['JWT_SECRET', 'short'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0'],
  ['DATABASE_URL', 'mysql://db.example.com'],
  ['SMTP_URL', 'mail.example.com'],
  ['SMTP_URL', 'smtp:'],
  ['MAIL_FROM', 'Books'],
  ['CORS_ORIGINS', 'https://example.com/app'],
  ['TLS_CERT_FILE', 'only-a-certificate.pem'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} .*must`));
});

test('proxies are a count or a list', () => {
  expect(readSettings({ TRUST_PROXY: '2' }).trustProxy).toBe(2);
  expect(readSettings({ TRUST_PROXY: '::1, 10.0.0.0/8' }).trustProxy).toEqual([
    '::1',
    '10.0.0.0/8',
  ]);
});

test('production starts behind a proxy or with a certificate', () => {
  const tls = { TRUST_PROXY: '', TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' };
  expect(readSettings(production).trustProxy).toBe(1);
  expect(readSettings({ ...production, ...tls }).tls).toEqual({
    certFile: 'cert.pem',
    keyFile: 'key.pem',
  });
});

test.each([
  ['TRUST_PROXY', ''],
  ['SMTP_URL', ''],
  ['MAIL_FROM', ''],
  ['BCRYPT_COST', '9'],
])('production refuses %s=%s', (name, value) => {
  expect(() => readSettings({ ...production, [name]: value })).toThrow(
    new RegExp(`^production needs .*${name}`),
  );
});
