import { randomUUID } from 'node:crypto';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';

// bcrypt runs on the threads that Node also reads files with, so it leaves one free for pages.
const threads = Number(process.env.UV_THREADPOOL_SIZE) || 4;
const inTurn = pLimit(Math.max(threads - 1, 1));

export async function createHasher(cost) {
  const hash = (text) => inTurn(() => bcrypt.hash(text, cost));
  const decoyHash = await hash(randomUUID());
  return {
    hash,
    // With nothing to check against it does the same work, so timing gives nothing away.
    matches: (text, stored) => inTurn(() => bcrypt.compare(text, stored ?? decoyHash)),
  };
}
