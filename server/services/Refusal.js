// An expected "no". The app shows its message to the seller as it is.
export class Refusal extends Error {
  constructor(status, message, headers = {}) {
    super(message);
    this.status = status;
    this.headers = headers;
  }
}

export const signInAgain = () =>
  new Refusal(401, 'You have been signed out. Sign in again.', { 'WWW-Authenticate': 'Bearer' });

export const databaseUnavailable = () =>
  new Refusal(503, 'The server cannot save anything right now. Try again later.');

export function tooManyTries(until) {
  const seconds = Math.max(Math.ceil((Number(until) - Date.now()) / 1000), 0);
  const wait = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : 'a minute';
  return new Refusal(429, `Too many tries. Wait ${wait}, then try again.`, {
    'Retry-After': seconds,
  });
}
