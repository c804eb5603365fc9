import { useEffect } from 'react';
import Placeholder from '../components/Placeholder';
import { useFeedback } from '../context/FeedbackContext';
import { PremiumProvider } from '../context/PremiumContext';
import { useSession } from '../context/SessionContext';
import { StoreProvider } from '../context/StoreContext';
import NoAccessScreen from '../screens/account/NoAccessScreen';
import BooksGate from './BooksGate';
import { ACCOUNT_ROUTES } from './routes';
import StackHost from './StackHost';

export default function SessionGate() {
  const { stage, user, notice } = useSession();
  const { clear } = useFeedback();
  // One account's dialog must not outlast its session.
  useEffect(() => clear, [clear, user?.id]);

  if (stage === 'starting') return <Placeholder />;
  if (stage !== 'ready') return <NoAccessScreen reason={notice} />;
  if (!user) return <StackHost routes={ACCOUNT_ROUTES} />;
  return (
    <StoreProvider key={user.id} user={user}>
      <PremiumProvider user={user}>
        <BooksGate />
      </PremiumProvider>
    </StoreProvider>
  );
}
