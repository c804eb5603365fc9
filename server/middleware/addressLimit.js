import { rateLimit } from 'express-rate-limit';
import { tooManyTries } from '../services/Refusal.js';

// Counted in memory, so that a flood is turned away without touching the database.
export function addressLimit({ requestsPerAddress }, log) {
  const report = (error) => log(`Rate limits: ${error.message}`);
  return rateLimit({
    windowMs: 15 * 60_000,
    limit: requestsPerAddress,
    logger: { warn: report, error: report },
    handler(req) {
      throw tooManyTries(req.rateLimit.resetTime);
    },
  });
}
