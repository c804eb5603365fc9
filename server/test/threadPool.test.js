import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { expect, jest, test } from '@jest/globals';
import bcrypt from 'bcrypt';
import { eventually, startFresh, statusCounts, tempFolder } from './support/testServer.js';

// Makes each bcrypt call keep one of Node's threads until `release`: opening a named pipe to read
// blocks a thread until someone opens it to write.
function stallBcrypt(step) {
  const pipe = path.join(tempFolder(), 'pipe');
  execFileSync('mkfifo', [pipe]);
  const real = bcrypt[step];
  const spy = jest.spyOn(bcrypt, step).mockImplementation(async (...given) => {
    await (await fs.promises.open(pipe, 'r')).close();
    return real(...given);
  });
  return { calls: spy.mock.calls, release: () => fs.openSync(pipe, 'r+') };
}

test.each([
  ['sign-ins', 'compare', (server, email) => server.logIn(email), 400],
  ['sign-ups', 'hash', (server, email) => server.signUp(email), 201],
])('the page is served before any of 16 %s leaves bcrypt', async (name, step, call, status) => {
  const webRoot = tempFolder();
  fs.writeFileSync(path.join(webRoot, 'index.html'), 'the page');
  const server = await startFresh({}, { webRoot });
  const stalled = stallBcrypt(step);
  const replies = statusCounts(16, (index) => call(server, `${index}@example.com`));
  try {
    await eventually(() => stalled.calls.length > 0);
    // Its queries queue behind theirs, so by its reply they have asked for bcrypt.
    await server.http.get('/health').timeout(5000);
    await server.http.get('/').timeout(5000).expect(200, 'the page');
  } finally {
    const writer = stalled.release();
    await replies.finally(() => fs.closeSync(writer));
  }
  expect(await replies).toEqual({ [status]: 16 });
});
