import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { createRateLimitStore } from '../services/rateLimitStore.js';
import { Refusal } from '../services/Refusal.js';

const MINUTE = 60_000;

const byEmail = (req) => req.body.email;
const byEmailAndAddress = (req) => `${req.body.email} ${ipKeyGenerator(req.ip)}`;

function refuse(req) {
  const minutes = Math.ceil((req.rateLimit.resetTime - Date.now()) / MINUTE);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  throw new Refusal(429, `Too many tries. Wait ${wait}, then try again.`);
}

export function createRateLimits(services, { requestsPerAddress }, log) {
  const report = (error) => log(`Rate limits: ${error.message}`);
  const limiter = (options) =>
    rateLimit({ handler: refuse, logger: { warn: report, error: report }, ...options });
  const shared = (name, keyGenerator, options) =>
    limiter({ store: createRateLimitStore(services, name), keyGenerator, ...options });

  const wrongPasswords = { windowMs: 15 * MINUTE, skipSuccessfulRequests: true };
  const hourly = { windowMs: 60 * MINUTE };

  // In each pair the tight limit on one address comes first, and what it refuses is not counted
  // against the email. So a stranger shuts out only themselves, long before the owner.
  return {
    // Counted in memory, so that a flood is turned away without touching the database.
    address: limiter({ windowMs: 15 * MINUTE, limit: requestsPerAddress }),
    logIn: [
      shared('login-address', byEmailAndAddress, { ...wrongPasswords, limit: 10 }),
      shared('login', byEmail, { ...wrongPasswords, limit: 100 }),
    ],
    // Each code has five tries, so limiting codes also limits guesses from all addresses together.
    resetRequest: [
      shared('code-address', byEmailAndAddress, { ...hourly, limit: 5 }),
      shared('code', byEmail, { ...hourly, limit: 20 }),
    ],
    // Keeps a stranger from using up the tries of every code that the owner asks for.
    resetConfirm: shared('guess-address', byEmailAndAddress, {
      ...hourly,
      limit: 10,
      skipSuccessfulRequests: true,
    }),
  };
}
