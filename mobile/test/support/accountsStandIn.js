import { randomUUID } from 'node:crypto';
import { AccountError, UNREACHABLE } from '../../src/services/accountErrors';

const TIMEOUT_MS = 10_000;

export const RESET_CODE = '12345678';

// The accounts client's five methods, in memory, with these controls:
//
//   delay(ms)                 replies take that long; past the client's timeout they never come
//   fail()                    the server is unreachable, or answers 5xx
//   refuse(status, message)   every call is refused
//   heal()                    ends all three
//   register(seller), forget(email), has(email), calls
export function createAccountsStandIn() {
  const accounts = new Map();
  const tokens = new Map();
  const calls = [];
  let fault = {};

  function register({ id = randomUUID(), email, password }) {
    const user = { id, email, createdAt: new Date().toISOString() };
    accounts.set(email, { user, password });
    return sessionOf(user);
  }

  function sessionOf(user) {
    const token = randomUUID();
    tokens.set(token, user);
    return { token, user };
  }

  const method = (name, reply) => async (argument) => {
    const { ms, error } = fault;
    calls.push(name);
    if (ms) await new Promise((resolve) => setTimeout(resolve, Math.min(ms, TIMEOUT_MS)));
    if (ms >= TIMEOUT_MS) throw new AccountError(UNREACHABLE);
    if (error) throw error;
    return reply(argument);
  };

  return {
    signUp: method('signUp', ({ email, password }) => {
      if (accounts.has(email)) throw new AccountError('That email already has an account.', 409);
      return register({ email, password });
    }),
    logIn: method('logIn', ({ email, password }) => {
      const account = accounts.get(email);
      if (account?.password !== password) throw new AccountError('Wrong email or password.', 400);
      return sessionOf(account.user);
    }),
    requestReset: method('requestReset', ({ email }) => {
      if (accounts.has(email)) accounts.get(email).code = RESET_CODE;
      return { message: 'If that email has an account, a code is on its way.' };
    }),
    confirmReset: method('confirmReset', ({ email, code, newPassword }) => {
      const account = accounts.get(email);
      if (account?.code !== code) throw new AccountError('That code is wrong.', 400);
      accounts.set(email, { user: account.user, password: newPassword });
      return sessionOf(account.user);
    }),
    deleteAccount: method('deleteAccount', (token) => {
      if (!tokens.has(token)) throw new AccountError('You have been signed out.', 401);
      accounts.delete(tokens.get(token).email);
      return { message: 'Your account has been deleted.' };
    }),

    calls,
    register,
    has: (email) => accounts.has(email),
    forget: (email) => accounts.delete(email),
    delay: (ms) => void (fault = { ms }),
    fail: () => void (fault = { error: new AccountError(UNREACHABLE) }),
    refuse: (status, message) => void (fault = { error: new AccountError(message, status) }),
    heal: () => void (fault = {}),
  };
}
