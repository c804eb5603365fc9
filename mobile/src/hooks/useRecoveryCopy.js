import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../context/SessionContext';
import { useStore } from '../context/StoreContext';
import { renewRecoveryCopy } from '../services/recoveryCopies';

// Renews the recovery copy when the app leaves the foreground, or she signs out, after a change.
export function useRecoveryCopy() {
  const store = useStore();
  const userId = useSession().user.id;
  useEffect(() => {
    const renew = () => {
      try {
        store.copyIfChanged((books, opened) => renewRecoveryCopy(userId, books, opened));
      } catch {
        // The last copy stands, and the next time she leaves the app tries again.
      }
    };
    const subscription = AppState.addEventListener(
      'change',
      (state) => state !== 'active' && renew(),
    );
    return () => {
      subscription.remove();
      renew();
    };
  }, [store, userId]);
}
