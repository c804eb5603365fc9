import { databaseUnavailable, Refusal } from '../services/Refusal.js';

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

async function asFault(writeCheck) {
  if (!(await writeCheck.passesNow())) return databaseUnavailable();
  return new Refusal(500, 'Something went wrong on the server. Try again soon.');
}

export const replyToError = (writeCheck, log) => async (error, req, res, next) => {
  if (res.headersSent) return next(error);
  let refusal = asRefusal(error);
  if (!refusal) {
    // The stack alone: a database error's other fields can hold a row's values.
    log(`${req.method} ${req.path} failed: ${error.stack}`);
    refusal = await asFault(writeCheck);
  }
  return res.status(refusal.status).set(refusal.headers).json({ message: refusal.message });
};
