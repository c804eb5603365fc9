import fs from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterTest, eventually } from './testServer.js';

export const codeIn = (message) => message.match(/Your code is (\d{8})\b/)[1];
export const otherThan = (code) => (code === '00000000' ? '11111111' : '00000000');

export function outboxFiles({ env }) {
  const outbox = path.join(env.DATA_DIR, 'outbox');
  return fs.existsSync(outbox) ? fs.readdirSync(outbox).map((name) => path.join(outbox, name)) : [];
}

export async function mailedCode(server, client = server) {
  const earlier = outboxFiles(server);
  await client.requestCode().expect(200);
  const file = await eventually(() => outboxFiles(server).find((name) => !earlier.includes(name)));
  return codeIn(fs.readFileSync(file, 'utf8'));
}

// A real SMTP server on loopback. `beforeAccepting` can hold a message up, or refuse it.
export async function startSmtp(beforeAccepting = () => {}) {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, session, done) =>
      password === 'mail secret' ? done(null, { user: username }) : done(new Error('No')),
    async onData(stream, { envelope }, done) {
      const message = await text(stream);
      try {
        await beforeAccepting(message);
      } catch (error) {
        return done(error);
      }
      const to = envelope.rcptTo.map(({ address }) => address);
      received.push({ from: envelope.mailFrom.address, to, message });
      return done();
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  afterTest(() => new Promise((resolve) => smtp.close(resolve)));
  return { url: `smtp://app:mail%20secret@127.0.0.1:${smtp.server.address().port}`, received };
}
