import { randomUUID } from 'node:crypto';
import bcrypt from 'bcrypt';

export async function createHasher(cost) {
  const decoyHash = await bcrypt.hash(randomUUID(), cost);
  return {
    hash: (text) => bcrypt.hash(text, cost),
    // With nothing to check against it does the same work, so timing gives nothing away.
    matches: (text, hash) => bcrypt.compare(text, hash ?? decoyHash),
  };
}
