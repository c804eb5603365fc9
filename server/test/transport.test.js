import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from '@jest/globals';
import { startFresh, tempFolder } from './support/testServer.js';

function selfSignedCertificate() {
  const cwd = tempFolder();
  const command =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1 -subj /CN=test ' +
    '-addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem';
  execFileSync('openssl', command.split(' '), { cwd, stdio: 'pipe' });
  return { TLS_CERT_FILE: path.join(cwd, 'cert.pem'), TLS_KEY_FILE: path.join(cwd, 'key.pem') };
}

test('with a certificate it serves HTTPS and sends HSTS', async () => {
  const server = await startFresh(selfSignedCertificate());
  const { headers } = await server
    .signUp()
    .ca(fs.readFileSync(server.env.TLS_CERT_FILE))
    .expect(201);
  expect(server.url).toMatch(/^https:/);
  expect(headers['strict-transport-security']).toContain('max-age');
});

test('an unusable certificate stops the start', async () => {
  const { TLS_CERT_FILE } = selfSignedCertificate();
  await expect(startFresh({ TLS_CERT_FILE, TLS_KEY_FILE: TLS_CERT_FILE })).rejects.toThrow(
    'cannot use TLS_CERT_FILE and TLS_KEY_FILE',
  );
});

test.each([
  ['1', true],
  ['', false],
])(
  'with TRUST_PROXY=%s, forwarded HTTPS asks the browser to stay on it: %s',
  async (TRUST_PROXY, asks) => {
    const { http } = await startFresh({ TRUST_PROXY });
    const { headers } = await http.get('/health').set('X-Forwarded-Proto', 'https');
    expect('strict-transport-security' in headers).toBe(asks);
    expect(headers['content-security-policy'].includes('upgrade-insecure-requests')).toBe(asks);
    expect(headers['x-content-type-options']).toBe('nosniff');
  },
);

test('only listed origins may call from a browser', async () => {
  const { http } = await startFresh({ CORS_ORIGINS: 'https://books.example.com' });
  const allowedFor = async (origin) =>
    (await http.options('/account').set('Origin', origin)).headers['access-control-allow-origin'];
  expect(await allowedFor('https://books.example.com')).toBe('https://books.example.com');
  expect(await allowedFor('https://other.example.com')).toBeUndefined();
});
