import path from 'node:path';
import { expect, test } from '@jest/globals';
import { codeIn, mailedCode, outboxFiles, startSmtp } from './support/mail.js';
import { EMAIL, eventually, startFresh } from './support/testServer.js';

test('a reset works through a real SMTP server', async () => {
  const smtp = await startSmtp();
  const server = await startFresh({ SMTP_URL: smtp.url, MAIL_FROM: 'Books <help@example.com>' });
  await server.signUp();
  await server.requestCode();
  const mail = await eventually(() => smtp.received[0]);
  expect(mail).toMatchObject({ from: 'help@example.com', to: [EMAIL] });
  await server.confirmCode(codeIn(mail.message)).expect(200);
  expect(outboxFiles(server)).toEqual([]);
  expect(server.logged).toEqual([]);
});

test('the reply does not wait for the mail, but a shutdown does', async () => {
  let accept;
  const smtp = await startSmtp(() => new Promise((resolve) => (accept = resolve)));
  const server = await startFresh({ SMTP_URL: smtp.url });
  await server.signUp();
  await server.requestCode().expect(200);

  const receivedAtClose = server.close().then(() => smtp.received.length);
  (await eventually(() => accept))();
  expect(await receivedAtClose).toBe(1);
});

test('refused mail is logged without its code, and the reply stays the same', async () => {
  const smtp = await startSmtp((message) => {
    throw Object.assign(new Error(`Spam: ${codeIn(message)}`), { responseCode: 554 });
  });
  const server = await startFresh({ SMTP_URL: smtp.url });
  await server.signUp();
  await server.requestCode().expect(200);
  await server.close();
  expect(server.logged).toEqual(['Could not send mail: EMESSAGE 554']);
});

test('without SMTP, mail goes to an outbox that is named at start', async () => {
  const server = await startFresh();
  await server.signUp();
  expect(await mailedCode(server)).toMatch(/^\d{8}$/);
  expect(server.logged).toEqual([
    expect.stringContaining(path.join(server.env.DATA_DIR, 'outbox')),
  ]);
});
