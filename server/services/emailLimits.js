const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

// In each pair the limit on one address is tight, and what is refused is not counted. So a
// stranger shuts out only themselves, long before the owner.

// Guesses are counted against one password. A new one starts afresh at every address, and only
// the owner can set it.
export const wrongPasswords = (email, address, passwordHash) => [
  { key: ['login-address', email, address, passwordHash], most: 10, windowMs: 15 * MINUTE },
  { key: ['login', email, passwordHash], most: 100, windowMs: 15 * MINUTE },
];

// Each code has five tries, so limiting codes also limits guesses from all addresses together.
export const codesRequested = (email, address) => [
  { key: ['code-address', email, address], most: 5, windowMs: HOUR },
  { key: ['code', email], most: 20, windowMs: HOUR },
];

// Keeps a stranger from using up the tries of every code that the owner asks for.
export const wrongCodes = (email, address) => [
  { key: ['guess-address', email, address], most: 10, windowMs: HOUR },
];
