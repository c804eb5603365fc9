import jwt from 'jsonwebtoken';
import { signInAgain } from './Refusal.js';

// The app works offline and may not call for months.
const LIFETIME = '2y';
const ALGORITHM = 'HS256';

export function createTokens(secret) {
  return {
    issue: (user) =>
      jwt.sign({ ver: user.token_version }, secret, {
        subject: user.id,
        expiresIn: LIFETIME,
        algorithm: ALGORITHM,
      }),

    read(token) {
      try {
        const { sub, ver } = jwt.verify(token, secret, { algorithms: [ALGORITHM] });
        return { userId: sub, tokenVersion: ver };
      } catch {
        throw signInAgain();
      }
    },
  };
}
