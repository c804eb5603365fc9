import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { accounts } from '../services/accounts';
import {
  eraseOwner,
  forgetSession,
  noteEmailProven,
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
        (session) => setState({ stage: 'ready', ...session }),
        (error) => setState({ stage: 'unusable', notice: error.message }),
      );
  }, []);

  // A slow reply can land after she has signed out, or after someone else has signed in.
  const latest = useRef(state);
  useEffect(() => {
    latest.current = state;
  }, [state]);

  const value = useMemo(() => {
    const { user } = state;
    const leave = (notice, lastEmail) =>
      setState({ stage: 'ready', user: null, notice, lastEmail });

    const enterBy = (method) => async (credentials) => {
      const session = await accounts[method](credentials);
      if (method === 'confirmReset') await noteEmailProven(session.user).catch(() => {});
      await rememberSession(session);
      setState({ stage: 'ready', user: session.user });
    };

    async function signOut(notice) {
      if (latest.current.user?.id !== user.id) return;
      await forgetSession(user);
      leave(notice, user.email);
    }

    // The books go once the server has agreed, and not otherwise.
    async function deleteAccount() {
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
      const notice = await eraseOwner(user).then(
        () => 'Your account and its books have been deleted.',
        () => 'Your account has been deleted. Restart the app to finish removing its books.',
      );
      const someoneElse = latest.current.user && latest.current.user.id !== user.id;
      return someoneElse ? undefined : leave(notice);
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
