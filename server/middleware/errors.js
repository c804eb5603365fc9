import { Refusal } from '../services/Refusal.js';

export function notFound() {
  throw new Refusal(404, 'There is nothing at this address. Check that the app is up to date.');
}

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  // What Express says about a bad request can quote it, password and all, so it is dropped.
  if (error.status === 413) return new Refusal(413, 'That is too long. Shorten it and try again.');
  if (error.status >= 400 && error.status < 500) {
    return new Refusal(400, 'The server could not read that. Update the app and try again.');
  }
  return undefined;
}

export const replyToError = (log) => (error, req, res, next) => {
  if (res.headersSent) return next(error);
  const refusal = asRefusal(error);
  if (!refusal) {
    // The stack alone: a database error's other fields can hold a row's values.
    log(`${req.method} ${req.path} failed: ${error.stack}`);
    return res.status(500).json({ message: 'Something went wrong on the server. Try again soon.' });
  }
  return res.status(refusal.status).set(refusal.headers).json({ message: refusal.message });
};
