import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { accounts } from '../services/accounts';
import {
  eraseUser,
  forgetSession,
  readToken,
  rememberSession,
  resumeSession,
} from '../services/session';
import { claimBooks } from '../services/windowGuards';

const SessionContext = createContext(null);

export const useSession = () => useContext(SessionContext);

// `stage` is starting, waiting (another tab has the books), unusable or ready.
export function SessionProvider({ children }) {
  const [state, setState] = useState({ stage: 'starting' });

  useEffect(() => {
    claimBooks(() => setState({ stage: 'waiting' }))
      .then(resumeSession)
      .then(
        (user) => setState({ stage: 'ready', user }),
        (error) => setState({ stage: 'unusable', notice: error.message }),
      );
  }, []);

  const value = useMemo(() => {
    const { user } = state;
    const leave = (notice, lastEmail) =>
      setState({ stage: 'ready', user: null, notice, lastEmail });

    const enterBy = (method) => async (credentials) => {
      const session = await accounts[method](credentials);
      await rememberSession(session);
      setState({ stage: 'ready', user: session.user });
    };

    async function signOut(notice) {
      await forgetSession(user.id);
      leave(notice, notice && user.email);
    }

    // `beforeWipe` runs once the server has agreed, and not otherwise.
    async function deleteAccount(beforeWipe) {
      const signInAgain = () =>
        signOut('Please sign in again. Your books are still on this device.');
      const token = await readToken(user.id);
      if (!token) return signInAgain();
      try {
        await accounts.deleteAccount(token);
      } catch (error) {
        if (error.status === 401) return signInAgain();
        throw error;
      }
      beforeWipe();
      const notice = await eraseUser(user.id).then(
        () => 'Your account and its books have been deleted.',
        () => 'Your account has been deleted. Restart the app to finish removing its books.',
      );
      return leave(notice);
    }

    return {
      ...state,
      signUp: enterBy('signUp'),
      signIn: enterBy('logIn'),
      confirmReset: enterBy('confirmReset'),
      requestReset: (request) => accounts.requestReset(request),
      signOut,
      deleteAccount,
    };
  }, [state]);

  return <SessionContext value={value}>{children}</SessionContext>;
}
