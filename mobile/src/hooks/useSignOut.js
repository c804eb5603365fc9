import { useFeedback } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';

const PROMPT = {
  title: 'Sign out?',
  message: 'Your books stay on this device. Signing back in needs a connection.',
  confirmLabel: 'Sign out',
};

export function useSignOut() {
  const { signOut } = useSession();
  const { ask, attempt } = useFeedback();
  return async () => (await ask(PROMPT)) && attempt('Not signed out', () => signOut());
}
