import http from 'node:http';
import { jest } from '@jest/globals';
import bcrypt from 'bcrypt';
import { eventually } from './testServer.js';

const { compare } = bcrypt;

// Sends a request and holds it inside bcrypt. `finish` lets it go on.
export async function holdInBcrypt(request) {
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  const reached = new Promise((resolve) => {
    jest.spyOn(bcrypt, 'compare').mockImplementationOnce((text, hash) => {
      resolve();
      return finished.then(() => compare(text, hash));
    });
  });
  const reply = request.timeout(20_000).catch((error) => error);
  await Promise.race([reached, reply]);
  return { reply, finish };
}

// Hangs up on each request once the server has read it. bcrypt answers none until all are dropped.
export async function dropBeforeReply(times, call) {
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  jest
    .spyOn(bcrypt, 'compare')
    .mockImplementation((text, hash) => finished.then(() => compare(text, hash)));
  const emit = jest.spyOn(http.Server.prototype, 'emit');
  try {
    for (let time = 0; time < times; time += 1) {
      emit.mockClear();
      const request = call();
      request.end(() => {});
      const [, req] = await eventually(() => emit.mock.calls.find(([name]) => name === 'request'));
      await eventually(() => req.body);
      request.abort();
      await eventually(() => req.socket.destroyed);
    }
  } finally {
    finish();
  }
}
